import { buildGoItems } from "../core/goList";
import { updateSortedList } from "../core/incremental";
import { compareByImpact, sortTasksByImpact } from "../core/ordering";
import type { Task } from "../core/records";
import { getStartTimeOfDate } from "../core/weeks";
import { createAppSelector, selectTasks } from "./recordSelectors";
import { selectTasksDoneThisWeek } from "./reviewSelectors";
import { selectImpactRanks, selectTasksByImpact } from "./taskSelectors";

const selectRetainedTasksByImpact = createAppSelector(
  [(_state, retainedTasks: readonly Task[]) => retainedTasks, selectImpactRanks],
  sortTasksByImpact,
);

/** The second argument is the done tasks whose rows are still shown. */
export const selectGoItems = createAppSelector(
  [selectTasksByImpact, selectRetainedTasksByImpact, (state) => state.view.isOtherTasksCollapsed],
  (openTasks, retainedTasks, isCollapsed) => {
    const tasks = updateSortedList(openTasks, { removedItems: [], addedItems: retainedTasks }, compareByImpact);
    return buildGoItems(tasks, isCollapsed);
  },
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
