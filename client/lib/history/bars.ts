import { addDaysToDate, getTimeRange } from "../calendar";
import type { TimeRange } from "../timeRanges";
import { filterJobs, type FinishedJob, getEndTime } from "./jobList";
import { calculateTotals, type Totals } from "./totals";

const HOUR_MS = 3_600_000;
const BAR_COUNT = 7;
const DEFAULT_START_HOUR = 8;

export interface Bar {
  date: string;
  range: TimeRange;
  jobs: FinishedJob[];
  totals: Totals;
}

export interface BarInput {
  /** The jobs of the period, newest first. */
  jobs: readonly FinishedJob[];
  startDate: string;
  currency: string;
  timeZone: string;
}

function createBar(date: string, range: TimeRange, input: BarInput): Bar {
  const jobs = filterJobs(input.jobs, range);
  return { date, range, jobs, totals: calculateTotals(jobs, input.currency) };
}

export function createWeekBars(input: BarInput): Bar[] {
  return Array.from({ length: BAR_COUNT }, (_, index) => {
    const date = addDaysToDate(input.startDate, index);
    return createBar(date, getTimeRange({ startDate: date, endDate: date }, input.timeZone), input);
  });
}

/**
 * Splits the hours from the day's first job to its last into at most 7 bars of whole hours, so that
 * each is wide enough to tap. Hours are elapsed time, because a day can have 23 or 25.
 */
export function createDayBars(input: BarInput): Bar[] {
  const { jobs, startDate, timeZone } = input;
  const day = getTimeRange({ startDate, endDate: startDate }, timeZone);
  const dayHours = Math.ceil((day.to - day.from) / HOUR_MS);
  const jobHours = jobs.map((job) => Math.floor((getEndTime(job) - day.from) / HOUR_MS));
  const firstJobHour = jobHours.at(-1) ?? DEFAULT_START_HOUR;
  const workedHours = (jobHours.at(0) ?? firstJobHour) - firstJobHour + 1;
  const barHours = Math.ceil(workedHours / BAR_COUNT);
  const startHour = Math.max(0, Math.min(firstJobHour, dayHours - barHours * BAR_COUNT));
  const barCount = Math.min(BAR_COUNT, Math.ceil((dayHours - startHour) / barHours));

  return Array.from({ length: barCount }, (_, index) => {
    const from = day.from + (startHour + index * barHours) * HOUR_MS;
    return createBar(startDate, { from, to: Math.min(from + barHours * HOUR_MS, day.to) }, input);
  });
}

/** Returns the index of the first bar with the highest earnings. */
export function findBestBarIndex(bars: readonly Bar[]): number {
  const earnings = bars.map((bar) => Number(bar.totals.earnings));
  return earnings.indexOf(Math.max(...earnings));
}
