import { createTestApp } from "../../dev/testing/createTestApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
});
afterEach(() => jest.restoreAllMocks());

test("settings survive a sign-out and a restart", async () => {
  await app.signIn();
  await app.services.settings.updateSettings({ appearance: "light" });
  await app.services.settings.updateSettings({ isVoiceEnabled: false });
  await app.services.auth.signOut();
  await app.restartApp();
  expect(app.getState("settings")).toEqual({
    appearance: "light",
    distanceUnit: "system",
    isVoiceEnabled: false,
  });
});

test("a setting that could not be stored is stored later", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  app.device.storage.isLocked = true;
  await app.services.settings.updateSettings({ distanceUnit: "km" });
  app.device.storage.isLocked = false;
  await app.clock.advanceTime(1_000);
  await app.restartApp();
  expect(app.getState("settings").distanceUnit).toBe("km");
});
