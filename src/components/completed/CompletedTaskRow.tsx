import Lightbulb from "lucide-react-native/icons/lightbulb";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/metrics";
import { TASK_ROW_PADDING, TaskRowFrame } from "../tasks/TaskRowFrame";
import { useTaskRow } from "../tasks/useTaskRow";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";

export const CompletedTaskRow = memo(function CompletedTaskRow({ taskId }: { taskId: string }): ReactElement | null {
  const row = useTaskRow({ taskId });
  if (!row) {
    return null;
  }
  const { note } = row.task;
  return (
    <TaskRowFrame row={row} caption={row.issue ? { text: row.issue.question, color: "mutedText" } : undefined}>
      {note !== "" && (
        <View style={styles.finding}>
          <Icon icon={Lightbulb} size={14} color="accentText" alignWith="caption" />
          <AppText variant="caption" color="secondaryText" style={styles.findingText}>
            {note}
          </AppText>
        </View>
      )}
    </TaskRowFrame>
  );
});

const styles = StyleSheet.create({
  finding: { flexDirection: "row", gap: 6, paddingTop: SPACING.xs, paddingBottom: TASK_ROW_PADDING },
  findingText: { flex: 1 },
});
