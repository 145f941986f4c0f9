import { calculateTotals } from "@/lib/history/totals";
import { ALL_TIME, getCoveredFrom } from "@/lib/timeRanges";

import { flushPromises } from "../../../dev/standIns/FakeClock";
import { createTestApp } from "../../../dev/testing/createTestApp";
import { addFinishedJobs, correctJob, finishJob } from "../../../dev/testing/finishedJobs";
import { MAX_CACHED_JOBS } from "./historyCache";

const CACHE_KEY = "kilovan/cache/history";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

afterEach(() => {
  app.services.stop();
  jest.restoreAllMocks();
});

function getTotals() {
  return calculateTotals(app.getState("history").jobs, "USD");
}

/** Returns a set that receives the total earnings after every change of the store. */
function recordEarnings() {
  const values = new Set([getTotals().earnings]);
  app.services.stores.history.subscribe(() => values.add(getTotals().earnings));
  return values;
}

async function restartOffline() {
  await app.setAirplaneMode(true);
  await app.restartApp();
}

describe("a job counts once", () => {
  test("at every moment of its sync", async () => {
    const jobId = await finishJob(app, 18_370, { isOffline: true });
    const earnings = recordEarnings();
    await app.setAirplaneMode(false);
    expect(app.server.getJob(jobId).status).toBe("completed");
    expect([...earnings]).toEqual(["8.27"]);
  });

  test("when the server has it and the response was lost", async () => {
    await app.recordCharge(18_370);
    app.faults.loseResponses("POST /jobs/:id/status");
    await app.completeJob();
    await app.services.history.refreshHistory();
    expect(getTotals()).toMatchObject({ jobCount: 1, earnings: "8.27" });
  });

  test("when a list that predates its delivery arrives afterwards", async () => {
    await app.recordCharge(18_370);
    const deliverList = app.faults.delayResponses("GET /jobs");
    const refresh = app.services.history.refreshHistory();
    await flushPromises();
    await app.completeJob();
    deliverList();
    await refresh;
    expect(getTotals().earnings).toBe("8.27");
  });

  test("after an offline restart between its delivery and its refetch", async () => {
    app.faults.loseRequests("GET /jobs/:id");
    await finishJob(app, 18_370);
    await restartOffline();
    expect(app.getState("outbox").entries).toEqual([]);
    expect(getTotals()).toMatchObject({ jobCount: 1, earnings: "8.27" });
  });

  test("after an offline restart in the middle of its sync", async () => {
    app.server.addFinishedJob();
    await finishJob(app, 18_370, { isOffline: true });
    app.faults.loseResponses("POST /sessions/:id/end");
    await app.setAirplaneMode(false);
    await restartOffline();
    expect(getTotals()).toMatchObject({ jobCount: 2, earnings: "12.77" });
  });

  test("when the customer cancelled it during the offline charge", async () => {
    const jobId = await finishJob(app, 18_370, { isOffline: true });
    app.server.cancelJob(jobId);
    const earnings = recordEarnings();
    await app.setAirplaneMode(false);
    expect(app.getState("history").jobs).toMatchObject([{ status: "cancelled" }]);
    expect([...earnings]).toEqual(["8.27"]);
  });

  test("while its meter reading is rejected", async () => {
    await finishJob(app, 18_370, { isOffline: true });
    app.faults.rejectRequests("POST /sessions/:id/end", 400, "invalid_request");
    await app.setAirplaneMode(false);
    expect(getTotals().earnings).toBe("8.27");
  });
});

test("a job that reopens after a rejected completion leaves the history", async () => {
  await app.recordCharge(18_370);
  app.faults.rejectRequests("POST /jobs/:id/status", 400, "invalid_request");
  await app.completeJob();
  expect(app.getActiveJob().status).toBe("charged");
  expect(app.getState("history").jobs).toEqual([]);
});

test("the totals equal the server's metrics", async () => {
  app.server.addFinishedJob({ energyKwh: "12.500" });
  app.server.addFinishedJob({ energyKwh: "18.900" });
  app.server.addFinishedJob({ status: "failed", energyKwh: "7.200" });
  await app.signIn();
  const metrics = await app.services.api.getMetrics({
    period: "day",
    date: "2027-01-07",
    timeZone: "UTC",
  });
  expect(getTotals()).toEqual({
    jobCount: 2,
    energyKwh: "38.600",
    earnings: "17.38",
    currency: "USD",
  });
  expect(metrics).toMatchObject(getTotals());
});

