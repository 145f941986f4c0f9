import { screen } from "@testing-library/react-native";
import { BlurView } from "expo-blur";
import { Platform } from "react-native";

import { createTestApp } from "../../dev/testing/createTestApp";
import {
  pressBackButton,
  pressButton,
  pressControl,
  renderApp,
  runStep,
} from "../../dev/testing/renderApp";

const JOB_STEPS = [
  ["Navigation", "Arrived", () => app.acceptJob()],
  ["Session Control", "Start", () => app.arriveAtJob()],
  ["Job Summary", "Complete", () => app.recordCharge(18_370)],
];

let app;

beforeEach(async () => {
  app = await createTestApp();
  await app.startShift();
});

function getButton(name) {
  return screen.getByRole("button", { name });
}

async function minimizeAcceptedJob() {
  await renderApp(app);
  await runStep(() => app.acceptJob());
  await pressBackButton();
}

test.each(JOB_STEPS)("a restart opens the active job on %s", async (_name, action, reachStep) => {
  await reachStep();
  await app.restartApp();
  await renderApp(app);
  expect(getButton(action)).toBeVisible();
});

test.each(JOB_STEPS)("the active job's card resumes on %s", async (_name, action, reachStep) => {
  await reachStep();
  await renderApp(app);
  await pressBackButton();
  await pressButton("Resume job");
  expect(getButton(action)).toBeVisible();
});

test("the banner resumes the job from another tab", async () => {
  await minimizeAcceptedJob();
  await pressControl("tab", "Profile");
  await pressButton(/^Resume job: /);
  expect(getButton("Arrived")).toBeVisible();
});

test("Complete returns to Shift Home, also if the job was accepted on another screen", async () => {
  await renderApp(app);
  await pressControl("tab", "Profile");
  await pressButton(/^Sync/);
  await runStep(() => app.recordCharge(18_370));
  await pressButton("Complete");
  expect(screen.getByText("Waiting for requests")).toBeVisible();
});

test("a sheet that was open under an accepted offer does not cover the job", async () => {
  await renderApp(app);
  await pressControl("tab", "Profile");
  await pressButton(/^Appearance/);
  await runStep(() => app.server.emitOffer());
  await pressButton("Accept");
  expect(getButton("Arrived")).toBeVisible();
});

test("a cancellation reopens a minimized job", async () => {
  await minimizeAcceptedJob();
  await runStep(() => app.server.cancelJob(app.getActiveJob().id));
  expect(screen.queryByRole("tab", { name: "Home" })).toBeNull();
});

test("the tab bar is blurred only on iOS", async () => {
  await renderApp(app);
  expect(screen.UNSAFE_queryAllByType(BlurView)).toHaveLength(Platform.OS === "ios" ? 1 : 0);
});

describe("back button", () => {
  test("neither leaves a charge nor closes the app", async () => {
    await app.startCharge();
    await renderApp(app);
    expect(await pressBackButton()).toBe(true);
    expect(getButton("Stop")).toBeVisible();
  });

  test("closes a dialog without leaving the screen", async () => {
    await renderApp(app);
    await pressControl("tab", "Profile");
    await pressButton("Sign out");
    await pressBackButton();
    expect(screen.queryByText("Sign out?")).toBeNull();
    expect(screen.getByRole("tab", { name: "Profile" })).toBeSelected();
  });

  test("is left to the system on Shift Home", async () => {
    await renderApp(app);
    expect(await pressBackButton()).toBe(false);
  });
});

describe("notification tap", () => {
  test("opens the active job", async () => {
    await minimizeAcceptedJob();
    await runStep(() => app.device.notifier.openNotification("job"));
    expect(getButton("Arrived")).toBeVisible();
  });

  test.each([
    ["offer", "Home"],
    ["charge", "History"],
  ])("without a job, the topic %s opens %s", async (topic, tabName) => {
    await renderApp(app);
    await pressControl("tab", "Profile");
    await pressButton(/^Sync/);
    await runStep(() => app.device.notifier.openNotification(topic));
    expect(screen.getByRole("tab", { name: tabName })).toBeSelected();
  });
});
