import { startOfDay } from "date-fns/startOfDay";

import { compareStrings } from "./collections";
import { compareByManualOrder } from "./ordering";
import type { Task } from "./records";
import { formatCalendarDate } from "./weeks";

interface CompletedDay {
  /** Local calendar date, `yyyy-MM-dd`. */
  date: string;
  taskIds: string[];
}

/** The record schema allows a done task without `doneAt`. */
function getCompletionTime(task: Task): string {
  return task.doneAt ?? task.updatedAt;
}

/** Newest first. */
export function listDoneTasks(tasks: readonly Task[]): Task[] {
  return tasks
    .filter((task) => task.status === "done")
    .sort(
      (left, right) =>
        compareStrings(getCompletionTime(right), getCompletionTime(left)) || compareByManualOrder(left, right),
    );
}

/** Groups `doneTasks`, which are newest first, by local day. It converts one time per day, not one per task. */
export function listCompletedDays(doneTasks: readonly Task[]): CompletedDay[] {
  const days: CompletedDay[] = [];
  let dayStartTime = "";
  for (const task of doneTasks) {
    const lastDay = days.at(-1);
    if (lastDay && getCompletionTime(task) >= dayStartTime) {
      lastDay.taskIds.push(task.id);
    } else {
      const dayStart = startOfDay(getCompletionTime(task));
      dayStartTime = dayStart.toISOString();
      days.push({ date: formatCalendarDate(dayStart), taskIds: [task.id] });
    }
  }
  return days;
}
