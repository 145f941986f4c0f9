import { RESERVE_SOC } from "@/unit/messages";

import { useAppStore } from "./useAppStore";

export interface UnitBattery {
  /** This phone's last reading, else the server's, else null. */
  soc: number | null;
  /** The unit is known to be at or below its reserve, so dispatch sends no offers. */
  isLow: boolean;
}

export function useUnitBattery(): UnitBattery {
  const measuredSoc = useAppStore("unit", (state) => state.soc);
  const storedSoc = useAppStore("auth", (state) => state.driver?.unit?.lastSoc ?? null);
  const soc = measuredSoc ?? storedSoc;
  return { soc, isLow: soc !== null && soc <= RESERVE_SOC };
}
