import { screen } from "@testing-library/react-native";

import { darkTheme, lightTheme } from "@/constants/theme";

import { createTestApp } from "../../../dev/testing/createTestApp";
import {
  pressBackButton,
  pressButton,
  pressControl,
  renderApp,
  runStep,
} from "../../../dev/testing/renderApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
  await app.pairUnit();
});

async function openProfile() {
  await renderApp(app);
  await pressControl("tab", "Profile");
}

async function completeJobOffline() {
  await app.recordCharge(18_370);
  await app.setAirplaneMode(true);
  await app.completeJob();
}

async function completeJobWithRejectedReading() {
  const restore = app.faults.rejectRequests("POST /sessions/:id/end", 400, "invalid_request");
  await app.recordCharge(18_370);
  await app.completeJob();
  restore();
}

test("shows the driver's name, zone and plate", async () => {
  await openProfile();
  const { displayName, zone, vanPlate } = app.server.getDriver();
  expect(screen.getByText(displayName)).toBeVisible();
  expect(screen.getByText(`${zone.name} · Van ${vanPlate}`)).toBeVisible();
});

test("Forget unit removes the pairing only after the confirmation", async () => {
  await openProfile();
  await pressButton("Forget unit");
  expect(app.server.getDriver().unit).not.toBeNull();
  await pressButton("Forget unit");
  expect(app.server.getDriver().unit).toBeNull();
  expect(screen.getByText("No unit is paired yet")).toBeVisible();
});

test("a failed Forget unit keeps its dialog open with the error", async () => {
  app.faults.loseRequests("DELETE /driver/unit");
  await openProfile();
  await pressButton("Forget unit");
  await pressButton("Forget unit");
  expect(screen.getByText("Forget this unit?")).toBeVisible();
  expect(screen.getByRole("alert")).toHaveTextContent(/Can't reach Kilovan/);
});

test("Forget unit and Sign out are disabled during a job and say why", async () => {
  await app.acceptJob();
  await renderApp(app);
  await pressBackButton();
  await pressControl("tab", "Profile");
  expect(screen.getByRole("button", { name: "Forget unit" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Sign out" })).toBeDisabled();
  expect(screen.getAllByText(/^Finish your job before/)).toHaveLength(2);
});

test("a confirmed sign-out returns to Sign-in", async () => {
  await openProfile();
  await pressButton("Sign out");
  await pressButton("Sign out");
  expect(screen.getByRole("button", { name: "Sign in" })).toBeVisible();
});

test("the sign-out confirmation warns of unsent writes", async () => {
  await completeJobOffline();
  await openProfile();
  await pressButton("Sign out");
  expect(screen.getByText("1 job not synced yet")).toBeVisible();
});

test("Call dispatch dials the zone's number", async () => {
  await openProfile();
  await pressButton("Call dispatch");
  expect(app.device.system.calledPhoneNumbers).toEqual([app.server.getDriver().zone.dispatchPhone]);
});

test("a device that cannot call shows dispatch's number", async () => {
  jest.spyOn(app.device.system, "callPhoneNumber").mockRejectedValue(new Error("No dialer"));
  await openProfile();
  await pressButton("Call dispatch");
  expect(
    screen.getByText(app.server.getDriver().zone.dispatchPhone, { exact: false }),
  ).toBeVisible();
});

describe("settings", () => {
  beforeEach(openProfile);

  test.each([
    ["Light", lightTheme],
    ["Dark", darkTheme],
  ])("the appearance %s applies at once", async (label, theme) => {
    await pressButton(/^Appearance/);
    await pressControl("radio", label);
    expect(screen.getByRole("heading", { name: "Profile" })).toHaveStyle({
      color: theme.colors.textPrimary,
    });
  });

  test("the distance unit overrides the phone's", async () => {
    await pressButton(/^Distances/);
    await pressControl("radio", "Kilometres");
    await runStep(async () => {
      await app.startShift();
      app.server.emitOffer({ offer: { distanceM: 2400 } });
    });
    expect(screen.getByLabelText(/2\.4 km/)).toBeVisible();
  });

  test("the switch turns voice guidance off", async () => {
    await pressControl("switch", "Voice guidance");
    expect(app.getState("settings").isVoiceEnabled).toBe(false);
  });
});

describe("permissions", () => {
  async function openPermissions() {
    await app.services.permissions.refreshPermissions();
    await openProfile();
    await pressButton("Permissions, 1 to allow");
  }

  test("a requestable permission is granted through the prompt", async () => {
    app.device.notifier.permission = "requestable";
    await openPermissions();
    await pressButton("Allow: Notifications");
    expect(screen.getAllByText("Allowed")).toHaveLength(3);
  });

  test("a denied permission opens the system settings", async () => {
    app.device.bluetooth.setPermission("denied");
    await openPermissions();
    await pressButton("Open settings: Bluetooth");
    expect(app.device.system.openedSettingsPages).toEqual(["app"]);
  });
});

describe("sync", () => {
  test("an unsent write is listed until it is delivered", async () => {
    await completeJobOffline();
    await openProfile();
    await pressButton("Sync, 1 waiting");
    expect(screen.getByText("Completed")).toBeVisible();
    await runStep(() => app.setAirplaneMode(false));
    expect(screen.getByText("Everything is synced")).toBeVisible();
  });

  test("a rejected write shows the server's reason and can be retried", async () => {
    await completeJobWithRejectedReading();
    await openProfile();
    await pressButton(/^Sync, \d rejected/);
    expect(screen.getByText("Rejected: Injected invalid_request")).toBeVisible();
    await pressButton("Retry: Final meter reading");
    expect(screen.getByText("Everything is synced")).toBeVisible();
  });

  test("a rejected meter reading cannot be dismissed", async () => {
    await completeJobWithRejectedReading();
    await openProfile();
    await pressButton(/^Sync/);
    expect(screen.getByRole("button", { name: "Retry: Final meter reading" })).toBeVisible();
    expect(screen.queryByRole("button", { name: "Dismiss: Final meter reading" })).toBeNull();
  });
});
