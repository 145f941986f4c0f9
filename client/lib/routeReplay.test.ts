import { createGpsTrace } from "../../dev/testing/gpsTrace";
import { createRoute } from "../../dev/testing/routes";
import townRoutes from "../../dev/testing/townRoutes.json";
import { findDueAnnouncement } from "./announcements";
import { isOffRoute } from "./reroute";
import { prepareRoute } from "./route";
import { advanceProgress, getProgressAt } from "./routeProgress";

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const DEVIATIONS_M = [7, 12];

/** A full anticlockwise turn of radius 25 m that starts and ends 600 m north of the origin. */
const FULL_CIRCLE = Array.from({ length: 15 }, (_, index) => {
  const angle = ((index + 1) * Math.PI) / 8;
  return [25 * Math.sin(angle), 625 - 25 * Math.cos(angle)];
});

const ROUTES = {
  // Computed by the server on the generated town.
  ...townRoutes,
  doubledBack: createRoute([
    { type: "depart", streetName: "Mill Street", path: [[0, 600]] },
    { type: "u_turn_left", streetName: "Mill Street", path: [[0, 200]] },
    { type: "right", streetName: "Ash Lane", path: [[-400, 200]] },
  ]),
  selfCrossing: createRoute([
    { type: "depart", streetName: "Mill Street", path: [[0, 500]] },
    { type: "right", streetName: "Ash Lane", path: [[90, 500]] },
    { type: "right", streetName: "Birch Lane", path: [[90, 410]] },
    { type: "right", streetName: "Cedar Avenue", path: [[-400, 410]] },
  ]),
  fullRoundabout: createRoute([
    { type: "depart", streetName: "Mill Street", path: [[0, 600]] },
    { type: "roundabout", streetName: "", roundaboutExit: 4, path: FULL_CIRCLE },
    { type: "roundabout_exit", streetName: "Mill Street", path: [[-10, 0]] },
  ]),
};

function replayTrace(route, options) {
  const result = { announcements: [], offRouteCount: 0, maxErrorM: 0 };
  let progress = getProgressAt(route, 0);
  for (const { fix, travelledM } of createGpsTrace(route, options)) {
    progress = advanceProgress(route, progress, fix);
    const announcement = findDueAnnouncement(route, progress, fix, result.announcements);
    if (announcement) result.announcements.push(announcement);
    if (isOffRoute(route, progress, fix, route.coordinates.at(-1))) result.offRouteCount += 1;
    result.maxErrorM = Math.max(result.maxErrorM, Math.abs(progress.travelledM - travelledM));
  }
  return result;
}

function listAnnouncedSteps({ announcements }, expectedStage) {
  return announcements
    .filter(({ stage }) => stage === expectedStage)
    .flatMap(({ stepIndexes }) => stepIndexes);
}

describe.each(Object.entries(ROUTES))("noisy GPS traces over %s", (_name, source) => {
  const route = prepareRoute(source);
  const replays = DEVIATIONS_M.flatMap((deviationM) =>
    SEEDS.map((seed) => replayTrace(route, { seed, deviationM })),
  );

  test("every step has one final announcement, in order", () => {
    for (const replay of replays)
      expect(listAnnouncedSteps(replay, "final")).toEqual([...route.steps.keys()]);
  });

  test("no early announcement repeats", () => {
    for (const replay of replays) {
      const stepIndexes = listAnnouncedSteps(replay, "early");
      expect(stepIndexes).toEqual([...new Set(stepIndexes)]);
    }
  });

  test("no fix counts as off the route", () => {
    for (const { offRouteCount } of replays) expect(offRouteCount).toBe(0);
  });

  test("progress stays within 60 m of the true position", () => {
    for (const { maxErrorM } of replays) expect(maxErrorM).toBeLessThan(60);
  });
});
