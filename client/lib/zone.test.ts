import { isInsideZone } from "./zone";

function createSquare(min, max) {
  return [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
    [min, min],
  ].map(([lng, lat]) => [lng + 100, lat]);
}

const zone = {
  polygon: { type: "Polygon", coordinates: [createSquare(0, 10), createSquare(4, 6)] },
};

test.each([
  ["inside", { lat: 2, lng: 102 }, true],
  ["on the boundary", { lat: 0, lng: 105 }, true],
  ["in a hole", { lat: 5, lng: 105 }, false],
  ["on the boundary of a hole", { lat: 4, lng: 105 }, true],
  ["outside", { lat: 11, lng: 105 }, false],
])("a point %s", (_name, point, expected) => {
  expect(isInsideZone(zone, point)).toBe(expected);
});
