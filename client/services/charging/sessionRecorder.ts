import type { EndReason } from "@/api/types";
import { AbortedError } from "@/lib/background";
import type { UnitReading, UnitSession } from "@/unit/messages";

import { alertChargeEnd, dismissChargeAlert } from "./chargeAlerts";
import { type ChargeLedger, hasEnded, type LedgerEntry } from "./chargeLedger";
import type { ChargingDependencies } from "./dependencies";
import { convertWToKw, getMinuteIndex, summarizeSamples } from "./telemetry";

/** Turns what the unit reports into the job's writes. Every step can be repeated after a crash. */
export class SessionRecorder {
  constructor(
    private readonly dependencies: ChargingDependencies,
    private readonly ledger: ChargeLedger,
    private readonly driverId: string,
  ) {}

  async recordSession(entry: LedgerEntry, session: UnitSession): Promise<void> {
    const { device } = this.dependencies;
    const { sessionId, ageMs, meterStartWh, startSoc, reading, end } = session;
    if (entry.stage === "stored") return;
    if (!hasEnded(entry)) {
      if (entry.reconnectDeadline !== null && !end) dismissChargeAlert(device);
      this.ledger.getLog(entry).addReading(reading, meterStartWh);
      this.ledger.updateEntry(entry, {
        stage: "running",
        sessionId,
        start: entry.start ?? { startedAt: device.clock.getTime() - ageMs, meterStartWh, startSoc },
        reconnectDeadline: null,
        fault: end?.fault ?? null,
      });
      await this.recordStart(entry);
    }
    if (end) await this.recordEnd(entry, reading, end.reason, end.signature);
  }

  /** Ends a started session at its last sample. The unit's signed record can still replace this end. */
  async recordUnsignedEnd(entry: LedgerEntry, endReason: EndReason): Promise<void> {
    if (!entry.start || hasEnded(entry)) return;
    const { latestSample, peakW } = this.ledger.getLog(entry);
    const { elapsedMs = 0, energyWh = 0, soc = null } = latestSample ?? {};
    await this.recordStart(entry);
    await this.recordEnd(
      entry,
      { elapsedMs, meterWh: entry.start.meterStartWh + energyWh, peakW, soc },
      endReason,
    );
  }

  /** Queues a summary of each finished minute, and of the last, partial one if `isFinal`. */
  async recordSummaries(entry: LedgerEntry, isFinal = false): Promise<void> {
    const log = this.ledger.getLog(entry);
    const { start } = entry;
    if (!start || !log.latestSample || hasEnded(entry)) return;
    const minuteCount = getMinuteIndex(log.latestSample) + (isFinal ? 1 : 0);
    const summaries = log
      .getMinutes(entry.summarizedMinuteCount, minuteCount)
      .map((samples) => summarizeSamples(samples, start.startedAt));
    if (summaries.length > 0) {
      // The server rejects telemetry that precedes the session's start.
      await this.recordStart(entry);
      await this.getJobService().recordTelemetry(entry.jobId, entry.sessionId, summaries);
    }
    if (minuteCount > entry.summarizedMinuteCount)
      this.ledger.updateEntry(entry, { summarizedMinuteCount: minuteCount });
  }

  private async recordStart({ jobId, unitId, sessionId, start }: LedgerEntry): Promise<void> {
    if (!start) return;
    await this.getJobService().recordSessionStart({
      ...start,
      id: sessionId,
      jobId,
      unitId,
      startedAt: new Date(start.startedAt).toISOString(),
    });
  }

  private async recordEnd(
    entry: LedgerEntry,
    reading: Omit<UnitReading, "powerW">,
    endReason: EndReason,
    meterSignature?: string,
  ): Promise<void> {
    const { device, stores } = this.dependencies;
    if (!entry.start) return;
    this.ledger.getLog(entry).saveSamples();
    await this.recordSummaries(entry, true);
    await this.getJobService().recordSessionEnd(entry.jobId, entry.sessionId, {
      endedAt: new Date(entry.start.startedAt + reading.elapsedMs).toISOString(),
      endReason,
      meterStopWh: reading.meterWh,
      peakKw: convertWToKw(reading.peakW),
      endSoc: reading.soc,
      meterSignature,
    });
    if (hasEnded(entry)) return;
    this.ledger.updateEntry(entry, { stage: "ended", reconnectDeadline: null });
    const { job } = stores.job.getState();
    if (job?.id === entry.jobId) alertChargeEnd(device, endReason, job.energyKwh);
  }

  /** Keeps an operation that outlives its sign-in out of the next driver's outbox. */
  private getJobService(): ChargingDependencies["jobs"] {
    if (this.dependencies.stores.auth.getState().driver?.id !== this.driverId) {
      throw new AbortedError(`Driver ${this.driverId} is no longer signed in`);
    }
    return this.dependencies.jobs;
  }
}
