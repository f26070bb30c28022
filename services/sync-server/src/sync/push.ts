import { setImmediate } from "node:timers/promises";

import type { SyncRecord } from "../../../../src/core/records";
import type { PushResponse } from "../../../../src/core/syncProtocol";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/pool";
import type { QueryRunner } from "../database/queryBatcher";
import { createInvalidTokenError } from "../http/apiError";
import { resolvePush, type ValidatedChanges, validateChanges } from "./pushRules";

interface AccountSnapshot {
  /** Increases with every stored record, so it is also the version of the account. */
  lastChangedAt: number;
  liveRecordCount: number;
  /** The stored versions of the pushed records. */
  recordsById: Map<string, SyncRecord>;
}

/**
 * Encodes a list for `string_to_array`, which is faster than escaping it as an array literal. Neither an id nor the
 * output of JSON.stringify contains a line feed.
 */
function joinLines(values: readonly (string | undefined)[]): string {
  return values.join("\n");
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
             FROM unnest(string_to_array($2, chr(10))) AS pushed (id)
           ) AS "recordsJson"
           FROM users WHERE id = $1`,
    values: [userId, joinLines(ids)],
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
 * Inserts nothing if the user's `last_changed_at` is no longer `$2`, or if another transaction locks the user's row.
 *
 * The row lock makes a user's pushes commit in `changed_at` order. Without it, a pull skips rows that commit late.
 * Every writer of the user's records locks that row, so with SKIP LOCKED this statement waits for none of them. Outside
 * a transaction, a statement that waited could commit long after its request failed.
 */
const INSERT_RECORDS = {
  name: "insert-records",
  text: `WITH updated_user AS (
           UPDATE users SET last_changed_at = $4, live_record_count = $5
           WHERE id = (SELECT id FROM users WHERE id = $1 AND last_changed_at = $2 FOR UPDATE SKIP LOCKED)
           RETURNING id
         )
         INSERT INTO records (user_id, id, changed_at, is_deleted, body)
         SELECT $1, id, $3::bigint + ordinality - 1, is_deleted, body
         FROM unnest(string_to_array($6, chr(10)), $7::boolean[], string_to_array($8, chr(10)))
           WITH ORDINALITY AS accepted (id, is_deleted, body)
         WHERE EXISTS (SELECT FROM updated_user)`,
};

/** Slower than INSERT_RECORDS by an index lookup and a WAL record for each row. */
const UPSERT_RECORDS = {
  name: "upsert-records",
  text: `${INSERT_RECORDS.text}
         ON CONFLICT (user_id, id) DO UPDATE
         SET changed_at = excluded.changed_at, is_deleted = excluded.is_deleted, body = excluded.body`,
};

/** Yields first, so that the work overlaps with a query that was just started. */
async function serializeRecords(records: readonly SyncRecord[]): Promise<Map<string, string>> {
  await setImmediate();
  return new Map(records.map((record) => [record.id, JSON.stringify(record)]));
}

/** Returns null, and stores nothing, if another transaction writes to the account at the same time. */
async function tryPush(
  { reader, writer }: { reader: QueryRunner; writer: QueryRunner },
  userId: string,
  changes: ValidatedChanges,
  now: Date,
): Promise<PushResponse | null> {
  const ids = changes.records.map((record) => record.id);
  const [snapshot, bodiesById] = await Promise.all([
    selectAccountSnapshot(reader, userId, ids),
    serializeRecords(changes.records),
  ]);
  const { accepted, conflicts, rejected, liveRecordCount } = resolvePush(
    changes,
    (id) => snapshot.recordsById.get(id),
    snapshot.liveRecordCount,
  );
  if (accepted.length === 0) {
    return { conflicts, rejected };
  }

  // The accepted records get consecutive `changed_at` values.
  const firstChangedAt = Math.max(now.getTime(), snapshot.lastChangedAt + 1);
  const { rowCount } = await writer.query({
    ...(snapshot.recordsById.size === 0 ? INSERT_RECORDS : UPSERT_RECORDS),
    values: [
      userId,
      snapshot.lastChangedAt,
      firstChangedAt,
      firstChangedAt + accepted.length - 1,
      liveRecordCount,
      joinLines(accepted.map((record) => record.id)),
      accepted.map((record) => record.deleted),
      joinLines(accepted.map((record) => bodiesById.get(record.id))),
    ],
  });
  return rowCount === 0 ? null : { conflicts, rejected };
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
