import { flushPromises } from "../../../dev/standIns/FakeClock";
import { createTestApp } from "../../../dev/testing/createTestApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
});
afterEach(() => jest.restoreAllMocks());

async function completeJobOffline() {
  await app.acceptJob();
  await app.setAirplaneMode(true);
  const job = await app.recordCharge(18_370);
  await app.completeJob();
  return job;
}

function getTokenText() {
  return app.device.secureStorage.values.get("kilovan.tokens");
}

describe("sign-out", () => {
  test("removes the tokens and the cache", async () => {
    await app.startShift();
    app.services.queryClient.setQueryData(["example"], 1);
    await app.services.auth.signOut();

    expect(app.getState("auth")).toMatchObject({
      status: "signedOut",
      driver: null,
      signOutReason: null,
    });
    expect(getTokenText()).toBeUndefined();
    expect(
      (await app.device.storage.getAllKeys()).filter((key) => key.includes("/cache/")),
    ).toEqual([]);
    expect(app.services.queryClient.getQueryData(["example"])).toBeUndefined();
  });

  test("ends the shift, the tracking and the push token", async () => {
    await app.startShift();
    await app.services.auth.signOut();

    const driver = app.server.getDriver();
    expect(driver.onShift).toBe(false);
    expect(app.server.store.pushTokens.get(driver.id)).toBeNull();
    expect(app.device.location.intervalMs).toBeNull();
  });

  test("is refused during a job", async () => {
    await app.acceptJob();
    await expect(app.services.auth.signOut()).rejects.toMatchObject({ code: "job_in_progress" });
    expect(app.getState("auth").status).toBe("signedIn");
  });

  test("works offline and reaches the server after a restart", async () => {
    await app.startShift();
    await app.setAirplaneMode(true);
    await app.services.auth.signOut();
    await app.restartApp();
    expect(app.getState("auth").status).toBe("signedOut");
    expect(getTokenText()).not.toContain("access-");

    await app.setAirplaneMode(false);
    await app.clock.advanceTime(30_000);
    expect(app.server.getDriver().onShift).toBe(false);
    expect(getTokenText()).toBeUndefined();
  });

  test("made offline frees the unit before the next driver signs in", async () => {
    await app.startShift();
    await app.setAirplaneMode(true);
    await app.services.auth.signOut();
    await app.setAirplaneMode(false);

    await app.signIn("secondActive");
    await app.pairUnit();
    expect(app.server.getDriver("secondActive").unit.id).toBe(app.unit.unitId);
  });

  test("with an unsent Complete frees the unit, also after a restart", async () => {
    await completeJobOffline();
    await app.services.auth.signOut();
    await app.restartApp();
    await app.setAirplaneMode(false);

    await app.signIn("secondActive");
    await app.pairUnit();
    expect(app.server.getDriver("active").onShift).toBe(false);
    expect(app.server.getDriver("secondActive").unit.id).toBe(app.unit.unitId);
  });

  test("with a rejected session end frees the unit", async () => {
    app.faults.rejectRequests("POST /sessions/:id/end", 400, "invalid_request");
    await app.recordCharge(18_370);
    await app.completeJob();

    await app.services.auth.signOut();

    expect(app.server.getDriver()).toMatchObject({ onShift: false, unit: null });
  });

  test("made online first sends a Complete that waits for its retry", async () => {
    const job = await app.recordCharge(18_370);
    const restore = app.faults.loseRequests("POST /jobs/:id/status");
    await app.completeJob();
    restore();

    await app.services.auth.signOut();
    expect(app.server.getJob(job.id).status).toBe("completed");
  });

  test("holds across a restart although the keychain was locked", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    await app.signIn();
    await app.setAirplaneMode(true);
    app.device.secureStorage.isLocked = true;
    await app.services.auth.signOut();
    app.device.secureStorage.isLocked = false;
    await app.restartApp();

    expect(app.getState("auth").status).toBe("signedOut");
    expect(getTokenText()).not.toContain("access-");
  });

  test("aborts the driver's open requests", async () => {
    await app.signIn();
    app.faults.delayResponses("GET /me");
    const result = app.services.api.getDriver().catch((error) => error);
    await flushPromises();
    await app.services.auth.signOut();
    expect((await result).name).toBe("AbortedError");
  });

  test("neither erases nor leaks the queue", async () => {
    const job = await completeJobOffline();
    await app.services.auth.signOut();
    await app.setAirplaneMode(false);
    app.faults.requests.length = 0;

    await app.signIn("secondActive");
    await app.clock.advanceTime(60_000);
    expect(app.getState("outbox")).toEqual({ entries: [], unsyncedJobs: {} });
    expect(JSON.stringify(app.faults.requests)).not.toContain(job.id);

    await app.services.auth.signOut();
    await app.signIn("active");
    expect(app.server.getJob(job.id)).toMatchObject({ status: "completed", earnings: "8.27" });
    expect(app.getState("job").job).toBeNull();
  });
});

