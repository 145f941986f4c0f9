import accounts from "../../../dev/accounts.json";
import { createTestApp } from "../../../dev/testing/createTestApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
});
afterEach(() => jest.restoreAllMocks());

test("sign-in loads the driver and connects", async () => {
  await app.signIn();
  expect(app.getState("auth")).toMatchObject({
    status: "signedIn",
    driver: { displayName: "Sam Rivera" },
  });
  expect(app.getState("connection").status).toBe("online");
});

test("the tokens are stored in the keychain only", async () => {
  await app.signIn();
  expect([...app.device.secureStorage.values.values()].join()).toContain("refresh-");
  expect([...app.device.storage.values.values()].join()).not.toMatch(/access-|refresh-/);
});

test.each(["unregistered", "suspended"])(
  "acceptance check 1: the %s account is signed out as not registered",
  async (account) => {
    await expect(app.signIn(account)).rejects.toMatchObject({ code: "not_registered" });
    await app.clock.advanceTime(0);

    expect(app.getState("auth")).toMatchObject({
      status: "signedOut",
      driver: null,
      signOutReason: "not_registered",
    });
    expect(app.device.secureStorage.values.size).toBe(0);
    expect(app.server.store.signIns.size).toBe(0);
  },
);

test("wrong credentials have their own error and cause no refresh", async () => {
  await expect(
    app.services.auth.signIn(accounts.drivers.unregistered.email, "wrong"),
  ).rejects.toMatchObject({ status: 401, code: "invalid_credentials" });
  expect(app.faults.requests.map((request) => request.endpoint)).toEqual(["POST /auth/sign-in"]);
  expect(app.getState("auth").signOutReason).toBeNull();
});

test("a throttled sign-in reports how long to wait", async () => {
  app.faults.interceptRequests("POST /auth/sign-in", () => ({
    status: 429,
    headers: { "retry-after": "90" },
    data: { code: "too_many_attempts", detail: "Wait." },
  }));
  await expect(app.signIn()).rejects.toMatchObject({
    code: "too_many_attempts",
    retryAfterMs: 90_000,
  });
});

test("sign-in times out 10 s after it began, across both of its requests", async () => {
  const deliverTokens = app.faults.delayResponses("POST /auth/sign-in");
  app.faults.delayResponses("GET /me");
  const onError = jest.fn();
  app.signIn().catch(onError);
  await app.clock.advanceTime(7_000);
  deliverTokens();

  await app.clock.advanceTime(2_999);
  expect(onError).not.toHaveBeenCalled();
  await app.clock.advanceTime(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ status: null, code: "timeout" }));
});

test("a sign-in that found no server can be retried", async () => {
  await app.setAirplaneMode(true);
  await expect(app.signIn()).rejects.toMatchObject({ status: null });
  await app.setAirplaneMode(false);
  await app.signIn();
  expect(app.getState("auth").status).toBe("signedIn");
});

test("two concurrent sign-ins send one request", async () => {
  await Promise.all([app.signIn(), app.signIn()]);
  expect(app.faults.getRequests("POST /auth/sign-in")).toHaveLength(1);
});

test("a password reset sends the trimmed address", async () => {
  await app.services.auth.requestPasswordReset(" driver@example.com ");
  expect(app.faults.getRequests("POST /auth/password-reset")[0].body).toEqual({
    email: "driver@example.com",
  });
});

test("the app starts offline with its driver, shift, job and unit token", async () => {
  const job = await app.arriveAtJob();
  const { unitToken } = app.getState("job");
  await app.setAirplaneMode(true);
  await app.restartApp();

  expect(app.getState("auth")).toMatchObject({
    status: "signedIn",
    driver: { unit: { id: app.unit.unitId } },
  });
  expect(app.getState("shift").isOnShift).toBe(true);
  expect(app.getState("job")).toEqual({ job, unitToken });
  expect(app.getState("connection").status).toBe("offline");
});

test("the app starts without waiting for a server that does not answer", async () => {
  await app.signIn();
  app.faults.delayResponses("*");
  await app.restartApp();
  expect(app.getState("auth").status).toBe("signedIn");
});

test("storage that is unavailable at start-up signs no one out", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const job = await app.acceptJob();
  app.device.storage.isLocked = true;
  await app.restartApp();
  expect(app.getState("auth").status).toBe("restoring");

  app.device.storage.isLocked = false;
  await app.clock.advanceTime(1_000);
  expect(app.getState("auth").status).toBe("signedIn");
  expect(app.getActiveJob().id).toBe(job.id);
});

test("a reinstall discards the tokens that the keychain kept", async () => {
  await app.signIn();
  app.device.storage.values.clear();
  await app.restartApp();
  expect(app.getState("auth").status).toBe("signedOut");
  expect(app.device.secureStorage.values.size).toBe(0);
});

test("a change by the dispatcher reaches the driver", async () => {
  await app.signIn();
  app.server.updateDriver({ ratePerKwh: "0.5000" });
  await app.clock.advanceTime(0);
  expect(app.getState("auth").driver.ratePerKwh).toBe("0.5000");
});
