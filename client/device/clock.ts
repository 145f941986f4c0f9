export type CancelTimer = () => void;

export interface Clock {
  /** Returns the phone's wall-clock time in epoch milliseconds, which may differ from the server's. */
  getTime(): number;
  /** Android pauses timers in the background, so `callback` may run late or never. */
  setTimer(delayMs: number, callback: () => void): CancelTimer;
}
