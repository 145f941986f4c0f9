import { replaceEqualDeep } from "@tanstack/query-core";

import { AbortedError } from "@/lib/background";
import { Emitter } from "@/lib/emitter";
import type { Scheduler } from "@/lib/scheduler";
import { SerialQueue } from "@/lib/serialQueue";
import type { Clock } from "@/device/clock";
import type { Stores } from "@/stores";
import type { OutboxState } from "@/stores/outboxStore";

import type { Persistence } from "../persistence";
import { RetryingTask } from "../retryingTask";
import { getJobRecordFormat, JOB_RECORD_PREFIX, type JobRecord } from "./jobRecord";

/** Rebuilding the outbox store costs its length, so a long replay does it once per 5% of the queue. */
const PUBLISH_FRACTION = 0.05;

interface Dependencies {
  clock: Clock;
  deadlines: Scheduler;
  persistence: Persistence;
  stores: Pick<Stores, "job" | "outbox">;
}

interface DriverRecords {
  driverId: string;
  records: Map<string, JobRecord>;
  /** Stored records that have not been read yet. They must not be overwritten. */
  unreadJobIds: Set<string>;
}

/** The only writer of job records, the job store and the outbox store. A store changes after the storage write. */
export class JobRecords {
  private readonly queue = new SerialQueue();
  private readonly loads = new Emitter();
  private readonly readTask: RetryingTask;
  private loaded: DriverRecords | null = null;
  private changeCount = 0;
  private unpublishedChangeCount = 0;

  /** Fires after stored records were read, which a storage failure can delay beyond `loadRecords`. */
  readonly onLoaded = this.loads.subscribe;

  constructor(private readonly dependencies: Dependencies) {
    this.readTask = new RetryingTask("records.read", dependencies.deadlines, () =>
      this.queue.enqueueOperation(() => this.readUnreadRecords()),
    );
  }

  /** Increases with every change. A response is stale if this changed during its request. */
  getRevision(): number {
    return this.changeCount;
  }

  async loadRecords(driverId: string): Promise<void> {
    const names = await this.dependencies.persistence.listRecordNames(driverId);
    const jobIds = names
      .filter((name) => name.startsWith(JOB_RECORD_PREFIX))
      .map((name) => name.slice(JOB_RECORD_PREFIX.length));
    this.loaded = { driverId, records: new Map(), unreadJobIds: new Set(jobIds) };
    await this.readTask.runTask();
  }

  /** Empties the stores. The stored records stay for the driver's next sign-in. */
  unloadRecords(): void {
    this.loaded = null;
    this.publishRecords();
  }

  /** Returns the records, oldest first. */
  listRecords(): JobRecord[] {
    return [...(this.loaded?.records.values() ?? [])].sort(
      (first, second) => first.createdAt - second.createdAt,
    );
  }

  getRecord(jobId: string): JobRecord | null {
    return this.loaded?.records.get(jobId) ?? null;
  }

  /**
   * Stores the result of `change`, which gets the current record or an empty one. Changes run one at
   * a time. A record that is inactive and has no entries is removed. Rejects, with nothing changed,
   * if the storage write fails. With `isBatched` the outbox store may lag until `finishBatch`.
   */
  updateRecord(
    jobId: string,
    change: (record: JobRecord) => JobRecord,
    { isBatched = false } = {},
  ): Promise<void> {
    const { loaded } = this;
    const { clock, persistence, stores } = this.dependencies;
    return this.queue.enqueueOperation(async () => {
      if (!loaded) throw new AbortedError(`No driver is signed in to own job ${jobId}`);
      if (loaded.unreadJobIds.has(jobId)) await this.readRecord(loaded, jobId);
      const record = loaded.records.get(jobId) ?? {
        jobId,
        createdAt: clock.getTime(),
        job: null,
        unitToken: null,
        isActive: false,
        deferredEnd: null,
        entries: [],
      };
      const changedRecord = replaceEqualDeep(record, change(record));
      if (changedRecord === record) return;
      const document = persistence.openRecord(getJobRecordFormat(jobId), loaded.driverId);
      if (changedRecord.isActive || changedRecord.entries.length > 0) {
        await document.writeValue(changedRecord);
        loaded.records.set(jobId, changedRecord);
      } else {
        await document.removeValue();
        loaded.records.delete(jobId);
      }
      this.changeCount += 1;
      this.unpublishedChangeCount += 1;
      const batchSize = stores.outbox.getState().entries.length * PUBLISH_FRACTION;
      if (!isBatched || record.isActive || this.unpublishedChangeCount >= batchSize)
        this.publishRecords();
    });
  }

  finishBatch(): void {
    if (this.unpublishedChangeCount > 0) this.publishRecords();
  }

  /** One record that fails to read does not keep the others from loading. */
  private async readUnreadRecords(): Promise<void> {
    const { loaded } = this;
    if (!loaded) return;
    const results = await Promise.allSettled(
      [...loaded.unreadJobIds].map((jobId) => this.readRecord(loaded, jobId)),
    );
    this.publishRecords();
    this.loads.emit();
    const failure = results.find((result) => result.status === "rejected");
    if (failure) throw failure.reason;
  }

  private async readRecord(loaded: DriverRecords, jobId: string): Promise<void> {
    const record = await this.dependencies.persistence
      .openRecord(getJobRecordFormat(jobId), loaded.driverId)
      .readValue();
    if (record) loaded.records.set(jobId, record);
    loaded.unreadJobIds.delete(jobId);
  }

  private publishRecords(): void {
    const { stores } = this.dependencies;
    const records = this.listRecords();
    const outboxState: OutboxState = { entries: [], unsyncedJobs: {} };
    for (const { job, entries } of records) {
      outboxState.entries.push(...entries);
      if (job && entries.length > 0) outboxState.unsyncedJobs[job.id] = job;
    }
    const activeRecord = records.find((record) => record.isActive);
    this.changeCount += 1;
    this.unpublishedChangeCount = 0;
    stores.outbox.setState(outboxState);
    stores.job.setState({
      job: activeRecord?.job ?? null,
      unitToken: activeRecord?.unitToken ?? null,
    });
  }
}
