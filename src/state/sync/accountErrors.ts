import type { ApiErrorCode } from "../../core/syncProtocol";
import type { ApiFailure } from "../../network/httpRequest";
import type { ServerAddressError } from "../../network/serverAddress";

export type AccountError =
  | ServerAddressError
  | "invalidInput"
  | "invalidCredentials"
  | "wrongPassword"
  | "usernameTaken"
  | "signUpDisabled"
  | "sessionExpired"
  | "rateLimited"
  | "unreachable"
  | "notSyncServer"
  | "serverError";

export interface AccountFailure {
  ok: false;
  error: AccountError;
  /** Set for `rateLimited` if the server sent `Retry-After`. */
  retryAfterMs?: number;
}

const ERRORS_BY_CAUSE: Record<ApiErrorCode | Exclude<ApiFailure["kind"], "apiError">, AccountError> = {
  invalidRequest: "invalidInput",
  payloadTooLarge: "invalidInput",
  invalidCredentials: "invalidCredentials",
  wrongPassword: "wrongPassword",
  usernameTaken: "usernameTaken",
  signUpDisabled: "signUpDisabled",
  invalidToken: "sessionExpired",
  unauthorized: "sessionExpired",
  rateLimited: "rateLimited",
  unreachable: "unreachable",
  timeout: "unreachable",
  notFound: "notSyncServer",
  invalidResponse: "notSyncServer",
  unavailable: "serverError",
  serverError: "serverError",
};

export function createAccountFailure(failure: ApiFailure): AccountFailure {
  const error = ERRORS_BY_CAUSE[failure.kind === "apiError" ? failure.code : failure.kind];
  const retryAfterMs = failure.kind === "rateLimited" ? failure.retryAfterMs : null;
  return retryAfterMs === null ? { ok: false, error } : { ok: false, error, retryAfterMs };
}
