/** Runs one callback per key after a delay. Setting a key again replaces its callback. */
export interface Scheduler {
  setDelay(key: string, delayMs: number, callback: () => void): void;
  clearDeadline(key: string): void;
}

const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;

/** Returns an exponential backoff with jitter, so that a fleet does not retry in step after an outage. */
export function getBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
  return Math.round(ceilingMs * (0.5 + Math.random() / 2));
}
