import type { LocationFix } from "@/device/location";

/** GPS derives the heading from movement, so below this speed it is noise. */
const MIN_HEADING_SPEED_MPS = 2;

export function getReliableHeading({ heading, speedMps }: LocationFix): number | null {
  return speedMps !== null && speedMps >= MIN_HEADING_SPEED_MPS ? heading : null;
}

/** Returns the shortest rotation from `from` to `to`, in degrees in [-180, 180). Clockwise is positive. */
export function getTurnAngle(from: number, to: number): number {
  return ((((to - from) % 360) + 540) % 360) - 180;
}
