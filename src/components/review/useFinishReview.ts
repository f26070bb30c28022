import { TEXT_LIMITS } from "../../core/text";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { playHaptic } from "../../platform/haptics";
import { reviewDraftChanged } from "../../state/reviewDraftSlice";
import { selectUnsavedIssueIds } from "../../state/reviewSelectors";
import { finishReview } from "../../state/reviewThunks";
import { useChangeFeedback } from "../changes/useChangeFeedback";
import { useConfirmation } from "../overlay/useConfirmation";

/** Returns a function that finishes the review. Finishing discards unsaved hypotheses, so it asks first if any exist. */
export function useFinishReview(onFinished: (reviewId: string) => void): () => Promise<void> {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useConfirmation();
  const { showResult } = useChangeFeedback();
  const unsavedCount = useAppSelector((state) => selectUnsavedIssueIds(state).length);

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t("review.unsaved.title", { count: unsavedCount }),
      message: t("review.unsaved.message", { maxLength: TEXT_LIMITS.hypothesis.maxLength }),
      confirmLabel: t("review.unsaved.discard"),
      cancelLabel: t("review.unsaved.edit"),
      tone: "danger",
    });
  }

  return async () => {
    if (unsavedCount > 0 && !(await confirmDiscard())) {
      dispatch(reviewDraftChanged({ step: "openIssues" }));
      return;
    }
    const result = dispatch(finishReview());
    showResult(result);
    if (result.ok && result.createdId) {
      playHaptic("success");
      onFinished(result.createdId);
    }
  };
}
