import { utf8 } from "@scure/base";

import { ProtocolError, ProtocolVersionError } from "./errors";
import { decodeMessage, unitMessageSchema } from "./messages";

const READING = { elapsedMs: 1000, meterWh: 50_000, powerW: 7000, peakW: 7000, soc: 40 };
const EVENT = {
  v: 1,
  type: "reading",
  sessionId: "0b8f3c52-7d14-4e6a-9c21-5a7e0d4b1f93",
  reading: READING,
};

function decodeJson(json) {
  return decodeMessage(unitMessageSchema, utf8.decode(JSON.stringify(json)));
}

test.each([65535, 255, 101, -1])("vehicle SoC %i decodes as unknown", (soc) => {
  expect(decodeJson({ ...EVENT, reading: { ...READING, soc } }).reading.soc).toBeNull();
});

test.each([0, 100])("vehicle SoC %i is a measurement", (soc) => {
  expect(decodeJson({ ...EVENT, reading: { ...READING, soc } }).reading.soc).toBe(soc);
});

test("unknown fields are ignored", () => {
  expect(decodeJson({ ...EVENT, reading: { ...READING, voltage: 400 } }).reading).toEqual(READING);
});

test("an unknown fault code decodes as an internal fault", () => {
  const status = { soc: 50, availableWh: 1, isCableConnected: true, fault: "fan_stalled" };

  expect(decodeJson({ v: 1, type: "status", status }).status.fault).toBe("internal");
});

test("another protocol version is reported as such", () => {
  expect(() => decodeJson({ ...EVENT, v: 2 })).toThrow(ProtocolVersionError);
});

test.each([
  ["no version", { ...EVENT, v: undefined }],
  ["an unknown type", { ...EVENT, type: "reboot" }],
  ["a negative meter reading", { ...EVENT, reading: { ...READING, meterWh: -1 } }],
  ["a fractional meter reading", { ...EVENT, reading: { ...READING, meterWh: 1.5 } }],
  ["a null body", null],
])("a message with %s is rejected", (_, json) => {
  expect(() => decodeJson(json)).toThrow(ProtocolError);
});

test("bytes that are not UTF-8 are rejected", () => {
  expect(() => decodeMessage(unitMessageSchema, Uint8Array.from([0xff, 0xfe]))).toThrow(
    ProtocolError,
  );
});
