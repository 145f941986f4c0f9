import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";

import type { Zone } from "@/api/types";

import type { Coordinate } from "./geo";

/** A zone contains its boundary and excludes its holes, as on the server. */
export function isInsideZone(zone: Pick<Zone, "polygon">, { lat, lng }: Coordinate): boolean {
  return booleanPointInPolygon([lng, lat], {
    type: "Polygon",
    coordinates: zone.polygon.coordinates,
  });
}
