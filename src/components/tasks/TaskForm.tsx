import Archive from "lucide-react-native/icons/archive";
import Sun from "lucide-react-native/icons/sun";
import Trash from "lucide-react-native/icons/trash";
import { useEffect, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import type { TaskInput } from "../../core/records";
import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { SPACING } from "../../theme/metrics";
import { ModalScreen } from "../overlay/ModalScreen";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { FormTextField } from "../ui/FormTextField";
import { GroupedList } from "../ui/GroupedList";
import { SwitchRow } from "../ui/GroupedRow";
import { TaskIssueField } from "./TaskIssueField";
import { TaskStatusBanner } from "./TaskStatusBanner";
import { useTaskForm } from "./useTaskForm";

export interface TaskFormProps {
  /** Null for a new task. */
  taskId: string | null;
  initialValues: TaskInput;
  focusedField?: "title" | "note";
  /** Presents the note as the task's finding, directly below the title. */
  isFinding: boolean;
}

export function TaskForm({ taskId, initialValues, focusedField, isFinding }: TaskFormProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { control, setFocus, task, isTooLong, saveTask, dropTask, deleteTask, closeScreen } = useTaskForm(
    taskId,
    initialValues,
  );
  const { value: today, onChange: setToday } = useController({ control, name: "today" }).field;

  // A browser ignores `autoFocus` if the editor mounts behind the change prompt, which is hidden one render later.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => focusedField === "note" && setFocus("note"));
    return () => cancelAnimationFrame(frameId);
  }, [focusedField, setFocus]);

  const noteField = (
    <FormTextField
      control={control}
      name="note"
      mode="multiline"
      label={t(isFinding ? "tasks.editor.finding" : "common.fieldName.note")}
      placeholder={t(isFinding ? "tasks.editor.findingPlaceholder" : "tasks.editor.notePlaceholder")}
      hint={isFinding ? t("tasks.editor.findingHint") : undefined}
      autoFocus={focusedField === "note"}
    />
  );

  return (
    <ModalScreen
      title={t(taskId === null ? "tasks.editor.newTitle" : "tasks.editor.editTitle")}
      onCancel={closeScreen}
      primaryAction={{ label: t("common.save"), onPress: saveTask, disabled: isTooLong }}
    >
      {taskId !== null && !task && (
        <Banner
          tone="warning"
          message={t("tasks.editor.deletedElsewhere")}
          action={{ label: t("tasks.editor.saveAsNew"), onPress: saveTask }}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        mode="paragraph"
        isProminent
        label={t("common.fieldName.title")}
        placeholder={t("tasks.editor.titlePlaceholder")}
        autoFocus={focusedField === "title"}
        onSubmit={saveTask}
      />
      {isFinding && noteField}
      <TaskIssueField control={control} />
      {(!task || task.status === "open") && (
        <GroupedList>
          <SwitchRow
            icon={Sun}
            label={t("tasks.today")}
            caption={t("tasks.editor.todayCaption")}
            value={today}
            onChange={setToday}
          />
        </GroupedList>
      )}
      {!isFinding && noteField}
      {task && <TaskStatusBanner task={task} today={today} />}
      {task && (
        <View style={styles.buttons}>
          {task.status !== "dropped" && (
            <Button
              label={t("common.drop")}
              variant="secondary"
              icon={Archive}
              onPress={() => dropTask(task.id)}
              style={styles.button}
            />
          )}
          <Button
            label={t("common.delete")}
            variant="danger"
            icon={Trash}
            onPress={() => void deleteTask(task.id)}
            style={styles.button}
          />
        </View>
      )}
    </ModalScreen>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  buttons: { flexDirection: isLargeText ? "column" : "row", gap: SPACING.md },
  button: isLargeText ? {} : { flex: 1 },
}));
