import type { PoolClient } from "pg";

import type { SyncRecord } from "../../../../src/core/records";
import type { PushResponse } from "../../../../src/core/syncProtocol";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/pool";
import { createInvalidTokenError } from "../http/apiError";
import { type PushOutcome, resolvePush, validateChanges } from "./pushRules";

interface UserSyncState {
  lastChangedAt: string;
  liveRecordCount: number;
}

/** The lock makes a user's pushes commit in `changed_at` order. Without it, a pull skips rows that commit late. */
async function lockUser(client: PoolClient, userId: string): Promise<UserSyncState> {
  const { rows } = await client.query<UserSyncState>({
    name: "lock-user",
    text: `SELECT last_changed_at AS "lastChangedAt", live_record_count AS "liveRecordCount"
           FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    values: [userId],
  });
  if (!rows[0]) {
    throw createInvalidTokenError();
  }
  return rows[0];
}

async function selectStoredRecords(
  client: PoolClient,
  userId: string,
  ids: readonly string[],
): Promise<Map<string, SyncRecord>> {
  const { rows } = await client.query<{ id: string; body: string | null }>({
    name: "select-stored-records",
    text: `SELECT pushed.id, coalesce(
             (SELECT body FROM records WHERE user_id = $1 AND id = pushed.id),
             (SELECT body FROM purged_records WHERE user_id = $1 AND id = pushed.id)
           ) AS body
           FROM unnest($2::text[]) AS pushed (id)`,
    values: [userId, ids],
  });
  return new Map(rows.flatMap(({ id, body }) => (body === null ? [] : [[id, JSON.parse(body) as SyncRecord]])));
}

/** Gives the accepted records consecutive `changed_at` values, starting at `firstChangedAt`. */
async function upsertRecords(
  client: PoolClient,
  userId: string,
  { accepted, liveRecordCount }: PushOutcome,
  firstChangedAt: number,
): Promise<void> {
  await client.query({
    name: "upsert-records",
    text: `WITH updated_user AS (UPDATE users SET last_changed_at = $3, live_record_count = $4 WHERE id = $1)
           INSERT INTO records (user_id, id, changed_at, is_deleted, body)
           SELECT $1, id, $2::bigint + ordinality - 1, is_deleted, body
           FROM unnest($5::text[], $6::boolean[], string_to_array($7, chr(10)))
             WITH ORDINALITY AS accepted (id, is_deleted, body)
           ON CONFLICT (user_id, id) DO UPDATE
           SET changed_at = excluded.changed_at, is_deleted = excluded.is_deleted, body = excluded.body`,
    values: [
      userId,
      firstChangedAt,
      firstChangedAt + accepted.length - 1,
      liveRecordCount,
      accepted.map((record) => record.id),
      accepted.map((record) => record.deleted),
      // JSON.stringify writes no line feed, and joining is faster than escaping every quote for an array literal.
      accepted.map((record) => JSON.stringify(record)).join("\n"),
    ],
  });
}

export function pushChanges(
  { pool, getNow }: ServerContext,
  userId: string,
  changes: readonly unknown[],
): Promise<PushResponse> {
  const validatedChanges = validateChanges(changes);
  const ids = validatedChanges.records.map((record) => record.id);
  return runTransaction(pool, async (client) => {
    // PostgreSQL runs the second query after it grants the lock, so that query sees every earlier push.
    const [user, storedRecordsById] = await Promise.all([
      lockUser(client, userId),
      selectStoredRecords(client, userId, ids),
    ]);
    const outcome = resolvePush(validatedChanges, (id) => storedRecordsById.get(id), user.liveRecordCount);
    if (outcome.accepted.length > 0) {
      await upsertRecords(client, userId, outcome, Math.max(getNow().getTime(), Number(user.lastChangedAt) + 1));
    }
    return { conflicts: outcome.conflicts, rejected: outcome.rejected };
  });
}
