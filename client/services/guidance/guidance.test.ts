import { prepareRoute } from "@/lib/route";

import { createGpsTrace } from "../../../dev/testing/gpsTrace";
import { createCoordinate, createRoute } from "../../../dev/testing/routes";
import { driveTo, startTrip } from "../../../dev/testing/startTrip";
import townRoutes from "../../../dev/testing/townRoutes.json";

test("speaks a whole route with no screen mounted and no timer firing", async () => {
  const app = await startTrip();
  await app.services.settings.updateSettings({ distanceUnit: "km" });
  app.device.system.setForeground(false);
  app.clock.pauseTimers();

  for (let northM = 2; northM < 1000; northM += 10) await driveTo(app, 0, northM);
  for (let westM = 2; westM < 600; westM += 10) await driveTo(app, -westM, 1000);
  for (let northM = 1002; northM < 1800; northM += 10) await driveTo(app, -600, northM);

  expect(app.device.speech.spokenTexts).toEqual([
    "Drive along Mill Street.",
    "In 350 meters, turn left onto Harbor Road.",
    "In 100 meters, turn left onto Harbor Road.",
    "In 350 meters, turn right onto Cedar Avenue.",
    "In 100 meters, turn right onto Cedar Avenue.",
    "In 350 meters, your destination will be on the right.",
    "In 100 meters, your destination will be on the right.",
  ]);
});

test.each(Object.entries(townRoutes))(
  "a noisy trace over %s requests no second route",
  async (_name, source) => {
    const route = prepareRoute(source);
    const app = await startTrip(source, route.coordinates.at(-1));

    for (const { fix } of createGpsTrace(route, { seed: 21 })) {
      await app.clock.advanceTime(1000);
      await app.device.location.emitFix({ ...fix, timestamp: app.clock.getTime() });
    }

    expect(app.faults.getRequests("GET /route")).toHaveLength(1);
    expect(app.getState("guidance").estimate.remainingM).toBeLessThan(30);
  },
);

describe("voice", () => {
  test("uses the phone's distance unit by default", async () => {
    const app = await startTrip();

    await driveTo(app, 0, 955);

    expect(app.device.speech.spokenTexts.at(-1)).toBe("In 150 feet, turn left onto Harbor Road.");
  });

  test("muting interrupts the current utterance", async () => {
    const app = await startTrip();

    await app.services.settings.updateSettings({ isVoiceEnabled: false });

    expect(app.device.speech.stopCount).toBe(1);
  });

  test("an announcement that falls due while muted is never spoken", async () => {
    const app = await startTrip();

    await app.services.settings.updateSettings({ isVoiceEnabled: false });
    await driveTo(app, 0, 955);
    await app.services.settings.updateSettings({ isVoiceEnabled: true });
    await driveTo(app, 0, 965);

    expect(app.device.speech.spokenTexts).toEqual(["Drive along Mill Street."]);
  });

  test("says once that the driver is off the route when no new route loads", async () => {
    const app = await startTrip();
    await app.setAirplaneMode(true);

    for (let second = 0; second < 20; second += 1) await driveTo(app, 80 + second * 15, 300);

    expect(app.device.speech.spokenTexts.slice(1)).toEqual([
      "You're off the route. Head to it to get directions.",
    ]);
  });

  test("repeats a missed turn for a driver who rejoins the route before it", async () => {
    const app = await startTrip();
    await app.setAirplaneMode(true);
    await driveTo(app, 0, 955);
    await driveTo(app, 0, 1100);

    await driveTo(app, 0, 800);
    await driveTo(app, 0, 955);

    expect(app.device.speech.spokenTexts.at(-1)).toBe("In 150 feet, turn left onto Harbor Road.");
  });

  test("skips the turns that were passed in a tunnel", async () => {
    const app = await startTrip();

    await app.clock.advanceTime(150_000);
    await driveTo(app, -510, 1000);

    expect(app.device.speech.spokenTexts.slice(1)).toEqual([
      "In 300 feet, turn right onto Cedar Avenue.",
    ]);
  });
});

describe("weak GPS", () => {
  test("an inaccurate fix does not advance the route", async () => {
    const app = await startTrip();

    await driveTo(app, 0, 900, { accuracyM: 400 });

    expect(app.getState("guidance")).toMatchObject({
      hasWeakGps: true,
      progress: { travelledM: 0 },
    });
  });

  test("a cached fix that is a minute old announces no turn", async () => {
    const app = await startTrip();
    await app.clock.advanceTime(120_000);

    await driveTo(app, 0, 955, { timestamp: app.clock.getTime() - 60_000 });

    expect(app.device.speech.spokenTexts).toEqual(["Drive along Mill Street."]);
    expect(app.getState("guidance").hasWeakGps).toBe(true);
  });

  test("is reported after 12 s without a fix, until the next one", async () => {
    const app = await startTrip();

    await app.clock.advanceTime(12_000);
    expect(app.getState("guidance").hasWeakGps).toBe(true);

    await driveTo(app, 0, 130);
    expect(app.getState("guidance").hasWeakGps).toBe(false);
  });
});

describe("the stored route", () => {
  test("guides after a restart in airplane mode", async () => {
    const app = await startTrip();
    await app.setAirplaneMode(true);

    await app.restartApp();
    await driveTo(app, -200, 1000);

    expect(app.getState("guidance")).toMatchObject({
      status: "guiding",
      progress: { nextStepIndex: 2 },
    });
  });

  test("resumes on the return pass of a route that doubles back", async () => {
    const app = await startTrip(
      createRoute([
        { type: "depart", streetName: "Mill Street", path: [[0, 1000]] },
        {
          type: "u_turn_left",
          streetName: "Mill Street",
          path: [
            [-12, 1000],
            [-12, -500],
          ],
        },
      ]),
    );
    await driveTo(app, -12, 950, { heading: 180 });

    await app.restartApp();
    await driveTo(app, -5, 600, { speedMps: 0 });

    expect(app.getState("guidance").progress.travelledM).toBeCloseTo(1412, 0);
  });

  test("is removed on arrival", async () => {
    const app = await startTrip();
    expect(await app.device.storage.getAllKeys()).toContain("kilovan/cache/route");

    await app.arriveAtJob();

    expect(await app.device.storage.getAllKeys()).not.toContain("kilovan/cache/route");
  });
});

test("a cancellation ends guidance", async () => {
  const app = await startTrip();

  app.server.cancelJob(app.getActiveJob().id, "customer_cancelled");
  await driveTo(app, 0, 955);

  expect(app.getState("guidance")).toMatchObject({ status: "idle", route: null });
  expect(app.device.speech.spokenTexts).toHaveLength(1);
});

test("a corrected vehicle location gets a new route", async () => {
  const app = await startTrip();

  app.services.stores.job.setState({ job: { ...app.getActiveJob(), ...createCoordinate(0, 0) } });
  await app.clock.advanceTime(0);

  expect(app.faults.getRequests("GET /route").at(-1).query.to).toBe("38.900000,-77.030000");
});
