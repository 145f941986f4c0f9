import type { DriverApi } from "@/api/driverApi";
import { ApiError } from "@/api/errors";
import type { Job } from "@/api/types";
import type { Clock } from "@/device/clock";
import { Emitter } from "@/lib/emitter";
import type { Scheduler } from "@/lib/scheduler";
import type { OutboxEntry } from "@/stores/outboxStore";

import { RetryingTask } from "../retryingTask";
import { isMeterEntry, isPendingEntry } from "./jobRecord";
import type { JobRecords } from "./jobRecords";
import { mergeServerJob } from "./mergeServerJob";

interface Dependencies {
  api: DriverApi;
  clock: Clock;
  deadlines: Scheduler;
  records: JobRecords;
}

/** Summaries that were appended to `sentEntry` during its request stay queued. */
function removeSentEntry(entries: OutboxEntry[], sentEntry: OutboxEntry): OutboxEntry[] {
  return entries.flatMap((entry) => {
    if (entry.id !== sentEntry.id) return [entry];
    if (entry.kind !== "telemetry" || sentEntry.kind !== "telemetry") return [];
    const summaries = entry.body.summaries.slice(sentEntry.body.summaries.length);
    return summaries.length > 0 ? [{ ...entry, body: { summaries } }] : [];
  });
}

/** Whether the driver may remove `entry`. A meter reading is never removed unsent. */
export function isDismissibleEntry(entry: OutboxEntry): boolean {
  return !isPendingEntry(entry) && !isMeterEntry(entry);
}

/** Sends queued writes at least once, in order per job. The server applies each of them once. */
export class OutboxService {
  private readonly flushTask: RetryingTask;
  private readonly deliveries = new Emitter<OutboxEntry>();
  private readonly rejections = new Emitter<OutboxEntry>();

  /** Fires after the server has stored an entry and the entry has left the queue. */
  readonly onDelivered = this.deliveries.subscribe;
  readonly onRejected = this.rejections.subscribe;

  constructor(private readonly dependencies: Dependencies) {
    this.flushTask = new RetryingTask("outbox.flush", dependencies.deadlines, () =>
      this.sendAllEntries().finally(() => dependencies.records.finishBatch()),
    );
  }

  /** Sends the pending entries now. Never rejects: a failure is retried with backoff, without limit. */
  flushOutbox(): Promise<void> {
    return this.flushTask.runTask();
  }

  waitUntilIdle(): Promise<void> {
    return this.flushTask.waitUntilIdle();
  }

  hasPendingEntries(): boolean {
    return this.dependencies.records
      .listRecords()
      .some((record) => record.entries.some(isPendingEntry));
  }

  /** Retries every rejected entry of the entry's job, in order, because one rejection can cause the next. */
  async retryEntry(entryId: string): Promise<void> {
    await this.updateEntriesOfJob(entryId, (entries) =>
      entries.map((entry) => ({ ...entry, rejection: null })),
    );
    await this.flushOutbox();
  }

  /** Removes the entry if `isDismissibleEntry` allows it. */
  dismissEntry(entryId: string): Promise<void> {
    return this.updateEntriesOfJob(entryId, (entries) =>
      entries.filter((entry) => entry.id !== entryId || !isDismissibleEntry(entry)),
    );
  }

  private async updateEntriesOfJob(
    entryId: string,
    change: (entries: OutboxEntry[]) => OutboxEntry[],
  ): Promise<void> {
    const { records } = this.dependencies;
    const owner = records
      .listRecords()
      .find((record) => record.entries.some((entry) => entry.id === entryId));
    if (owner)
      await records.updateRecord(owner.jobId, (record) => ({
        ...record,
        entries: change(record.entries),
      }));
  }

  private async sendAllEntries(): Promise<void> {
    let serverError: ApiError | null = null;
    for (const { jobId } of this.dependencies.records.listRecords()) {
      try {
        await this.sendEntriesOfJob(jobId);
      } catch (error) {
        // A 500 can be specific to one write. Every other failure would hit the next job too.
        if (!(error instanceof ApiError && error.status === 500)) throw error;
        serverError = error;
      }
    }
    if (serverError) throw serverError;
  }

  private async sendEntriesOfJob(jobId: string): Promise<void> {
    const findNextEntry = (): OutboxEntry | undefined =>
      this.dependencies.records.getRecord(jobId)?.entries.find(isPendingEntry);
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      try {
        await this.markDelivered(entry, await this.sendEntry(entry));
      } catch (error) {
        if (!(error instanceof ApiError && error.isPermanent)) throw error;
        await this.markRejected(entry, error);
      }
    }
  }

  private async sendEntry(entry: OutboxEntry): Promise<Job | null> {
    const { api, clock } = this.dependencies;
    // The difference of two phone times is right even if the phone's clock is wrong.
    const getAgeMs = (instant: string): number =>
      Math.max(0, Math.round(clock.getTime() - Date.parse(instant)));
    switch (entry.kind) {
      case "status":
        return api.changeJobStatus(entry.jobId, { ...entry.body, ageMs: getAgeMs(entry.body.at) });
      case "sessionStart":
        return api.startSession({ ...entry.body, ageMs: getAgeMs(entry.body.startedAt) });
      case "sessionEnd":
        return api.endSession(entry.sessionId, {
          ...entry.body,
          ageMs: getAgeMs(entry.body.endedAt),
        });
      case "telemetry":
        await api.uploadTelemetry(entry.sessionId, entry.body);
        return null;
    }
  }

  private async markDelivered(entry: OutboxEntry, serverJob: Job | null): Promise<void> {
    await this.dependencies.records.updateRecord(
      entry.jobId,
      (record) => {
        const remainder = { ...record, entries: removeSentEntry(record.entries, entry) };
        return serverJob ? mergeServerJob(remainder, serverJob) : remainder;
      },
      { isBatched: true },
    );
    this.deliveries.emit(entry);
  }

  private async markRejected(
    rejectedEntry: OutboxEntry,
    { code, detail }: ApiError,
  ): Promise<void> {
    await this.updateEntriesOfJob(rejectedEntry.id, (entries) =>
      entries.map((entry) =>
        entry.id === rejectedEntry.id ? { ...entry, rejection: { code, detail } } : entry,
      ),
    );
    this.rejections.emit(rejectedEntry);
  }
}
