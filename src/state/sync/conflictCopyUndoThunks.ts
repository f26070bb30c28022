import { type ConflictCopy, planConflictCopyRestore } from "../../core/conflictCopies";
import { createFailure } from "../../core/rules";
import { type CommitResult, createRuleThunk } from "../commitChanges";
import type { AppThunk } from "../rootState";
import { conflictCopiesAdded } from "./conflictCopiesSlice";
import { selectCurrentText } from "./conflictCopySelectors";

const writeCopyText = createRuleThunk(planConflictCopyRestore);

/** Writes `previousText` back and lists `copy` again. Fails if the field has changed since the restore. */
export function undoConflictCopyRestore(copy: ConflictCopy, previousText: string): AppThunk<CommitResult> {
  return (dispatch, getState) => {
    if (selectCurrentText(getState(), copy) !== copy.text) {
      return createFailure("invalidStatus");
    }
    dispatch(conflictCopiesAdded([copy]));
    return dispatch(writeCopyText({ ...copy, text: previousText }));
  };
}
