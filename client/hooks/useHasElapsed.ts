import { useEffect, useState } from "react";

import { useServices } from "./useServices";

/** Returns whether `delayMs` has elapsed since the component mounted. */
export function useHasElapsed(delayMs: number): boolean {
  const { clock } = useServices().device;
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => clock.setTimer(delayMs, () => setHasElapsed(true)), [clock, delayMs]);
  return hasElapsed;
}
