import { NewerFormatError } from "../storage/storageFormat";
import { deviceIdGenerated } from "./deviceIdSlice";
import { loadFailed, saveFailed, saveRecovered } from "./persistenceSlice";
import type { AppThunk } from "./rootState";
import { dataLoaded } from "./sharedActions";

/** Replaces the state with the stored data. The outcome is in `persistence.loadStatus`. */
export function loadData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, generateId }) => {
    try {
      dispatch(dataLoaded(await storage.loadData()));
    } catch (error) {
      dispatch(loadFailed(error instanceof NewerFormatError ? "newerFormat" : "unreadable"));
      return;
    }
    if (getState().deviceId === "") {
      dispatch(deviceIdGenerated(generateId()));
    }
  };
}

/** Returns every stored value, unparsed, as one JSON text: a copy of data that cannot be loaded. */
export function readRawData(): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { storage }) => JSON.stringify(await storage.readRawValues(), null, 2);
}

/** Writes all unsaved changes. Resolves with true once every earlier change is durable, or false if the write failed. */
export function saveChanges(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storage }) => {
    try {
      await storage.flushWrites();
    } catch {
      dispatch(saveFailed());
      return false;
    }
    if (getState().persistence.hasSaveFailed) {
      dispatch(saveRecovered());
    }
    return true;
  };
}
