import { flushPromises } from "../../dev/standIns/FakeClock";
import { createTestApp } from "../../dev/testing/createTestApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
});
afterEach(() => jest.restoreAllMocks());

test("acceptance check 2: without a paired unit the shift stays off and asks for pairing", async () => {
  await app.signIn();
  await app.services.shift.startShift();
  expect(app.getState("shift")).toEqual({
    isOnShift: false,
    isChanging: false,
    blocker: "no_unit",
    hasRejectedCharge: false,
    error: null,
  });
  expect(app.server.getDriver().onShift).toBe(false);
});

test("pairing clears the blocker", async () => {
  await app.signIn();
  await app.services.shift.startShift();
  await app.pairUnit();
  expect(app.getState("shift").blocker).toBeNull();
});

describe("with a paired unit", () => {
  beforeEach(() => app.pairUnit());

  test.each(["denied", "approximate", "disabled"])(
    "the location permission %s blocks the shift",
    async (permission) => {
      app.device.location.permission = permission;
      await app.services.shift.startShift();
      expect(app.getState("shift")).toMatchObject({ isOnShift: false, blocker: "location" });
    },
  );

  test("granting location in the settings clears the blocker on return", async () => {
    app.device.location.permission = "denied";
    await app.services.shift.startShift();
    app.device.location.permission = "granted";
    app.device.system.setForeground(true);
    await flushPromises();
    expect(app.getState("shift").blocker).toBeNull();
  });

  test("the first shift prompts for location and notifications", async () => {
    app.device.location.permission = "requestable";
    app.device.notifier.permission = "requestable";
    await app.startShift();
    expect([app.device.location.permission, app.device.notifier.permission]).toEqual([
      "granted",
      "granted",
    ]);
  });

  test("denied notifications do not block the shift", async () => {
    app.device.notifier.permission = "denied";
    await app.services.shift.startShift();
    expect(app.server.getDriver().onShift).toBe(true);
  });

  test("offline the shift stays off with an error, which clears on reconnect", async () => {
    await app.setAirplaneMode(true);
    await app.services.shift.startShift();
    expect(app.getState("shift")).toMatchObject({
      isOnShift: false,
      isChanging: false,
      error: { status: null },
    });

    await app.setAirplaneMode(false);
    expect(app.getState("shift")).toMatchObject({ isOnShift: false, error: null });
  });

  test("a lost response is corrected from the server", async () => {
    app.faults.loseResponses("PUT /driver/shift");
    await app.services.shift.startShift();
    await flushPromises();
    expect(app.getState("shift")).toMatchObject({ isOnShift: true, error: null });
  });

  test("a unit that another driver took over asks for pairing", async () => {
    app.server.getDriver().unit = null;
    await app.services.shift.startShift();
    await flushPromises();
    expect(app.getState("shift")).toMatchObject({ isOnShift: false, blocker: "no_unit" });
  });

  test("a stale profile response does not switch the shift off", async () => {
    const deliverResponse = app.faults.delayResponses("GET /me");
    const refresh = app.services.auth.refreshDriver();
    await flushPromises();
    await app.startShift();
    const onShiftChange = jest.fn();
    app.services.stores.shift.subscribe(onShiftChange);
    deliverResponse();
    await refresh;
    expect(onShiftChange).not.toHaveBeenCalled();
  });

  test("a shift that the dispatcher ends is off on the phone", async () => {
    await app.startShift();
    app.server.updateDriver({ onShift: false });
    await flushPromises();
    expect(app.getState("shift").isOnShift).toBe(false);
  });
});
