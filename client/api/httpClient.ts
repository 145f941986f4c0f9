import {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
  create as createAxios,
  type InternalAxiosRequestConfig,
} from "axios";

import { AbortedError } from "@/lib/background";
import type { Scheduler } from "@/lib/scheduler";

import { ApiError } from "./errors";
import { errorBodySchema } from "./validators";

export const REQUEST_TIMEOUT_MS = 10_000;

const BEARER_PREFIX = "Bearer ";

export interface TokenSource {
  getAccessToken(): Promise<string>;
  /** Resolves with an access token that is newer than `rejectedToken`. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
  /** Called when the API rejects a token that was just refreshed. */
  expireSignIn(): void;
}

function createResponseError({ status, data, headers }: AxiosResponse<unknown>): ApiError {
  const body = errorBodySchema.safeParse(data);
  const retryAfterMs = Number(headers["retry-after"]) * 1000 || null;
  if (body.success) return new ApiError({ ...body.data, status, retryAfterMs });
  // A 4xx without the API's error body comes from a proxy or a captive portal and is no rejection.
  return new ApiError({
    status: status >= 500 || status === 429 ? status : null,
    code: "invalid_response",
    detail: `Response with status ${status} has no API error body`,
    retryAfterMs,
  });
}

function checkResponse(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  const hasJsonBody = typeof response.data === "object" && response.data !== null;
  if (response.status === 204 || (response.status < 300 && hasJsonBody)) return response;
  throw createResponseError(response);
}

/** Creates axios instances that reject with ApiError, and whose requests can be aborted together. */
export class HttpTransport {
  private readonly openRequests = new Set<(error: Error) => void>();
  private requestCount = 0;
  private isStopped = false;

  constructor(
    private readonly apiUrl: string,
    private readonly adapter: AxiosAdapter,
    private readonly scheduler: Scheduler,
  ) {}

  createAnonymousClient(): AxiosInstance {
    const client = this.createClient();
    client.interceptors.response.use(checkResponse);
    return client;
  }

  /** Adds the bearer token. A 401 causes one refresh and one retry. */
  createAuthenticatedClient(tokens: TokenSource): AxiosInstance {
    const client = this.createClient();
    const retryClient = this.createClient();
    client.interceptors.request.use(async (config) => {
      config.headers.setAuthorization(BEARER_PREFIX + (await tokens.getAccessToken()));
      return config;
    });
    client.interceptors.response.use(async (response) => {
      if (response.status !== 401) return response;
      const { config } = response;
      const rejectedToken = String(config.headers.getAuthorization()).slice(BEARER_PREFIX.length);
      config.headers.setAuthorization(
        BEARER_PREFIX + (await tokens.refreshAccessToken(rejectedToken)),
      );
      const retryResponse = await retryClient.request(config);
      if (retryResponse.status === 401 && errorBodySchema.safeParse(retryResponse.data).success)
        tokens.expireSignIn();
      return retryResponse;
    });
    client.interceptors.response.use(checkResponse);
    return client;
  }

  /** Rejects every open request with AbortedError, so that no response outlives its sign-in. */
  abortRequests(): void {
    for (const failRequest of [...this.openRequests])
      failRequest(new AbortedError("The request was aborted"));
  }

  stop(): void {
    this.isStopped = true;
    this.abortRequests();
  }

  private createClient(): AxiosInstance {
    return createAxios({
      baseURL: this.apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: () => true,
      adapter: (config) => this.sendRequest(config),
    });
  }

  /** The native timeout of iOS restarts with every received byte, so a deadline bounds the whole request. */
  private async sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (this.isStopped) throw new AbortedError("The HTTP transport is stopped");
    const deadlineKey = `http.request.${++this.requestCount}`;
    const timeoutMs = config.timeout ?? REQUEST_TIMEOUT_MS;
    const controller = new AbortController();
    let failRequest!: (error: Error) => void;
    const failure = new Promise<never>((_resolve, reject) => {
      failRequest = reject;
    });
    this.openRequests.add(failRequest);
    this.scheduler.setDelay(deadlineKey, timeoutMs, () =>
      failRequest(
        new ApiError({
          status: null,
          code: "timeout",
          detail: `No response from ${config.url} within ${timeoutMs} ms`,
        }),
      ),
    );
    try {
      const response = await Promise.race([
        failure,
        this.adapter({ ...config, signal: controller.signal }),
      ]);
      return { ...response, config };
    } catch (error) {
      controller.abort();
      if (error instanceof ApiError || error instanceof AbortedError) throw error;
      throw new ApiError({
        status: null,
        code: "network_error",
        detail: `No response from ${config.url}: ${String(error)}`,
      });
    } finally {
      this.openRequests.delete(failRequest);
      this.scheduler.clearDeadline(deadlineKey);
    }
  }
}
