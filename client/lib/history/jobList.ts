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

/** Binary search in `jobs`, which is ordered by descending end time and then by id. */
function findInsertionIndex(jobs: readonly FinishedJob[], job: FinishedJob): number {
  let lowIndex = 0;
  let highIndex = jobs.length;
  while (lowIndex < highIndex) {
    const index = Math.floor((lowIndex + highIndex) / 2);
    const timeDifference = getEndTime(jobs[index]) - getEndTime(job);
    if (timeDifference > 0 || (timeDifference === 0 && jobs[index].id > job.id))
      lowIndex = index + 1;
    else highIndex = index;
  }
  return lowIndex;
}

/** Returns each job once, newest first. An unchanged job keeps its identity, so its row does not render again. */
export function applyJobChanges(jobs: readonly FinishedJob[], changes: JobChanges): FinishedJob[] {
  const previousJobs = new Map(
    jobs.filter(({ id }) => changes.has(id)).map((job) => [job.id, job]),
  );
  const newJobs = jobs.filter(({ id }) => !changes.has(id));
  for (const job of changes.values()) {
    if (job)
      newJobs.splice(
        findInsertionIndex(newJobs, job),
        0,
        replaceEqualDeep(previousJobs.get(job.id), job),
      );
  }
  return newJobs;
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
