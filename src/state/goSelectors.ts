import { buildGoItems } from "../core/goList";
import { getStartTimeOfDate } from "../core/weeks";
import { createAppSelector, selectTasks } from "./recordSelectors";
import { selectTasksDoneThisWeek } from "./reviewSelectors";
import { selectTasksByImpact } from "./taskSelectors";

/** The second argument is the done tasks whose rows are still shown. */
export const selectGoItems = createAppSelector(
  [selectTasksByImpact, (state) => state.view.isOtherTasksCollapsed],
  buildGoItems,
);

export const selectHasDoneTasks = createAppSelector([selectTasks], (tasks) =>
  tasks.some((task) => task.status === "done"),
);

export const selectDoneTodayCount = createAppSelector(
  [selectTasksDoneThisWeek, (state) => state.today],
  (tasks, today) => {
    const startTime = getStartTimeOfDate(today);
    return tasks.filter(({ doneAt }) => doneAt !== null && doneAt >= startTime).length;
  },
);
