import { type AudioPlayer, type AudioSource, createAudioPlayer } from "expo-audio";
import * as Haptics from "expo-haptics";

import type { AlertSound, Feedback, HapticPattern } from "../feedback";

const SOUND_SOURCES: Record<AlertSound, AudioSource> = {
  offer: require("@assets/sounds/offer.wav"),
  cancelled: require("@assets/sounds/cancelled.wav"),
  chargeEnded: require("@assets/sounds/charge-ended.wav"),
};

const HAPTIC_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function createNativeFeedback(): Feedback {
  const players: Partial<Record<AlertSound, AudioPlayer>> = {};

  async function playFromStart(sound: AlertSound): Promise<void> {
    const player = (players[sound] ??= createAudioPlayer(SOUND_SOURCES[sound]));
    await player.seekTo(0);
    player.play();
  }

  return {
    playSound(sound) {
      playFromStart(sound).catch((error) => console.warn(`Sound "${sound}" failed`, error));
    },
    playHaptic(pattern) {
      HAPTIC_PLAYERS[pattern]().catch((error) =>
        console.warn(`Haptic pattern "${pattern}" failed`, error),
      );
    },
  };
}
