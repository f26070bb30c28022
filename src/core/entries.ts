import type { RecordEntry, SyncRecord } from "./records";
import type { Change } from "./rules";
import type { TextFieldName } from "./text";
import { createNextVersion } from "./versions";

/** Returns the text that the user typed into `record`, by field, heading first. A null conclusion is an empty string. */
export function getTextFields(record: SyncRecord | undefined): Map<TextFieldName, string> {
  if (record?.deleted === false && record.type === "issue") {
    return new Map([
      ["question", record.question],
      ["hypothesis", record.hypothesis],
      ["conclusion", record.conclusion ?? ""],
    ]);
  }
  if (record?.deleted === false && record.type === "task") {
    return new Map([
      ["title", record.title],
      ["note", record.note],
    ]);
  }
  return new Map();
}

/** Returns the pending entry that results from a change made on this device. */
export function applyChange(
  previous: RecordEntry | undefined,
  change: Change,
  now: string,
  deviceId: string,
): RecordEntry {
  // A side effect gets the smallest possible increment, previous updatedAt + 1 ms.
  const time = change.kind === "sideEffect" && previous ? previous.record.updatedAt : now;
  const version = createNextVersion(previous?.record, time, deviceId);
  if (change.kind === "delete") {
    const { type, id } = change.record;
    return { record: { type, id, ...version, deleted: true }, isPending: true, textEditTimes: {} };
  }

  const record = { ...change.record, ...version, deleted: false as const };
  const previousTexts = getTextFields(previous?.record);
  const textEditTimes = { ...previous?.textEditTimes };
  for (const [fieldName, text] of getTextFields(record)) {
    if (text !== (previousTexts.get(fieldName) ?? "")) {
      textEditTimes[fieldName] = version.updatedAt;
    }
  }
  return { record, isPending: true, textEditTimes };
}
