import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Inbox from "lucide-react-native/icons/inbox";
import ListTree from "lucide-react-native/icons/list-tree";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getStepNumber, REVIEW_STEPS } from "../../core/review";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useDateFormats } from "../../hooks/useDateFormats";
import { useI18n } from "../../hooks/useI18n";
import { useLayout } from "../../hooks/useLayout";
import { selectOpenIssues } from "../../state/issueSelectors";
import { selectNextWeekStart, selectReviewStatus, selectUnsavedIssueIds } from "../../state/reviewSelectors";
import { startNewReview } from "../../state/reviewThunks";
import { selectUnlinkedTasks } from "../../state/taskSelectors";
import type { ColorName } from "../../theme/colors";
import { SPACING } from "../../theme/metrics";
import { useConfirmation } from "../overlay/useConfirmation";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";

interface DetailLineProps {
  icon: LucideIcon;
  iconColor: ColorName;
  text: string;
}

function DetailLine({ icon, iconColor, text }: DetailLineProps): ReactElement {
  return (
    <View style={styles.detailLine}>
      <Icon icon={icon} size={16} color={iconColor} alignWith="subtitle" />
      <AppText variant="subtitle" color="secondaryText" style={styles.detailText}>
        {text}
      </AppText>
    </View>
  );
}

function ReviewDetails(): ReactElement {
  const { t } = useI18n();
  const { formatDate } = useDateFormats();
  const draft = useAppSelector((state) => state.reviewDraft);
  const taskCount = useAppSelector((state) => selectUnlinkedTasks(state).length);
  const issueCount = useAppSelector((state) => selectOpenIssues(state).length);
  const unsavedCount = useAppSelector((state) => selectUnsavedIssueIds(state).length);
  return (
    <View style={styles.details}>
      <DetailLine icon={Inbox} iconColor="info" text={t("review.start.unlinkedTaskCount", { count: taskCount })} />
      <DetailLine
        icon={ListTree}
        iconColor="mutedText"
        text={t("review.start.openIssueCount", { count: issueCount })}
      />
      {draft && (
        <DetailLine
          icon={Clock}
          iconColor="mutedText"
          text={t("review.start.progress", {
            number: getStepNumber(draft.step),
            total: REVIEW_STEPS.length,
            date: formatDate(draft.startedAt),
          })}
        />
      )}
      {unsavedCount > 0 && (
        <DetailLine icon={CircleAlert} iconColor="danger" text={t("review.unsaved.title", { count: unsavedCount })} />
      )}
    </View>
  );
}

export function ReviewStartCard(): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { openScreen } = useAppNavigation();
  const { requestConfirmation } = useConfirmation();
  const { formatWeekRange } = useDateFormats();
  const { isWide } = useLayout();
  const status = useAppSelector(selectReviewStatus);
  const dates = formatWeekRange(useAppSelector(selectNextWeekStart));

  async function restartReview(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("review.restart.title"),
      message: t("review.restart.message"),
      confirmLabel: t("review.restart.action"),
    });
    if (isConfirmed) {
      dispatch(startNewReview());
      openScreen("/weekly-review");
    }
  }

  return (
    <Card stripColor={status === "finished" ? "success" : "accent"} label={t(`review.start.label.${status}`)}>
      <AppText variant="heading" headingLevel={2}>
        {t(status === "finished" ? "review.start.finishedTitle" : "review.start.title", { dates })}
      </AppText>
      <ReviewDetails />
      <View style={styles.buttons}>
        <Button
          label={t(`review.start.action.${status}`)}
          variant={status === "finished" ? "secondary" : "primary"}
          onPress={() => openScreen("/weekly-review")}
          style={!isWide && styles.mainButton}
        />
        {status === "inProgress" && (
          <Button
            label={t("review.restart.action")}
            variant="secondary"
            onPress={() => void restartReview()}
            style={!isWide && styles.restartButton}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg, rowGap: SPACING.xs, marginTop: 2 },
  detailLine: { flexDirection: "row", gap: 6, maxWidth: "100%" },
  detailText: { flexShrink: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 10, marginTop: SPACING.md, marginBottom: 2 },
  mainButton: { flexGrow: 3 },
  restartButton: { flexGrow: 1 },
});
