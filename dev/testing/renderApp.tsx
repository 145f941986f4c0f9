import { afterEach, jest } from "@jest/globals";
import { notifyManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { App } from "@/App";
import type { MapViewComponent } from "@/device/map";

import { flushPromises } from "../standIns/FakeClock";
import type { TestApp } from "./createTestApp";

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Covers the timers with which a list renders its next batch (50 ms) and a tab ends its transition (48 ms). */
const UI_TIMER_MS = 50;

const backListeners = new Set<BackListener>();
const renderedApps = new Set<TestApp>();

// React Query's default is setTimeout(0), which can fire after `act` has returned.
notifyManager.setScheduler(queueMicrotask);

afterEach(() => {
  for (const { services } of renderedApps) services.stop();
  renderedApps.clear();
  jest.useRealTimers();
});

/** Runs `step`, then lets promises and renders settle. Wrap each call that changes a mounted app in it. */
export async function runStep(step: () => unknown): Promise<void> {
  await act(async () => {
    await step();
    await flushPromises();
  });
  // The renders that `act` flushed on exit may have started requests and timers.
  await act(async () => {
    if (renderedApps.size > 0) jest.advanceTimersByTime(UI_TIMER_MS);
    await flushPromises();
  });
}

/** Mounts the whole app over the services of `app`. The default `MapView` draws nothing. */
export async function renderApp(
  app: TestApp,
  MapView: MapViewComponent = () => null,
): Promise<void> {
  // UI libraries set state from timers. Fake ones fire only in `runStep` and cannot outlive the test.
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "clearImmediate"],
  });
  renderedApps.add(app);
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  render(<App services={app.services} MapView={MapView} />);
  await runStep(flushPromises);
}

export async function pressControl(
  role: "button" | "radio" | "switch" | "tab",
  name: string | RegExp,
): Promise<void> {
  await runStep(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl("button", name);
}

/** Presses Android's back button. Resolves with false if no listener consumed it, which would close the app. */
export async function pressBackButton(): Promise<boolean> {
  let isConsumed = false;
  await runStep(() => {
    isConsumed = [...backListeners]
      .reverse()
      .some((listener) => listener({ type: "hardwareBackPress", timeStamp: 0 }));
  });
  return isConsumed;
}
