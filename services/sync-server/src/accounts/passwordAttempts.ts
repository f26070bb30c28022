import { millisecondsInMinute } from "date-fns/constants";
import type { QueryClient } from "../database/pool";
import { ApiError } from "../http/apiError";
import { computeSha256 } from "./secrets";

const MAX_ATTEMPT_COUNT = 10;
const WINDOW_MINUTES = 15;

/**
 * Counts an attempt for `key`, and throws `rateLimited` past the limit. Call it before verifying the password, so that
 * parallel requests cannot exceed the limit. The counts are in the database, so all instances share them.
 */
export async function recordPasswordAttempt(client: QueryClient, key: string, now: Date): Promise<void> {
  const { rows } = await client.query<{ attemptCount: number; expiresAt: Date }>(
    `INSERT INTO password_attempts AS stored (key_hash, attempt_count, expires_at) VALUES ($1, 1, $3)
     ON CONFLICT (key_hash) DO UPDATE SET
       attempt_count = CASE WHEN stored.expires_at > $2 THEN stored.attempt_count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > $2 THEN stored.expires_at ELSE $3 END
     RETURNING attempt_count AS "attemptCount", expires_at AS "expiresAt"`,
    [computeSha256(key), now, new Date(now.getTime() + WINDOW_MINUTES * millisecondsInMinute)],
  );
  const [attempts] = rows;
  if (attempts && attempts.attemptCount > MAX_ATTEMPT_COUNT) {
    const message = `Exceeded the limit of ${MAX_ATTEMPT_COUNT} wrong passwords in ${WINDOW_MINUTES} minutes`;
    throw new ApiError("rateLimited", message, attempts.expiresAt.getTime() - now.getTime());
  }
}

export async function clearPasswordAttempts(client: QueryClient, keys: readonly string[]): Promise<void> {
  await client.query("DELETE FROM password_attempts WHERE key_hash = ANY ($1)", [keys.map(computeSha256)]);
}

export async function deleteExpiredPasswordAttempts(client: QueryClient, now: Date): Promise<void> {
  await client.query("DELETE FROM password_attempts WHERE expires_at <= $1", [now]);
}
