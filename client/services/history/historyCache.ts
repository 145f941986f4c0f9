import { z } from "zod";

import {
  decimalSchema,
  jobSchema,
  jobStatusSchema,
  telemetrySummarySchema,
} from "@/api/validators";
import { getEndTime } from "@/lib/history/jobList";
import type { HistoryState, JobActivity, OfferMetrics } from "@/stores/historyStore";

import type { DocumentFormat } from "../persistence";

/** About a month of full shifts, at about 1 kB a job. */
export const MAX_CACHED_JOBS = 300;
/** Bounds the loaded ranges, the job activities and the offer metrics. */
const MAX_CACHED_ITEMS = 20;

export interface HistoryCache extends Omit<HistoryState, "freshRanges"> {
  driverId: string;
}

const instantSchema = z.iso.datetime({ offset: true });

export const finishedJobSchema = jobSchema.extend({ endedAt: instantSchema });

export const jobActivitySchema: z.ZodType<JobActivity> = z.object({
  id: z.string(),
  events: z.array(
    z.object({
      id: z.string(),
      status: jobStatusSchema,
      at: instantSchema,
      receivedAt: instantSchema,
      lat: z.number().nullable(),
      lng: z.number().nullable(),
    }),
  ),
  telemetry: z.array(telemetrySummarySchema),
  adjustments: z.array(
    z.object({
      at: instantSchema,
      reason: z.string(),
      previousEarnings: decimalSchema,
      earnings: decimalSchema,
    }),
  ),
});

export const offerMetricsSchema: z.ZodType<OfferMetrics> = z.object({
  id: z.string(),
  averageResponseSeconds: z.number().nullable(),
  acceptanceRate: z.number().nullable(),
});

export const HISTORY_FORMAT: DocumentFormat<HistoryCache> = {
  name: "history",
  version: 1,
  schema: z.object({
    driverId: z.string(),
    jobs: z.array(finishedJobSchema),
    loadedRanges: z.array(z.object({ from: z.number(), to: z.number() })),
    activities: z.array(jobActivitySchema),
    offerMetrics: z.array(offerMetricsSchema),
  }),
};

/** Puts `item` first, replacing the item with its id, and drops the oldest items beyond the limit. */
export function addRecentItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return [item, ...items.filter(({ id }) => id !== item.id)].slice(0, MAX_CACHED_ITEMS);
}

/** Keeps the newest jobs, and shortens the loaded ranges so that none contains a dropped job. */
export function createHistoryCache(
  driverId: string,
  { jobs, loadedRanges, activities, offerMetrics }: HistoryState,
): HistoryCache {
  const firstDroppedJob = jobs.at(MAX_CACHED_JOBS);
  const keptFrom = firstDroppedJob ? getEndTime(firstDroppedJob) + 1 : 0;
  return {
    driverId,
    jobs: jobs.slice(0, MAX_CACHED_JOBS),
    loadedRanges: loadedRanges
      .map(({ from, to }) => ({ from: Math.max(from, keptFrom), to }))
      .filter(({ from, to }) => from < to)
      .slice(0, MAX_CACHED_ITEMS),
    activities,
    offerMetrics,
  };
}
