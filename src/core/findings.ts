import { listDoneTasks } from "./completedTasks";
import type { Task } from "./records";

/** A finding is the note of a done task. Returns the tasks that have one, most recently completed first. */
export function listTasksWithFindings(tasks: readonly Task[]): Task[] {
  return listDoneTasks(tasks.filter((task) => task.note !== ""));
}
