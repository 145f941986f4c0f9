export interface ApiErrorDetails {
  /** Null if no response of the API arrived: no network, a timeout, or a captive portal's page. */
  status: number | null;
  code: string;
  detail: string;
  fields?: Record<string, string[]> | null;
  retryAfterMs?: number | null;
}

export class ApiError extends Error {
  override name = "ApiError";
  readonly status: number | null;
  readonly code: string;
  readonly detail: string;
  /** Validation messages by request field. */
  readonly fields: Record<string, string[]> | null;
  readonly retryAfterMs: number | null;

  constructor({ status, code, detail, fields = null, retryAfterMs = null }: ApiErrorDetails) {
    super(`${code} (status ${status}): ${detail}`);
    this.status = status;
    this.code = code;
    this.detail = detail;
    this.fields = fields;
    this.retryAfterMs = retryAfterMs;
  }

  /** Whether the server refused the request itself, so that sending it again has the same result. */
  get isPermanent(): boolean {
    return this.status !== null && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
