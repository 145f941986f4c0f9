import { jest } from "@jest/globals";
import { AppState, type AppStateStatus } from "react-native";

/** Changes the state of the preset's AppState mock and calls its listeners. */
export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === "change") listener(state);
  }
}
