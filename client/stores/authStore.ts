import { createStore, type StoreApi } from "zustand/vanilla";

import type { Driver } from "@/api/types";

export type SignOutReason = "expired" | "not_registered";

interface AuthState {
  status: "restoring" | "signedOut" | "signedIn";
  /** Set exactly while `status` is "signedIn". */
  driver: Driver | null;
  /** Why the app signed the driver out. Null after a voluntary sign-out. */
  signOutReason: SignOutReason | null;
  /** Set while a forced sign-out waits for a charge to finish or for the outbox to drain. */
  pendingSignOutReason: SignOutReason | null;
}

export type AuthStore = StoreApi<AuthState>;

export function createAuthStore(): AuthStore {
  return createStore<AuthState>(() => ({
    status: "restoring",
    driver: null,
    signOutReason: null,
    pendingSignOutReason: null,
  }));
}
