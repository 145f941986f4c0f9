import type { TestServer } from "../../dev/testing/startTestServer";
import { captureState } from "../support/captureState";
import type { DriverApp } from "../support/DriverApp";
import { expect, test } from "../support/fixtures";

const LONG_NAMES = {
  vehicleMake: "Mercedes-Benz",
  vehicleModel: "EQS 580 4MATIC SUV Night Edition",
  vehicleColor: "Obsidian Black Metallic",
};

async function captureText(
  app: DriverApp,
  text: string | RegExp,
  name: string,
  isDense = false,
): Promise<void> {
  await expect(app.getText(text)).toBeVisible();
  await captureState(app.page, name, { isDense });
}

async function startShift(app: DriverApp): Promise<void> {
  await app.page.clock.install();
  await app.signInNewDriver();
  await app.setConditions({ speed: "real" });
  await app.startShift();
}

/** The server's clock cannot skip, so the open session's start moves back instead. */
async function skipMinutes(app: DriverApp, server: TestServer, minuteCount: number): Promise<void> {
  await app.page.evaluate(() => world.services.outbox.flushOutbox());
  await server.database.runQuery(
    "UPDATE charging_chargesession SET started_at = started_at - make_interval(mins => $1) WHERE ended_at IS NULL",
    minuteCount,
  );
  for (let index = 0; index < minuteCount; index += 1) await app.page.clock.fastForward(60_000);
  // The skipped time looks like missed heartbeats.
  await app.page.evaluate(() => world.services.realtime.reconnect());
  await app.page.waitForFunction(
    () => world.services.stores.connection.getState().status === "online",
  );
}

test("pairing", async ({ app, page }) => {
  await app.signInNewDriver({ unitId: null });
  await app.setConditions({ isBluetoothAllowed: false, isUnitInRange: false });
  await app.getButton(/^Pair/).click();
  await captureText(app, "Bluetooth isn't allowed", "pair-bluetooth-denied");
  await app.setConditions({ isBluetoothAllowed: true, isBluetoothOn: false });
  await captureText(app, "Bluetooth is off", "pair-bluetooth-off");
  await app.setConditions({ isBluetoothOn: true });
  await captureText(app, "Looking for units", "pair-scanning");
  await captureText(app, "No units found", "pair-none-found");
  await app.setConditions({ isUnitInRange: true });
  await app.getButton("Scan again").click();
  await captureText(app, "Choose your unit", "pair-units-found", true);

  await page.route("**/driver/unit", async (route) => {
    await captureText(app, "Pairing…", "pair-pairing");
    await route.continue({ postData: { unitId: "KV-9999" } });
  });
  await app.getButton(/KV-0142/).click();
  await captureText(app, "isn't registered", "pair-refused", true);
});

test("a charge from arrival to its target", async ({ app, page, server }) => {
  await startShift(app);
  await app.acceptJob({ targetKwh: "20" });
  await app.arriveAtCar();
  await captureText(app, "Plug the cable into the car", "session-no-cable");
  await app.setConditions({ isUnitInRange: false });
  await captureText(app, "Connecting to your unit", "session-connecting");
  await captureText(app, "Can't reach your unit", "session-connection-failed");
  await app.setConditions({ isUnitInRange: true, isBluetoothOn: false });
  await captureText(app, "Bluetooth is off", "session-bluetooth-off");
  await app.setConditions({ isBluetoothOn: true });
  await page.evaluate(() => {
    world.bluetooth.setPermission("requestable");
    world.system.setForeground(true);
    world.plugCable();
  });
  await captureText(app, "Connect to your unit", "session-not-connected");
  await app.getButton("Connect").click();
  await captureText(app, "Cable plugged in", "session-ready");

  await app.startCharge();
  await skipMinutes(app, server, 19);
  await captureText(app, /min left/, "session-charging", true);
  await skipMinutes(app, server, 9);
  await captureText(app, "The customer has been notified.", "summary-target", true);
});

