import { getAdapter } from "axios";
import { WebSocket } from "ws";

import type { Network } from "@/device/network";

/** Connects a test app in Node to a real server. */
export const nodeNetwork: Network = {
  httpAdapter: getAdapter("http"),

  openSocket(url, listener) {
    const socket = new WebSocket(url);
    socket.on("open", () => listener.onOpen());
    socket.on("message", (data) => listener.onMessage(String(data)));
    socket.on("close", (code) => listener.onClose(code));
    // A close event follows every error and reports it. Without a listener, Node would throw.
    socket.on("error", () => undefined);
    return socket;
  },

  onConnectivityChange: () => () => undefined,
};
