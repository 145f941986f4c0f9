import { z } from "zod";

import type { Job } from "@/api/types";
import {
  cancelReasonSchema,
  decimalSchema,
  endReasonSchema,
  jobSchema,
  jobStatusSchema,
  telemetrySummarySchema,
} from "@/api/validators";
import type { OutboxEntry } from "@/stores/outboxStore";

import type { DocumentFormat } from "../persistence";

/** A job's state and its queue. They are one stored value, so no crash can separate them. */
export interface JobRecord {
  jobId: string;
  /** Epoch milliseconds. Older records are sent first. */
  createdAt: number;
  /** Null if the phone holds only meter data for the job. */
  job: Job | null;
  unitToken: string | null;
  /** Whether the job is on screen. At most one record is active. */
  isActive: boolean;
  /** An end on the server that arrived during the charge. It applies when the driver closes the summary. */
  deferredEnd: Pick<Job, "status" | "cancelReason" | "endedAt"> | null;
  entries: OutboxEntry[];
}

const entryFields = {
  id: z.string(),
  jobId: z.string(),
  createdAt: z.number(),
  rejection: z.object({ code: z.string(), detail: z.string() }).nullable(),
};

const entrySchema = z.discriminatedUnion("kind", [
  z.object({
    ...entryFields,
    kind: z.literal("status"),
    body: z.object({
      eventId: z.string(),
      status: jobStatusSchema,
      at: z.string(),
      lat: z.number().nullish(),
      lng: z.number().nullish(),
      cancelReason: cancelReasonSchema.nullish(),
    }),
  }),
  z.object({
    ...entryFields,
    kind: z.literal("sessionStart"),
    body: z.object({
      id: z.string(),
      jobId: z.string(),
      unitId: z.string(),
      startedAt: z.string(),
      meterStartWh: z.number(),
      startSoc: z.number().nullish(),
    }),
  }),
  z.object({
    ...entryFields,
    kind: z.literal("telemetry"),
    sessionId: z.string(),
    body: z.object({ summaries: z.array(telemetrySummarySchema) }),
  }),
  z.object({
    ...entryFields,
    kind: z.literal("sessionEnd"),
    sessionId: z.string(),
    body: z.object({
      endedAt: z.string(),
      endReason: endReasonSchema,
      meterStopWh: z.number(),
      peakKw: decimalSchema,
      endSoc: z.number().nullish(),
      meterSignature: z.string().nullish(),
    }),
  }),
]);

const jobRecordSchema: z.ZodType<JobRecord> = z.object({
  jobId: z.string(),
  createdAt: z.number(),
  job: jobSchema.nullable(),
  unitToken: z.string().nullable(),
  isActive: z.boolean(),
  deferredEnd: jobSchema.pick({ status: true, cancelReason: true, endedAt: true }).nullable(),
  entries: z.array(entrySchema),
});

export const JOB_RECORD_PREFIX = "job/";

export function getJobRecordFormat(jobId: string): DocumentFormat<JobRecord> {
  return { name: JOB_RECORD_PREFIX + jobId, version: 1, schema: jobRecordSchema };
}

export function isPendingEntry(entry: OutboxEntry): boolean {
  return entry.rejection === null;
}

/** Whether `entry` carries a meter reading that pay depends on. */
export function isMeterEntry(entry: OutboxEntry): boolean {
  return entry.kind === "sessionStart" || entry.kind === "sessionEnd";
}
