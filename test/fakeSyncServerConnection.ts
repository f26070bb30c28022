import type { FetchFunction, FetchOptions, FetchResponse } from "../src/network/httpRequest";

export interface FakeRequest {
  method: string;
  url: string;
  path: string;
  since: string | null;
  token: string | null;
  body: unknown;
}

export interface FakeReply {
  status: number;
  /** A string is sent verbatim, and an object as JSON. */
  body?: object | string;
  headers?: Record<string, string>;
}

/** The server applies the request once for `lostResponse`, twice for `duplicatedRequest`, and otherwise not at all. */
type FakeFault =
  | "networkError"
  | "timeout"
  | "serverError"
  | "unauthorized"
  | "rateLimited"
  | "htmlResponse"
  | "lostResponse"
  | "duplicatedRequest";

interface HeldRequest {
  /** Resolves when a matching request is being held. */
  received: Promise<void>;
  release: () => void;
}

/** One device's network path to the fake server. An omitted `path` matches every request. */
export interface FakeConnection {
  fetch: FetchFunction;
  /** Every request in order, failed ones included. */
  requests: FakeRequest[];
  /** Applies `fault` to every request until it is called with null. */
  setFault: (fault: FakeFault | null) => void;
  failNextRequest: (fault: FakeFault, path?: string) => void;
  /** Delays the next request before the server applies it. */
  holdNextRequest: (path?: string) => HeldRequest;
  /** Delays the next response after the server has applied its request. */
  holdNextResponse: (path?: string) => HeldRequest;
}

type RuleQueue<Value> = { path: string | undefined; value: Value }[];
type HoldQueue = RuleQueue<() => Promise<void>>;

function takeMatchingRule<Value>(queue: RuleQueue<Value>, path: string): Value | undefined {
  const index = queue.findIndex((rule) => rule.path === undefined || rule.path === path);
  return index === -1 ? undefined : queue.splice(index, 1)[0]?.value;
}

function enqueueHold(queue: HoldQueue, path: string | undefined): HeldRequest {
  let resolveReleased: () => void;
  const released = new Promise<void>((resolve) => (resolveReleased = resolve));
  const received = new Promise<void>((resolveReceived) => {
    const waitUntilReleased = (): Promise<void> => {
      resolveReceived();
      return released;
    };
    queue.push({ path, value: waitUntilReleased });
  });
  return { received, release: () => resolveReleased() };
}

function parseRequest(url: string, { method, headers, body }: FetchOptions): FakeRequest {
  const { pathname, searchParams } = new URL(url);
  return {
    method,
    url,
    path: pathname,
    since: searchParams.get("since"),
    token: headers.authorization?.replace("Bearer ", "") ?? null,
    body: body === undefined ? undefined : JSON.parse(body),
  };
}

function createResponse({ status, body = "", headers = {} }: FakeReply): FetchResponse {
  const text = typeof body === "string" ? body : JSON.stringify(body);
  return { status, headers: { get: (name) => headers[name] ?? null }, text: () => Promise.resolve(text) };
}

function applyFault(fault: FakeFault | null, getReply: () => FakeReply): FakeReply | Promise<never> {
  switch (fault) {
    case null:
      return getReply();
    case "networkError":
      throw new TypeError("Network request failed");
    case "timeout":
      return new Promise<never>(() => {});
    case "serverError":
      return { status: 503, body: { code: "unavailable", message: "Injected fault" } };
    case "unauthorized":
      return { status: 401, body: { code: "invalidToken", message: "Injected fault" } };
    case "rateLimited":
      return {
        status: 429,
        body: { code: "rateLimited", message: "Injected fault" },
        headers: { "retry-after": "60" },
      };
    case "htmlResponse":
      return { status: 200, body: "<!doctype html><title>Sign in to Wi-Fi</title>" };
    case "lostResponse":
      getReply();
      throw new TypeError("Network request failed");
    case "duplicatedRequest":
      getReply();
      return getReply();
  }
}

export function createFakeConnection(handleRequest: (request: FakeRequest) => FakeReply): FakeConnection {
  const requests: FakeRequest[] = [];
  const faults: RuleQueue<FakeFault> = [];
  const requestHolds: HoldQueue = [];
  const responseHolds: HoldQueue = [];
  let persistentFault: FakeFault | null = null;

  return {
    requests,
    fetch: async (url, options) => {
      const request = parseRequest(url, options);
      requests.push(request);
      const fault = takeMatchingRule(faults, request.path) ?? persistentFault;
      await takeMatchingRule(requestHolds, request.path)?.();
      const reply = await applyFault(fault, () => handleRequest(request));
      await takeMatchingRule(responseHolds, request.path)?.();
      return createResponse(reply);
    },
    setFault: (fault) => {
      persistentFault = fault;
    },
    failNextRequest: (fault, path) => {
      faults.push({ path, value: fault });
    },
    holdNextRequest: (path) => enqueueHold(requestHolds, path),
    holdNextResponse: (path) => enqueueHold(responseHolds, path),
  };
}
