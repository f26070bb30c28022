import { TOMBSTONE_RETENTION_MS } from "../../../../src/core/syncProtocol";
import type { QueryClient } from "../database/pool";

const BATCH_SIZE = 1000;

/** SKIP LOCKED prevents a deadlock with a push, an account deletion or the purge of another instance. */
const PURGE_BATCH_SQL = `
  WITH expired AS (
    SELECT records.user_id, records.id FROM records JOIN users ON users.id = records.user_id
    WHERE records.is_deleted AND records.changed_at <= $1
    LIMIT ${BATCH_SIZE}
    FOR UPDATE OF records SKIP LOCKED FOR KEY SHARE OF users SKIP LOCKED
  ), deleted AS (
    DELETE FROM records WHERE (user_id, id) IN (SELECT user_id, id FROM expired) RETURNING user_id, id, body
  )
  INSERT INTO purged_records (user_id, id, body) SELECT user_id, id, body FROM deleted
  ON CONFLICT (user_id, id) DO UPDATE SET body = excluded.body`;

/** Moves expired tombstones to `purged_records`, where they still win over a stale push. */
export async function purgeTombstones(client: QueryClient, now: Date): Promise<void> {
  const cutoffMs = now.getTime() - TOMBSTONE_RETENTION_MS;
  let hasMore = true;
  while (hasMore) {
    const { rowCount } = await client.query(PURGE_BATCH_SQL, [cutoffMs]);
    hasMore = rowCount === BATCH_SIZE;
  }
}
