import type { DriverApi } from "@/api/driverApi";
import { ApiError } from "@/api/errors";
import type { Device } from "@/device";
import type { LocationFix } from "@/device/location";
import { logFailure } from "@/lib/background";
import type { Unsubscribe } from "@/lib/emitter";
import { getDistanceM } from "@/lib/geo";
import { isDrivingStatus, isJobInProgress } from "@/lib/jobStatus";
import type { Scheduler } from "@/lib/scheduler";
import { isInsideZone } from "@/lib/zone";
import type { Stores } from "@/stores";
import type { OfferState } from "@/stores/offerStore";
import { watchStore } from "@/stores/watchStore";

import type { JobService } from "./jobs/jobService";
import { RetryingTask } from "./retryingTask";

const ARRIVING_RADIUS_M = 200;
const ARRIVING_MAX_ACCURACY_M = 100;
const ARRIVING_MAX_FIX_AGE_MS = 30_000;
/** The server sends no offers to a driver whose fix is older. */
const RECENT_FIX_AGE_MS = 120_000;
/** Fixes arrive with jitter. Without it, a fix at 14.9 s would delay the report until 30 s. */
const REPORT_TOLERANCE_MS = 500;
const STALE_FIX_DEADLINE_KEY = "tracking.staleFix";

interface TrackingMode {
  fixIntervalMs: number;
  reportIntervalMs: number;
}

const WAITING_MODE: TrackingMode = { fixIntervalMs: 15_000, reportIntervalMs: 15_000 };
const DRIVING_MODE: TrackingMode = { fixIntervalMs: 1_000, reportIntervalMs: 5_000 };

interface Dependencies {
  api: DriverApi;
  deadlines: Scheduler;
  device: Pick<Device, "clock" | "location" | "system">;
  jobs: JobService;
  stores: Pick<
    Stores,
    "auth" | "connection" | "job" | "location" | "offer" | "permissions" | "shift" | "unit"
  >;
}

function isAcceptanceUnanswered({ phase }: OfferState): boolean {
  return phase === "accepting" || phase === "failed";
}

/** Tracks the van on shift and during a job, reports it to the server and triggers `arriving`. It needs no timer. */
export class TrackingService {
  private readonly updatesTask: RetryingTask;
  private lastReportAt = -Infinity;
  private deliveredFix: LocationFix | null = null;
  private isReporting = false;

  constructor(private readonly dependencies: Dependencies) {
    this.updatesTask = new RetryingTask("tracking.updates", dependencies.deadlines, () =>
      this.configureUpdates(),
    );
  }

  subscribeToEvents(): Unsubscribe[] {
    const { device, stores } = this.dependencies;
    const configureUpdates = (): void => void this.updatesTask.runTask();
    return [
      watchStore(stores.auth, (state) => state.status, configureUpdates),
      watchStore(stores.shift, (state) => state.isOnShift, configureUpdates),
      watchStore(stores.job, ({ job }) => isJobInProgress(job), configureUpdates),
      watchStore(
        stores.job,
        ({ job }) => job !== null && isDrivingStatus(job.status),
        configureUpdates,
      ),
      watchStore(stores.offer, isAcceptanceUnanswered, configureUpdates),
      watchStore(stores.permissions, (state) => state.location, configureUpdates),
      // Android refuses to start updates from the background, and the OS may have stopped them.
      device.system.onForegroundChange((isInForeground) => {
        if (isInForeground) configureUpdates();
      }),
      watchStore(
        stores.job,
        (state) => state.job?.status,
        () => void this.checkArriving(),
      ),
      watchStore(
        stores.auth,
        (state) => state.driver?.zone,
        () => this.publishFix(stores.location.getState().fix),
      ),
      watchStore(
        stores.connection,
        (state) => state.status,
        (status) => {
          if (status === "online") void this.reportNewestFix();
        },
      ),
    ];
  }

