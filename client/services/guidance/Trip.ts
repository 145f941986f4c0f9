import type { LocationFix } from "@/device/location";
import type { DriverPosition } from "@/device/map";
import { estimateArrival } from "@/lib/arrivalEstimate";
import { logFailure, runInBackground } from "@/lib/background";
import { type Coordinate, getBearing } from "@/lib/geo";
import { getReliableHeading } from "@/lib/heading";
import { isOffRoute } from "@/lib/reroute";
import { type GuidedRoute, prepareRoute } from "@/lib/route";
import { advanceProgress, getProgressAt, type RouteProgress } from "@/lib/routeProgress";
import type { StoredDocument } from "@/services/persistence";
import type { GuidanceStatus } from "@/stores/guidanceStore";

import type { GuidanceDependencies } from "./dependencies";
import { RouteLoader } from "./RouteLoader";
import { STORED_ROUTE_FORMAT, type StoredRoute } from "./storedRoute";
import { VoiceGuide } from "./VoiceGuide";

const STALE_FIX_KEY = "guidance.staleFix";
const STALE_FIX_MS = 12_000;
// A less accurate or older fix neither advances the route nor starts a reroute.
const MAX_FIX_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 30_000;
/** Further from the route than this, the map shows the fix itself. */
const MAX_SNAP_DISTANCE_M = 30;

/** Guidance to the vehicle of one job. Fixes drive it; it needs no screen and no timer. */
export class Trip {
  private readonly loader: RouteLoader;
  private readonly voice: VoiceGuide;
  private readonly storedRoute: StoredDocument<StoredRoute>;
  private current: { route: GuidedRoute; progress: RouteProgress; isOffRoute: boolean } | null =
    null;
  private position: DriverPosition | null = null;
  private isFixStale = false;
  private isRestoring = true;
  private isStopped = false;

  constructor(
    private readonly dependencies: GuidanceDependencies,
    readonly jobId: string,
    readonly destination: Coordinate,
  ) {
    this.voice = new VoiceGuide(dependencies);
    this.storedRoute = dependencies.persistence.openCache(STORED_ROUTE_FORMAT);
    this.loader = new RouteLoader(dependencies, destination, {
      onRoute: (route) => {
        this.setRoute(route, 0);
        this.updateGuidance();
      },
      onChange: () => this.updateGuidance(),
    });
  }

  /** Starts on `route` if there is one, else on the job's stored route, else on a new one. */
  async start(route: GuidedRoute | null): Promise<void> {
    if (route !== null) this.setRoute(route, 0);
    this.handleFix();
    if (route === null) await this.restoreRoute();
    this.isRestoring = false;
    this.updateGuidance();
  }

  stop(): void {
    this.isStopped = true;
    this.loader.stop();
    this.dependencies.deadlines.clearDeadline(STALE_FIX_KEY);
  }

  removeStoredRoute(): void {
    runInBackground("Removing the stored route", this.storedRoute.removeValue());
  }

  handleFix(): void {
    this.isFixStale = false;
    this.dependencies.deadlines.setDelay(STALE_FIX_KEY, STALE_FIX_MS, () => {
      this.isFixStale = true;
      this.updateGuidance();
    });
    this.updateGuidance();
  }

  handleReconnect(): void {
    this.loader.allowRetry();
    this.updateGuidance();
  }

  private async restoreRoute(): Promise<void> {
    try {
      const stored = await this.storedRoute.readValue();
      if (stored?.jobId === this.jobId && !this.isStopped)
        this.setRoute(prepareRoute(stored.route), stored.travelledM);
    } catch (error) {
      logFailure("Restoring the route", error);
    }
  }

  private setRoute(route: GuidedRoute, travelledM: number): void {
    this.current = { route, progress: getProgressAt(route, travelledM), isOffRoute: false };
    this.saveRoute(route, travelledM);
  }

  private saveRoute(route: GuidedRoute, travelledM: number): void {
    runInBackground(
      "Storing the route",
      this.storedRoute.writeValue({ jobId: this.jobId, route: route.source, travelledM }),
    );
  }

  /** Applies the latest fix, requests a route if one is needed, and publishes the result. It is idempotent. */
  private updateGuidance(): void {
    if (this.isStopped) return;
    const { device, stores } = this.dependencies;
    const { fix } = stores.location.getState();
    const now = device.clock.getTime();
    const isUnreliable =
      fix !== null && (fix.accuracyM > MAX_FIX_ACCURACY_M || now - fix.timestamp > MAX_FIX_AGE_MS);

    if (fix !== null) {
      if (!isUnreliable) this.advanceRoute(fix);
      if (!isUnreliable || this.position === null || this.current === null)
        this.position = this.getPosition(fix);
      if (this.current === null && !this.isRestoring) this.loader.requestFirstRoute(fix);
      if (this.current?.isOffRoute && !isUnreliable) this.loader.requestReroute(fix);
    }

    const status = this.getStatus();
    if (status === "offRoute") this.voice.announceOffRoute();

    const progress = this.current?.progress ?? null;
    const origin = this.position ?? progress?.point;
    stores.guidance.setState({
      status,
      route: this.current?.route ?? null,
      progress,
      position: this.position,
      estimate: origin ? estimateArrival(origin, this.destination, progress, now) : null,
      hasWeakGps: this.isFixStale || isUnreliable,
    });
  }

  private advanceRoute(fix: LocationFix): void {
    if (this.current === null) return;
    const { route, progress: previous } = this.current;
    const progress = advanceProgress(route, previous, fix);
    this.current = {
      route,
      progress,
      isOffRoute: isOffRoute(route, progress, fix, this.destination),
    };
    if (progress.nextStepIndex !== previous.nextStepIndex)
      this.saveRoute(route, progress.travelledM);
    this.voice.announceProgress(route, progress, fix);
  }

  private getPosition(fix: LocationFix): DriverPosition {
    const progress = this.current?.progress;
    if (progress && progress.offsetM <= MAX_SNAP_DISTANCE_M)
      return { ...progress.point, heading: progress.bearing };
    const heading =
      getReliableHeading(fix) ?? this.position?.heading ?? getBearing(fix, this.destination);
    return { lat: fix.lat, lng: fix.lng, heading };
  }

  private getStatus(): GuidanceStatus {
    if (this.current === null) return this.loader.isUnavailable ? "straightLine" : "loading";
    if (!this.current.isOffRoute) return "guiding";
    return this.loader.isRequesting && !this.loader.isUnavailable ? "rerouting" : "offRoute";
  }
}
