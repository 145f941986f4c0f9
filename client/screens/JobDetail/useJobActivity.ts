import { useShallow } from "zustand/react/shallow";

import type { JobAdjustment, TelemetrySummary } from "@/api/types";
import { useAppStore } from "@/hooks/useAppStore";
import type { TimelineEvent } from "@/lib/history/timeline";

export type PowerSummary = Pick<TelemetrySummary, "t" | "kw">;

interface MergedActivity {
  events: TimelineEvent[];
  /** In no order. A summary whose upload is unconfirmed may appear twice. */
  telemetry: PowerSummary[];
  adjustments: JobAdjustment[];
  /** Whether the phone has the server's part. */
  isLoaded: boolean;
}

/** Returns what the server has recorded for the job, followed by the job's unsent writes. */
export function useJobActivity(jobId: string): MergedActivity {
  const activity = useAppStore("history", (state) =>
    state.activities.find(({ id }) => id === jobId),
  );
  const entries = useAppStore(
    "outbox",
    useShallow((state) => state.entries.filter((entry) => entry.jobId === jobId)),
  );
  const unsentEvents = entries.flatMap((entry) => (entry.kind === "status" ? [entry.body] : []));
  const unsentTelemetry = entries.flatMap((entry) =>
    entry.kind === "telemetry" ? entry.body.summaries : [],
  );
  return {
    events: [...(activity?.events ?? []), ...unsentEvents],
    telemetry: [...(activity?.telemetry ?? []), ...unsentTelemetry],
    adjustments: activity?.adjustments ?? [],
    isLoaded: activity !== undefined,
  };
}
