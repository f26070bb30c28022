import { compareStrings } from "./collections";
import { memoizeByDiff, updateSortedList } from "./incremental";
import { findLinkedIssue } from "./links";
import type { Issue, IssuesById, Task } from "./records";
import { MAX_LEVERAGE } from "./recordSchemas";

export const UNLINKED_RANK = 0;
const MAX_IMPACT_RANK = 2 * MAX_LEVERAGE;

/** The impact rank of a task, by its `issueId`. A task whose `issueId` is not a key is unlinked. */
type ImpactRanks = ReadonlyMap<string | null, number>;

/** `id` and `today` are copied so that building the rows of GO reads no record, which would be a cache miss per row. */
export interface RankedTask extends Pick<Task, "id" | "today"> {
  task: Task;
  /** Higher sorts first. Tasks of equal rank are in manual order. */
  rank: number;
}

/** The final comparison by id gives every device the same order. */
export function compareByManualOrder(left: Issue | Task, right: Issue | Task): number {
  return (
    left.sortOrder - right.sortOrder ||
    compareStrings(left.createdAt, right.createdAt) ||
    compareStrings(left.id, right.id)
  );
}

export function compareByLeverage(left: Issue, right: Issue): number {
  return right.leverage - left.leverage || compareByManualOrder(left, right);
}

/** Returns a `sortOrder` that is greater than that of every record in `records`. */
export function getNextSortOrder(records: Iterable<Issue | Task>): number {
  let nextSortOrder = 0;
  for (const { sortOrder } of records) {
    if (sortOrder >= nextSortOrder) {
      nextSortOrder = sortOrder + 1;
    }
  }
  return nextSortOrder;
}

/** Every focus issue outranks every other issue. An unlinked task has leverage 0. */
export function getImpactRank(
  task: Pick<Task, "issueId">,
  issuesById: IssuesById,
  focusIssueIds: readonly string[],
): number {
  const issue = findLinkedIssue(task, issuesById);
  if (issue === null) {
    return UNLINKED_RANK;
  }
  return focusIssueIds.includes(issue.id) ? MAX_LEVERAGE + issue.leverage : issue.leverage;
}

export function getImpactRanks(issuesById: IssuesById, focusIssueIds: readonly string[]): ImpactRanks {
  return new Map(
    Array.from(issuesById.keys(), (issueId) => [issueId, getImpactRank({ issueId }, issuesById, focusIssueIds)]),
  );
}

export function compareByImpact(left: RankedTask, right: RankedTask): number {
  return right.rank - left.rank || compareByManualOrder(left.task, right.task);
}

/** A stable bucket sort, in linear time. If `tasks` is in manual order, the result is in impact order. */
function sortTasksByRank(tasks: readonly Task[], ranks: ImpactRanks): RankedTask[] {
  const buckets = Array.from({ length: MAX_IMPACT_RANK + 1 }, (): RankedTask[] => []);
  tasks.forEach((task) => {
    const rank = ranks.get(task.issueId) ?? UNLINKED_RANK;
    buckets[rank]?.push({ task, rank, id: task.id, today: task.today });
  });
  return new Array<RankedTask>().concat(...buckets.reverse());
}

export function sortTasksByImpact(tasks: readonly Task[], ranks: ImpactRanks): RankedTask[] {
  return sortTasksByRank([...tasks].sort(compareByManualOrder), ranks);
}

/** Returns a memoized `sortTasksByImpact` for tasks that are already in manual order. */
export function createMemoizedImpactSort(ranks: ImpactRanks): (tasks: readonly Task[]) => readonly RankedTask[] {
  return memoizeByDiff<Task, readonly RankedTask[]>([], (rankedTasks, diff) => {
    const removedItems = sortTasksByRank(diff.removedItems, ranks);
    const addedItems = sortTasksByRank(diff.addedItems, ranks);
    return updateSortedList(rankedTasks, { removedItems, addedItems }, compareByImpact);
  });
}
