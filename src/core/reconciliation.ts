import type { RecordEntry, RecordReference, SyncRecord } from "./records";
import { TOMBSTONE_RETENTION_MS } from "./syncProtocol";

interface Reconciliation {
  pendingEntries: RecordEntry[];
  expiredTombstones: RecordReference[];
}

export function isExpiredTombstone(record: SyncRecord, now: string): boolean {
  return record.deleted && Date.parse(now) - Date.parse(record.updatedAt) > TOMBSTONE_RETENTION_MS;
}

/**
 * Handles the entries that a full pull did not return. Absence never deletes a live record, because the server may have
 * been restored from a backup. The record is pushed instead, and the server answers with a tombstone if it purged one.
 */
export function reconcileEntries(
  entries: readonly RecordEntry[],
  serverIds: ReadonlySet<string>,
  serverTime: string,
): Reconciliation {
  const reconciliation: Reconciliation = { pendingEntries: [], expiredTombstones: [] };
  for (const entry of entries) {
    if (entry.isPending || serverIds.has(entry.record.id)) {
      continue;
    }
    if (isExpiredTombstone(entry.record, serverTime)) {
      reconciliation.expiredTombstones.push(entry.record);
    } else {
      reconciliation.pendingEntries.push({ ...entry, isPending: true });
    }
  }
  return reconciliation;
}
