import { type Account, isSameAccount } from "../../core/syncState";
import { createSyncClient } from "../../network/syncClient";
import { removeLocalData } from "../dataDeletionThunks";
import { deviceIdGenerated } from "../deviceIdSlice";
import { saveChanges } from "../persistenceThunks";
import type { AppThunk } from "../rootState";
import { settingsChanged } from "../settingsSlice";
import { listRecords } from "./queueSelectors";
import { cancelSyncRun } from "./runControl";
import { eraseSessionToken, readSessionToken, writeSessionToken } from "./sessionToken";
import type { Session } from "./syncRuntime";
import { selectIsSyncEnabled } from "./syncSelectors";
import { accountSwitchRequested, sessionEnded, sessionStarted } from "./syncSlice";
import { removeTombstones } from "./tombstoneCleanup";

function activateAccount(account: Account): AppThunk {
  return (dispatch) => {
    dispatch(settingsChanged({ syncEnabled: true, lastSyncAt: null }));
    dispatch(sessionStarted(account));
  };
}

export function closeSession(): AppThunk {
  return (dispatch) => {
    dispatch(sessionEnded());
    dispatch(settingsChanged({ syncEnabled: false, lastSyncAt: null }));
    dispatch(cancelSyncRun());
  };
}

/**
 * Starts syncing with the pending account: "add" uploads this device's records, and "replace" removes them from this
 * device. Resolves with false, and the switch stays pending, if a write fails. `signOut` cancels the switch.
 */
export function confirmAccountSwitch(choice: "add" | "replace"): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { entries, sync } = getState();
    if (!sync.pendingAccount) {
      return false;
    }
    if (choice === "replace") {
      dispatch(removeLocalData());
    } else {
      // A deletion made in the previous account must not delete a record with the same id in this one.
      dispatch(removeTombstones(listRecords(entries).filter((record) => record.deleted)));
    }
    // The removal is durable first, so that a crash cannot leave the removed records under the new account.
    if (!(await dispatch(saveChanges())) || getState().sync.pendingAccount !== sync.pendingAccount) {
      return false;
    }
    dispatch(activateAccount(sync.pendingAccount));
    return true;
  };
}

/** Replaces the current session. If this device has another account's records, the switch becomes pending. */
export function openSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, { generateId }) => {
    // A system backup copies `deviceId` to another phone, and conflicts between devices with one id are undetectable.
    // It does not copy the token, so that phone gets its own id here before it syncs.
    dispatch(deviceIdGenerated(generateId()));
    await dispatch(signOut());
    await dispatch(writeSessionToken(session));
    const { entries, sync } = getState();
    if (sync.account === null || isSameAccount(sync.account, session.account)) {
      dispatch(activateAccount(session.account));
      return;
    }
    const hasLiveRecords = listRecords(entries).some((record) => !record.deleted);
    dispatch(accountSwitchRequested(session.account));
    if (!hasLiveRecords) {
      await dispatch(confirmAccountSwitch("add"));
    }
  };
}

/**
 * Keeps the records and the queue, and does not wait for the server. With sync switched off it makes no request: the
 * token is erased here and expires on the server.
 */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fetch }) => {
    const { sync } = getState();
    const account = selectIsSyncEnabled(getState()) ? sync.account : sync.pendingAccount;
    dispatch(closeSession());
    const token = account && (await dispatch(readSessionToken(account)).catch(() => null));
    if (account && token) {
      void createSyncClient(fetch, account.serverUrl).signOut(token);
    }
    await dispatch(eraseSessionToken());
  };
}
