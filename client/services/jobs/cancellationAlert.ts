import type { Device } from "@/device";
import { runInBackground } from "@/lib/background";
import type { Unsubscribe } from "@/lib/emitter";
import type { JobStore } from "@/stores/jobStore";

/** Alerts the driver when the job on screen becomes cancelled. The driver's own cancellation closes it instead. */
export function subscribeToCancellations(
  jobStore: JobStore,
  { feedback, notifier, system }: Pick<Device, "feedback" | "notifier" | "system">,
): Unsubscribe {
  return jobStore.subscribe(({ job }, { job: previousJob }) => {
    if (previousJob?.status === "cancelled") {
      if (job?.status !== "cancelled")
        runInBackground("Dismissing the job notification", notifier.dismissNotification("job"));
      return;
    }
    if (job?.status !== "cancelled" || job.id !== previousJob?.id) return;
    feedback.playSound("cancelled");
    feedback.playHaptic("warning");
    if (system.isInForeground()) return;
    const canceller = job.cancelReason === "customer_cancelled" ? "The customer" : "Dispatch";
    runInBackground(
      "Showing the job notification",
      notifier.showNotification({
        topic: "job",
        title: "Job cancelled",
        body: `${canceller} cancelled the charge for the ${job.vehicleMake} ${job.vehicleModel}.`,
      }),
    );
  });
}
