import { fireEvent, screen } from "@testing-library/react-native";

import { createTestApp } from "../../../dev/testing/createTestApp";
import {
  pressBackButton,
  pressButton,
  pressControl,
  renderApp,
  runStep,
} from "../../../dev/testing/renderApp";

async function startShift(MapView) {
  const app = await createTestApp();
  await app.startShift();
  await renderApp(app, MapView);
  return app;
}

async function showOffer(app, options) {
  await runStep(() => app.server.emitOffer(options));
  return app.getState("offer").offer;
}

function queryAcceptButton() {
  return screen.queryByRole("button", { name: "Accept" });
}

test("shows the vehicle, target, distance, drive time, payout and countdown", async () => {
  await showOffer(await startShift());

  for (const text of [
    "Hyundai Ioniq 5",
    "Silver · 20 kWh requested",
    "••• 7KD",
    "$9.00",
    "Estimated payout",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  for (const label of ["Straight line: 1.9 mi", "Drive: 6 min", "30 seconds left to accept"]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test("appears above another tab", async () => {
  const app = await startShift();
  await pressControl("tab", /Profile/);

  await showOffer(app);

  expect(queryAcceptButton()).toBeOnTheScreen();
});

test("the map shows the straight line until the route has loaded", async () => {
  const MapView = jest.fn(() => null);
  const app = await startShift(MapView);
  const deliverRoute = app.faults.delayResponses("GET /route");

  await showOffer(app);
  expect(MapView.mock.lastCall[0]).toMatchObject({ hasStraightLine: true, route: null });

  await runStep(deliverRoute);
  expect(MapView.mock.lastCall[0]).toMatchObject({
    hasStraightLine: false,
    route: { lengthM: expect.closeTo(3000, -1) },
  });
});

test("marks the payout of a percentage target as approximate", async () => {
  await showOffer(await startShift(), { job: { targetKwh: null, targetSoc: 80 } });

  for (const text of ["Silver · Charge to 80%", "≈ $16.20", "Approximate payout"])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test("says how much a unit with too little energy can deliver", async () => {
  await showOffer(await startShift(), { offer: { deliverableKwh: "12.000" } });

  expect(screen.getByText("Your unit can deliver only 12 kWh.")).toBeOnTheScreen();
});

test("counts down the full time on a phone whose clock is 2 h ahead", async () => {
  const app = await startShift();
  app.device.clock.offsetMs = 2 * 3_600_000;
  await showOffer(app);

  await runStep(() => app.clock.advanceTime(21_000));

  expect(screen.getByLabelText("9 seconds left to accept")).toBeOnTheScreen();
});

test("acceptance check 3: the modal closes after 30 s without an answer", async () => {
  const app = await startShift();
  await showOffer(app);

  await runStep(() => app.clock.advanceTime(29_000));
  expect(queryAcceptButton()).toBeOnTheScreen();

  await runStep(() => app.clock.advanceTime(1000));
  expect(queryAcceptButton()).toBeNull();
});

test("acceptance check 4: the driver who accepts first gets Navigation", async () => {
  await showOffer(await startShift());

  await pressButton("Accept");

  expect(screen.getByRole("button", { name: "Arrived" })).toBeOnTheScreen();
});

test("acceptance check 4: the driver who accepts second sees that the job is taken", async () => {
  const app = await startShift();
  await showOffer(app);
  app.server.setAcceptConflict(true);

  await pressButton("Accept");
  expect(screen.getByText("Job taken by another driver")).toBeOnTheScreen();

  await pressButton("OK");
  expect(screen.getByRole("switch", { name: /shift/i })).toBeChecked();
});

test("Decline tells the server and closes the modal", async () => {
  const app = await startShift();
  await showOffer(app);

  await pressButton("Decline");

  expect(app.faults.getRequests("POST /offers/:id/decline")).toHaveLength(1);
  expect(queryAcceptButton()).toBeNull();
});

test("a double tap on Accept sends one request", async () => {
  const app = await startShift();
  await showOffer(app);
  app.faults.interceptRequests("POST /offers/:id/accept", () => new Promise(() => {}));
  const acceptButton = queryAcceptButton();

  await runStep(() => {
    fireEvent.press(acceptButton);
    fireEvent.press(acceptButton);
  });

  expect(app.faults.getRequests("POST /offers/:id/accept")).toHaveLength(1);
  expect(screen.getByRole("button", { name: "Decline" })).toBeDisabled();
});

test("a failed acceptance can be retried", async () => {
  const app = await startShift();
  await showOffer(app);
  const restoreRequests = app.faults.loseRequests("POST /offers/:id/accept");
  await pressButton("Accept");

  restoreRequests();
  await pressButton("Try again");

  expect(screen.getByRole("button", { name: "Arrived" })).toBeOnTheScreen();
});

test("Android's back button does not decline the offer", async () => {
  await showOffer(await startShift());

  await pressBackButton();

  expect(queryAcceptButton()).toBeOnTheScreen();
});
