import { createStore, type StoreApi } from "zustand/vanilla";

import type { LocationPermission } from "@/device/location";
import type { PermissionStatus } from "@/device/permission";

export type PermissionKind = "location" | "bluetooth" | "notifications";

interface PermissionsState {
  location: LocationPermission;
  bluetooth: PermissionStatus;
  notifications: PermissionStatus;
  /** False if the phone has no push token or the server refused it. */
  hasPushToken: boolean;
}

export type PermissionsStore = StoreApi<PermissionsState>;

export function createPermissionsStore(): PermissionsStore {
  return createStore<PermissionsState>(() => ({
    location: "requestable",
    bluetooth: "requestable",
    notifications: "requestable",
    hasPushToken: false,
  }));
}
