import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";
import type { UnitState } from "@/stores/unitStore";

import { useAppStore } from "./useAppStore";

interface LinkStatus {
  pillLabel: string;
  tone: Tone;
  title: string;
  advice?: string;
  /** The appearance of the Connect button, if it can help. */
  action?: { label: string; icon: IconName; isPending?: boolean };
}

const CONNECT_ACTION = { label: "Connect", icon: "bluetooth" } as const;

const LINK_STATUSES = {
  connected: { pillLabel: "Connected", tone: "primary", title: "Unit connected" },
  disconnected: {
    pillLabel: "Not connected",
    tone: "neutral",
    title: "Connect to your unit",
    advice: "Your phone controls it over Bluetooth",
    action: CONNECT_ACTION,
  },
  connecting: {
    pillLabel: "Connecting",
    tone: "info",
    title: "Connecting to your unit",
    advice: "Stay close to the van",
    action: { ...CONNECT_ACTION, label: "Connecting", isPending: true },
  },
  failed: {
    pillLabel: "Out of range",
    tone: "warning",
    title: "Can't reach your unit",
    advice: "Check that it's on and move closer",
    action: CONNECT_ACTION,
  },
  off: {
    pillLabel: "Bluetooth off",
    tone: "warning",
    title: "Bluetooth is off",
    advice: "Turn it on in your phone's settings",
    action: { label: "Open settings", icon: "external-link" },
  },
  unauthorized: {
    pillLabel: "Not allowed",
    tone: "warning",
    title: "Bluetooth isn't allowed",
    advice: "Allow it for Kilovan in your phone's settings",
    action: { label: "Open settings", icon: "external-link" },
  },
  unsupported: {
    pillLabel: "No Bluetooth",
    tone: "danger",
    title: "This phone has no Bluetooth",
    advice: "Sign in on another phone to charge",
  },
} satisfies Record<string, LinkStatus>;

function selectLinkStatus({ bluetoothState, linkState }: UnitState): LinkStatus {
  return LINK_STATUSES[
    bluetoothState === "on" || bluetoothState === "unknown" ? linkState : bluetoothState
  ];
}

/** Describes the Bluetooth link to the paired unit. `unit.connectUnit` performs each `action`. */
export function useUnitLinkStatus(): LinkStatus {
  return useAppStore("unit", selectLinkStatus);
}
