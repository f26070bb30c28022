import { getAncestorIds } from "../core/hierarchy";
import { planIssueDraftSave, type IssueDraft } from "../core/issueDraft";
import { createRuleThunk, type CommitResult } from "./commitChanges";
import { selectHierarchy } from "./issueSelectors";
import { selectIssue } from "./recordSelectors";
import type { AppThunk } from "./rootState";
import { copyUnseenText } from "./sync/conflictCopyThunks";
import { issueCollapseChanged } from "./viewSlice";

const commitIssueDraft = createRuleThunk(planIssueDraftSave);

/** Also expands the saved issue's ancestors, so that the Issues tab shows its row. */
export function saveIssueDraft(draft: IssueDraft): AppThunk<CommitResult> {
  return (dispatch, getState) => {
    const replacedIssue = draft.issueId ? selectIssue(getState(), draft.issueId) : undefined;
    const result = dispatch(commitIssueDraft(draft));
    dispatch(copyUnseenText(replacedIssue, draft.initialValues));
    const savedIssueId = result.ok && (result.createdId ?? draft.issueId);
    if (savedIssueId) {
      const state = getState();
      getAncestorIds(selectHierarchy(state), savedIssueId)
        .filter((issueId) => state.view.collapsedIssueIds.includes(issueId))
        .forEach((issueId) => dispatch(issueCollapseChanged({ issueId, isCollapsed: false })));
    }
    return result;
  };
}
