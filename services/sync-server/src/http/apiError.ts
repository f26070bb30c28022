import type * as z from "zod/mini";

import { API_ERROR_STATUSES, type ApiErrorCode } from "../../../../src/core/syncProtocol";
import { formatValidationError } from "../errorMessage";

/** An error that is sent to the client as `{ code, message }`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly statusCode: number;
  readonly retryAfterMs: number | undefined;

  constructor(code: ApiErrorCode, message: string, retryAfterMs?: number) {
    super(message);
    this.code = code;
    this.statusCode = API_ERROR_STATUSES[code];
    this.retryAfterMs = retryAfterMs;
  }
}

export function createInvalidTokenError(): ApiError {
  return new ApiError("invalidToken", "The bearer token is missing, expired or revoked");
}

/** Returns an `invalidRequest` error that names the invalid field of the body or query. */
export function createInvalidRequestError(error: z.core.$ZodError): ApiError {
  return new ApiError("invalidRequest", formatValidationError(error, "body"));
}

/** Returns the parsed body or query. Throws an `invalidRequest` error that names the invalid field. */
export function parseRequestInput<Output>(schema: z.ZodMiniType<Output>, input: unknown): Output {
  const parsed = schema.safeParse(input);
  if (!parsed.success) {
    throw createInvalidRequestError(parsed.error);
  }
  return parsed.data;
}
