import { type DateRange, getTimeRange } from "@/lib/calendar";
import { filterJobs, type FinishedJob } from "@/lib/history/jobList";
import { calculateTotals, type Totals } from "@/lib/history/totals";
import { ALL_TIME } from "@/lib/timeRanges";

import { useAppStore } from "./useAppStore";
import { useFormatter } from "./useFormatter";
import { useJobs } from "./useJobs";
import { useToday } from "./useToday";

export interface PeriodTotals {
  /** Undefined until the phone has every job of the period. In the currency of the newest job. */
  totals: Totals | undefined;
  /** Newest first. */
  jobs: FinishedJob[];
  error: Error | null;
}

/** `period` defaults to today. */
export function usePeriodTotals(period?: DateRange): PeriodTotals {
  const today = useToday();
  const { timeZone } = useFormatter().locale;
  const zoneCurrency = useAppStore("auth", (state) => state.driver?.zone.currency);
  const dates = period ?? { startDate: today, endDate: today };
  const range = getTimeRange(dates, timeZone);
  // The current period shares its request with History's first page.
  const result = useJobs(dates.endDate >= today ? ALL_TIME : range, range.from);

  const jobs = filterJobs(result.jobs, range);
  const currency = jobs.at(0)?.currency ?? zoneCurrency;
  const isLoaded = result.loadedFrom <= range.from && currency !== undefined;
  return {
    totals: isLoaded ? calculateTotals(jobs, currency) : undefined,
    jobs,
    error: result.error,
  };
}
