import { createStore, type StoreApi } from "zustand/vanilla";

import type { ConnectionStatus } from "@/api/realtimeClient";

interface ConnectionState {
  status: ConnectionStatus;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({ status: "connecting" }));
}
