import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";

import type { Zone } from "@/api/types";

import { type Coordinate, getDistanceM } from "./geo";
import { getPointAtDistance, measureLine } from "./polyline";

const SAMPLES_PER_RING = 500;

/** A zone contains its boundary and excludes its holes, as on the server. */
export function isInsideZone(zone: Pick<Zone, "polygon">, { lat, lng }: Coordinate): boolean {
  return booleanPointInPolygon([lng, lat], {
    type: "Polygon",
    coordinates: zone.polygon.coordinates,
  });
}

/** Returns the sampled point of the zone's boundary, holes included, that is nearest to `position`. */
export function findZoneEntry(zone: Pick<Zone, "polygon">, position: Coordinate): Coordinate {
  const samples = zone.polygon.coordinates.flatMap((ring) => {
    const line = measureLine(ring.map(([lng, lat]) => ({ lat, lng })));
    return Array.from({ length: SAMPLES_PER_RING }, (_, index) =>
      getPointAtDistance(line, (line.lengthM * index) / SAMPLES_PER_RING),
    );
  });
  return samples.reduce((nearest, sample) =>
    getDistanceM(position, sample) < getDistanceM(position, nearest) ? sample : nearest,
  );
}
