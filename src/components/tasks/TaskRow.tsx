import { memo, type ReactElement } from "react";

import { useI18n } from "../../hooks/useI18n";
import { TaskRowFrame } from "./TaskRowFrame";
import { useTaskRow, type TaskRowProps } from "./useTaskRow";

/** A task in the list of its own issue. Its caption is "Today", or the finding of a done task. */
export const TaskRow = memo(function TaskRow(props: TaskRowProps): ReactElement | null {
  const { t } = useI18n();
  const row = useTaskRow(props, "issue");
  if (!row) {
    return null;
  }
  if (row.isToday) {
    return <TaskRowFrame row={row} caption={{ text: t("tasks.today"), color: "accentText" }} />;
  }
  const { status, note } = row.task;
  return (
    <TaskRowFrame row={row} caption={status === "done" && note ? { text: note, color: "mutedText" } : undefined} />
  );
});
