import { getAncestorIds } from "../core/hierarchy";
import { planIssueDraftSave, type IssueDraft } from "../core/issueDraft";
import { planConclusionUpdate } from "../core/issues";
import { createRuleThunk, type CommitResult } from "./commitChanges";
import { selectHierarchy } from "./issueSelectors";
import { selectIssue } from "./recordSelectors";
import type { AppThunk } from "./rootState";
import { copyUnseenText } from "./sync/conflictCopyThunks";
import { issueCollapseChanged } from "./viewSlice";

const commitIssueDraft = createRuleThunk(planIssueDraftSave);
const commitConclusion = createRuleThunk(planConclusionUpdate);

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

/** `initialConclusion` is the text with which the sheet opened. */
export function updateConclusion(
  issueId: string,
  conclusion: string,
  initialConclusion: string,
): AppThunk<CommitResult> {
  return (dispatch, getState) => {
    const replacedIssue = selectIssue(getState(), issueId);
    const result = dispatch(commitConclusion(issueId, conclusion));
    dispatch(copyUnseenText(replacedIssue, { conclusion: initialConclusion }));
    return result;
  };
}
