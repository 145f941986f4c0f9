import type { AxiosAdapter } from "axios";

import type { Clock } from "@/device/clock";
import type { Network, Socket, SocketListener } from "@/device/network";

import { flushPromises } from "../standIns/FakeClock";
import { nodeNetwork } from "../testing/nodeNetwork";
import type { Trace } from "./Trace";

const HEARTBEAT_INTERVAL_MS = 10_000;

/** Joins a phone in simulated time to a server in real time. */
export class ServerConnection implements Network {
  /** The 5xx responses that the server itself sent. */
  readonly serverErrors: string[] = [];
  readonly onConnectivityChange = nodeNetwork.onConnectivityChange;
  private readonly pendingCalls = new Set<Promise<unknown>>();

  constructor(
    private readonly clock: Clock,
    private readonly trace: Trace,
  ) {}

  readonly httpAdapter: AxiosAdapter = async (config) => {
    // A request that has left the phone reaches the server even if the app aborts it.
    const response = await this.trackCall(
      nodeNetwork.httpAdapter({ ...config, signal: undefined, timeout: 0 }),
    );
    const summary = `${config.method?.toUpperCase()} ${config.url} ${response.status}`;
    if (response.status === 401) this.trace.countFault("expired_access_token", summary);
    else this.trace.addLine(`server: ${summary} ${response.status >= 400 ? response.data : ""}`);
    if (response.status >= 500) this.serverErrors.push(summary);
    return response;
  };

  /** Adds heartbeats in simulated time, because the server's come too seldom for the faster clock. */
  openSocket(url: string, listener: SocketListener): Socket {
    let finishHandshake = (): void => {};
    let cancelHeartbeat = (): void => {};
    void this.trackCall(new Promise<void>((resolve) => (finishHandshake = resolve)));
    const deliverMessage = (text: string): void => {
      finishHandshake();
      cancelHeartbeat();
      cancelHeartbeat = this.clock.setTimer(HEARTBEAT_INTERVAL_MS, () =>
        deliverMessage(JSON.stringify({ type: "heartbeat" })),
      );
      listener.onMessage(text);
    };
    return nodeNetwork.openSocket(url, {
      onOpen: () => listener.onOpen(),
      onMessage: deliverMessage,
      onClose: (code) => {
        finishHandshake();
        cancelHeartbeat();
        listener.onClose(code);
      },
    });
  }

  /** Makes `waitUntilIdle` wait for `call`. */
  async trackCall<Result>(call: Promise<Result>): Promise<Result> {
    this.pendingCalls.add(call);
    try {
      return await call;
    } finally {
      this.pendingCalls.delete(call);
    }
  }

  /** Resolves once the server has answered every call, and every call that an answer caused. */
  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.pendingCalls);
      await flushPromises();
    } while (this.pendingCalls.size > 0);
  }
}
