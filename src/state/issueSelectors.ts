import { getAncestorIds, resolveHierarchy } from "../core/hierarchy";
import { buildIssueTree, listOpenIssues } from "../core/issueTree";
import type { Issue } from "../core/records";
import { selectFocusIssueIds } from "./focusSelectors";
import { createAppSelector, selectIssue, selectIssuesById } from "./recordSelectors";
import type { RootState } from "./rootState";

export const selectHierarchy = createAppSelector([selectIssuesById], resolveHierarchy);

/** Sorted by leverage. */
export const selectOpenIssues = createAppSelector([selectIssuesById], listOpenIssues);

export const selectIssueTree = createAppSelector(
  [selectIssuesById, selectHierarchy, selectFocusIssueIds],
  buildIssueTree,
);

/** The parent of any status in the resolved hierarchy, which after a merge can differ from `parentId`. */
export function selectParentIssue(state: RootState, issueId: string): Issue | undefined {
  const parentId = getAncestorIds(selectHierarchy(state), issueId).at(-1);
  return parentId === undefined ? undefined : selectIssue(state, parentId);
}