  /** Resolves once the fix is handled and its report, if one is due, has been sent. Never rejects. */
  async handleFix(fix: LocationFix): Promise<void> {
    const { device, stores } = this.dependencies;
    const mode = this.getMode();
    const now = device.clock.getTime();
    const previousFix = stores.location.getState().fix;
    // A previous fix in the future means that the clock was set back.
    const isOutOfOrder =
      previousFix !== null && fix.timestamp < previousFix.timestamp && previousFix.timestamp <= now;
    if (!mode || isOutOfOrder) return;
    this.publishFix(fix);
    const isReportDue =
      Math.abs(now - this.lastReportAt) >= mode.reportIntervalMs - REPORT_TOLERANCE_MS;
    await Promise.all([this.checkArriving(), isReportDue && this.reportNewestFix()]);
  }

  private getMode(): TrackingMode | null {
    const { stores } = this.dependencies;
    const { job } = stores.job.getState();
    if (stores.auth.getState().status !== "signedIn") return null;
    if (job && isDrivingStatus(job.status)) return DRIVING_MODE;
    // Android changes the interval only in the foreground, which the app may leave before the job arrives.
    if (isAcceptanceUnanswered(stores.offer.getState())) return DRIVING_MODE;
    return stores.shift.getState().isOnShift || isJobInProgress(job) ? WAITING_MODE : null;
  }

  private async configureUpdates(): Promise<void> {
    const { device, stores } = this.dependencies;
    // The OS keeps the task across restarts, and a headless start could not start it again.
    if (stores.auth.getState().status === "restoring") return;
    const mode = this.getMode();
    if (!mode) {
      this.lastReportAt = -Infinity;
      this.publishFix(null);
      return device.location.stopUpdates();
    }
    const permission = stores.permissions.getState().location;
    if (permission === "granted" || permission === "approximate")
      await device.location.startUpdates(mode.fixIntervalMs);
  }

  private publishFix(fix: LocationFix | null): void {
    const { deadlines, stores } = this.dependencies;
    const zone = stores.auth.getState().driver?.zone;
    if (!fix || !zone) {
      deadlines.clearDeadline(STALE_FIX_DEADLINE_KEY);
      return stores.location.setState(stores.location.getInitialState());
    }
    const remainingMs = RECENT_FIX_AGE_MS - this.getFixAgeMs(fix);
    deadlines.setDelay(STALE_FIX_DEADLINE_KEY, remainingMs, () =>
      stores.location.setState({ hasRecentFix: false }),
    );
    stores.location.setState({
      fix,
      isInsideZone: isInsideZone(zone, fix),
      hasRecentFix: remainingMs > 0,
    });
  }

  private async checkArriving(): Promise<void> {
    const { jobs, stores } = this.dependencies;
    const { job } = stores.job.getState();
    const { fix } = stores.location.getState();
    // A job stays `accepted` for as long as the Navigation screen has not been mounted.
    if (!fix || (job?.status !== "accepted" && job?.status !== "en_route")) return;
    const isReliable =
      fix.accuracyM <= ARRIVING_MAX_ACCURACY_M && this.getFixAgeMs(fix) <= ARRIVING_MAX_FIX_AGE_MS;
    if (!isReliable || getDistanceM(fix, job) > ARRIVING_RADIUS_M) return;
    await jobs
      .markArriving()
      .catch((error: unknown) => logFailure(`Moving job ${job.id} to "arriving"`, error));
  }

  /** A failed report is not queued: the next fix replaces it. */
  private async reportNewestFix(): Promise<void> {
    const { api, device, stores } = this.dependencies;
    const { fix, hasRecentFix } = stores.location.getState();
    if (!fix || !hasRecentFix || fix === this.deliveredFix || this.isReporting) return;
    const { linkState, soc } = stores.unit.getState();
    const unitSoc = linkState === "connected" && soc !== null ? Math.floor(soc) : undefined;
    this.isReporting = true;
    this.lastReportAt = device.clock.getTime();
    try {
      await api.reportLocation({
        lat: fix.lat,
        lng: fix.lng,
        accuracyM: fix.accuracyM,
        ageMs: this.getFixAgeMs(fix),
        unitSoc,
      });
      this.deliveredFix = fix;
    } catch (error) {
      const isExpected =
        error instanceof ApiError && (!error.isPermanent || error.code === "not_registered");
      if (!isExpected) logFailure("Reporting the location", error);
    } finally {
      this.isReporting = false;
    }
  }

  private getFixAgeMs(fix: LocationFix): number {
    return Math.max(0, Math.round(this.dependencies.device.clock.getTime() - fix.timestamp));
  }
}
