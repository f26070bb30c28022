import { isExpiredTombstone } from "../../core/reconciliation";
import type { RecordReference } from "../../core/records";
import type { AppThunk } from "../rootState";
import { entriesRemoved } from "../sharedActions";
import { todayChanged } from "../todaySlice";
import { listRecords } from "./queueSelectors";

/** Keeps each tombstone that has a conflict copy, because the copy is stored in the tombstone's entry. */
export function removeTombstones(tombstones: readonly RecordReference[]): AppThunk {
  return (dispatch, getState) => {
    const retainedIds = new Set(getState().conflictCopies.map((copy) => copy.record.id));
    const removableTombstones = tombstones.filter(({ id }) => !retainedIds.has(id));
    if (removableTombstones.length > 0) {
      dispatch(entriesRemoved(removableTombstones));
    }
  };
}

/**
 * Removes expired tombstones, now and daily, on a device whose records belong to no account. Other devices remove them
 * after a full pull. Returns a function that stops.
 */
export function startTombstoneCleanup(): AppThunk<() => void> {
  return (dispatch, getState, { getNow, subscribeToActions }) => {
    function removeExpiredTombstones(): void {
      const { entries, sync } = getState();
      if (sync.account === null) {
        const now = getNow().toISOString();
        dispatch(removeTombstones(listRecords(entries).filter((record) => isExpiredTombstone(record, now))));
      }
    }

    removeExpiredTombstones();
    return subscribeToActions((action) => {
      if (todayChanged.match(action)) {
        removeExpiredTombstones();
      }
    });
  };
}
