import { replaceEqualDeep } from "@tanstack/query-core";

import type { ChargeSession, Job } from "@/api/types";

import { containsTime, type TimeRange } from "../timeRanges";

/** A completed, cancelled or failed job. */
export type FinishedJob = Job & { endedAt: string };

/** The new state of jobs, by id. Null removes the job. */
export type JobChanges = Map<string, FinishedJob | null>;

export function isFinishedJob(job: Job): job is FinishedJob {
  return job.endedAt !== null;
}

export function getEndTime(job: FinishedJob): number {
  return Date.parse(job.endedAt);
}

/** Returns null for a session that has not ended. */
export function getChargeSeconds({ startedAt, endedAt }: ChargeSession): number | null {
  return endedAt === null ? null : (Date.parse(endedAt) - Date.parse(startedAt)) / 1000;
}

export function filterJobs(jobs: readonly FinishedJob[], range: TimeRange): FinishedJob[] {
  return jobs.filter((job) => containsTime(range, getEndTime(job)));
}

/** Returns each job once, newest first. An unchanged job keeps its identity, so its row does not render again. */
export function applyJobChanges(jobs: readonly FinishedJob[], changes: JobChanges): FinishedJob[] {
  const jobsById = new Map(jobs.map((job) => [job.id, job]));
  for (const [jobId, job] of changes) {
    if (job) jobsById.set(jobId, replaceEqualDeep(jobsById.get(jobId), job));
    else jobsById.delete(jobId);
  }
  return [...jobsById.values()]
    .map((job) => ({ job, endTime: getEndTime(job) }))
    .sort((first, second) => second.endTime - first.endTime)
    .map(({ job }) => job);
}

/** Returns the changes that make `serverJobs` the only jobs in `range`. */
export function getRangeChanges(
  jobs: readonly FinishedJob[],
  range: TimeRange,
  serverJobs: readonly FinishedJob[],
): JobChanges {
  const changes: JobChanges = new Map();
  for (const job of filterJobs(jobs, range)) changes.set(job.id, null);
  for (const job of serverJobs) changes.set(job.id, job);
  return changes;
}
