import { type AxiosAdapter, AxiosError, type AxiosResponse } from "axios";

import type { Network, Socket, SocketListener } from "@/device/network";
import type { Unsubscribe } from "@/lib/emitter";

export interface LoggedRequest {
  /** The method and the path with `:id` in place of a UUID, such as "POST /jobs/:id/status". */
  endpoint: string;
  path: string;
  query: unknown;
  body: unknown;
}

type Reply = Pick<AxiosResponse<unknown>, "status" | "data"> &
  Partial<Pick<AxiosResponse, "headers">>;

/** `forward` sends the request to the server. Calling it twice simulates a duplicate. */
export type Interceptor = (
  forward: () => Promise<Reply>,
  request: LoggedRequest,
) => Reply | Promise<Reply>;

/** Removes the fault. */
type Restore = () => void;

const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/;

export function createNetworkError(): AxiosError {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

/** Logs the requests to another network and injects faults. The endpoint "*" matches every request. */
export class NetworkFaults implements Network {
  readonly requests: LoggedRequest[] = [];
  openedSocketCount = 0;
  private stalledSocketCount = 0;
  private readonly interceptors = new Map<string, Interceptor>();

  constructor(private readonly network: Network) {}

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const path = config.url ?? "";
    const endpoint = `${config.method?.toUpperCase()} ${path.replace(UUID_PATTERN, ":id")}`;
    const request = {
      endpoint,
      path,
      query: config.params,
      body: typeof config.data === "string" ? JSON.parse(config.data) : undefined,
    };
    this.requests.push(request);
    const forward = (): Promise<Reply> => this.network.httpAdapter(config);
    const interceptor = this.interceptors.get(endpoint) ?? this.interceptors.get("*");
    return {
      config,
      headers: {},
      statusText: "",
      ...(await (interceptor ? interceptor(forward, request) : forward())),
    };
  };

  openSocket(url: string, listener: SocketListener): Socket {
    const socketIndex = this.openedSocketCount++;
    const isDelivering = (): boolean => socketIndex >= this.stalledSocketCount;
    return this.network.openSocket(url, {
      onOpen: () => isDelivering() && listener.onOpen(),
      onMessage: (text) => isDelivering() && listener.onMessage(text),
      onClose: (code) => isDelivering() && listener.onClose(code),
    });
  }

  onConnectivityChange(listener: (isConnected: boolean) => void): Unsubscribe {
    return this.network.onConnectivityChange(listener);
  }

  getRequests(endpoint: string): LoggedRequest[] {
    return this.requests.filter((request) => request.endpoint === endpoint);
  }

  /** Replaces any earlier fault of `endpoint`. */
  interceptRequests(endpoint: string, interceptor: Interceptor): Restore {
    this.interceptors.set(endpoint, interceptor);
    return () => void this.interceptors.delete(endpoint);
  }

  /** Answers with an API error. The server does not see the request. */
  rejectRequests(endpoint: string, status: number, code: string): Restore {
    return this.interceptRequests(endpoint, () => ({
      status,
      data: { code, detail: `Injected ${code}` },
    }));
  }

  loseRequests(endpoint: string): Restore {
    return this.interceptRequests(endpoint, () => Promise.reject(createNetworkError()));
  }

  /** The server handles the request, and the app sees a network error. */
  loseResponses(endpoint: string): Restore {
    return this.interceptRequests(endpoint, async (forward) => {
      await forward();
      throw createNetworkError();
    });
  }

  /** The server handles the request at once. Its response arrives when the fault is removed. */
  delayResponses(endpoint: string): Restore {
    const deliveries: (() => void)[] = [];
    let isDelaying = true;
    const restore = this.interceptRequests(endpoint, async (forward) => {
      const reply = await forward();
      if (isDelaying) await new Promise<void>((resolve) => deliveries.push(resolve));
      return reply;
    });
    return () => {
      restore();
      isDelaying = false;
      for (const deliver of deliveries) deliver();
    };
  }

  /** Makes the open sockets half-open: they deliver no frame and no close event. Later sockets work. */
  stallSockets(): void {
    this.stalledSocketCount = this.openedSocketCount;
  }
}
