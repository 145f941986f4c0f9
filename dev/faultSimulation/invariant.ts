import { isDeepStrictEqual } from "node:util";

import type { JobStatus } from "@/api/types";
import { calculateTotals } from "@/lib/history/totals";

import type { MeterRecord } from "../simulator/signatures";
import type { TestDatabase } from "../testing/TestDatabase";
import type { SimulatedJob } from "./SimulatedDriver";
import type { Van } from "./Van";

// The expected values use integer arithmetic on the unit's meter, and no code of the app or the server.

const CENTS_PER_KWH = 45;
const APPROACH = "requested accepted en_route arriving on_site";
const CANCELLED_EVENTS = /^requested accepted( en_route( arriving( on_site)?)?)? cancelled$/;

export interface ServerJob {
  id: string;
  status: JobStatus;
  energyWh: number;
  earningsCents: number;
  isFlagged: boolean;
  sessions: (MeterRecord & { isSigned: boolean })[];
  /** In order of receipt. */
  events: { status: JobStatus; at: string }[];
}

export function fetchServerJobs(database: TestDatabase, driverId: string): Promise<ServerJob[]> {
  return database.runQuery<ServerJob>(
    `SELECT id, status, is_flagged AS "isFlagged",
       (energy_kwh * 1000)::int AS "energyWh", (earnings * 100)::int AS "earningsCents",
       ARRAY(
         SELECT json_build_object(
           'unitId', unit_id, 'jobId', job_id, 'sessionId', id, 'meterStartWh', meter_start_wh,
           'meterStopWh', meter_stop_wh, 'endReason', end_reason, 'isSigned', is_signed)
         FROM charging_chargesession WHERE job_id = job.id
       ) AS sessions,
       ARRAY(
         SELECT json_build_object('status', status, 'at', at)
         FROM jobs_statusevent WHERE job_id = job.id ORDER BY received_at
       ) AS events
     FROM jobs_job AS job WHERE driver_id = $1`,
    driverId,
  );
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function compareValues(subject: string, actual: unknown, expected: unknown): string[] {
  if (isDeepStrictEqual(actual, expected)) return [];
  return [`${subject}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`];
}

function checkEvents({ status, events }: ServerJob): string[] {
  const statuses = events.map((event) => event.status).join(" ");
  if (status === "cancelled")
    return CANCELLED_EVENTS.test(statuses) ? [] : [`events are out of order: ${statuses}`];
  const ending = status === "failed" ? "failed" : "charged completed";
  // The first two events are dated by the server's clock and the rest by the phone's.
  const times = events.slice(2).map((event) => Date.parse(event.at));
  return [
    ...compareValues("events", statuses, `${APPROACH} charging ${ending}`),
    ...compareValues(
      "event times",
      times,
      [...times].sort((first, second) => first - second),
    ),
  ];
}

function checkJob({ app }: Van, job: SimulatedJob, serverJob: ServerJob | undefined): string[] {
  if (!serverJob) return ["the server has not assigned it to the driver"];
  const { status, energyWh, earningsCents, isFlagged, sessions } = serverJob;
  const records = app.unit.meterRecords.filter((record) => record.jobId === job.id);
  const meteredWh = sumValues(records.map((record) => record.meterStopWh - record.meterStartWh));
  const appJobs = app.getState("history").jobs.filter(({ id }) => id === job.id);
  return [
    ...compareValues("energyWh", energyWh, meteredWh),
    ...compareValues(
      "earningsCents",
      earningsCents,
      Math.floor((meteredWh * CENTS_PER_KWH + 500) / 1000),
    ),
    ...compareValues(
      "sessions",
      sessions,
      records.map((record) => ({ ...record, isSigned: true })),
    ),
    ...compareValues("isFlagged", isFlagged, status === "cancelled" && records.length > 0),
    ...checkEvents(serverJob),
    ...compareValues(
      "rows in the app's history",
      appJobs.map((appJob) => [appJob.status, Number(appJob.energyKwh), Number(appJob.earnings)]),
      [[status, energyWh / 1000, earningsCents / 100]],
    ),
  ];
}

/** Returns what the phone or the unit still has to deliver or delete. */
export function findUnfinishedWork({ app }: Van): string[] {
  const { isCharging, unacknowledgedJobIds } = app.unit.getStatus();
  const recordKeys = [...app.device.storage.values.keys()].filter((key) =>
    /\/(job|telemetry|unreadable)\//.test(key),
  );
  return [
    ...compareValues("job on screen", app.getState("job").job?.id, undefined),
    ...compareValues("outbox entries", app.getState("outbox").entries, []),
    ...compareValues("stored records", recordKeys, []),
    ...compareValues("unit isCharging", isCharging, false),
    ...compareValues("unit unacknowledgedJobIds", unacknowledgedJobIds, []),
  ];
}

/** Returns the violations of the invariant for a shift in which the unit's meter advanced by `meteredWh`. */
export function findViolations(
  van: Van,
  jobs: SimulatedJob[],
  serverJobs: ServerJob[],
  meteredWh: number,
): string[] {
  const serverWh = sumValues(serverJobs.map((job) => job.energyWh));
  return [
    ...jobs.flatMap((job) =>
      checkJob(
        van,
        job,
        serverJobs.find(({ id }) => id === job.id),
      ).map((violation) => `job ${job.id} ${violation}`),
    ),
    ...compareValues("the server's job count", serverJobs.length, jobs.length),
    ...compareValues("the server's total energyWh", serverWh, meteredWh),
    ...compareValues("the app's totals", calculateTotals(van.app.getState("history").jobs, "USD"), {
      jobCount: serverJobs.filter((job) => job.status === "completed").length,
      energyKwh: (serverWh / 1000).toFixed(3),
      earnings: (sumValues(serverJobs.map((job) => job.earningsCents)) / 100).toFixed(2),
      currency: "USD",
    }),
    ...compareValues("the server's own 5xx responses", van.connection.serverErrors, []),
    ...findUnfinishedWork(van),
  ];
}
