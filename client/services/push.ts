import { z } from "zod";

import type { DriverApi } from "@/api/driverApi";
import { ApiError } from "@/api/errors";
import type { Device } from "@/device";
import type { Unsubscribe } from "@/lib/emitter";
import type { Scheduler } from "@/lib/scheduler";
import type { Stores } from "@/stores";
import { watchStore } from "@/stores/watchStore";

import type { JobReconciler } from "./jobs/jobReconciler";
import type { OfferService } from "./offers";
import { RetryingTask } from "./retryingTask";

const pushDataSchema = z.object({ type: z.enum(["offer_created", "job_changed"]) });

interface Dependencies {
  api: DriverApi;
  deadlines: Scheduler;
  device: Pick<Device, "push">;
  offers: OfferService;
  reconciler: JobReconciler;
  stores: Pick<Stores, "auth" | "permissions">;
}

/** Registers the push token and handles pushes. A push is only a cue to refetch, because it can arrive late. */
export function subscribeToPush({
  api,
  deadlines,
  device,
  offers,
  reconciler,
  stores,
}: Dependencies): Unsubscribe[] {
  const registerTask = new RetryingTask("push.register", deadlines, async () => {
    if (stores.auth.getState().status !== "signedIn") return;
    const pushToken = await device.push.register();
    stores.permissions.setState({ hasPushToken: pushToken !== null });
    try {
      await api.setPushToken(pushToken);
    } catch (error) {
      if (error instanceof ApiError && error.isPermanent)
        stores.permissions.setState({ hasPushToken: false });
      throw error;
    }
  });
  const registerToken = (): void => void registerTask.runTask();

  return [
    watchStore(stores.auth, (state) => state.driver?.id, registerToken),
    watchStore(stores.permissions, (state) => state.notifications, registerToken),
    device.push.onMessage((data) => {
      const type = pushDataSchema.safeParse(data).data?.type;
      if (type === "offer_created") void offers.refreshOffer();
      if (type === "job_changed") void reconciler.refreshJob();
    }),
  ];
}
