import type { MoveDirection, TaskListKind } from "../../core/manualOrder";
import type { Issue, Task } from "../../core/records";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectTask } from "../../state/recordSelectors";
import { selectLinkedIssue } from "../../state/taskSelectors";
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

interface TaskRowActions {
  toggleDone: () => void;
  toggleToday: () => void;
  dropTask: () => void;
  deleteTask: () => void;
  openEditor: () => void;
  editFinding: () => void;
  openLinkPicker: () => void;
  /** Null in a list that has no manual order. */
  moveTask: ((direction: MoveDirection) => void) | null;
}

export interface TaskRowModel extends Required<Pick<TaskRowProps, "isToday" | "canMoveUp" | "canMoveDown">> {
  task: Task;
  issue: Issue | null;
  actions: TaskRowActions;
}

/** Subscribes to a row's records and binds its actions. Returns null if the task was just deleted. */
export function useTaskRow(
  { taskId, isToday, canMoveUp = true, canMoveDown = true, onCompleted }: TaskRowProps,
  listKind?: TaskListKind,
): TaskRowModel | null {
  const task = useAppSelector((state) => selectTask(state, taskId));
  const issue = useAppSelector((state) => selectLinkedIssue(state, taskId));
  const taskActions = useTaskActions();
  const { openTaskEditor } = useAppNavigation();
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
    moveTask: listKind ? (direction) => taskActions.moveTask(taskId, direction, listKind) : null,
  };
  return { task, issue, isToday: isToday ?? task.today, canMoveUp, canMoveDown, actions };
}
