import { VAN_POSITION } from "../../dev/fakeServer";
import { flushPromises } from "../../dev/standIns/FakeClock";
import { createTestApp } from "../../dev/testing/createTestApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
  await app.startShift();
});
afterEach(() => jest.restoreAllMocks());

function recordStatuses() {
  const statuses = [];
  app.services.stores.connection.subscribe(({ status }) => statuses.push(status));
  return statuses;
}

/** Makes every connection attempt fail, and returns the times of the attempts. */
function refuseSockets(closeCode = 1006) {
  const attemptTimes = [];
  jest.spyOn(app.server, "openSocket").mockImplementation((_url, listener) => {
    attemptTimes.push(app.clock.getTime());
    void Promise.resolve().then(() => listener.onClose(closeCode));
    return { send: jest.fn(), close: jest.fn() };
  });
  app.services.realtime.dropConnection();
  return attemptTimes;
}

async function sendMessage(message) {
  app.server.store.sendMessage(app.server.getDriver().id, message);
  await flushPromises();
}

test("the socket's URL holds no token", async () => {
  const openSocket = jest.spyOn(app.server, "openSocket");
  await app.restartApp();
  expect(openSocket.mock.calls[0][0]).toBe("wss://dispatch.kilovan.example/realtime");
});

test("heartbeats keep one socket open", async () => {
  await app.clock.advanceTime(300_000);
  expect(app.faults.openedSocketCount).toBe(1);
});

test("half-open socket: the app is offline within 30 s, reconnects and refetches the offer", async () => {
  const statuses = recordStatuses();
  app.faults.stallSockets();
  await app.clock.advanceTime(20_000);
  const offer = app.server.emitOffer();
  await app.clock.advanceTime(10_000);

  expect(statuses).toEqual(["offline", "online"]);
  expect(app.getState("offer").offer.id).toBe(offer.id);
});

test("half-open socket: the active job is refetched", async () => {
  const job = await app.acceptJob();
  app.faults.stallSockets();
  app.server.cancelJob(job.id);
  await app.clock.advanceTime(30_000);
  expect(app.getActiveJob().status).toBe("cancelled");
});

test("with timers paused, location fixes alone replace a half-open socket", async () => {
  app.device.bluetooth.setRadioOn(false);
  const statuses = recordStatuses();
  app.clock.pauseTimers();
  app.faults.stallSockets();
  for (let fixCount = 0; fixCount < 3; fixCount += 1) {
    await app.clock.advanceTime(15_000);
    await app.device.location.emitFix(VAN_POSITION);
  }
  await flushPromises();
  expect(statuses).toEqual(["offline", "online"]);
});

test("a connection attempt that never completes is abandoned after 10 s", async () => {
  const socket = { send: jest.fn(), close: jest.fn() };
  jest.spyOn(app.server, "openSocket").mockReturnValueOnce(socket);
  await app.restartApp();
  await app.clock.advanceTime(10_000);
  expect(socket.close).toHaveBeenCalledTimes(1);
  expect(app.getState("connection").status).toBe("offline");
});

test("the backoff grows to between 15 and 30 s", async () => {
  const attemptTimes = refuseSockets();
  await app.clock.advanceTime(300_000);

  const delaysMs = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
  expect(delaysMs[0]).toBeLessThanOrEqual(2_000);
  expect(Math.min(...delaysMs.slice(4))).toBeGreaterThanOrEqual(15_000);
  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(30_000);
});

test("airplane mode changes the status without any delay", async () => {
  await app.setAirplaneMode(true);
  expect(app.getState("connection").status).toBe("offline");
  await app.clock.advanceTime(120_000);
  await app.setAirplaneMode(false);
  expect(app.getState("connection").status).toBe("online");
});

test("returning to the foreground skips the backoff", async () => {
  refuseSockets();
  await app.clock.advanceTime(120_000);
  jest.restoreAllMocks();
  app.device.system.setForeground(true);
  await flushPromises();
  expect(app.getState("connection").status).toBe("online");
});

test("an expired access token is refreshed without going offline", async () => {
  const statuses = recordStatuses();
  app.server.expireAccessTokens();
  app.server.store.accessChanges.emit();
  await flushPromises();
  expect(statuses).toEqual(["online"]);
  expect(app.faults.getRequests("POST /auth/refresh")).toHaveLength(1);
});

test("a server that refuses every token causes no refresh loop", async () => {
  refuseSockets(4401);
  await app.clock.advanceTime(1_000);
  expect(app.faults.getRequests("POST /auth/refresh")).toHaveLength(1);
});

test("resync refetches the driver, the job and the offer", async () => {
  app.faults.requests.length = 0;
  await sendMessage({ type: "resync" });
  expect(app.faults.requests.map((request) => request.endpoint)).toEqual(
    expect.arrayContaining(["GET /me", "GET /jobs/active", "GET /offers/live"]),
  );
});

test.each([{ type: "added_later" }, { type: "offer_created", offer: {} }, null])(
  "the message %j is ignored",
  async (message) => {
    jest.spyOn(console, "warn").mockImplementation();
    await sendMessage(message);
    expect(app.getState("connection").status).toBe("online");
    expect(app.getState("offer").offer).toBeNull();
  },
);

test("a network that blocks sockets still delivers the stored writes", async () => {
  const job = await app.acceptJob();
  const restore = app.faults.loseRequests("*");
  await app.arriveAtJob();
  refuseSockets();
  restore();
  await app.restartApp();
  expect(app.server.getJob(job.id).status).toBe("on_site");
});

test.each([
  ["sign-out", (services) => services.auth.signOut()],
  ["stop", (services) => services.stop()],
])("after %s the app opens no socket and sends no request", async (_name, endSession) => {
  await endSession(app.services);
  await flushPromises();
  app.faults.requests.length = 0;
  await app.setAirplaneMode(false);
  app.device.system.setForeground(true);
  await app.clock.advanceTime(120_000);

  expect(app.faults.openedSocketCount).toBe(1);
  expect(app.faults.requests).toEqual([]);
});
