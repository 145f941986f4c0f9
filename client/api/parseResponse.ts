import type { AxiosResponse } from "axios";
import type { z } from "zod";

import { ApiError } from "./errors";

/** Returns the body of `response`. Throws a retryable ApiError if the body fails `schema`. */
export function parseResponse<Body>(
  schema: z.ZodType<Body>,
  response: AxiosResponse<unknown>,
): Body {
  const result = schema.safeParse(response.data);
  if (result.success) return result.data;
  throw new ApiError({
    status: null,
    code: "invalid_response",
    detail: `Response from ${response.config.url} is invalid: ${result.error.message}`,
  });
}
