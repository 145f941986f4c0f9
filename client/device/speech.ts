export interface Speech {
  /** Interrupts the current utterance. */
  speakText(text: string): void;
  stopSpeaking(): void;
}
