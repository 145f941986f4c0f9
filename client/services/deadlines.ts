import type { CancelTimer, Clock } from "@/device/clock";
import { logFailure } from "@/lib/background";
import type { Scheduler } from "@/lib/scheduler";

interface Deadline {
  dueAt: number;
  callback: () => void;
  cancelTimer: CancelTimer;
}

/**
 * Replaces setTimeout in services. Android pauses timers in the background, so a deadline runs
 * on its timer or on the first `checkDeadlines` call after it is due, whichever comes first.
 */
export class Deadlines implements Scheduler {
  private readonly deadlines = new Map<string, Deadline>();
  private lastReadTime = -Infinity;
  private isStopped = false;

  constructor(private readonly clock: Clock) {}

  /** Runs `callback` once at `dueAt` (epoch milliseconds). Replaces the deadline with the same `key`. */
  setDeadline(key: string, dueAt: number, callback: () => void): void {
    if (this.isStopped) return;
    this.clearDeadline(key);
    const delayMs = Math.max(0, dueAt - this.readTime());
    const deadline: Deadline = {
      dueAt,
      callback,
      cancelTimer: this.clock.setTimer(delayMs, () => this.runDeadline(key, deadline)),
    };
    this.deadlines.set(key, deadline);
  }

  setDelay(key: string, delayMs: number, callback: () => void): void {
    this.setDeadline(key, this.clock.getTime() + delayMs, callback);
  }

  clearDeadline(key: string): void {
    this.deadlines.get(key)?.cancelTimer();
    this.deadlines.delete(key);
  }

  /** Runs the due deadlines, earliest first. Every native event calls it. */
  checkDeadlines(): void {
    const now = this.readTime();
    const dueDeadlines = [...this.deadlines].filter(([, deadline]) => deadline.dueAt <= now);
    dueDeadlines.sort(([, first], [, second]) => first.dueAt - second.dueAt);
    for (const [key, deadline] of dueDeadlines) this.runDeadline(key, deadline);
  }

  stop(): void {
    this.isStopped = true;
    for (const key of [...this.deadlines.keys()]) this.clearDeadline(key);
  }

  /** Moves every deadline along with a clock that was set back, so that no delay grows. */
  private readTime(): number {
    const now = this.clock.getTime();
    if (now < this.lastReadTime) {
      for (const deadline of this.deadlines.values()) deadline.dueAt -= this.lastReadTime - now;
    }
    this.lastReadTime = now;
    return now;
  }

  private runDeadline(key: string, deadline: Deadline): void {
    // An earlier callback of the same check may have cleared or replaced this deadline.
    if (this.deadlines.get(key) !== deadline) return;
    this.clearDeadline(key);
    try {
      deadline.callback();
    } catch (error) {
      logFailure(`Deadline "${key}"`, error);
    }
  }
}
