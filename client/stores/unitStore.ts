import { createStore, type StoreApi } from "zustand/vanilla";

import type { BluetoothState, ScanResult } from "@/device/bluetooth";
import type { FaultCode } from "@/unit/messages";

/** Automatic retries leave the state at `failed` until one succeeds. */
type LinkState = "disconnected" | "connecting" | "connected" | "failed";

export type PairingErrorCode =
  | "unit_unreachable"
  | "unit_incompatible"
  | "unit_not_registered"
  | "unit_in_use"
  | "job_in_progress"
  | "server_unreachable";

export interface UnitState {
  /** `unknown` until Bluetooth permission is granted; `unauthorized` once it is denied. */
  bluetoothState: BluetoothState;
  scanState: "idle" | "scanning" | "finished" | "failed";
  /** In order of discovery, so that a row never moves while it is being tapped. */
  scanResults: ScanResult[];
  /** The unit that the server has assigned to the driver. `deviceId` is null until this phone has found it. */
  pairing: { unitId: string; deviceId: string | null } | null;
  /** The latest `pairUnit` call: in progress while `errorCode` is null, and cleared on success. */
  pairingAttempt: { deviceId: string; errorCode: PairingErrorCode | null } | null;
  linkState: LinkState;
  /** `soc` and `availableKwh` keep their last values while the link is down. */
  soc: number | null;
  availableKwh: number | null;
  isCableConnected: boolean;
  fault: FaultCode | null;
}

export type UnitStore = StoreApi<UnitState>;

export function createUnitStore(): UnitStore {
  return createStore<UnitState>(() => ({
    bluetoothState: "unknown",
    scanState: "idle",
    scanResults: [],
    pairing: null,
    pairingAttempt: null,
    linkState: "disconnected",
    soc: null,
    availableKwh: null,
    isCableConnected: false,
    fault: null,
  }));
}
