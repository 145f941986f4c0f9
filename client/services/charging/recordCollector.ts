import { ApiError } from "@/api/errors";
import { logFailure } from "@/lib/background";
import { RetryingTask } from "@/services/retryingTask";
import type { UnitClient } from "@/unit/UnitClient";

import type { ChargeLedger } from "./chargeLedger";
import type { ChargingDependencies } from "./dependencies";
import { convertWToKw } from "./telemetry";

/**
 * Uploads and acknowledges the meter records that other phones left on the paired unit. The unit
 * lists no job ids, so the server names the finished jobs to ask for.
 */
export class RecordCollector {
  private readonly task: RetryingTask;
  private readonly checkedJobIds = new Set<string>();

  constructor(
    private readonly dependencies: ChargingDependencies,
    private readonly ledger: ChargeLedger,
  ) {
    this.task = new RetryingTask("charge.collectRecords", dependencies.deadlines, () =>
      this.checkFinishedJobs(),
    );
  }

  /** Never rejects: a failure is retried in the background. */
  collectRecords(): Promise<void> {
    return this.task.runTask();
  }

  private async checkFinishedJobs(): Promise<void> {
    const client = this.getIdleClient();
    if (!client) return;
    await this.ledger.loadEntries();
    for (const jobId of await this.dependencies.api.listUnitJobIds()) {
      if (this.getIdleClient() !== client) return;
      if (this.checkedJobIds.has(jobId) || this.ledger.findEntry(jobId)) continue;
      await this.collectRecord(client, jobId).catch((error: unknown) => {
        if (!(error instanceof ApiError && error.isPermanent)) throw error;
        logFailure(`Uploading the meter record of job ${jobId}`, error);
      });
      this.checkedJobIds.add(jobId);
    }
  }

  private async collectRecord(client: UnitClient, jobId: string): Promise<void> {
    // get_session would attach to a session that still runs, and cancel its link-loss stop.
    const session = await client.stopSession(jobId);
    if (!session?.end) return;
    const { sessionId, ageMs, meterStartWh, startSoc, reading, end } = session;
    await this.dependencies.api.uploadUnitRecord({
      jobId,
      sessionId,
      ageMs,
      elapsedMs: reading.elapsedMs,
      meterStartWh,
      meterStopWh: reading.meterWh,
      startSoc,
      endSoc: reading.soc,
      peakKw: convertWToKw(reading.peakW),
      endReason: end.reason,
      meterSignature: end.signature,
    });
    await client.acknowledgeRecord(jobId);
  }

  /** Returns null during a job, so that Start and Stop never wait behind these commands. */
  private getIdleClient(): UnitClient | null {
    const { stores, unit } = this.dependencies;
    const unitId = stores.unit.getState().pairing?.unitId;
    return unitId && stores.job.getState().job === null ? unit.link.getClient(unitId) : null;
  }
}
