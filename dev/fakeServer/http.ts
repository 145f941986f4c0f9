import type { paths } from "@/api/schema";
import type { Driver, ErrorBody } from "@/api/types";

import type { FakeStore } from "./FakeStore";

export class HttpError extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly status: number,
    code: string,
    detail: string,
  ) {
    super(detail);
    this.body = { code, detail };
  }
}

type Method = "get" | "post" | "put" | "delete";
type JsonContent<Body> = { content: { "application/json": Body } };
type RequestBody<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? Body
  : undefined;
type ResponseBody<Operation> = Operation extends { responses: { 200: JsonContent<infer Body> } }
  ? Body
  : void;

export interface FakeRequest<Body = unknown> {
  store: FakeStore;
  body: Body;
  query: Record<string, string | undefined>;
  /** The path parameter, if the path has one. */
  id: string;
  /** Authenticates the request. Throws 401, or 403 unless the driver is active. */
  getDriver(options?: { allowSuspended: boolean }): Driver;
}

export interface Endpoint {
  method: Method;
  pattern: RegExp;
  handleRequest(request: FakeRequest): unknown;
}

/** Takes the path and the types of both bodies from the OpenAPI file. */
export function defineEndpoint<Path extends keyof paths, EndpointMethod extends Method>(
  method: EndpointMethod,
  path: Path,
  handleRequest: (
    request: FakeRequest<RequestBody<paths[Path][EndpointMethod]>>,
  ) => ResponseBody<paths[Path][EndpointMethod]>,
): Endpoint {
  return { method, pattern: new RegExp(`^${path.replace(/\{\w+\}/, "([^/]+)")}$`), handleRequest };
}
