import { RECORD_TYPES } from "../core/recordSchemas";
import { saveChanges } from "./persistenceThunks";
import type { AppThunk } from "./rootState";
import { allDataDeleted, entriesRemoved } from "./sharedActions";

/** Deletes every record. Settings are kept. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { entries } = getState();
    dispatch(entriesRemoved(RECORD_TYPES.flatMap((type) => [...entries[type].keys()].map((id) => ({ type, id })))));
    dispatch(allDataDeleted());
    await dispatch(saveChanges());
  };
}
