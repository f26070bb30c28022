import type { UnknownAction } from "@reduxjs/toolkit";

import { groupByKey } from "../core/collections";
import type { ConflictCopy } from "../core/conflictCopies";
import type { RecordReference } from "../core/records";
import type { EntryUpdate } from "../storage/deviceStorage";
import { DOCUMENT_NAMES } from "../storage/documents";
import { saveFailed } from "./persistenceSlice";
import { saveChanges } from "./persistenceThunks";
import type { RootState, StartAppListening } from "./rootState";
import { dataLoaded, entriesRemoved, entriesStored } from "./sharedActions";

export const SAVE_RETRY_DELAY_MS = 5000;

function listChangedRecords(action: UnknownAction): readonly RecordReference[] {
  if (entriesStored.match(action)) {
    return action.payload.map((entry) => entry.record);
  }
  return entriesRemoved.match(action) ? action.payload : [];
}

function listRecordsWithChangedCopies(
  copies: readonly ConflictCopy[],
  previousCopies: readonly ConflictCopy[],
): RecordReference[] {
  return copies === previousCopies ? [] : [...copies, ...previousCopies].map((copy) => copy.record);
}

function listEntryUpdates(state: RootState, references: readonly RecordReference[]): EntryUpdate[] {
  const copiesByRecordId = groupByKey(state.conflictCopies, (copy) => copy.record.id);
  return references.map(({ type, id }) => {
    const entry = state.entries[type].get(id);
    return { type, id, entry: entry && { ...entry, conflictCopies: copiesByRecordId.get(id) } };
  });
}

/** Saves each change at once, and retries after a failed write. */
export function addSaveListeners(startListening: StartAppListening): void {
  startListening({
    predicate: (action, state) => state.persistence.loadStatus === "loaded" && !dataLoaded.match(action),
    effect: async (action, listenerApi) => {
      const { storage } = listenerApi.extra;
      const state = listenerApi.getState();
      const previousState = listenerApi.getOriginalState();
      const changedNames = DOCUMENT_NAMES.filter((name) => state[name] !== previousState[name]);
      const changedRecords = [
        ...listChangedRecords(action),
        ...listRecordsWithChangedCopies(state.conflictCopies, previousState.conflictCopies),
      ];
      if (changedNames.length === 0 && changedRecords.length === 0) {
        return;
      }
      changedNames.forEach((name) => storage.enqueueDocument(name, state[name]));
      storage.enqueueEntries(listEntryUpdates(state, changedRecords));
      // A sync run saves once per phase: each page touches every key, so a write per page would be quadratic.
      if (!entriesStored.match(action) || action.meta.source === "local") {
        await listenerApi.dispatch(saveChanges());
      }
    },
  });

  startListening({
    actionCreator: saveFailed,
    effect: async (_action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      await listenerApi.delay(SAVE_RETRY_DELAY_MS);
      await listenerApi.dispatch(saveChanges());
    },
  });
}