describe("suspension", () => {
  test("signs an idle driver out as not registered", async () => {
    await app.startShift();
    app.server.updateDriver({ status: "suspended" });
    await flushPromises();
    expect(app.getState("auth")).toMatchObject({
      status: "signedOut",
      signOutReason: "not_registered",
    });
  });

  test("raises a notification in the background", async () => {
    await app.startShift();
    app.device.system.setForeground(false);
    app.server.updateDriver({ status: "suspended" });
    await flushPromises();
    expect(app.device.notifier.shownNotifications).toMatchObject([
      { title: "You were signed out" },
    ]);
  });

  test("lets a running charge finish and sync first", async () => {
    app.unit.setSpeedFactor(60);
    const job = await app.startCharge();
    app.server.updateDriver({ status: "suspended" });
    await app.clock.advanceTime(40_000);
    expect(app.getState("auth")).toMatchObject({
      status: "signedIn",
      pendingSignOutReason: "not_registered",
    });

    await app.completeJob();
    expect(app.server.getJob(job.id)).toMatchObject({ status: "completed", earnings: "9.00" });
    expect(app.getState("auth")).toMatchObject({
      status: "signedOut",
      signOutReason: "not_registered",
    });
  });

  test("waits until the outbox has drained", async () => {
    const job = await completeJobOffline();
    app.server.updateDriver({ status: "suspended" });
    const restore = app.faults.rejectRequests("POST /sessions/:id/end", 503, "unavailable");
    await app.setAirplaneMode(false);
    await app.clock.advanceTime(60_000);
    expect(app.getState("auth").status).toBe("signedIn");

    restore();
    await app.clock.advanceTime(30_000);
    expect(app.server.getJob(job.id).status).toBe("completed");
    expect(app.getState("auth").status).toBe("signedOut");
  });

  test("that is lifted during the charge signs no one out", async () => {
    await app.recordCharge(5_000);
    app.server.updateDriver({ status: "suspended" });
    await flushPromises();
    app.server.updateDriver({ status: "active" });
    await app.clock.advanceTime(30_000);
    await app.completeJob();
    expect(app.getState("auth")).toMatchObject({ status: "signedIn", pendingSignOutReason: null });
  });

  test("after a sign-out still lets a sign-in attempt upload the queue", async () => {
    const job = await completeJobOffline();
    await app.services.auth.signOut();
    app.server.updateDriver({ status: "suspended" });
    await app.setAirplaneMode(false);

    await expect(app.signIn()).rejects.toMatchObject({ code: "not_registered" });
    expect(app.server.getJob(job.id)).toMatchObject({ status: "completed", earnings: "8.27" });
    expect(app.getState("auth").status).toBe("signedOut");
  });
});

describe("expiry during a charge", () => {
  let job;

  beforeEach(async () => {
    job = await app.startCharge();
    app.server.revokeSignIns();
    await app.clock.advanceTime(90_000);
  });

  test("leaves Stop usable, also after a restart", async () => {
    await app.restartApp();
    expect(app.getState("auth")).toMatchObject({
      status: "signedIn",
      pendingSignOutReason: "expired",
    });

    await app.services.charging.stopCharge();
    await flushPromises();
    expect(app.unit.meterRecords).toMatchObject([{ endReason: "manual" }]);
    expect(app.getActiveJob().status).toBe("charged");
  });

  test("signs out after Complete, and the next sign-in delivers the metered energy", async () => {
    await app.services.charging.stopCharge();
    await flushPromises();
    await app.completeJob();
    expect(app.getState("auth")).toMatchObject({ status: "signedOut", signOutReason: "expired" });

    await app.signIn();
    const [{ meterStartWh, meterStopWh }] = app.unit.meterRecords;
    expect(app.server.getJob(job.id)).toMatchObject({
      status: "completed",
      session: { meterStartWh, meterStopWh },
    });
  });
});
