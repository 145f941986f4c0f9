import { flushPromises } from "../../../dev/standIns/FakeClock";
import { createTestApp } from "../../../dev/testing/createTestApp";

const STATUS_ENDPOINT = "POST /jobs/:id/status";
const ALL_STATUSES = [
  "accepted",
  "en_route",
  "arriving",
  "on_site",
  "charging",
  "charged",
  "completed",
];

let app;

beforeEach(async () => {
  app = await createTestApp();
});
afterEach(() => jest.restoreAllMocks());

function getServerStatuses(jobId) {
  return app.server.getJob(jobId).events.map((event) => event.status);
}

function createSummary(minute) {
  return {
    t: new Date(Date.UTC(2027, 0, 7, 15, minute)).toISOString(),
    kw: "44.000",
    kwh: (minute * 0.733).toFixed(3),
    soc: null,
  };
}

/** Queues a session start for a second job, which the server has cancelled. */
async function queueWriteForOtherJob() {
  const jobId = app.server.addFinishedJob({ status: "cancelled" }).id;
  await app.services.jobs.recordSessionStart(app.createSessionStart(jobId));
  return jobId;
}

describe("replay", () => {
  test("acceptance check 10: a job completed offline is pending, then completed on the server", async () => {
    const job = await app.recordCharge(18_370);
    await app.setAirplaneMode(true);
    await app.completeJob();
    expect(app.getState("job").job).toBeNull();
    expect(app.getState("outbox").unsyncedJobs[job.id]).toMatchObject({
      status: "completed",
      earnings: "8.27",
    });
    expect(app.server.getJob(job.id).status).toBe("charged");

    await app.setAirplaneMode(false);
    expect(app.server.getJob(job.id).status).toBe("completed");
    expect(app.getState("outbox")).toEqual({ entries: [], unsyncedJobs: {} });
  });

  test("a whole offline job survives a restart and arrives in order", async () => {
    const job = await app.acceptJob();
    await app.setAirplaneMode(true);
    await app.recordCharge(12_500);
    await app.completeJob();
    await app.restartApp();
    await app.setAirplaneMode(false);

    expect(getServerStatuses(job.id)).toEqual(ALL_STATUSES);
    expect(app.server.getJob(job.id).earnings).toBe("5.63");
  });

  test("a replayed write keeps the timestamp of a wrong phone clock and reports its true age", async () => {
    await app.acceptJob();
    await app.setAirplaneMode(true);
    app.device.clock.offsetMs = 2 * 3_600_000;
    await app.services.jobs.startNavigation();
    await app.clock.advanceTime(300_000);
    await app.setAirplaneMode(false);

    expect(app.faults.getRequests(STATUS_ENDPOINT)[0].body).toMatchObject({
      at: "2027-01-07T17:00:00.000Z",
      ageMs: 300_000,
    });
  });

  test("ageMs is not negative after the clock was set back", async () => {
    await app.acceptJob();
    await app.setAirplaneMode(true);
    await app.services.jobs.startNavigation();
    await flushPromises();
    app.device.clock.offsetMs = -3_600_000;
    await app.setAirplaneMode(false);
    expect(app.faults.getRequests(STATUS_ENDPOINT)[0].body.ageMs).toBe(0);
  });

  test("lost response: after the token expires, one refresh applies four writes once", async () => {
    const job = await app.acceptJob();
    const restore = app.faults.loseResponses(STATUS_ENDPOINT);
    await app.recordSessionStart();
    await flushPromises();
    expect(app.getState("outbox").entries).toHaveLength(4);
    expect(app.server.getJob(job.id).status).toBe("en_route");

    app.server.expireAccessTokens();
    restore();
    await app.services.outbox.flushOutbox();

    expect(app.faults.getRequests("POST /auth/refresh")).toHaveLength(1);
    expect(getServerStatuses(job.id)).toEqual(ALL_STATUSES.slice(0, 5));
  });

  test.each([
    ["408", { status: 408, data: { code: "timeout", detail: "" } }],
    ["429", { status: 429, data: { code: "too_many_attempts", detail: "" } }],
    ["500", { status: 500, data: { code: "server_error", detail: "" } }],
    ["a gateway's 502", { status: 502, data: "<html>Bad Gateway</html>" }],
    ["a proxy's 404", { status: 404, data: "<html>Not Found</html>" }],
    ["a captive portal's 200", { status: 200, data: "<html>Garage Wi-Fi</html>" }],
    ["a 200 that is no job", { status: 200, data: { ok: true } }],
  ])("%s is retried for an hour", async (_name, reply) => {
    const job = await app.acceptJob();
    const restore = app.faults.interceptRequests(STATUS_ENDPOINT, () => reply);
    await app.services.jobs.startNavigation();
    await app.clock.advanceTime(3_600_000);
    expect(app.getState("outbox").entries).toMatchObject([{ rejection: null }]);

    restore();
    await app.clock.advanceTime(30_000);
    expect(app.server.getJob(job.id).status).toBe("en_route");
  });

  test("Retry-After delays the next attempt", async () => {
    await app.acceptJob();
    app.faults.interceptRequests(STATUS_ENDPOINT, () => ({
      status: 429,
      headers: { "retry-after": "120" },
      data: "",
    }));
    await app.services.jobs.startNavigation();
    await app.clock.advanceTime(239_000);
    expect(app.faults.getRequests(STATUS_ENDPOINT)).toHaveLength(2);
  });

  test("a 500 for one job does not block another job", async () => {
    await app.acceptJob();
    app.faults.rejectRequests(STATUS_ENDPOINT, 500, "server_error");
    await app.services.jobs.startNavigation();
    const otherJobId = await queueWriteForOtherJob();
    await flushPromises();
    expect(app.server.getJob(otherJobId).session.meterStartWh).toBe(50_000);
  });
});

