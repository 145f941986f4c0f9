import { flushPromises } from "../../dev/standIns/FakeClock";
import { createTestApp } from "../../dev/testing/createTestApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
});
afterEach(() => jest.restoreAllMocks());

function getServerToken() {
  return app.server.store.pushTokens.get(app.server.getDriver().id);
}

test("sign-in sends the push token", async () => {
  await app.signIn();
  expect(getServerToken()).toBe(app.device.push.token);
  expect(app.getState("permissions").hasPushToken).toBe(true);
});

test("without a push token the warning shows and offers arrive over the socket", async () => {
  app.device.push.token = null;
  await app.startShift();
  const offer = app.server.emitOffer();
  await flushPromises();
  expect(app.getState("permissions").hasPushToken).toBe(false);
  expect(app.getState("offer").offer).toEqual(offer);
});

test("a token that the server refuses shows the warning", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  app.faults.rejectRequests("PUT /driver/push-token", 400, "invalid_request");
  await app.signIn();
  expect(app.getState("permissions").hasPushToken).toBe(false);
});

test("a lost registration is retried", async () => {
  const restore = app.faults.loseRequests("PUT /driver/push-token");
  await app.signIn();
  restore();
  await app.clock.advanceTime(1_000);
  expect(getServerToken()).toBe(app.device.push.token);
});

test("granting notifications registers the token", async () => {
  app.device.push.token = null;
  app.device.notifier.permission = "requestable";
  await app.restartApp();
  await app.signIn();

  app.device.push.token = "granted-token";
  await app.services.permissions.fixPermission("notifications");
  await flushPromises();
  expect(getServerToken()).toBe("granted-token");
});

test("malformed pushes cause no request", async () => {
  await app.signIn();
  app.faults.requests.length = 0;
  app.device.push.emitMessages(null, "text", { type: "added_later" });
  await flushPromises();
  expect(app.faults.requests).toEqual([]);
});
