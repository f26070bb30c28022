import { planConflictCopyRestore } from "../../core/conflictCopies";
import { createFailure } from "../../core/rules";
import { type CommitResult, createRuleThunk } from "../commitChanges";
import type { AppThunk } from "../rootState";
import { conflictCopyDiscarded } from "./conflictCopiesSlice";
import { selectCurrentText } from "./conflictCopySelectors";

const commitRestore = createRuleThunk(planConflictCopyRestore);

/** Writes the copy's text to its field as a new edit. A deleted record is recreated with all of its fields. */
export function restoreConflictCopy(copyId: string): AppThunk<CommitResult> {
  return (dispatch, getState) => {
    const restoredCopy = getState().conflictCopies.find(({ id }) => id === copyId);
    if (!restoredCopy) {
      return createFailure("notFound");
    }
    const result = dispatch(commitRestore(restoredCopy));
    for (const copy of getState().conflictCopies) {
      if (copy.record.id === restoredCopy.record.id && copy.text === selectCurrentText(getState(), copy)) {
        dispatch(conflictCopyDiscarded(copy.id));
      }
    }
    return result;
  };
}
