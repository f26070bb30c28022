import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import { useForm, useWatch, type Control, type UseFormSetFocus } from "react-hook-form";

import type { Task, TaskInput } from "../../core/records";
import { taskInputSchema } from "../../core/recordSchemas";
import { findLengthError, TEXT_LIMITS } from "../../core/text";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import type { CommitResult } from "../../state/commitChanges";
import { selectTask } from "../../state/recordSelectors";
import { saveTaskDraft } from "../../state/taskDraftThunks";
import { useChangeFeedback } from "../changes/useChangeFeedback";
import { useModalScreen } from "../overlay/useModalScreen";
import { useTaskActions } from "./useTaskActions";

interface TaskFormModel {
  control: Control<TaskInput>;
  setFocus: UseFormSetFocus<TaskInput>;
  /** Undefined for a new task, and for one that was deleted elsewhere. Saving then creates a task. */
  task: Task | undefined;
  isTooLong: boolean;
  saveTask: () => void;
  /** Saves the edits first, so that a restored task has them. */
  dropTask: (taskId: string) => void;
  deleteTask: (taskId: string) => Promise<void>;
  closeScreen: () => void;
}

function hasTooLongText(values: TaskInput): boolean {
  return (["title", "note"] as const).some((name) => findLengthError(values[name], TEXT_LIMITS[name]) === "tooLong");
}

export function useTaskForm(taskId: string | null, initialValues: TaskInput): TaskFormModel {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const { showResult } = useChangeFeedback();
  const taskActions = useTaskActions();
  const { control, setFocus, handleSubmit, formState } = useForm<TaskInput>({
    defaultValues: initialValues,
    resolver: zodResolver(taskInputSchema),
  });
  const isTooLong = useWatch({ control, compute: hasTooLongText });
  const { closeScreen } = useModalScreen({ isDirty: formState.isDirty });
  const storedTask = useAppSelector((state) => (taskId === null ? undefined : selectTask(state, taskId)));
  // Shown while the editor closes, so that its own drop or deletion adds no banner.
  const [closingTask, setClosingTask] = useState<Task>();
  // Validation is asynchronous, so a double tap submits twice before the editor closes.
  const isSavedRef = useRef(false);

  function commitValues(values: TaskInput): CommitResult {
    const result = dispatch(saveTaskDraft({ taskId, initialValues, values }));
    showResult(result, storedTask ? undefined : { message: t("tasks.toast.created", { title: values.title }) });
    return result;
  }

  function saveAndClose(onSaved?: () => void): void {
    void handleSubmit((values) => {
      if (!isSavedRef.current && commitValues(values).ok) {
        isSavedRef.current = true;
        setClosingTask(storedTask);
        onSaved?.();
        closeScreen();
      }
    })();
  }

  async function deleteTask(id: string): Promise<void> {
    setClosingTask(storedTask);
    if (await taskActions.deleteTask(id)) {
      closeScreen();
    } else {
      setClosingTask(undefined);
    }
  }

  return {
    control,
    setFocus,
    task: closingTask ?? storedTask,
    isTooLong,
    saveTask: () => saveAndClose(),
    dropTask: (id) => saveAndClose(() => taskActions.dropTask(id)),
    deleteTask,
    closeScreen,
  };
}
