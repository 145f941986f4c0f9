import { Platform } from "react-native";
import { BleManager, type Device as BleDevice, ScanMode, State } from "react-native-ble-plx";

import { logFailure, runInBackground } from "@/lib/background";
import { SerialQueue } from "@/lib/serialQueue";

import type { BleTransport, BluetoothState } from "../bluetooth";
import { createBluetoothPermission } from "./bluetoothPermission";
import { NativeBleConnection } from "./NativeBleConnection";

/** Android 14 and later request this value whatever the app asks for. iOS negotiates by itself. */
const REQUESTED_MTU = 517;

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.Unknown]: "unknown",
  [State.Resetting]: "unknown",
  [State.Unsupported]: "unsupported",
  [State.Unauthorized]: "unauthorized",
  [State.PoweredOff]: "off",
  [State.PoweredOn]: "on",
};

/** BleManager is a singleton. It is constructed on first use, because that prompts on iOS. */
function getManager(): BleManager {
  return new BleManager({
    // With both options, iOS keeps the link of an app that it terminated, and relaunches the app.
    restoreStateIdentifier: "unit-link",
    // `connectDevice` adopts the restored link.
    restoreStateFunction: () => undefined,
  });
}

async function connectDevice(deviceId: string, timeoutMs: number): Promise<BleDevice> {
  const manager = getManager();
  const isRestored = Platform.OS === "ios" && (await manager.isDeviceConnected(deviceId));
  if (!isRestored)
    await manager.connectToDevice(deviceId, { timeout: timeoutMs, requestMTU: REQUESTED_MTU });
  try {
    // On iOS only this result has the negotiated MTU.
    return await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  } catch (error) {
    await manager
      .cancelDeviceConnection(deviceId)
      .catch((cause: unknown) => logFailure(`Disconnecting device ${deviceId}`, cause));
    throw error;
  }
}

export function createNativeBluetooth(): BleTransport {
  // A connect that overlapped a disconnect would adopt the closing link.
  const linkChanges = new SerialQueue();

  return {
    ...createBluetoothPermission(),

    onStateChange(listener) {
      const subscription = getManager().onStateChange(
        (state) => listener(BLUETOOTH_STATES[state]),
        true,
      );
      return () => subscription.remove();
    },

    startScan(serviceUuid, onResult, onError) {
      let isScanning = true;

      function stopScan(): void {
        // The manager has one scan, so a repeated stop would end a later one.
        if (!isScanning) return;
        isScanning = false;
        runInBackground("Stopping the Bluetooth scan", getManager().stopDeviceScan());
      }

      function failScan(error: Error): void {
        if (!isScanning) return;
        stopScan();
        onError(error);
      }

      getManager()
        .startDeviceScan(
          [serviceUuid],
          // Without duplicates iOS may report a device only before its scan response, with no name.
          { allowDuplicates: true, scanMode: ScanMode.LowLatency },
          (error, device) => {
            if (error) return failScan(error);
            // `name` is the OS's cached value, and `localName` is the advertised one.
            if (device)
              onResult({
                deviceId: device.id,
                name: device.localName ?? device.name,
                rssi: device.rssi,
              });
          },
        )
        .catch(failScan);
      return stopScan;
    },

    connect: (deviceId, timeoutMs) =>
      linkChanges.enqueueOperation(
        async () => new NativeBleConnection(await connectDevice(deviceId, timeoutMs), linkChanges),
      ),

    onDisconnect(deviceId, listener) {
      const subscription = getManager().onDeviceDisconnected(deviceId, () => listener());
      return () => subscription.remove();
    },
  };
}
