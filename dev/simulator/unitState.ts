import { z } from "zod";

import { END_REASONS, FAULT_CODES } from "@/unit/messages";

import { vehicleStateSchema } from "./SimulatedVehicle";

const faultSchema = z.enum(FAULT_CODES).nullable();

const sessionStateSchema = z.object({
  jobId: z.string(),
  sessionId: z.string(),
  targetWh: z.number().nullable(),
  targetSoc: z.number().nullable(),
  startedAt: z.number(),
  elapsedMs: z.number(),
  linkLostAt: z.number().nullable(),
  meterStartWh: z.number(),
  deliveredWh: z.number(),
  /** Energy below 1 Wh that the meter has not counted yet. */
  remainderWh: z.number(),
  powerW: z.number(),
  peakW: z.number(),
  startSoc: z.number(),
  soc: z.number(),
  end: z
    .object({ reason: z.enum(END_REASONS), fault: faultSchema, signature: z.string() })
    .nullable(),
});

/** Everything about a unit that outlives a connection. */
export const unitSnapshotSchema = z.object({
  version: z.literal(1),
  vehicle: vehicleStateSchema,
  unit: z.object({
    meterWh: z.number(),
    batteryWh: z.number(),
    isCableConnected: z.boolean(),
    fault: faultSchema,
    /** The running session and the unacknowledged records. */
    sessions: z.array(sessionStateSchema),
    acknowledgedJobIds: z.array(z.string()),
  }),
});

export type SessionState = z.infer<typeof sessionStateSchema>;
export type UnitSnapshot = z.infer<typeof unitSnapshotSchema>;
