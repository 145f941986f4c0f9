import { ProtocolError } from "./errors";

export const MIN_MTU = 23;
export const MAX_MESSAGE_BYTES = 1024;

const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;
const PACKET_HEADER_BYTES = 2;
const LENGTH_PREFIX_BYTES = 2;

/** Returns the largest value that one write or notification carries at `mtu`. */
export function getMaxPacketBytes(mtu: number): number {
  return Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES);
}

/** Prefixes `message` with its length and splits it into packets of [sequence number, fragment index, ...data]. */
export function fragmentMessage(
  message: Uint8Array,
  sequenceNumber: number,
  mtu: number,
): Uint8Array[] {
  if (!Number.isInteger(mtu) || mtu < MIN_MTU) {
    throw new RangeError(`mtu must be an integer of at least ${MIN_MTU}, got ${mtu}`);
  }
  if (message.length === 0 || message.length > MAX_MESSAGE_BYTES) {
    throw new RangeError(
      `message must have 1 to ${MAX_MESSAGE_BYTES} bytes, got ${message.length}`,
    );
  }
  const frame = [message.length >> 8, message.length & 0xff, ...message];
  const fragmentBytes = getMaxPacketBytes(mtu) - PACKET_HEADER_BYTES;
  return Array.from({ length: Math.ceil(frame.length / fragmentBytes) }, (_, index) =>
    Uint8Array.from([
      sequenceNumber & 0xff,
      index,
      ...frame.slice(index * fragmentBytes, (index + 1) * fragmentBytes),
    ]),
  );
}

interface PartialMessage {
  sequenceNumber: number;
  nextIndex: number;
  bytes: Uint8Array;
  receivedByteCount: number;
}

/** Reassembles the packets of one direction of one connection. A damaged message is reported, never delivered. */
export class Reassembler {
  private partial: PartialMessage | null = null;

  constructor(
    private readonly onMessage: (message: Uint8Array) => void,
    private readonly onError: (error: ProtocolError) => void,
  ) {}

  addPacket(packet: Uint8Array): void {
    if (packet.length <= PACKET_HEADER_BYTES)
      return this.discardMessage(`Packet of ${packet.length} bytes has no data`);
    const view = new DataView(packet.buffer, packet.byteOffset, packet.length);
    const sequenceNumber = view.getUint8(0);
    const index = view.getUint8(1);
    let data = packet.subarray(PACKET_HEADER_BYTES);

    if (index === 0) {
      if (this.partial) this.discardMessage(`Message ${this.partial.sequenceNumber} is incomplete`);
      const length = data.length > LENGTH_PREFIX_BYTES ? view.getUint16(PACKET_HEADER_BYTES) : 0;
      if (length === 0 || length > MAX_MESSAGE_BYTES) {
        return this.discardMessage(
          `Message length must be 1 to ${MAX_MESSAGE_BYTES}, got ${length}`,
        );
      }
      this.partial = {
        sequenceNumber,
        nextIndex: 0,
        bytes: new Uint8Array(length),
        receivedByteCount: 0,
      };
      data = data.subarray(LENGTH_PREFIX_BYTES);
    }

    const { partial } = this;
    if (partial?.sequenceNumber !== sequenceNumber || partial.nextIndex !== index) {
      return this.discardMessage(`Fragment ${index} of message ${sequenceNumber} is out of order`);
    }
    if (partial.receivedByteCount + data.length > partial.bytes.length) {
      return this.discardMessage(
        `Message ${sequenceNumber} exceeds its declared length ${partial.bytes.length}`,
      );
    }
    partial.bytes.set(data, partial.receivedByteCount);
    partial.receivedByteCount += data.length;
    partial.nextIndex += 1;
    if (partial.receivedByteCount === partial.bytes.length) {
      this.partial = null;
      this.onMessage(partial.bytes);
    }
  }

  private discardMessage(reason: string): void {
    this.partial = null;
    this.onError(new ProtocolError(reason));
  }
}
