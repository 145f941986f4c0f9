import { flushPromises } from "../../../dev/standIns/FakeClock";
import { createTestApp } from "../../../dev/testing/createTestApp";
import { queueOfflineWrites } from "../../../dev/testing/queueOfflineWrites";
import storedRecordV1 from "./jobRecord.v1.json";

// Two tests simulate hours of charging or dozens of restarts.
jest.setTimeout(180_000);

let app;

beforeEach(async () => {
  app = await createTestApp();
});
afterEach(() => jest.restoreAllMocks());

function getRecordKeys() {
  return [...app.device.storage.values.keys()].filter((key) => key.includes("/records/"));
}

/** Kills the app just before or just after its `crashIndex`th storage write or request. */
function injectCrash(crashIndex) {
  const crash = { hasHappened: false };
  let pointCount = 0;
  const checkCrashPoint = () => {
    if (pointCount++ !== crashIndex) return;
    crash.hasHappened = true;
    app.services.stop();
    throw new Error("Injected crash");
  };
  const addCrashPoints =
    (operation) =>
    async (...values) => {
      checkCrashPoint();
      const result = await operation(...values);
      checkCrashPoint();
      return result;
    };
  const { storage } = app.device;
  storage.setItem = addCrashPoints(storage.setItem.bind(storage));
  storage.removeItem = addCrashPoints(storage.removeItem.bind(storage));
  app.faults.interceptRequests(
    "*",
    addCrashPoints((forward) => forward()),
  );
  return crash;
}

test("a crash at any storage write or request neither loses nor repeats a write", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  let crashIndex = 0;
  for (let hasCrashed = true; hasCrashed; crashIndex += 1) {
    app = await createTestApp();
    const job = await app.acceptJob();
    const start = app.createSessionStart(job.id);
    const steps = [
      () => app.services.jobs.startNavigation(),
      () => app.services.jobs.markArrived(),
      () => app.services.jobs.recordSessionStart(start),
      () => app.services.jobs.recordSessionEnd(job.id, start.id, app.createSessionEnd(18_370)),
      () => app.services.jobs.completeJob(),
    ];
    app.device.bluetooth.setInRange(false);
    const crash = injectCrash(crashIndex);
    hasCrashed = false;
    for (const runStep of steps) {
      const [{ status }] = await Promise.allSettled([runStep()]);
      await flushPromises();
      if (!crash.hasHappened || hasCrashed) continue;
      hasCrashed = true;
      await app.restartApp();
      // A step that had resolved must have been stored, so only an unconfirmed one is repeated.
      if (status === "rejected") await runStep();
    }
    await flushPromises();

    const { events, earnings, isFlagged } = app.server.getJob(job.id);
    expect({
      crashIndex,
      statuses: events.map((event) => event.status).join(" "),
      earnings,
      isFlagged,
      job: app.getState("job").job,
      entries: app.getState("outbox").entries,
    }).toEqual({
      crashIndex,
      statuses: "accepted en_route arriving on_site charging charged completed",
      earnings: "8.27",
      isFlagged: false,
      job: null,
      entries: [],
    });
    app.services.stop();
  }
  expect(crashIndex).toBeGreaterThan(40);
});

test("a write that cannot be stored rejects, and is neither shown nor sent", async () => {
  const job = await app.recordCharge(5_000);
  app.device.storage.isLocked = true;

  await expect(app.services.jobs.completeJob()).rejects.toThrow("Storage is unavailable");
  await flushPromises();

  expect(app.getActiveJob().status).toBe("charged");
  expect(app.server.getJob(job.id).status).toBe("charged");
});

test("a delivery that cannot be stored is repeated, and reported once", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  await app.acceptJob();
  const onDelivered = jest.fn();
  app.services.outbox.onDelivered(onDelivered);
  await app.services.jobs.startNavigation();
  app.device.storage.isLocked = true;
  await app.clock.advanceTime(5_000);
  expect(onDelivered).not.toHaveBeenCalled();

  app.device.storage.isLocked = false;
  await app.clock.advanceTime(30_000);
  expect(onDelivered).toHaveBeenCalledTimes(1);
});

