import type { Metrics } from "@/api/types";
import { addDaysToDate, type DateRange, getWeekRange } from "@/lib/calendar";
import type { Formatter } from "@/lib/format";
import type { Bar } from "@/lib/history/bars";

export type PeriodKind = Metrics["period"];

export interface Period extends DateRange {
  kind: PeriodKind;
}

export interface LabelledBar extends Bar {
  /** Shown under the bar: "T" or "9 AM". Every second hour has none, so that the others fit. */
  axisLabel: string;
  /** "Thu, Jan 7" or "9 AM – 11 AM". */
  name: string;
}

export function getPeriod(kind: PeriodKind, date: string): Period {
  return kind === "week"
    ? { kind, ...getWeekRange(date) }
    : { kind, startDate: date, endDate: date };
}

/** Returns a date in the next period, or in the previous one if `step` is negative. */
export function getAdjacentDate({ startDate, endDate }: Period, step: 1 | -1): string {
  return addDaysToDate(step > 0 ? endDate : startDate, step);
}

export function labelBar(
  bar: Bar,
  index: number,
  kind: PeriodKind,
  { formatCalendarDate, formatDate }: Formatter,
): LabelledBar {
  if (kind === "week") {
    return {
      ...bar,
      axisLabel: formatCalendarDate(bar.date, "weekdayInitial"),
      name: formatCalendarDate(bar.date, "weekdayMonthDay"),
    };
  }
  const start = formatDate(bar.range.from, "hour");
  return {
    ...bar,
    axisLabel: index % 2 === 0 ? start : "",
    name: `${start} – ${formatDate(bar.range.to, "hour")}`,
  };
}
