import { type Backup, serializeBackup } from "../core/backupFormat";
import { type ImportContext, type ImportPlan, planBackupImport } from "../core/backupImport";
import { formatCalendarDate } from "../core/weeks";
import { saveChanges } from "./persistenceThunks";
import type { AppThunk } from "./rootState";
import { entriesStored } from "./sharedActions";
import { conflictCopiesAdded } from "./sync/conflictCopiesSlice";
import { listRecords } from "./sync/queueSelectors";
import { selectAccount } from "./sync/syncSelectors";
import { completeFullPull } from "./sync/syncThunks";

export interface ImportPullError {
  kind: "syncDisabled" | "pullFailed";
}

type ImportPreviewResult = { ok: true; plan: ImportPlan } | { ok: false; error: ImportPullError };

/** The file holds the live records and nothing else of the state. */
export function createBackupFile(): AppThunk<{ fileName: string; text: string }> {
  return (_dispatch, getState, { getNow }) => {
    const now = getNow();
    const records = listRecords(getState().entries).filter((record) => !record.deleted);
    return {
      fileName: `toido-backup-${formatCalendarDate(now)}.json`,
      text: serializeBackup({ exportedAt: now.toISOString(), records }),
    };
  };
}

function createImportPlan(backup: Backup): AppThunk<ImportPlan> {
  return (_dispatch, getState, { getNow }) => {
    const state = getState();
    const context: ImportContext = {
      findEntry: ({ type, id }) => state.entries[type].get(id),
      hasAllAccountRecords: selectAccount(state) !== null && state.sync.lastFullPullAt !== null,
      now: getNow().toISOString(),
      deviceId: state.deviceId,
    };
    return planBackupImport(context, backup.records);
  };
}

/** Returns what `importBackup` would change. A signed-in device completes a full pull first. */
export function previewBackupImport(backup: Backup): AppThunk<Promise<ImportPreviewResult>> {
  return async (dispatch, getState) => {
    if (selectAccount(getState()) && !(await dispatch(completeFullPull()))) {
      return { ok: false, error: { kind: getState().settings.syncEnabled ? "pullFailed" : "syncDisabled" } };
    }
    return { ok: true, plan: dispatch(createImportPlan(backup)) };
  };
}

/** Plans again, because a sync can change records while the preview is open. */
export function importBackup(backup: Backup): AppThunk<Promise<{ plan: ImportPlan; isSaved: boolean }>> {
  return async (dispatch) => {
    const plan = dispatch(createImportPlan(backup));
    // Immer traverses every object that a slice stores, unless it is frozen.
    const entries = [...plan.addedEntries, ...plan.updatedEntries].map((entry) => Object.freeze(entry));
    // No write starts between synchronous dispatches, so each entry is saved together with its conflict copies.
    dispatch(entriesStored(entries));
    if (plan.conflictCopies.length > 0) {
      dispatch(conflictCopiesAdded(plan.conflictCopies));
    }
    return { plan, isSaved: await dispatch(saveChanges()) };
  };
}
