import type { BleConnection } from "@/device/bluetooth";
import type { Clock } from "@/device/clock";
import type { Unsubscribe } from "@/lib/emitter";

import { CommandRejectedError, LinkError, ProtocolError } from "./errors";
import { fragmentMessage, Reassembler } from "./framing";
import { COMMAND_CHARACTERISTIC, INFO_CHARACTERISTIC, MESSAGE_CHARACTERISTIC } from "./gatt";
import {
  type Command,
  decodeMessage,
  encodeMessage,
  type UnitEvent,
  type UnitInfo,
  unitInfoSchema,
  type UnitMessage,
  unitMessageSchema,
  type UnitSession,
} from "./messages";

export const COMMAND_TIMEOUT_MS = 8_000;

interface UnitClientOptions {
  setTimer: Clock["setTimer"];
  onEvent(event: UnitEvent): void;
  onProtocolError(error: ProtocolError): void;
}

interface PendingCommand {
  resolve(session: UnitSession | null): void;
  reject(error: Error): void;
}

/** The first read of a connection makes the OS encrypt the link, with a pairing prompt if necessary. */
export async function readUnitInfo(connection: BleConnection): Promise<UnitInfo> {
  return decodeMessage(unitInfoSchema, await connection.readCharacteristic(INFO_CHARACTERISTIC));
}

/**
 * Sends commands over one connection. A command rejects with CommandRejectedError if the unit
 * refused it, and with LinkError if its outcome is unknown.
 */
export class UnitClient {
  private readonly pendingCommands = new Map<number, PendingCommand>();
  private readonly stopMonitoring: Unsubscribe;
  private lastCommandId = 0;
  private lastWrite = Promise.resolve();
  isClosed = false;

  constructor(
    private readonly connection: BleConnection,
    private readonly options: UnitClientOptions,
  ) {
    const reassembler = new Reassembler(
      (bytes) => this.handleMessage(bytes),
      options.onProtocolError,
    );
    this.stopMonitoring = connection.monitorCharacteristic(MESSAGE_CHARACTERISTIC, (packet) =>
      reassembler.addPacket(packet),
    );
  }

  /** If the job's session is already running, resolves with that session and ignores `sessionId`. */
  startSession(jobId: string, sessionId: string, token: string): Promise<UnitSession | null> {
    return this.sendCommand({ id: this.createCommandId(), type: "start", jobId, sessionId, token });
  }

  /** Resolves once power is off, with the ended session, or with null if the unit has none for `jobId`. */
  stopSession(jobId: string): Promise<UnitSession | null> {
    return this.sendCommand({ id: this.createCommandId(), type: "stop", jobId });
  }

  /** For a running session, also resumes its readings and cancels the unit's link-loss stop. */
  getSession(jobId: string): Promise<UnitSession | null> {
    return this.sendCommand({ id: this.createCommandId(), type: "get_session", jobId });
  }

  /** Makes the unit delete the job's meter record. */
  async acknowledgeRecord(jobId: string): Promise<void> {
    await this.sendCommand({ id: this.createCommandId(), type: "acknowledge", jobId });
  }

  close(): void {
    this.isClosed = true;
    this.stopMonitoring();
    for (const [id, pending] of this.pendingCommands) {
      pending.reject(new LinkError(`The connection closed before the response to command ${id}`));
    }
  }

  private createCommandId(): number {
    this.lastCommandId = (this.lastCommandId + 1) & 0xffff;
    return this.lastCommandId;
  }

  private async sendCommand(command: Command): Promise<UnitSession | null> {
    if (this.isClosed) throw new LinkError(`Cannot send ${command.type} on a closed connection`);
    const packets = fragmentMessage(encodeMessage(command), command.id, this.connection.mtu);
    const response = new Promise<UnitSession | null>((resolve, reject) => {
      this.pendingCommands.set(command.id, { resolve, reject });
    });
    const failCommand = (error: LinkError): void =>
      this.pendingCommands.get(command.id)?.reject(error);
    const cancelTimeout = this.options.setTimer(COMMAND_TIMEOUT_MS, () =>
      failCommand(new LinkError(`No response to ${command.type} within ${COMMAND_TIMEOUT_MS} ms`)),
    );
    // The packets of two commands must not interleave.
    this.lastWrite = this.lastWrite
      .then(() => this.writePackets(command.id, packets))
      .catch((cause: unknown) =>
        failCommand(new LinkError(`Writing ${command.type} failed`, { cause })),
      );
    try {
      return await response;
    } finally {
      cancelTimeout();
      this.pendingCommands.delete(command.id);
    }
  }

  private async writePackets(commandId: number, packets: Uint8Array[]): Promise<void> {
    for (const packet of packets) {
      // A command that already failed stays incomplete, so that the unit cannot execute it late.
      if (!this.pendingCommands.has(commandId)) return;
      await this.connection.writeCharacteristic(COMMAND_CHARACTERISTIC, packet);
    }
  }

  private handleMessage(bytes: Uint8Array): void {
    let message: UnitMessage;
    try {
      message = decodeMessage(unitMessageSchema, bytes);
    } catch (error) {
      if (!(error instanceof ProtocolError)) throw error;
      return this.options.onProtocolError(error);
    }
    if (message.type === "result") this.pendingCommands.get(message.id)?.resolve(message.session);
    else if (message.type === "rejection")
      this.pendingCommands.get(message.id)?.reject(new CommandRejectedError(message.code));
    else this.options.onEvent(message);
  }
}
