import { tz } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { Decimal } from "decimal.js";

import type { Job, MetricsDay } from "@/api/types";

import { defineEndpoint, type Endpoint, type FakeRequest } from "./http";

const PAGE_SIZE = 50;

/** Returns the driver's finished jobs, newest first, with `endedAt` in epoch milliseconds. */
function listFinishedJobs({ store, getDriver }: FakeRequest): { job: Job; endedAt: number }[] {
  const driver = getDriver();
  return [...store.jobs.values()]
    .flatMap(({ job, driverId }) =>
      driverId === driver.id && job.endedAt ? [{ job, endedAt: Date.parse(job.endedAt) }] : [],
    )
    .reverse()
    .sort((first, second) => second.endedAt - first.endedAt);
}

function sumJobs(jobs: Job[]): Omit<MetricsDay, "date"> {
  return {
    jobCount: jobs.filter((job) => job.status === "completed").length,
    energyKwh: Decimal.sum(0, ...jobs.map((job) => job.energyKwh)).toFixed(3),
    earnings: Decimal.sum(0, ...jobs.map((job) => job.earnings)).toFixed(2),
  };
}

export const reportEndpoints: Endpoint[] = [
  defineEndpoint("get", "/jobs", (request) => {
    const { from, to, cursor } = request.query;
    const rows = listFinishedJobs(request).filter(
      ({ endedAt }) => (!from || endedAt >= Date.parse(from)) && (!to || endedAt < Date.parse(to)),
    );
    const startIndex = rows.findIndex(({ job }) => job.id === cursor) + 1;
    const results = rows.slice(startIndex, startIndex + PAGE_SIZE).map(({ job }) => job);
    return {
      results,
      next: startIndex + PAGE_SIZE < rows.length ? results[PAGE_SIZE - 1].id : null,
    };
  }),

  defineEndpoint("get", "/metrics", (request) => {
    const { store, query } = request;
    const driver = request.getDriver();
    const zone = { in: tz(query.timeZone ?? driver.zone.timeZone) };
    const formatDate = (time: number | Date): string =>
      formatISO(time, { representation: "date", ...zone });
    const period = query.period === "week" ? ("week" as const) : ("day" as const);
    const day = parseISO(query.date ?? formatDate(store.clock.getTime()), zone);
    const dates = (
      period === "day"
        ? [day]
        : Array.from({ length: 7 }, (_, index) => addDays(startOfISOWeek(day), index))
    ).map(formatDate);

    const rows = listFinishedJobs(request)
      .map(({ job, endedAt }) => ({ job, date: formatDate(endedAt) }))
      .filter(({ date }) => dates.includes(date));
    const closedOffers = store.offers.filter(
      (row) =>
        row.driverId === driver.id &&
        row.closeReason !== null &&
        dates.includes(formatDate(row.createdAt)),
    );
    const responseSeconds = closedOffers.flatMap(({ closeReason, closedAt, createdAt }) =>
      closeReason === "accepted" && closedAt !== null ? [(closedAt - createdAt) / 1000] : [],
    );
    return {
      period,
      startDate: dates[0],
      endDate: dates[dates.length - 1],
      currency: driver.zone.currency,
      ...sumJobs(rows.map(({ job }) => job)),
      averageResponseSeconds:
        responseSeconds.length > 0
          ? Decimal.sum(...responseSeconds).toNumber() / responseSeconds.length
          : null,
      acceptanceRate: closedOffers.length > 0 ? responseSeconds.length / closedOffers.length : null,
      days: dates.map((date) => ({
        date,
        ...sumJobs(rows.filter((row) => row.date === date).map(({ job }) => job)),
      })),
    };
  }),
];
