import { ed25519 } from "@noble/curves/ed25519.js";
import { base64, utf8 } from "@scure/base";

import { fragmentMessage, Reassembler } from "@/unit/framing";
import { COMMAND_CHARACTERISTIC, MESSAGE_CHARACTERISTIC } from "@/unit/gatt";
import { parseJsonBytes } from "@/unit/messages";
import { UnitClient } from "@/unit/UnitClient";

import accounts from "../accounts.json";
import { FakeClock, flushPromises } from "../standIns/FakeClock";
import { MAX_RECORD_COUNT } from "./ChargeController";
import { getPublicKey, signUnitToken, SimulatedBleTransport, SimulatedUnit } from "./index";

const UNIT_ID = "KV-0142";
const JOB_ID = "6f1c2a94-3b7e-4d58-a0c3-9e2f71d8b465";
const OTHER_ID = "11111111-2222-4333-8444-555555555555";
const SESSION_ID = "0b8f3c52-7d14-4e6a-9c21-5a7e0d4b1f93";

let clock, unit, bluetooth, phone;

async function connectPhone(transport = bluetooth) {
  const connection = await transport.connect(transport.getDeviceId(UNIT_ID), 1000);
  const messages = [];
  const reassembler = new Reassembler((bytes) => messages.push(parseJsonBytes(bytes)), jest.fn());
  connection.monitorCharacteristic(MESSAGE_CHARACTERISTIC, (packet) =>
    reassembler.addPacket(packet),
  );
  const client = new UnitClient(connection, {
    setTimer: (delayMs, callback) => clock.setTimer(delayMs, callback),
    onEvent: jest.fn(),
    onProtocolError: jest.fn(),
  });
  return { client, connection, messages };
}

function createToken(claims = {}, signingKey = accounts.unitTokenSigningKey) {
  const exp = clock.getTime() / 1000 + 3600;
  return signUnitToken(
    { jobId: JOB_ID, unitId: UNIT_ID, targetWh: 20_000, targetSoc: null, exp, ...claims },
    signingKey,
  );
}

function startSession(token = createToken()) {
  return phone.client.startSession(JOB_ID, SESSION_ID, token);
}

async function runSession(claims) {
  unit.setSpeedFactor(300);
  await startSession(createToken(claims));
  await clock.advanceTime(120_000);
  const session = await phone.client.getSession(JOB_ID);
  return { ...session, energyWh: session.reading.meterWh - session.meterStartWh };
}

async function writeCommand(command, selectPackets = (packets) => packets) {
  for (const packet of selectPackets(
    fragmentMessage(utf8.decode(JSON.stringify(command)), 9, 23),
  )) {
    await phone.connection.writeCharacteristic(COMMAND_CHARACTERISTIC, packet);
  }
  await flushPromises();
}

beforeEach(async () => {
  clock = new FakeClock();
  unit = new SimulatedUnit(UNIT_ID, clock);
  bluetooth = new SimulatedBleTransport(clock, [unit]);
  unit.plugCable();
  phone = await connectPhone();
});

