import { type ConflictCopy, createConflictCopies } from "./conflictCopies";
import { applyChange } from "./entries";
import { mergeRecord } from "./merge";
import type { LiveRecord, RecordEntry, RecordReference } from "./records";
import { createEdit } from "./rules";
import { compareVersions } from "./versions";

export interface ImportContext {
  findEntry: (reference: RecordReference) => RecordEntry | undefined;
  /** True if the device is signed in and has completed a full pull. */
  hasAllAccountRecords: boolean;
  now: string;
  deviceId: string;
}

export interface ImportPlan {
  /** For the records that are missing or deleted on this device. */
  addedEntries: RecordEntry[];
  /** For the records that the backup has in a newer version. */
  updatedEntries: RecordEntry[];
  conflictCopies: ConflictCopy[];
  unchangedCount: number;
}

/**
 * A record keeps its version from the backup, so that it loses to newer data here and on the server. It becomes a new
 * edit only where it must win over a tombstone: a local one, or one that the server has purged and no pull returns.
 */
export function planBackupImport(context: ImportContext, records: readonly LiveRecord[]): ImportPlan {
  const { findEntry, hasAllAccountRecords, now, deviceId } = context;
  const plan: ImportPlan = { addedEntries: [], updatedEntries: [], conflictCopies: [], unchangedCount: 0 };
  for (const record of records) {
    const localEntry = findEntry(record);
    const liveRecord = localEntry?.record.deleted === false ? localEntry.record : undefined;
    if (liveRecord && compareVersions(record, liveRecord) <= 0) {
      plan.unchangedCount += 1;
      continue;
    }
    const { entry, overwrittenFieldNames } = mergeRecord(localEntry, record, deviceId);
    if (liveRecord) {
      plan.updatedEntries.push({ ...entry, isPending: true });
      plan.conflictCopies.push(...createConflictCopies(liveRecord, overwrittenFieldNames, now));
    } else if (localEntry?.record.deleted || hasAllAccountRecords) {
      plan.addedEntries.push(applyChange(entry, createEdit(record), now, deviceId));
    } else {
      plan.addedEntries.push({ ...entry, isPending: true });
    }
  }
  return plan;
}
