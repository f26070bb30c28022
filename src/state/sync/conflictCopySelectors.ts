import { compareStrings } from "../../core/collections";
import type { ConflictCopy } from "../../core/conflictCopies";
import { getTextFields } from "../../core/entries";
import { createAppSelector } from "../recordSelectors";
import type { RootState } from "../rootState";

/** Newest first. */
export const selectConflictCopies = createAppSelector([(state) => state.conflictCopies], (copies) =>
  [...copies].sort(
    (left, right) => compareStrings(right.replacedAt, left.replacedAt) || compareStrings(left.id, right.id),
  ),
);

export const selectUnseenConflictCopyCount = createAppSelector(
  [(state) => state.conflictCopies],
  (copies) => copies.filter((copy) => !copy.isSeen).length,
);

/** The text that the copy's field holds now, or null if its record is deleted. */
export function selectCurrentText(state: RootState, { record, fieldName }: ConflictCopy): string | null {
  return getTextFields(state.entries[record.type].get(record.id)?.record).get(fieldName) ?? null;
}
