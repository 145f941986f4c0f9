import type { BleConnection, CharacteristicAddress } from "@/device/bluetooth";
import { Emitter, type Unsubscribe } from "@/lib/emitter";
import { getMaxPacketBytes } from "@/unit/framing";
import { COMMAND_CHARACTERISTIC, INFO_CHARACTERISTIC, MESSAGE_CHARACTERISTIC } from "@/unit/gatt";

import type { PeripheralLink } from "./PeripheralLink";
import type { SimulatedUnit } from "./SimulatedUnit";

interface ConnectionOptions {
  isDroppingNotifications(): boolean;
  onClose(): void;
}

/** One connection to a simulated unit. Packets in flight and subscriptions are lost when it closes. */
export class SimulatedConnection implements BleConnection {
  private readonly notifications = new Emitter<Uint8Array>();
  private readonly link: PeripheralLink;
  private isOpen = true;

  constructor(
    private readonly unit: SimulatedUnit,
    readonly mtu: number,
    private readonly options: ConnectionOptions,
  ) {
    this.link = unit.openLink(mtu, (packet) => {
      if (options.isDroppingNotifications()) return;
      void Promise.resolve().then(() => {
        if (this.isOpen) this.notifications.emit(packet);
      });
    });
  }

  async readCharacteristic(address: CharacteristicAddress): Promise<Uint8Array> {
    this.checkAccess(address, INFO_CHARACTERISTIC);
    return this.unit.readInfo();
  }

  async writeCharacteristic(address: CharacteristicAddress, packet: Uint8Array): Promise<void> {
    this.checkAccess(address, COMMAND_CHARACTERISTIC);
    if (packet.length > getMaxPacketBytes(this.mtu)) {
      throw new Error(`Packet of ${packet.length} bytes does not fit MTU ${this.mtu}`);
    }
    this.link.receivePacket(packet);
  }

  monitorCharacteristic(
    address: CharacteristicAddress,
    listener: (packet: Uint8Array) => void,
  ): Unsubscribe {
    this.checkAccess(address, MESSAGE_CHARACTERISTIC);
    return this.notifications.subscribe(listener);
  }

  async disconnect(): Promise<void> {
    this.close();
  }

  close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.unit.closeLink(this.link);
    this.options.onClose();
  }

  private checkAccess(address: CharacteristicAddress, expected: CharacteristicAddress): void {
    if (!this.isOpen) throw new Error(`Unit ${this.unit.unitId} is not connected`);
    if (
      address.serviceUuid !== expected.serviceUuid ||
      address.characteristicUuid !== expected.characteristicUuid
    ) {
      throw new Error(
        `Characteristic ${address.characteristicUuid} does not support this operation`,
      );
    }
  }
}
