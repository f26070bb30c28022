import { compareStrings } from "./collections";
import { compareByManualOrder } from "./ordering";
import type { Task } from "./records";

/** Returns the done tasks, most recently completed first. */
export function listDoneTasks(tasks: readonly Task[]): Task[] {
  return tasks
    .filter((task) => task.status === "done")
    .sort((left, right) => compareStrings(right.doneAt ?? "", left.doneAt ?? "") || compareByManualOrder(left, right));
}

/** A finding is the note of a done task. Returns the tasks that have one, most recently completed first. */
export function listTasksWithFindings(tasks: readonly Task[]): Task[] {
  return listDoneTasks(tasks.filter((task) => task.note !== ""));
}
