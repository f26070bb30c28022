import Archive from "lucide-react-native/icons/archive";
import type { ReactElement } from "react";

import type { Task } from "../../core/records";
import { useDateFormats } from "../../hooks/useDateFormats";
import { useI18n } from "../../hooks/useI18n";
import { Banner } from "../ui/Banner";
import { useTaskActions } from "./useTaskActions";

interface TaskStatusBannerProps {
  task: Task;
  /** The form's Today value, which a reopened task takes. */
  today: boolean;
}

/** States that the edited task is done or dropped, with the action that reverses it. */
export function TaskStatusBanner({ task, today }: TaskStatusBannerProps): ReactElement | null {
  const { t } = useI18n();
  const { formatDate } = useDateFormats();
  const { reopenTask, restoreTask } = useTaskActions();
  switch (task.status) {
    case "open":
      return null;
    case "done":
      return (
        <Banner
          tone="success"
          message={t("tasks.editor.doneOn", { date: formatDate(task.doneAt ?? task.updatedAt) })}
          action={{ label: t("tasks.menu.reopen"), onPress: () => reopenTask(task.id, today) }}
        />
      );
    case "dropped":
      return (
        <Banner
          icon={Archive}
          message={t("tasks.editor.dropped")}
          action={{ label: t("common.restore"), onPress: () => restoreTask(task.id) }}
        />
      );
  }
}
