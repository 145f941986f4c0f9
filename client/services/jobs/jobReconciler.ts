import type { DriverApi } from "@/api/driverApi";
import { hasErrorCode } from "@/api/errors";
import type { Job } from "@/api/types";
import { jobSchema } from "@/api/validators";
import type { Clock } from "@/device/clock";
import type { Unsubscribe } from "@/lib/emitter";
import { hasOpenSession, isJobInProgress } from "@/lib/jobStatus";
import type { Scheduler } from "@/lib/scheduler";
import type { Stores } from "@/stores";
import { watchStore } from "@/stores/watchStore";

import { isPendingEntry, type JobRecord } from "../outbox/jobRecord";
import type { JobRecords } from "../outbox/jobRecords";
import { keepLocalMeterData, mergeServerJob } from "../outbox/mergeServerJob";
import type { OutboxService } from "../outbox/outboxService";
import { RetryingTask } from "../retryingTask";
import { closeRecord } from "./localWrites";

interface Dependencies {
  api: DriverApi;
  clock: Clock;
  deadlines: Scheduler;
  outbox: OutboxService;
  records: JobRecords;
  stores: Pick<Stores, "job" | "outbox" | "shift">;
}

/** Only a retry of the rejected session end, or the dispatcher, can close such a job on the server. */
function hasRejectedCharge(record: JobRecord | null, serverJob: Job): boolean {
  const entries = record?.entries ?? [];
  return (
    hasOpenSession(serverJob) &&
    entries.some((entry) => entry.kind === "sessionEnd" && !isPendingEntry(entry))
  );
}

/** Whether the driver has to act on a job that is active on the server and not on the phone. */
function needsDriverAction(record: JobRecord | null, serverJob: Job): boolean {
  return !record?.entries.some(isPendingEntry) && !hasRejectedCharge(record, serverJob);
}

/** Makes the phone and the server agree on which job is active. */
export class JobReconciler {
  private readonly refreshTask: RetryingTask;
  private readonly rejectedJobIds = new Set<string>();

  constructor(private readonly dependencies: Dependencies) {
    this.refreshTask = new RetryingTask("jobs.refresh", dependencies.deadlines, async () => {
      await this.refetchRejectedJobs();
      await this.refetchActiveJob();
    });
  }

  subscribeToEvents(): Unsubscribe[] {
    const { outbox, stores } = this.dependencies;
    const isIdle = (): boolean => stores.job.getState().job === null && !outbox.hasPendingEntries();
    const refreshIfIdle = (): void => {
      if (isIdle()) void this.refreshJob();
    };
    return [
      outbox.onRejected(({ jobId }) => {
        this.rejectedJobIds.add(jobId);
        void this.refreshJob();
      }),
      watchStore(stores.job, (state) => state.job?.id, refreshIfIdle),
      watchStore(stores.outbox, () => outbox.hasPendingEntries(), refreshIfIdle),
    ];
  }

  /** Never rejects: a failure is retried in the background. */
  refreshJob(): Promise<void> {
    return this.refreshTask.runTask();
  }

  /** Puts `job` on screen in place of a finished one. A job in progress is never replaced. */
  async activateJob(job: Job, unitToken: string | null): Promise<void> {
    const { records, stores } = this.dependencies;
    const shownJob = stores.job.getState().job;
    if (shownJob && shownJob.id !== job.id) {
      await records.updateRecord(shownJob.id, (record) =>
        isJobInProgress(record.job) ? record : closeRecord(record),
      );
    }
    await records.updateRecord(job.id, (record) => {
      if (stores.job.getState().job !== null || !needsDriverAction(record, job)) return record;
      return { ...record, job: keepLocalMeterData(record, job), unitToken, isActive: true };
    });
  }

  private async refetchActiveJob(): Promise<void> {
    const { api, records, stores } = this.dependencies;
    const revision = records.getRevision();
    const { job: serverJob, unitToken } = await api.getActiveJob();
    const localJob = stores.job.getState().job;
    stores.shift.setState({
      hasRejectedCharge:
        serverJob !== null && hasRejectedCharge(records.getRecord(serverJob.id), serverJob),
    });

    if (serverJob && serverJob.id === localJob?.id) {
      return records.updateRecord(serverJob.id, (record) =>
        record.isActive ? { ...mergeServerJob(record, serverJob), unitToken } : record,
      );
    }
    if (localJob && isJobInProgress(localJob)) await this.refetchJob(localJob.id);
    if (
      !serverJob ||
      isJobInProgress(stores.job.getState().job) ||
      !needsDriverAction(records.getRecord(serverJob.id), serverJob)
    )
      return;
    // The response may predate a write that ended this job.
    if (revision !== records.getRevision()) return void this.refreshJob();
    await this.activateJob(serverJob, unitToken);
  }

  private async refetchRejectedJobs(): Promise<void> {
    for (const jobId of this.rejectedJobIds) {
      if (this.dependencies.records.getRecord(jobId)) await this.refetchJob(jobId);
      this.rejectedJobIds.delete(jobId);
    }
  }

  private async refetchJob(jobId: string): Promise<void> {
    const { api, clock, records } = this.dependencies;
    try {
      const serverJob = jobSchema.parse(await api.getJob(jobId));
      await records.updateRecord(jobId, (record) => mergeServerJob(record, serverJob));
    } catch (error) {
      if (!hasErrorCode(error, "not_found")) throw error;
      // The dispatcher has deleted the job or assigned it to another driver.
      const endedAt = new Date(clock.getTime()).toISOString();
      await records.updateRecord(jobId, (record) =>
        record.job && isJobInProgress(record.job)
          ? mergeServerJob(record, {
              ...record.job,
              status: "cancelled",
              cancelReason: "dispatcher_cancelled",
              endedAt,
            })
          : record,
      );
    }
  }
}
