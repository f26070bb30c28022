import { isSameAccount } from "../core/syncState";
import { compareVersions } from "../core/versions";
import { NewerFormatError, parseStorage } from "../storage/storageFormat";
import { deviceIdGenerated } from "./deviceIdSlice";
import {
  handoverRefused,
  loadFailed,
  ownershipLost,
  saveFailed,
  saveRecovered,
  unsavedEntriesReplaced,
} from "./persistenceSlice";
import type { AppThunk, RootState } from "./rootState";
import { settingsChanged } from "./settingsSlice";
import { dataLoaded, entriesStored } from "./sharedActions";

/**
 * Repeats the changes that this window could not write before it lost the data to another window without a handover.
 * As in sync, the newer version of a record wins. Records never move to another account.
 */
function restoreUnsavedEntries(previousState: RootState): AppThunk {
  return (dispatch, getState) => {
    const { entries, sync } = getState();
    const previousAccount = previousState.sync.account;
    const isAccountUnchanged = !previousAccount || (!!sync.account && isSameAccount(previousAccount, sync.account));
    const newerEntries = previousState.persistence.unsavedEntries.filter(({ record }) => {
      const storedEntry = entries[record.type].get(record.id);
      return !storedEntry || compareVersions(record, storedEntry.record) > 0;
    });
    if (newerEntries.length > 0 && isAccountUnchanged) {
      dispatch(entriesStored(newerEntries));
    }
  };
}

/** Replaces the state with the stored data. The outcome is in `persistence.loadStatus`. */
export function loadData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, generateId }) => {
    const previousState = getState();
    try {
      dispatch(dataLoaded(await storage.loadData()));
    } catch (error) {
      dispatch(loadFailed(error instanceof NewerFormatError ? "newerFormat" : "unreadable"));
      return;
    }
    if (getState().deviceId === "") {
      dispatch(deviceIdGenerated(generateId()));
    }
    dispatch(restoreUnsavedEntries(previousState));
  };
}

/** Returns every stored value, unparsed, as one JSON text: a copy of data that cannot be loaded. */
export function readRawData(): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { storage }) => JSON.stringify(await storage.readRawValues(), null, 2);
}

/** Writes all unsaved changes. Resolves with true once every earlier change is durable, or false if the write failed. */
export function saveChanges(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storage }) => {
    const flushedEntries = new Set(getState().persistence.unsavedEntries);
    try {
      await storage.flushWrites();
    } catch {
      dispatch(saveFailed());
      return false;
    }
    const { unsavedEntries, hasSaveFailed } = getState().persistence;
    if (flushedEntries.size > 0) {
      dispatch(unsavedEntriesReplaced(unsavedEntries.filter((entry) => !flushedEntries.has(entry))));
    }
    if (hasSaveFailed) {
      dispatch(saveRecovered());
    }
    return true;
  };
}

/** Finishes writing so that another window can load the data. Resolves with false, and keeps the data, if that fails. */
export function releaseData(): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    dispatch(ownershipLost());
    const isSaved = await dispatch(saveChanges());
    if (!isSaved) {
      dispatch(handoverRefused());
    }
    return isSaved;
  };
}

/** Stops saving because another window owns the data, and adopts the stored language and theme for the notice. */
export function suspendData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    // Unreadable data is reported by the window that owns it.
    const storedData = await storage
      .readRawValues()
      .then(parseStorage)
      .catch(() => null);
    dispatch(ownershipLost());
    dispatch(settingsChanged(storedData?.documents.settings ?? {}));
  };
}
