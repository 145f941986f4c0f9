import type { QueryClient, QueryFunction, QueryKey } from "@tanstack/query-core";

import type { MetricsQuery } from "@/api/driverApi";
import type { RealtimeClient } from "@/api/realtimeClient";
import type { RealtimeMessage } from "@/api/types";
import { AbortedError } from "@/lib/background";
import type { Unsubscribe } from "@/lib/emitter";
import { type FinishedJob, isFinishedJob, type JobChanges } from "@/lib/history/jobList";
import { isFinalStatus } from "@/lib/jobStatus";
import { ALL_TIME, type TimeRange } from "@/lib/timeRanges";
import type { Stores } from "@/stores";
import { watchStore } from "@/stores/watchStore";

import type { OutboxService } from "../outbox/outboxService";
import { RetryingTask } from "../retryingTask";
import { DriverHistory, type DriverHistoryDependencies } from "./driverHistory";
import { getLocalJobs } from "./localJobs";

const RELOAD_TASK_NAME = "history.reload";
const RELOAD_DELAY_MS = 5_000;
const HISTORY_KEY = ["history"];
const OFFER_METRICS_KEY = [...HISTORY_KEY, "offerMetrics"];

interface Dependencies extends DriverHistoryDependencies {
  outbox: OutboxService;
  queryClient: QueryClient;
  realtime: RealtimeClient;
  stores: Pick<Stores, "auth" | "connection" | "history" | "job" | "outbox">;
}

/** A query that holds only the status of a request. The data goes to the history store. */
export interface HistoryQuery {
  queryKey: QueryKey;
  queryFn: QueryFunction<null>;
  gcTime: number;
}

/** Decides when the history is fetched, and adds the jobs that end on this phone. */
export class HistoryService {
  private readonly changedJobIds = new Set<string>();
  private readonly refetchTask: RetryingTask;
  private readonly reloadTask: RetryingTask;
  private history: DriverHistory | null = null;
  private localJobs = new Map<string, FinishedJob>();

  constructor(private readonly dependencies: Dependencies) {
    this.refetchTask = new RetryingTask("history.refetch", dependencies.deadlines, () =>
      this.refetchChangedJobs(),
    );
    this.reloadTask = new RetryingTask(RELOAD_TASK_NAME, dependencies.deadlines, async () => {
      if (this.isStale()) await this.history?.loadWeeks(ALL_TIME);
    });
  }

  subscribeToEvents(): Unsubscribe[] {
    const { device, outbox, realtime, stores } = this.dependencies;
    // Some networks block WebSockets. Other events then replace the socket's messages.
    const isSocketDown = (): boolean => stores.connection.getState().status !== "online";
    return [
      watchStore(
        stores.auth,
        (state) => state.driver?.id,
        (driverId) => this.switchDriver(driverId),
      ),
      stores.outbox.subscribe(() => this.applyOutbox()),
      // A meter record can change a listed job that is not a finished job of the outbox.
      outbox.onDelivered(({ kind, jobId }) => {
        if (kind === "sessionEnd" && this.isListed(jobId)) this.refetchJob(jobId);
      }),
      realtime.onMessage((message) => this.handleMessage(message)),
      stores.job.subscribe(({ job }, { job: previousJob }) => {
        if (!previousJob || previousJob.id === job?.id) return;
        // A closed job's record is removed on delivery, and the cache is then its only copy.
        this.history?.flushCache();
        if (isSocketDown()) this.refetchJob(previousJob.id);
      }),
      device.system.onForegroundChange((isInForeground) => {
        if (isInForeground && isSocketDown()) void this.refreshHistory();
      }),
    ];
  }

