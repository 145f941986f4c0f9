import type { AccessibilityProps } from "react-native";

/** Limits `progress` to 0 to 1. NaN, the result of 0 / 0, becomes 0. */
export function clampProgress(progress: number): number {
  return progress > 0 ? Math.min(progress, 1) : 0;
}

export function getProgressAccessibilityProps(label: string, fraction: number): AccessibilityProps {
  return {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.round(fraction * 100),
  };
}
