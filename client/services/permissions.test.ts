import { createTestApp } from "../../dev/testing/createTestApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
});
afterEach(() => jest.restoreAllMocks());

test("start-up reads the permissions without a prompt", async () => {
  app.device.location.permission = "requestable";
  app.device.notifier.permission = "denied";
  await app.restartApp();
  expect(app.getState("permissions")).toMatchObject({
    location: "requestable",
    bluetooth: "granted",
    notifications: "denied",
  });
});

test("fixPermission prompts while the system allows it", async () => {
  app.device.location.permission = "requestable";
  await app.services.permissions.fixPermission("location");
  expect(app.getState("permissions").location).toBe("granted");
});

test("a refused prompt does not open the settings", async () => {
  app.device.location.permission = "requestable";
  jest.spyOn(app.device.location, "requestPermission").mockResolvedValue("denied");
  await app.services.permissions.fixPermission("location");
  expect(app.device.system.openedSettingsPages).toEqual([]);
});

test.each([
  ["denied", "app"],
  ["approximate", "app"],
  ["disabled", "location"],
])("fixPermission for %s location opens the %s settings", async (permission, expectedPage) => {
  app.device.location.permission = permission;
  await app.services.permissions.fixPermission("location");
  expect(app.device.system.openedSettingsPages).toEqual([expectedPage]);
});

test("a permission that cannot be read does not prevent start-up", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  jest.spyOn(app.device.notifier, "getPermission").mockRejectedValue(new Error("Injected failure"));
  await app.restartApp();
  expect(app.getState("auth").status).toBe("signedOut");
});
