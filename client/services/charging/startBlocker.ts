import type { UnitState } from "@/stores/unitStore";
import { RESERVE_SOC } from "@/unit/messages";

export type StartBlocker = "not_connected" | "unit_fault" | "battery_low" | "no_cable";

/** A unit exactly at its reserve is too low as well, because it would fail the job at once. */
export function isUnitBatteryLow({
  soc,
  availableKwh,
}: Pick<UnitState, "soc" | "availableKwh">): boolean {
  return (soc !== null && soc < RESERVE_SOC) || availableKwh === 0;
}

/** Returns the first unmet condition of Start, or null if a charge can start. */
export function getStartBlocker(unit: UnitState): StartBlocker | null {
  if (unit.linkState !== "connected") return "not_connected";
  if (unit.fault) return "unit_fault";
  if (isUnitBatteryLow(unit)) return "battery_low";
  return unit.isCableConnected ? null : "no_cable";
}
