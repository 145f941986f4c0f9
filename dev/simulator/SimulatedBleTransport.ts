import type { BleConnection, BleTransport, BluetoothState, ScanResult } from "@/device/bluetooth";
import type { Clock } from "@/device/clock";
import type { PermissionStatus } from "@/device/permission";
import { Emitter, type Unsubscribe } from "@/lib/emitter";
import { MIN_MTU } from "@/unit/framing";
import { UNIT_SERVICE_UUID } from "@/unit/gatt";

import { SimulatedConnection } from "./SimulatedConnection";
import type { SimulatedUnit } from "./SimulatedUnit";

const ADVERTISING_INTERVAL_MS = 1000;
const NEAREST_RSSI = -52;
const RSSI_STEP = -13;

/** A phone's Bluetooth stack. `clock` stands for native timers, so it must not pause with the app's. */
export class SimulatedBleTransport implements BleTransport {
  mtu = MIN_MTU;
  /** The driver's answer to the permission prompt. */
  promptResult: PermissionStatus = "granted";
  /** While true, commands reach the unit but its responses and events are lost. */
  isDroppingNotifications = false;

  private permission: PermissionStatus = "granted";
  private isRadioOn = true;
  private isInRange = true;
  private readonly connections = new Map<string, SimulatedConnection>();
  private readonly conditionChanges = new Emitter();
  private readonly disconnects = new Emitter<string>();

  /** `units` are ordered from nearest to farthest. Each `phoneId` sees different device ids. */
  constructor(
    private readonly clock: Clock,
    readonly units: SimulatedUnit[],
    private readonly phoneId = "phone",
  ) {}

  getDeviceId(unitId: string): string {
    return `${this.phoneId}-peripheral-${unitId}`;
  }

  setRadioOn(isRadioOn: boolean): void {
    this.isRadioOn = isRadioOn;
    this.applyConditions();
  }

  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    this.applyConditions();
  }

  setPermission(permission: PermissionStatus): void {
    this.permission = permission;
    this.applyConditions();
  }

  /** Closes every connection once. Reconnecting works at once. */
  dropConnections(): void {
    for (const connection of [...this.connections.values()]) connection.close();
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === "requestable") this.setPermission(this.promptResult);
    return this.permission;
  }

  onStateChange(listener: (state: BluetoothState) => void): Unsubscribe {
    let state = this.getState();
    listener(state);
    return this.conditionChanges.subscribe(() => {
      if (state === this.getState()) return;
      state = this.getState();
      listener(state);
    });
  }

  startScan(
    serviceUuid: string,
    onResult: (result: ScanResult) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    let isScanning = true;
    let cancelTimer = (): void => {};
    const reportAdvertisements = (): void => {
      if (!isScanning) return;
      if (this.getState() !== "on")
        return onError(new Error(`Cannot scan in Bluetooth state ${this.getState()}`));
      cancelTimer = this.clock.setTimer(ADVERTISING_INTERVAL_MS, reportAdvertisements);
      if (!this.isInRange || serviceUuid !== UNIT_SERVICE_UUID) return;
      this.units.forEach(({ unitId }, index) => {
        if (isScanning)
          onResult({
            deviceId: this.getDeviceId(unitId),
            name: unitId,
            rssi: NEAREST_RSSI + index * RSSI_STEP,
          });
      });
    };
    void Promise.resolve().then(reportAdvertisements);
    return () => {
      isScanning = false;
      cancelTimer();
    };
  }

  async connect(deviceId: string, timeoutMs: number): Promise<BleConnection> {
    // Android disconnects first when the device is already connected.
    this.connections.get(deviceId)?.close();
    const unit = this.units.find(({ unitId }) => this.getDeviceId(unitId) === deviceId);
    await this.waitUntil(
      () => this.getState() !== "on" || (this.isInRange && unit !== undefined),
      timeoutMs,
    );
    if (!unit || !this.isReachable()) {
      this.disconnects.emit(deviceId);
      throw new Error(
        `Connecting to device ${deviceId} failed in Bluetooth state ${this.getState()}`,
      );
    }
    this.connections.get(deviceId)?.close();
    const connection = new SimulatedConnection(unit, this.mtu, {
      isDroppingNotifications: () => this.isDroppingNotifications,
      onClose: () => {
        this.connections.delete(deviceId);
        this.disconnects.emit(deviceId);
      },
    });
    this.connections.set(deviceId, connection);
    return connection;
  }

  onDisconnect(deviceId: string, listener: () => void): Unsubscribe {
    return this.disconnects.subscribe((disconnectedId) => {
      if (disconnectedId === deviceId) listener();
    });
  }

  private getState(): BluetoothState {
    if (this.permission !== "granted") return "unauthorized";
    return this.isRadioOn ? "on" : "off";
  }

  private isReachable(): boolean {
    return this.getState() === "on" && this.isInRange;
  }

  private applyConditions(): void {
    this.conditionChanges.emit();
    if (!this.isReachable()) this.dropConnections();
  }

  /** Resolves when `condition` holds or after `timeoutMs`, whichever is first. */
  private async waitUntil(condition: () => boolean, timeoutMs: number): Promise<void> {
    if (condition()) return;
    await new Promise<void>((resolve) => {
      const finishWaiting = (): void => {
        cancelTimer();
        unsubscribe();
        resolve();
      };
      const cancelTimer = this.clock.setTimer(timeoutMs, finishWaiting);
      const unsubscribe = this.conditionChanges.subscribe(() => {
        if (condition()) finishWaiting();
      });
    });
  }
}