test("a record that fails to read at start-up is read again, and never overwritten", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  await app.acceptJob();
  await app.setAirplaneMode(true);
  const job = await app.recordCharge(18_370);
  const { storage } = app.device;
  const getItem = jest.spyOn(storage, "getItem").mockImplementation(async (key) => {
    if (key.endsWith(`/job/${job.id}`)) throw new Error("Injected read failure");
    return storage.values.get(key) ?? null;
  });
  await app.restartApp();
  await app.setAirplaneMode(false);

  getItem.mockRestore();
  await app.clock.advanceTime(30_000);
  expect(app.server.getJob(job.id).earnings).toBe("8.27");
});

test("a corrupt record is set aside, and the job comes back from the server", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const job = await app.arriveAtJob();
  app.device.storage.values.set(
    getRecordKeys().find((key) => key.endsWith(job.id)),
    "corrupt",
  );
  await app.restartApp();

  expect(app.getActiveJob()).toEqual(job);
  expect([...app.device.storage.values.values()]).toContain("corrupt");
});

test("a record of format version 1 loads with every kind of entry", async () => {
  await app.signIn();
  await app.setAirplaneMode(true);
  const { jobId } = storedRecordV1.data;
  app.device.storage.values.set(
    `kilovan/records/${app.server.getDriver().id}/job/${jobId}`,
    JSON.stringify(storedRecordV1),
  );
  await app.restartApp();

  const { entries, unsyncedJobs } = app.getState("outbox");
  expect(entries.map((entry) => entry.kind)).toEqual([
    "sessionStart",
    "telemetry",
    "sessionEnd",
    "status",
  ]);
  expect(unsyncedJobs[jobId]).toMatchObject({ status: "completed", earnings: "8.27" });
});

test("oversized storage row: eight unsent 40-minute charges store no value over 50 kB, and are pruned", async () => {
  await app.startShift();
  const restore = app.faults.interceptRequests("*", (forward, { endpoint }) =>
    /^POST \/(jobs|sessions)/.test(endpoint)
      ? Promise.reject(new Error("Injected outage"))
      : forward(),
  );
  const jobIds = [];
  for (let jobIndex = 0; jobIndex < 8; jobIndex += 1) {
    app.unit.plugCable({ capacityKwh: 100, soc: 5, maxPowerKw: 11 });
    const { id } = await app.startCharge();
    await app.clock.advanceTime(40 * 60_000);
    await app.services.charging.stopCharge();
    await flushPromises();
    await app.completeJob();
    jobIds.push(id);
  }
  expect(Object.keys(app.getState("outbox").unsyncedJobs)).toEqual(jobIds);
  expect(
    Math.max(...[...app.device.storage.values.values()].map((value) => value.length)),
  ).toBeLessThan(50_000);

  restore();
  await app.clock.advanceTime(60_000);
  for (const jobId of jobIds)
    expect(app.server.getJob(jobId).telemetry.length).toBeGreaterThanOrEqual(40);
  expect(
    getRecordKeys()
      .map((key) => app.device.storage.values.get(key))
      .join().length,
  ).toBeLessThan(100);
});

test("replaying 1,000 writes costs at most 12 times the requests and stored bytes of 100, and few store updates", async () => {
  async function measureReplay(writeCount) {
    app = await createTestApp();
    await app.signIn();
    await queueOfflineWrites(app, writeCount);
    expect(app.getState("outbox").entries).toHaveLength(writeCount);
    const setItem = jest.spyOn(app.device.storage, "setItem");
    let publishedEntryCount = 0;
    app.services.stores.outbox.subscribe(({ entries }) => (publishedEntryCount += entries.length));
    app.faults.requests.length = 0;
    await app.setAirplaneMode(false);
    expect(app.getState("outbox").entries).toEqual([]);
    return {
      publishedEntryCount,
      requestCount: app.faults.requests.length,
      byteCount: setItem.mock.calls.reduce((sum, [, value]) => sum + value.length, 0),
    };
  }

  const small = await measureReplay(100);
  const large = await measureReplay(1_000);
  expect(large.requestCount).toBeLessThanOrEqual(12 * small.requestCount);
  expect(large.publishedEntryCount).toBeLessThanOrEqual(20 * 1_000);
  expect(large.byteCount).toBeLessThanOrEqual(12 * small.byteCount);
});

test("a long replay that is interrupted shows exactly the remaining writes", async () => {
  await app.signIn();
  await queueOfflineWrites(app, 100);
  app.faults.loseRequests("POST /sessions/:id/end");
  await app.setAirplaneMode(false);
  expect(app.getState("outbox").entries).toHaveLength(99);
});
