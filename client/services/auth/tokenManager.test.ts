import { flushPromises } from "../../../dev/standIns/FakeClock";
import { createTestApp } from "../../../dev/testing/createTestApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
  await app.signIn();
});
afterEach(() => jest.restoreAllMocks());

function getRefreshCount() {
  return app.faults.getRequests("POST /auth/refresh").length;
}

test("refresh race: five concurrent 401s cause one refresh and five retries", async () => {
  app.server.expireAccessTokens();
  app.faults.requests.length = 0;

  await Promise.all(Array.from({ length: 5 }, () => app.services.api.getDriver()));

  expect(getRefreshCount()).toBe(1);
  expect(app.faults.getRequests("GET /me")).toHaveLength(10);
  expect(app.getState("auth").status).toBe("signedIn");
});

test("a 401 that arrives after the refresh reuses the new token", async () => {
  app.server.expireAccessTokens();
  const deliverResponses = app.faults.delayResponses("GET /offers/live");
  const slowRequest = app.services.api.getLiveOffer();
  await app.services.api.getDriver();
  deliverResponses();

  await expect(slowRequest).resolves.toBeNull();
  expect(getRefreshCount()).toBe(1);
});

test("a request is retried once, and a second 401 signs the driver out", async () => {
  app.faults.requests.length = 0;
  app.faults.rejectRequests("GET /me", 401, "not_authenticated");

  await expect(app.services.api.getDriver()).rejects.toMatchObject({ status: 401 });
  await flushPromises();

  expect(app.faults.getRequests("GET /me")).toHaveLength(2);
  expect(app.getState("auth")).toMatchObject({ status: "signedOut", signOutReason: "expired" });
});

test("a refresh whose response was lost succeeds when repeated", async () => {
  app.server.expireAccessTokens();
  const restore = app.faults.loseResponses("POST /auth/refresh");
  await expect(app.services.api.getDriver()).rejects.toMatchObject({ status: null });
  restore();

  await expect(app.services.api.getDriver()).resolves.toMatchObject({ status: "active" });
});

test.each([
  ["a timeout", (faults) => faults.delayResponses("POST /auth/refresh")],
  ["a 500", (faults) => faults.rejectRequests("POST /auth/refresh", 500, "server_error")],
  ["a 429", (faults) => faults.rejectRequests("POST /auth/refresh", 429, "too_many_attempts")],
  [
    "a proxy's 401",
    (faults) => faults.interceptRequests("*", () => ({ status: 401, data: "<html>" })),
  ],
])("%s during a refresh signs no one out", async (_name, injectFault) => {
  app.server.expireAccessTokens();
  injectFault(app.faults);
  void app.services.auth.refreshDriver();
  await app.clock.advanceTime(60_000);

  expect(getRefreshCount()).toBeGreaterThan(1);
  expect(app.getState("auth")).toMatchObject({ status: "signedIn", pendingSignOutReason: null });
});

test("a rejected refresh token signs the driver out", async () => {
  app.server.revokeSignIns();
  await flushPromises();
  expect(app.getState("auth")).toMatchObject({ status: "signedOut", signOutReason: "expired" });
  expect(app.device.secureStorage.values.size).toBe(0);
});

test("locked keychain: a failed token read during a charge signs no one out and is retried", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const sessionId = await app.recordSessionStart();
  const jobId = app.getActiveJob().id;
  app.device.secureStorage.isLocked = true;
  await app.restartApp();
  await app.services.jobs.recordSessionEnd(jobId, sessionId, app.createSessionEnd(7_200));
  await app.clock.advanceTime(45_000);
  expect(app.getState("auth")).toMatchObject({ status: "signedIn", pendingSignOutReason: null });
  expect(app.server.getJob(jobId).earnings).toBe("0.00");

  app.device.secureStorage.isLocked = false;
  await app.clock.advanceTime(30_000);
  expect(app.server.getJob(jobId).earnings).toBe("3.24");
});

test("tokens that were refreshed while the keychain was locked are saved later", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  app.device.secureStorage.isLocked = true;
  // The second rotation invalidates the refresh token that the keychain still holds.
  for (let rotation = 0; rotation < 2; rotation += 1) {
    app.server.expireAccessTokens();
    await app.services.api.getDriver();
  }
  app.device.secureStorage.isLocked = false;
  await app.clock.advanceTime(30_000);

  app.server.expireAccessTokens();
  await app.restartApp();
  expect(app.getState("connection").status).toBe("online");
});
