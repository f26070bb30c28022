import { listRedundantExampleRecords, reconcileEntries } from "../../core/reconciliation";
import { selectRecordSet } from "../recordSelectors";
import type { AppThunk } from "../rootState";
import { entriesRemoved, entriesStored } from "../sharedActions";
import { pullPages, type PullResult } from "./pull";
import { listEntries } from "./queueSelectors";
import type { SyncRun } from "./syncRun";
import { fullPullCompleted } from "./syncSlice";
import { removeTombstones } from "./tombstoneCleanup";

function removeRedundantExample({ recordIds }: PullResult): AppThunk {
  return (dispatch, getState) => {
    const exampleRecords = listRedundantExampleRecords(selectRecordSet(getState()), recordIds);
    if (exampleRecords.length > 0) {
      dispatch(entriesRemoved(exampleRecords));
    }
  };
}

function reconcileWithServer({ recordIds, serverTime }: PullResult): AppThunk {
  return (dispatch, getState) => {
    const entries = listEntries(getState().entries);
    const { pendingEntries, expiredTombstones } = reconcileEntries(entries, recordIds, serverTime);
    if (pendingEntries.length > 0) {
      dispatch(entriesStored(pendingEntries, "sync"));
    }
    dispatch(removeTombstones(expiredTombstones));
  };
}

/** Pulls every record of the account, then queues the local records that the server does not have. */
export async function pullAllRecords(run: SyncRun): Promise<void> {
  const result = await pullPages(run, null);
  if (run.getState().sync.lastFullPullAt === null) {
    run.dispatch(removeRedundantExample(result));
  }
  run.dispatch(reconcileWithServer(result));
  await run.saveChanges();
  run.dispatch(fullPullCompleted({ cursor: result.cursor, serverTime: result.serverTime }));
}
