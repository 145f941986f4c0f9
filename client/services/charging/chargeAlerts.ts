import type { EndReason } from "@/api/types";
import { runInBackground } from "@/lib/background";
import { createFormatter } from "@/lib/format";
import { endReasonLabels } from "@/lib/labels";

import type { ChargingDependencies } from "./dependencies";

type AlertDevice = ChargingDependencies["device"];

/** In the foreground the screen itself shows the news. */
function notifyInBackground({ notifier, system }: AlertDevice, title: string, body: string): void {
  if (system.isInForeground()) return;
  runInBackground(
    "Showing the charge notification",
    notifier.showNotification({ topic: "charge", title, body }),
  );
}

export function alertChargeEnd(device: AlertDevice, endReason: EndReason, energyKwh: string): void {
  const hasFailed = endReason === "fault" || endReason === "link_lost";
  const energy = createFormatter(device.system.getLocale()).formatEnergy(energyKwh);
  device.feedback.playSound("chargeEnded");
  device.feedback.playHaptic(hasFailed ? "warning" : "success");
  notifyInBackground(
    device,
    endReasonLabels[endReason],
    hasFailed
      ? `Charging stopped early after ${energy}. Check the unit.`
      : `${energy} delivered. Unplug the cable and complete the job.`,
  );
}

export function alertLinkLoss(device: AlertDevice): void {
  device.feedback.playHaptic("warning");
  notifyInBackground(
    device,
    "Reconnecting to your unit",
    "Move closer to the van and keep Bluetooth on. Charging stops within a minute without a connection.",
  );
}

export function dismissChargeAlert({ notifier }: AlertDevice): void {
  runInBackground("Dismissing the charge notification", notifier.dismissNotification("charge"));
}
