import type { UnknownAction } from "@reduxjs/toolkit";

import type { RecordReference } from "../core/records";
import { DOCUMENT_NAMES } from "../storage/documents";
import { saveFailed } from "./persistenceSlice";
import { saveChanges } from "./persistenceThunks";
import type { StartAppListening } from "./rootState";
import { dataLoaded, entriesRemoved, entriesStored } from "./sharedActions";

export const SAVE_RETRY_DELAY_MS = 5000;

function listChangedRecords(action: UnknownAction): readonly RecordReference[] {
  if (entriesStored.match(action)) {
    return action.payload.map((entry) => entry.record);
  }
  return entriesRemoved.match(action) ? action.payload : [];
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
      const changedRecords = listChangedRecords(action);
      if (changedNames.length === 0 && changedRecords.length === 0) {
        return;
      }
      changedNames.forEach((name) => storage.enqueueDocument(name, state[name]));
      storage.enqueueEntries(changedRecords.map(({ type, id }) => ({ type, id, entry: state.entries[type].get(id) })));
      await listenerApi.dispatch(saveChanges());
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
