import { listCompletedDays, listDoneTasks } from "../core/completedTasks";
import { createAppSelector, selectTasks } from "./recordSelectors";

/** `key` is the calendar date of a day, or the id of a task. */
export type CompletedListItem = { type: "day"; key: string; taskCount: number } | { type: "task"; key: string };

const selectDoneTasks = createAppSelector([selectTasks], listDoneTasks);

export const selectCompletedListItems = createAppSelector([selectDoneTasks], (tasks) =>
  listCompletedDays(tasks).flatMap(({ date, taskIds }): CompletedListItem[] => [
    { type: "day", key: date, taskCount: taskIds.length },
    ...taskIds.map((taskId) => ({ type: "task" as const, key: taskId })),
  ]),
);
