import { z } from "zod";

import type { DriverApi } from "@/api/driverApi";
import { getCalendarDate, getDayStart, getWeekRange } from "@/lib/calendar";
import { type FinishedJob, getEndTime } from "@/lib/history/jobList";
import { ALL_TIME, type TimeRange } from "@/lib/timeRanges";

import { finishedJobSchema } from "./historyCache";

const jobPageSchema = z.object({
  results: z.array(finishedJobSchema),
  next: z.string().nullable(),
});

export interface FetchedJobs {
  /** Every job of `range`. A job may appear twice. */
  jobs: FinishedJob[];
  range: TimeRange;
}

async function fetchPage(
  api: DriverApi,
  { from, to }: TimeRange,
  cursor?: string,
): Promise<z.infer<typeof jobPageSchema>> {
  return jobPageSchema.parse(
    await api.listJobs({
      from: from === ALL_TIME.from ? undefined : new Date(from).toISOString(),
      to: to === ALL_TIME.to ? undefined : new Date(to).toISOString(),
      cursor,
    }),
  );
}

/** Fetches the newest page of `range` and the rest of the week in which it ends, so that no total is partial. */
export async function fetchWeeks(
  api: DriverApi,
  range: TimeRange,
  timeZone: string,
): Promise<FetchedJobs> {
  const { results: jobs, next } = await fetchPage(api, range);
  const oldestJob = jobs.at(-1);
  if (next === null || !oldestJob) return { jobs, range };

  const oldestEndTime = getEndTime(oldestJob);
  const week = getWeekRange(getCalendarDate(oldestEndTime, timeZone));
  const from = Math.max(range.from, getDayStart(week.startDate, timeZone));
  let cursor: string | undefined;
  do {
    const page = await fetchPage(api, { from, to: oldestEndTime + 1 }, cursor);
    jobs.push(...page.results);
    cursor = page.next ?? undefined;
  } while (cursor);
  return { jobs, range: { from, to: range.to } };
}
