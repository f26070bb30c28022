import { listCompletedDays, listDoneTasks } from "../core/completedTasks";
import { createAppSelector } from "./recordSelectors";
import { selectDoneTasks } from "./taskSelectors";

/** `key` is the calendar date of a day, or the id of a task. */
export type CompletedListItem = { type: "day"; key: string; taskCount: number } | { type: "task"; key: string };

export const selectCompletedListItems = createAppSelector([selectDoneTasks], (tasks) =>
  listCompletedDays(listDoneTasks(tasks)).flatMap(({ date, taskIds }): CompletedListItem[] => [
    { type: "day", key: date, taskCount: taskIds.length },
    ...taskIds.map((taskId) => ({ type: "task" as const, key: taskId })),
  ]),
);