describe("start", () => {
  function createAlteredToken() {
    const [header, , signature] = createToken().split(".");
    return [header, createToken({ targetWh: 90_000 }).split(".")[1], signature].join(".");
  }

  test.each([
    ["another job's token", () => createToken({ jobId: OTHER_ID }), "wrong_job"],
    ["another unit's token", () => createToken({ unitId: "KV-0157" }), "wrong_unit"],
    ["an expired token", () => createToken({ exp: clock.getTime() / 1000 }), "token_expired"],
    ["an altered token", createAlteredToken, "token_invalid"],
    [
      "a token signed with another key",
      () => createToken({}, accounts.unitSigningKeys[UNIT_ID]),
      "token_invalid",
    ],
    ["a token for another audience", () => createToken({ aud: "kilovan-api" }), "token_invalid"],
    ["a malformed token", () => "a.b.c", "token_invalid"],
  ])("rejects %s", async (_, getToken, code) => {
    await expect(startSession(getToken())).rejects.toMatchObject({ code });
    expect(unit.getStatus().isCharging).toBe(false);
  });

  test.each([
    ["no_cable", () => unit.unplugCable()],
    ["battery_low", () => unit.setSoc(9)],
    ["unit_fault", () => unit.setFault("isolation")],
    [
      "unit_busy",
      () => phone.client.startSession(OTHER_ID, OTHER_ID, createToken({ jobId: OTHER_ID })),
    ],
  ])("rejects with %s", async (code, prepareUnit) => {
    await prepareUnit();

    await expect(startSession()).rejects.toMatchObject({ code });
  });

  test("rejects with storage_full instead of overwriting a record", async () => {
    await runSession();
    const snapshot = JSON.parse(unit.saveState());
    snapshot.unit.sessions = Array(MAX_RECORD_COUNT).fill({
      ...snapshot.unit.sessions[0],
      jobId: OTHER_ID,
    });
    unit.restoreState(JSON.stringify(snapshot));

    await expect(startSession()).rejects.toMatchObject({ code: "storage_full" });
  });

  test("a repeated start returns the running session", async () => {
    await startSession();

    const session = await phone.client.startSession(JOB_ID, OTHER_ID, createToken());

    expect(session.sessionId).toBe(SESSION_ID);
  });

  test("rejects a job whose session has ended", async () => {
    await runSession();

    await expect(startSession()).rejects.toMatchObject({ code: "session_ended" });
  });

  test("rejects a fresh token for a job whose record was acknowledged", async () => {
    await runSession();
    await phone.client.acknowledgeRecord(JOB_ID);

    await expect(startSession()).rejects.toMatchObject({ code: "session_ended" });
  });
});

describe("packets at MTU 23", () => {
  const createStartCommand = () => ({
    v: 1,
    id: 9,
    type: "start",
    jobId: JOB_ID,
    sessionId: SESSION_ID,
    token: createToken(),
  });

  test("a fragmented unit token starts a session", async () => {
    await writeCommand(createStartCommand());

    expect(unit.getStatus().isCharging).toBe(true);
  });

  test("an incomplete start command starts nothing", async () => {
    await writeCommand(createStartCommand(), (packets) => packets.slice(0, -1));

    expect(await phone.client.getSession(JOB_ID)).toBeNull();
  });

  test("a write over 20 bytes fails", async () => {
    await expect(
      phone.connection.writeCharacteristic(COMMAND_CHARACTERISTIC, new Uint8Array(21)),
    ).rejects.toThrow("does not fit MTU 23");
  });

  test.each([
    ["unsupported_version", { v: 2, id: 9, type: "stop", jobId: JOB_ID }],
    ["invalid_command", { v: 1, id: 9, type: "stop" }],
  ])("a bad command is rejected with %s", async (code, command) => {
    await writeCommand(command);

    expect(phone.messages).toEqual([{ v: 1, type: "rejection", id: 9, code }]);
  });
});

describe("automatic stop", () => {
  test("stops exactly at the energy target", async () => {
    expect(await runSession({ targetWh: 18_370 })).toMatchObject({
      energyWh: 18_370,
      end: { reason: "target" },
    });
  });

  test("stops exactly at the SoC target", async () => {
    unit.plugCable({ capacityKwh: 60, soc: 20 });

    expect(await runSession({ targetWh: null, targetSoc: 80 })).toMatchObject({
      energyWh: 36_000,
      reading: { soc: 80 },
      end: { reason: "target" },
    });
  });

  test("stops with a fault at the unit's reserve", async () => {
    unit.setSoc(15);

    expect(await runSession()).toMatchObject({
      energyWh: 5000,
      end: { reason: "fault", fault: "reserve_reached" },
    });
  });

  test("stops with a fault when the cable is removed", async () => {
    await startSession();

    unit.unplugCable();

    expect((await phone.client.getSession(JOB_ID)).end).toMatchObject({
      reason: "fault",
      fault: "cable_removed",
    });
  });

  test("ends the session with an internal fault after a restart", async () => {
    await startSession();

    unit.restartFirmware();

    expect((await phone.client.getSession(JOB_ID)).end).toMatchObject({
      reason: "fault",
      fault: "internal",
    });
  });

  test("stops 60 s after link loss", async () => {
    await startSession();
    bluetooth.dropConnections();

    await clock.advanceTime(90_000);

    const { client } = await connectPhone();
    expect(await client.getSession(JOB_ID)).toMatchObject({
      reading: { elapsedMs: 60_000 },
      end: { reason: "link_lost" },
    });
  });

  test("continues if the job's phone reconnects within 60 s", async () => {
    await startSession();
    bluetooth.dropConnections();
    await clock.advanceTime(59_000);

    await (await connectPhone()).client.getSession(JOB_ID);
    await clock.advanceTime(120_000);

    expect(unit.getStatus().isCharging).toBe(true);
  });
});

