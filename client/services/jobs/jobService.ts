import type { CancelReason, Job, SessionEnd, SessionStart, TelemetrySummary } from "@/api/types";
import type { Device } from "@/device";
import { isCancellableStatus, isFinalStatus, isStatusBefore } from "@/lib/jobStatus";
import type { Stores } from "@/stores";

import type { JobRecord } from "../outbox/jobRecord";
import type { JobRecords } from "../outbox/jobRecords";
import type { OutboxService } from "../outbox/outboxService";
import {
  applySessionEnd,
  applySessionStart,
  applyStatusChange,
  applyTelemetry,
  closeRecord,
  type WriteContext,
} from "./localWrites";

const APPROACH_STATUSES = ["en_route", "arriving", "on_site"] as const;

type RecordChange = (record: JobRecord, context: WriteContext) => JobRecord;

interface Dependencies {
  device: Pick<Device, "clock" | "createUuid">;
  outbox: OutboxService;
  records: JobRecords;
  stores: Pick<Stores, "auth" | "job" | "location">;
}

/**
 * The driver's and the unit's writes to a job. Every method works offline, is idempotent, and
 * resolves once the write is stored on the phone. If storing fails it rejects and nothing changes.
 */
export class JobService {
  constructor(private readonly dependencies: Dependencies) {}

  startNavigation(): Promise<void> {
    return this.advanceJob("en_route");
  }

  markArriving(): Promise<void> {
    return this.advanceJob("arriving");
  }

  /** Also writes the statuses that the job has not passed yet, because a garage has no GPS. */
  markArrived(): Promise<void> {
    return this.advanceJob("on_site");
  }

  /** Rejects once charging has started. */
  cancelJob(reason: CancelReason): Promise<void> {
    return this.updateActiveJob((record, context, job) => {
      if (job.status === "cancelled") return closeRecord(record);
      if (!isCancellableStatus(job.status))
        throw new Error(`Job ${job.id} cannot move from "${job.status}" to "cancelled"`);
      return applyStatusChange(record, "cancelled", context, reason);
    });
  }

  /** Closes the summary. A job that already has a final status gets no `completed` write. */
  completeJob(): Promise<void> {
    return this.updateActiveJob((record, context, job) => {
      if (isFinalStatus(job.status)) return closeRecord(record);
      if (job.status !== "charged")
        throw new Error(`Job ${job.id} cannot move from "${job.status}" to "completed"`);
      return record.deferredEnd
        ? closeRecord(record)
        : applyStatusChange(record, "completed", context);
    });
  }

  /** Takes a failed or cancelled job off the screen. */
  dismissJob(): Promise<void> {
    return this.updateActiveJob((record, _context, job) =>
      isFinalStatus(job.status) ? closeRecord(record) : record,
    );
  }

  recordSessionStart(start: SessionStart): Promise<void> {
    return this.updateJob(start.jobId, (record, context) => {
      const startedRecord = applySessionStart(record, start, context);
      if (record.isActive || startedRecord.job === record.job) return startedRecord;
      // The job was closed while the unit started it, and the driver needs the Stop button.
      const hasActiveJob = this.dependencies.stores.job.getState().job !== null;
      return hasActiveJob ? closeRecord(startedRecord) : { ...startedRecord, isActive: true };
    });
  }

  recordTelemetry(
    jobId: string,
    sessionId: string,
    summaries: readonly TelemetrySummary[],
  ): Promise<void> {
    return this.updateJob(jobId, (record, context) =>
      applyTelemetry(record, sessionId, summaries, context),
    );
  }

  recordSessionEnd(jobId: string, sessionId: string, end: SessionEnd): Promise<void> {
    return this.updateJob(jobId, (record, context) =>
      applySessionEnd(record, sessionId, end, context),
    );
  }

  private advanceJob(targetStatus: (typeof APPROACH_STATUSES)[number]): Promise<void> {
    return this.updateActiveJob((record, context, job) =>
      APPROACH_STATUSES.filter(
        (status) => isStatusBefore(job.status, status) && !isStatusBefore(targetStatus, status),
      ).reduce(
        (changedRecord, status) => applyStatusChange(changedRecord, status, context),
        record,
      ),
    );
  }

  private async updateActiveJob(
    change: (record: JobRecord, context: WriteContext, job: Job) => JobRecord,
  ): Promise<void> {
    const jobId = this.dependencies.stores.job.getState().job?.id;
    if (jobId === undefined) return;
    await this.updateJob(jobId, (record, context) =>
      record.isActive && record.job ? change(record, context, record.job) : record,
    );
  }

  private async updateJob(jobId: string, change: RecordChange): Promise<void> {
    const { outbox, records } = this.dependencies;
    const context = this.createWriteContext();
    const revision = records.getRevision();
    await records.updateRecord(jobId, (record) => change(record, context));
    if (records.getRevision() !== revision) void outbox.flushOutbox();
  }

  private createWriteContext(): WriteContext {
    const { device, stores } = this.dependencies;
    const { fix, hasRecentFix } = stores.location.getState();
    return {
      now: device.clock.getTime(),
      position: fix && hasRecentFix ? { lat: fix.lat, lng: fix.lng } : null,
      unitCapacityKwh: Number(stores.auth.getState().driver?.unit?.capacityKwh ?? Infinity),
      createUuid: () => device.createUuid(),
    };
  }
}
