import type { LocationPermission } from "@/device/location";

export interface AvailabilityConditions {
  isOnShift: boolean;
  pendingSignOutReason: "expired" | "not_registered" | null;
  hasJob: boolean;
  hasRejectedCharge: boolean;
  connectionStatus: "connecting" | "online" | "offline";
  hasUnit: boolean;
  isUnitLow: boolean;
  locationPermission: LocationPermission;
  hasRecentFix: boolean;
  isInsideZone: boolean;
}

export type OfferBlocker =
  | "suspended"
  | "signInExpired"
  | "offline"
  | "chargeRejected"
  | "noUnit"
  | "locationDenied"
  | "locationApproximate"
  | "locationDisabled"
  | "unitLow"
  | "noFix"
  | "outsideZone";

/** Offers can arrive only in `waiting`. */
export type AvailabilityStatus = OfferBlocker | "onJob" | "offShift" | "connecting" | "waiting";

export interface Availability {
  status: AvailabilityStatus;
  /** Everything that stops offers now or would stop them on shift, most important first. */
  blockers: OfferBlocker[];
}

const LOCATION_BLOCKERS: Record<LocationPermission, OfferBlocker | null> = {
  granted: null,
  requestable: "locationDenied",
  denied: "locationDenied",
  approximate: "locationApproximate",
  disabled: "locationDisabled",
};

function getBlockers(conditions: AvailabilityConditions): OfferBlocker[] {
  if (conditions.pendingSignOutReason === "not_registered") return ["suspended"];
  if (conditions.pendingSignOutReason === "expired") return ["signInExpired"];
  const blockers: OfferBlocker[] = [];
  const locationBlocker = LOCATION_BLOCKERS[conditions.locationPermission];
  if (conditions.connectionStatus === "offline") blockers.push("offline");
  if (conditions.hasRejectedCharge) blockers.push("chargeRejected");
  if (!conditions.hasUnit) blockers.push("noUnit");
  if (locationBlocker) blockers.push(locationBlocker);
  if (conditions.hasUnit && conditions.isUnitLow) blockers.push("unitLow");

  // The position is unknown off shift, and a job's route may leave the zone.
  if (conditions.isOnShift && !conditions.hasJob && !locationBlocker) {
    if (!conditions.hasRecentFix) blockers.push("noFix");
    else if (!conditions.isInsideZone) blockers.push("outsideZone");
  }
  return blockers;
}

function getStatus(
  conditions: AvailabilityConditions,
  firstBlocker?: OfferBlocker,
): AvailabilityStatus {
  if (
    firstBlocker === "suspended" ||
    firstBlocker === "signInExpired" ||
    firstBlocker === "offline"
  )
    return firstBlocker;
  if (conditions.hasJob) return "onJob";
  if (!conditions.isOnShift) return "offShift";
  return firstBlocker ?? (conditions.connectionStatus === "connecting" ? "connecting" : "waiting");
}

/** Returns whether offers can arrive and, if not, why. It mirrors the server's eligibility rules. */
export function getAvailability(conditions: AvailabilityConditions): Availability {
  const blockers = getBlockers(conditions);
  return { status: getStatus(conditions, blockers[0]), blockers };
}
