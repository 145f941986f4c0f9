import { z } from "zod";

import type {
  AcceptedOffer,
  ActiveJob,
  ChargeSession,
  Driver,
  Job,
  LiveOffer,
  Offer,
  RealtimeMessage,
  TelemetrySummary,
  TokenPair,
} from "./types";

// Runtime checks for the API values that the app stores or receives outside HTTP.
// Each is annotated with its generated type, so a change to the API fails the type check.

export const decimalSchema = z.string().regex(/^-?\d+(\.\d+)?$/);

export const jobStatusSchema = z.enum([
  "requested",
  "offered",
  "accepted",
  "en_route",
  "arriving",
  "on_site",
  "charging",
  "charged",
  "completed",
  "cancelled",
  "failed",
]);

export const cancelReasonSchema = z.enum([
  "vehicle_not_found",
  "access_denied",
  "charge_port_locked",
  "unsafe_location",
  "unit_fault",
  "driver_unavailable",
  "customer_cancelled",
  "dispatcher_cancelled",
]);

export const endReasonSchema = z.enum(["target", "full", "manual", "fault", "link_lost"]);

export const errorBodySchema = z.object({
  code: z.string(),
  detail: z.string(),
  fields: z.record(z.string(), z.array(z.string())).nullish().catch(null),
});

export const tokenPairSchema: z.ZodType<TokenPair> = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});

export const driverSchema: z.ZodType<Driver> = z.object({
  id: z.string(),
  displayName: z.string(),
  email: z.string(),
  status: z.enum(["active", "suspended"]),
  ratePerKwh: decimalSchema,
  vanPlate: z.string(),
  onShift: z.boolean(),
  zone: z.object({
    id: z.string(),
    name: z.string(),
    polygon: z.object({
      type: z.literal("Polygon"),
      coordinates: z.array(z.array(z.array(z.number()))),
    }),
    currency: z.string(),
    timeZone: z.string(),
    dispatchPhone: z.string(),
  }),
  unit: z
    .object({ id: z.string(), capacityKwh: decimalSchema, lastSoc: z.number().nullable() })
    .nullable(),
});

const requestFields = {
  vehicleMake: z.string(),
  vehicleModel: z.string(),
  vehicleColor: z.string(),
  plateSuffix: z.string(),
  lat: z.number(),
  lng: z.number(),
  targetKwh: decimalSchema.nullable(),
  targetSoc: z.number().nullable(),
  ratePerKwh: decimalSchema,
  currency: z.string(),
};

const offerSchema: z.ZodType<Offer> = z.object({
  ...requestFields,
  id: z.string(),
  jobId: z.string(),
  expiresInMs: z.number(),
  distanceM: z.number(),
  driveSeconds: z.number(),
  estimatedKwh: decimalSchema,
  estimatedPayout: decimalSchema,
  isPayoutApproximate: z.boolean(),
  deliverableKwh: decimalSchema.nullable(),
});

const chargeSessionSchema: z.ZodType<ChargeSession> = z.object({
  id: z.string(),
  unitId: z.string(),
  startedAt: z.string(),
  endedAt: z.string().nullable(),
  meterStartWh: z.number(),
  meterStopWh: z.number().nullable(),
  startSoc: z.number().nullable(),
  endSoc: z.number().nullable(),
  energyKwh: decimalSchema,
  peakKw: decimalSchema,
  endReason: endReasonSchema.nullable().catch(null),
  isSigned: z.boolean(),
});

export const jobSchema = z.object({
  ...requestFields,
  id: z.string(),
  status: jobStatusSchema,
  vehicleCapacityKwh: decimalSchema.nullable(),
  vehicleSoc: z.number().nullable(),
  parkingNote: z.string(),
  offeredAt: z.string().nullable(),
  acceptedAt: z.string().nullable(),
  arrivedAt: z.string().nullable(),
  completedAt: z.string().nullable(),
  endedAt: z.string().nullable(),
  // A reason that a newer server adds must not hide the cancellation.
  cancelReason: cancelReasonSchema.nullable().catch(null),
  energyKwh: decimalSchema,
  earnings: decimalSchema,
  isFlagged: z.boolean(),
  session: chargeSessionSchema.nullable(),
}) satisfies z.ZodType<Job>;

export const telemetrySummarySchema: z.ZodType<TelemetrySummary> = z.object({
  t: z.string(),
  kw: decimalSchema,
  kwh: decimalSchema,
  soc: z.number().nullable().default(null),
});

export const liveOfferSchema: z.ZodType<LiveOffer> = z.object({ offer: offerSchema.nullable() });

export const acceptedOfferSchema: z.ZodType<AcceptedOffer> = z.object({
  job: jobSchema,
  unitToken: z.string(),
});

export const activeJobSchema: z.ZodType<ActiveJob> = z.object({
  job: jobSchema.nullable(),
  unitToken: z.string().nullable(),
});

export const realtimeMessageSchema: z.ZodType<RealtimeMessage> = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("heartbeat") }),
  z.object({ type: z.literal("resync") }),
  z.object({ type: z.literal("driver_changed") }),
  z.object({ type: z.literal("offer_created"), offer: offerSchema }),
  z.object({
    type: z.literal("offer_closed"),
    offerId: z.string(),
    reason: z.enum(["expired", "taken", "cancelled", "declined", "accepted"]).catch("expired"),
  }),
  z.object({ type: z.literal("job_changed"), jobId: z.string(), status: jobStatusSchema }),
]);
