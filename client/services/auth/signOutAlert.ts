import type { Device } from "@/device";
import { runInBackground } from "@/lib/background";
import type { Unsubscribe } from "@/lib/emitter";
import type { AuthStore } from "@/stores/authStore";

/** Notifies a driver who was signed out with the phone locked, and would otherwise wait for offers. */
export function subscribeToForcedSignOuts(
  authStore: AuthStore,
  { notifier, system }: Pick<Device, "notifier" | "system">,
): Unsubscribe {
  return authStore.subscribe(({ signOutReason }, { driver: previousDriver }) => {
    if (signOutReason === null || !previousDriver || system.isInForeground()) return;
    runInBackground(
      "Showing the sign-out notification",
      notifier.showNotification({
        topic: "job",
        title: "You were signed out",
        body: "You are not receiving jobs. Open Kilovan to sign in.",
      }),
    );
  });
}
