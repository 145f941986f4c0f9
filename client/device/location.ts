import type { Unsubscribe } from "@/lib/emitter";
import type { Coordinate } from "@/lib/geo";

import type { PermissionStatus } from "./permission";

/** `approximate`: granted without precise location. `disabled`: location is off for the whole phone. */
export type LocationPermission = PermissionStatus | "approximate" | "disabled";

export interface LocationFix extends Coordinate {
  accuracyM: number;
  /** Degrees clockwise from north. */
  heading: number | null;
  speedMps: number | null;
  /** Epoch milliseconds of the measurement. A cached fix can be old. */
  timestamp: number;
}

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /**
   * Starts updates that continue in the background and while parked, or changes their interval.
   * iOS ignores `intervalMs`. Android rejects the call while the app is in the background.
   */
  startUpdates(intervalMs: number): Promise<void>;
  stopUpdates(): Promise<void>;
  /** The background task awaits `listener`, which keeps the process running until it settles. */
  onFix(listener: (fix: LocationFix) => Promise<void>): Unsubscribe;
}
