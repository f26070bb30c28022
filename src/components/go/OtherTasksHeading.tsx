import type { ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { otherTasksCollapseToggled } from "../../state/viewSlice";
import { SectionHeading } from "../ui/SectionHeading";

export function OtherTasksHeading({ taskCount }: { taskCount: number }): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const isCollapsed = useAppSelector((state) => state.view.isOtherTasksCollapsed);
  return (
    <SectionHeading
      label={t("go.otherTasks")}
      count={taskCount}
      isExpanded={!isCollapsed}
      onToggle={() => dispatch(otherTasksCollapseToggled())}
    />
  );
}
