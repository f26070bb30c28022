import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Task } from "../../core/records";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { selectIssue } from "../../state/recordSelectors";
import { droppedRecordAdded, linkCandidateAdded } from "../../state/reviewDraftSlice";
import { selectKeptTaskIds } from "../../state/reviewSelectors";
import { setTasksKept } from "../../state/reviewThunks";
import { SPACING } from "../../theme/metrics";
import { useTaskActions } from "../tasks/useTaskActions";
import { AppText } from "../ui/AppText";
import { RowChip } from "../ui/RowChip";
import { useTextFocus } from "./useTextFocus";

interface UnlinkedTaskRowProps {
  task: Task;
  isFocusRequested: boolean;
  onFocused: () => void;
  onLinked: () => void;
}

export function UnlinkedTaskRow({ task, isFocusRequested, onFocused, onLinked }: UnlinkedTaskRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const taskActions = useTaskActions();
  const titleRef = useTextFocus(isFocusRequested, onFocused);
  const isKept = useAppSelector((state) => selectKeptTaskIds(state).has(task.id));
  const droppedIssue = useAppSelector((state) => (task.issueId ? selectIssue(state, task.issueId) : undefined));

  function openLinkPicker(): void {
    dispatch(linkCandidateAdded(task.id));
    taskActions.openLinkPicker(task.id, onLinked);
  }

  function dropTask(): void {
    dispatch(droppedRecordAdded(task.id));
    taskActions.dropTask(task.id);
  }

  return (
    <View style={styles.row}>
      <AppText ref={titleRef} color={isKept ? "mutedText" : "text"}>
        {task.title}
      </AppText>
      {droppedIssue && (
        <AppText variant="caption" color="mutedText">
          {t("review.unlinkedTasks.droppedIssue", { question: droppedIssue.question })}
        </AppText>
      )}
      <View style={styles.actions}>
        <RowChip rowTitle={task.title} label={t("review.unlinkedTasks.link")} color="info" onPress={openLinkPicker} />
        <RowChip rowTitle={task.title} label={t("common.drop")} color="danger" onPress={dropTask} />
        <RowChip
          rowTitle={task.title}
          label={t("review.unlinkedTasks.keep")}
          icon={isKept ? Check : undefined}
          isSelected={isKept}
          onPress={() => dispatch(setTasksKept([task.id], !isKept))}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { gap: 2, paddingTop: 14, paddingBottom: SPACING.sm, borderBottomWidth: 1, borderColor: colors.separator },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
}));
