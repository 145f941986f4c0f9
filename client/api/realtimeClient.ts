import type { Network, Socket } from "@/device/network";
import { logFailure } from "@/lib/background";
import { Emitter } from "@/lib/emitter";
import { getBackoffMs, type Scheduler } from "@/lib/scheduler";

import { ApiError } from "./errors";
import { REQUEST_TIMEOUT_MS, type TokenSource } from "./httpClient";
import type { RealtimeMessage } from "./types";
import { realtimeMessageSchema } from "./validators";

/** "connecting" covers only the first attempt. Later attempts stay "offline" until one succeeds. */
export type ConnectionStatus = "connecting" | "online" | "offline";

export const CLOSE_NOT_AUTHENTICATED = 4401;
export const CLOSE_NOT_REGISTERED = 4403;

/** The server sends a heartbeat every 10 s, so this is two missed heartbeats. */
const HEARTBEAT_TIMEOUT_MS = 25_000;
/** One deadline serves as connect timeout, heartbeat timeout and backoff: they never overlap. */
const DEADLINE_KEY = "realtime";

interface Dependencies {
  apiUrl: string;
  network: Pick<Network, "openSocket">;
  scheduler: Scheduler;
  tokens: TokenSource;
  setStatus(status: ConnectionStatus): void;
}

interface Connection {
  socket: Socket | null;
  isReady: boolean;
}

function parseMessage(text: string): RealtimeMessage | null {
  try {
    return realtimeMessageSchema.parse(JSON.parse(text));
  } catch (error) {
    logFailure("Parsing a realtime message", error);
    return null;
  }
}

/** Keeps one authenticated socket to /realtime open between `connect` and `disconnect`. */
export class RealtimeClient {
  private readonly messages = new Emitter<RealtimeMessage>();
  private readonly closeCodes = new Emitter<number>();
  private connection: Connection | null = null;
  private isEnabled = false;
  private failureCount = 0;

  readonly onMessage = this.messages.subscribe;
  readonly onClose = this.closeCodes.subscribe;

  constructor(private readonly dependencies: Dependencies) {}

  connect(): void {
    this.isEnabled = true;
    this.dependencies.setStatus("connecting");
    this.reconnect();
  }

  /** Skips the backoff. Does nothing while the socket is healthy or no driver is signed in. */
  reconnect(): void {
    if (!this.isEnabled || this.connection?.isReady) return;
    this.failureCount = 0;
    void this.openConnection();
  }

  disconnect(): void {
    this.isEnabled = false;
    this.closeConnection();
  }

  /** Closes the socket, reports "offline" and schedules the next attempt. */
  dropConnection(): void {
    if (!this.isEnabled) return;
    this.closeConnection();
    this.failureCount += 1;
    this.dependencies.scheduler.setDelay(
      DEADLINE_KEY,
      getBackoffMs(this.failureCount),
      () => void this.openConnection(),
    );
    this.dependencies.setStatus("offline");
  }

  private async openConnection(rejectedToken?: string): Promise<void> {
    const { tokens } = this.dependencies;
    this.closeConnection();
    const connection: Connection = { socket: null, isReady: false };
    this.connection = connection;
    try {
      const accessToken = await (rejectedToken
        ? tokens.refreshAccessToken(rejectedToken)
        : tokens.getAccessToken());
      if (this.connection === connection)
        this.openSocket(connection, accessToken, rejectedToken !== undefined);
    } catch (error) {
      if (!(error instanceof ApiError)) logFailure("Opening the realtime socket", error);
      if (this.connection === connection) this.dropConnection();
    }
  }

  private openSocket(connection: Connection, accessToken: string, isTokenRefreshed: boolean): void {
    const { apiUrl, network, scheduler } = this.dependencies;
    const url = `${apiUrl.replace(/^http/, "ws").replace(/\/$/, "")}/realtime`;
    scheduler.setDelay(DEADLINE_KEY, REQUEST_TIMEOUT_MS, () => this.dropConnection());
    connection.socket = network.openSocket(url, {
      onOpen: () => {
        if (this.connection === connection)
          connection.socket?.send(JSON.stringify({ type: "authenticate", accessToken }));
      },
      onMessage: (text) => {
        if (this.connection === connection) this.handleMessage(connection, text);
      },
      onClose: (code) => {
        if (this.connection !== connection) return;
        const canRefresh = connection.isReady || !isTokenRefreshed;
        if (code === CLOSE_NOT_AUTHENTICATED && canRefresh) void this.openConnection(accessToken);
        else this.dropConnection();
        this.closeCodes.emit(code);
      },
    });
  }

  private handleMessage(connection: Connection, text: string): void {
    this.dependencies.scheduler.setDelay(DEADLINE_KEY, HEARTBEAT_TIMEOUT_MS, () =>
      this.dropConnection(),
    );
    const message = parseMessage(text);
    if (!message) return;
    // Only a connection that lasted until a heartbeat resets the backoff.
    if (message.type === "heartbeat") this.failureCount = 0;
    if (message.type === "ready") {
      connection.isReady = true;
      this.dependencies.setStatus("online");
    }
    this.messages.emit(message);
  }

  private closeConnection(): void {
    const socket = this.connection?.socket;
    this.connection = null;
    this.dependencies.scheduler.clearDeadline(DEADLINE_KEY);
    socket?.close();
  }
}
