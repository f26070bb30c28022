import * as z from "zod/mini";

import {
  type ChangePasswordRequest,
  type CreateAccountRequest,
  type DeleteAccountRequest,
  type RecoverySessionResponse,
  recoverySessionResponseSchema,
  type ResetPasswordRequest,
  type SessionResponse,
  sessionResponseSchema,
  type SignInRequest,
} from "../core/accountProtocol";
import type { SyncRecord } from "../core/records";
import { type PullResponse, pullResponseSchema, type PushResponse, pushResponseSchema } from "../core/syncProtocol";
import { type ApiRequest, type ApiResult, type FetchFunction, sendApiRequest } from "./httpRequest";

export interface SyncClient {
  createAccount: (request: CreateAccountRequest) => Promise<ApiResult<RecoverySessionResponse>>;
  signIn: (request: SignInRequest) => Promise<ApiResult<SessionResponse>>;
  signOut: (token: string) => Promise<ApiResult<null>>;
  changePassword: (token: string, request: ChangePasswordRequest) => Promise<ApiResult<null>>;
  resetPassword: (request: ResetPasswordRequest) => Promise<ApiResult<RecoverySessionResponse>>;
  deleteAccount: (token: string, request: DeleteAccountRequest) => Promise<ApiResult<null>>;
  /** Sends at most `MAX_PUSH_RECORD_COUNT` records. */
  pushRecords: (token: string, changes: readonly SyncRecord[]) => Promise<ApiResult<PushResponse>>;
  /** Returns one page. `since` is the previous page's cursor, or null for a full pull. */
  pullRecords: (token: string, since: string | null) => Promise<ApiResult<PullResponse>>;
}

const emptyResponseSchema = z.null();

/** `baseUrl` has no trailing slash, as returned by `parseServerAddress`. */
export function createSyncClient(fetch: FetchFunction, baseUrl: string): SyncClient {
  function sendRequest<Value>(
    method: ApiRequest<Value>["method"],
    path: string,
    responseSchema: z.ZodMiniType<Value>,
    options: Pick<ApiRequest<Value>, "token" | "body">,
  ): Promise<ApiResult<Value>> {
    return sendApiRequest(fetch, { method, url: baseUrl + path, responseSchema, ...options });
  }

  return {
    createAccount: (body) => sendRequest("POST", "/auth/account", recoverySessionResponseSchema, { body }),
    signIn: (body) => sendRequest("POST", "/auth/session", sessionResponseSchema, { body }),
    signOut: (token) => sendRequest("DELETE", "/auth/session", emptyResponseSchema, { token }),
    changePassword: (token, body) => sendRequest("PUT", "/auth/password", emptyResponseSchema, { token, body }),
    resetPassword: (body) => sendRequest("POST", "/auth/password-reset", recoverySessionResponseSchema, { body }),
    deleteAccount: (token, body) => sendRequest("DELETE", "/auth/account", emptyResponseSchema, { token, body }),
    pushRecords: (token, changes) =>
      sendRequest("POST", "/sync/push", pushResponseSchema, { token, body: { changes } }),
    pullRecords: (token, since) => {
      const query = since === null ? "" : `?since=${encodeURIComponent(since)}`;
      return sendRequest("GET", `/sync/pull${query}`, pullResponseSchema, { token });
    },
  };
}
