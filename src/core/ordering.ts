import { compareStrings } from "./collections";
import { findLinkedIssue } from "./links";
import type { Issue, IssuesById, Task } from "./records";
import { MAX_LEVERAGE } from "./recordSchemas";

export interface RankedTask {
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
export function getImpactRank(task: Task, issuesById: IssuesById, focusIssueIds: readonly string[]): number {
  const issue = findLinkedIssue(task, issuesById);
  if (issue === null) {
    return 0;
  }
  return focusIssueIds.includes(issue.id) ? MAX_LEVERAGE + issue.leverage : issue.leverage;
}

export function compareByImpact(left: RankedTask, right: RankedTask): number {
  return right.rank - left.rank || compareByManualOrder(left.task, right.task);
}

export function sortTasksByImpact(
  tasks: readonly Task[],
  issuesById: IssuesById,
  focusIssueIds: readonly string[],
): RankedTask[] {
  return tasks.map((task) => ({ task, rank: getImpactRank(task, issuesById, focusIssueIds) })).sort(compareByImpact);
}
