import { createStore, type StoreApi } from "zustand/vanilla";

import type { FaultCode } from "@/unit/messages";

/** `starting` and `stopping` last until the unit confirms the command. */
export type ChargePhase = "idle" | "starting" | "charging" | "stopping" | "ended";

export interface TelemetrySample {
  /** Time since the session started, by the unit's clock. */
  elapsedMs: number;
  /** Cumulative within the session. */
  energyWh: number;
  powerW: number;
  soc: number | null;
}

/** The charge of the active job. */
export interface ChargeState {
  phase: ChargePhase;
  sample: TelemetrySample | null;
  peakW: number;
  /** A bounded number of evenly spaced samples. */
  powerCurve: TelemetrySample[];
  /** Epoch milliseconds at which the session fails unless the link is back; null while the link is up. */
  reconnectDeadline: number | null;
  /** Why the last Start failed: a rejection code of the unit, `no_response`, `no_token` or `storage_failed`. */
  startErrorCode: string | null;
  /** The cause of a session that ended with `fault`. */
  fault: FaultCode | null;
}

export type ChargeStore = StoreApi<ChargeState>;

export function createChargeStore(): ChargeStore {
  return createStore<ChargeState>(() => ({
    phase: "idle",
    sample: null,
    peakW: 0,
    powerCurve: [],
    reconnectDeadline: null,
    startErrorCode: null,
    fault: null,
  }));
}
