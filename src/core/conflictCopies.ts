import { getTextFields } from "./entries";
import { findTask } from "./links";
import type { Issue, SyncRecord, Task } from "./records";
import { createEdit, type RuleContext, type RuleResult } from "./rules";
import type { TextFieldName } from "./text";

/** Typed text that lost a sync conflict. Device-local: never synced or exported. */
export interface ConflictCopy {
  id: string;
  fieldName: TextFieldName;
  text: string;
  /** The local version that held `text`. A restore recreates the record from it if the record was deleted. */
  record: Issue | Task;
  replacedAt: string;
  isSeen: boolean;
}

/** Returns a copy of each non-empty field of `record` that is in `fieldNames`. */
export function createConflictCopies(
  record: SyncRecord | undefined,
  fieldNames: readonly TextFieldName[],
  now: string,
): ConflictCopy[] {
  if (record?.deleted !== false || (record.type !== "issue" && record.type !== "task")) {
    return [];
  }
  return fieldNames.flatMap((fieldName) => {
    const id = `${record.id}/${fieldName}/${record.updatedAt}`;
    const text = getTextFields(record).get(fieldName);
    return text ? [{ id, fieldName, text, record, replacedAt: now, isSeen: false }] : [];
  });
}

export function planConflictCopyRestore(
  { records }: RuleContext,
  { record, fieldName, text }: ConflictCopy,
): RuleResult {
  const currentRecord = record.type === "issue" ? records.issuesById.get(record.id) : findTask(records, record.id);
  return { ok: true, changes: [createEdit({ ...(currentRecord ?? record), [fieldName]: text })] };
}
