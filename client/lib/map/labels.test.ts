import { getTurnAngle } from "../heading";
import { findStraightRuns, placeLabels } from "./labels";

const scene = { bounds: { left: -500, top: -500, right: 500, bottom: 500 }, zoom: 17, bearing: 0 };
const eastWest = [
  { x: -40, y: 0 },
  { x: 40, y: 0 },
];
const northSouth = [
  { x: 0, y: -40 },
  { x: 0, y: 40 },
];

function listTexts(runs, routePoints = []) {
  return placeLabels(runs, scene, routePoints).map(({ text }) => text);
}

test("abbreviates a street name", () => {
  expect(listTexts(findStraightRuns("U Street Northwest", false, eastWest))).toEqual(["U St NW"]);
});

test.each([0, 45, 135, 180, 225, 315])(
  "a label is upright at a bearing of %d degrees",
  (bearing) => {
    const [label] = placeLabels(
      findStraightRuns("Mill Street", false, eastWest),
      { ...scene, bearing },
      [],
    );

    expect(Math.abs(getTurnAngle(bearing, label.angle))).toBeLessThan(90);
  },
);

test("of two labels that collide, the major street's stays", () => {
  const runs = [
    ...findStraightRuns("Ash Lane", false, eastWest),
    ...findStraightRuns("Main Street", true, northSouth),
  ];

  expect(listTexts(runs)).toEqual(["Main St"]);
});

test("no label lies under the route", () => {
  expect(listTexts(findStraightRuns("Mill Street", false, eastWest), eastWest)).toEqual([]);
});

test("a name that is longer than its street is left out", () => {
  expect(listTexts(findStraightRuns("Martin Luther King Junior Avenue", true, eastWest))).toEqual(
    [],
  );
});

test("a corner ends a run", () => {
  expect(findStraightRuns("Mill Street", false, [...eastWest, { x: 40, y: 90 }])).toHaveLength(2);
});
