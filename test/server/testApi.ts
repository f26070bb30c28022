import { randomUUID } from "node:crypto";

import {
  type CreateAccountRequest,
  type RecoverySessionResponse,
  recoverySessionResponseSchema,
} from "../../src/core/accountProtocol";
import type { SyncRecord } from "../../src/core/records";
import {
  type PullResponse,
  pullResponseSchema,
  type PushResponse,
  pushResponseSchema,
} from "../../src/core/syncProtocol";
import type { FetchFunction } from "../../src/network/httpRequest";

interface TestResponse {
  status: number;
  body: unknown;
}

interface TestAccount extends CreateAccountRequest, RecoverySessionResponse {
  sendRequest: (route: string, body?: unknown) => Promise<TestResponse>;
  pushChanges: (changes: readonly unknown[]) => Promise<PushResponse>;
  pullPage: (since?: string | null) => Promise<PullResponse>;
  pullAllRecords: () => Promise<SyncRecord[]>;
}

/** Raw access to the HTTP API. A `route` is a method and a path, such as "GET /health". */
export interface TestApi {
  sendRequest: (route: string, body?: unknown, token?: string) => Promise<TestResponse>;
  createAccount: () => Promise<TestAccount>;
}

export function generateCredentials(): CreateAccountRequest {
  return { username: `user-${randomUUID().slice(0, 8)}`, password: randomUUID() };
}

export function createTestApi(fetch: FetchFunction, baseUrl: string): TestApi {
  async function sendRequest(route: string, body?: unknown, token?: string): Promise<TestResponse> {
    const [method = "", path = ""] = route.split(" ");
    const headers = {
      ...(body !== undefined && { "content-type": "application/json" }),
      ...(token !== undefined && { authorization: `Bearer ${token}` }),
    };
    const response = await fetch(baseUrl + path, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    return { status: response.status, body: text === "" ? null : JSON.parse(text) };
  }

  async function createAccount(): Promise<TestAccount> {
    const credentials = generateCredentials();
    const session = recoverySessionResponseSchema.parse((await sendRequest("POST /auth/account", credentials)).body);
    const account: TestAccount = {
      ...credentials,
      ...session,
      sendRequest: (route, body) => sendRequest(route, body, session.token),
      pushChanges: async (changes) =>
        pushResponseSchema.parse((await account.sendRequest("POST /sync/push", { changes })).body),
      pullPage: async (since) => {
        const query = since ? `?since=${encodeURIComponent(since)}` : "";
        return pullResponseSchema.parse((await account.sendRequest(`GET /sync/pull${query}`)).body);
      },
      pullAllRecords: async () => {
        let page = await account.pullPage();
        const records = [...page.records];
        while (page.hasMore) {
          page = await account.pullPage(page.cursor);
          records.push(...page.records);
        }
        return records;
      },
    };
    return account;
  }

  return { sendRequest, createAccount };
}
