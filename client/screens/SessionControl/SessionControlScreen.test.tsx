import { screen } from "@testing-library/react-native";

import * as appTextModule from "@/components/AppText";

import { createTestApp } from "../../../dev/testing/createTestApp";
import {
  pressBackButton,
  pressButton,
  pressControl,
  renderApp,
  runStep,
} from "../../../dev/testing/renderApp";

let app, bluetooth;

const getButton = (name) => screen.getByRole("button", { name });
const advanceTime = (durationMs) => runStep(() => app.clock.advanceTime(durationMs));

beforeEach(async () => {
  app = await createTestApp();
  bluetooth = app.device.bluetooth;
});

describe("before Start", () => {
  beforeEach(async () => {
    app.unit.plugCable();
    await app.arriveAtJob();
    await renderApp(app);
  });

  test("acceptance check 6: Start stays disabled while connected without a cable", async () => {
    await runStep(() => app.unit.unplugCable());

    expect(screen.getByText("Unit connected")).toBeOnTheScreen();
    expect(screen.getByText("Plug the cable into the car")).toBeOnTheScreen();
    expect(getButton("Start")).toBeDisabled();
  });

  test.each([
    ["Unit battery too low", () => app.unit.setSoc(9)],
    ["Your unit overheated", () => app.unit.setFault("overheated")],
    ["Connecting to your unit", () => bluetooth.setInRange(false)],
    ["Bluetooth is off", () => bluetooth.setRadioOn(false)],
  ])('Start is disabled with the reason "%s"', async (reason, blockStart) => {
    await runStep(blockStart);

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(getButton("Start")).toBeDisabled();
  });

  test("Connect retries a failed connection", async () => {
    const connect = jest
      .spyOn(bluetooth, "connect")
      .mockRejectedValue(new Error("GATT status 133"));
    await runStep(() => bluetooth.dropConnections());
    expect(screen.getByText("Can't reach your unit")).toBeOnTheScreen();
    connect.mockRestore();

    await pressButton("Connect");

    expect(getButton("Start")).toBeEnabled();
  });

  test.each([
    ["app", () => bluetooth.setPermission("denied")],
    ["bluetooth", () => bluetooth.setRadioOn(false)],
  ])(
    "without Bluetooth, Connect becomes a link to the %s settings",
    async (page, disableBluetooth) => {
      await runStep(disableBluetooth);

      await pressButton("Open settings");

      expect(app.device.system.openedSettingsPages).toEqual([page]);
    },
  );

  test("a rejected Start is explained", async () => {
    await runStep(() => app.services.stores.job.setState({ unitToken: "a.b.c" }));

    await pressButton("Start");

    expect(screen.getByText(/didn't accept this job's authorisation/)).toBeOnTheScreen();
  });

  test("Start replaces Cancel job with Stop", async () => {
    await pressButton("Start");

    expect(getButton("Stop")).toBeEnabled();
    expect(screen.queryByRole("button", { name: "Cancel job" })).toBeNull();
  });

  test("the job can be cancelled with a reason", async () => {
    const { id } = app.getActiveJob();

    await pressButton("Cancel job");
    await pressControl("radio", "Charge port locked");
    await pressButton("Confirm cancellation");

    expect(app.server.getJob(id).cancelReason).toBe("charge_port_locked");
  });

  test("the back button does not leave an unconfirmed Start", async () => {
    bluetooth.isDroppingNotifications = true;
    await pressButton("Start");

    expect(await pressBackButton()).toBe(true);
    expect(getButton("Starting")).toBeOnTheScreen();
  });
});

describe("while charging", () => {
  beforeEach(async () => {
    await app.startCharge();
    await app.clock.advanceTime(61_000);
    await renderApp(app);
  });

  test("shows energy, power, the car's battery and the elapsed time", () => {
    for (const label of [
      "0.7 of 20 kWh. About 26 min left",
      "Power: 44.0 kW",
      "Car battery: 23 %",
      "Elapsed: 1:01",
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test("a sample re-renders only the components that show it, once each", async () => {
    const renderText = jest.spyOn(appTextModule, "AppText");
    await advanceTime(1000);
    renderText.mockClear();

    await advanceTime(1000);

    const renderedTexts = renderText.mock.calls.map(([props]) => props.children);
    renderText.mockRestore();
    expect(renderedTexts).toEqual([
      // The active job's card on Shift Home, under this screen.
      expect.stringMatching(/^Charging · /),
      ...["0.7", "of 20 kWh", "About 26 min left"],
      ...["44.0", "kW", "Power", "23", "%", "Car battery", "1:03", "Elapsed"],
      ...["Power", "Peak 44.0 kW"],
    ]);
  });

  test("Stop does nothing until it is confirmed", async () => {
    await pressButton("Stop");
    await pressButton("Keep charging");

    expect(app.unit.getStatus().isCharging).toBe(true);
  });

  test("a confirmed Stop opens Job Summary", async () => {
    await pressButton("Stop");
    await pressButton("Stop charging");

    expect(screen.getByText("Stopped by you")).toBeOnTheScreen();
  });

  test("shows Stopping until the unit confirms", async () => {
    // The Stop whose response is lost is logged when it times out.
    const logWarning = jest.spyOn(console, "warn").mockImplementation();
    bluetooth.isDroppingNotifications = true;

    await pressButton("Stop");
    await pressButton("Stop charging");

    expect(getButton("Stopping")).toBeBusy();

    bluetooth.isDroppingNotifications = false;
    await runStep(() => app.clock.advanceTime(15_000));
    logWarning.mockRestore();
    expect(screen.getByText("Stopped by you")).toBeOnTheScreen();
  });

  test("the back button never abandons the charge", async () => {
    expect(await pressBackButton()).toBe(true);

    expect(getButton("Stop")).toBeOnTheScreen();
    expect(app.unit.getStatus().isCharging).toBe(true);
  });

  test("acceptance check 9: the banner counts down, then the summary shows the lost link", async () => {
    await runStep(() => bluetooth.setRadioOn(false));
    await advanceTime(18_000);
    expect(screen.getByText("Reconnecting to your unit")).toBeOnTheScreen();
    expect(screen.getByLabelText("42 s left to reconnect")).toBeOnTheScreen();

    await advanceTime(52_000);

    expect(screen.getByText("Connection lost")).toBeOnTheScreen();
  });
});

test("acceptance check 7: reaching the target opens Job Summary without a tap", async () => {
  app.unit.setSpeedFactor(600);
  await app.startCharge({ targetKwh: "20.000" });
  await renderApp(app);
  expect(getButton("Stop")).toBeOnTheScreen();

  await advanceTime(10_000);

  expect(screen.getByRole("heading", { name: "Target reached" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Energy delivered: 20 kWh")).toBeOnTheScreen();
});

test("a car that reports no SoC gets a warning that the % target cannot stop the charge", async () => {
  app.unit.plugCable({ isSocReported: false });
  await app.startCharge({ targetKwh: null, targetSoc: 80 });

  await renderApp(app);

  expect(screen.getByText(/charging won't stop at 80%/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Car battery: –")).toBeOnTheScreen();
});