test("a correction whose refetch fails is fetched again", async () => {
  const jobId = await finishJob(app, 7200);
  const restore = app.faults.loseRequests("GET /jobs/:id");
  await correctJob(app, jobId, { earnings: "3.38" });
  restore();
  await app.clock.advanceTime(5000);
  expect(getTotals().earnings).toBe("3.38");
});

test("a correction made while offline arrives after reconnecting", async () => {
  const jobId = await finishJob(app, 7200);
  await app.setAirplaneMode(true);
  await correctJob(app, jobId, { earnings: "3.38" });
  await app.setAirplaneMode(false);
  expect(getTotals().earnings).toBe("3.38");
});

describe("the cache", () => {
  test("keeps the newest jobs and claims no range beyond them", async () => {
    const jobs = addFinishedJobs(app, 400, 0.1);
    await app.signIn();
    await restartOffline();
    const state = app.getState("history");
    expect(state.jobs).toHaveLength(MAX_CACHED_JOBS);
    expect(getCoveredFrom(state.loadedRanges, ALL_TIME)).toBe(
      Date.parse(jobs[MAX_CACHED_JOBS].endedAt) + 1,
    );
  });

  test("is removed at sign-out, also with a request in flight", async () => {
    app.server.addFinishedJob();
    await app.signIn();
    expect(app.device.storage.values.has(CACHE_KEY)).toBe(true);
    const deliverList = app.faults.delayResponses("GET /jobs");
    void app.services.history.refreshHistory();
    await flushPromises();
    await app.services.auth.signOut();
    deliverList();
    await flushPromises();
    expect(app.device.storage.values.has(CACHE_KEY)).toBe(false);
    expect(app.getState("history").jobs).toEqual([]);
  });

  test("of another driver is ignored", async () => {
    app.server.addFinishedJob();
    await app.signIn();
    const cacheText = app.device.storage.values.get(CACHE_KEY);
    await app.services.auth.signOut();
    await app.signIn("secondActive");
    app.device.storage.values.set(CACHE_KEY, cacheText);
    await restartOffline();
    expect(app.getState("history").jobs).toEqual([]);
  });

  test.each([
    ["corrupt", "{"],
    ["invalid", '{"version":1,"data":{"jobs":[{}]}}'],
    ["from a later release", '{"version":99,"data":{}}'],
  ])("is replaced if it is %s", async (_description, cacheText) => {
    jest.spyOn(console, "warn").mockImplementation();
    app.server.addFinishedJob();
    await app.signIn();
    app.device.storage.values.set(CACHE_KEY, cacheText);
    await app.restartApp();
    await restartOffline();
    expect(getTotals().jobCount).toBe(1);
  });
});

test("an unsent job is hidden from the next driver", async () => {
  await app.recordCharge(18_370);
  app.faults.loseRequests("POST /jobs/:id/status");
  await app.completeJob();
  await app.services.auth.signOut();
  await app.signIn("secondActive");
  expect(app.getState("history").jobs).toEqual([]);
});

describe("a change without a socket message", () => {
  test("arrives although the refresh after the reconnect fails", async () => {
    const jobId = await finishJob(app, 18_370);
    await app.setAirplaneMode(true);
    app.server.addFinishedJob({ energyKwh: "10.000" });
    const restore = app.faults.loseRequests("GET /jobs");
    await app.setAirplaneMode(false);
    restore();
    expect(app.getState("history").jobs).toMatchObject([{ id: jobId }]);

    await app.clock.advanceTime(5000);

    expect(getTotals().energyKwh).toBe("28.370");
  });

  test("arrives when the unit's signed record corrects a closed job", async () => {
    const job = await app.recordCharge(7200, { endReason: "link_lost", meterSignature: undefined });
    await app.completeJob();
    app.faults.stallSockets();

    await app.services.jobs.recordSessionEnd(job.id, job.session.id, app.createSessionEnd(7500));
    await flushPromises();

    expect(getTotals()).toMatchObject({ energyKwh: "7.500", earnings: "3.38" });
  });
});
