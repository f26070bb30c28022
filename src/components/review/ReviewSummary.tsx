import CalendarCheck from "lucide-react-native/icons/calendar-check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useDateFormats } from "../../hooks/useDateFormats";
import { useI18n } from "../../hooks/useI18n";
import { selectFocusIssueIds, selectNextFocusIssueIds } from "../../state/focusSelectors";
import { setCurrentFocus } from "../../state/issueThunks";
import { selectWeeklyReviews } from "../../state/recordSelectors";
import { selectNextFocusWeekStart } from "../../state/reviewSelectors";
import { SPACING } from "../../theme/metrics";
import { useChangeFeedback } from "../changes/useChangeFeedback";
import { useScreenKeys } from "../overlay/useScreenKeys";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { CircledIcon } from "../ui/CircledIcon";
import { FooterBar } from "../ui/FooterBar";
import { ScreenFrame } from "../ui/ScreenFrame";
import { ScrollBody } from "../ui/ScrollBody";
import { FocusQuestion } from "./FocusQuestion";
import { useTextFocus } from "./useTextFocus";

export function ReviewSummary({ reviewId }: { reviewId: string }): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { openTab } = useAppNavigation();
  const { showResult } = useChangeFeedback();
  const { formatWeekRange } = useDateFormats();
  const titleRef = useTextFocus();
  const review = useAppSelector((state) => selectWeeklyReviews(state).find(({ id }) => id === reviewId));
  const nextFocusIssueIds = useAppSelector(selectNextFocusIssueIds);
  const hasCurrentFocus = useAppSelector((state) => selectFocusIssueIds(state).length > 0);
  const dates = formatWeekRange(useAppSelector(selectNextFocusWeekStart));

  function closeSummary(): void {
    openTab("review");
  }

  function copyFocusToThisWeek(): void {
    showResult(dispatch(setCurrentFocus(nextFocusIssueIds)), { message: t("review.summary.usedThisWeek") });
  }

  useScreenKeys({ onDismiss: closeSummary, onSubmit: closeSummary });

  return (
    <ScreenFrame>
      <ScrollBody style={styles.body}>
        <View style={styles.heading}>
          <CircledIcon icon={CalendarCheck} />
          <AppText ref={titleRef} variant="title" align="center" headingLevel={1}>
            {t("review.summary.title")}
          </AppText>
          {review && (
            <AppText variant="subtitle" color="mutedText" align="center">
              {t("review.counts", { linkedCount: review.linkedCount, droppedCount: review.droppedCount })}
            </AppText>
          )}
        </View>
        <Card stripColor="accent" label={t("review.nextWeek", { dates })} style={styles.card}>
          {nextFocusIssueIds.map((issueId) => (
            <FocusQuestion key={issueId} issueId={issueId} />
          ))}
          {nextFocusIssueIds.length === 0 && <AppText color="secondaryText">{t("review.summary.noFocus")}</AppText>}
          {nextFocusIssueIds.length > 0 && !hasCurrentFocus && (
            <Button
              label={t("review.summary.useThisWeek")}
              variant="secondary"
              onPress={copyFocusToThisWeek}
              style={styles.cardButton}
            />
          )}
        </Card>
      </ScrollBody>
      <FooterBar isPlain>
        <Button label={t("common.done")} onPress={closeSummary} />
      </FooterBar>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: "center", gap: SPACING.xxxl, paddingTop: SPACING.xxl },
  heading: { gap: SPACING.xs },
  card: { gap: SPACING.sm },
  cardButton: { marginTop: SPACING.sm },
});
