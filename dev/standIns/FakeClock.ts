import type { CancelTimer, Clock } from "@/device/clock";

interface Timer {
  dueAt: number;
  callback: () => void;
  isPausable: boolean;
}

// Captured at import, so that it stays real in a test that enables Jest's fake timers.
const scheduleMacrotask = setImmediate;

/** Resolves after every promise callback that is ready has run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => scheduleMacrotask(resolve));
}

/** A clock for tests. Its time moves only in `advanceTime`. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();
  private areTimersPaused = false;

  constructor(private time = Date.parse("2027-01-07T15:00:00Z")) {}

  getTime(): number {
    return this.time;
  }

  setTimer(delayMs: number, callback: () => void): CancelTimer {
    return this.addTimer(delayMs, callback, true);
  }

  /** Time still passes but no timer fires, as on Android in the background. */
  pauseTimers(): void {
    this.areTimersPaused = true;
  }

  resumeTimers(): void {
    this.areTimersPaused = false;
  }

  /** Fires the timers that fall due, in order, and settles promises after each. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTime = this.time + durationMs;
    await flushPromises();
    for (let timer = this.findDueTimer(endTime); timer; timer = this.findDueTimer(endTime)) {
      this.timers.delete(timer);
      this.time = Math.max(this.time, timer.dueAt);
      timer.callback();
      await flushPromises();
    }
    this.time = Math.max(this.time, endTime);
  }

  /** Returns the same time for a unit or a server, with timers that `pauseTimers` leaves running. */
  createExternalClock(): Clock {
    return {
      getTime: () => this.time,
      setTimer: (delayMs, callback) => this.addTimer(delayMs, callback, false),
    };
  }

  private addTimer(delayMs: number, callback: () => void, isPausable: boolean): CancelTimer {
    const timer = { dueAt: this.time + Math.max(0, delayMs), callback, isPausable };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  private findDueTimer(endTime: number): Timer | undefined {
    return [...this.timers]
      .filter((timer) => timer.dueAt <= endTime && !(timer.isPausable && this.areTimersPaused))
      .sort((first, second) => first.dueAt - second.dueAt)[0];
  }
}
