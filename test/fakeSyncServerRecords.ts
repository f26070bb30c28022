import { resolvePush, validateChanges } from "../services/sync-server/src/sync/pushRules";
import type { SyncRecord } from "../src/core/records";
import {
  MAX_PULL_RECORD_COUNT,
  type PullResponse,
  type PushResponse,
  TOMBSTONE_RETENTION_MS,
} from "../src/core/syncProtocol";

interface FakeRecordRow {
  readonly record: SyncRecord;
  readonly changedAt: number;
  readonly isPurged: boolean;
}

/** One account's records. */
export interface FakeRecordTable {
  /** Insertion order equals `changedAt` order. */
  rowsById: Map<string, FakeRecordRow>;
  lastChangedAt: number;
  liveRecordCount: number;
}

export function pushToTable(table: FakeRecordTable, changes: readonly unknown[], now: string): PushResponse {
  const { accepted, liveRecordCount, conflicts, rejected } = resolvePush(
    validateChanges(changes),
    (id) => table.rowsById.get(id)?.record,
    table.liveRecordCount,
  );
  for (const record of accepted) {
    table.lastChangedAt = Math.max(Date.parse(now), table.lastChangedAt + 1);
    table.rowsById.delete(record.id);
    table.rowsById.set(record.id, { record, changedAt: table.lastChangedAt, isPurged: false });
  }
  table.liveRecordCount = liveRecordCount;
  return { conflicts, rejected };
}

export function pullFromTable(table: FakeRecordTable, since: string | undefined, now: string): PullResponse {
  const sinceMs = since === undefined ? null : Date.parse(since);
  const rows = [...table.rowsById.values()].filter((row) => !row.isPurged && row.changedAt > (sinceMs ?? 0));
  const page = rows.slice(0, MAX_PULL_RECORD_COUNT);
  const cursorMs = page.at(-1)?.changedAt ?? sinceMs;
  return {
    records: page.map((row) => row.record),
    cursor: cursorMs === null ? null : new Date(cursorMs).toISOString(),
    hasMore: rows.length > page.length,
    serverTime: now,
  };
}

export function purgeTable(table: FakeRecordTable, now: string): void {
  const cutoffMs = Date.parse(now) - TOMBSTONE_RETENTION_MS;
  for (const [id, row] of table.rowsById) {
    if (row.record.deleted && row.changedAt <= cutoffMs) {
      table.rowsById.set(id, { ...row, isPurged: true });
    }
  }
}
