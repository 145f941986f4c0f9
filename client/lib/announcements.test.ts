import { createFix } from "../../dev/testing/gpsTrace";
import { createRoute, TWO_TURN_ROUTE } from "../../dev/testing/routes";
import { findDueAnnouncement, formatAnnouncement } from "./announcements";
import { prepareRoute } from "./route";
import { getProgressAt } from "./routeProgress";

const twoTurnRoute = prepareRoute(TWO_TURN_ROUTE);

function collectAnnouncements(route, speedMps, reportedSpeedMps = speedMps) {
  const history = [];
  for (let second = 0; second * speedMps < route.lengthM; second += 1) {
    const fix = createFix(0, 0, { speedMps: reportedSpeedMps, timestamp: second * 1000 });
    const announcement = findDueAnnouncement(
      route,
      getProgressAt(route, second * speedMps),
      fix,
      history,
    );
    if (announcement) history.push(announcement);
  }
  return history;
}

function collectTexts(legs) {
  const route = prepareRoute(createRoute(legs));
  return collectAnnouncements(route, 10).map((announcement) =>
    formatAnnouncement(route, announcement, "km"),
  );
}

test.each([6, 13, 22])("announces a turn about 35 s and 10 s ahead at %d m/s", (speedMps) => {
  const [, early, final] = collectAnnouncements(twoTurnRoute, speedMps);

  expect(Math.ceil(early.distanceM / speedMps)).toBe(35);
  expect(Math.ceil(final.distanceM / speedMps)).toBe(10);
});

test("uses the road's speed for a fix that has none", () => {
  const [, early] = collectAnnouncements(twoTurnRoute, 1, null);

  expect(early.distanceM).toBeCloseTo(350, -1);
});

test("announces a turn 40 m ahead at low speed", () => {
  const [, , final] = collectAnnouncements(twoTurnRoute, 1);

  expect(final.distanceM).toBeCloseTo(40, -1);
});

test.each([
  ["km", 440, "In 450 meters, turn left onto Harbor Road."],
  ["km", 1000, "In 1 kilometer, turn left onto Harbor Road."],
  ["mi", 152, "In 500 feet, turn left onto Harbor Road."],
  ["mi", 805, "In 0.5 miles, turn left onto Harbor Road."],
  ["mi", 30, "Turn left onto Harbor Road."],
])("speaks in %s at %d m", (distanceUnit, distanceM, expectedText) => {
  expect(formatAnnouncement(twoTurnRoute, { stepIndexes: [1], distanceM }, distanceUnit)).toBe(
    expectedText,
  );
});

test("joins two turns that follow closely into one announcement", () => {
  const texts = collectTexts([
    { type: "depart", streetName: "Mill Street", path: [[0, 598]] },
    { type: "left", streetName: "Ash Lane", path: [[-30, 598]] },
    { type: "right", streetName: "Birch Lane", path: [[-30, 1200]] },
  ]);

  expect(texts.filter((text) => text.includes("Birch Lane"))).toEqual([
    "In 100 meters, turn left onto Ash Lane. Then turn right onto Birch Lane.",
  ]);
});

test("joins a first turn that is near to the departure", () => {
  const texts = collectTexts([
    { type: "depart", streetName: "Mill Street", path: [[0, 60]] },
    { type: "left", streetName: "Ash Lane", path: [[-600, 60]] },
  ]);

  expect(texts[0]).toBe("Drive along Mill Street. Then turn left onto Ash Lane.");
});

test("leaves a first turn 140 m ahead of a parked van for its own announcement", () => {
  const route = prepareRoute(
    createRoute([
      { type: "depart", streetName: "Mill Street", path: [[0, 140]] },
      { type: "left", streetName: "Ash Lane", path: [[-600, 140]] },
    ]),
  );
  const fix = createFix(0, 0, { speedMps: 0 });

  expect(findDueAnnouncement(route, getProgressAt(route, 0), fix, []).stepIndexes).toEqual([0]);
});

test("speaks the exit of a roundabout on which the route starts", () => {
  const texts = collectTexts([
    { type: "depart", streetName: "Founders Circle", path: [[0, 30]] },
    { type: "roundabout_exit", streetName: "Ash Lane", path: [[600, 30]] },
  ]);

  expect(texts[0]).toBe("Drive along Founders Circle. Then exit the roundabout onto Ash Lane.");
});

test("does not speak the exit of a small roundabout separately", () => {
  const texts = collectTexts([
    { type: "depart", streetName: "Mill Street", path: [[0, 598]] },
    {
      type: "roundabout",
      streetName: "",
      roundaboutExit: 2,
      path: [
        [10, 608],
        [0, 618],
      ],
    },
    { type: "roundabout_exit", streetName: "Ash Lane", path: [[0, 1200]] },
  ]);

  expect(texts.filter((text) => text.includes("roundabout"))).toEqual([
    "In 350 meters, enter the roundabout and take exit 2.",
    "In 100 meters, enter the roundabout and take exit 2.",
  ]);
});
