import { millisecondsInDay } from "date-fns/constants";
import type { AppThunk } from "../rootState";
import { settingsChanged } from "../settingsSlice";
import { pullAllRecords } from "./fullPull";
import { pullChangedRecords } from "./pull";
import { pushPendingRecords } from "./push";
import { cancelSyncRun, runExclusively } from "./runControl";
import { manualSyncStarted } from "./syncActivitySlice";
import type { SyncRun } from "./syncRun";

/** Shorter than the tombstone retention, so a device that missed a purged tombstone always makes a full pull. */
const FULL_PULL_INTERVAL_MS = 7 * millisecondsInDay;

async function syncAllRecords(run: SyncRun): Promise<void> {
  await pullAllRecords(run);
  await pushPendingRecords(run);
}

/** The automatic sync run. Resolves with true if it succeeded. */
export function syncChanges(): AppThunk<Promise<boolean>> {
  return runExclusively(async (run) => {
    const { lastFullPullAt } = run.getState().sync;
    if (lastFullPullAt === null) {
      await syncAllRecords(run);
      return;
    }
    await pushPendingRecords(run);
    const { serverTime } = await pullChangedRecords(run);
    if (Date.parse(serverTime) - Date.parse(lastFullPullAt) > FULL_PULL_INTERVAL_MS) {
      await syncAllRecords(run);
    }
  });
}

/** Makes a full pull and pushes every pending record, rejected ones included. Resolves with true if it succeeded. */
export function syncNow(): AppThunk<Promise<boolean>> {
  return runExclusively(async (run) => {
    run.dispatch(manualSyncStarted());
    await syncAllRecords(run);
  });
}

/** Resolves with true once every record of the account is saved on this device. Pushes nothing. */
export function completeFullPull(): AppThunk<Promise<boolean>> {
  return runExclusively(pullAllRecords);
}

export function setSyncEnabled(syncEnabled: boolean): AppThunk {
  return (dispatch) => {
    dispatch(settingsChanged({ syncEnabled }));
    if (!syncEnabled) {
      dispatch(cancelSyncRun());
    }
  };
}
