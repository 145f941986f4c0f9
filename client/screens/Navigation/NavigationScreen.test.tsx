import { screen } from "@testing-library/react-native";

import * as appText from "@/components/AppText";

import { createTestApp } from "../../../dev/testing/createTestApp";
import { pressButton, pressControl, renderApp, runStep } from "../../../dev/testing/renderApp";
import { TWO_TURN_DESTINATION } from "../../../dev/testing/routes";
import { driveTo, startTrip } from "../../../dev/testing/startTrip";

async function openNavigation() {
  const app = await startTrip();
  const MapView = jest.fn(() => null);
  await renderApp(app, MapView);
  return { app, MapView, getMapProps: () => MapView.mock.lastCall[0] };
}

function getServerStatus(app) {
  return app.server.getJob(app.getActiveJob().id).status;
}

test("opening the screen sets the job to en_route", async () => {
  const { app } = await openNavigation();

  expect(getServerStatus(app)).toBe("en_route");
});

test("the banner shows the next manoeuvre, its distance and the following step", async () => {
  const { app } = await openNavigation();

  await runStep(() => driveTo(app, 0, 848));

  for (const text of ["500 ft", "Turn left onto Harbor Road", "Cedar Avenue"])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(
    screen.getByTestId("maneuver-icon-left", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test("the sheet shows the estimate, the vehicle and the parking note", async () => {
  await openNavigation();

  for (const text of [
    "4 min",
    /^1\.5 mi · arrive 10:0[34]\sAM$/,
    "Hyundai Ioniq 5",
    "Level P2, bay 41",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("a fix re-renders the map and only the texts that change", async () => {
  const renderText = jest.spyOn(appText, "AppText");
  const { app, MapView } = await openNavigation();
  await runStep(() => driveTo(app, 0, 880));
  renderText.mockClear();
  MapView.mockClear();

  await runStep(() => driveTo(app, 0, 890));

  expect(MapView).toHaveBeenCalledTimes(1);
  expect(renderText.mock.calls.map(([{ children }]) => children)).toEqual([
    "350 ft",
    "Turn left onto Harbor Road",
    "Then",
    "Cedar Avenue",
  ]);

  renderText.mockClear();
  await runStep(() => driveTo(app, 0, 892));

  expect(renderText).not.toHaveBeenCalled();
  renderText.mockRestore();
});

test("a slow route shows a labelled straight line", async () => {
  const app = await createTestApp();
  app.faults.delayResponses("GET /route");
  await app.acceptJob();
  const MapView = jest.fn(() => null);
  await renderApp(app, MapView);
  expect(screen.getByText("Finding your route")).toBeOnTheScreen();

  await runStep(() => app.clock.advanceTime(4000));

  expect(screen.getByText("Straight line to the car")).toBeOnTheScreen();
  expect(MapView.mock.lastCall[0].hasStraightLine).toBe(true);
});

test("leaving the route shows that a new one is on its way", async () => {
  const { app } = await openNavigation();
  app.faults.delayResponses("GET /route");

  await runStep(() => driveTo(app, 80, 300));

  expect(screen.getByText("Rerouting")).toBeOnTheScreen();
});

test("off the route and offline, the map keeps the route and points back to it", async () => {
  const { app, getMapProps } = await openNavigation();

  await runStep(() => app.setAirplaneMode(true));
  await runStep(() => driveTo(app, 80, 300));

  expect(screen.getByText("Head to the route")).toBeOnTheScreen();
  expect(screen.getByText("Offline · route saved")).toBeOnTheScreen();
  expect(getMapProps()).toMatchObject({ route: expect.anything(), hasStraightLine: true });
});

test("an inaccurate fix shows a warning", async () => {
  const { app } = await openNavigation();

  await runStep(() => driveTo(app, 0, 100, { accuracyM: 300 }));

  expect(screen.getByText("Weak GPS")).toBeOnTheScreen();
});

test("a revoked location permission has a button that opens settings", async () => {
  const { app } = await openNavigation();
  app.device.location.permission = "denied";
  await runStep(() => app.services.permissions.refreshPermissions());

  await pressButton("Turn on location");

  expect(app.device.system.openedSettingsPages).toEqual(["app"]);
});

describe("controls", () => {
  test("the overview button shows the whole route", async () => {
    const { getMapProps } = await openNavigation();

    await pressButton("Show the whole route");

    expect(getMapProps().cameraMode).toBe("overview");
  });

  test("a gesture frees the camera until Recenter", async () => {
    const { getMapProps } = await openNavigation();

    await runStep(() => getMapProps().onGesture());
    expect(getMapProps().cameraMode).toBe("free");

    await pressButton("Recenter");
    expect(getMapProps().cameraMode).toBe("follow");
  });

  test("mute turns the voice setting off", async () => {
    const { app } = await openNavigation();

    await pressButton("Mute voice guidance");

    expect(app.getState("settings").isVoiceEnabled).toBe(false);
  });

  test("the map app opens on the vehicle", async () => {
    const { app } = await openNavigation();

    await pressButton("Open in map app");

    expect(app.device.system.openedDestinations).toEqual([TWO_TURN_DESTINATION]);
  });

  test("Call dispatch dials the zone's number", async () => {
    const { app } = await openNavigation();

    await pressButton("Call dispatch");

    expect(app.device.system.calledPhoneNumbers).toEqual(["+12025550100"]);
  });

  test("the display stays awake until the driver leaves the screen", async () => {
    const { app } = await openNavigation();
    expect(app.device.system.wakeLockCount).toBe(1);

    await pressButton("Back to Home");

    expect(app.device.system.wakeLockCount).toBe(0);
  });
});

describe("Arrived", () => {
  test("needs one tap within 200 m of the vehicle", async () => {
    const { app } = await openNavigation();
    await runStep(() => driveTo(app, -600, 1650));
    expect(screen.getByText("Arriving")).toBeOnTheScreen();

    await pressButton("Arrived");

    expect(getServerStatus(app)).toBe("on_site");
  });

  test("needs a confirmation further away", async () => {
    const { app } = await openNavigation();

    await pressButton("Arrived");
    expect(getServerStatus(app)).toBe("en_route");

    await pressButton("Yes, I'm at the car");
    expect(getServerStatus(app)).toBe("on_site");
  });
});

describe("cancellation", () => {
  test("is disabled until a reason is chosen", async () => {
    await openNavigation();

    await pressButton("Cancel job");

    expect(screen.getByRole("button", { name: "Choose a reason" })).toBeDisabled();
  });

  test("sends the reason and returns to Shift Home", async () => {
    const { app } = await openNavigation();
    const jobId = app.getActiveJob().id;

    await pressButton("Cancel job");
    await pressControl("radio", "Unsafe location");
    await pressButton("Confirm cancellation");

    expect(app.server.getJob(jobId)).toMatchObject({
      status: "cancelled",
      cancelReason: "unsafe_location",
    });
    expect(screen.getByRole("switch", { name: /shift/i })).toBeOnTheScreen();
  });

  test.each([
    ["customer_cancelled", "Cancelled by the customer"],
    ["dispatcher_cancelled", "Cancelled by dispatch"],
  ])("with %s stays on screen until the driver dismisses it", async (reason, expectedTitle) => {
    const { app } = await openNavigation();

    await runStep(() => app.server.cancelJob(app.getActiveJob().id, reason));
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    await pressButton("Back to Home");
    expect(app.getState("job").job).toBeNull();
  });
});
