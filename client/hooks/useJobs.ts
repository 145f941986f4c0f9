import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { filterJobs, type FinishedJob } from "@/lib/history/jobList";
import { getCoveredFrom, type TimeRange } from "@/lib/timeRanges";

import { useAppStore } from "./useAppStore";
import { useServices } from "./useServices";

export interface JobsResult {
  /** The jobs of the range that the phone has, newest first. */
  jobs: FinishedJob[];
  /** `jobs` has every job from this time on. It is the end of the range if nothing is loaded. */
  loadedFrom: number;
  /** Why the last request failed, or null. It is null during a retry. */
  error: Error | null;
}

/** Fetches `range` backwards, page by page, until it is up to date from `requiredFrom` on. */
export function useJobs({ from, to }: TimeRange, requiredFrom = from): JobsResult {
  const { history } = useServices();
  const allJobs = useAppStore("history", (state) => state.jobs);
  const loadedFrom = useAppStore("history", (state) =>
    getCoveredFrom(state.loadedRanges, { from, to }),
  );
  const freshFrom = useAppStore("history", (state) =>
    getCoveredFrom(state.freshRanges, { from, to }),
  );
  const needsFetch = freshFrom > Math.max(from, requiredFrom);
  const { error, isFetching } = useQuery({
    ...history.getWeeksQuery({ from, to: freshFrom }),
    enabled: needsFetch,
  });
  const jobs = useMemo(() => filterJobs(allJobs, { from, to }), [allJobs, from, to]);
  return { jobs, loadedFrom, error: needsFetch && !isFetching ? error : null };
}
