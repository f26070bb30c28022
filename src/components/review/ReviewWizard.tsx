import { useFocusEffect } from "expo-router";
import { useCallback, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { REVIEW_STEPS, type ReviewStep } from "../../core/review";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { useLayout } from "../../hooks/useLayout";
import { reviewDraftChanged } from "../../state/reviewDraftSlice";
import { startOrResumeReview } from "../../state/reviewThunks";
import { useScreenKeys } from "../overlay/useScreenKeys";
import { Button } from "../ui/Button";
import { FooterBar } from "../ui/FooterBar";
import { ScreenFrame } from "../ui/ScreenFrame";
import { DropLogStep } from "./DropLogStep";
import { FocusStep } from "./FocusStep";
import { OpenIssuesStep } from "./OpenIssuesStep";
import { UnlinkedTasksStep } from "./UnlinkedTasksStep";
import { useFinishReview } from "./useFinishReview";
import { WizardHeader } from "./WizardHeader";

const STEP_COMPONENTS: Record<ReviewStep, () => ReactElement> = {
  unlinkedTasks: UnlinkedTasksStep,
  openIssues: OpenIssuesStep,
  focus: FocusStep,
  dropLog: DropLogStep,
};

/** All progress is in the stored review draft, so the screen can be left at any time without a confirmation. */
export function ReviewWizard({ onFinished }: { onFinished: (reviewId: string) => void }): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { openTab } = useAppNavigation();
  const { isWide } = useLayout();
  const finishReview = useFinishReview(onFinished);
  const step = useAppSelector((state) => state.reviewDraft?.step ?? REVIEW_STEPS[0]);
  const previousStep = REVIEW_STEPS[REVIEW_STEPS.indexOf(step) - 1];
  const nextStep = REVIEW_STEPS[REVIEW_STEPS.indexOf(step) + 1];
  const StepComponent = STEP_COMPONENTS[step];

  function closeWizard(): void {
    openTab("review");
  }

  function advanceStep(): void {
    if (nextStep) {
      dispatch(reviewDraftChanged({ step: nextStep }));
    } else {
      void finishReview();
    }
  }

  useFocusEffect(useCallback(() => dispatch(startOrResumeReview()), [dispatch]));
  useScreenKeys({ onDismiss: closeWizard, onSubmit: advanceStep });

  return (
    <ScreenFrame header={<WizardHeader step={step} onClose={closeWizard} />}>
      <StepComponent />
      <FooterBar direction="row" isPlain>
        {previousStep && (
          <Button
            label={t("common.back")}
            variant="secondary"
            onPress={() => dispatch(reviewDraftChanged({ step: previousStep }))}
          />
        )}
        <Button
          label={t(nextStep ? "common.next" : "review.finish")}
          onPress={advanceStep}
          style={isWide ? styles.wideMainButton : styles.mainButton}
        />
      </FooterBar>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  mainButton: { flexGrow: 1 },
  wideMainButton: { marginLeft: "auto", minWidth: 180 },
});
