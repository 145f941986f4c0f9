import type { AlertSound, Feedback, HapticPattern } from "@/device/feedback";

export class FakeFeedback implements Feedback {
  readonly playedSounds: AlertSound[] = [];
  readonly playedHaptics: HapticPattern[] = [];

  playSound(sound: AlertSound): void {
    this.playedSounds.push(sound);
  }

  playHaptic(pattern: HapticPattern): void {
    this.playedHaptics.push(pattern);
  }
}
