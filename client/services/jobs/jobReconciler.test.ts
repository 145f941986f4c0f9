import { flushPromises } from "../../../dev/standIns/FakeClock";
import { createTestApp } from "../../../dev/testing/createTestApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
});
afterEach(() => jest.restoreAllMocks());

async function cancelOnServer(jobId, reason) {
  app.server.cancelJob(jobId, reason);
  await flushPromises();
}

describe("a cancellation on the server", () => {
  test("shows at once with one sound, until the driver dismisses it", async () => {
    await cancelOnServer((await app.acceptJob()).id);
    await app.restartApp();
    expect(app.getActiveJob()).toMatchObject({
      status: "cancelled",
      cancelReason: "customer_cancelled",
    });
    expect(app.device.feedback.playedSounds).toEqual(["offer", "cancelled"]);

    await app.services.jobs.dismissJob();
    expect(app.getState("job").job).toBeNull();
  });

  test("raises a notification in the background with timers paused", async () => {
    const job = await app.acceptJob();
    app.device.system.setForeground(false);
    app.clock.pauseTimers();
    await cancelOnServer(job.id, "dispatcher_cancelled");
    expect(app.device.notifier.shownNotifications).toEqual([
      {
        topic: "job",
        title: "Job cancelled",
        body: "Dispatch cancelled the charge for the Hyundai Ioniq 5.",
      },
    ]);
  });

  test("while the driver is offline shows on reconnect", async () => {
    const job = await app.acceptJob();
    await app.setAirplaneMode(true);
    await cancelOnServer(job.id);
    await app.arriveAtJob();
    await app.setAirplaneMode(false);
    expect(app.getActiveJob().status).toBe("cancelled");
  });

  test("does not hide a running charge or its summary", async () => {
    const job = await app.arriveAtJob();
    await app.setAirplaneMode(true);
    await cancelOnServer(job.id);
    app.unit.setSpeedFactor(60);
    await app.startCharge();
    await app.setAirplaneMode(false);
    expect(app.getActiveJob().status).toBe("charging");

    await app.clock.advanceTime(40_000);
    expect(app.getActiveJob()).toMatchObject({ status: "charged", earnings: "9.00" });

    await app.completeJob();
    expect(app.server.getJob(job.id)).toMatchObject({ status: "cancelled", earnings: "9.00" });
    expect(app.getState("outbox").entries).toEqual([]);
  });

  test("leaves a job that was charged and completed offline cancelled and paid", async () => {
    const job = await app.acceptJob();
    await app.setAirplaneMode(true);
    await cancelOnServer(job.id);
    await app.recordCharge(18_370);
    await app.completeJob();
    await app.setAirplaneMode(false);

    const expectedJob = { status: "cancelled", earnings: "8.27", isFlagged: true };
    expect(app.server.getJob(job.id)).toMatchObject(expectedJob);
    expect(app.getState("outbox").unsyncedJobs[job.id]).toMatchObject(expectedJob);
    expect(app.getState("job").job).toBeNull();
  });

  test("between Start and its confirmation gives way to the charge", async () => {
    const job = await app.arriveAtJob();
    await cancelOnServer(job.id);
    await app.services.jobs.recordSessionStart(app.createSessionStart(job.id));
    expect(app.getActiveJob()).toMatchObject({ status: "charging", cancelReason: null });
  });

  test("is replaced by the next accepted job", async () => {
    await cancelOnServer((await app.acceptJob()).id);
    await app.acceptJob({ plateSuffix: "NEW" });
    await app.restartApp();
    expect(app.getActiveJob()).toMatchObject({ status: "accepted", plateSuffix: "NEW" });
  });
});

