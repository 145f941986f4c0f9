import type { Clock } from "../clock";

export const systemClock: Clock = {
  getTime: () => Date.now(),
  setTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
