/** Rejects work whose owner is gone: the services were stopped, or the driver signed out. */
export class AbortedError extends Error {
  override name = "AbortedError";
}

/** Logs a failure that no caller can handle. `operation` names what failed. */
export function logFailure(operation: string, error: unknown): void {
  if (!(error instanceof AbortedError)) console.warn(`${operation} failed`, error);
}

/** Lets `promise` run without a caller, and logs its rejection. */
export function runInBackground(operation: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => logFailure(operation, error));
}
