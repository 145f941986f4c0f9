import type { JobState } from "@/stores/jobStore";

import type { JobStackParamList } from "./types";

/** Returns the screen that shows the active job, or null if there is no job. */
export function selectJobScreenName({ job }: JobState): keyof JobStackParamList | null {
  if (job === null) return null;
  switch (job.status) {
    case "on_site":
    case "charging":
      return "SessionControl";
    case "charged":
    case "completed":
    case "failed":
      return "JobSummary";
    default:
      return "Navigation";
  }
}
