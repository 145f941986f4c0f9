import { screen } from "@testing-library/react-native";

import { TestApp } from "../../../dev/testing/createTestApp";
import { pressButton, pressControl, renderApp, runStep } from "../../../dev/testing/renderApp";

let app;

beforeEach(() => {
  app = new TestApp();
});

/** Starts the app, runs `prepareState` on its services and mounts the screens. */
async function openHome(prepareState) {
  await app.startApp();
  await prepareState();
  await renderApp(app);
}

function getShiftSwitch() {
  return screen.getByRole("switch", { name: "On shift" });
}

function toggleShift() {
  return pressControl("switch", "On shift");
}

test("acceptance check 2: without a unit the toggle stays off and the pairing prompt is shown", async () => {
  await openHome(() => app.signIn());
  expect(screen.queryByText("Pair your charging unit")).toBeNull();
  await toggleShift();
  expect(getShiftSwitch()).not.toBeChecked();
  expect(screen.getByText("Pair your charging unit")).toBeVisible();
});

test("the pairing prompt's button starts the scan for units", async () => {
  await openHome(() => app.signIn());
  await toggleShift();
  await pressButton("Pair unit");
  expect(app.getState("unit").scanState).toBe("scanning");
});

test("shows the name of the driver's zone", async () => {
  await openHome(() => app.signIn());
  expect(screen.getByText("Downtown")).toBeVisible();
});

test("the toggle starts the shift", async () => {
  await openHome(() => app.pairUnit());
  await toggleShift();
  expect(getShiftSwitch()).toBeChecked();
  expect(app.server.getDriver().onShift).toBe(true);
});

test("the toggle ends the shift", async () => {
  await openHome(() => app.startShift());
  await toggleShift();
  expect(getShiftSwitch()).not.toBeChecked();
  expect(app.server.getDriver().onShift).toBe(false);
});

test("a failed shift start leaves the toggle off and says why", async () => {
  app.faults.loseRequests("PUT /driver/shift");
  await openHome(() => app.pairUnit());
  await toggleShift();
  expect(getShiftSwitch()).not.toBeChecked();
  expect(screen.getByText(/Can't reach Kilovan/)).toBeVisible();
});

test("an eligible driver waits for requests with no alert", async () => {
  await openHome(() => app.startShift());
  expect(screen.getByText("Waiting for requests")).toBeVisible();
  expect(screen.queryByRole("alert")).toBeNull();
});

test.each([
  ["denied", "Open settings", "app"],
  ["approximate", "Turn on precise location", "app"],
  ["disabled", "Turn on location", "location"],
])("%s location keeps the shift off and offers %j", async (permission, label, settingsPage) => {
  app.device.location.permission = permission;
  await openHome(() => app.pairUnit());
  await toggleShift();
  await pressButton(label);
  expect(getShiftSwitch()).not.toBeChecked();
  expect(app.device.system.openedSettingsPages).toEqual([settingsPage]);
});

test("a missing fix gets a notice only after 5 s", async () => {
  await openHome(() => app.pairUnit());
  await toggleShift();
  expect(screen.queryByText("No GPS signal")).toBeNull();
  await runStep(() => app.clock.advanceTime(5000));
  expect(screen.getByText("No GPS signal")).toBeVisible();
});

test("a driver outside the zone gets directions to it", async () => {
  await openHome(() => app.startShift({ lat: 40, lng: -77.03 }));
  await pressButton("Directions to zone");
  expect(screen.getByText("No requests: outside your zone")).toBeVisible();
  expect(app.device.system.openedDestinations).toHaveLength(1);
});

test("the shift says when it is offline", async () => {
  await openHome(() => app.startShift());
  await runStep(() => app.setAirplaneMode(true));
  expect(screen.getByText("Offline – not receiving jobs")).toBeVisible();
});

test("a unit below 10% is named as the reason for no requests", async () => {
  await openHome(() => app.startShift());
  await runStep(() => app.unit.setSoc(9));
  expect(screen.getByText("No requests: unit battery low")).toBeVisible();
});

test("a unit out of range keeps its last reading and does not stop requests", async () => {
  app.unit.setSoc(59);
  await openHome(() => app.startShift());
  await runStep(async () => {
    app.device.bluetooth.setInRange(false);
    await app.clock.advanceTime(30_000);
  });
  expect(screen.getByText("Can't reach your unit")).toBeVisible();
  expect(screen.getByText("59%")).toBeVisible();
  expect(screen.getByText("Waiting for requests")).toBeVisible();
});

test("Bluetooth that is off offers its settings", async () => {
  await openHome(() => app.pairUnit());
  await runStep(() => app.device.bluetooth.setRadioOn(false));
  await pressButton("Open settings");
  expect(app.device.system.openedSettingsPages).toEqual(["bluetooth"]);
});

test("denied notifications show a warning with a fix, and requests can still arrive", async () => {
  app.device.notifier.permission = "denied";
  await openHome(() => app.startShift());
  await pressButton("Turn on notifications");
  expect(app.device.system.openedSettingsPages).toEqual(["app"]);
  expect(screen.getByText("Waiting for requests")).toBeVisible();
});

test("a missing push token shows a notice that is no alert", async () => {
  jest.spyOn(app.device.push, "register").mockResolvedValue(null);
  await openHome(() => app.startShift());
  expect(screen.getByText(/Push notifications are unavailable/)).toBeVisible();
  expect(screen.queryByRole("alert")).toBeNull();
});

test("totals are marked busy while they load", async () => {
  app.faults.delayResponses("GET /jobs");
  await openHome(() => app.signIn());
  expect(screen.getByLabelText(/^Jobs today/)).toBeBusy();
});

test("saved totals stay on screen, marked as out of date, if a refresh fails", async () => {
  app.server.addFinishedJob();
  await openHome(() => app.signIn());
  app.faults.rejectRequests("GET /jobs", 500, "server_error");
  await runStep(() => app.services.history.refreshHistory());
  expect(screen.getByLabelText("Jobs today: 1")).toBeVisible();
  expect(screen.getByText("Today's totals may be out of date")).toBeVisible();
});

test("totals that failed to load can be retried", async () => {
  app.server.addFinishedJob();
  const restore = app.faults.rejectRequests("GET /jobs", 500, "server_error");
  await openHome(() => app.signIn());
  restore();
  await pressButton("Try again");
  expect(screen.getByLabelText("Jobs today: 1")).toBeVisible();
});
