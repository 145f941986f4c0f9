import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from "axios";

import type { Network, Socket, SocketListener } from "@/device/network";
import { Emitter, type Unsubscribe } from "@/lib/emitter";

const ABNORMAL_CLOSURE_CODE = 1006;

/** Adds airplane mode to another network. */
export class SwitchableNetwork implements Network {
  isAirplaneMode = false;
  private readonly connectivityChanges = new Emitter<boolean>();

  constructor(private readonly network: Network) {}

  readonly httpAdapter: AxiosAdapter = async (config) => {
    this.assertConnected(config);
    const response = await this.network.httpAdapter(config);
    this.assertConnected(config);
    return response;
  };

  openSocket(url: string, listener: SocketListener): Socket {
    if (this.isAirplaneMode) {
      void Promise.resolve().then(() => listener.onClose(ABNORMAL_CLOSURE_CODE));
      return { send: () => undefined, close: () => undefined };
    }
    let isClosed = false;
    const reportClose = (code: number): void => {
      if (isClosed) return;
      isClosed = true;
      unsubscribe();
      listener.onClose(code);
    };
    const unsubscribe = this.connectivityChanges.subscribe((isConnected) => {
      if (isConnected) return;
      reportClose(ABNORMAL_CLOSURE_CODE);
      socket.close();
    });
    const socket = this.network.openSocket(url, {
      onOpen: () => listener.onOpen(),
      onMessage: (text) => {
        if (!isClosed) listener.onMessage(text);
      },
      onClose: reportClose,
    });
    return socket;
  }

  onConnectivityChange(listener: (isConnected: boolean) => void): Unsubscribe {
    const subscriptions = [
      this.connectivityChanges.subscribe(listener),
      this.network.onConnectivityChange((isConnected) =>
        listener(isConnected && !this.isAirplaneMode),
      ),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  setAirplaneMode(isAirplaneMode: boolean): void {
    this.isAirplaneMode = isAirplaneMode;
    this.connectivityChanges.emit(!isAirplaneMode);
  }

  private assertConnected(config: InternalAxiosRequestConfig): void {
    if (this.isAirplaneMode) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  }
}
