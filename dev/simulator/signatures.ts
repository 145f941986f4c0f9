import { ed25519 } from "@noble/curves/ed25519.js";
import { base64, base64urlnopad, utf8 } from "@scure/base";
import { z } from "zod";

import { parseJsonBytes } from "@/unit/messages";

const TOKEN_AUDIENCE = "kilovan-unit";

const headerSchema = z.object({ alg: z.literal("EdDSA") });
const claimsSchema = z.object({
  aud: z.literal(TOKEN_AUDIENCE),
  jobId: z.string(),
  unitId: z.string(),
  targetWh: z.int().positive().nullable(),
  targetSoc: z.int().min(1).max(100).nullable(),
  /** Epoch seconds. */
  exp: z.number(),
});

export type UnitTokenClaims = Omit<z.infer<typeof claimsSchema>, "aud">;

export interface MeterRecord {
  unitId: string;
  jobId: string;
  sessionId: string;
  meterStartWh: number;
  meterStopWh: number;
  endReason: string;
}

/** Every key in this module is the standard base64 of a 32-byte Ed25519 seed or public key. */
export function getPublicKey(signingKey: string): string {
  return base64.encode(ed25519.getPublicKey(base64.decode(signingKey)));
}

/** Issues a unit token in the server's format. */
export function signUnitToken(claims: UnitTokenClaims, signingKey: string): string {
  const signingInput = [
    { alg: "EdDSA", typ: "JWT" },
    { aud: TOKEN_AUDIENCE, ...claims },
  ]
    .map((part) => base64urlnopad.encode(utf8.decode(JSON.stringify(part))))
    .join(".");
  return `${signingInput}.${base64urlnopad.encode(ed25519.sign(utf8.decode(signingInput), base64.decode(signingKey)))}`;
}

/** Returns the claims of `token`, or null if it is malformed or was not signed for `publicKey`. */
export function verifyUnitToken(token: string, publicKey: string): UnitTokenClaims | null {
  const [header, payload, signature, ...extraParts] = token.split(".");
  if (!header || !payload || !signature || extraParts.length > 0) return null;
  const keyBytes = base64.decode(publicKey);
  try {
    if (
      !ed25519.verify(
        base64urlnopad.decode(signature),
        utf8.decode(`${header}.${payload}`),
        keyBytes,
      )
    )
      return null;
    headerSchema.parse(parseJsonBytes(base64urlnopad.decode(header)));
    return claimsSchema.parse(parseJsonBytes(base64urlnopad.decode(payload)));
  } catch {
    // Each decoder throws on malformed input, which is an invalid token.
    return null;
  }
}

export function formatMeterRecord(record: MeterRecord): string {
  const { unitId, jobId, sessionId, meterStartWh, meterStopWh, endReason } = record;
  return [
    "kilovan-meter-record:1",
    unitId,
    jobId,
    sessionId,
    meterStartWh,
    meterStopWh,
    endReason,
  ].join("|");
}

export function signMeterRecord(record: MeterRecord, signingKey: string): string {
  return base64.encode(
    ed25519.sign(utf8.decode(formatMeterRecord(record)), base64.decode(signingKey)),
  );
}
