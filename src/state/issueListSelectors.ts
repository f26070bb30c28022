import { groupByKey } from "../core/collections";
import { getAncestorIds } from "../core/hierarchy";
import { listIssueOptions } from "../core/issueOptions";
import type { Issue } from "../core/records";
import { selectHierarchy, selectIssueTree } from "./issueSelectors";
import { createAppSelector, selectIssues } from "./recordSelectors";
import type { RootState } from "./rootState";

const NO_ISSUES: readonly Issue[] = [];

export const selectIssueOptions = createAppSelector([selectIssueTree], listIssueOptions);

const selectIssuesByParentId = createAppSelector([selectIssues, selectHierarchy], (issues, hierarchy) =>
  groupByKey(issues, (issue) => getAncestorIds(hierarchy, issue.id).at(-1)),
);

/** The issue's direct sub-issues of every status, unordered. */
export function selectSubIssues(state: RootState, issueId: string): readonly Issue[] {
  return selectIssuesByParentId(state).get(issueId) ?? NO_ISSUES;
}
