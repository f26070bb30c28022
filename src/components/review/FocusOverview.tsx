import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppSelector } from "../../hooks/useAppStore";
import { useDateFormats } from "../../hooks/useDateFormats";
import { useI18n } from "../../hooks/useI18n";
import { selectFocusIssueIds, selectNextFocusIssueIds } from "../../state/focusSelectors";
import { selectOpenIssues } from "../../state/issueSelectors";
import { selectNextFocusWeekStart } from "../../state/reviewSelectors";
import { RADII, SPACING } from "../../theme/metrics";
import { useIssueActions } from "../issues/useIssueActions";
import { AppText } from "../ui/AppText";
import { Chip } from "../ui/Chip";
import { PressableSurface } from "../ui/PressableSurface";
import { SectionHeading } from "../ui/SectionHeading";
import { FocusQuestion } from "./FocusQuestion";

export function FocusOverview(): ReactElement {
  const { t } = useI18n();
  const { openIssue } = useAppNavigation();
  const { formatWeekRange } = useDateFormats();
  const { openFocusPicker } = useIssueActions();
  const hasOpenIssues = useAppSelector((state) => selectOpenIssues(state).length > 0);
  const issueIds = useAppSelector(selectFocusIssueIds, shallowEqual);
  const nextIssueIds = useAppSelector(selectNextFocusIssueIds, shallowEqual);
  const dates = formatWeekRange(useAppSelector(selectNextFocusWeekStart));

  function renderRow(issueId: string): ReactElement {
    return (
      <PressableSurface key={issueId} onPress={() => openIssue(issueId)} style={styles.row}>
        <FocusQuestion issueId={issueId} />
      </PressableSurface>
    );
  }

  return (
    <>
      <SectionHeading label={t("issues.focus")} isAccented />
      {issueIds.map(renderRow)}
      {issueIds.length === 0 && (
        <AppText variant="subtitle" color="mutedText" style={styles.emptyMessage}>
          {t("review.overview.noFocus")}
        </AppText>
      )}
      {issueIds.length === 0 && hasOpenIssues && (
        <Chip label={t("go.focus.choose")} icon={Star} onPress={openFocusPicker} />
      )}
      {nextIssueIds.length > 0 && <SectionHeading label={t("review.nextWeek", { dates })} />}
      {nextIssueIds.map(renderRow)}
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center", marginHorizontal: -SPACING.sm, padding: SPACING.sm, borderRadius: RADII.control },
  emptyMessage: { paddingVertical: SPACING.sm },
});
