import { groupByKey } from "../core/collections";
import { findLinkedIssue, listUnlinkedTasks } from "../core/links";
import { sortTasksByImpact } from "../core/ordering";
import type { Issue, Task } from "../core/records";
import { selectFocusIssueIds } from "./focusSelectors";
import { createAppSelector, selectIssuesById, selectTask, selectTasks } from "./recordSelectors";
import type { RootState } from "./rootState";

const NO_TASKS: readonly Task[] = [];

const selectOpenTasks = createAppSelector([selectTasks], (tasks) => tasks.filter((task) => task.status === "open"));

/** Every open task, in impact order. */
export const selectTasksByImpact = createAppSelector(
  [selectOpenTasks, selectIssuesById, selectFocusIssueIds],
  sortTasksByImpact,
);

export const selectUnlinkedTasks = createAppSelector([selectTasks, selectIssuesById], listUnlinkedTasks);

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
