import { createStore, type StoreApi } from "zustand/vanilla";

import type { Job, SessionEnd, SessionStart, StatusChange, TelemetryUpload } from "@/api/types";

/** One request to the server. `ageMs` is added to `body` when it is sent. */
export type OutboxWrite =
  | { kind: "status"; body: StatusChange }
  | { kind: "sessionStart"; body: SessionStart }
  | { kind: "telemetry"; sessionId: string; body: TelemetryUpload }
  | { kind: "sessionEnd"; sessionId: string; body: SessionEnd };

interface OutboxRejection {
  code: string;
  detail: string;
}

export type OutboxEntry = OutboxWrite & {
  id: string;
  jobId: string;
  /** Epoch milliseconds on the phone's clock. */
  createdAt: number;
  rejection: OutboxRejection | null;
};

export interface OutboxState {
  /** Grouped by job, in the order in which they are sent. */
  entries: OutboxEntry[];
  /** The local state of each job that has entries, by job id. */
  unsyncedJobs: Record<string, Job>;
}

export type OutboxStore = StoreApi<OutboxState>;

export function createOutboxStore(): OutboxStore {
  return createStore<OutboxState>(() => ({ entries: [], unsyncedJobs: {} }));
}
