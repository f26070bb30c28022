import { toggleFocusIssueId } from "../core/focus";
import { createReviewDraft, planReviewCompletion } from "../core/review";
import { createFailure } from "../core/rules";
import { normalizeText } from "../core/text";
import { type CommitResult, createRuleThunk, getRuleContext } from "./commitChanges";
import { updateIssue } from "./issueThunks";
import { selectIssue } from "./recordSelectors";
import {
  hypothesisRejected,
  hypothesisSaved,
  reviewDraftChanged,
  reviewEnded,
  reviewStarted,
} from "./reviewDraftSlice";
import { selectDraftFocusIssueIds, selectKeptTaskIds } from "./reviewSelectors";
import type { AppThunk } from "./rootState";
import { copyUnseenText } from "./sync/conflictCopyThunks";

const commitReview = createRuleThunk(planReviewCompletion);

/** Replaces the review in progress, if any. Its unsaved hypotheses are the user's text, so they carry over. */
export function startNewReview(): AppThunk {
  return (dispatch, getState) => {
    const unsavedHypotheses = getState().reviewDraft?.unsavedHypotheses ?? {};
    dispatch(reviewStarted({ ...createReviewDraft(dispatch(getRuleContext())), unsavedHypotheses }));
  };
}

export function startOrResumeReview(): AppThunk {
  return (dispatch, getState) => {
    if (getState().reviewDraft === null) {
      dispatch(startNewReview());
    }
  };
}

export function setTasksKept(taskIds: readonly string[], isKept: boolean): AppThunk {
  return (dispatch, getState) => {
    const keptTaskIds = new Set(selectKeptTaskIds(getState()));
    taskIds.forEach((taskId) => (isKept ? keptTaskIds.add(taskId) : keptTaskIds.delete(taskId)));
    dispatch(reviewDraftChanged({ keptTaskIds: [...keptTaskIds] }));
  };
}

/**
 * Saves `text` to the issue, or to the review draft if it exceeds the length limit. `previousText` is what the field
 * last saved, or null if the field showed the stored hypothesis before this edit.
 */
export function editHypothesis(
  issueId: string,
  text: string,
  previousText: string | null = null,
): AppThunk<CommitResult> {
  return (dispatch, getState) => {
    const replacedIssue = selectIssue(getState(), issueId);
    const result = dispatch(updateIssue(issueId, { hypothesis: text }));
    if (previousText !== null) {
      dispatch(copyUnseenText(replacedIssue, { hypothesis: normalizeText(previousText) }));
    }
    if (result.ok) {
      dispatch(hypothesisSaved(issueId));
    } else if (result.error === "invalidInput") {
      dispatch(hypothesisRejected({ issueId, text }));
    }
    return result;
  };
}

/** Returns false, and changes nothing, if selecting `issueId` would exceed the focus limit. */
export function toggleDraftFocus(issueId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const selectedIssueIds = toggleFocusIssueId(selectDraftFocusIssueIds(getState()), issueId);
    if (selectedIssueIds) {
      dispatch(reviewDraftChanged({ selectedIssueIds }));
    }
    return selectedIssueIds !== null;
  };
}

/** On success, `createdId` is the id of the WeeklyReview. */
export function finishReview(): AppThunk<CommitResult> {
  return (dispatch, getState) => {
    const { reviewDraft } = getState();
    const result = reviewDraft ? dispatch(commitReview(reviewDraft)) : createFailure("invalidStatus");
    if (result.ok) {
      dispatch(reviewEnded());
    }
    return result;
  };
}
