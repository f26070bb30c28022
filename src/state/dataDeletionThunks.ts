import { createDeletion } from "../core/rules";
import { type Account, isSameAccount } from "../core/syncState";
import { commitChanges } from "./commitChanges";
import { saveChanges } from "./persistenceThunks";
import type { AppThunk } from "./rootState";
import { allDataDeleted, entriesRemoved } from "./sharedActions";
import { listRecords } from "./sync/queueSelectors";
import { cancelSyncRun } from "./sync/runControl";
import { eraseSessionToken } from "./sync/sessionToken";
import { selectAccount, selectCanSync } from "./sync/syncSelectors";
import { accountCleared } from "./sync/syncSlice";
import { completeFullPull } from "./sync/syncThunks";

/** Removes every record from this device without tombstones, so no other device is affected. */
export function removeLocalData(): AppThunk {
  return (dispatch, getState) => {
    dispatch(entriesRemoved(listRecords(getState().entries)));
    dispatch(allDataDeleted());
  };
}

function deleteDeviceData(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(removeLocalData());
    // Until the removal is durable, the stored records still belong to the previous account.
    if (await dispatch(saveChanges())) {
      dispatch(accountCleared());
      await dispatch(eraseSessionToken());
    }
  };
}

function deleteAccountData(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(cancelSyncRun());
    if (selectCanSync(getState())) {
      // The pull adds the records that only other devices have. If it fails, the known records are still deleted.
      await dispatch(completeFullPull());
    }
    const { entries, sync } = getState();
    // The user confirmed the deletion for `account` only, and may have signed in to another one during the pull.
    if (!sync.account || !isSameAccount(sync.account, account)) {
      return;
    }
    const liveRecords = listRecords(entries).filter((record) => !record.deleted);
    dispatch(commitChanges(liveRecords.map(createDeletion)));
    dispatch(allDataDeleted());
  };
}

/** Deletes every record: on all devices if signed in, otherwise on this device only. Settings are kept. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const account = selectAccount(getState());
    await dispatch(account ? deleteAccountData(account) : deleteDeviceData());
    await dispatch(saveChanges());
  };
}
