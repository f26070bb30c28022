import type { Account } from "../../core/syncState";
import type { RootState } from "../rootState";
import { selectPendingCount, selectRejectedChanges } from "./queueSelectors";

/** In order of precedence. */
export type SyncStatus =
  | "accountSwitchPending"
  | "signedOut"
  | "sessionExpired"
  | "switchedOff"
  | "offline"
  | "retrying"
  | "syncing"
  | "rejected"
  | "synced";

/** The signed-in account. Null after a sign-out or a 401. */
export function selectAccount({ sync }: RootState): Account | null {
  return sync.sessionStatus === "active" ? sync.account : null;
}

/** True while signed in with the sync switch on. */
export function selectIsSyncEnabled(state: RootState): boolean {
  return selectAccount(state) !== null && state.settings.syncEnabled;
}

export function selectCanSync(state: RootState): boolean {
  return selectIsSyncEnabled(state) && state.syncActivity.isConnected;
}

/** A periodic pull does not count as "syncing", so the status does not change every 15 seconds. */
function selectConnectedStatus(state: RootState): SyncStatus {
  const { failure, isManualSyncRunning } = state.syncActivity;
  if (failure && !isManualSyncRunning) {
    return "retrying";
  }
  const rejectedCount = selectRejectedChanges(state).length;
  if (isManualSyncRunning || state.settings.lastSyncAt === null || selectPendingCount(state) > rejectedCount) {
    return "syncing";
  }
  return rejectedCount > 0 ? "rejected" : "synced";
}

export function selectSyncStatus(state: RootState): SyncStatus {
  const { pendingAccount, sessionStatus } = state.sync;
  if (pendingAccount) {
    return "accountSwitchPending";
  }
  if (sessionStatus !== "active") {
    return sessionStatus === "expired" ? "sessionExpired" : "signedOut";
  }
  if (!state.settings.syncEnabled) {
    return "switchedOff";
  }
  return state.syncActivity.isConnected ? selectConnectedStatus(state) : "offline";
}

/** True while the account's records are being downloaded after a sign-in, when an empty list may not be final. */
export function selectIsFirstSyncInProgress(state: RootState): boolean {
  return state.sync.lastFullPullAt === null && selectSyncStatus(state) === "syncing";
}
