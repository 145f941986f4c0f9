import type { LocationFix } from "@/device/location";

import { type Coordinate, getDistanceM } from "./geo";
import type { GuidedRoute } from "./route";
import { getMaxErrorM, OFF_ROUTE_DISTANCE_M, type RouteProgress } from "./routeProgress";

const MIN_REROUTE_INTERVAL_MS = 5_000;
const MIN_REROUTE_DISTANCE_M = 50;
/** A less accurate fix may be an outlier, so later fixes must confirm it for CONFIRMATION_MS. */
const MAX_CONCLUSIVE_ACCURACY_M = 10;
const CONFIRMATION_MS = 3_000;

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
  if (progress.offRouteSince === null) return false;
  const isConfirmed =
    fix.accuracyM <= MAX_CONCLUSIVE_ACCURACY_M ||
    Math.abs(fix.timestamp - progress.offRouteSince) >= CONFIRMATION_MS;
  return (
    isConfirmed &&
    progress.offsetM > getMaxErrorM(fix) &&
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
