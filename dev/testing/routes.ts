import type { Maneuver, ManeuverType, Route } from "@/api/types";
import { convertToRadians, type Coordinate, EARTH_RADIUS_M } from "@/lib/geo";
import { encodePolyline, measureLine } from "@/lib/polyline";

/** Metres east and north of the town centre. */
export type Offset = readonly [eastM: number, northM: number];

export interface RouteLeg {
  type: ManeuverType;
  streetName: string;
  /** The vertices after the end of the previous leg. */
  path: readonly Offset[];
  roundaboutExit?: number;
}

const TOWN_CENTER: Coordinate = { lat: 38.9, lng: -77.03 };
const METERS_PER_DEGREE = EARTH_RADIUS_M * convertToRadians(1);

export const ROUTE_SPEED_MPS = 10;

export function createCoordinate(eastM: number, northM: number, origin = TOWN_CENTER): Coordinate {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: origin.lng + eastM / (METERS_PER_DEGREE * Math.cos(convertToRadians(origin.lat))),
  };
}

function getInstruction({ type, streetName, roundaboutExit }: RouteLeg): string {
  if (type === "depart") return `Drive along ${streetName}.`;
  if (type === "arrive") return "Your destination will be on the right.";
  if (type === "roundabout") return `Enter the roundabout and take exit ${roundaboutExit}.`;
  if (type === "roundabout_exit") return `Exit the roundabout onto ${streetName}.`;
  return `Turn ${type.replaceAll("_", " ")} onto ${streetName}.`;
}

/** Returns a route from the town centre along `legs` at ROUTE_SPEED_MPS, with an arrival appended. */
export function createRoute(
  legs: readonly RouteLeg[],
  drivingSide: Route["drivingSide"] = "right",
): Route {
  const offsets: Offset[] = [[0, 0], ...legs.flatMap(({ path }) => path)];
  const line = measureLine(offsets.map(([eastM, northM]) => createCoordinate(eastM, northM)));
  const arrival: RouteLeg = { type: "arrive", streetName: "", path: [] };

  let endIndex = 0;
  const maneuvers = [...legs, arrival].map((leg): Maneuver => {
    const beginIndex = endIndex;
    endIndex += leg.path.length;
    const distanceM = line.distancesM[endIndex] - line.distancesM[beginIndex];
    return {
      type: leg.type,
      instruction: getInstruction(leg),
      spokenInstruction: getInstruction(leg),
      streetName: leg.streetName,
      distanceM,
      durationS: distanceM / ROUTE_SPEED_MPS,
      beginIndex,
      endIndex,
      roundaboutExit: leg.roundaboutExit ?? null,
    };
  });
  return {
    distanceM: line.lengthM,
    durationS: line.lengthM / ROUTE_SPEED_MPS,
    polyline: encodePolyline(line.coordinates),
    maneuvers,
    drivingSide,
  };
}

/** 1,000 m north, 600 m west, then 800 m north to TWO_TURN_DESTINATION. */
export const TWO_TURN_ROUTE = createRoute([
  { type: "depart", streetName: "Mill Street", path: [[0, 1000]] },
  { type: "left", streetName: "Harbor Road", path: [[-600, 1000]] },
  { type: "right", streetName: "Cedar Avenue", path: [[-600, 1800]] },
]);
export const TWO_TURN_DESTINATION = createCoordinate(-600, 1800);
