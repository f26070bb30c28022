import type { RecordEntry, RecordReference, RecordSet, SyncRecord } from "./records";
import { TOMBSTONE_RETENTION_MS } from "./syncProtocol";

/** An issue, its two tasks and its sub-issue. */
const EXAMPLE_RECORD_COUNT = 4;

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

/**
 * Returns the records of an example that exists only on this device, was never edited and has none of the user's
 * records under it, and the focus weeks that name only that example. Returns none if the account is empty.
 */
export function listRedundantExampleRecords(records: RecordSet, serverIds: ReadonlySet<string>): RecordReference[] {
  const issuesAndTasks = [...records.issuesById.values(), ...records.tasks];
  const exampleRecords = issuesAndTasks.filter((record) => record.isExample && !serverIds.has(record.id));
  const exampleIds = new Set<string | null>(exampleRecords.map((record) => record.id));
  // One commit creates the example, so its records share one `updatedAt` until one of them is edited.
  const isUnedited =
    exampleRecords.length === EXAMPLE_RECORD_COUNT &&
    new Set(exampleRecords.map((record) => record.updatedAt)).size === 1;
  const hasUserRecords = issuesAndTasks.some(
    (record) =>
      !exampleIds.has(record.id) && exampleIds.has(record.type === "issue" ? record.parentId : record.issueId),
  );
  const focusWeeks = records.focusWeeks.filter(
    ({ issueIds }) => issueIds.length > 0 && issueIds.every((id) => exampleIds.has(id)),
  );
  return serverIds.size > 0 && isUnedited && !hasUserRecords ? [...exampleRecords, ...focusWeeks] : [];
}
