import { planTaskDeletion } from "../core/deletion";
import { planTaskDrop, planTaskRestore } from "../core/drops";
import { planTaskMove } from "../core/manualOrder";
import { planPastedTasks } from "../core/pastedList";
import { planTaskCompletion, planTaskCreation, planTaskLink, planTaskReopening, planTaskUpdate } from "../core/tasks";
import { createRuleThunk } from "./commitChanges";

export const createTask = createRuleThunk(planTaskCreation);
export const createPastedTasks = createRuleThunk(planPastedTasks);
export const updateTask = createRuleThunk(planTaskUpdate);
export const linkTask = createRuleThunk(planTaskLink);
export const moveTask = createRuleThunk(planTaskMove);
export const completeTask = createRuleThunk(planTaskCompletion);
export const reopenTask = createRuleThunk(planTaskReopening);
export const dropTask = createRuleThunk(planTaskDrop);
export const restoreTask = createRuleThunk(planTaskRestore);
export const deleteTask = createRuleThunk(planTaskDeletion);
