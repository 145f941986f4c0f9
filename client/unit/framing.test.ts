import * as fc from "fast-check";

import { fragmentMessage, MAX_MESSAGE_BYTES, Reassembler } from "./framing";

const OPTIONS = { seed: 20270109, numRuns: 150 };
const anyMtu = fc.integer({ min: 23, max: 517 });
const anyMessage = fc.uint8Array({ minLength: 1, maxLength: MAX_MESSAGE_BYTES, size: "max" });
const multiPacketMessage = fc.uint8Array({ minLength: 60, maxLength: 400, size: "max" });
const NEXT_MESSAGE = Uint8Array.from([1, 2, 3]);

function reassemblePackets(packets) {
  const messages = [];
  const errors = [];
  const reassembler = new Reassembler(
    (message) => messages.push(message),
    (error) => errors.push(error.message),
  );
  packets.forEach((packet) => reassembler.addPacket(packet));
  return { messages, errors };
}

test("any message is reassembled at any MTU", () => {
  fc.assert(
    fc.property(anyMessage, fc.nat(), anyMtu, (message, sequenceNumber, mtu) => {
      expect(reassemblePackets(fragmentMessage(message, sequenceNumber, mtu))).toEqual({
        messages: [message],
        errors: [],
      });
    }),
    OPTIONS,
  );
});

test("no packet exceeds the MTU or the attribute size limit", () => {
  fc.assert(
    fc.property(anyMessage, anyMtu, (message, mtu) => {
      const lengths = fragmentMessage(message, 0, mtu).map((packet) => packet.length);
      expect(Math.max(...lengths)).toBeLessThanOrEqual(Math.min(mtu - 3, 512));
    }),
    { ...OPTIONS, examples: [[new Uint8Array(MAX_MESSAGE_BYTES), 517]] },
  );
});

test.each([
  ["lost", (packets, index) => packets.toSpliced(index, 1)],
  ["truncated", (packets, index) => packets.with(index, packets[index].slice(0, -1))],
])(
  "a message with a %s packet is rejected and the next message is delivered",
  (_, damagePackets) => {
    fc.assert(
      fc.property(multiPacketMessage, fc.nat(), (message, index) => {
        const packets = fragmentMessage(message, 1, 23);
        const { messages, errors } = reassemblePackets([
          ...damagePackets(packets, index % packets.length),
          ...fragmentMessage(NEXT_MESSAGE, 2, 23),
        ]);
        expect(messages).toEqual([NEXT_MESSAGE]);
        expect(errors).not.toEqual([]);
      }),
      OPTIONS,
    );
  },
);

test("arbitrary packets never prevent the next message", () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ max: 3 })), (packets) => {
      const { messages } = reassemblePackets([...packets, ...fragmentMessage(NEXT_MESSAGE, 2, 23)]);
      expect(messages.at(-1)).toEqual(NEXT_MESSAGE);
    }),
    OPTIONS,
  );
});

test("fragments of two messages are never joined", () => {
  const [firstHead] = fragmentMessage(new Uint8Array(30), 1, 23);
  const [, secondTail] = fragmentMessage(new Uint8Array(30), 2, 23);

  expect(reassemblePackets([firstHead, secondTail])).toEqual({
    messages: [],
    errors: ["Fragment 1 of message 2 is out of order"],
  });
});

test("a declared length over the limit is rejected at the first packet", () => {
  expect(reassemblePackets([Uint8Array.from([1, 0, 0xff, 0xff, 0])]).errors).toEqual([
    "Message length must be 1 to 1024, got 65535",
  ]);
});

test.each([
  [0, 23],
  [MAX_MESSAGE_BYTES + 1, 23],
  [1, 22],
])("fragmenting %i bytes at MTU %i throws", (byteCount, mtu) => {
  expect(() => fragmentMessage(new Uint8Array(byteCount), 0, mtu)).toThrow(RangeError);
});
