import type { LocationFix } from "@/device/location";
import { getBearing } from "@/lib/geo";
import { getPointAtDistance } from "@/lib/polyline";
import type { GuidedRoute } from "@/lib/route";

import { createCoordinate } from "./routes";

/** The share of one second's position error that carries over to the next. */
const ERROR_CORRELATION = 0.7;
const HEADING_DEVIATION = 10;
const TURN_SPEED_MPS = 5;
const ACCELERATION_MPS2 = 1.5;
const STOP_PROBABILITY = 0.015;
const STOP_DURATION_S = 20;

export interface TraceOptions {
  seed: number;
  /** Standard deviation of the position error on each axis. */
  deviationM?: number;
  cruiseSpeedMps?: number;
}

export interface TraceSample {
  fix: LocationFix;
  /** The ground truth. */
  travelledM: number;
}

/** A Lehmer generator of numbers in (0, 1). */
function createRandom(seed: number): () => number {
  let state = seed * 7919 + 1;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Returns a fix for tests, at an offset in metres from the town centre. */
export function createFix(
  eastM: number,
  northM: number,
  values: Partial<LocationFix> = {},
): LocationFix {
  return {
    ...createCoordinate(eastM, northM),
    accuracyM: 5,
    heading: null,
    speedMps: 10,
    timestamp: 0,
    ...values,
  };
}

/** Drives all of `route` with one noisy fix a second, slowing for turns and stopping at random as at traffic lights. */
export function createGpsTrace(
  route: GuidedRoute,
  { seed, deviationM = 7, cruiseSpeedMps = 13 }: TraceOptions,
): TraceSample[] {
  const getUniform = createRandom(seed);
  const getNormal = () =>
    Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
  const getNextError = (errorM: number) =>
    errorM * ERROR_CORRELATION + getNormal() * deviationM * Math.sqrt(1 - ERROR_CORRELATION ** 2);

  const samples: TraceSample[] = [];
  let [eastErrorM, northErrorM, travelledM, remainingStopS] = [0, 0, 0, 0];
  while (travelledM < route.lengthM) {
    remainingStopS = getUniform() < STOP_PROBABILITY ? STOP_DURATION_S : remainingStopS - 1;
    const turnDistanceM = Math.min(
      ...route.steps.map(({ startM }) => Math.abs(startM - travelledM)),
    );
    const turnSpeedMps = Math.sqrt(TURN_SPEED_MPS ** 2 + 2 * ACCELERATION_MPS2 * turnDistanceM);
    const speedMps = remainingStopS > 0 ? 0 : Math.min(cruiseSpeedMps, turnSpeedMps);
    const bearing = getBearing(
      getPointAtDistance(route, travelledM - 3),
      getPointAtDistance(route, travelledM + 1),
    );
    eastErrorM = getNextError(eastErrorM);
    northErrorM = getNextError(northErrorM);
    samples.push({
      travelledM,
      fix: {
        ...createCoordinate(eastErrorM, northErrorM, getPointAtDistance(route, travelledM)),
        accuracyM: deviationM * 1.5,
        // A stationary receiver reports an arbitrary heading.
        heading:
          speedMps === 0
            ? getUniform() * 360
            : (bearing + getNormal() * HEADING_DEVIATION + 360) % 360,
        speedMps,
        timestamp: samples.length * 1000,
      },
    });
    travelledM += speedMps;
  }
  return samples;
}
