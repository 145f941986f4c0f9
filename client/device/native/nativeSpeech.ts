import * as ExpoSpeech from "expo-speech";
import { Platform } from "react-native";

import { logFailure, runInBackground } from "@/lib/background";

import type { Speech } from "../speech";
import { acquireAudioSession, releaseAudioSession } from "./audioSession";

// Manoeuvres are in English, whatever the phone's language. Android's module passes this value to
// java.util.Locale as a language code, so "en-US" would select the phone's default voice.
const INSTRUCTION_LANGUAGE = Platform.OS === "android" ? "en" : "en-US";

/** Every call increments it, which cancels the pending steps of earlier calls. */
let currentCallId = 0;

function finishCall(callId: number): void {
  if (callId === currentCallId) releaseAudioSession("speech");
}

function failCall(callId: number, error: unknown): void {
  logFailure("Speech synthesis", error);
  finishCall(callId);
}

async function startUtterance(callId: number, text: string): Promise<void> {
  // `speak` appends to a queue, so the previous utterance is stopped first.
  await Promise.all([acquireAudioSession("speech"), ExpoSpeech.stop()]);
  if (callId !== currentCallId) return;
  ExpoSpeech.speak(text, {
    language: INSTRUCTION_LANGUAGE,
    onDone: () => finishCall(callId),
    onStopped: () => finishCall(callId),
    onError: (error) => failCall(callId, error),
  });
}

export const nativeSpeech: Speech = {
  speakText(text) {
    const callId = ++currentCallId;
    startUtterance(callId, text).catch((error: unknown) => failCall(callId, error));
  },

  stopSpeaking() {
    const callId = ++currentCallId;
    runInBackground(
      "Stopping speech",
      ExpoSpeech.stop().finally(() => finishCall(callId)),
    );
  },
};
