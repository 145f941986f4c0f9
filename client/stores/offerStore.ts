import { createStore, type StoreApi } from "zustand/vanilla";

import type { Offer } from "@/api/types";

export type OfferPhase = "open" | "accepting" | "failed" | "taken";

export interface OfferState {
  offer: Offer | null;
  /** Epoch milliseconds on the phone's clock. Null while there is no offer. */
  expiresAt: number | null;
  phase: OfferPhase;
}

export type OfferStore = StoreApi<OfferState>;

export function createOfferStore(): OfferStore {
  return createStore<OfferState>(() => ({ offer: null, expiresAt: null, phase: "open" }));
}
