import type { CancelReason, EndReason, Job, JobStatus } from "@/api/types";

import type { Formatter } from "./format";

export const NOT_REGISTERED_MESSAGE = "This account is not registered as a service provider";

export const cancelReasonLabels: Record<CancelReason, string> = {
  vehicle_not_found: "Car not found",
  access_denied: "Can't get to the car",
  charge_port_locked: "Charge port locked",
  unsafe_location: "Unsafe location",
  unit_fault: "Problem with my unit",
  driver_unavailable: "I can't make it",
  customer_cancelled: "Cancelled by the customer",
  dispatcher_cancelled: "Cancelled by dispatch",
};

export const endReasonLabels: Record<EndReason, string> = {
  target: "Target reached",
  full: "Battery full",
  manual: "Stopped by you",
  fault: "Unit fault",
  link_lost: "Connection lost",
};

export const jobStatusLabels: Record<JobStatus, string> = {
  requested: "Requested",
  offered: "Offered",
  accepted: "Accepted",
  en_route: "On the way",
  arriving: "Arriving",
  on_site: "At the car",
  charging: "Charging",
  charged: "Charge finished",
  completed: "Completed",
  cancelled: "Cancelled",
  failed: "Charge failed",
};

export function getVehicleName(vehicle: Pick<Job, "vehicleMake" | "vehicleModel">): string {
  return `${vehicle.vehicleMake} ${vehicle.vehicleModel}`;
}

/** Returns "20 kWh requested", "Charge to 80%" or "20 kWh or 80%". */
export function getTargetLabel(
  { targetKwh, targetSoc }: Pick<Job, "targetKwh" | "targetSoc">,
  formatter: Formatter,
): string {
  const percent = formatter.formatPercent(targetSoc ?? 100);
  if (targetKwh === null) return `Charge to ${percent}`;
  const energy = formatter.formatEnergy(targetKwh);
  return targetSoc === null ? `${energy} requested` : `${energy} or ${percent}`;
}

/** Returns "1 job" or "2 jobs". `noun` must have a regular English plural. */
export function getCountLabel(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}
