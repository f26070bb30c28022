import type { TaskListKind } from "../../core/manualOrder";
import type { Task } from "../../core/records";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectTask } from "../../state/recordSelectors";
import { selectLinkedIssue } from "../../state/taskSelectors";
import { useShortcutHints } from "../keyboard/useShortcutHints";
import type { MenuOptions } from "../overlay/menuTypes";
import { createTaskMenu, type TaskMenuContext, type TaskRowActions } from "./taskMenu";
import { useTaskActions } from "./useTaskActions";

/** Primitives and a stable function, so that a memoized row renders only when its own values change. */
export interface TaskRowProps {
  taskId: string;
  /** `today` of the task as its list has it. For a retained task, that is the flag that a second tap restores. */
  isToday?: boolean;
  /** False if no row of equal rank is above this one. */
  canMoveUp?: boolean;
  canMoveDown?: boolean;
  /** `retainTask` of `useDelayedRemoval`. It receives the task as it was before the completion. */
  onCompleted?: (openTask: Task) => void;
}

export interface TaskRowModel extends TaskMenuContext {
  isToday: boolean;
  menu: MenuOptions;
}

/** Subscribes to a row's records and binds its actions. Returns null if the task was just deleted. */
export function useTaskRow(
  { taskId, isToday, canMoveUp = true, canMoveDown = true, onCompleted }: TaskRowProps,
  listKind?: TaskListKind,
): TaskRowModel | null {
  const { t } = useI18n();
  const task = useAppSelector((state) => selectTask(state, taskId));
  const issue = useAppSelector((state) => selectLinkedIssue(state, taskId));
  const taskActions = useTaskActions();
  const { openTaskEditor } = useAppNavigation();
  const hints = useShortcutHints();
  if (!task) {
    return null;
  }

  const actions: TaskRowActions = {
    toggleDone: () => {
      if (task.status === "done") {
        taskActions.reopenTask(taskId, isToday);
      } else if (taskActions.completeTask(taskId).ok) {
        onCompleted?.(task);
      }
    },
    toggleToday: () => taskActions.toggleToday(taskId),
    dropTask: () => taskActions.dropTask(taskId),
    deleteTask: () => void taskActions.deleteTask(taskId),
    openEditor: () => openTaskEditor({ id: taskId }),
    editFinding: () => openTaskEditor({ id: taskId, field: "note" }),
    openLinkPicker: () => taskActions.openLinkPicker(taskId),
    moveUp: listKind && canMoveUp ? () => taskActions.moveTask(taskId, "up", listKind) : null,
    moveDown: listKind && canMoveDown ? () => taskActions.moveTask(taskId, "down", listKind) : null,
  };
  const menu = createTaskMenu(t, { task, issue, actions }, hints);
  return { task, issue, actions, isToday: isToday ?? task.today, menu };
}
