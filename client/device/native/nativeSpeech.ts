import * as ExpoSpeech from "expo-speech";

import type { Speech } from "../speech";

// The server words manoeuvres in English, whatever the phone's language.
const INSTRUCTION_LANGUAGE = "en-US";

function logSpeechError(error: unknown): void {
  console.warn("Speech synthesis failed", error);
}

export const nativeSpeech: Speech = {
  speakText(text) {
    ExpoSpeech.stop()
      .then(() =>
        ExpoSpeech.speak(text, { language: INSTRUCTION_LANGUAGE, onError: logSpeechError }),
      )
      .catch(logSpeechError);
  },

  stopSpeaking() {
    ExpoSpeech.stop().catch(logSpeechError);
  },
};
