import type { Task } from "./records";

/** Returns the done `task` as its list had it before the completion, which cleared `today`. */
export function createRetainedTask(task: Task, today: boolean): Task {
  return { ...task, status: "open", today, doneAt: null };
}

/** Replaces each task that is in `retainedTasks`, so that it sorts as it did while it was open. */
export function applyRetainedTasks(tasks: readonly Task[], retainedTasks: readonly Task[]): Task[] {
  const retainedTasksById = new Map(retainedTasks.map((task) => [task.id, task]));
  return tasks.map((task) => retainedTasksById.get(task.id) ?? task);
}
