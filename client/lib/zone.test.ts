import { getDistanceM } from "./geo";
import { findZoneEntry, isInsideZone } from "./zone";

/** Longitudes are offset by 100°, so that swapped coordinates fail. */
function createSquare(min, max) {
  return [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
    [min, min],
  ].map(([lng, lat]) => [lng + 100, lat]);
}

function createZone(outline, hole) {
  return { polygon: { type: "Polygon", coordinates: [outline, hole] } };
}

describe("isInsideZone", () => {
  const zone = createZone(createSquare(0, 10), createSquare(4, 6));

  test.each([
    ["inside", { lat: 2, lng: 102 }, true],
    ["on the boundary", { lat: 0, lng: 105 }, true],
    ["in a hole", { lat: 5, lng: 105 }, false],
    ["on the boundary of a hole", { lat: 4, lng: 105 }, true],
    ["outside", { lat: 11, lng: 105 }, false],
  ])("a point %s", (_name, point, expected) => {
    expect(isInsideZone(zone, point)).toBe(expected);
  });
});

describe("findZoneEntry", () => {
  const zone = createZone(createSquare(0, 0.04), createSquare(0.01, 0.03));

  test("the entry from outside is on the nearest edge", () => {
    const entry = findZoneEntry(zone, { lat: 0.017, lng: 100.06 });
    expect(getDistanceM(entry, { lat: 0.017, lng: 100.04 })).toBeLessThan(25);
  });

  test("the entry from a hole is on the hole's edge", () => {
    const entry = findZoneEntry(zone, { lat: 0.02, lng: 100.027 });
    expect(getDistanceM(entry, { lat: 0.02, lng: 100.03 })).toBeLessThan(25);
  });
});
