import { type ConflictCopy, createConflictCopies } from "../../core/conflictCopies";
import { mergeRecord } from "../../core/merge";
import type { RecordEntry, RecordReference, SyncRecord } from "../../core/records";
import { createDeletion } from "../../core/rules";
import { commitChanges } from "../commitChanges";
import { selectDropLogEntries } from "../recordSelectors";
import type { AppThunk } from "../rootState";
import { entriesStored } from "../sharedActions";
import { conflictCopiesAdded, recordsDeletedRemotely } from "./conflictCopiesSlice";

/** A drop log entry holds its record's title, and the device that deleted the record may not have had the entry. */
function deleteOrphanedDropLogEntries(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const orphanedEntries = selectDropLogEntries(state).filter(
      ({ entityType, entityId }) => state.entries[entityType].get(entityId)?.record.deleted,
    );
    dispatch(commitChanges(orphanedEntries.map(createDeletion)));
  };
}

/** Merges the server's versions of records, from a push or a pull. Dispatches nothing if no entry changes. */
export function mergeRecords(records: readonly SyncRecord[]): AppThunk {
  return (dispatch, getState, { getNow }) => {
    const { entries, deviceId } = getState();
    const now = getNow().toISOString();
    const changedEntries: RecordEntry[] = [];
    const deletedRecords: RecordReference[] = [];
    const conflictCopies: ConflictCopy[] = [];
    // A record that changes during a pull is on two pages, and the later one has its newer version.
    const recordsById = new Map(records.map((record) => [record.id, record]));
    for (const record of recordsById.values()) {
      const localEntry = entries[record.type].get(record.id);
      const { entry, overwrittenFieldNames } = mergeRecord(localEntry, record, deviceId);
      if (entry !== localEntry) {
        changedEntries.push(entry);
      }
      if (entry.record.deleted && localEntry?.record.deleted === false) {
        deletedRecords.push(record);
      }
      conflictCopies.push(...createConflictCopies(localEntry?.record, overwrittenFieldNames, now));
    }
    if (changedEntries.length === 0) {
      return;
    }

    // No write starts between synchronous dispatches, so each entry is saved together with its conflict copies.
    dispatch(entriesStored(changedEntries, "sync"));
    if (deletedRecords.length > 0) {
      dispatch(recordsDeletedRemotely(deletedRecords));
    }
    if (conflictCopies.length > 0) {
      dispatch(conflictCopiesAdded(conflictCopies));
    }
    dispatch(deleteOrphanedDropLogEntries());
  };
}
