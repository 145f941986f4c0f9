import { createFix } from "../../dev/testing/gpsTrace";
import { createCoordinate, createRoute, TWO_TURN_ROUTE } from "../../dev/testing/routes";
import { getDistanceM } from "./geo";
import { prepareRoute } from "./route";
import { advanceProgress, getProgressAt } from "./routeProgress";

const twoTurnRoute = prepareRoute(TWO_TURN_ROUTE);

/** North for 500 m, then back south on the other carriageway, 12 m to the west. */
const doubledBackRoute = prepareRoute(
  createRoute([
    { type: "depart", streetName: "Mill Street", path: [[0, 500]] },
    {
      type: "u_turn_left",
      streetName: "Mill Street",
      path: [
        [-12, 500],
        [-12, -200],
      ],
    },
  ]),
);

/** Three right turns round a block, which cross the first leg 300 m from the start. */
const selfCrossingRoute = prepareRoute(
  createRoute([
    { type: "depart", streetName: "Mill Street", path: [[0, 400]] },
    { type: "right", streetName: "Ash Lane", path: [[100, 400]] },
    { type: "right", streetName: "Birch Lane", path: [[100, 300]] },
    { type: "right", streetName: "Cedar Avenue", path: [[-300, 300]] },
  ]),
);

function advanceFrom(route, travelledM, fix) {
  return advanceProgress(route, getProgressAt(route, travelledM), fix);
}

test("snaps a fix to the nearest point of the route", () => {
  const progress = advanceFrom(twoTurnRoute, 390, createFix(20, 400));

  expect(getDistanceM(progress.point, createCoordinate(0, 400))).toBeLessThan(0.5);
  expect(progress.offsetM).toBeCloseTo(20, 0);
});

test("counts down the distance to the next manoeuvre and to the end", () => {
  const progress = advanceFrom(twoTurnRoute, 390, createFix(0, 400));

  expect(progress.distanceToManeuverM).toBeCloseTo(600, 0);
  expect(progress.remainingM).toBeCloseTo(2000, 0);
});

test("takes the remaining time from each step's own duration", () => {
  const maneuvers = TWO_TURN_ROUTE.maneuvers.map((maneuver, index) => ({
    ...maneuver,
    durationS: [50, 300, 80, 0][index],
  }));

  const progress = advanceFrom(
    prepareRoute({ ...TWO_TURN_ROUTE, maneuvers }),
    490,
    createFix(0, 500),
  );

  expect(progress.remainingS).toBeCloseTo(25 + 300 + 80, 0);
});

test("moves to the next step after a turn", () => {
  expect(advanceFrom(twoTurnRoute, 995, createFix(-10, 1000, { heading: 270 })).nextStepIndex).toBe(
    2,
  );
});

test("does not move backward on GPS noise", () => {
  expect(advanceFrom(twoTurnRoute, 400, createFix(0, 385, { speedMps: 0 })).travelledM).toBeCloseTo(
    400,
    0,
  );
});

test("keeps the turn ahead while the fixes of a stationary van drift past it", () => {
  const fix = createFix(-8, 1002, { speedMps: 0, accuracyM: 10 });

  expect(advanceFrom(twoTurnRoute, 988, fix).nextStepIndex).toBe(1);
});

test("follows a fix without speed that is too far away to be drift", () => {
  const fix = createFix(0, 440, { speedMps: 0, accuracyM: 10 });

  expect(advanceFrom(twoTurnRoute, 400, fix).travelledM).toBeCloseTo(440, 0);
});

test("keeps the last position while the driver is off the route", () => {
  const progress = advanceFrom(twoTurnRoute, 400, createFix(80, 400));

  expect(progress.travelledM).toBeCloseTo(400, 0);
  expect(progress.offsetM).toBeCloseTo(80, 0);
});

test("counts driving the wrong way along the route as leaving it", () => {
  expect(advanceFrom(twoTurnRoute, 400, createFix(0, 340, { heading: 180 })).offsetM).toBeCloseTo(
    60,
    0,
  );
});

test("follows a driver who rejoins the route at an earlier point", () => {
  expect(advanceFrom(twoTurnRoute, 700, createFix(0, 400, { heading: 0 })).travelledM).toBeCloseTo(
    400,
    0,
  );
});

test("finds the driver two steps further on after a tunnel", () => {
  const progress = advanceFrom(twoTurnRoute, 100, createFix(-600, 1500, { heading: 0 }));

  expect(progress.travelledM).toBeCloseTo(2100, 0);
  expect(progress.nextStepIndex).toBe(3);
});

describe("a route that doubles back", () => {
  test("stays on the outward pass when a fix without a heading lies on the return pass", () => {
    expect(advanceFrom(doubledBackRoute, 290, createFix(-12, 300)).travelledM).toBeCloseTo(300, 0);
  });

  test("stays on the return pass when a fix without a heading lies on the outward pass", () => {
    expect(advanceFrom(doubledBackRoute, 702, createFix(0, 300)).travelledM).toBeCloseTo(712, 0);
  });

  test("moves to the return pass when the driver turns round early", () => {
    expect(
      advanceFrom(doubledBackRoute, 300, createFix(-12, 290, { heading: 180 })).travelledM,
    ).toBeCloseTo(722, 0);
  });
});

describe("a route that crosses itself", () => {
  test("does not skip the loop on the first pass through the crossing", () => {
    expect(advanceFrom(selfCrossingRoute, 290, createFix(-9, 300)).nextStepIndex).toBe(1);
  });

  test("does not repeat the loop on the second pass", () => {
    expect(advanceFrom(selfCrossingRoute, 690, createFix(0, 309)).nextStepIndex).toBe(4);
  });
});

test("handles a route whose origin is its destination", () => {
  const route = prepareRoute(
    createRoute([{ type: "depart", streetName: "Mill Street", path: [[0, 0]] }]),
  );

  expect(advanceFrom(route, 0, createFix(3, 4))).toMatchObject({
    nextStepIndex: 1,
    remainingM: 0,
    remainingS: 0,
  });
});

test("rejects manoeuvres that point past the end of the polyline", () => {
  const maneuvers = TWO_TURN_ROUTE.maneuvers.map((maneuver) => ({ ...maneuver, endIndex: 9 }));

  expect(() => prepareRoute({ ...TWO_TURN_ROUTE, maneuvers })).toThrow(RangeError);
});

test("a fix reads as much of a 100 km route as of a 2 km route", () => {
  function countReads(lengthKm, northM) {
    const legs = Array.from({ length: lengthKm }, (_, legIndex) => ({
      type: legIndex === 0 ? "depart" : "straight",
      streetName: "Long Road",
      path: Array.from({ length: 40 }, (_, index) => [0, legIndex * 1000 + (index + 1) * 25]),
    }));
    const route = prepareRoute(createRoute(legs));
    let readCount = 0;
    const observeReads = (array) =>
      new Proxy(array, {
        get(target, key) {
          readCount += 1;
          return target[key];
        },
      });
    const observedArrays = ["coordinates", "distancesM", "steps", "stepIndexes"].map((name) => [
      name,
      observeReads(route[name]),
    ]);
    advanceProgress(
      { ...route, ...Object.fromEntries(observedArrays) },
      getProgressAt(route, northM - 10),
      createFix(5, northM),
    );
    return readCount;
  }

  expect(countReads(2, 1510)).toBeGreaterThan(0);
  expect(countReads(100, 90_510)).toBe(countReads(2, 1510));
});
