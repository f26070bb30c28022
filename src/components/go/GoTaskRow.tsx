import { memo, type ReactElement } from "react";

import { TaskRowFrame } from "../tasks/TaskRowFrame";
import { useTaskRow, type TaskRowProps } from "../tasks/useTaskRow";
import { LeverageBadge } from "../ui/LeverageBadge";
import { QuestionLine } from "./QuestionLine";

export const GoTaskRow = memo(function GoTaskRow(props: TaskRowProps): ReactElement | null {
  const row = useTaskRow(props, "go");
  if (!row) {
    return null;
  }
  const { issue } = row;
  return (
    <TaskRowFrame
      row={row}
      isMuted={issue?.status === "answered"}
      badge={issue && <LeverageBadge leverage={issue.leverage} />}
    >
      <QuestionLine row={row} />
    </TaskRowFrame>
  );
});
