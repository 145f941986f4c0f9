import { createStore, type StoreApi } from "zustand/vanilla";

import type { DriverPosition } from "@/device/map";
import type { ArrivalEstimate } from "@/lib/arrivalEstimate";
import type { GuidedRoute } from "@/lib/route";
import type { RouteProgress } from "@/lib/routeProgress";

/**
 * `idle`: no job is on its way to a vehicle. `loading`: waiting for a fix or the first route.
 * `straightLine`: the first route is slow or failed. `rerouting`: a replacement route is requested.
 * `offRoute`: the driver has left the route and no replacement is available.
 */
export type GuidanceStatus =
  "idle" | "loading" | "straightLine" | "guiding" | "rerouting" | "offRoute";

export interface GuidanceState {
  status: GuidanceStatus;
  /** Its identity changes only when a new route arrives. */
  route: GuidedRoute | null;
  progress: RouteProgress | null;
  /** The last fix, snapped to the route while the driver is on it. */
  position: DriverPosition | null;
  /** By road if there is a route, otherwise from the straight-line distance. */
  estimate: ArrivalEstimate | null;
  /** The last fix is inaccurate or old. */
  hasWeakGps: boolean;
  /** The route of the latest offer, once it has loaded. */
  offerPreview: { jobId: string; route: GuidedRoute } | null;
}

export type GuidanceStore = StoreApi<GuidanceState>;

export const IDLE_GUIDANCE = {
  status: "idle",
  route: null,
  progress: null,
  position: null,
  estimate: null,
  hasWeakGps: false,
} as const satisfies Partial<GuidanceState>;

export function createGuidanceStore(): GuidanceStore {
  return createStore<GuidanceState>(() => ({ ...IDLE_GUIDANCE, offerPreview: null }));
}
