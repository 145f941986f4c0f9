export interface Coordinate {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the great-circle distance in metres. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns degrees clockwise from north, in [0, 360), for points within one city. */
export function getBearing(from: Coordinate, to: Coordinate): number {
  const east = (to.lng - from.lng) * Math.cos(convertToRadians(from.lat));
  const north = to.lat - from.lat;
  return (convertToDegrees(Math.atan2(east, north)) + 360) % 360;
}

/** Returns the point at `fraction` (0 to 1) of the segment from `from` to `to`. */
export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}
