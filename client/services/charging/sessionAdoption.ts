import type { Job } from "@/api/types";
import type { UnitClient } from "@/unit/UnitClient";

import { type ChargeLedger, hasEnded } from "./chargeLedger";

/** Covers a session that the server knows and this phone does not, and a crash before the ledger's write. */
export async function adoptJobSession(ledger: ChargeLedger, job: Job): Promise<void> {
  if (!job.session) return;
  const { id, unitId, startedAt, endedAt, meterStartWh, startSoc } = job.session;
  const entry = ledger.findEntry(job.id);
  if (entry && endedAt && !hasEnded(entry)) {
    ledger.updateEntry(entry, { stage: "ended", reconnectDeadline: null });
  } else if (!entry && !endedAt) {
    const start = { startedAt: Date.parse(startedAt), meterStartWh, startSoc };
    await ledger.addEntry({ jobId: job.id, unitId, sessionId: id, stage: "adopted", start });
  }
}

/** Covers a session that only the unit knows, because another phone started it offline. */
export async function adoptUnitSession(
  ledger: ChargeLedger,
  client: UnitClient,
  jobId: string,
  unitId: string,
): Promise<void> {
  if (ledger.findEntry(jobId)) return;
  const session = await client.getSession(jobId);
  if (!session) return;
  await ledger.addEntry({
    jobId,
    unitId,
    sessionId: session.sessionId,
    stage: "starting",
    start: null,
  });
}
