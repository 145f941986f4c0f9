export type AlertSound = "offer" | "cancelled" | "chargeEnded";
export type HapticPattern = "selection" | "impact" | "success" | "warning";

/** Sound and haptics. No method throws: a failure is logged. */
export interface Feedback {
  playSound(sound: AlertSound): void;
  playHaptic(pattern: HapticPattern): void;
}
