import { createStore, type StoreApi } from "zustand/vanilla";

import type { ApiError } from "@/api/errors";

export type ShiftBlocker = "no_unit" | "location";

interface ShiftState {
  isOnShift: boolean;
  isChanging: boolean;
  /** The prerequisite that the last start attempt lacked. It clears once it is met. */
  blocker: ShiftBlocker | null;
  /** Why the last start or end attempt failed. */
  error: ApiError | null;
  /** The server rejected a session end and still counts its job as active, so it sends no offers. */
  hasRejectedCharge: boolean;
}

export type ShiftStore = StoreApi<ShiftState>;

export function createShiftStore(): ShiftStore {
  return createStore<ShiftState>(() => ({
    isOnShift: false,
    isChanging: false,
    blocker: null,
    error: null,
    hasRejectedCharge: false,
  }));
}
