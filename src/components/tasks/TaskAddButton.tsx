import ListTree from "lucide-react-native/icons/list-tree";
import Plus from "lucide-react-native/icons/plus";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactElement } from "react";
import type { GestureResponderEvent } from "react-native";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useI18n } from "../../hooks/useI18n";
import { useIssueActions } from "../issues/useIssueActions";
import { useMenu } from "../overlay/useMenu";
import { IconButton } from "../ui/IconButton";
import type { TaskRowModel } from "./useTaskRow";

/** Adds under the task's issue. For an unlinked task it offers another unlinked task or a new issue. */
export function TaskAddButton({ task, issue }: Pick<TaskRowModel, "task" | "issue">): ReactElement {
  const { t } = useI18n();
  const { openMenu } = useMenu();
  const { openAddMenu } = useIssueActions();
  const { openIssueEditor, openTaskEditor } = useAppNavigation();

  function openUnlinkedMenu(event: GestureResponderEvent): void {
    const items = [
      { label: t("common.recordType.task"), icon: SquareCheck, onSelect: () => openTaskEditor() },
      {
        label: t("issues.picker.createIssue"),
        icon: ListTree,
        onSelect: () => openIssueEditor({ fromTaskId: task.id }),
      },
    ];
    openMenu({ title: task.title, items }, event);
  }

  return (
    <IconButton
      icon={Plus}
      color="mutedText"
      label={t("tasks.row.add", { title: task.title })}
      onPress={(event) => (issue ? openAddMenu(issue.id, event) : openUnlinkedMenu(event))}
    />
  );
}
