import { concatArrays } from "../../core/collections";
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
  return concatArrays<RecordEntry>(RECORD_TYPES.map((type) => [...entries[type].values()]));
}

/** Every record, tombstones included. */
export function listRecords(entries: EntriesState): SyncRecord[] {
  return listEntries(entries).map((entry) => entry.record);
}

function listPendingRecords(entries: ReadonlyMap<string, RecordEntry>): SyncRecord[] {
  const records: SyncRecord[] = [];
  entries.forEach((entry) => {
    if (entry.isPending) {
      records.push(entry.record);
    }
  });
  return records;
}

/** One array per record type, so that an edit does not traverse the records of the other types. */
const selectPendingRecordsByType = createAppSelector(
  RECORD_TYPES.map((type) => createAppSelector([(state) => state.entries[type]], listPendingRecords)),
  (...recordsByType) => recordsByType,
);

/** The length of the queue, rejected records included. */
export function selectPendingCount(state: RootState): number {
  return selectPendingRecordsByType(state).reduce((count, records) => count + records.length, 0);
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
  [selectPendingRecordsByType, selectRejectedChanges],
  (recordsByType, rejectedChanges) => {
    const rejectedRecords = new Set(rejectedChanges.map((change) => change.record));
    return concatArrays(recordsByType).filter((record) => !rejectedRecords.has(record));
  },
);
