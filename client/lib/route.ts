import type { Maneuver, Route } from "@/api/types";

import { getBearing } from "./geo";
import { getTurnAngle } from "./heading";
import { decodePolyline, getPointAtDistance, type MeasuredLine, measureLine } from "./polyline";
import { buildSegmentGrid, type SegmentGrid } from "./segmentGrid";

const BEARING_SAMPLE_LENGTH_M = 30;

/** A manoeuvre and the road from it to the next one. */
export interface RouteStep {
  maneuver: Maneuver;
  /** Distance along the route at which the manoeuvre happens. */
  startM: number;
  endM: number;
  /** Drive time from `endM` to the end of the route. */
  durationAfterS: number;
}

/** A route with the lookup tables that keep the cost of a location fix independent of its length. */
export interface GuidedRoute extends MeasuredLine {
  source: Route;
  /** The first step departs and the last one arrives. */
  steps: readonly RouteStep[];
  /** `stepIndexes[i]` is the index of the step that contains segment `i`. */
  stepIndexes: readonly number[];
  grid: SegmentGrid;
}

/** Throws a RangeError if the manoeuvres of `source` do not fit its polyline. */
export function prepareRoute(source: Route): GuidedRoute {
  const line = measureLine(decodePolyline(source.polyline));
  const segmentCount = line.coordinates.length - 1;
  const { maneuvers } = source;
  if (maneuvers.length < 2 || maneuvers.some(({ endIndex }) => endIndex > segmentCount)) {
    throw new RangeError(
      `maneuvers must have at least 2 elements, each with endIndex <= ${segmentCount}`,
    );
  }

  let durationAfterS = maneuvers.reduce((total, { durationS }) => total + durationS, 0);
  const steps = maneuvers.map((maneuver) => {
    durationAfterS = Math.max(0, durationAfterS - maneuver.durationS);
    return {
      maneuver,
      startM: line.distancesM[maneuver.beginIndex],
      endM: line.distancesM[maneuver.endIndex],
      durationAfterS,
    };
  });

  const stepIndexes = new Array<number>(segmentCount).fill(0);
  maneuvers.slice(0, -1).forEach(({ beginIndex, endIndex }, stepIndex) => {
    stepIndexes.fill(stepIndex, beginIndex, endIndex);
  });

  return { ...line, source, steps, stepIndexes, grid: buildSegmentGrid(line) };
}

/** Whether the step leaves a roundabout whose entry instruction has already named the exit. */
export function isImpliedStep({ steps }: GuidedRoute, stepIndex: number): boolean {
  return (
    steps[stepIndex]?.maneuver.type === "roundabout_exit" &&
    steps[stepIndex - 1].maneuver.type === "roundabout"
  );
}

/** Returns the change of direction from the road before `step` to the road after it, in degrees clockwise. */
export function getExitAngle(route: GuidedRoute, { startM, endM }: RouteStep): number {
  const getBearingFrom = (distanceM: number) =>
    getBearing(
      getPointAtDistance(route, distanceM),
      getPointAtDistance(route, distanceM + BEARING_SAMPLE_LENGTH_M),
    );
  return getTurnAngle(getBearingFrom(startM - BEARING_SAMPLE_LENGTH_M), getBearingFrom(endM));
}
