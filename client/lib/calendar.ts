import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

import type { TimeRange } from "./timeRanges";

// A date is YYYY-MM-DD text, so dates compare as strings.

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Every UTC offset is a multiple of 15 minutes and less than 15 hours. */
const OFFSET_STEP_MS = 15 * 60_000;
const MAX_OFFSET_STEPS = 60;

// Intl calls are slow native calls under Hermes, so their results are kept.
const dateFormats = new Map<string, Intl.DateTimeFormat>();
const dayStarts = new Map<string, number>();

function encodeDate(date: Date): string {
  return formatISO(date, { representation: "date" });
}

export function addDaysToDate(date: string, dayCount: number): string {
  return encodeDate(addDays(parseISO(date), dayCount));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: string): DateRange {
  const startDate = encodeDate(startOfISOWeek(parseISO(date)));
  return { startDate, endDate: addDaysToDate(startDate, 6) };
}

export function getMonthStartDate(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** Reads numeric fields only, because Hermes leaves the text of a UTC offset to the OS. */
export function getCalendarDate(time: number, timeZone: string): string {
  const format =
    dateFormats.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
  dateFormats.set(timeZone, format);
  const [month, day, year] = format.format(time).split("/");
  return `${year}-${month}-${day}`;
}

/** Returns the first instant of `date`. The binary search also handles a day with no midnight. */
export function getDayStart(date: string, timeZone: string): number {
  const key = `${date} ${timeZone}`;
  const cachedDayStart = dayStarts.get(key);
  if (cachedDayStart !== undefined) return cachedDayStart;

  const utcMidnight = Date.parse(`${date}T00:00:00Z`);
  let lowStep = -MAX_OFFSET_STEPS;
  let highStep = MAX_OFFSET_STEPS;
  while (lowStep < highStep) {
    const step = Math.floor((lowStep + highStep) / 2);
    if (getCalendarDate(utcMidnight + step * OFFSET_STEP_MS, timeZone) < date) lowStep = step + 1;
    else highStep = step;
  }
  const dayStart = utcMidnight + lowStep * OFFSET_STEP_MS;
  dayStarts.set(key, dayStart);
  return dayStart;
}

export function getTimeRange({ startDate, endDate }: DateRange, timeZone: string): TimeRange {
  return {
    from: getDayStart(startDate, timeZone),
    to: getDayStart(addDaysToDate(endDate, 1), timeZone),
  };
}
