import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { SPACING } from "../../theme/metrics";
import { TaskRowFrame } from "../tasks/TaskRowFrame";
import { useTaskRow, type TaskRowProps } from "../tasks/useTaskRow";
import { Chip } from "../ui/Chip";
import { RowChip } from "../ui/RowChip";

export const InboxTaskRow = memo(function InboxTaskRow(props: TaskRowProps): ReactElement | null {
  const { t } = useI18n();
  const styles = useStyles();
  const row = useTaskRow(props);
  if (!row) {
    return null;
  }
  const { title, status } = row.task;

  return (
    <View style={styles.row}>
      <TaskRowFrame row={row} caption={row.isToday ? { text: t("tasks.today"), color: "accentText" } : undefined}>
        <View style={styles.actions}>
          <Chip
            label={t("tasks.whatsTheQuestion")}
            aria-label={t("inbox.linkLabel", { title })}
            color="info"
            disabled={status !== "open"}
            onPress={row.actions.openLinkPicker}
          />
          <RowChip
            rowTitle={title}
            label={t("tasks.letGo")}
            variant="plain"
            color="mutedText"
            disabled={status !== "open"}
            onPress={row.actions.dropTask}
          />
        </View>
      </TaskRowFrame>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingVertical: SPACING.xs, borderBottomWidth: 1, borderColor: colors.separator },
  // The negative margin cancels the padding of the plain chip, so that both chips fit one line at 320 pt.
  actions: {
    marginRight: -SPACING.md,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    paddingTop: 2,
    paddingBottom: 5,
  },
}));