describe("a phone without the job id", () => {
  let otherPhone;

  beforeEach(async () => {
    otherPhone = await connectPhone(new SimulatedBleTransport(clock, [unit], "other"));
    await startSession();
  });

  test("receives only status events", async () => {
    await clock.advanceTime(5000);
    await phone.client.stopSession(JOB_ID);

    expect(new Set(otherPhone.messages.map((message) => message.type))).toEqual(
      new Set(["status"]),
    );
  });

  test("cannot stop the session", async () => {
    expect(await otherPhone.client.stopSession(OTHER_ID)).toBeNull();
    expect(unit.getStatus().isCharging).toBe(true);
  });

  test("does not postpone the link-loss stop", async () => {
    bluetooth.dropConnections();

    await clock.advanceTime(60_000);

    expect(unit.meterRecords).toMatchObject([{ endReason: "link_lost" }]);
  });
});

describe("meter records", () => {
  test("the signature covers the ids, both readings and the end reason", async () => {
    const { end } = await runSession();
    const text = `kilovan-meter-record:1|${UNIT_ID}|${JOB_ID}|${SESSION_ID}|4182600|4202600|target`;
    const publicKey = base64.decode(getPublicKey(accounts.unitSigningKeys[UNIT_ID]));

    expect(ed25519.verify(base64.decode(end.signature), utf8.decode(text), publicKey)).toBe(true);
  });

  test("a record is kept until it is acknowledged", async () => {
    await runSession();
    expect(unit.getStatus().unacknowledgedJobIds).toEqual([JOB_ID]);

    await phone.client.acknowledgeRecord(JOB_ID);

    expect(unit.getStatus().unacknowledgedJobIds).toEqual([]);
  });

  test("a running session cannot be acknowledged", async () => {
    await startSession();

    await expect(phone.client.acknowledgeRecord(JOB_ID)).rejects.toMatchObject({
      code: "session_running",
    });
  });

  test("a repeated stop returns the same record", async () => {
    const { end } = await runSession();

    expect((await phone.client.stopSession(JOB_ID)).end).toEqual(end);
  });

  test("a restored unit applies the link-loss stop to the time since it was saved", async () => {
    await startSession();
    await clock.advanceTime(10_000);
    const savedState = unit.saveState();
    bluetooth.dropConnections();
    await clock.advanceTime(300_000);

    const restoredUnit = new SimulatedUnit(UNIT_ID, clock);
    restoredUnit.restoreState(savedState);

    expect(restoredUnit.meterRecords).toEqual([
      { ...unit.meterRecords[0], endReason: "link_lost" },
    ]);
  });
});

test("power tapers as the vehicle fills", async () => {
  await runSession({ targetWh: null, targetSoc: 95 });

  const { reading } = phone.messages.findLast((message) => message.type === "reading");
  expect(reading.powerW).toBeLessThan(reading.peakW / 2);
});

test("a failed connection attempt fires the disconnect event", async () => {
  const deviceId = bluetooth.getDeviceId(UNIT_ID);
  bluetooth.setInRange(false);
  const listener = jest.fn();
  bluetooth.onDisconnect(deviceId, listener);

  const [outcome] = await Promise.allSettled([
    bluetooth.connect(deviceId, 1000),
    clock.advanceTime(1000),
  ]);

  expect(outcome.status).toBe("rejected");
  expect(listener).toHaveBeenCalledTimes(1);
});
