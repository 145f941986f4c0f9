import { useCallback, useSyncExternalStore } from "react";

import { getCalendarDate } from "@/lib/calendar";

import { useFormatter } from "./useFormatter";
import { useServices } from "./useServices";

const MINUTE_MS = 60_000;

/** Returns the phone's calendar date. It is read on every full minute and re-renders only when it changes. */
export function useToday(): string {
  const { clock, system } = useServices().device;
  const { timeZone } = useFormatter().locale;

  const subscribeToMinutes = useCallback(
    (listener: () => void) => {
      const scheduleCheck = (): (() => void) =>
        clock.setTimer(MINUTE_MS - (clock.getTime() % MINUTE_MS), () => {
          cancelTimer = scheduleCheck();
          listener();
        });
      let cancelTimer = scheduleCheck();
      const unsubscribe = system.onForegroundChange(listener);
      return () => {
        cancelTimer();
        unsubscribe();
      };
    },
    [clock, system],
  );

  return useSyncExternalStore(subscribeToMinutes, () => getCalendarDate(clock.getTime(), timeZone));
}
