import { buildGoItems, mergeByImpact } from "../core/goList";
import { sortTasksByImpact } from "../core/ordering";
import type { Task } from "../core/records";
import { getStartTimeOfDate } from "../core/weeks";
import { selectFocusIssueIds } from "./focusSelectors";
import { createAppSelector, selectIssuesById, selectTasks } from "./recordSelectors";
import { selectTasksByImpact } from "./taskSelectors";

const selectRetainedTasksByImpact = createAppSelector(
  [(_state, retainedTasks: readonly Task[]) => retainedTasks, selectIssuesById, selectFocusIssueIds],
  sortTasksByImpact,
);

/** The second argument is the done tasks whose rows are still shown. */
export const selectGoItems = createAppSelector(
  [selectTasksByImpact, selectRetainedTasksByImpact, (state) => state.view.isOtherTasksCollapsed],
  (openTasks, retainedTasks, isCollapsed) => buildGoItems(mergeByImpact(openTasks, retainedTasks), isCollapsed),
);

export const selectHasDoneTasks = createAppSelector([selectTasks], (tasks) =>
  tasks.some((task) => task.status === "done"),
);

export const selectDoneTodayCount = createAppSelector([selectTasks, (state) => state.today], (tasks, today) => {
  const startTime = getStartTimeOfDate(today);
  return tasks.filter(({ status, doneAt }) => status === "done" && doneAt !== null && doneAt >= startTime).length;
});
