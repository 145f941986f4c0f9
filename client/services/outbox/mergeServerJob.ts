import type { Job } from "@/api/types";
import { hasOpenSession, isFinalStatus, isStatusBefore } from "@/lib/jobStatus";

import { isMeterEntry, type JobRecord } from "./jobRecord";

/** Returns `serverJob` with the phone's session, energy and earnings if the server lacks any of them. */
export function keepLocalMeterData({ job, entries }: JobRecord, serverJob: Job): Job {
  if (!job?.session) return serverJob;
  const isServerCurrent =
    !entries.some(isMeterEntry) &&
    Boolean(serverJob.session?.endedAt) &&
    // A flag shows that the server has seen the signed reading and refused its signature.
    (serverJob.session?.isSigned || serverJob.isFlagged || !job.session.isSigned);
  return isServerCurrent
    ? serverJob
    : { ...serverJob, session: job.session, energyKwh: job.energyKwh, earnings: job.earnings };
}

/** Applies the server's view of a job, which may be stale or lack unsent writes. The status never moves backwards. */
export function mergeServerJob(record: JobRecord, serverJob: Job): JobRecord {
  const { job, isActive } = record;
  if (!job) return { ...record, job: serverJob };
  if (isStatusBefore(serverJob.status, job.status)) return record;

  const { status, cancelReason, endedAt } = serverJob;
  const wouldHideCharge = hasOpenSession(job)
    ? status !== job.status
    : job.session !== null && status === "cancelled";
  if (isActive && wouldHideCharge) {
    return isFinalStatus(status)
      ? { ...record, deferredEnd: { status, cancelReason, endedAt } }
      : record;
  }
  return {
    ...record,
    job: keepLocalMeterData(record, serverJob),
    isActive: isActive && status !== "completed",
  };
}
