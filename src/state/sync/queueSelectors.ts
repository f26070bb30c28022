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
  return new Array<RecordEntry>().concat(...RECORD_TYPES.map((type) => [...entries[type].values()]));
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
  [(state) => state.entries, (state) => state.syncActivity.rejectionsById],
  (entries, rejectionsById) =>
    Object.values(rejectionsById).flatMap(({ id, updatedAt, message }) =>
      RECORD_TYPES.flatMap((type): RejectedChange[] => {
        const entry = entries[type].get(id);
        return entry?.isPending && entry.record.updatedAt === updatedAt ? [{ record: entry.record, message }] : [];
      }),
    ),
);

export const selectPushableRecords = createAppSelector(
  [selectPendingRecords, selectRejectedChanges],
  (records, rejectedChanges) => {
    const rejectedRecords = new Set(rejectedChanges.map((change) => change.record));
    return records.filter((record) => !rejectedRecords.has(record));
  },
);
