import type { AxiosAdapter } from "axios";

import type { Unsubscribe } from "@/lib/emitter";

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Fires once, also when the connection attempt fails. A half-open socket never reports it. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  httpAdapter: AxiosAdapter;
  openSocket(url: string, listener: SocketListener): Socket;
  /** Reports the OS's view. `isConnected` does not imply that the server is reachable. */
  onConnectivityChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
