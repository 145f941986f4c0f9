import { createStore, type StoreApi } from "zustand/vanilla";

import type { JobDetail, Metrics } from "@/api/types";
import type { FinishedJob } from "@/lib/history/jobList";
import type { TimeRange } from "@/lib/timeRanges";

export type JobActivity = Pick<JobDetail, "id" | "events" | "telemetry" | "adjustments">;

export interface OfferMetrics extends Pick<Metrics, "averageResponseSeconds" | "acceptanceRate"> {
  /** Identifies the period and its time zone. */
  id: string;
}

export interface HistoryState {
  /** The source of every total: each finished job once, synced or not, newest first. */
  jobs: FinishedJob[];
  /** The ranges in which `jobs` had every job when they were fetched. */
  loadedRanges: TimeRange[];
  /** The part of `loadedRanges` for which no server message can have been missed since. */
  freshRanges: TimeRange[];
  /** Most recently fetched first, like `offerMetrics`. */
  activities: JobActivity[];
  offerMetrics: OfferMetrics[];
}

export type HistoryStore = StoreApi<HistoryState>;

export function createHistoryStore(): HistoryStore {
  return createStore<HistoryState>(() => ({
    jobs: [],
    loadedRanges: [],
    freshRanges: [],
    activities: [],
    offerMetrics: [],
  }));
}
