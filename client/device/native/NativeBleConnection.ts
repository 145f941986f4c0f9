import { base64 } from "@scure/base";
import {
  type BleError,
  BleErrorCode,
  type Characteristic,
  type Device as BleDevice,
  type Subscription,
} from "react-native-ble-plx";

import { logFailure, runInBackground } from "@/lib/background";
import type { Unsubscribe } from "@/lib/emitter";
import type { SerialQueue } from "@/lib/serialQueue";

import type { BleConnection, CharacteristicAddress } from "../bluetooth";

/** A monitor ends with one of these when it is removed or its link drops. */
const MONITOR_END_CODES = [
  BleErrorCode.OperationCancelled,
  BleErrorCode.DeviceDisconnected,
  BleErrorCode.BluetoothPoweredOff,
];

function decodeValue({ value }: Characteristic): Uint8Array {
  return base64.decode(value ?? "");
}

/**
 * react-native-ble-plx addresses a link by its device id alone, so a closed connection makes no
 * native call: it would reach the next connection to the same device.
 */
export class NativeBleConnection implements BleConnection {
  readonly mtu: number;
  private readonly subscriptions = new Set<Subscription>();
  private isClosed = false;

  constructor(
    private readonly device: BleDevice,
    private readonly linkChanges: SerialQueue,
  ) {
    this.mtu = device.mtu;
    this.subscriptions.add(device.onDisconnected(() => this.markClosed()));
  }

  async readCharacteristic(address: CharacteristicAddress): Promise<Uint8Array> {
    this.assertOpen();
    return decodeValue(
      await this.device.readCharacteristicForService(
        address.serviceUuid,
        address.characteristicUuid,
      ),
    );
  }

  async writeCharacteristic(address: CharacteristicAddress, packet: Uint8Array): Promise<void> {
    this.assertOpen();
    await this.device.writeCharacteristicWithResponseForService(
      address.serviceUuid,
      address.characteristicUuid,
      base64.encode(packet),
    );
  }

  monitorCharacteristic(
    address: CharacteristicAddress,
    listener: (packet: Uint8Array) => void,
  ): Unsubscribe {
    this.assertOpen();
    const subscription = this.device.monitorCharacteristicForService(
      address.serviceUuid,
      address.characteristicUuid,
      (error, characteristic) => {
        // Removal is asynchronous, so events can follow it.
        if (!this.subscriptions.has(subscription)) return;
        if (error) this.handleMonitorError(error);
        else if (characteristic) listener(decodeValue(characteristic));
      },
    );
    this.subscriptions.add(subscription);
    return () => {
      if (this.subscriptions.delete(subscription)) subscription.remove();
    };
  }

  async disconnect(): Promise<void> {
    if (this.isClosed) return;
    this.markClosed();
    await this.linkChanges.enqueueOperation(() => this.device.cancelConnection());
  }

  /** A link that delivers no notifications is closed, so that its owner reconnects. */
  private handleMonitorError(error: BleError): void {
    if (MONITOR_END_CODES.includes(error.errorCode)) return;
    logFailure(`Monitoring device ${this.device.id}`, error);
    runInBackground(`Disconnecting device ${this.device.id}`, this.disconnect());
  }

  private markClosed(): void {
    this.isClosed = true;
    for (const subscription of this.subscriptions) subscription.remove();
    this.subscriptions.clear();
  }

  private assertOpen(): void {
    if (this.isClosed) throw new Error(`The connection to device ${this.device.id} is closed`);
  }
}
