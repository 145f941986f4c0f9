import { screen } from "@testing-library/react-native";

import { createTestApp, TestApp } from "../dev/testing/createTestApp";
import { pressButton, pressControl, renderApp, runStep } from "../dev/testing/renderApp";

test("the splash screen shows until the stored state is restored", async () => {
  const app = new TestApp();
  await renderApp(app);
  expect(screen.getByLabelText("Starting Kilovan")).toBeVisible();
  await runStep(() => app.startApp());
  expect(screen.getByRole("button", { name: "Sign in" })).toBeVisible();
});

test("after a render error, Try again returns to the active job", async () => {
  const logError = jest.spyOn(console, "error").mockImplementation();
  const MapView = jest.fn(() => {
    throw new Error("Injected render error");
  });
  const app = await createTestApp();
  await app.acceptJob();
  await renderApp(app, MapView);
  expect(screen.getByText("Something went wrong")).toBeVisible();
  logError.mockRestore();

  MapView.mockImplementation(() => null);
  await pressButton("Try again");
  expect(screen.getByRole("button", { name: "Arrived" })).toBeVisible();
});

test("a charge can be stopped from the error screen", async () => {
  const app = await createTestApp();
  await app.startCharge();
  await renderApp(app);
  const logError = jest.spyOn(console, "error").mockImplementation();
  await runStep(() => app.services.stores.charge.setState({ powerCurve: [null] }));
  logError.mockRestore();
  expect(screen.getByText("Something went wrong")).toBeVisible();
  await runStep(() => app.services.stores.charge.setState({ powerCurve: [] }));

  await pressButton("Stop");
  await pressButton("Stop charging");
  expect(app.unit.getStatus().isCharging).toBe(false);
});

test("a locale that changed in the background applies on return", async () => {
  const app = await createTestApp();
  await app.signIn();
  await renderApp(app);
  app.device.system.locale = { ...app.device.system.locale, languageTag: "de-DE" };
  await runStep(() => app.device.system.setForeground(true));
  expect(screen.getByText("0,00 $")).toBeVisible();
});

describe("every control has a role and a label", () => {
  let app;

  async function openTab(name) {
    app.server.addFinishedJob();
    await runStep(() => app.startShift());
    await pressControl("tab", name);
  }

  test.each([
    ["Sign-in", () => pressButton("Sign in")],
    ["Forgot password", () => pressButton("Forgot password?")],
    ["Shift Home", () => openTab("Home")],
    ["History", () => openTab("History")],
    ["Earnings", () => openTab("Earnings")],
    ["Profile", () => openTab("Profile")],
    ["Permissions", () => openTab("Profile").then(() => pressButton(/^Permissions/))],
    ["a sheet", () => openTab("Profile").then(() => pressButton(/^Appearance/))],
    ["a dialog", () => openTab("Profile").then(() => pressButton("Sign out"))],
    ["Pair unit", () => runStep(() => app.signIn()).then(() => pressButton(/^Pair a unit/))],
    ["Request Offer", () => openTab("Home").then(() => runStep(() => app.server.emitOffer()))],
    ["Navigation", () => runStep(() => app.acceptJob())],
    ["Session Control", () => runStep(() => app.arriveAtJob())],
    ["Job Summary", () => runStep(() => app.recordCharge(18_370))],
  ])("on %s", async (_name, openScreen) => {
    app = await createTestApp();
    await renderApp(app);
    await openScreen();

    const controls = screen.root.findAll(
      ({ type, props }) =>
        typeof type === "string" && props.onClick !== undefined && props.accessible !== false,
    );
    expect(controls).not.toHaveLength(0);
    for (const { props } of controls) {
      expect({
        role: props.role ?? props.accessibilityRole,
        label: props["aria-label"] ?? props.accessibilityLabel,
      }).toEqual({
        role: expect.any(String),
        label: expect.stringMatching(/\w/),
      });
    }
  });
});
