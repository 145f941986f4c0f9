import { CLOSE_NOT_REGISTERED, type RealtimeClient } from "@/api/realtimeClient";
import type { Device } from "@/device";
import type { Unsubscribe } from "@/lib/emitter";
import type { Stores } from "@/stores";
import { watchStore } from "@/stores/watchStore";

import type { AuthService } from "./auth/authService";
import type { JobReconciler } from "./jobs/jobReconciler";
import type { OfferService } from "./offers";
import type { JobRecords } from "./outbox/jobRecords";
import type { OutboxService } from "./outbox/outboxService";

interface Dependencies {
  auth: AuthService;
  device: Pick<Device, "network" | "system">;
  offers: OfferService;
  outbox: OutboxService;
  realtime: RealtimeClient;
  reconciler: JobReconciler;
  records: JobRecords;
  stores: Pick<Stores, "auth">;
}

/** Keeps the socket open while a driver is signed in, and catches up whenever a message may have been missed. */
export function subscribeToServerSync({
  auth,
  device,
  offers,
  outbox,
  realtime,
  reconciler,
  records,
  stores,
}: Dependencies): Unsubscribe[] {
  function syncWithServer(): void {
    if (stores.auth.getState().status !== "signedIn") return;
    void outbox.flushOutbox();
    void auth.refreshDriver();
    void reconciler.refreshJob();
    void offers.refreshOffer();
  }

  return [
    watchStore(
      stores.auth,
      (state) => state.status === "signedIn",
      (isSignedIn) => (isSignedIn ? realtime.connect() : realtime.disconnect()),
    ),
    // Some networks block WebSockets, so the job and its writes never wait for the socket.
    records.onLoaded(() => {
      void outbox.flushOutbox();
      void reconciler.refreshJob();
    }),
    realtime.onMessage(({ type }) => {
      if (type === "ready" || type === "resync") syncWithServer();
      if (type === "driver_changed") void auth.refreshDriver();
      if (type === "job_changed") void reconciler.refreshJob();
    }),
    realtime.onClose((code) => {
      if (code === CLOSE_NOT_REGISTERED) void auth.refreshDriver();
    }),
    device.network.onConnectivityChange((isConnected) => {
      if (!isConnected) return realtime.dropConnection();
      realtime.reconnect();
      void outbox.flushOutbox();
    }),
    device.system.onForegroundChange((isInForeground) => {
      if (!isInForeground) return;
      realtime.reconnect();
      syncWithServer();
    }),
  ];
}
