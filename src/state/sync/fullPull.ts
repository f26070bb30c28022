import { listRedundantExampleRecords } from "../../core/example";
import { reconcileEntries } from "../../core/reconciliation";
import { selectRecordSet } from "../recordSelectors";
import type { AppThunk } from "../rootState";
import { entriesRemoved, entriesStored } from "../sharedActions";
import { pullPages, type PullResult } from "./pull";
import { listEntries } from "./queueSelectors";
import type { SyncRun } from "./syncRun";
import { fullPullCompleted } from "./syncSlice";
import { removeTombstones } from "./tombstoneCleanup";

async function removeRedundantExample(run: SyncRun, { recordIds }: PullResult): Promise<void> {
  const exampleRecords = listRedundantExampleRecords(selectRecordSet(run.getState()), recordIds);
  if (exampleRecords.length > 0) {
    run.dispatch(entriesRemoved(exampleRecords));
  }
  // A removed focus week had won over the account's version of that week, so that version is pulled again.
  if (exampleRecords.some(({ id }) => recordIds.has(id))) {
    await pullPages(run, null);
  }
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
    await removeRedundantExample(run, result);
  }
  run.dispatch(reconcileWithServer(result));
  await run.saveChanges();
  run.dispatch(fullPullCompleted({ cursor: result.cursor, serverTime: result.serverTime }));
}
