import type { BleTransport } from "@/device/bluetooth";
import { logFailure } from "@/lib/background";
import type { Scheduler } from "@/lib/scheduler";
import type { UnitEvent, UnitInfo, UnitStatus } from "@/unit/messages";
import { readUnitInfo, UnitClient } from "@/unit/UnitClient";

const CONNECT_TIMEOUT_MS = 8_000;
/** The first read can wait for the driver to answer the OS's pairing prompt. */
const INFO_TIMEOUT_MS = 40_000;

export interface UnitConnection {
  client: UnitClient;
  info: UnitInfo;
  readStatus(): Promise<UnitStatus>;
  /** Never rejects. */
  close(): Promise<void>;
}

interface ConnectionOptions {
  bluetooth: BleTransport;
  scheduler: Scheduler;
  onEvent?(event: UnitEvent): void;
  /** Not called after `close`. */
  onDisconnect?(): void;
}

/** Connects to `deviceId`, subscribes to its messages and reads its serial number and status. */
export async function openUnitConnection(
  deviceId: string,
  { bluetooth, scheduler, onEvent, onDisconnect }: ConnectionOptions,
): Promise<UnitConnection> {
  const connection = await bluetooth.connect(deviceId, CONNECT_TIMEOUT_MS);
  let timerCount = 0;

  function setTimer(delayMs: number, callback: () => void): () => void {
    timerCount += 1;
    const key = `unit.connection.${deviceId}.${timerCount}`;
    scheduler.setDelay(key, delayMs, callback);
    return () => scheduler.clearDeadline(key);
  }

  const client = new UnitClient(connection, {
    setTimer,
    onEvent: (event) => onEvent?.(event),
    onProtocolError: (error) => logFailure("Decoding a unit message", error),
  });
  // Subscribing after the connection is open ignores the events of failed attempts.
  const unsubscribe = bluetooth.onDisconnect(deviceId, () => {
    client.close();
    onDisconnect?.();
  });

  async function closeConnection(): Promise<void> {
    unsubscribe();
    if (client.isClosed) return;
    client.close();
    await connection
      .disconnect()
      .catch((error: unknown) => logFailure("Disconnecting from the unit", error));
  }

  // Disconnecting rejects the pending read.
  const cancelTimeout = setTimer(INFO_TIMEOUT_MS, () => void closeConnection());
  try {
    const info = await readUnitInfo(connection);
    if (client.isClosed) throw new Error(`Device ${deviceId} disconnected while its info was read`);
    return {
      client,
      info,
      readStatus: async () => (await readUnitInfo(connection)).status,
      close: closeConnection,
    };
  } catch (error) {
    await closeConnection();
    throw error;
  } finally {
    cancelTimeout();
  }
}
