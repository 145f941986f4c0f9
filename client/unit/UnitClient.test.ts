import { FakeClock, flushPromises } from "../../dev/standIns/FakeClock";
import { LinkError } from "./errors";
import { fragmentMessage, Reassembler } from "./framing";
import { commandSchema, decodeMessage, encodeMessage } from "./messages";
import { COMMAND_TIMEOUT_MS, UnitClient } from "./UnitClient";

const JOB_ID = "6f1c2a94-3b7e-4d58-a0c3-9e2f71d8b465";

function createClient() {
  const clock = new FakeClock();
  const commands = [];
  const onProtocolError = jest.fn();
  const reassembler = new Reassembler(
    (bytes) => commands.push(decodeMessage(commandSchema, bytes)),
    onProtocolError,
  );
  const connection = {
    mtu: 23,
    writeCharacteristic: jest.fn(async (_, packet) => reassembler.addPacket(packet)),
    monitorCharacteristic: jest.fn(() => () => {}),
  };
  const client = new UnitClient(connection, {
    setTimer: (delayMs, callback) => clock.setTimer(delayMs, callback),
    onEvent: jest.fn(),
    onProtocolError,
  });
  const [[, notifyPacket]] = connection.monitorCharacteristic.mock.calls;
  const sendMessage = (message) =>
    fragmentMessage(encodeMessage(message), 0, 23).forEach((packet) => notifyPacket(packet));
  return { client, clock, commands, connection, onProtocolError, sendMessage };
}

test("concurrent commands arrive whole and with distinct ids", async () => {
  const { client, commands } = createClient();

  void client.getSession(JOB_ID);
  void client.stopSession(JOB_ID);
  await flushPromises();

  expect(commands).toEqual([
    { id: 1, type: "get_session", jobId: JOB_ID },
    { id: 2, type: "stop", jobId: JOB_ID },
  ]);
});

test("responses are matched by id, not by order", async () => {
  const { client, sendMessage } = createClient();
  const outcomes = Promise.allSettled([
    client.getSession(JOB_ID),
    client.acknowledgeRecord(JOB_ID),
  ]);

  sendMessage({ type: "rejection", id: 2, code: "session_running" });
  sendMessage({ type: "result", id: 1, session: null });

  expect(await outcomes).toMatchObject([{ value: null }, { reason: { code: "session_running" } }]);
});

test("a command without a response times out", async () => {
  const { client, clock } = createClient();
  const outcome = client.getSession(JOB_ID).catch((error) => error);

  await clock.advanceTime(COMMAND_TIMEOUT_MS);

  expect(await outcome).toBeInstanceOf(LinkError);
});

test("a command that timed out during a write is never completed", async () => {
  const { client, clock, connection } = createClient();
  connection.writeCharacteristic.mockImplementationOnce(
    () => new Promise((resolve) => clock.setTimer(COMMAND_TIMEOUT_MS + 1, resolve)),
  );

  await Promise.allSettled([client.stopSession(JOB_ID), clock.advanceTime(2 * COMMAND_TIMEOUT_MS)]);

  expect(connection.writeCharacteristic).toHaveBeenCalledTimes(1);
});

test("a failed write rejects the command", async () => {
  const { client, connection } = createClient();
  connection.writeCharacteristic.mockRejectedValue(new Error("GATT status 133"));

  await expect(client.getSession(JOB_ID)).rejects.toThrow(LinkError);
});

test("closing rejects a pending command without a timer", async () => {
  const { client } = createClient();
  const response = client.getSession(JOB_ID);

  client.close();

  await expect(response).rejects.toThrow(LinkError);
});

test("an invalid response is reported and leaves the command pending", async () => {
  const { client, onProtocolError, sendMessage } = createClient();
  const response = client.getSession(JOB_ID);

  sendMessage({ type: "result", id: 1, session: {} });
  sendMessage({ type: "result", id: 1, session: null });

  expect(await response).toBeNull();
  expect(onProtocolError).toHaveBeenCalledTimes(1);
});
