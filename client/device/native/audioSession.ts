import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { Platform } from "react-native";

import { runInBackground } from "@/lib/background";
import { SerialQueue } from "@/lib/serialQueue";

import type { AlertSound } from "../feedback";

type SessionOwner = AlertSound | "speech";

// A process has one audio session, which sounds and speech share.
const owners = new Set<SessionOwner>();
const sessionChanges = new SerialQueue();

/** Lets `owner` play over ducked music, in silent mode and with the phone locked. */
export function acquireAudioSession(owner: SessionOwner): Promise<void> {
  owners.add(owner);
  return sessionChanges.enqueueOperation(async () => {
    await setAudioModeAsync({
      interruptionMode: "duckOthers",
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    });
    if (Platform.OS === "ios") await setIsAudioActiveAsync(true);
  });
}

/** iOS ducks other apps until the session is deactivated, which also stops whatever is playing. */
export function releaseAudioSession(owner: SessionOwner): void {
  // Android releases the audio focus itself, and there setIsAudioActiveAsync(false) disables playback.
  if (!owners.delete(owner) || Platform.OS !== "ios") return;
  runInBackground(
    "Deactivating the audio session",
    sessionChanges.enqueueOperation(async () => {
      if (owners.size === 0) await setIsAudioActiveAsync(false);
    }),
  );
}