  /** Refetches the newest weeks and whatever is on screen. Never rejects: each query holds its error. */
  async refreshHistory(): Promise<void> {
    const { deadlines, queryClient } = this.dependencies;
    if (!this.history) return;
    this.history.markStale();
    await queryClient.cancelQueries({ queryKey: HISTORY_KEY });
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: HISTORY_KEY }),
      queryClient.prefetchQuery(this.getWeeksQuery(ALL_TIME)),
    ]);
    if (this.isStale())
      deadlines.setDelay(RELOAD_TASK_NAME, RELOAD_DELAY_MS, () => void this.reloadTask.runTask());
  }

  getWeeksQuery(range: TimeRange): HistoryQuery {
    return this.createQuery([...HISTORY_KEY, "weeks", range], (history) =>
      history.loadWeeks(range),
    );
  }

  getJobQuery(jobId: string): HistoryQuery {
    return this.createQuery([...HISTORY_KEY, "job", jobId], (history) => history.loadJob(jobId));
  }

  getOfferMetricsQuery(query: MetricsQuery): HistoryQuery {
    return this.createQuery([...OFFER_METRICS_KEY, query], (history, signal) =>
      history.loadOfferMetrics(query, signal),
    );
  }

  private createQuery(
    queryKey: QueryKey,
    loadData: (history: DriverHistory, signal: AbortSignal) => Promise<void>,
  ): HistoryQuery {
    const queryFn: QueryFunction<null> = async ({ signal }) => {
      if (!this.history) throw new AbortedError("No driver is signed in to own the history");
      await loadData(this.history, signal);
      return null;
    };
    // The query has no data to collect, and a finite `gcTime` would start a timer.
    return { queryKey, queryFn, gcTime: Infinity };
  }

  private switchDriver(driverId: string | undefined): void {
    this.history?.closeHistory();
    this.changedJobIds.clear();
    this.localJobs.clear();
    this.history = driverId ? new DriverHistory(driverId, this.dependencies) : null;
    this.applyOutbox();
  }

  /** A job that leaves the outbox keeps its local state until the server's replaces it, so no total dips. */
  private applyOutbox(): void {
    if (!this.history) return;
    const outbox = this.dependencies.stores.outbox.getState();
    const previousJobs = this.localJobs;
    this.localJobs = getLocalJobs(outbox);

    const changes: JobChanges = new Map(
      [...this.localJobs].filter(([jobId, job]) => job !== previousJobs.get(jobId)),
    );
    for (const [jobId, previousJob] of previousJobs) {
      if (this.localJobs.has(jobId)) continue;
      const job = outbox.unsyncedJobs[jobId] ?? previousJob;
      if (job !== previousJob) changes.set(jobId, isFinishedJob(job) ? job : null);
      this.history.advanceRevision(jobId);
      this.refetchJob(jobId);
    }
    if (changes.size > 0) this.history.applyLocalChanges(changes);
  }

  private handleMessage(message: RealtimeMessage): void {
    const { queryClient } = this.dependencies;
    if (message.type === "ready" || message.type === "resync") void this.refreshHistory();
    if (message.type === "offer_closed")
      void queryClient.invalidateQueries({ queryKey: OFFER_METRICS_KEY });
    if (message.type !== "job_changed") return;
    if (this.isListed(message.jobId) || isFinalStatus(message.status))
      this.refetchJob(message.jobId);
  }

  private isListed(jobId: string): boolean {
    return this.dependencies.stores.history.getState().jobs.some((job) => job.id === jobId);
  }

  /** Whether the store shows totals that no request has confirmed since the last refresh began. */
  private isStale(): boolean {
    const { freshRanges, loadedRanges } = this.dependencies.stores.history.getState();
    return loadedRanges.length > 0 && freshRanges.length === 0;
  }

  /** A local job is skipped here and refetched when it leaves the outbox. */
  private refetchJob(jobId: string): void {
    if (!this.history || this.localJobs.has(jobId)) return;
    this.changedJobIds.add(jobId);
    void this.refetchTask.runTask();
  }

  private async refetchChangedJobs(): Promise<void> {
    for (const jobId of this.changedJobIds) {
      const { history } = this;
      // Deleted first, so that a change during the request causes another request.
      this.changedJobIds.delete(jobId);
      try {
        await history?.loadJob(jobId);
      } catch (error) {
        if (history === this.history) this.changedJobIds.add(jobId);
        throw error;
      }
    }
  }
}
