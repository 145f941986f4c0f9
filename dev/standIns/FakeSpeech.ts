import type { Speech } from "@/device/speech";

export class FakeSpeech implements Speech {
  readonly spokenTexts: string[] = [];
  stopCount = 0;

  speakText(text: string): void {
    this.spokenTexts.push(text);
  }

  stopSpeaking(): void {
    this.stopCount += 1;
  }
}
