import type { Clock } from "@/device/clock";
import type { LocationFix, LocationPermission, LocationProvider } from "@/device/location";
import type { Unsubscribe } from "@/lib/emitter";
import type { Coordinate } from "@/lib/geo";

import { FakePermission } from "./FakePermission";

type FixListener = (fix: LocationFix) => Promise<void>;

const DEFAULT_ACCURACY_M = 5;

/** Delivers a fix when `emitFix` is called, if the app has started updates. It has no timer. */
export class SimulatedLocation
  extends FakePermission<LocationPermission>
  implements LocationProvider
{
  /** The interval that the app requested, or null while updates are stopped. */
  intervalMs: number | null = null;
  private readonly listeners = new Set<FixListener>();

  constructor(private readonly clock: Clock) {
    super();
  }

  async startUpdates(intervalMs: number): Promise<void> {
    if (!this.isPermitted()) throw new Error(`Location permission is "${this.permission}"`);
    this.intervalMs = intervalMs;
  }

  async stopUpdates(): Promise<void> {
    this.intervalMs = null;
  }

  onFix(listener: FixListener): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Resolves once the listeners have settled, as the background task does. */
  async emitFix(values: Coordinate & Partial<LocationFix>): Promise<void> {
    if (this.intervalMs === null || !this.isPermitted()) return;
    const fix = {
      accuracyM: DEFAULT_ACCURACY_M,
      heading: null,
      speedMps: 0,
      timestamp: this.clock.getTime(),
      ...values,
    };
    await Promise.all([...this.listeners].map((listener) => listener(fix)));
  }

  private isPermitted(): boolean {
    return this.permission === "granted" || this.permission === "approximate";
  }
}
