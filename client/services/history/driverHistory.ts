import type { DriverApi, MetricsQuery } from "@/api/driverApi";
import { hasErrorCode } from "@/api/errors";
import type { Device } from "@/device";
import { AbortedError, logFailure } from "@/lib/background";
import {
  applyJobChanges,
  getRangeChanges,
  isFinishedJob,
  type JobChanges,
} from "@/lib/history/jobList";
import type { Scheduler } from "@/lib/scheduler";
import { addTimeRange, type TimeRange } from "@/lib/timeRanges";
import type { Stores } from "@/stores";
import type { HistoryState } from "@/stores/historyStore";

import type { Persistence, StoredDocument } from "../persistence";
import { RetryingTask } from "../retryingTask";
import { fetchWeeks } from "./fetchWeeks";
import {
  addRecentItem,
  createHistoryCache,
  finishedJobSchema,
  HISTORY_FORMAT,
  type HistoryCache,
  jobActivitySchema,
  offerMetricsSchema,
} from "./historyCache";
import { getLocalJobs } from "./localJobs";

const CACHE_REVISION = 0;
const SAVE_TASK_NAME = "history.save";
const SAVE_DELAY_MS = 2000;

export interface DriverHistoryDependencies {
  api: DriverApi;
  deadlines: Scheduler;
  device: Pick<Device, "system">;
  persistence: Persistence;
  stores: Pick<Stores, "history" | "outbox">;
}

export function getOfferMetricsId({ period, date, timeZone }: MetricsQuery): string {
  return `${period} ${date} ${timeZone}`;
}

/**
 * The only writer of the history store, for one sign-in. Each request takes a revision when it
 * starts, and its response changes no job that a later revision has written.
 */
export class DriverHistory {
  private readonly document: StoredDocument<HistoryCache>;
  private readonly restoration: Promise<void>;
  private readonly saveTask: RetryingTask;
  private readonly jobRevisions = new Map<string, number>();
  private lastRevision = CACHE_REVISION;
  private lastStaleRevision = CACHE_REVISION;
  private isClosed = false;

  constructor(
    private readonly driverId: string,
    private readonly dependencies: DriverHistoryDependencies,
  ) {
    this.document = dependencies.persistence.openCache(HISTORY_FORMAT);
    this.saveTask = new RetryingTask(SAVE_TASK_NAME, dependencies.deadlines, () =>
      this.saveCache(),
    );
    this.restoration = this.restoreCache().catch((error: unknown) =>
      logFailure("Reading the history cache", error),
    );
  }

  /** Empties the store. Responses that arrive later are discarded. */
  closeHistory(): void {
    const { history } = this.dependencies.stores;
    this.isClosed = true;
    history.setState(history.getInitialState());
  }

  markStale(): void {
    this.lastStaleRevision = this.lastRevision;
    this.dependencies.stores.history.setState({ freshRanges: [] });
  }

  /** Keeps the requests that are in flight from changing the job. */
  advanceRevision(jobId: string): void {
    this.jobRevisions.set(jobId, ++this.lastRevision);
  }

  applyLocalChanges(changes: JobChanges): void {
    for (const jobId of changes.keys()) this.advanceRevision(jobId);
    this.updateState(({ jobs }) => ({ jobs: applyJobChanges(jobs, changes) }));
  }

  /** Saves without the delay that applies while the outbox has entries. */
  flushCache(): void {
    void this.saveTask.runTask();
  }

  /** Loads the newest weeks of `requestedRange`, at least one page of jobs. */
  async loadWeeks(requestedRange: TimeRange): Promise<void> {
    const { api, device } = this.dependencies;
    const revision = await this.beginRequest();
    const fetched = await fetchWeeks(api, requestedRange, device.system.getLocale().timeZone);
    this.updateState(({ jobs, loadedRanges, freshRanges }) => {
      const changes = getRangeChanges(jobs, fetched.range, fetched.jobs);
      return {
        jobs: applyJobChanges(jobs, this.acceptChanges(changes, revision)),
        loadedRanges: addTimeRange(loadedRanges, fetched.range),
        freshRanges:
          revision > this.lastStaleRevision
            ? addTimeRange(freshRanges, fetched.range)
            : freshRanges,
      };
    });
  }

  /** Removes the job if it is in progress on the server or is no longer this driver's. */
  async loadJob(jobId: string): Promise<void> {
    const revision = await this.beginRequest();
    const detail = await this.dependencies.api.getJob(jobId).catch((error: unknown) => {
      if (hasErrorCode(error, "not_found")) return null;
      throw error;
    });
    const job = detail && isFinishedJob(detail) ? finishedJobSchema.parse(detail) : null;
    this.updateState(({ jobs, activities }) => ({
      activities: job ? addRecentItem(activities, jobActivitySchema.parse(detail)) : activities,
      jobs: applyJobChanges(jobs, this.acceptChanges(new Map([[jobId, job]]), revision)),
    }));
  }

  async loadOfferMetrics(query: MetricsQuery, signal: AbortSignal): Promise<void> {
    await this.beginRequest();
    const metrics = await this.dependencies.api.getMetrics(query);
    if (signal.aborted) return;
    const item = offerMetricsSchema.parse({ ...metrics, id: getOfferMetricsId(query) });
    this.updateState(({ offerMetrics }) => ({ offerMetrics: addRecentItem(offerMetrics, item) }));
  }

  /** Resolves with the request's revision once the cache is restored. */
  private async beginRequest(): Promise<number> {
    await this.restoration;
    if (this.isClosed) throw new AbortedError(`Driver ${this.driverId} has signed out`);
    return ++this.lastRevision;
  }

  /** Returns the changes that neither a later revision nor an unsent write overrides, and records `revision` for them. */
  private acceptChanges(changes: JobChanges, revision: number): JobChanges {
    const localJobs = getLocalJobs(this.dependencies.stores.outbox.getState());
    const acceptedChanges: JobChanges = new Map();
    for (const [jobId, job] of changes) {
      if (localJobs.has(jobId) || (this.jobRevisions.get(jobId) ?? revision) > revision) continue;
      this.jobRevisions.set(jobId, revision);
      acceptedChanges.set(jobId, job);
    }
    return acceptedChanges;
  }

  private updateState(change: (state: HistoryState) => Partial<HistoryState>): void {
    const { deadlines, stores } = this.dependencies;
    if (this.isClosed) return;
    stores.history.setState(change);
    // A replay of the outbox changes many jobs. One save after it covers them all.
    if (stores.outbox.getState().entries.length === 0) this.flushCache();
    else deadlines.setDelay(SAVE_TASK_NAME, SAVE_DELAY_MS, () => this.flushCache());
  }

  private async restoreCache(): Promise<void> {
    const cache = await this.document.readValue();
    if (this.isClosed || cache?.driverId !== this.driverId) return;
    const changes = this.acceptChanges(
      new Map(cache.jobs.map((job) => [job.id, job])),
      CACHE_REVISION,
    );
    this.dependencies.stores.history.setState(({ jobs }) => ({
      jobs: applyJobChanges(jobs, changes),
      loadedRanges: cache.loadedRanges,
      activities: cache.activities,
      offerMetrics: cache.offerMetrics,
    }));
  }

  private async saveCache(): Promise<void> {
    await this.restoration;
    if (this.isClosed) return;
    const state = this.dependencies.stores.history.getState();
    await this.document.writeValue(createHistoryCache(this.driverId, state));
  }
}
