import { type Coordinate, getDistanceM } from "./geo";
import type { RouteProgress } from "./routeProgress";

/** Straight-line metres that a van covers per second in a city, detours included. The server assumes the same. */
const STRAIGHT_LINE_SPEED_MPS = 25 / 3.6;

export interface ArrivalEstimate {
  remainingM: number;
  remainingS: number;
  /** Epoch milliseconds on the phone's clock. */
  arrivalAt: number;
}

/** Estimates by road. Without `progress`, or where the route ends short of `destination`, it uses the straight line. */
export function estimateArrival(
  position: Coordinate,
  destination: Coordinate,
  progress: RouteProgress | null,
  now: number,
): ArrivalEstimate {
  const roadM = progress?.remainingM ?? 0;
  const remainingM = Math.max(roadM, getDistanceM(position, destination));
  const remainingS = (progress?.remainingS ?? 0) + (remainingM - roadM) / STRAIGHT_LINE_SPEED_MPS;
  return { remainingM, remainingS, arrivalAt: now + remainingS * 1000 };
}
