import { Platform } from "react-native";
import {
  checkMultiple,
  type Permission,
  PERMISSIONS,
  requestMultiple,
} from "react-native-permissions";

import type { BleTransport } from "../bluetooth";
import type { PermissionStatus } from "../permission";

const ANDROID_12_API_LEVEL = 31;

function getRequiredPermissions(): Permission[] {
  if (Platform.OS !== "android") return [PERMISSIONS.IOS.BLUETOOTH];
  // From Android 12 a scan needs no location, because app.config.ts declares `neverForLocation`.
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

export function createBluetoothPermission(): Pick<
  BleTransport,
  "getPermission" | "requestPermission"
> {
  // Android reports `blocked` only as the result of a request.
  let wasRequestBlocked = false;

  async function getPermission(): Promise<PermissionStatus> {
    const results = Object.values(await checkMultiple(getRequiredPermissions()));
    // A device without Bluetooth has nothing to grant. Its Bluetooth state is `unsupported`.
    if (results.every((result) => result === "granted" || result === "unavailable"))
      return "granted";
    return wasRequestBlocked || results.includes("blocked") ? "denied" : "requestable";
  }

  async function requestPermission(): Promise<PermissionStatus> {
    const results = Object.values(await requestMultiple(getRequiredPermissions()));
    wasRequestBlocked = results.includes("blocked");
    // While the radio is off, a request on iOS resolves with `unavailable` whatever the answer.
    return getPermission();
  }

  return { getPermission, requestPermission };
}