describe("a stale response", () => {
  /** Starts a refetch whose response is computed now and delivered by the returned function. */
  async function delayActiveJobResponse() {
    const deliverResponse = app.faults.delayResponses("GET /jobs/active");
    app.device.system.setForeground(true);
    await flushPromises();
    return deliverResponse;
  }

  async function collectShownStatuses(runAction) {
    const statuses = new Set([app.getState("job").job?.status]);
    app.services.stores.job.subscribe(({ job }) => statuses.add(job?.status));
    await runAction();
    await flushPromises();
    return [...statuses];
  }

  test("never moves the job backwards", async () => {
    await app.acceptJob();
    const deliverResponse = await delayActiveJobResponse();
    await app.arriveAtJob();
    expect(await collectShownStatuses(deliverResponse)).toEqual(["on_site"]);
  });

  test("never restores a job whose completion was delivered", async () => {
    await app.recordCharge(1_000);
    const deliverResponse = await delayActiveJobResponse();
    await app.completeJob();
    expect(await collectShownStatuses(deliverResponse)).toEqual([undefined]);
  });

  test("never restores a job whose completion is unsent", async () => {
    await app.recordCharge(1_000);
    app.faults.loseRequests("POST /jobs/:id/status");
    await app.completeJob();
    await app.restartApp();
    expect(app.getState("job").job).toBeNull();
  });
});

test("a job whose completion was rejected returns, so that the driver can end it", async () => {
  const job = await app.recordCharge(1_000);
  const restore = app.faults.rejectRequests("POST /jobs/:id/status", 400, "invalid_request");
  await app.completeJob();
  expect(app.getActiveJob().status).toBe("charged");

  restore();
  await app.completeJob();
  expect(app.server.getJob(job.id).status).toBe("completed");
  expect(app.getState("outbox").entries).toEqual([]);
});

test("a job whose session end was rejected stays closed, and a retry completes it", async () => {
  const restore = app.faults.rejectRequests("POST /sessions/:id/end", 400, "invalid_request");
  const job = await app.recordCharge(18_370);
  await app.completeJob();
  expect(app.getState("job").job).toBeNull();

  restore();
  await app.services.outbox.retryEntry(app.getState("outbox").entries[0].id);
  expect(app.server.getJob(job.id)).toMatchObject({ status: "completed", earnings: "8.27" });
});

test("a job that was assigned to another driver shows as cancelled by dispatch", async () => {
  const job = await app.acceptJob();
  app.server.store.getJobRow(job.id).driverId = app.server.getDriver("secondActive").id;
  await app.services.jobs.startNavigation();
  await flushPromises();
  expect(app.getActiveJob()).toMatchObject({
    status: "cancelled",
    cancelReason: "dispatcher_cancelled",
  });
});

test("a second phone picks up the active job, and closes it when the first completes it", async () => {
  const job = await app.recordCharge(1_000);
  const secondApp = await createTestApp({ clock: app.clock, server: app.server });
  await secondApp.signIn();
  expect(secondApp.getState("job")).toEqual({ job, unitToken: expect.any(String) });

  await app.completeJob();
  expect(secondApp.getState("job").job).toBeNull();
});

test("a refetch that changes nothing keeps the job object, so that no screen re-renders", async () => {
  const job = await app.arriveAtJob();
  app.device.system.setForeground(true);
  await flushPromises();
  expect(app.getActiveJob()).toBe(job);
});

test("a job whose session start was rejected can be cancelled, and its reading is still paid on retry", async () => {
  const restore = app.faults.rejectRequests("POST /sessions", 400, "unit_not_registered");
  const job = await app.recordCharge(18_370);
  await app.completeJob();
  await app.services.jobs.cancelJob("unit_fault");
  await flushPromises();
  expect(app.server.getJob(job.id).status).toBe("cancelled");

  restore();
  await app.services.outbox.retryEntry(app.getState("outbox").entries[0].id);
  expect(app.server.getJob(job.id).earnings).toBe("8.27");
});

test("a job that the dispatcher fails during the charge keeps charging, and its meter record is paid", async () => {
  app.unit.setSpeedFactor(60);
  const job = await app.startCharge();
  app.server.store.moveJob(app.server.store.getJobRow(job.id), "failed");
  await flushPromises();
  expect(app.getActiveJob().status).toBe("charging");

  await app.clock.advanceTime(40_000);
  expect(app.getActiveJob()).toMatchObject({ status: "failed", earnings: "9.00" });
});
