import { pickChangedFields } from "./changedFields";
import { findTask } from "./links";
import type { TaskInput } from "./records";
import type { RuleContext, RuleResult } from "./rules";
import { planTaskCreation, planTaskUpdate } from "./tasks";

export interface TaskDraft {
  /** Null for a new task. */
  taskId: string | null;
  /** The values with which the editor opened. */
  initialValues: TaskInput;
  values: TaskInput;
}

/** Updates only the fields that the user changed. If the task is new or was deleted meanwhile, creates one. */
export function planTaskDraftSave(context: RuleContext, { taskId, initialValues, values }: TaskDraft): RuleResult {
  const task = taskId === null ? undefined : findTask(context.records, taskId);
  if (!task) {
    return planTaskCreation(context, values);
  }
  const changedFields = pickChangedFields(initialValues, values);
  // The task can be completed elsewhere after the user sets `today`, and a done task never has that flag.
  return planTaskUpdate(context, task.id, task.status === "done" ? { ...changedFields, today: false } : changedFields);
}
