import { AppState } from "react-native";

import type { Unsubscribe } from "@/lib/emitter";

/** iOS's `inactive` counts as foreground: the app is visible under a prompt or Control Centre. */
export function isInForeground(): boolean {
  return AppState.currentState !== "background";
}

export function onForegroundChange(listener: (isInForeground: boolean) => void): Unsubscribe {
  let lastValue = isInForeground();
  const subscription = AppState.addEventListener("change", () => {
    if (isInForeground() === lastValue) return;
    lastValue = !lastValue;
    listener(lastValue);
  });
  return () => subscription.remove();
}
