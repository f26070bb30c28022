import { getTextFields } from "./entries";
import type { RecordEntry, SyncRecord } from "./records";
import type { TextFieldName } from "./text";
import { compareVersions } from "./versions";

export interface MergeResult {
  /** The same object as the local entry if the merge changes nothing. */
  entry: RecordEntry;
  /** The fields whose text was typed on this device and replaced by a version written without that text. */
  overwrittenFieldNames: TextFieldName[];
}

function hasEqualFields(left: Record<string, unknown>, right: Record<string, unknown>): boolean {
  return Object.keys(right).every(
    (name) => left[name] === right[name] || JSON.stringify(left[name]) === JSON.stringify(right[name]),
  );
}

function setPending(entry: RecordEntry, isPending: boolean): MergeResult {
  return { entry: entry.isPending === isPending ? entry : { ...entry, isPending }, overwrittenFieldNames: [] };
}

function replaceRecord(local: RecordEntry | undefined, incoming: SyncRecord, deviceId: string): MergeResult {
  const incomingTexts = getTextFields(incoming);
  const lastIncludedEditTime = incoming.versionVector[deviceId] ?? "";
  const textEditTimes: RecordEntry["textEditTimes"] = {};
  const overwrittenFieldNames: TextFieldName[] = [];
  for (const [fieldName, text] of getTextFields(local?.record)) {
    const editTime = local?.textEditTimes[fieldName];
    if (editTime === undefined) {
      continue;
    }
    if (incomingTexts.get(fieldName) === text) {
      // The time is kept because a later version from a third device can still overwrite the text.
      textEditTimes[fieldName] = editTime;
    } else if (lastIncludedEditTime < editTime) {
      overwrittenFieldNames.push(fieldName);
    }
  }
  return { entry: { record: incoming, isPending: false, textEditTimes }, overwrittenFieldNames };
}

/** Merges the server's version of a record. The entry is pending afterwards only if the local version is newer. */
export function mergeRecord(local: RecordEntry | undefined, incoming: SyncRecord, deviceId: string): MergeResult {
  const versionOrder = local ? compareVersions(incoming, local.record) : 1;
  if (local && versionOrder < 0) {
    return setPending(local, true);
  }
  if (local && versionOrder === 0 && hasEqualFields(local.record, incoming)) {
    return setPending(local, false);
  }
  return replaceRecord(local, incoming, deviceId);
}
