import type { Unsubscribe } from "@/lib/emitter";

import type { PermissionStatus } from "./permission";

export type BluetoothState = "unknown" | "on" | "off" | "unauthorized" | "unsupported";

export interface ScanResult {
  /** Assigned by the phone's OS. It differs between phones and is not the unit's serial number. */
  deviceId: string;
  name: string | null;
  rssi: number | null;
}

export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

/** One connection with its services discovered. Its subscriptions end with it. */
export interface BleConnection {
  /** A write or a notification carries at most `mtu` - 3 bytes. */
  readonly mtu: number;
  readCharacteristic(address: CharacteristicAddress): Promise<Uint8Array>;
  writeCharacteristic(address: CharacteristicAddress, packet: Uint8Array): Promise<void>;
  monitorCharacteristic(
    address: CharacteristicAddress,
    listener: (packet: Uint8Array) => void,
  ): Unsubscribe;
  disconnect(): Promise<void>;
}

export interface BleTransport {
  /** Never shows a prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Also reports the current state. On iOS the first subscription can show the permission prompt. */
  onStateChange(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Results repeat. An error ends the scan. */
  startScan(
    serviceUuid: string,
    onResult: (result: ScanResult) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** `timeoutMs` runs natively, so it expires while JavaScript timers are paused. */
  connect(deviceId: string, timeoutMs: number): Promise<BleConnection>;
  /** Also fires after a failed `connect` and after a deliberate `disconnect`. */
  onDisconnect(deviceId: string, listener: () => void): Unsubscribe;
}
