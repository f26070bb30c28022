import { millisecondsInDay } from "date-fns/constants";
import * as z from "zod/mini";

import { syncRecordSchema, timestampSchema } from "./recordSchemas";

export const MAX_PUSH_RECORD_COUNT = 500;
export const MAX_PUSH_BYTE_COUNT = 8 * 1024 * 1024;
export const MAX_PULL_RECORD_COUNT = 1000;
export const MAX_LIVE_RECORD_COUNT = 100_000;
export const TOMBSTONE_RETENTION_MS = 30 * millisecondsInDay;

/** The HTTP status of each error code. */
export const API_ERROR_STATUSES = {
  invalidRequest: 400,
  /** The bearer token is missing, unknown, expired or revoked. */
  invalidToken: 401,
  /** Sign-in or password reset: the username, password or recovery code is wrong. */
  invalidCredentials: 401,
  /** Password change or account deletion: the token is valid and the password is wrong. */
  wrongPassword: 403,
  signUpDisabled: 403,
  notFound: 404,
  usernameTaken: 409,
  payloadTooLarge: 413,
  rateLimited: 429,
  unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
  message: z.string(),
});

/** The server validates each element of `changes` separately, so that an invalid record blocks no other. */
export const pushRequestSchema = z.object({
  changes: z
    .array(z.unknown())
    .check(z.maxLength(MAX_PUSH_RECORD_COUNT, `Expected at most ${MAX_PUSH_RECORD_COUNT} records`)),
});

const rejectedRecordSchema = z.object({ id: z.string(), message: z.string() });

export const pushResponseSchema = z.object({
  conflicts: z.array(syncRecordSchema),
  rejected: z.array(rejectedRecordSchema),
});

export const pullQuerySchema = z.object({
  since: z.optional(z.iso.datetime({ offset: true, error: "Expected an ISO 8601 time" })),
});

export const pullResponseSchema = z.object({
  records: z.array(syncRecordSchema),
  cursor: z.nullable(timestampSchema),
  hasMore: z.boolean(),
  serverTime: timestampSchema,
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
