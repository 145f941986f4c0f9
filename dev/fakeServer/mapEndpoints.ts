import type { Maneuver } from "@/api/types";
import { type Coordinate, getDistanceM } from "@/lib/geo";
import { encodePolyline } from "@/lib/polyline";

import { defineEndpoint, type Endpoint, HttpError } from "./http";

export const DRIVING_SPEED_MPS = 8;

function parseCoordinate(text = ""): Coordinate {
  const [lat, lng] = text.split(",").map(Number);
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
  throw new HttpError(400, "invalid_coordinates", `"${text}" is not LAT,LNG.`);
}

function createManeuver(
  values: Pick<Maneuver, "type" | "instruction" | "distanceM" | "beginIndex">,
): Maneuver {
  return {
    ...values,
    spokenInstruction: values.instruction,
    streetName: "Main Street",
    durationS: values.distanceM / DRIVING_SPEED_MPS,
    endIndex: 1,
    roundaboutExit: null,
  };
}

/** The map has no features, and every route is one straight street. */
export const mapEndpoints: Endpoint[] = [
  defineEndpoint("get", "/route", ({ query, getDriver }) => {
    getDriver();
    const from = parseCoordinate(query.from);
    const to = parseCoordinate(query.to);
    const distanceM = getDistanceM(from, to);
    return {
      distanceM,
      durationS: distanceM / DRIVING_SPEED_MPS,
      polyline: encodePolyline([from, to]),
      drivingSide: "right" as const,
      maneuvers: [
        createManeuver({
          type: "depart",
          instruction: "Drive along Main Street.",
          distanceM,
          beginIndex: 0,
        }),
        createManeuver({
          type: "arrive",
          instruction: "You have arrived at your destination.",
          distanceM: 0,
          beginIndex: 1,
        }),
      ],
    };
  }),

  defineEndpoint("get", "/map/features", ({ getDriver }) => {
    getDriver();
    return { streets: [], water: [], parks: [] };
  }),
];
