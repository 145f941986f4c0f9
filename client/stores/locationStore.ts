import { createStore, type StoreApi } from "zustand/vanilla";

import type { LocationFix } from "@/device/location";

interface LocationState {
  /** The newest fix, of any accuracy. Null while nothing is tracked. */
  fix: LocationFix | null;
  /** False while there is no fix. */
  isInsideZone: boolean;
  /** Whether `fix` is recent enough for the server to send offers. */
  hasRecentFix: boolean;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore(): LocationStore {
  return createStore<LocationState>(() => ({
    fix: null,
    isInsideZone: false,
    hasRecentFix: false,
  }));
}
