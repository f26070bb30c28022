import { compareStrings } from "./collections";
import { compareByManualOrder } from "./ordering";
import type { Task } from "./records";
import { formatCalendarDate, getStartTimeOfDate } from "./weeks";

interface CompletedDay {
  /** Local calendar date, `yyyy-MM-dd`. */
  date: string;
  taskIds: string[];
}

/** The record schema allows a done task without `doneAt`. */
function getCompletionTime(task: Task): string {
  return task.doneAt ?? task.updatedAt;
}

/** Groups the done tasks by local day, newest first. It converts one time per day, not one per task. */
export function listCompletedDays(tasks: readonly Task[]): CompletedDay[] {
  const doneTasks = tasks
    .filter((task) => task.status === "done")
    .sort(
      (left, right) =>
        compareStrings(getCompletionTime(right), getCompletionTime(left)) || compareByManualOrder(left, right),
    );
  const days: CompletedDay[] = [];
  let dayStartTime = "";
  for (const task of doneTasks) {
    const lastDay = days.at(-1);
    if (lastDay && getCompletionTime(task) >= dayStartTime) {
      lastDay.taskIds.push(task.id);
    } else {
      const date = formatCalendarDate(getCompletionTime(task));
      dayStartTime = getStartTimeOfDate(date);
      days.push({ date, taskIds: [task.id] });
    }
  }
  return days;
}
