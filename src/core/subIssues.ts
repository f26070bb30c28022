import { groupByKey } from "./collections";
import { getAncestorIds, type AncestorIdsByIssueId } from "./hierarchy";
import { compareByLeverage } from "./ordering";
import type { Issue } from "./records";

/** Issues of every status. The key of root issues is undefined. */
export type IssuesByParentId = ReadonlyMap<string | undefined, readonly Issue[]>;

export function groupIssuesByParent(issues: readonly Issue[], hierarchy: AncestorIdsByIssueId): IssuesByParentId {
  return groupByKey(issues, (issue) => getAncestorIds(hierarchy, issue.id).at(-1));
}

/** Returns open sub-issues, then answered ones, each by leverage. A dropped one is replaced by its own sub-issues. */
export function listVisibleSubIssues(issuesByParentId: IssuesByParentId, issueId: string): Issue[] {
  return (issuesByParentId.get(issueId) ?? [])
    .flatMap((child) => (child.status === "dropped" ? listVisibleSubIssues(issuesByParentId, child.id) : child))
    .sort(
      (left, right) =>
        Number(right.status === "open") - Number(left.status === "open") || compareByLeverage(left, right),
    );
}
