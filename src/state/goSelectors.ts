import { weakMapMemoize } from "@reduxjs/toolkit";

import { buildGoItems, buildRankItems } from "../core/goList";
import { groupTasksByRank } from "../core/ordering";
import type { Task } from "../core/records";
import { getStartTimeOfDate } from "../core/weeks";
import { createAppSelector } from "./recordSelectors";
import { selectTasksDoneThisWeek } from "./reviewSelectors";
import type { RootState } from "./rootState";
import { selectDoneTasks, selectImpactRanks, selectOpenTasksByRank } from "./taskSelectors";

/** Cached per group, so that an edit sorts and rebuilds only the rows of the ranks that it changes. */
const getRankItems = weakMapMemoize((openTasks: readonly Task[], ...retainedTasks: Task[]) =>
  buildRankItems(openTasks.concat(retainedTasks)),
);

/** The second argument is the done tasks whose rows are still shown. */
export const selectGoItems = createAppSelector(
  [
    selectOpenTasksByRank,
    (_state, retainedTasks: readonly Task[]) => retainedTasks,
    selectImpactRanks,
    (state) => state.view.isOtherTasksCollapsed,
  ],
  (openGroups, retainedTasks, ranks, isOtherTasksCollapsed) => {
    const retainedGroups = groupTasksByRank(retainedTasks, ranks);
    const itemsByRank = openGroups.map((openTasks, rank) => getRankItems(openTasks, ...(retainedGroups[rank] ?? [])));
    return buildGoItems(itemsByRank, isOtherTasksCollapsed);
  },
);

export function selectHasDoneTasks(state: RootState): boolean {
  return selectDoneTasks(state).length > 0;
}

export const selectDoneTodayCount = createAppSelector(
  [selectTasksDoneThisWeek, (state) => state.today],
  (tasks, today) => {
    const startTime = getStartTimeOfDate(today);
    return tasks.filter(({ doneAt }) => doneAt !== null && doneAt >= startTime).length;
  },
);
