import type { PairingErrorCode, UnitState } from "@/stores/unitStore";

import type { ScanRadarProps } from "./ScanRadar";

interface PairingStep extends Pick<ScanRadarProps, "icon" | "tone"> {
  title: string;
  /** Absent if the message depends on the pairing error. */
  message?: string;
  /** The label of the button that enables Bluetooth. */
  fixLabel?: string;
}

const STEPS = {
  unknown: {
    icon: "bluetooth",
    tone: "info",
    title: "Kilovan needs Bluetooth",
    message: "Your phone uses it to find your charging unit and to start and stop each charge.",
    fixLabel: "Allow Bluetooth",
  },
  unauthorized: {
    icon: "lock",
    tone: "warning",
    title: "Bluetooth isn't allowed",
    message: "Allow it for Kilovan in your phone's settings, then come back here.",
    fixLabel: "Open settings",
  },
  off: {
    icon: "bluetooth",
    tone: "warning",
    title: "Bluetooth is off",
    message: "Turn it on and the search starts by itself.",
    fixLabel: "Open settings",
  },
  unsupported: {
    icon: "slash",
    tone: "danger",
    title: "This phone has no Bluetooth",
    message: "Sign in on another phone to pair your unit.",
  },
  scanning: {
    icon: "bluetooth",
    tone: "info",
    title: "Looking for units",
    message: "Switch your unit on and stay close to it.",
  },
  found: {
    icon: "bluetooth",
    tone: "info",
    title: "Choose your unit",
    message: "Match the serial number to the label on your unit.",
  },
  pairing: {
    icon: "link",
    tone: "info",
    title: "Pairing",
    message: "If your phone asks to pair, accept it.",
  },
  refused: { icon: "alert-circle", tone: "danger", title: "Couldn't pair" },
  finished: {
    icon: "search",
    tone: "warning",
    title: "No units found",
    message: "Check that your unit is switched on, move closer and scan again.",
  },
  failed: {
    icon: "alert-triangle",
    tone: "warning",
    title: "Couldn't scan",
    message: "Check that Bluetooth and location are on, then scan again.",
  },
} satisfies Record<string, PairingStep>;

export const pairingErrorMessages: Record<PairingErrorCode, string> = {
  unit_unreachable: "The unit didn't answer. Move closer and tap it again.",
  unit_incompatible: "This unit and the app need an update to work together. Call dispatch.",
  unit_not_registered: "This unit isn't registered with your fleet. Ask dispatch to add it.",
  unit_in_use: "Another driver is working with this unit. They need to end their shift first.",
  job_in_progress: "Finish or cancel your job before you change units.",
  server_unreachable: "Pairing needs the internet. Check your connection and tap the unit again.",
};

export function selectPairingStep({
  bluetoothState,
  pairingAttempt,
  scanResults,
  scanState,
}: UnitState): PairingStep {
  if (bluetoothState !== "on") return STEPS[bluetoothState];
  if (pairingAttempt) return pairingAttempt.errorCode ? STEPS.refused : STEPS.pairing;
  if (scanResults.length > 0) return STEPS.found;
  return STEPS[scanState === "idle" ? "scanning" : scanState];
}
