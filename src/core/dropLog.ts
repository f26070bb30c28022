import { compareStrings } from "./collections";
import { getRecordTitle } from "./drops";
import type { DropLogEntry, Issue, Task } from "./records";
import { getStartTimeOfDate } from "./weeks";

export interface DropLogItem extends Pick<
  DropLogEntry,
  "id" | "entityType" | "entityId" | "titleSnapshot" | "droppedAt" | "restoredAt"
> {
  isRestorable: boolean;
}

interface RecentDrops {
  thisWeek: DropLogItem[];
  /** The drops between the last review and the start of this week. */
  earlier: DropLogItem[];
}

/** Without a log entry, the time of the record's last edit is the best estimate of `droppedAt`. */
function createItemFromRecord(record: Issue | Task): DropLogItem {
  return {
    id: record.id,
    entityType: record.type,
    entityId: record.id,
    titleSnapshot: getRecordTitle(record),
    droppedAt: record.updatedAt,
    restoredAt: null,
    isRestorable: true,
  };
}

/**
 * Returns the drops of `records`, newest first. A record and its entries merge separately and can disagree, so the
 * record's status decides: every dropped record has a restorable item, and no other record has one.
 */
export function listDropLogItems(entries: readonly DropLogEntry[], records: readonly (Issue | Task)[]): DropLogItem[] {
  const statusesById = new Map(records.map((record) => [record.id, record.status]));
  const loggedItems = entries
    .filter((entry) => statusesById.has(entry.entityId))
    .map((entry) => ({
      ...entry,
      isRestorable: entry.restoredAt === null && statusesById.get(entry.entityId) === "dropped",
    }));
  const restorableIds = new Set(loggedItems.filter((item) => item.isRestorable).map((item) => item.entityId));
  const unloggedItems = records
    .filter((record) => record.status === "dropped" && !restorableIds.has(record.id))
    .map(createItemFromRecord);
  return [...loggedItems, ...unloggedItems].sort(
    (left, right) => compareStrings(right.droppedAt, left.droppedAt) || compareStrings(left.id, right.id),
  );
}

/** Before the first review, `lastReviewedAt` is undefined and `earlier` has every drop before `weekStart`. */
export function groupRecentDrops(
  items: readonly DropLogItem[],
  weekStart: string,
  lastReviewedAt: string | undefined,
): RecentDrops {
  const weekStartTime = getStartTimeOfDate(weekStart);
  return {
    thisWeek: items.filter(({ droppedAt }) => droppedAt >= weekStartTime),
    earlier: items.filter(
      ({ droppedAt }) => droppedAt < weekStartTime && (lastReviewedAt === undefined || droppedAt > lastReviewedAt),
    ),
  };
}
