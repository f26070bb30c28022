import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { useTheme } from "../../hooks/useTheme";
import { selectFocusIssueIds } from "../../state/focusSelectors";
import { selectOpenIssues } from "../../state/issueSelectors";
import { selectIssue } from "../../state/recordSelectors";
import { selectIssueTaskCount } from "../../state/taskSelectors";
import { RADII, SPACING } from "../../theme/metrics";
import { useIssueActions } from "../issues/useIssueActions";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { FocusStar } from "../ui/FocusStar";
import { PressableSurface } from "../ui/PressableSurface";

interface FocusCardRowProps {
  title: string;
  caption: string;
  isInFocus: boolean;
  onPress: () => void;
}

function FocusCardRow({ title, caption, isInFocus, onPress }: FocusCardRowProps): ReactElement {
  const { t } = useI18n();
  const { isLargeText } = useTheme();
  return (
    <PressableSurface
      aria-label={[title, caption].join(t("common.labelSeparator"))}
      onPress={onPress}
      style={styles.row}
    >
      {!isLargeText && <FocusStar isFilled={isInFocus} size={16} alignWith="body" />}
      <View style={styles.text}>
        <AppText
          weight="medium"
          color={isInFocus ? "text" : "secondaryText"}
          numberOfLines={isLargeText ? undefined : 3}
        >
          {title}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {caption}
        </AppText>
      </View>
    </PressableSurface>
  );
}

function FocusIssueRow({ issueId }: { issueId: string }): ReactElement | null {
  const { t } = useI18n();
  const { openIssue } = useAppNavigation();
  const issue = useAppSelector((state) => selectIssue(state, issueId));
  const doneCount = useAppSelector((state) => selectIssueTaskCount(state, issueId, "done"));
  const count = doneCount + useAppSelector((state) => selectIssueTaskCount(state, issueId, "open"));
  if (!issue) {
    return null;
  }
  const caption = count === 0 ? t("go.focus.noTasks") : t("go.focus.progress", { doneCount, count });
  return <FocusCardRow title={issue.question} caption={caption} isInFocus onPress={() => openIssue(issueId)} />;
}

function FocusChoiceRow(): ReactElement {
  const { t } = useI18n();
  const { openFocusPicker } = useIssueActions();
  return (
    <FocusCardRow
      title={t("go.focus.choose")}
      caption={t("go.focus.chooseHint")}
      isInFocus={false}
      onPress={openFocusPicker}
    />
  );
}

/** This week's focus questions. With `offersChoice`, a week without focus shows a row that chooses one. */
export const GoFocusCard = memo(function GoFocusCard({ offersChoice }: { offersChoice: boolean }): ReactElement | null {
  const { t } = useI18n();
  const focusIssueIds = useAppSelector(selectFocusIssueIds);
  const hasOpenIssues = useAppSelector((state) => selectOpenIssues(state).length > 0);
  const hasFocus = focusIssueIds.length > 0;
  if (!hasFocus && !(offersChoice && hasOpenIssues)) {
    return null;
  }
  return (
    <Card label={t("go.focus.label")} stripColor={hasFocus ? "accent" : undefined}>
      <View style={styles.rows}>
        {hasFocus ? focusIssueIds.map((id) => <FocusIssueRow key={id} issueId={id} />) : <FocusChoiceRow />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  // Offsets the rows' padding, which only widens their highlight.
  rows: { marginHorizontal: -SPACING.sm, marginVertical: -SPACING.xs },
  row: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
  },
  text: { flex: 1 },
});
