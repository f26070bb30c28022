import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactElement } from "react";

import { EMPTY_TASK_INPUT } from "../../core/tasks";
import { goBack } from "../../hooks/goBack";
import type { TaskEditorParams } from "../../hooks/routeMap";
import { useAppStore } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { selectIssue, selectTask } from "../../state/recordSelectors";
import type { RootState } from "../../state/rootState";
import { ModalScreen } from "../overlay/ModalScreen";
import { EmptyState } from "../ui/EmptyState";
import { TaskForm, type TaskFormProps } from "./TaskForm";

/** Returns null if `params.id` names no task. */
function createFormProps(state: RootState, params: TaskEditorParams): TaskFormProps | null {
  if (params.id === undefined) {
    const issue = params.issueId === undefined ? undefined : selectIssue(state, params.issueId);
    const initialValues = { ...EMPTY_TASK_INPUT, issueId: issue?.id ?? null, today: params.today === "true" };
    return { taskId: null, initialValues, focusedField: "title", isFinding: false };
  }
  const task = selectTask(state, params.id);
  if (!task) {
    return null;
  }
  return {
    taskId: task.id,
    initialValues: { title: task.title, note: task.note, today: task.today, issueId: task.issueId },
    focusedField: params.field,
    isFinding: params.field === "note" || (task.status === "done" && task.issueId !== null),
  };
}

/** Reads the task once, so that a sync never resets the form. */
export function TaskEditor({ params }: { params: TaskEditorParams }): ReactElement {
  const { t } = useI18n();
  const store = useAppStore();
  const [formProps] = useState(() => createFormProps(store.getState(), params));
  if (formProps) {
    return <TaskForm {...formProps} />;
  }
  return (
    <ModalScreen title={t("tasks.editor.editTitle")}>
      <EmptyState
        icon={SearchX}
        title={t("tasks.editor.notFoundTitle")}
        message={t("common.possiblyDeleted")}
        action={{ label: t("common.close"), onPress: goBack }}
      />
    </ModalScreen>
  );
}
