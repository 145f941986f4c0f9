import type { JobStatus } from "@/api/types";

import type { FinishedJob } from "./jobList";

export interface TimelineStep {
  status: JobStatus;
  /** Epoch milliseconds. */
  time: number;
}

export interface TimelineEvent {
  status: JobStatus;
  at: string;
  /** Missing for an unsent event. */
  receivedAt?: string;
}

/**
 * Returns the steps from acceptance to the end. An event has the phone's time, which may be wrong,
 * so the job's own timestamps take precedence and bound it.
 */
export function createTimeline(job: FinishedJob, events: readonly TimelineEvent[]): TimelineStep[] {
  const createStep = (status: JobStatus, instant: string | null | undefined): TimelineStep[] =>
    instant ? [{ status, time: Date.parse(instant) }] : [];

  function createEventStep(status: JobStatus): TimelineStep[] {
    const event = events.find((candidate) => candidate.status === status);
    if (!event) return [];
    const upperBounds = [event.at, event.receivedAt ?? event.at, job.arrivedAt ?? job.endedAt];
    const time = Math.min(...upperBounds.map(Date.parse));
    return [{ status, time: job.acceptedAt ? Math.max(time, Date.parse(job.acceptedAt)) : time }];
  }

  return [
    ...createStep("accepted", job.acceptedAt),
    ...createEventStep("en_route"),
    ...createEventStep("arriving"),
    ...createStep("on_site", job.arrivedAt),
    ...createStep("charging", job.session?.startedAt),
    ...createStep("charged", job.status === "failed" ? null : job.session?.endedAt),
    ...createStep(job.status, job.endedAt),
  ].sort((first, second) => first.time - second.time);
}
