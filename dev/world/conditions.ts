/** Time factors. At `fast` the drive and the charge take about half a minute each. */
export const SPEEDS = {
  paused: { drive: 0, charge: 0 },
  real: { drive: 1, charge: 1 },
  fast: { drive: 4, charge: 55 },
  fastest: { drive: 12, charge: 300 },
} as const;

/** What the dev panel and the browser tests can change about the simulated world. */
export interface Conditions {
  /** Requests arrive, the van follows the route and the cable is plugged in without the panel. */
  isAutomatic: boolean;
  speed: keyof typeof SPEEDS;
  isAirplaneMode: boolean;
  isBluetoothOn: boolean;
  isUnitInRange: boolean;
  gps: "good" | "weak" | "none";
  locationPermission: "granted" | "approximate" | "denied";
  isBluetoothAllowed: boolean;
  areNotificationsAllowed: boolean;
}

export const DEFAULT_CONDITIONS: Conditions = {
  isAutomatic: true,
  speed: "fast",
  isAirplaneMode: false,
  isBluetoothOn: true,
  isUnitInRange: true,
  gps: "good",
  locationPermission: "granted",
  isBluetoothAllowed: true,
  areNotificationsAllowed: true,
};
