import { hasEqualEntries } from "../core/collections";
import { createMemoizedGrouping, createMemoizedSort } from "../core/incremental";
import { findLinkedIssue, listUnlinkedTasks } from "../core/links";
import { compareByManualOrder, createMemoizedImpactSort, getImpactRanks, UNLINKED_RANK } from "../core/ordering";
import type { Issue, Task } from "../core/records";
import { selectFocusIssueIds } from "./focusSelectors";
import { createAppSelector, selectIssuesById, selectTask, selectTasks } from "./recordSelectors";
import type { RootState } from "./rootState";

const NO_TASKS: readonly Task[] = [];

const selectOpenTasksInManualOrder = createAppSelector(
  [selectTasks],
  createMemoizedSort<Task>(compareByManualOrder, (task) => task.status === "open"),
);

/** An edit that changes no rank, such as each keystroke in a hypothesis, keeps the result and thus every row of GO. */
export const selectImpactRanks = createAppSelector([selectIssuesById, selectFocusIssueIds], getImpactRanks, {
  memoizeOptions: { resultEqualityCheck: hasEqualEntries },
});

const selectImpactSort = createAppSelector([selectImpactRanks], createMemoizedImpactSort);

/** Every open task, in impact order. */
export const selectTasksByImpact = createAppSelector(
  [selectOpenTasksInManualOrder, selectImpactSort],
  (tasks, sortTasks) => sortTasks(tasks),
);

export const selectUnlinkedTasks = createAppSelector(
  [selectTasksByImpact, selectIssuesById],
  (rankedTasks, issuesById) =>
    listUnlinkedTasks(
      rankedTasks.filter(({ rank }) => rank === UNLINKED_RANK).map(({ task }) => task),
      issuesById,
    ),
);

const selectTasksByIssueId = createAppSelector(
  [selectTasks],
  createMemoizedGrouping((task: Task) => task.issueId),
);

/** The issue's tasks of every status, unordered. */
export function selectIssueTasks(state: RootState, issueId: string): readonly Task[] {
  return selectTasksByIssueId(state).get(issueId) ?? NO_TASKS;
}

export function selectIssueTaskCount(state: RootState, issueId: string, status: Task["status"]): number {
  return selectIssueTasks(state, issueId).filter((task) => task.status === status).length;
}

export function selectLinkedIssue(state: RootState, taskId: string): Issue | null {
  const task = selectTask(state, taskId);
  return task ? findLinkedIssue(task, selectIssuesById(state)) : null;
}
