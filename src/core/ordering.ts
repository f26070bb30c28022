import { compareStrings } from "./collections";
import { findLinkedIssue } from "./links";
import type { Issue, IssuesById, Task } from "./records";
import { MAX_LEVERAGE } from "./recordSchemas";

/** Impact order is by descending rank. Tasks of equal rank are in manual order. */
export const IMPACT_RANK_COUNT = 2 * MAX_LEVERAGE + 1;
export const UNLINKED_RANK = 0;

/** The impact rank of a task, by its `issueId`. A task whose `issueId` is not a key is unlinked. */
type ImpactRanks = ReadonlyMap<string | null, number>;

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

/** Returns one group per rank, indexed by rank. Each group keeps the order of `tasks`. */
export function groupTasksByRank(tasks: readonly Task[], ranks: ImpactRanks): Task[][] {
  const groups = Array.from({ length: IMPACT_RANK_COUNT }, (): Task[] => []);
  tasks.forEach((task) => groups[ranks.get(task.issueId) ?? UNLINKED_RANK]?.push(task));
  return groups;
}
