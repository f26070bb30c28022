import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { Issue } from "../../core/records";
import { MAX_LEVERAGE } from "../../core/recordSchemas";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { playHaptic } from "../../platform/haptics";
import { selectFocusIssueIds } from "../../state/focusSelectors";
import { selectDraftFocusIssueIds } from "../../state/reviewSelectors";
import { toggleDraftFocus } from "../../state/reviewThunks";
import { SPACING } from "../../theme/metrics";
import { useChangeFeedback } from "../changes/useChangeFeedback";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { FocusStar } from "../ui/FocusStar";
import { LeverageBadge } from "../ui/LeverageBadge";

export const FocusOption = memo(function FocusOption({ issue }: { issue: Issue }): ReactElement {
  const styles = useStyles();
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { showRuleError } = useChangeFeedback();
  const isSelected = useAppSelector((state) => selectDraftFocusIssueIds(state).includes(issue.id));
  const isCurrentFocus = useAppSelector((state) => selectFocusIssueIds(state).includes(issue.id));

  function toggleSelection(): void {
    const isAccepted = dispatch(toggleDraftFocus(issue.id));
    playHaptic(isAccepted ? "selection" : "warning");
    if (!isAccepted) {
      showRuleError("focusLimit");
    }
  }

  return (
    <Card
      role="checkbox"
      aria-checked={isSelected}
      aria-label={issue.question}
      accessibilityHint={t("common.leverage.description", { value: issue.leverage, max: MAX_LEVERAGE })}
      isSelected={isSelected}
      onPress={toggleSelection}
      style={styles.card}
    >
      <FocusStar isFilled={isSelected} size={22} alignWith="body" />
      <View style={styles.body}>
        <AppText weight="medium">{issue.question}</AppText>
        {isCurrentFocus && (
          <AppText variant="caption" color="mutedText">
            {t("issues.focus")}
          </AppText>
        )}
      </View>
      <View style={styles.badge}>
        <LeverageBadge leverage={issue.leverage} />
      </View>
    </Card>
  );
});

const useStyles = createStylesHook(({ isLargeText }) => ({
  card: {
    flexDirection: isLargeText ? "column" : "row",
    alignItems: "flex-start",
    gap: isLargeText ? SPACING.xs : 10,
    marginBottom: 10,
    paddingVertical: SPACING.md,
    paddingHorizontal: 14,
  },
  body: { flexGrow: 1, flexShrink: 1, maxWidth: "100%" },
  badge: { marginTop: 2 },
}));
