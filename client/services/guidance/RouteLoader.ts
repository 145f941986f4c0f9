import type { LocationFix } from "@/device/location";
import { runInBackground } from "@/lib/background";
import type { Coordinate } from "@/lib/geo";
import { isRerouteAllowed, type RouteRequest } from "@/lib/reroute";
import type { GuidedRoute } from "@/lib/route";
import { getBackoffMs } from "@/lib/scheduler";

import type { GuidanceDependencies } from "./dependencies";
import { fetchRoute } from "./fetchRoute";

const SLOW_ROUTE_KEY = "guidance.slowRoute";
const RETRY_KEY = "guidance.retry";
const SLOW_ROUTE_MS = 4_000;
const MIN_RETRY_DELAY_MS = 5_000;

interface RouteListener {
  onRoute(route: GuidedRoute): void;
  /** A request became slow, failed, or may be retried. */
  onChange(): void;
}

/** Requests routes to one destination, one at a time and within the rate limits. */
export class RouteLoader {
  isRequesting = false;
  /** Whether the last request was slow or failed. */
  isUnavailable = false;
  private lastRequest: RouteRequest | null = null;
  private failureCount = 0;
  private isBackingOff = false;
  private isStopped = false;

  constructor(
    private readonly dependencies: Pick<GuidanceDependencies, "api" | "deadlines" | "device">,
    private readonly destination: Coordinate,
    private readonly listener: RouteListener,
  ) {}

  /** For a driver with no route. Failures are retried with a backoff, also while parked. */
  requestFirstRoute(fix: LocationFix): void {
    if (!this.isBackingOff) this.startRequest(fix);
  }

  /** For a driver who has left the route. */
  requestReroute(fix: LocationFix): void {
    const requestedAt = this.dependencies.device.clock.getTime();
    if (isRerouteAllowed(this.lastRequest, { origin: fix, requestedAt })) this.startRequest(fix);
  }

  /** Lifts the limits after a failure. Call it when the connection returns. */
  allowRetry(): void {
    if (this.failureCount === 0) return;
    this.dependencies.deadlines.clearDeadline(RETRY_KEY);
    this.isBackingOff = false;
    this.lastRequest = null;
  }

  stop(): void {
    this.isStopped = true;
    this.dependencies.deadlines.clearDeadline(SLOW_ROUTE_KEY);
    this.dependencies.deadlines.clearDeadline(RETRY_KEY);
  }

  private startRequest(fix: LocationFix): void {
    if (!this.isRequesting) runInBackground("Requesting a route", this.sendRequest(fix));
  }

  private async sendRequest(fix: LocationFix): Promise<void> {
    const { api, deadlines, device } = this.dependencies;
    this.isRequesting = true;
    this.lastRequest = { origin: fix, requestedAt: device.clock.getTime() };
    deadlines.setDelay(SLOW_ROUTE_KEY, SLOW_ROUTE_MS, () => {
      this.isUnavailable = true;
      this.listener.onChange();
    });

    const route = await fetchRoute(api, fix, this.destination);
    if (this.isStopped) return;
    deadlines.clearDeadline(SLOW_ROUTE_KEY);
    this.isRequesting = false;
    this.isUnavailable = route === null;
    if (route === null) {
      this.startBackoff();
      this.listener.onChange();
    } else {
      this.failureCount = 0;
      this.listener.onRoute(route);
    }
  }

  private startBackoff(): void {
    this.failureCount += 1;
    this.isBackingOff = true;
    const delayMs = Math.max(MIN_RETRY_DELAY_MS, getBackoffMs(this.failureCount));
    this.dependencies.deadlines.setDelay(RETRY_KEY, delayMs, () => {
      this.isBackingOff = false;
      this.listener.onChange();
    });
  }
}
