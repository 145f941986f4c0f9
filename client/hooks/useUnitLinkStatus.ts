import type { Tone } from "@/constants/theme";

import { useAppStore } from "./useAppStore";
import { useServices } from "./useServices";

export interface UnitLinkStatus {
  label: string;
  tone: Tone;
  fix?: { label: string; applyFix: () => unknown };
}

/** Describes the Bluetooth link to the paired unit, with the action that restores it. */
export function useUnitLinkStatus(): UnitLinkStatus {
  const { device, permissions, unit } = useServices();
  const permission = useAppStore("permissions", (state) => state.bluetooth);
  const bluetoothState = useAppStore("unit", (state) => state.bluetoothState);
  const linkState = useAppStore("unit", (state) => state.linkState);

  if (linkState === "connected") return { label: "Connected", tone: "primary" };
  if (permission !== "granted" || bluetoothState === "unauthorized") {
    return {
      label: "Bluetooth not allowed",
      tone: "warning",
      fix: { label: "Allow Bluetooth", applyFix: () => permissions.fixPermission("bluetooth") },
    };
  }
  if (bluetoothState === "off") {
    return {
      label: "Bluetooth is off",
      tone: "warning",
      fix: { label: "Turn on Bluetooth", applyFix: () => device.system.openSettings("bluetooth") },
    };
  }
  if (bluetoothState === "unsupported")
    return { label: "This phone has no Bluetooth", tone: "danger" };
  if (linkState === "connecting") return { label: "Connecting…", tone: "info" };
  return {
    label: linkState === "failed" ? "Out of range" : "Not connected",
    tone: "warning",
    fix: { label: "Connect to unit", applyFix: () => unit.connectUnit() },
  };
}
