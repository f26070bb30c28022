import { compareStrings } from "./collections";
import { getRecordTitle } from "./drops";
import { compareByManualOrder } from "./ordering";
import type { Issue, Task } from "./records";
import { containsAllTerms, foldText } from "./textMatching";

export type SearchableRecord = Issue | Task;

const STATUS_RANKS = { open: 0, answered: 1, done: 1, dropped: 2 } as const;

interface FoldedRecord {
  record: SearchableRecord;
  heading: string;
  /** Separated by line breaks, which no term contains, so that a term cannot span two fields. */
  allFields: string;
}

/** Records are immutable: an edit creates a new object, which is folded once. */
const foldedRecords = new WeakMap<SearchableRecord, FoldedRecord>();

export function foldRecord(record: SearchableRecord): FoldedRecord {
  let foldedRecord = foldedRecords.get(record);
  if (!foldedRecord) {
    const heading = foldText(getRecordTitle(record));
    const body = record.type === "task" ? record.note : `${record.hypothesis}\n${record.conclusion ?? ""}`;
    foldedRecord = { record, heading, allFields: body === "" ? heading : `${heading}\n${foldText(body)}` };
    foldedRecords.set(record, foldedRecord);
  }
  return foldedRecord;
}

/** Cached per array, because looking up every record in `foldedRecords` would double the time of each keystroke. */
const foldedLists = new WeakMap<readonly SearchableRecord[], FoldedRecord[]>();

function foldRecords(records: readonly SearchableRecord[]): FoldedRecord[] {
  const foldedList = foldedLists.get(records) ?? records.map(foldRecord);
  foldedLists.set(records, foldedList);
  return foldedList;
}

/** Open records first and dropped records last, each newest first. */
export function compareForSearch(left: SearchableRecord, right: SearchableRecord): number {
  return (
    STATUS_RANKS[left.status] - STATUS_RANKS[right.status] ||
    compareStrings(right.createdAt, left.createdAt) ||
    compareByManualOrder(left, right)
  );
}

/** Returns the records that contain every term, in any field. Those that match by their heading alone come first. */
export function searchRecords(records: readonly SearchableRecord[], terms: readonly string[]): SearchableRecord[] {
  if (terms.length === 0) {
    return [];
  }
  const headingMatches: SearchableRecord[] = [];
  const otherMatches: SearchableRecord[] = [];
  foldRecords(records).forEach(({ record, heading, allFields }) => {
    if (containsAllTerms(allFields, terms)) {
      (containsAllTerms(heading, terms) ? headingMatches : otherMatches).push(record);
    }
  });
  return headingMatches.concat(otherMatches);
}