describe("rejection", () => {
  test("a rejected write is kept and does not block another job", async () => {
    const job = await app.acceptJob();
    await app.setAirplaneMode(true);
    await app.services.jobs.startNavigation();
    const otherJobId = await queueWriteForOtherJob();
    app.faults.rejectRequests(STATUS_ENDPOINT, 400, "invalid_request");
    await app.setAirplaneMode(false);
    await app.restartApp();

    expect(app.getState("outbox").entries).toMatchObject([
      { jobId: job.id, rejection: { code: "invalid_request" } },
    ]);
    expect(app.faults.getRequests(STATUS_ENDPOINT)).toHaveLength(1);
    expect(app.server.getJob(otherJobId).session.meterStartWh).toBe(50_000);
  });

  test("rejected status writes do not block the meter record of their job", async () => {
    app.faults.rejectRequests(STATUS_ENDPOINT, 400, "invalid_request");
    const job = await app.recordCharge(18_900);
    expect(app.server.getJob(job.id)).toMatchObject({ status: "charged", earnings: "8.51" });
  });

  test("a retry sends the job's rejected writes in their order", async () => {
    const restore = app.faults.rejectRequests(STATUS_ENDPOINT, 400, "invalid_request");
    const job = await app.arriveAtJob();
    restore();
    await app.services.outbox.retryEntry(app.getState("outbox").entries.at(-1).id);

    expect(getServerStatuses(job.id)).toEqual(ALL_STATUSES.slice(0, 4));
    expect(app.getState("outbox").entries).toEqual([]);
  });

  test("a rejected status write can be dismissed, and a meter reading cannot", async () => {
    await app.acceptJob();
    app.faults.rejectRequests(STATUS_ENDPOINT, 400, "invalid_request");
    app.faults.rejectRequests("POST /sessions", 400, "unit_not_registered");
    await app.recordCharge(5_000);
    for (const entry of app.getState("outbox").entries)
      await app.services.outbox.dismissEntry(entry.id);

    expect(app.getState("outbox").entries.map((entry) => entry.kind)).toEqual([
      "sessionStart",
      "sessionEnd",
    ]);
  });
});

describe("telemetry", () => {
  let jobId, sessionId;

  beforeEach(async () => {
    sessionId = await app.recordSessionStart();
    jobId = app.getActiveJob().id;
    await flushPromises();
  });

  test("summaries queued offline are uploaded once each, 60 to a request", async () => {
    await app.setAirplaneMode(true);
    for (let minute = 1; minute < 70; minute += 1) {
      await app.services.jobs.recordTelemetry(jobId, sessionId, [
        createSummary(minute - 1),
        createSummary(minute),
      ]);
    }
    await app.setAirplaneMode(false);

    const uploads = app.faults.getRequests("POST /sessions/:id/telemetry");
    expect(uploads.map((upload) => upload.body.summaries.length)).toEqual([60, 10]);
  });

  test("a summary that is queued during an upload is not lost", async () => {
    const deliverResponses = app.faults.delayResponses("POST /sessions/:id/telemetry");
    await app.services.jobs.recordTelemetry(jobId, sessionId, [createSummary(1)]);
    await flushPromises();
    await app.services.jobs.recordTelemetry(jobId, sessionId, [createSummary(2)]);
    deliverResponses();
    await flushPromises();

    expect(app.server.getJob(jobId).telemetry).toEqual([createSummary(1), createSummary(2)]);
  });
});
