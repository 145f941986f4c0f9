import { addDaysToDate, type DateRange, getMonthStartDate, getWeekRange } from "../calendar";

const PRESETS = {
  "All dates": () => null,
  Today: (today) => ({ startDate: today, endDate: today }),
  "This week": (today) => ({ startDate: getWeekRange(today).startDate, endDate: today }),
  "Last week": (today) => getWeekRange(addDaysToDate(today, -7)),
  "This month": (today) => ({ startDate: getMonthStartDate(today), endDate: today }),
  "Last month": (today) => {
    const endDate = addDaysToDate(getMonthStartDate(today), -1);
    return { startDate: getMonthStartDate(endDate), endDate };
  },
} satisfies Record<string, (today: string) => DateRange | null>;

export type DatePreset = keyof typeof PRESETS;

/** A preset follows the current date. */
export type DateFilter = DatePreset | DateRange;

export const DATE_PRESETS = Object.keys(PRESETS) as DatePreset[];

/** Returns null if `filter` has no bounds. */
export function resolveDateFilter(filter: DateFilter, today: string): DateRange | null {
  return typeof filter === "string" ? PRESETS[filter](today) : filter;
}

/** The dates may be in either order. */
export function createDateRange(date: string, otherDate: string): DateRange {
  return date < otherDate
    ? { startDate: date, endDate: otherDate }
    : { startDate: otherDate, endDate: date };
}
