import { getTextFields } from "./entries";
import type { RecordEntry, SyncRecord } from "./records";
import type { TextFieldName } from "./text";
import { compareVersions } from "./versions";

interface MergeResult {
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

/** True if `incoming` descends from the edit that this device made to `local` at `editTime`. */
function includesEdit(incoming: SyncRecord, local: SyncRecord, editTime: string, deviceId: string): boolean {
  const hasWrittenSinceEdit = (record: SyncRecord, id: string): boolean => (record.versionVector[id] ?? "") >= editTime;
  const writerIds = Object.keys(local.versionVector).filter((id) => hasWrittenSinceEdit(local, id));
  // A sign-in can change `deviceId`. An edit from before that was made under one of `writerIds`.
  const editorIds = writerIds.length === 0 || writerIds.includes(deviceId) ? [deviceId] : writerIds;
  return editorIds.every((id) => hasWrittenSinceEdit(incoming, id));
}

function replaceRecord(local: RecordEntry, incoming: SyncRecord, deviceId: string): MergeResult {
  const incomingTexts = getTextFields(incoming);
  const textEditTimes: RecordEntry["textEditTimes"] = {};
  const overwrittenFieldNames: TextFieldName[] = [];
  for (const [fieldName, text] of getTextFields(local.record)) {
    const editTime = local.textEditTimes[fieldName];
    if (editTime === undefined) {
      continue;
    }
    if (incomingTexts.get(fieldName) === text) {
      // The time is kept because a later version from a third device can still overwrite the text.
      textEditTimes[fieldName] = editTime;
    } else if (!includesEdit(incoming, local.record, editTime, deviceId)) {
      overwrittenFieldNames.push(fieldName);
    }
  }
  return { entry: { record: incoming, isPending: false, textEditTimes }, overwrittenFieldNames };
}

/** Merges the server's version of a record. The entry is pending afterwards only if the local version is newer. */
export function mergeRecord(local: RecordEntry | undefined, incoming: SyncRecord, deviceId: string): MergeResult {
  if (!local) {
    return { entry: { record: incoming, isPending: false, textEditTimes: {} }, overwrittenFieldNames: [] };
  }
  const versionOrder = compareVersions(incoming, local.record);
  if (versionOrder < 0) {
    return setPending(local, true);
  }
  if (versionOrder === 0 && hasEqualFields(local.record, incoming)) {
    return setPending(local, false);
  }
  return replaceRecord(local, incoming, deviceId);
}