test("a charge's error states with long names", async ({ app, page, server }) => {
  await startShift(app);
  await app.acceptJob({ ...LONG_NAMES, targetKwh: null, targetSoc: 80 });
  await app.arriveAtCar();
  await app.setConditions({ isBluetoothAllowed: false });
  await captureText(app, "Bluetooth isn't allowed", "session-bluetooth-denied", true);
  await app.setConditions({ isBluetoothAllowed: true });
  await page.evaluate(() => world.getPairedUnit().setSoc(8));
  await captureText(app, "Unit battery too low", "session-unit-low", true);

  const unitToken = await page.evaluate(() => world.services.stores.job.getState().unitToken);
  await page.evaluate(() => {
    world.getPairedUnit().setSoc(90);
    world.getPairedUnit().plugCable({ isSocReported: false });
    world.services.stores.job.setState({ unitToken: "a.b.c" });
  });
  await app.getButton("Start").click();
  await captureText(app, "Charging didn't start", "session-start-rejected", true);
  await page.evaluate(
    (token) => world.services.stores.job.setState({ unitToken: token }),
    unitToken,
  );
  await app.getButton("Start").click();
  await expect(app.getButton("Stop")).toBeVisible();
  await skipMinutes(app, server, 10);
  await captureText(app, "doesn't report its battery level", "session-soc-unknown", true);

  await app.setConditions({ isUnitInRange: false });
  await page.clock.fastForward(15_000);
  await captureText(app, "Reconnecting to your unit", "session-reconnecting", true);
  await skipMinutes(app, server, 3);
  await captureText(app, "Connection lost", "summary-link-lost", true);
});

test("a manual stop", async ({ app, page, server }) => {
  await startShift(app);
  await app.acceptJob({ targetKwh: null, targetSoc: 80 });
  await app.arriveAtCar();
  await app.startCharge();
  await skipMinutes(app, server, 12);
  await app.getButton("Stop").click();
  await captureText(app, "Stop charging?", "session-stop-confirmation", true);
  await app.setConditions({ isAirplaneMode: true });
  await page.evaluate(() => (world.bluetooth.isDroppingNotifications = true));
  await app.getButton("Stop charging").click();
  await captureText(app, "Stopping", "session-stopping");
  await page.evaluate(() => (world.bluetooth.isDroppingNotifications = false));
  await captureText(app, "This job is saved on your phone", "summary-offline", true);
  await app.setConditions({ isAirplaneMode: false });
  await captureText(app, "The customer has been notified.", "summary-manual");
});

for (const { name, title, unitSoc, minuteCount } of [
  { name: "summary-full", title: "Battery full", unitSoc: 90, minuteCount: 46 },
  { name: "summary-fault", title: "Unit fault", unitSoc: 16, minuteCount: 10 },
]) {
  test(`a charge that ends with "${title}"`, async ({ app, page, server }) => {
    await startShift(app);
    await app.acceptJob({ targetKwh: "20" });
    await app.arriveAtCar();
    await page.evaluate((soc) => {
      world.getPairedUnit().setSoc(soc);
      world.getPairedUnit().plugCable({ capacityKwh: 40, soc: 55, fullAtSoc: 98 });
    }, unitSoc);
    await app.getButton("Start").click();
    await expect(app.getButton("Stop")).toBeVisible();
    await skipMinutes(app, server, minuteCount);
    await captureText(app, title, name);
  });
}

test("a charge that the server rejects", async ({ app, page, server }) => {
  await startShift(app);
  await app.acceptJob({ targetKwh: "20" });
  await app.arriveAtCar();
  await page.evaluate(() => world.getPairedUnit().setSoc(11));
  await app.startCharge();
  await page.route("**/sessions/*/end", (route) =>
    route.fulfill({
      status: 400,
      headers: { "access-control-allow-origin": "*" },
      json: { code: "invalid_request", detail: "The meter record is not valid." },
    }),
  );
  await skipMinutes(app, server, 2);
  await app.getButton("Close job").click();
  await captureText(app, "Your last charge didn't sync", "home-charge-rejected", true);

  await page.unroute("**/sessions/*/end");
  await app.getButton("Retry sync").click();
  await captureText(app, "No requests: unit battery low", "home-unit-at-reserve");
});
