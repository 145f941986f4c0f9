import type { LocationFix } from "@/device/location";

import {
  convertToRadians,
  type Coordinate,
  getBearing,
  getDistanceM,
  interpolateCoordinate,
} from "./geo";
import { getReliableHeading, getTurnAngle } from "./heading";
import { findSegmentIndex, getPointAtDistance } from "./polyline";
import type { GuidedRoute } from "./route";
import { findNearbySegments } from "./segmentGrid";

export const OFF_ROUTE_DISTANCE_M = 50;

/** Cost, in metres of offset, of a segment that points against the fix's heading. */
const OPPOSITE_HEADING_COST_M = 50;
/** An unexplained jump of d metres along the route costs JUMP_COST_M * ln(1 + d / JUMP_SCALE_M). */
const JUMP_COST_M = 12;
const JUMP_SCALE_M = 10;
const WRONG_WAY_ANGLE = 120;
const MAX_STATIONARY_SPEED_MPS = 0.5;

/** A point on the route. */
interface RoutePosition {
  segmentIndex: number;
  travelledM: number;
  point: Coordinate;
  /** Direction of the route at `point`, in degrees clockwise from north. */
  bearing: number;
}

export interface RouteProgress extends RoutePosition {
  /** Distance from the last fix to the route. Above OFF_ROUTE_DISTANCE_M the position is the last matched one. */
  offsetM: number;
  /** Timestamp of the first of the consecutive fixes whose `offsetM` is above OFF_ROUTE_DISTANCE_M. */
  offRouteSince: number | null;
  /** Index of the step whose manoeuvre comes next. */
  nextStepIndex: number;
  distanceToManeuverM: number;
  remainingM: number;
  remainingS: number;
}

function describeProgress(
  route: GuidedRoute,
  position: RoutePosition,
  offsetM: number,
): RouteProgress {
  const stepIndex = route.stepIndexes[position.segmentIndex];
  const { maneuver, startM, endM, durationAfterS } = route.steps[stepIndex];
  const distanceToManeuverM = Math.max(0, endM - position.travelledM);
  const stepFraction = endM > startM ? distanceToManeuverM / (endM - startM) : 0;
  return {
    ...position,
    offsetM,
    offRouteSince: null,
    nextStepIndex: stepIndex + 1,
    distanceToManeuverM,
    remainingM: Math.max(0, route.lengthM - position.travelledM),
    remainingS: durationAfterS + maneuver.durationS * stepFraction,
  };
}

function keepPosition(previous: RouteProgress, fix: LocationFix, offsetM: number): RouteProgress {
  const offRouteSince =
    offsetM > OFF_ROUTE_DISTANCE_M ? (previous.offRouteSince ?? fix.timestamp) : null;
  return { ...previous, offsetM, offRouteSince };
}

/** `accuracyM` is a 68% radius. A fix falls outside three times that radius about once in 30,000. */
export function getMaxErrorM(fix: LocationFix): number {
  return 3 * fix.accuracyM;
}

function projectOntoSegment(
  route: GuidedRoute,
  segmentIndex: number,
  point: Coordinate,
): RoutePosition {
  const start = route.coordinates[segmentIndex];
  const end = route.coordinates[segmentIndex + 1];
  const eastScale = Math.cos(convertToRadians(start.lat));
  const east = (end.lng - start.lng) * eastScale;
  const north = end.lat - start.lat;
  const dotProduct = (point.lng - start.lng) * eastScale * east + (point.lat - start.lat) * north;
  const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (east ** 2 + north ** 2));
  const startM = route.distancesM[segmentIndex];
  return {
    segmentIndex,
    travelledM: startM + (route.distancesM[segmentIndex + 1] - startM) * fraction,
    point: interpolateCoordinate(start, end, fraction),
    bearing: getBearing(start, end),
  };
}

/** Returns the angle between the fix's heading and the route, or 0 if the fix has no reliable heading. */
function getHeadingError(fix: LocationFix, position: RoutePosition): number {
  const heading = getReliableHeading(fix);
  return heading === null ? 0 : Math.abs(getTurnAngle(position.bearing, heading));
}

/**
 * Where a route crosses or doubles back on itself, several segments are equally near. The right one
 * points along the heading, and is as far along the route from `previous` as the driver has moved.
 */
function getMatchCost(previous: RoutePosition, candidate: RoutePosition, fix: LocationFix): number {
  const movedM = getDistanceM(previous.point, candidate.point);
  const jumpM = Math.abs(Math.abs(candidate.travelledM - previous.travelledM) - movedM);
  const headingCost = (1 - Math.cos(convertToRadians(getHeadingError(fix, candidate)))) / 2;
  return (
    getDistanceM(fix, candidate.point) +
    OPPOSITE_HEADING_COST_M * headingCost +
    JUMP_COST_M * Math.log1p(jumpM / JUMP_SCALE_M)
  );
}

/** Returns `previous` if no segment is near `fix`. */
function findBestMatch(
  route: GuidedRoute,
  previous: RoutePosition,
  fix: LocationFix,
): RoutePosition {
  let match = previous;
  let minCost = Infinity;
  for (const segmentIndex of findNearbySegments(route.grid, fix)) {
    const candidate = projectOntoSegment(route, segmentIndex, fix);
    const cost = getMatchCost(previous, candidate, fix);
    if (cost < minCost) {
      match = candidate;
      minCost = cost;
    }
  }
  return match;
}

/** The fixes of a van that waits at a junction drift, and would carry the progress past its turn. */
function isStationaryDrift(previous: RoutePosition, fix: LocationFix): boolean {
  return (
    fix.speedMps !== null &&
    fix.speedMps <= MAX_STATIONARY_SPEED_MPS &&
    getDistanceM(fix, previous.point) <= getMaxErrorM(fix)
  );
}

/** Returns the progress of a driver who is `travelledM` along `route`. */
export function getProgressAt(route: GuidedRoute, travelledM: number): RouteProgress {
  const point = getPointAtDistance(route, travelledM);
  return describeProgress(
    route,
    projectOntoSegment(route, findSegmentIndex(route, travelledM), point),
    0,
  );
}

/** Snaps `fix` to `route`. It reads only the segments near `fix`, however long the route or the gap since `previous`. */
export function advanceProgress(
  route: GuidedRoute,
  previous: RouteProgress,
  fix: LocationFix,
): RouteProgress {
  const match = findBestMatch(route, previous, fix);
  const offsetM = getDistanceM(fix, match.point);
  if (offsetM > OFF_ROUTE_DISTANCE_M || isStationaryDrift(previous, fix))
    return keepPosition(previous, fix, offsetM);

  const backwardM = previous.travelledM - match.travelledM;
  // A driver who has turned round is leaving the rest of the route, although the fix lies on it.
  if (backwardM > 0 && getHeadingError(fix, match) > WRONG_WAY_ANGLE)
    return keepPosition(previous, fix, getDistanceM(fix, previous.point));
  // A short step backward is GPS noise. A longer one is a driver who rejoined the route earlier on.
  if (backwardM > 0 && backwardM <= OFF_ROUTE_DISTANCE_M)
    return keepPosition(previous, fix, offsetM);
  return describeProgress(route, match, offsetM);
}
