import { type ConflictCopy, createConflictCopies, planConflictCopyRestore } from "../../core/conflictCopies";
import { getTextFields } from "../../core/entries";
import type { Issue, Task } from "../../core/records";
import { createFailure } from "../../core/rules";
import type { TextFieldName } from "../../core/text";
import { type CommitResult, createRuleThunk } from "../commitChanges";
import type { AppThunk } from "../rootState";
import { entriesStored } from "../sharedActions";
import { conflictCopiesAdded, conflictCopyDiscarded } from "./conflictCopiesSlice";
import { selectCurrentText } from "./conflictCopySelectors";

const commitRestore = createRuleThunk(planConflictCopyRestore);

/**
 * Replaces the copy with an edit time, so that a later conflict copies the text again. The commit sets none if another
 * device's version had already brought the text back.
 */
function discardRestoredCopy({ id, record, fieldName }: ConflictCopy): AppThunk {
  return (dispatch, getState) => {
    const entry = getState().entries[record.type].get(record.id);
    if (entry) {
      const textEditTimes = { ...entry.textEditTimes, [fieldName]: entry.record.updatedAt };
      dispatch(entriesStored([{ ...entry, textEditTimes }]));
    }
    dispatch(conflictCopyDiscarded(id));
  };
}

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
        dispatch(discardRestoredCopy(copy));
      }
    }
    return result;
  };
}

/** Writes `previousText` back and lists `copy` again. Fails if the field has changed since the restore. */
export function undoConflictCopyRestore(copy: ConflictCopy, previousText: string): AppThunk<CommitResult> {
  return (dispatch, getState) => {
    if (selectCurrentText(getState(), copy) !== copy.text) {
      return createFailure("invalidStatus");
    }
    dispatch(conflictCopiesAdded([copy]));
    return dispatch(commitRestore({ ...copy, text: previousText }));
  };
}

/**
 * Copies the text of `replacedRecord` that an editor has just overwritten without having shown it, because it was pulled
 * while the editor was open. The device that typed it makes no copy, since the new version descends from its edit.
 */
export function copyUnseenText(
  replacedRecord: Issue | Task | undefined,
  shownTexts: Partial<Record<TextFieldName, string>>,
): AppThunk {
  return (dispatch, getState, { getNow }) => {
    const savedEntry = replacedRecord && getState().entries[replacedRecord.type].get(replacedRecord.id);
    const savedTexts = getTextFields(savedEntry?.record);
    const fieldNames = [...getTextFields(replacedRecord)]
      .filter(([fieldName, text]) => text !== shownTexts[fieldName] && text !== savedTexts.get(fieldName))
      .map(([fieldName]) => fieldName);
    const copies = createConflictCopies(replacedRecord, fieldNames, getNow().toISOString());
    if (copies.length > 0) {
      dispatch(conflictCopiesAdded(copies));
    }
  };
}
