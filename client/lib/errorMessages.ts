import { NOT_REGISTERED_MESSAGE } from "./labels";

interface RequestFailure {
  status: number | null;
  code: string;
  detail: string;
}

const MESSAGES_BY_CODE = new Map([
  ["invalid_credentials", "Wrong email or password. Check both and try again."],
  ["not_registered", NOT_REGISTERED_MESSAGE],
  ["too_many_attempts", "Too many attempts. Wait a few minutes, then try again."],
  ["job_taken", "Job taken by another driver"],
]);

function isRequestFailure(error: unknown): error is RequestFailure {
  return error instanceof Error && "status" in error && "code" in error && "detail" in error;
}

/** Returns true if the server gave no response or a 5xx, so that the same request may succeed later. */
export function isServerUnavailable(error: unknown): boolean {
  return isRequestFailure(error) && (error.status === null || error.status >= 500);
}

/** Returns text for the driver. Only the API's `detail` is passed through; other messages are technical. */
export function getErrorMessage(error: unknown): string {
  if (!isRequestFailure(error)) return "Something went wrong. Try again.";
  if (isServerUnavailable(error))
    return "Can't reach Kilovan. Check your connection and try again.";
  return MESSAGES_BY_CODE.get(error.code) ?? error.detail;
}
