import type { Account } from "../../core/syncState";
import { saveChanges } from "../persistenceThunks";
import type { AppThunk } from "../rootState";
import { settingsChanged } from "../settingsSlice";
import { eraseSessionToken } from "./sessionToken";
import { syncCancelled, syncFailed, type SyncFailure, syncSucceeded } from "./syncActivitySlice";
import { createSyncRun, type SyncRun, SyncRunError } from "./syncRun";
import { selectAccount } from "./syncSelectors";
import { sessionExpired } from "./syncSlice";

type RunPhases = (run: SyncRun) => Promise<void>;

/** Discards the active run's outstanding response and saves what it has merged. The next run can start at once. */
export function cancelSyncRun(): AppThunk {
  return (dispatch, _getState, { syncRuntime }) => {
    if (syncRuntime.activeRun) {
      syncRuntime.activeRun.controller.abort();
      syncRuntime.activeRun = null;
      void dispatch(saveChanges());
    }
    dispatch(syncCancelled());
  };
}

/** Handles a 401. The records and the queue are kept. */
export function expireSession(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(sessionExpired());
    dispatch(cancelSyncRun());
    await dispatch(eraseSessionToken());
  };
}

function handleFailure(failure: SyncFailure): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (failure.kind === "unauthorized") {
      await dispatch(expireSession());
    } else {
      dispatch(syncFailed(failure));
      void dispatch(saveChanges());
    }
  };
}

function executeRun(runPhases: RunPhases, account: Account, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { getNow }) => {
    const run = dispatch(createSyncRun(account, signal));
    try {
      // The account is durable before any of its records is, so a later sign-in can tell whose records they are.
      await run.saveChanges();
      await runPhases(run);
      await run.saveChanges();
      run.dispatch(settingsChanged({ lastSyncAt: getNow().toISOString() }));
      run.dispatch(syncSucceeded());
      return true;
    } catch (error) {
      if (signal.aborted) {
        return false;
      }
      if (!(error instanceof SyncRunError)) {
        throw error;
      }
      await dispatch(handleFailure(error.failure));
      return false;
    }
  };
}

/**
 * Starts a run after the active one has ended. Resolves with false if the run fails or is cancelled, and without any
 * request if the device is signed out or sync is switched off.
 */
export function runExclusively(runPhases: RunPhases): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { syncRuntime }) => {
    while (syncRuntime.activeRun) {
      await syncRuntime.activeRun.completion;
    }
    const account = selectAccount(getState());
    if (!account || !getState().settings.syncEnabled) {
      return false;
    }
    const controller = new AbortController();
    const completion = dispatch(executeRun(runPhases, account, controller.signal)).finally(() => {
      if (syncRuntime.activeRun?.controller === controller) {
        syncRuntime.activeRun = null;
      }
    });
    syncRuntime.activeRun = { controller, completion };
    return completion;
  };
}
