import { VAN_POSITION, VEHICLE_POSITION } from "../../dev/fakeServer";
import { flushPromises } from "../../dev/standIns/FakeClock";
import { createTestApp } from "../../dev/testing/createTestApp";
import { createCoordinate } from "../../dev/testing/routes";

let app;

beforeEach(async () => {
  app = await createTestApp();
});
afterEach(() => jest.restoreAllMocks());

function getReports() {
  return app.faults.getRequests("PUT /driver/location").map((request) => request.body);
}

function emitFixNearVehicle(distanceM, values) {
  return app.device.location.emitFix({
    ...createCoordinate(0, -distanceM, VEHICLE_POSITION),
    ...values,
  });
}

/** Emits `fixCount` fixes at one position, and returns the number of reports that they caused. */
async function countReports(fixCount, intervalMs) {
  app.faults.requests.length = 0;
  for (let index = 0; index < fixCount; index += 1) {
    await app.clock.advanceTime(intervalMs);
    await app.device.location.emitFix(VAN_POSITION);
  }
  return getReports().length;
}

test("off shift nothing is tracked, even if the OS kept the task running", async () => {
  await app.pairUnit();
  app.device.location.intervalMs = 15_000;
  await app.restartApp();
  expect(app.device.location.intervalMs).toBeNull();
});

describe("on shift", () => {
  beforeEach(() => app.startShift());

  test("a parked van reports every 15 s with timers paused", async () => {
    app.clock.pauseTimers();
    expect(app.device.location.intervalMs).toBe(15_000);
    expect(await countReports(4, 14_900)).toBe(4);
  });

  test("fixes that arrive every second are reported every 15 s", async () => {
    expect(await countReports(60, 1_000)).toBe(4);
  });

  test("a report has the fix's accuracy and age and the unit's SoC", async () => {
    await app.clock.advanceTime(15_000);
    await app.device.location.emitFix({
      ...VAN_POSITION,
      accuracyM: 12,
      timestamp: app.clock.getTime() - 4_000,
    });
    expect(getReports().at(-1)).toEqual({
      ...VAN_POSITION,
      accuracyM: 12,
      ageMs: 4_000,
      unitSoc: 90,
    });
  });

  test("only the newest fix is sent on reconnect", async () => {
    await app.setAirplaneMode(true);
    await countReports(5, 15_000);
    await app.device.location.emitFix({ lat: 38.91, lng: -77.02 });
    await app.setAirplaneMode(false);
    expect(getReports()).toMatchObject([{ lat: 38.91, lng: -77.02 }]);
  });

  test("a cached fix does not replace a newer one", async () => {
    await app.device.location.emitFix({
      lat: 38.91,
      lng: -77.02,
      timestamp: app.clock.getTime() - 60_000,
    });
    expect(app.getState("location").fix).toMatchObject(VAN_POSITION);
  });

  test("reports continue after the clock is set back", async () => {
    app.device.clock.offsetMs = -2 * 3_600_000;
    expect(await countReports(4, 15_000)).toBe(4);
  });

  test("leaving the zone is detected", async () => {
    expect(app.getState("location").isInsideZone).toBe(true);
    await app.device.location.emitFix({ lat: 39.2, lng: -77.03 });
    expect(app.getState("location").isInsideZone).toBe(false);
  });

  test("a fix is recent for 120 s", async () => {
    await app.clock.advanceTime(119_999);
    expect(app.getState("location").hasRecentFix).toBe(true);
    await app.clock.advanceTime(1);
    expect(app.getState("location").hasRecentFix).toBe(false);
  });

  test("ending the shift stops the updates and discards the fix", async () => {
    await app.services.shift.endShift();
    await flushPromises();
    expect(app.device.location.intervalMs).toBeNull();
    expect(app.getState("location").fix).toBeNull();
  });

  test("returning to the foreground restarts updates that the OS stopped", async () => {
    app.device.location.intervalMs = null;
    app.device.system.setForeground(true);
    await flushPromises();
    expect(app.device.location.intervalMs).toBe(15_000);
  });

  test("a headless start keeps the updates running and reports the fix that caused it", async () => {
    const stopUpdates = jest.spyOn(app.device.location, "stopUpdates");
    jest.spyOn(app, "startApp").mockResolvedValueOnce();
    await app.restartApp();
    app.faults.requests.length = 0;

    void app.services.start();
    await app.device.location.emitFix(VAN_POSITION);

    expect(getReports()).toHaveLength(1);
    expect(stopUpdates).not.toHaveBeenCalled();
  });
});

describe("on the way to a job", () => {
  let job;

  beforeEach(async () => {
    job = await app.acceptJob();
    await app.services.jobs.startNavigation();
    await flushPromises();
  });

  test("fixes arrive every second and are reported every 5 s", async () => {
    expect(app.device.location.intervalMs).toBe(1_000);
    expect(await countReports(60, 1_000)).toBe(12);
  });

  test("arrival returns to 15 s", async () => {
    await app.arriveAtJob();
    expect(app.device.location.intervalMs).toBe(15_000);
  });

  test("the job is tracked after the shift has ended", async () => {
    await app.services.shift.endShift();
    expect(await countReports(10, 1_000)).toBe(2);
  });

  test("acceptance check 5: a fix at 150 m makes the job arriving and writes a status event", async () => {
    app.device.system.setForeground(false);
    app.clock.pauseTimers();

    // The background task ends when this resolves, so the write must have been sent by then.
    await emitFixNearVehicle(150);

    expect(app.getActiveJob().status).toBe("arriving");
    const { lat, lng } = app.getState("location").fix;
    expect(app.server.getJob(job.id).events.at(-1)).toMatchObject({ status: "arriving", lat, lng });
  });

  test("false geofence entry: only an accurate fix at 150 m triggers arriving", async () => {
    await emitFixNearVehicle(150, { accuracyM: 2_000 });
    expect(app.getActiveJob().status).toBe("en_route");

    await emitFixNearVehicle(150);
    expect(app.getActiveJob().status).toBe("arriving");
  });

  test("a fix at 210 m does not trigger arriving", async () => {
    await emitFixNearVehicle(210);
    expect(app.getActiveJob().status).toBe("en_route");
  });

  test("a fix that is 5 min old does not trigger arriving", async () => {
    await app.clock.advanceTime(400_000);
    await emitFixNearVehicle(150, { timestamp: app.clock.getTime() - 300_000 });
    expect(app.getActiveJob().status).toBe("en_route");
  });
});

test("the 200 m trigger works for a job whose Navigation screen never opened", async () => {
  const job = await app.acceptJob();

  await emitFixNearVehicle(150);

  const statuses = app.server.getJob(job.id).events.map(({ status }) => status);
  expect(statuses.slice(-2)).toEqual(["en_route", "arriving"]);
});

test("fixes arrive every second from the tap on Accept, after which Android may be locked", async () => {
  await app.startShift();
  app.server.emitOffer();
  await flushPromises();
  app.faults.stallSockets();
  app.faults.delayResponses("POST /offers/:id/accept");

  void app.services.offers.acceptOffer();
  await flushPromises();

  expect(app.device.location.intervalMs).toBe(1_000);
});

test("a driver who is already beside the vehicle is arriving as soon as navigation starts", async () => {
  await app.acceptJob(VAN_POSITION);
  await app.services.jobs.startNavigation();
  await flushPromises();
  expect(app.getActiveJob().status).toBe("arriving");
});
