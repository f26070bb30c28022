import { millisecondsInDay } from "date-fns/constants";
import type { QueryClient } from "../database/pool";
import { computeSha256, generateToken } from "./secrets";

const IDLE_TIMEOUT_MS = 180 * millisecondsInDay;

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

/** Returns null for an unknown or expired token. Writes `last_used_at` at most once a day, to keep pulls read-only. */
export async function verifyToken(client: QueryClient, token: string, now: Date): Promise<AuthenticatedSession | null> {
  const tokenHash = computeSha256(token);
  const { rows } = await client.query<{ userId: string; lastUsedAt: Date }>({
    name: "select-session",
    text: `SELECT user_id AS "userId", last_used_at AS "lastUsedAt" FROM sessions WHERE token_hash = $1`,
    values: [tokenHash],
  });
  const [session] = rows;
  if (!session) {
    return null;
  }
  const idleMs = now.getTime() - session.lastUsedAt.getTime();
  if (idleMs >= IDLE_TIMEOUT_MS) {
    return null;
  }
  if (idleMs >= millisecondsInDay) {
    await client.query("UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1", [tokenHash, now]);
  }
  return { userId: session.userId, tokenHash };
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
  await client.query("DELETE FROM sessions WHERE last_used_at <= $1", [new Date(now.getTime() - IDLE_TIMEOUT_MS)]);
}
