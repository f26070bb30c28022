import { buildAnsweredIssueItems, buildOpenIssueItems } from "../core/issueListItems";
import { listIssueOptions } from "../core/issueOptions";
import { groupIssuesByParent } from "../core/subIssues";
import { selectHierarchy, selectIssueTree } from "./issueSelectors";
import { createAppSelector, selectIssues } from "./recordSelectors";

export const selectOpenIssueItems = createAppSelector(
  [selectIssueTree, (state) => state.view.collapsedIssueIds],
  buildOpenIssueItems,
);

export const selectAnsweredIssueItems = createAppSelector([selectIssues], buildAnsweredIssueItems);
export const selectIssueOptions = createAppSelector([selectIssueTree], listIssueOptions);
export const selectIssuesByParentId = createAppSelector([selectIssues, selectHierarchy], groupIssuesByParent);
