import { screen } from "@testing-library/react-native";

import { SCAN_DURATION_MS } from "@/services/unit/unitScanner";

import { SimulatedUnit } from "../../../dev/simulator";
import { createTestApp } from "../../../dev/testing/createTestApp";
import { pressButton, pressControl, renderApp, runStep } from "../../../dev/testing/renderApp";

let app, bluetooth;

async function openScreen() {
  await app.restartApp();
  await renderApp(app);
  await pressControl("tab", /Profile/);
  await pressButton(/^Pair/);
}

beforeEach(async () => {
  app = await createTestApp();
  bluetooth = app.device.bluetooth;
  bluetooth.units.push(new SimulatedUnit("KV-9999", app.clock));
  await app.signIn();
});

test("selecting a unit pairs it and closes the screen", async () => {
  await openScreen();

  await pressButton("KV-0142, Strong signal");

  expect(app.server.getDriver().unit.id).toBe("KV-0142");
  expect(screen.queryByText("Choose your unit")).toBeNull();
});

test("no other unit can be selected while one is pairing", async () => {
  app.faults.delayResponses("PUT /driver/unit");
  await openScreen();

  await pressButton(/KV-0142/);

  expect(screen.getByText("Pairing…")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /KV-9999/ })).toBeNull();
});

test("a refused pairing says why", async () => {
  await openScreen();

  await pressButton("KV-9999, Good signal");

  expect(screen.getByText(/isn't registered with your fleet/)).toBeOnTheScreen();
});

test("an empty scan can be repeated", async () => {
  bluetooth.setInRange(false);
  await openScreen();
  await runStep(() => app.clock.advanceTime(SCAN_DURATION_MS));
  expect(screen.getByText("No units found")).toBeOnTheScreen();

  bluetooth.setInRange(true);
  await pressButton("Scan again");

  expect(screen.getByText("KV-0142")).toBeOnTheScreen();
});

test("the scan starts when Bluetooth is turned on", async () => {
  bluetooth.setRadioOn(false);
  await openScreen();
  expect(screen.getByText("Bluetooth is off")).toBeOnTheScreen();

  await runStep(() => bluetooth.setRadioOn(true));

  expect(screen.getByText("KV-0142")).toBeOnTheScreen();
});

test("the scan starts when permission is granted", async () => {
  bluetooth.setPermission("requestable");
  await openScreen();

  await pressButton("Allow Bluetooth");

  expect(screen.getByText("KV-0142")).toBeOnTheScreen();
});

test("a denied permission links to the app's settings", async () => {
  bluetooth.setPermission("denied");
  await openScreen();

  await pressButton("Open settings");

  expect(app.device.system.openedSettingsPages).toEqual(["app"]);
});

test("leaving the screen stops the scan", async () => {
  await openScreen();

  await pressButton("Back");

  expect(app.getState("unit").scanState).toBe("finished");
});
