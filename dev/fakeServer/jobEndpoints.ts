import type { ChargeSession, JobStatus } from "@/api/types";
import { calculateEarnings, convertWhToKwh } from "@/lib/earnings";
import { isFinalStatus } from "@/lib/jobStatus";

import type { JobRow } from "./FakeStore";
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

function getOwnSession(request: FakeRequest): { row: JobRow; session: ChargeSession } {
  const row = getOwnJobRow(request, request.store.jobIdsBySessionId.get(request.id) ?? "");
  if (!row.job.session)
    throw new HttpError(404, "not_found", `Session ${request.id} does not exist.`);
  return { row, session: row.job.session };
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

  defineEndpoint("post", "/sessions", (request) => {
    const { id, jobId, unitId, startedAt, ageMs, meterStartWh, startSoc = null } = request.body;
    const row = getOwnJobRow(request, jobId);
    const { job } = row;
    if (job.session?.id === id) return job;
    if (job.session)
      throw new HttpError(
        409,
        "session_exists",
        `Job ${jobId} already has session ${job.session.id}.`,
      );
    request.store.jobIdsBySessionId.set(id, jobId);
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
    else request.store.moveJob(row, "charging", { at: startedAt, ageMs });
    return job;
  }),

  defineEndpoint("post", "/sessions/{id}/telemetry", (request) => {
    const { telemetry } = getOwnSession(request).row;
    for (const summary of request.body.summaries) {
      if (!telemetry.some(({ t }) => t === summary.t)) telemetry.push({ soc: null, ...summary });
    }
  }),

  // Any signature counts as valid: only the real server verifies it.
  defineEndpoint("post", "/sessions/{id}/end", (request) => {
    const {
      endedAt,
      ageMs,
      endReason,
      meterStopWh,
      peakKw,
      endSoc = null,
      meterSignature,
    } = request.body;
    const { row, session } = getOwnSession(request);
    const { job } = row;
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
      request.store.moveJob(row, hasFailed ? "failed" : "charged", { at: endedAt, ageMs });
    }
    return job;
  }),
];
