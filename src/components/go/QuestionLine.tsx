import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { useTheme } from "../../hooks/useTheme";
import { selectFocusIssueIds } from "../../state/focusSelectors";
import { useRowMenu } from "../overlay/useMenu";
import { MIN_LINE_TARGET_HEIGHT, TASK_ROW_PADDING } from "../tasks/TaskRowFrame";
import type { TaskRowModel } from "../tasks/useTaskRow";
import { AppText } from "../ui/AppText";
import { FocusStar } from "../ui/FocusStar";
import { PressableSurface } from "../ui/PressableSurface";
import { Tag } from "../ui/Tag";

/** The question that a task serves, which opens its issue. For an unlinked task it opens the issue picker. */
export function QuestionLine({ row }: { row: TaskRowModel }): ReactElement {
  const { t } = useI18n();
  const { isLargeText } = useTheme();
  const { openIssue } = useAppNavigation();
  const menuProps = useRowMenu(row.menu);
  const { issue, actions } = row;
  const isInFocus = useAppSelector((state) => issue !== null && selectFocusIssueIds(state).includes(issue.id));

  if (!issue) {
    return (
      <PressableSurface
        {...menuProps}
        aria-label={t("inbox.linkLabel", { title: row.task.title })}
        feedback="dim"
        onPress={actions.openLinkPicker}
        style={styles.line}
      >
        <AppText variant="caption" color="info" style={styles.question}>
          {t("tasks.whatsTheQuestion")}
        </AppText>
      </PressableSurface>
    );
  }

  const isAnswered = issue.status === "answered";
  const openIssueKind = isInFocus ? "focus" : "open";
  return (
    <PressableSurface
      {...menuProps}
      aria-label={t(`go.openQuestion.${isAnswered ? "answered" : openIssueKind}`, { question: issue.question })}
      feedback="dim"
      onPress={() => openIssue(issue.id)}
      style={[styles.line, isAnswered && isLargeText && styles.stackedLine]}
    >
      {isInFocus && <FocusStar size={12} alignWith="caption" />}
      {isAnswered && <Tag label={t("go.issueAnswered")} color="success" />}
      <AppText variant="caption" color="mutedText" numberOfLines={isLargeText ? undefined : 1} style={styles.question}>
        {issue.question}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "flex-start",
    columnGap: 5,
    minHeight: MIN_LINE_TARGET_HEIGHT,
    paddingBottom: TASK_ROW_PADDING,
  },
  stackedLine: { flexDirection: "column" },
  question: { flexShrink: 1, maxWidth: "100%" },
});
