import { getAdapter } from "axios";
import { addNetworkStateListener } from "expo-network";

import type { Network } from "../network";

export const nativeNetwork: Network = {
  // React Native applies an XMLHttpRequest's timeout natively, so it expires while timers are paused.
  httpAdapter: getAdapter("xhr"),

  openSocket(url, listener) {
    const socket = new WebSocket(url);
    let isCloseRequested = false;
    // Android ignores `close` during the handshake, and the socket then opens.
    socket.onopen = () => (isCloseRequested ? socket.close() : listener.onOpen());
    socket.onmessage = (event) => listener.onMessage(String(event.data));
    socket.onclose = (event) => listener.onClose(event.code);
    return {
      send: (text) => socket.send(text),
      close() {
        isCloseRequested = true;
        socket.close();
      },
    };
  },

  onConnectivityChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
