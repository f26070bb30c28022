import { listAnsweredFocusIssueIds } from "../core/answeredFocus";
import { filterOpenIssueIds } from "../core/focus";
import { findLastReview } from "../core/review";
import { buildWeekChart, listTasksDoneInWeek } from "../core/weekChart";
import { getNextWeekStart, getStartTimeOfDate, getWeekStart, type WeekStartDay } from "../core/weeks";
import { selectCurrentFocusWeek, selectFocusIssueIds, selectNextFocusWeek } from "./focusSelectors";
import { selectOpenIssues } from "./issueSelectors";
import { createAppSelector, selectIssuesById, selectWeeklyReviews } from "./recordSelectors";
import type { RootState } from "./rootState";
import { selectDoneTasks, selectUnlinkedTasks } from "./taskSelectors";

const selectToday = (state: RootState): string => state.today;
const selectWeekStartDay = (state: RootState): WeekStartDay => state.settings.weekStartDay;

export const selectWeekStart = createAppSelector([selectToday, selectWeekStartDay], getWeekStart);
export const selectNextWeekStart = createAppSelector([selectToday, selectWeekStartDay], getNextWeekStart);

/** Differs from `selectNextWeekStart` if `weekStartDay` changed after the focus was chosen. */
export function selectNextFocusWeekStart(state: RootState): string {
  return selectNextFocusWeek(state)?.weekStart ?? selectNextWeekStart(state);
}

export const selectLastReview = createAppSelector([selectWeeklyReviews, selectNextWeekStart], findLastReview);

export const selectReviewStatus = createAppSelector(
  [(state) => state.reviewDraft !== null, selectLastReview, selectWeekStart],
  (hasDraft, lastReview, weekStart): "notStarted" | "inProgress" | "finished" => {
    if (hasDraft) {
      return "inProgress";
    }
    return lastReview && lastReview.completedAt >= getStartTimeOfDate(weekStart) ? "finished" : "notStarted";
  },
);

export const selectTasksDoneThisWeek = createAppSelector([selectDoneTasks, selectWeekStart], listTasksDoneInWeek);

const selectAnsweredFocusIssueIds = createAppSelector(
  [selectCurrentFocusWeek, (state) => state.answeredFocus, selectIssuesById],
  listAnsweredFocusIssueIds,
);

export const selectWeekChart = createAppSelector(
  [selectTasksDoneThisWeek, selectIssuesById, selectFocusIssueIds, selectAnsweredFocusIssueIds],
  (tasks, issuesById, openIds, answeredIds) => buildWeekChart(tasks, issuesById, [...openIds, ...answeredIds]),
);

export const selectKeptTaskIds = createAppSelector(
  [(state) => state.reviewDraft?.keptTaskIds],
  (taskIds): ReadonlySet<string> => new Set(taskIds),
);

/** The number of unlinked tasks that the user has not chosen to keep. */
export const selectUndecidedTaskCount = createAppSelector(
  [selectUnlinkedTasks, selectKeptTaskIds],
  (tasks, keptTaskIds) => tasks.filter((task) => !keptTaskIds.has(task.id)).length,
);

export const selectUnsavedIssueIds = createAppSelector(
  [(state) => state.reviewDraft?.unsavedHypotheses],
  (unsavedHypotheses) => Object.keys(unsavedHypotheses ?? {}),
);

/** The issues with an unsaved hypothesis, of any status so that the text stays reachable, then the open issues. */
export const selectRevisitIssueIds = createAppSelector(
  [selectUnsavedIssueIds, selectOpenIssues],
  (unsavedIssueIds, openIssues) => [...new Set([...unsavedIssueIds, ...openIssues.map((issue) => issue.id)])],
);

/** The draft's selection without the issues that were answered, dropped or deleted since. */
export const selectDraftFocusIssueIds = createAppSelector(
  [(state) => state.reviewDraft?.selectedIssueIds, selectIssuesById],
  (issueIds, issuesById) => filterOpenIssueIds(issueIds ?? [], issuesById),
);
