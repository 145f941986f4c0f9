import { addDaysToDate, type DateRange } from "../calendar";
import type { Formatter } from "../format";

function isSameYear(date: string, otherDate: string): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** Returns "Today", "Yesterday", "Thu, Jan 7" or, in another year, "Dec 30, 2026". */
export function getDayLabel(date: string, today: string, formatter: Formatter): string {
  if (date === today) return "Today";
  if (date === addDaysToDate(today, -1)) return "Yesterday";
  return formatter.formatCalendarDate(date, isSameYear(date, today) ? "weekdayMonthDay" : "full");
}

/** Returns "Jan 4 – Jan 9". A year is named only where the range would be ambiguous without it. */
export function getDateRangeLabel(
  { startDate, endDate }: DateRange,
  today: string,
  formatter: Formatter,
): string {
  const end = formatter.formatCalendarDate(
    endDate,
    isSameYear(endDate, today) ? "monthDay" : "full",
  );
  if (startDate === endDate) return end;
  const isUnderOneYear = addDaysToDate(startDate, 365) > endDate;
  return `${formatter.formatCalendarDate(startDate, isUnderOneYear ? "monthDay" : "full")} – ${end}`;
}
