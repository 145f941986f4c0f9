import { screen } from "@testing-library/react-native";

import { createTestApp } from "../../dev/testing/createTestApp";
import { pressButton, pressControl, renderApp, runStep } from "../../dev/testing/renderApp";
import { TOUCH_GUARD_MS } from "./Overlay";

let app;

beforeEach(async () => {
  app = await createTestApp();
  await app.startShift();
  await renderApp(app);
  await pressControl("tab", "Profile");
  await pressButton("Forget unit");
});

test("a new dialog is covered until the touch guard expires", async () => {
  await runStep(() => app.clock.advanceTime(TOUCH_GUARD_MS - 1));
  expect(screen.getByTestId("touch-guard")).toBeOnTheScreen();
  await runStep(() => app.clock.advanceTime(1));
  expect(screen.queryByTestId("touch-guard")).toBeNull();
});

test("a dialog is hidden from screen readers while an offer covers it", async () => {
  await runStep(() => app.server.emitOffer());
  expect(screen.queryByText("Forget this unit?")).toBeNull();
  await pressButton("Decline");
  expect(screen.getByText("Forget this unit?")).toBeOnTheScreen();
});
