import type * as z from "zod/mini";

import { type ApiErrorCode, errorResponseSchema } from "../core/syncProtocol";

export const REQUEST_TIMEOUT_MS = 30_000;

export interface FetchOptions {
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

export interface FetchResponse {
  status: number;
  headers: { get: (name: string) => string | null };
  text: () => Promise<string>;
}

/** The subset of the standard `fetch` that the client uses. */
export type FetchFunction = (url: string, options: FetchOptions) => Promise<FetchResponse>;

export type ApiFailure =
  | { kind: "unreachable" }
  | { kind: "timeout" }
  /** The server refused the token. A wrong password is an `apiError`. */
  | { kind: "unauthorized" }
  | { kind: "rateLimited"; retryAfterMs: number | null }
  | { kind: "serverError" }
  /** The response is not from a sync server, for example the HTML page of a captive portal. */
  | { kind: "invalidResponse" }
  | { kind: "apiError"; code: ApiErrorCode; message: string };

export type ApiResult<Value> = { ok: true; value: Value } | { ok: false; error: ApiFailure };

export interface ApiRequest<Value> {
  method: "GET" | "POST" | "PUT" | "DELETE";
  url: string;
  token?: string;
  body?: object;
  responseSchema: z.ZodMiniType<Value>;
}

/** Returns null for an empty body, and undefined, which no response schema accepts, for invalid JSON. */
function parseResponseBody(text: string): unknown {
  try {
    return text === "" ? null : JSON.parse(text);
  } catch {
    return undefined;
  }
}

function classifyErrorResponse({ status, headers }: FetchResponse, body: unknown, hasToken: boolean): ApiFailure {
  if (status === 401 && hasToken) {
    return { kind: "unauthorized" };
  }
  if (status === 429) {
    const retryAfterSeconds = Number(headers.get("retry-after"));
    return { kind: "rateLimited", retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : null };
  }
  if (status >= 500) {
    return { kind: "serverError" };
  }
  const parsed = errorResponseSchema.safeParse(body);
  return parsed.success ? { kind: "apiError", ...parsed.data } : { kind: "invalidResponse" };
}

async function fetchResult<Value>(
  fetch: FetchFunction,
  { method, url, token, body, responseSchema }: ApiRequest<Value>,
  signal: AbortSignal,
): Promise<ApiResult<Value>> {
  const hasToken = token !== undefined;
  const headers = {
    accept: "application/json",
    ...(body && { "content-type": "application/json" }),
    ...(hasToken && { authorization: `Bearer ${token}` }),
  };
  let response: FetchResponse;
  let responseBody: unknown;
  try {
    response = await fetch(url, { method, headers, body: body && JSON.stringify(body), signal });
    responseBody = parseResponseBody(await response.text());
  } catch {
    return { ok: false, error: { kind: "unreachable" } };
  }
  if (response.status >= 300) {
    return { ok: false, error: classifyErrorResponse(response, responseBody, hasToken) };
  }
  const parsed = responseSchema.safeParse(responseBody);
  return parsed.success ? { ok: true, value: parsed.data } : { ok: false, error: { kind: "invalidResponse" } };
}

/** Never rejects. The timeout covers reading the body, and applies even if `fetch` ignores the abort signal. */
export function sendApiRequest<Value>(fetch: FetchFunction, request: ApiRequest<Value>): Promise<ApiResult<Value>> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout>;
  const timeoutResult = new Promise<ApiResult<Value>>((resolve) => {
    timer = setTimeout(() => {
      resolve({ ok: false, error: { kind: "timeout" } });
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
  });
  return Promise.race([fetchResult(fetch, request, controller.signal), timeoutResult]).finally(() =>
    clearTimeout(timer),
  );
}
