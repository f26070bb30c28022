import type { SyncRecord } from "../../../../src/core/records";
import type { PushResponse } from "../../../../src/core/syncProtocol";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/pool";
import type { QueryRunner } from "../database/queryBatcher";
import { createInvalidTokenError } from "../http/apiError";
import { type PushOutcome, resolvePush, type ValidatedChanges, validateChanges } from "./pushRules";

interface AccountSnapshot {
  /** Increases with every stored record, so it is also the version of the account. */
  lastChangedAt: number;
  liveRecordCount: number;
  /** The stored versions of the pushed records. */
  recordsById: Map<string, SyncRecord>;
}

/** One statement, so that the counters and the records are from the same snapshot. */
async function selectAccountSnapshot(
  client: QueryRunner,
  userId: string,
  ids: readonly string[],
): Promise<AccountSnapshot> {
  const { rows } = await client.query<{ lastChangedAt: string; liveRecordCount: number; recordsJson: string }>({
    name: "select-account-snapshot",
    text: `SELECT last_changed_at AS "lastChangedAt", live_record_count AS "liveRecordCount", (
             SELECT concat('[', string_agg(coalesce(
               (SELECT body FROM records WHERE user_id = $1 AND id = pushed.id),
               (SELECT body FROM purged_records WHERE user_id = $1 AND id = pushed.id)
             ), ','), ']')
             FROM unnest($2::text[]) AS pushed (id)
           ) AS "recordsJson"
           FROM users WHERE id = $1`,
    values: [userId, ids],
  });
  const [row] = rows;
  if (!row) {
    throw createInvalidTokenError();
  }
  const records = JSON.parse(row.recordsJson) as SyncRecord[];
  return {
    lastChangedAt: Number(row.lastChangedAt),
    liveRecordCount: row.liveRecordCount,
    recordsById: new Map(records.map((record) => [record.id, record])),
  };
}

/**
 * Stores the accepted records with consecutive `changed_at` values. Stores nothing and returns false if the user's
 * `last_changed_at` is no longer `lastChangedAt`, or if another transaction has locked the user's row.
 *
 * The row lock makes a user's pushes commit in `changed_at` order. Without it, a pull skips rows that commit late.
 * Every writer of the user's records locks that row, so with SKIP LOCKED this statement waits for none of them. Outside
 * a transaction, a statement that waited could commit long after its request failed.
 */
async function tryUpsertRecords(
  client: QueryRunner,
  userId: string,
  { accepted, liveRecordCount }: PushOutcome,
  lastChangedAt: number,
  now: Date,
): Promise<boolean> {
  const firstChangedAt = Math.max(now.getTime(), lastChangedAt + 1);
  const { rowCount } = await client.query({
    name: "upsert-records",
    text: `WITH updated_user AS (
             UPDATE users SET last_changed_at = $4, live_record_count = $5
             WHERE id = (SELECT id FROM users WHERE id = $1 AND last_changed_at = $2 FOR UPDATE SKIP LOCKED)
             RETURNING id
           )
           INSERT INTO records (user_id, id, changed_at, is_deleted, body)
           SELECT $1, id, $3::bigint + ordinality - 1, is_deleted, body
           FROM unnest($6::text[], $7::boolean[], string_to_array($8, chr(10)))
             WITH ORDINALITY AS accepted (id, is_deleted, body)
           WHERE EXISTS (SELECT FROM updated_user)
           ON CONFLICT (user_id, id) DO UPDATE
           SET changed_at = excluded.changed_at, is_deleted = excluded.is_deleted, body = excluded.body`,
    values: [
      userId,
      lastChangedAt,
      firstChangedAt,
      firstChangedAt + accepted.length - 1,
      liveRecordCount,
      accepted.map((record) => record.id),
      accepted.map((record) => record.deleted),
      // JSON.stringify writes no line feed, and joining is faster than escaping every quote for an array literal.
      accepted.map((record) => JSON.stringify(record)).join("\n"),
    ],
  });
  return rowCount === accepted.length;
}

/** Returns null, and stores nothing, if another transaction writes to the account at the same time. */
async function tryPush(
  { reader, writer }: { reader: QueryRunner; writer: QueryRunner },
  userId: string,
  changes: ValidatedChanges,
  now: Date,
): Promise<PushResponse | null> {
  const ids = changes.records.map((record) => record.id);
  const { lastChangedAt, liveRecordCount, recordsById } = await selectAccountSnapshot(reader, userId, ids);
  const outcome = resolvePush(changes, (id) => recordsById.get(id), liveRecordCount);
  const isStored =
    outcome.accepted.length === 0 || (await tryUpsertRecords(writer, userId, outcome, lastChangedAt, now));
  return isStored ? { conflicts: outcome.conflicts, rejected: outcome.rejected } : null;
}

/** The first attempt is optimistic and takes two statements. The second holds the user's row lock, so it succeeds. */
export async function pushChanges(
  { pool, queryBatcher, getNow }: ServerContext,
  userId: string,
  changes: readonly unknown[],
): Promise<PushResponse> {
  const validatedChanges = validateChanges(changes);
  const response =
    (await tryPush({ reader: queryBatcher, writer: pool }, userId, validatedChanges, getNow())) ??
    (await runTransaction(pool, async (client) => {
      await client.query("SELECT FROM users WHERE id = $1 FOR UPDATE", [userId]);
      return tryPush({ reader: client, writer: client }, userId, validatedChanges, getNow());
    }));
  if (!response) {
    throw new Error("users.last_changed_at changed while the row was locked FOR UPDATE");
  }
  return response;
}
