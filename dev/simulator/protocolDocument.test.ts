import { base64, hex } from "@scure/base";
import { readFileSync } from "node:fs";

import { fragmentMessage } from "@/unit/framing";
import {
  COMMAND_CHARACTERISTIC,
  INFO_CHARACTERISTIC,
  MESSAGE_CHARACTERISTIC,
  UNIT_SERVICE_UUID,
} from "@/unit/gatt";
import {
  commandSchema,
  decodeMessage,
  encodeMessage,
  unitInfoSchema,
  unitMessageSchema,
} from "@/unit/messages";

import { formatMeterRecord, getPublicKey, signMeterRecord, verifyUnitToken } from "./signatures";

const markdown = readFileSync("docs/unit-protocol.md", "utf8");

function readExample(name) {
  return new RegExp("```\\w+ " + name + "\\n([^`]+)\\n```").exec(markdown)[1];
}

test.each([
  ["Service", UNIT_SERVICE_UUID],
  ["Info", INFO_CHARACTERISTIC.characteristicUuid],
  ["Command", COMMAND_CHARACTERISTIC.characteristicUuid],
  ["Message", MESSAGE_CHARACTERISTIC.characteristicUuid],
])("the documented %s UUID is the app's", (attribute, uuid) => {
  expect(markdown).toMatch(new RegExp(`\\| ${attribute} +\\| .${uuid}`));
});

test.each([
  ["command", commandSchema],
  ["response", unitMessageSchema],
  ["info", unitInfoSchema],
  ["rejection", unitMessageSchema],
  ["ended", unitMessageSchema],
])("the %s example has exactly the protocol's fields", (name, schema) => {
  const example = JSON.parse(readExample(name));

  expect({ v: 1, ...decodeMessage(schema, encodeMessage(example)) }).toEqual(example);
});

test.each([
  ["command", 7],
  ["response", 1],
])("the %s example's bytes are what the framing produces", (name, sequenceNumber) => {
  const packets = fragmentMessage(encodeMessage(JSON.parse(readExample(name))), sequenceNumber, 23);

  expect(readExample(`${name}-packets`).replaceAll(" ", "").split("\n")).toEqual(
    packets.map((packet) => hex.encode(packet)),
  );
});

test("the token vector verifies and carries the documented claims", () => {
  const [publicKey, token] = readExample("token-vector").split("\n");

  expect(verifyUnitToken(token, publicKey)).toEqual(JSON.parse(readExample("token-claims")));
});

test("the record vector is the signature of the ended example", () => {
  const signingKey = base64.encode(new Uint8Array(32).fill(2));
  const { unitId, jobId } = JSON.parse(readExample("token-claims"));
  const { sessionId, meterStartWh, reading, end } = JSON.parse(readExample("ended")).session;
  const record = {
    unitId,
    jobId,
    sessionId,
    meterStartWh,
    meterStopWh: reading.meterWh,
    endReason: end.reason,
  };

  expect(signMeterRecord(record, signingKey)).toBe(end.signature);
  expect(readExample("record-vector").split("\n")).toEqual([
    getPublicKey(signingKey),
    formatMeterRecord(record),
    end.signature,
  ]);
});
