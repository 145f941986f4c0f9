import type { Device } from "@/device";
import type { BleConnection, BleTransport } from "@/device/bluetooth";
import type { Clock } from "@/device/clock";
import type { Network } from "@/device/network";
import type { KeyValueStorage } from "@/device/storage";
import { createServices, type Services } from "@/services/createServices";
import { Reassembler } from "@/unit/framing";
import { commandSchema, decodeMessage } from "@/unit/messages";

import type { ActiveFaults } from "./ActiveFaults";
import type { Fault, FaultName } from "./plan";
import type { Trace } from "./Trace";

const MAX_STORAGE_DELAY_MS = 2500;

interface AppProcessOptions {
  apiUrl: string;
  /** Stands for native code, whose timers never pause. */
  clock: Clock;
  device: Device;
  faults: ActiveFaults;
  trace: Trace;
  onKill(fault: Fault): void;
}

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

/** One launch of the app. After its kill, no storage call, request or unit command of it takes effect. */
export class AppProcess {
  readonly services: Services;
  isKilled = false;

  constructor(private readonly options: AppProcessOptions) {
    const { apiUrl, device } = options;
    this.services = createServices(
      {
        ...device,
        bluetooth: this.wrapBluetooth(device.bluetooth),
        network: this.wrapNetwork(device.network),
        secureStorage: this.wrapStorage(device.secureStorage),
        storage: {
          ...this.wrapStorage(device.storage),
          getAllKeys: () => this.callStorage("list keys", () => device.storage.getAllKeys()),
        },
      },
      { apiUrl },
    );
  }

  killProcess(fault: Fault): void {
    this.isKilled = true;
    this.services.stop();
    this.options.onKill(fault);
  }

  /** If the fault `name` applies, kills the process just before or just after `operation` takes effect. */
  private runOperation<Result>(
    name: FaultName,
    description: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    if (this.isKilled) return waitForever();
    const fault = this.options.faults.matchOperation(name, description);
    if (!fault) return operation();
    this.options.faults.removeFault(name);
    if (fault.isApplied) void Promise.allSettled([operation()]);
    this.killProcess(fault);
    return waitForever();
  }

  private async callStorage<Result>(
    description: string,
    call: () => Promise<Result>,
  ): Promise<Result> {
    const { clock, faults } = this.options;
    const delay = faults.matchOperation("slow_storage", description);
    if (delay) {
      const delayMs = delay.durationMs % MAX_STORAGE_DELAY_MS;
      await new Promise<void>((resolve) => clock.setTimer(delayMs, resolve));
    }
    if (faults.matchOperation("storage_failure", description))
      throw new Error("Injected storage_failure");
    return call();
  }

  private wrapStorage(storage: Device["secureStorage"]): Omit<KeyValueStorage, "getAllKeys"> {
    const writeItem = (description: string, write: () => Promise<void>): Promise<void> =>
      this.callStorage(description, () =>
        this.runOperation("restart_in_storage_write", description, write),
      );
    return {
      getItem: (key) => this.callStorage(`read ${key}`, () => storage.getItem(key)),
      setItem: (key, value) => writeItem(`write ${key}`, () => storage.setItem(key, value)),
      removeItem: (key) => writeItem(`remove ${key}`, () => storage.removeItem(key)),
    };
  }

  private wrapNetwork(network: Network): Network {
    return {
      httpAdapter: (config) =>
        this.runOperation("restart_in_request", `${config.method} ${config.url}`, () =>
          network.httpAdapter(config),
        ),
      openSocket: (url, listener) => network.openSocket(url, listener),
      onConnectivityChange: (listener) => network.onConnectivityChange(listener),
    };
  }

  private wrapBluetooth(bluetooth: BleTransport): BleTransport {
    return {
      getPermission: () => bluetooth.getPermission(),
      requestPermission: () => bluetooth.requestPermission(),
      onStateChange: (listener) => bluetooth.onStateChange(listener),
      onDisconnect: (deviceId, listener) => bluetooth.onDisconnect(deviceId, listener),
      startScan: (...parameters) => bluetooth.startScan(...parameters),
      connect: async (deviceId, timeoutMs) =>
        this.wrapConnection(await bluetooth.connect(deviceId, timeoutMs)),
    };
  }

  /** The unit executes a command on its last packet, so that packet is the operation. */
  private wrapConnection(connection: BleConnection): BleConnection {
    const commands: string[] = [];
    const reassembler = new Reassembler(
      (bytes) => {
        const { type, jobId } = decodeMessage(commandSchema, bytes);
        commands.push(`${type} ${jobId}`);
      },
      (error) => this.options.trace.addLine(`unit: ${error.message}`),
    );
    return {
      mtu: connection.mtu,
      disconnect: () => connection.disconnect(),
      readCharacteristic: (address) => connection.readCharacteristic(address),
      monitorCharacteristic: (address, listener) =>
        connection.monitorCharacteristic(address, listener),
      writeCharacteristic: (address, packet) => {
        reassembler.addPacket(packet);
        const command = commands.pop();
        if (!command) return connection.writeCharacteristic(address, packet);
        return this.runOperation("restart_in_unit_command", command, () => {
          this.options.trace.addLine(`unit: ${command}`);
          return connection.writeCharacteristic(address, packet);
        });
      },
    };
  }
}
