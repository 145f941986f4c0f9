import { useAppStore } from "@/hooks/useAppStore";
import { useUnitBattery } from "@/hooks/useUnitBattery";
import { type Availability, getAvailability } from "@/lib/availability";
import { isJobInProgress } from "@/lib/jobStatus";

export function useAvailability(): Availability {
  return getAvailability({
    isOnShift: useAppStore("shift", (state) => state.isOnShift),
    pendingSignOutReason: useAppStore("auth", (state) => state.pendingSignOutReason),
    hasJob: useAppStore("job", (state) => isJobInProgress(state.job)),
    hasRejectedCharge: useAppStore("shift", (state) => state.hasRejectedCharge),
    connectionStatus: useAppStore("connection", (state) => state.status),
    hasUnit: useAppStore("auth", (state) => Boolean(state.driver?.unit)),
    isUnitLow: useUnitBattery().isLow,
    locationPermission: useAppStore("permissions", (state) => state.location),
    hasRecentFix: useAppStore("location", (state) => state.hasRecentFix),
    isInsideZone: useAppStore("location", (state) => state.isInsideZone),
  });
}
