import { getDistanceM } from "./geo";
import { findZoneEntry } from "./zoneEntry";

function createSquare(min, max) {
  return [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
    [min, min],
  ];
}

const ZONE = {
  polygon: { type: "Polygon", coordinates: [createSquare(0, 0.04), createSquare(0.01, 0.03)] },
};

test("the entry from outside is on the nearest edge", () => {
  const entry = findZoneEntry(ZONE, { lat: 0.017, lng: 0.06 });
  expect(getDistanceM(entry, { lat: 0.017, lng: 0.04 })).toBeLessThan(25);
});

test("the entry from a hole is on the hole's edge", () => {
  const entry = findZoneEntry(ZONE, { lat: 0.02, lng: 0.027 });
  expect(getDistanceM(entry, { lat: 0.02, lng: 0.03 })).toBeLessThan(25);
});
