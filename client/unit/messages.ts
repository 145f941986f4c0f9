import { utf8 } from "@scure/base";
import { z } from "zod";

import { ProtocolError, ProtocolVersionError } from "./errors";

const PROTOCOL_VERSION = 1;
/** The unit keeps this percentage of its battery and delivers nothing from it. */
export const RESERVE_SOC = 10;
/** The unit ends a session this long after it loses the link to the session's phone. */
export const LINK_LOSS_TIMEOUT_MS = 60_000;
/** The vehicle SoC on the wire when the vehicle reports none. */
export const UNKNOWN_SOC = 0xffff;

export const END_REASONS = ["target", "full", "manual", "fault", "link_lost"] as const;
export const FAULT_CODES = [
  "reserve_reached",
  "cable_removed",
  "overheated",
  "isolation",
  "vehicle",
  "internal",
] as const;

export type FaultCode = (typeof FAULT_CODES)[number];
export type RejectionCode =
  | "unsupported_version"
  | "invalid_command"
  | "token_invalid"
  | "token_expired"
  | "wrong_unit"
  | "wrong_job"
  | "session_ended"
  | "unit_busy"
  | "unit_fault"
  | "battery_low"
  | "no_cable"
  | "storage_full"
  | "session_running";

const unsignedSchema = z.int().nonnegative();
const commandIdSchema = z.int().min(0).max(0xffff);
const uuidSchema = z.guid().lowercase();
const faultSchema = z.enum(FAULT_CODES).nullable().catch("internal");
/** Vehicles use several sentinel values, so every value outside 0 to 100 decodes to null. */
const vehicleSocSchema = z.int().transform((soc) => (soc >= 0 && soc <= 100 ? soc : null));

const statusSchema = z.object({
  soc: z.int().min(0).max(100),
  availableWh: unsignedSchema,
  isCableConnected: z.boolean(),
  fault: faultSchema,
});

const readingSchema = z.object({
  elapsedMs: unsignedSchema,
  meterWh: unsignedSchema,
  powerW: unsignedSchema,
  peakW: unsignedSchema,
  soc: vehicleSocSchema,
});

const sessionSchema = z.object({
  sessionId: uuidSchema,
  ageMs: unsignedSchema,
  meterStartWh: unsignedSchema,
  startSoc: vehicleSocSchema,
  reading: readingSchema,
  end: z
    .object({ reason: z.enum(END_REASONS), fault: faultSchema, signature: z.base64().length(88) })
    .nullable(),
});

export const unitInfoSchema = z.object({
  unitId: z.string().regex(/^[\w.-]{1,64}$/),
  status: statusSchema,
});

export const commandHeaderSchema = z.object({ id: commandIdSchema });
const baseCommandSchema = commandHeaderSchema.extend({ jobId: uuidSchema });

export const commandSchema = z.discriminatedUnion("type", [
  baseCommandSchema.extend({
    type: z.literal("start"),
    sessionId: uuidSchema,
    token: z.string().min(1),
  }),
  baseCommandSchema.extend({ type: z.enum(["stop", "get_session", "acknowledge"]) }),
]);

export const unitMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("result"), id: commandIdSchema, session: sessionSchema.nullable() }),
  z.object({ type: z.literal("rejection"), id: commandIdSchema, code: z.string() }),
  z.object({ type: z.literal("status"), status: statusSchema }),
  z.object({ type: z.literal("reading"), sessionId: uuidSchema, reading: readingSchema }),
  z.object({ type: z.literal("ended"), session: sessionSchema }),
]);

export type Command = z.output<typeof commandSchema>;
export type UnitInfo = z.output<typeof unitInfoSchema>;
export type UnitStatus = z.output<typeof statusSchema>;
export type UnitReading = z.output<typeof readingSchema>;
export type UnitSession = z.output<typeof sessionSchema>;
export type UnitMessage = z.output<typeof unitMessageSchema>;
export type UnitEvent = Exclude<UnitMessage, { id: number }>;
/** The forms that the unit sends, before sentinel values are decoded. */
export type WireSession = z.input<typeof sessionSchema>;
export type WireMessage = z.input<typeof unitMessageSchema>;

const envelopeSchema = z.object({ v: z.int() });

export function encodeMessage(message: Command | WireMessage | UnitInfo): Uint8Array {
  return utf8.decode(JSON.stringify({ v: PROTOCOL_VERSION, ...message }));
}

export function parseJsonBytes(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(utf8.encode(bytes));
  } catch (cause) {
    throw new ProtocolError("Message is not UTF-8 JSON", { cause });
  }
}

/** Throws ProtocolError unless `bytes` is a message of this protocol version that matches `schema`. */
export function decodeMessage<Schema extends z.ZodType>(
  schema: Schema,
  bytes: Uint8Array,
): z.output<Schema> {
  const json = parseJsonBytes(bytes);
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) throw new ProtocolError("Message has no integer field v");
  if (envelope.data.v !== PROTOCOL_VERSION) {
    throw new ProtocolVersionError(
      `Expected protocol version ${PROTOCOL_VERSION}, got ${envelope.data.v}`,
    );
  }
  const message = schema.safeParse(json);
  if (!message.success)
    throw new ProtocolError(`Invalid message: ${z.prettifyError(message.error)}`);
  return message.data;
}
