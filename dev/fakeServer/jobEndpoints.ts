import type { Job, JobStatus, SessionEnd, SessionStart } from "@/api/types";
import { calculateEarnings, convertWhToKwh } from "@/lib/earnings";
import { isFinalStatus } from "@/lib/jobStatus";

import type { FakeStore, JobRow } from "./FakeStore";
import { defineEndpoint, type Endpoint, type FakeRequest, HttpError } from "./http";

const UNIT_CAPACITY_WH = 100_000;

const SOURCE_STATUSES: Partial<Record<JobStatus, JobStatus[]>> = {
  en_route: ["accepted"],
  arriving: ["en_route"],
  on_site: ["arriving"],
  completed: ["charged"],
  cancelled: ["accepted", "en_route", "arriving", "on_site"],
};

function getOwnJobRow({ store, getDriver }: FakeRequest, jobId: string): JobRow {
  return store.getJobRow(jobId, getDriver({ allowSuspended: true }));
}

function getSessionJobRow(request: FakeRequest): JobRow {
  return getOwnJobRow(request, request.store.jobIdsBySessionId.get(request.id) ?? "");
}

function startSession(store: FakeStore, row: JobRow, start: SessionStart): Job {
  const { id, jobId, unitId, startedAt, ageMs, meterStartWh, startSoc = null } = start;
  const { job } = row;
  if (job.session?.id === id) return job;
  if (job.session)
    throw new HttpError(
      409,
      "session_exists",
      `Job ${jobId} already has session ${job.session.id}.`,
    );
  store.jobIdsBySessionId.set(id, jobId);
  job.session = {
    id,
    unitId,
    startedAt,
    meterStartWh,
    startSoc,
    endedAt: null,
    meterStopWh: null,
    endSoc: null,
    energyKwh: "0.000",
    peakKw: "0.000",
    endReason: null,
    isSigned: false,
  };
  if (isFinalStatus(job.status)) job.isFlagged = true;
  else store.moveJob(row, "charging", { at: startedAt, ageMs });
  return job;
}

/** Any signature counts as valid: only the real server verifies it. */
function endSession(store: FakeStore, row: JobRow, end: SessionEnd): Job {
  const { endedAt, ageMs, endReason, meterStopWh, peakKw, endSoc = null, meterSignature } = end;
  const { job } = row;
  const { session } = job;
  if (!session) throw new HttpError(404, "not_found", `Job ${job.id} has no session.`);
  const isSigned = Boolean(meterSignature);
  if (session.endedAt !== null && (session.isSigned || !isSigned)) {
    job.isFlagged ||= meterStopWh !== session.meterStopWh;
    return job;
  }
  const energyWh = meterStopWh - session.meterStartWh;
  const isPlausible = energyWh >= 0 && energyWh <= UNIT_CAPACITY_WH;
  job.energyKwh = isPlausible ? convertWhToKwh(energyWh) : (row.telemetry.at(-1)?.kwh ?? "0.000");
  job.earnings = calculateEarnings(job.energyKwh, job.ratePerKwh);
  job.isFlagged = !isPlausible || !isSigned || job.status === "cancelled";
  job.session = {
    ...session,
    endedAt,
    endReason,
    meterStopWh,
    peakKw,
    endSoc,
    isSigned,
    energyKwh: job.energyKwh,
  };
  if (job.status === "charging") {
    const hasFailed = endReason === "fault" || endReason === "link_lost";
    store.moveJob(row, hasFailed ? "failed" : "charged", { at: endedAt, ageMs });
  }
  return job;
}

export const jobEndpoints: Endpoint[] = [
  defineEndpoint("get", "/jobs/active", ({ store, getDriver }) => {
    const row = store.findActiveJobRow(getDriver());
    return row
      ? { job: row.job, unitToken: store.getUnitToken(row, getDriver()) }
      : { job: null, unitToken: null };
  }),

  defineEndpoint("get", "/jobs/{id}", (request) => {
    const { job, events, telemetry } = getOwnJobRow(request, request.id);
    return { ...job, events, telemetry, adjustments: [] };
  }),

  defineEndpoint("post", "/jobs/{id}/status", (request) => {
    const {
      eventId,
      status,
      at,
      ageMs,
      lat = null,
      lng = null,
      cancelReason = null,
    } = request.body;
    const row = getOwnJobRow(request, request.id);
    if (row.job.status === status || row.events.some((event) => event.id === eventId))
      return row.job;
    if (status === "cancelled" && !cancelReason)
      throw new HttpError(400, "invalid_request", "cancelReason is required.");
    if (!SOURCE_STATUSES[status]?.includes(row.job.status)) {
      throw new HttpError(
        409,
        "invalid_transition",
        `The job cannot move from ${row.job.status} to ${status}.`,
      );
    }
    row.job.cancelReason = cancelReason;
    request.store.moveJob(row, status, { id: eventId, at, ageMs, lat, lng });
    return row.job;
  }),

  defineEndpoint("post", "/sessions", (request) =>
    startSession(request.store, getOwnJobRow(request, request.body.jobId), request.body),
  ),

  defineEndpoint("post", "/sessions/{id}/telemetry", (request) => {
    const { telemetry } = getSessionJobRow(request);
    for (const summary of request.body.summaries) {
      if (!telemetry.some(({ t }) => t === summary.t)) telemetry.push({ soc: null, ...summary });
    }
  }),

  defineEndpoint("post", "/sessions/{id}/end", (request) =>
    endSession(request.store, getSessionJobRow(request), request.body),
  ),

  defineEndpoint("get", "/driver/unit/records", ({ store, getDriver }) => {
    const { unit } = getDriver();
    const jobIds = [...store.jobs.values()]
      .filter(({ job }) => unit && job.session?.unitId === unit.id && isFinalStatus(job.status))
      .map(({ job }) => job.id);
    return { jobIds };
  }),

  defineEndpoint("post", "/driver/unit/records", ({ store, getDriver, body }) => {
    const { unit } = getDriver();
    if (!unit) throw new HttpError(404, "not_found", "No unit is paired.");
    const row = store.getJobRow(body.jobId);
    const startTime = store.clock.getTime() - body.ageMs;
    const startedAt = new Date(startTime).toISOString();
    const endedAt = new Date(startTime + body.elapsedMs).toISOString();
    startSession(store, row, { ...body, id: body.sessionId, unitId: unit.id, startedAt });
    endSession(store, row, { ...body, endedAt });
  }),
];
