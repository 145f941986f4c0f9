import type { Job } from "@/api/types";
import type { LinkPriority } from "@/services/unit/unitLink";
import type { ChargePhase, ChargeState } from "@/stores/chargeStore";

import type { ChargeLedger, LedgerEntry } from "./chargeLedger";

const PHASES: Record<LedgerEntry["stage"], ChargePhase> = {
  starting: "starting",
  unconfirmed: "idle",
  adopted: "charging",
  running: "charging",
  ended: "ended",
  stored: "ended",
};

/** Returns the fields of the charge store that follow from the ledger entry of `job`. */
export function deriveChargeState(ledger: ChargeLedger, job: Job | null): Partial<ChargeState> {
  const entry = ledger.findEntry(job?.id);
  if (!entry) return { phase: job?.session?.endedAt ? "ended" : "idle", reconnectDeadline: null };
  const { latestSample, peakW, powerCurve } = ledger.getLog(entry);
  const phase = PHASES[entry.stage];
  return {
    phase: phase === "charging" && entry.isStopRequested ? "stopping" : phase,
    sample: latestSample,
    peakW,
    powerCurve,
    reconnectDeadline: entry.reconnectDeadline,
    fault: entry.fault,
  };
}

export function deriveLinkPriority({ entries }: ChargeLedger): LinkPriority {
  if (entries.some(({ stage }) => PHASES[stage] === "starting" || PHASES[stage] === "charging"))
    return "urgent";
  return entries.length > 0 ? "normal" : "none";
}
