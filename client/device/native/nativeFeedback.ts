import { type AudioPlayer, type AudioSource, createAudioPlayer } from "expo-audio";
import * as Haptics from "expo-haptics";

import { logFailure, runInBackground } from "@/lib/background";

import type { AlertSound, Feedback, HapticPattern } from "../feedback";
import { isInForeground } from "./appState";
import { acquireAudioSession, releaseAudioSession } from "./audioSession";

const SOUND_SOURCES: Record<AlertSound, AudioSource> = {
  offer: require("@assets/sounds/offer.wav"),
  cancelled: require("@assets/sounds/cancelled.wav"),
  chargeEnded: require("@assets/sounds/charge_ended.wav"),
};

const HAPTIC_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

function createPlayer(sound: AlertSound): AudioPlayer {
  // By default a player deactivates the audio session when it ends, which would stop speech.
  const player = createAudioPlayer(SOUND_SOURCES[sound], { keepAudioSessionActive: true });
  player.addListener("playbackStatusUpdate", ({ currentTime, didJustFinish, playing }) => {
    const isInterrupted = !playing && currentTime > 0;
    if (didJustFinish || isInterrupted) releaseAudioSession(sound);
  });
  return player;
}

export function createNativeFeedback(): Feedback {
  const players: Partial<Record<AlertSound, AudioPlayer>> = {};

  async function playFromStart(sound: AlertSound): Promise<void> {
    const player = (players[sound] ??= createPlayer(sound));
    await player.seekTo(0);
    await acquireAudioSession(sound);
    player.play();
  }

  return {
    playSound(sound) {
      // In the background the alert's notification plays the same sound.
      if (!isInForeground()) return;
      playFromStart(sound).catch((error: unknown) => {
        logFailure(`Playing sound "${sound}"`, error);
        releaseAudioSession(sound);
      });
    },
    playHaptic(pattern) {
      runInBackground(`Playing haptic pattern "${pattern}"`, HAPTIC_PLAYERS[pattern]());
    },
  };
}
