import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { otherTasksCollapseToggled } from "../../state/viewSlice";
import { SectionHeading } from "../ui/SectionHeading";

export function OtherTasksHeading({ taskCount }: { taskCount: number }): ReactElement {
  const { t } = useTranslation();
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
