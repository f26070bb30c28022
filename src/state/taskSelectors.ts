import { groupByKey, hasEqualEntries } from "../core/collections";
import { findLinkedIssue, listUnlinkedTasks } from "../core/links";
import { getImpactRanks, sortTasksByImpact } from "../core/ordering";
import type { Issue, Task } from "../core/records";
import { selectFocusIssueIds } from "./focusSelectors";
import { createAppSelector, selectIssuesById, selectTask, selectTasks } from "./recordSelectors";
import type { RootState } from "./rootState";

const NO_TASKS: readonly Task[] = [];

const selectOpenTasks = createAppSelector([selectTasks], (tasks) => tasks.filter((task) => task.status === "open"));

/** An edit that changes no rank, such as each keystroke in a hypothesis, keeps the result and thus every row of GO. */
const selectImpactRanks = createAppSelector([selectIssuesById, selectFocusIssueIds], getImpactRanks, {
  memoizeOptions: { resultEqualityCheck: hasEqualEntries },
});

/** Every open task, in impact order. The second argument adds the done tasks whose rows are still shown. */
export const selectTasksByImpact = createAppSelector(
  [selectOpenTasks, (_state, retainedTasks: readonly Task[] = NO_TASKS) => retainedTasks, selectImpactRanks],
  (openTasks, retainedTasks, ranks) => sortTasksByImpact(openTasks.concat(retainedTasks), ranks),
);

export const selectUnlinkedTasks = createAppSelector([selectOpenTasks, selectIssuesById], listUnlinkedTasks);

const selectTasksByIssueId = createAppSelector([selectTasks], (tasks) => groupByKey(tasks, (task) => task.issueId));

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
