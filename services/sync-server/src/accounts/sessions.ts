import { millisecondsInDay } from "date-fns/constants";
import type { QueryClient } from "../database/pool";
import type { QueryRunner } from "../database/queryBatcher";
import { computeSha256, generateToken } from "./secrets";

const IDLE_TIMEOUT_DAYS = 180;

/**
 * A WITH clause that authenticates a query. `$1` is the token's hash and `$2` the current time. `session` has one row,
 * or none for an unknown or expired token. It writes `last_used_at` at most once a day, to keep pulls read-only.
 */
export const WITH_SESSION_SQL = `
  WITH session AS (
    SELECT user_id, $2::timestamptz - last_used_at AS idle_time FROM sessions
    WHERE token_hash = $1 AND $2 - last_used_at < interval '${IDLE_TIMEOUT_DAYS} days'
  ), recorded_use AS (
    UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1 AND (SELECT idle_time FROM session) >= interval '1 day'
  )`;

export interface AuthenticatedSession {
  userId: string;
  tokenHash: Buffer;
}

/** Returns the new session's token. */
export async function insertSession(client: QueryClient, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  await client.query({
    text: "INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)",
    values: [computeSha256(token), userId, now],
  });
  return token;
}

/** Returns null for an unknown or expired token. */
export async function findSession(
  client: QueryRunner,
  tokenHash: Buffer,
  now: Date,
): Promise<AuthenticatedSession | null> {
  const { rows } = await client.query<{ userId: string }>({
    name: "select-session",
    text: `${WITH_SESSION_SQL} SELECT user_id AS "userId" FROM session`,
    values: [tokenHash, now],
  });
  return rows[0] ? { userId: rows[0].userId, tokenHash } : null;
}

export async function deleteSession(client: QueryClient, tokenHash: Buffer): Promise<void> {
  await client.query("DELETE FROM sessions WHERE token_hash = $1", [tokenHash]);
}

export async function deleteUserSessions(client: QueryClient, userId: string, exceptTokenHash?: Buffer): Promise<void> {
  await client.query({
    text: "DELETE FROM sessions WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2",
    values: [userId, exceptTokenHash],
  });
}

export async function deleteExpiredSessions(client: QueryClient, now: Date): Promise<void> {
  await client.query("DELETE FROM sessions WHERE last_used_at <= $1", [
    new Date(now.getTime() - IDLE_TIMEOUT_DAYS * millisecondsInDay),
  ]);
}
