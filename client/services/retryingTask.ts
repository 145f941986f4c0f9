import { ApiError } from "@/api/errors";
import { AbortedError, logFailure } from "@/lib/background";
import { getBackoffMs, type Scheduler } from "@/lib/scheduler";

/** Repeats `operation` with backoff until it succeeds or the server rejects it permanently. Runs never overlap. */
export class RetryingTask {
  private currentRun: Promise<void> | null = null;
  private isRunRequested = false;
  private failureCount = 0;

  constructor(
    private readonly name: string,
    private readonly scheduler: Scheduler,
    private readonly operation: () => Promise<void>,
  ) {}

  /** Runs the operation now, or once more after the current run. Resolves after that attempt and never rejects. */
  runTask(): Promise<void> {
    this.isRunRequested = true;
    this.currentRun ??= Promise.resolve().then(() => this.runRequestedAttempts());
    return this.currentRun;
  }

  /** Resolves when no attempt is running. It does not wait for a scheduled retry. */
  async waitUntilIdle(): Promise<void> {
    await this.currentRun;
  }

  private async runRequestedAttempts(): Promise<void> {
    while (this.isRunRequested) {
      this.isRunRequested = false;
      this.scheduler.clearDeadline(this.name);
      try {
        await this.operation();
        this.failureCount = 0;
      } catch (error) {
        this.handleFailure(error);
      }
    }
    this.currentRun = null;
  }

  private handleFailure(error: unknown): void {
    const apiError = error instanceof ApiError ? error : null;
    // AuthService handles not_registered for every call.
    if (error instanceof AbortedError || apiError?.code === "not_registered") return;
    if (!apiError || apiError.isPermanent) logFailure(this.name, error);
    if (apiError?.isPermanent) return;
    this.failureCount += 1;
    const delayMs = Math.max(getBackoffMs(this.failureCount), apiError?.retryAfterMs ?? 0);
    this.scheduler.setDelay(this.name, delayMs, () => void this.runTask());
  }
}
