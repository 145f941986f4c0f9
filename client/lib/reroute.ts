import type { LocationFix } from "@/device/location";

import { type Coordinate, getDistanceM } from "./geo";
import type { GuidedRoute } from "./route";
import { OFF_ROUTE_DISTANCE_M, type RouteProgress } from "./routeProgress";

/** A less accurate fix neither advances the route nor starts a reroute. */
export const MAX_GUIDANCE_ACCURACY_M = 50;

const MIN_REROUTE_INTERVAL_MS = 5_000;
const MIN_REROUTE_DISTANCE_M = 50;
/** `accuracyM` is a 68% radius. A fix falls outside three times that radius about once in 30,000. */
const ACCURACY_FACTOR = 3;

export interface RouteRequest {
  origin: Coordinate;
  requestedAt: number;
}

/** Whether the driver has left the end of the route for a vehicle that is parked away from the road. */
function isOnFinalApproach(
  route: GuidedRoute,
  progress: RouteProgress,
  fix: LocationFix,
  destination: Coordinate,
): boolean {
  const offRoadM = getDistanceM(route.coordinates[route.coordinates.length - 1], destination);
  const approachRadiusM = offRoadM + OFF_ROUTE_DISTANCE_M;
  return (
    progress.remainingM <= approachRadiusM && getDistanceM(fix, destination) <= approachRadiusM
  );
}

/** `progress` is the result of advancing with `fix`. */
export function isOffRoute(
  route: GuidedRoute,
  progress: RouteProgress,
  fix: LocationFix,
  destination: Coordinate,
): boolean {
  return (
    progress.offsetM > Math.max(OFF_ROUTE_DISTANCE_M, ACCURACY_FACTOR * fix.accuracyM) &&
    !isOnFinalApproach(route, progress, fix, destination)
  );
}

/** Requires both time and movement since `previous`, so that a driver parked off the route causes no request loop. */
export function isRerouteAllowed(previous: RouteRequest | null, next: RouteRequest): boolean {
  return (
    previous === null ||
    // The absolute value keeps rerouting available after the phone's clock is set back.
    (Math.abs(next.requestedAt - previous.requestedAt) >= MIN_REROUTE_INTERVAL_MS &&
      getDistanceM(previous.origin, next.origin) >= MIN_REROUTE_DISTANCE_M)
  );
}
