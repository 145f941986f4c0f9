import { useEffect, useState } from "react";

import { useServices } from "./useServices";

/** Returns the device clock's epoch milliseconds, updated every `intervalMs` and on return to the foreground. */
export function useCurrentTime(intervalMs = 1000): number {
  const { clock, system } = useServices().device;
  const [time, setTime] = useState(() => clock.getTime());

  useEffect(() => {
    let cancelTimer = clock.setTimer(intervalMs, updateTime);
    function updateTime(): void {
      cancelTimer();
      setTime(clock.getTime());
      cancelTimer = clock.setTimer(intervalMs, updateTime);
    }
    const unsubscribe = system.onForegroundChange(updateTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, system, intervalMs]);

  return time;
}
