import { type FinishedJob, isFinishedJob } from "@/lib/history/jobList";
import type { OutboxEntry, OutboxState } from "@/stores/outboxStore";

import { isPendingEntry } from "../outbox/jobRecord";
import { isDismissibleEntry } from "../outbox/outboxService";

export type SyncStatus = "synced" | "pending" | "rejected";

export function getSyncStatus(entries: readonly OutboxEntry[], jobId: string): SyncStatus {
  const jobEntries = entries.filter((entry) => entry.jobId === jobId);
  if (jobEntries.length === 0) return "synced";
  return jobEntries.every(isPendingEntry) ? "pending" : "rejected";
}

export function countFinishedJobs(
  { entries, unsyncedJobs }: OutboxState,
  status: Exclude<SyncStatus, "synced">,
): number {
  return Object.values(unsyncedJobs).filter(
    (job) => isFinishedJob(job) && getSyncStatus(entries, job.id) === status,
  ).length;
}

/**
 * Returns, by id, the finished jobs whose state on the phone takes precedence over the server's:
 * those with a pending write or a rejected meter reading.
 */
export function getLocalJobs({ entries, unsyncedJobs }: OutboxState): Map<string, FinishedJob> {
  const localJobs = new Map<string, FinishedJob>();
  for (const entry of entries) {
    const job = unsyncedJobs[entry.jobId];
    if (job && isFinishedJob(job) && !isDismissibleEntry(entry)) localJobs.set(job.id, job);
  }
  return localJobs;
}
