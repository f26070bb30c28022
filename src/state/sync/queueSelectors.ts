import type { RecordEntry, SyncRecord } from "../../core/records";
import { RECORD_TYPES } from "../../core/recordSchemas";
import type { EntriesState } from "../entriesReducer";
import { createAppSelector } from "../recordSelectors";
import type { RootState } from "../rootState";

export interface RejectedChange {
  record: SyncRecord;
  /** The server's reason, in technical English. */
  message: string;
}

export function listEntries(entries: EntriesState): RecordEntry[] {
  return RECORD_TYPES.flatMap((type): RecordEntry[] => [...entries[type].values()]);
}

/** Every record, tombstones included. */
export function listRecords(entries: EntriesState): SyncRecord[] {
  return listEntries(entries).map((entry) => entry.record);
}

const selectPendingRecords = createAppSelector([(state) => state.entries], (entries) => {
  const records: SyncRecord[] = [];
  for (const type of RECORD_TYPES) {
    // This runs after every edit, so it iterates the Maps without copying them.
    entries[type].forEach((entry: RecordEntry) => {
      if (entry.isPending) {
        records.push(entry.record);
      }
    });
  }
  return records;
});

/** The length of the queue, rejected records included. */
export function selectPendingCount(state: RootState): number {
  return selectPendingRecords(state).length;
}

export const selectRejectedChanges = createAppSelector(
  [selectPendingRecords, (state) => state.syncActivity.rejectionsById],
  (records, rejectionsById) => {
    const changes: RejectedChange[] = [];
    for (const record of records) {
      const rejection = rejectionsById[record.id];
      if (rejection?.updatedAt === record.updatedAt) {
        changes.push({ record, message: rejection.message });
      }
    }
    return changes;
  },
);

export const selectPushableRecords = createAppSelector(
  [selectPendingRecords, selectRejectedChanges],
  (records, rejectedChanges) => {
    const rejectedRecords = new Set(rejectedChanges.map((change) => change.record));
    return records.filter((record) => !rejectedRecords.has(record));
  },
);
