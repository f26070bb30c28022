import { millisecondsInHour } from "date-fns/constants";
import type { SyncFailure } from "./syncActivitySlice";

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60_000;

/** Bounds a wrong `Retry-After` header. `setTimeout` fires at once if its delay overflows 32 bits. */
const MAX_RETRY_AFTER_MS = millisecondsInHour;

/**
 * Returns the delay after `failureCount` consecutive failures: 50% to 100% of an exponential backoff, by
 * `randomNumber` in [0, 1), and at least the server's `Retry-After`.
 */
export function getRetryDelayMs(failure: SyncFailure, failureCount: number, randomNumber: number): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  const retryAfterMs = failure.kind === "rateLimited" ? (failure.retryAfterMs ?? 0) : 0;
  return Math.max((backoffMs * (1 + randomNumber)) / 2, Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
}
