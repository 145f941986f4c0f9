import { createCoordinate } from "../../dev/testing/routes";
import { decodePolyline, getPointAtDistance, measureLine, sliceLine } from "./polyline";

const corner = createCoordinate(0, 100);
const line = measureLine([createCoordinate(0, 0), corner, createCoordinate(100, 100)]);

test("decodes at six decimal places", () => {
  expect(decodePolyline("_p~iF~ps|U_ulLnnqC")).toEqual([
    { lat: 3.85, lng: -12.02 },
    { lat: 4.07, lng: -12.095 },
  ]);
});

test("clamps a distance to the ends of the line", () => {
  expect(getPointAtDistance(line, -5)).toEqual(line.coordinates[0]);
  expect(getPointAtDistance(line, 500)).toEqual(line.coordinates[2]);
});

test("a slice keeps the vertices between its ends", () => {
  const slice = sliceLine(line, 60, 130);

  expect(slice[1]).toBe(corner);
  expect(measureLine(slice).lengthM).toBeCloseTo(70);
});

test("rejects a line of one vertex", () => {
  expect(() => measureLine([corner])).toThrow(RangeError);
});
