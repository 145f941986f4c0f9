import { decode, encode } from "@mapbox/polyline";

import { type Coordinate, getDistanceM, interpolateCoordinate } from "./geo";

/** Decimal places of every encoded polyline in the API. */
const PRECISION = 6;

/** A polyline of at least two vertices. */
export interface MeasuredLine {
  coordinates: readonly Coordinate[];
  /** `distancesM[i]` is the distance along the line to `coordinates[i]`. */
  distancesM: readonly number[];
  lengthM: number;
}

export function decodePolyline(encoded: string): Coordinate[] {
  return decode(encoded, PRECISION).map(([lat, lng]) => ({ lat, lng }));
}

export function encodePolyline(coordinates: readonly Coordinate[]): string {
  return encode(
    coordinates.map(({ lat, lng }) => [lat, lng]),
    PRECISION,
  );
}

export function measureLine(coordinates: readonly Coordinate[]): MeasuredLine {
  if (coordinates.length < 2) {
    throw new RangeError(`coordinates must have at least 2 elements, got ${coordinates.length}`);
  }
  const distancesM = [0];
  let lengthM = 0;
  for (let index = 1; index < coordinates.length; index += 1) {
    lengthM += getDistanceM(coordinates[index - 1], coordinates[index]);
    distancesM.push(lengthM);
  }
  return { coordinates, distancesM, lengthM };
}

/** Returns the index of the segment that contains `distanceM`, clamped to the line, by binary search. */
export function findSegmentIndex({ distancesM }: MeasuredLine, distanceM: number): number {
  let low = 0;
  let high = distancesM.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (distancesM[middle] <= distanceM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the point at `distanceM` along `line`, clamped to its ends. */
export function getPointAtDistance(line: MeasuredLine, distanceM: number): Coordinate {
  const index = findSegmentIndex(line, distanceM);
  const segmentLengthM = line.distancesM[index + 1] - line.distancesM[index];
  const fraction = segmentLengthM === 0 ? 0 : (distanceM - line.distancesM[index]) / segmentLengthM;
  return interpolateCoordinate(
    line.coordinates[index],
    line.coordinates[index + 1],
    Math.min(1, Math.max(0, fraction)),
  );
}

/** Returns the part of `line` between the distances `fromM` and `toM`. */
export function sliceLine(line: MeasuredLine, fromM: number, toM: number): Coordinate[] {
  return [
    getPointAtDistance(line, fromM),
    ...line.coordinates.slice(findSegmentIndex(line, fromM) + 1, findSegmentIndex(line, toM) + 1),
    getPointAtDistance(line, toM),
  ];
}
