import { createStore, type StoreApi } from "zustand/vanilla";

import type { Job } from "@/api/types";

export interface JobState {
  /** The active job with its unsent writes applied. A failed or remotely cancelled job stays until it is dismissed. */
  job: Job | null;
  unitToken: string | null;
}

export type JobStore = StoreApi<JobState>;

export function createJobStore(): JobStore {
  return createStore<JobState>(() => ({ job: null, unitToken: null }));
}
