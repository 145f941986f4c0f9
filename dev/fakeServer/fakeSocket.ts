import { CLOSE_NOT_AUTHENTICATED, CLOSE_NOT_REGISTERED } from "@/api/realtimeClient";
import type { RealtimeMessage } from "@/api/types";
import type { CancelTimer } from "@/device/clock";
import type { Socket, SocketListener } from "@/device/network";

import type { FakeStore } from "./FakeStore";
import { HttpError } from "./http";

const HEARTBEAT_INTERVAL_MS = 10_000;
const NORMAL_CLOSURE_CODE = 1000;

/** Opens a connection to the fake /realtime. Every event reaches `listener` in a microtask. */
export function openFakeSocket(store: FakeStore, listener: SocketListener): Socket {
  let accessToken = "";
  let driverId: string | null = null;
  let cancelHeartbeat: CancelTimer | null = null;
  let isClosed = false;

  function sendMessage(message: RealtimeMessage): void {
    const text = JSON.stringify(message);
    void Promise.resolve().then(() => listener.onMessage(text));
  }

  function closeSocket(code: number): void {
    if (isClosed) return;
    isClosed = true;
    cancelHeartbeat?.();
    for (const unsubscribe of subscriptions) unsubscribe();
    void Promise.resolve().then(() => listener.onClose(code));
  }

  function checkAccess(): void {
    try {
      driverId = store.authenticateDriver(accessToken).id;
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      closeSocket(error.status === 401 ? CLOSE_NOT_AUTHENTICATED : CLOSE_NOT_REGISTERED);
    }
  }

  function scheduleHeartbeat(): void {
    cancelHeartbeat = store.clock.setTimer(HEARTBEAT_INTERVAL_MS, () => {
      sendMessage({ type: "heartbeat" });
      scheduleHeartbeat();
    });
  }

  const subscriptions = [
    store.messages.subscribe((event) => {
      if (event.driverId === driverId) sendMessage(event.message);
    }),
    store.accessChanges.subscribe(() => {
      if (driverId !== null) checkAccess();
    }),
  ];
  void Promise.resolve().then(() => listener.onOpen());

  return {
    send(text) {
      ({ accessToken } = JSON.parse(text) as { accessToken: string });
      checkAccess();
      if (isClosed) return;
      sendMessage({ type: "ready" });
      scheduleHeartbeat();
    },
    close: () => closeSocket(NORMAL_CLOSURE_CODE),
  };
}
