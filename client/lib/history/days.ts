import { getCalendarDate, getDayStart } from "../calendar";
import { filterJobs, type FinishedJob, getEndTime } from "./jobList";
import { calculateTotals, type Totals } from "./totals";

export interface JobDay {
  date: string;
  /** Newest first. */
  jobs: FinishedJob[];
  /** Null if some jobs of the day may be missing. */
  totals: Totals | null;
}

/** Drops older jobs that a gap separates from the loaded ones. With nothing loaded, the phone's own jobs stay. */
export function getContiguousJobs(
  jobs: FinishedJob[],
  loadedFrom: number,
  loadedTo: number,
): FinishedJob[] {
  return loadedFrom < loadedTo ? filterJobs(jobs, { from: loadedFrom, to: loadedTo }) : jobs;
}

/** `jobs` is newest first and complete from `loadedFrom` on. */
export function groupJobsByDay(
  jobs: readonly FinishedJob[],
  loadedFrom: number,
  timeZone: string,
): JobDay[] {
  const days: { date: string; startTime: number; jobs: FinishedJob[] }[] = [];
  for (const job of jobs) {
    const day = days.at(-1);
    if (day && getEndTime(job) >= day.startTime) {
      day.jobs.push(job);
    } else {
      const date = getCalendarDate(getEndTime(job), timeZone);
      days.push({ date, startTime: getDayStart(date, timeZone), jobs: [job] });
    }
  }
  return days.map((day) => ({
    date: day.date,
    jobs: day.jobs,
    totals: day.startTime >= loadedFrom ? calculateTotals(day.jobs, day.jobs[0].currency) : null,
  }));
}
