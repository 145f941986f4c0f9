import type { Job, JobStatus } from "@/api/types";

const FINAL_RANK = 8;

/** Every valid transition increases the rank. */
const STATUS_RANKS: Record<JobStatus, number> = {
  requested: 0,
  offered: 1,
  accepted: 2,
  en_route: 3,
  arriving: 4,
  on_site: 5,
  charging: 6,
  charged: 7,
  completed: FINAL_RANK,
  cancelled: FINAL_RANK,
  failed: FINAL_RANK,
};

export function isStatusBefore(status: JobStatus, otherStatus: JobStatus): boolean {
  return STATUS_RANKS[status] < STATUS_RANKS[otherStatus];
}

export function isFinalStatus(status: JobStatus): boolean {
  return STATUS_RANKS[status] === FINAL_RANK;
}

/** Whether the driver is on the way to the vehicle. */
export function isDrivingStatus(status: JobStatus): boolean {
  return status === "accepted" || status === "en_route" || status === "arriving";
}

export function isCancellableStatus(status: JobStatus): boolean {
  return isStatusBefore(status, "charging");
}

export function isJobInProgress(job: Job | null): boolean {
  return job !== null && !isFinalStatus(job.status);
}

export function hasOpenSession(job: Job | null): boolean {
  return job?.session?.endedAt === null;
}
