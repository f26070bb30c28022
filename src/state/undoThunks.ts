import { createFailure, type UndoAction } from "../core/rules";
import { planUndo } from "../core/undo";
import { type CommitResult, createRuleThunk } from "./commitChanges";
import type { AppThunk } from "./rootState";
import { undoEntryRemoved } from "./undoSlice";

const commitUndo = createRuleThunk(planUndo);

export function undoChange(undoId: string): AppThunk<CommitResult> {
  return (dispatch, getState) => {
    const entry = getState().undo.find(({ id }) => id === undoId);
    if (!entry) {
      return createFailure("notFound");
    }
    dispatch(undoEntryRemoved(undoId));
    return dispatch(commitUndo(entry.action));
  };
}

/** Undoes the most recent action that still applies, and returns it. Returns null if there is none. */
export function undoLastChange(): AppThunk<UndoAction | null> {
  return (dispatch, getState) => {
    for (const entry of [...getState().undo].reverse()) {
      if (dispatch(undoChange(entry.id)).ok) {
        return entry.action;
      }
    }
    return null;
  };
}
