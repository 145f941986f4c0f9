import { ProtocolError, ProtocolVersionError } from "@/unit/errors";
import { fragmentMessage, Reassembler } from "@/unit/framing";
import {
  type Command,
  commandHeaderSchema,
  commandSchema,
  decodeMessage,
  encodeMessage,
  parseJsonBytes,
  type WireMessage,
} from "@/unit/messages";

function findCommandId(bytes: Uint8Array): number | undefined {
  try {
    return commandHeaderSchema.safeParse(parseJsonBytes(bytes)).data?.id;
  } catch (error) {
    if (error instanceof ProtocolError) return undefined;
    throw error;
  }
}

/** The unit's end of one connection: packets in, validated commands out. */
export class PeripheralLink {
  /** The job whose running session this connection is attached to. */
  jobId: string | null = null;
  readonly protocolErrors: ProtocolError[] = [];

  private sequenceNumber = 0;
  private readonly reassembler = new Reassembler(
    (bytes) => this.handleMessage(bytes),
    (error) => this.protocolErrors.push(error),
  );

  constructor(
    private readonly mtu: number,
    private readonly sendPacket: (packet: Uint8Array) => void,
    private readonly onCommand: (command: Command) => void,
  ) {}

  receivePacket(packet: Uint8Array): void {
    this.reassembler.addPacket(packet);
  }

  sendMessage(message: WireMessage): void {
    this.sequenceNumber += 1;
    for (const packet of fragmentMessage(encodeMessage(message), this.sequenceNumber, this.mtu))
      this.sendPacket(packet);
  }

  private handleMessage(bytes: Uint8Array): void {
    try {
      this.onCommand(decodeMessage(commandSchema, bytes));
    } catch (error) {
      if (!(error instanceof ProtocolError)) throw error;
      this.protocolErrors.push(error);
      const id = findCommandId(bytes);
      const code =
        error instanceof ProtocolVersionError ? "unsupported_version" : "invalid_command";
      if (id !== undefined) this.sendMessage({ type: "rejection", id, code });
    }
  }
}
