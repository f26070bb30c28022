import { weakMapMemoize } from "@reduxjs/toolkit";

import { groupByKey, hasEqualEntries, hasEqualItems } from "../core/collections";
import { findLinkedIssue, listUnlinkedTasks } from "../core/links";
import { getImpactRanks, groupTasksByRank, IMPACT_RANK_COUNT, UNLINKED_RANK } from "../core/ordering";
import type { Issue, Task } from "../core/records";
import { selectFocusIssueIds } from "./focusSelectors";
import { createAppSelector, selectIssuesById, selectTask, selectTasks, selectTasksByStatus } from "./recordSelectors";
import type { RootState } from "./rootState";

const NO_TASKS: readonly Task[] = [];

/** The result keeps its identity while it has the same tasks, so nothing that is derived from it is recomputed. */
const KEEP_EQUAL_RESULT = { memoizeOptions: { resultEqualityCheck: hasEqualItems } };

export const selectDoneTasks = createAppSelector([selectTasksByStatus], (groups) => groups.done, KEEP_EQUAL_RESULT);

/** An edit that changes no rank, such as each keystroke in a hypothesis, keeps the result and thus every row of GO. */
export const selectImpactRanks = createAppSelector([selectIssuesById, selectFocusIssueIds], getImpactRanks, {
  memoizeOptions: { resultEqualityCheck: hasEqualEntries },
});

const selectRankGroups = createAppSelector(
  [(state) => selectTasksByStatus(state).open, selectImpactRanks],
  groupTasksByRank,
);

/** Unordered groups, indexed by rank. An edit replaces only the groups that it changes. */
export const selectOpenTasksByRank = createAppSelector(
  Array.from({ length: IMPACT_RANK_COUNT }, (_, rank) =>
    createAppSelector([selectRankGroups], (groups): readonly Task[] => groups[rank] ?? NO_TASKS, KEEP_EQUAL_RESULT),
  ),
  (...groups) => groups,
);

function selectOpenTasksOfRank(state: RootState, rank: number): readonly Task[] {
  return selectOpenTasksByRank(state)[rank] ?? NO_TASKS;
}

export const selectUnlinkedTasks = createAppSelector(
  [(state) => selectOpenTasksOfRank(state, UNLINKED_RANK), selectIssuesById],
  listUnlinkedTasks,
);

const groupTasksByIssueId = weakMapMemoize((tasks: readonly Task[]) => groupByKey(tasks, (task) => task.issueId));

/** The issue's tasks of every status, unordered. */
export function selectIssueTasks(state: RootState, issueId: string): readonly Task[] {
  return groupTasksByIssueId(selectTasks(state)).get(issueId) ?? NO_TASKS;
}

export function selectIssueTaskCount(state: RootState, issueId: string, status: "open" | "done"): number {
  const rank = selectImpactRanks(state).get(issueId) ?? UNLINKED_RANK;
  const tasks = status === "open" ? selectOpenTasksOfRank(state, rank) : selectDoneTasks(state);
  return groupTasksByIssueId(tasks).get(issueId)?.length ?? 0;
}

export function selectLinkedIssue(state: RootState, taskId: string): Issue | null {
  const task = selectTask(state, taskId);
  return task ? findLinkedIssue(task, selectIssuesById(state)) : null;
}
