import type {
  CancelReason,
  Job,
  JobStatus,
  SessionEnd,
  SessionStart,
  TelemetrySummary,
} from "@/api/types";
import { calculateEarnings, convertWhToKwh } from "@/lib/earnings";
import type { Coordinate } from "@/lib/geo";
import { hasOpenSession, isFinalStatus } from "@/lib/jobStatus";
import type { OutboxEntry, OutboxWrite } from "@/stores/outboxStore";

import { isPendingEntry, type JobRecord } from "../outbox/jobRecord";

// Each function queues one write and applies it to the job as the server will.

const MAX_SUMMARIES_PER_ENTRY = 60;

export interface WriteContext {
  /** Epoch milliseconds. */
  now: number;
  position: Coordinate | null;
  unitCapacityKwh: number;
  createUuid(): string;
}

function createEntry(jobId: string, write: OutboxWrite, context: WriteContext): OutboxEntry {
  return { ...write, id: context.createUuid(), jobId, createdAt: context.now, rejection: null };
}

function appendWrite(record: JobRecord, write: OutboxWrite, context: WriteContext): JobRecord {
  return { ...record, entries: [...record.entries, createEntry(record.jobId, write, context)] };
}

function isPlausibleEnergy(energyKwh: string, context: WriteContext): boolean {
  return Number(energyKwh) >= 0 && Number(energyKwh) <= context.unitCapacityKwh;
}

/** Takes the job off the screen. */
export function closeRecord(record: JobRecord): JobRecord {
  const job = record.job && { ...record.job, ...record.deferredEnd };
  return { ...record, job, unitToken: null, isActive: false, deferredEnd: null };
}

export function applyStatusChange(
  record: JobRecord,
  status: JobStatus,
  context: WriteContext,
  cancelReason?: CancelReason,
): JobRecord {
  if (!record.job) return record;
  const at = new Date(context.now).toISOString();
  const job: Job = {
    ...record.job,
    status,
    arrivedAt: status === "on_site" ? at : record.job.arrivedAt,
    completedAt: status === "completed" ? at : null,
    endedAt: isFinalStatus(status) ? at : null,
    cancelReason: cancelReason ?? null,
  };
  // A reopened job repeats a status change, which replaces its rejected attempt.
  const entries = record.entries.filter(
    (entry) => entry.kind !== "status" || entry.body.status !== status,
  );
  const body = { eventId: context.createUuid(), status, at, ...context.position, cancelReason };
  const changedRecord = appendWrite({ ...record, job, entries }, { kind: "status", body }, context);
  return isFinalStatus(status) ? closeRecord(changedRecord) : changedRecord;
}

export function applySessionStart(
  record: JobRecord,
  start: SessionStart,
  context: WriteContext,
): JobRecord {
  const { job } = record;
  const isQueued = record.entries.some(
    (entry) => entry.kind === "sessionStart" && entry.body.id === start.id,
  );
  if (isQueued || job?.session?.id === start.id) return record;
  const queuedRecord = appendWrite(record, { kind: "sessionStart", body: start }, context);
  if (!job || job.session) return queuedRecord;

  const session = {
    id: start.id,
    unitId: start.unitId,
    startedAt: start.startedAt,
    endedAt: null,
    meterStartWh: start.meterStartWh,
    meterStopWh: null,
    startSoc: start.startSoc ?? null,
    endSoc: null,
    energyKwh: convertWhToKwh(0),
    peakKw: "0",
    endReason: null,
    isSigned: false,
  };
  // A cancellation can arrive between the Start command and its confirmation.
  const { status, cancelReason, endedAt } = job;
  return {
    ...queuedRecord,
    job: { ...job, status: "charging", cancelReason: null, endedAt: null, session },
    deferredEnd: isFinalStatus(status) ? { status, cancelReason, endedAt } : null,
  };
}

/** Appends to the last queued upload, so that an offline charge needs few requests. */
export function applyTelemetry(
  record: JobRecord,
  sessionId: string,
  summaries: readonly TelemetrySummary[],
  context: WriteContext,
): JobRecord {
  const entries = [...record.entries];
  const queuedInstants = new Set(
    entries.flatMap((entry) =>
      entry.kind === "telemetry" && entry.sessionId === sessionId
        ? entry.body.summaries.map(({ t }) => t)
        : [],
    ),
  );
  let { job } = record;
  for (const summary of summaries) {
    if (queuedInstants.has(summary.t)) continue;
    queuedInstants.add(summary.t);
    const lastEntry = entries.at(-1);
    if (
      lastEntry?.kind === "telemetry" &&
      lastEntry.sessionId === sessionId &&
      isPendingEntry(lastEntry) &&
      lastEntry.body.summaries.length < MAX_SUMMARIES_PER_ENTRY
    ) {
      entries[entries.length - 1] = {
        ...lastEntry,
        body: { summaries: [...lastEntry.body.summaries, summary] },
      };
    } else {
      entries.push(
        createEntry(
          record.jobId,
          { kind: "telemetry", sessionId, body: { summaries: [summary] } },
          context,
        ),
      );
    }
    if (
      job?.session?.id === sessionId &&
      hasOpenSession(job) &&
      isPlausibleEnergy(summary.kwh, context)
    ) {
      job = { ...job, session: { ...job.session, energyKwh: summary.kwh } };
    }
  }
  return { ...record, job, entries };
}

/**
 * A signed end is queued again after its delivery, because only a delivery lets the unit drop its
 * record. A signed end replaces an unsigned one and leaves the status.
 */
export function applySessionEnd(
  record: JobRecord,
  sessionId: string,
  end: SessionEnd,
  context: WriteContext,
): JobRecord {
  const { job } = record;
  const session = job?.session?.id === sessionId ? job.session : null;
  const isSigned = Boolean(end.meterSignature);
  const isQueued = record.entries.some(
    (entry) =>
      entry.kind === "sessionEnd" &&
      entry.sessionId === sessionId &&
      (!isSigned || entry.body.meterSignature === end.meterSignature),
  );
  if (isQueued || (!isSigned && session?.endedAt)) return record;
  const queuedRecord = appendWrite(record, { kind: "sessionEnd", sessionId, body: end }, context);
  if (!job || !session || session.isSigned) return queuedRecord;

  const meteredKwh = convertWhToKwh(end.meterStopWh - session.meterStartWh);
  const isPlausible = isPlausibleEnergy(meteredKwh, context);
  const energyKwh = isPlausible ? meteredKwh : session.energyKwh;
  const endedJob: Job = {
    ...job,
    energyKwh,
    earnings: calculateEarnings(energyKwh, job.ratePerKwh),
    isFlagged: job.isFlagged || !isPlausible,
    session: {
      ...session,
      endedAt: end.endedAt,
      endReason: end.endReason,
      meterStopWh: end.meterStopWh,
      endSoc: end.endSoc ?? session.endSoc,
      peakKw: end.peakKw,
      energyKwh,
      isSigned,
    },
  };
  if (job.status !== "charging") return { ...queuedRecord, job: endedJob };
  const hasFailed = end.endReason === "fault" || end.endReason === "link_lost";
  return {
    ...queuedRecord,
    job: hasFailed
      ? { ...endedJob, status: "failed", endedAt: end.endedAt }
      : { ...endedJob, status: "charged" },
  };
}
