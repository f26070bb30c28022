import { createSelectorCreator, lruMemoize } from "@reduxjs/toolkit";

import type { Issue, IssuesById, LiveRecord, RecordEntry, RecordSet, Task } from "../core/records";
import type { EntriesState } from "./entriesReducer";
import type { RootState } from "./rootState";

/** Caches the last result only, which bounds memory for selectors with string arguments. */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();

function listLiveRecords<T extends LiveRecord>(entries: ReadonlyMap<string, RecordEntry<T>>): readonly T[] {
  const records: T[] = [];
  entries.forEach(({ record }) => {
    if (!record.deleted) {
      records.push(record);
    }
  });
  return records;
}

function groupTasksByStatus(entries: EntriesState["task"]): Record<Task["status"], readonly Task[]> {
  const groups: Record<Task["status"], Task[]> = { open: [], done: [], dropped: [] };
  entries.forEach(({ record }) => {
    if (!record.deleted) {
      groups[record.status].push(record);
    }
  });
  return groups;
}

export const selectIssues = createAppSelector([(state) => state.entries.issue], (entries) => listLiveRecords(entries));
export const selectFocusWeeks = createAppSelector([(state) => state.entries.focusWeek], (entries) =>
  listLiveRecords(entries),
);
export const selectWeeklyReviews = createAppSelector([(state) => state.entries.weeklyReview], (entries) =>
  listLiveRecords(entries),
);
export const selectDropLogEntries = createAppSelector([(state) => state.entries.dropLogEntry], (entries) =>
  listLiveRecords(entries),
);

export const selectTasksByStatus = createAppSelector([(state) => state.entries.task], groupTasksByStatus);

/** Open tasks, then done tasks, then dropped tasks. */
export const selectTasks = createAppSelector([selectTasksByStatus], ({ open, done, dropped }): readonly Task[] =>
  open.concat(done, dropped),
);

export const selectIssuesById = createAppSelector(
  [selectIssues],
  (issues): IssuesById => new Map(issues.map((issue) => [issue.id, issue])),
);

const selectTasksById = createAppSelector([(state) => state.entries.task], (entries): RecordSet["tasksById"] => ({
  get(taskId) {
    const record = entries.get(taskId)?.record;
    return record?.deleted === false ? record : undefined;
  },
}));

export const selectRecordSet = createAppSelector(
  [selectIssuesById, selectTasks, selectTasksById, selectFocusWeeks, selectWeeklyReviews, selectDropLogEntries],
  (issuesById, tasks, tasksById, focusWeeks, weeklyReviews, dropLogEntries): RecordSet => ({
    issuesById,
    tasks,
    tasksById,
    focusWeeks,
    weeklyReviews,
    dropLogEntries,
  }),
);

export function selectIssue(state: RootState, issueId: string): Issue | undefined {
  return selectIssuesById(state).get(issueId);
}

export function selectTask(state: RootState, taskId: string): Task | undefined {
  return selectTasksById(state).get(taskId);
}
