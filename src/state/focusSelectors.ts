import { findCurrentFocusWeek, findNextFocusWeek, getFocusIssueIds } from "../core/focus";
import { createAppSelector, selectFocusWeeks, selectIssuesById } from "./recordSelectors";

export const selectCurrentFocusWeek = createAppSelector(
  [selectFocusWeeks, (state) => state.today],
  findCurrentFocusWeek,
);
export const selectNextFocusWeek = createAppSelector([selectFocusWeeks, (state) => state.today], findNextFocusWeek);

export const selectFocusIssueIds = createAppSelector([selectCurrentFocusWeek, selectIssuesById], getFocusIssueIds);
export const selectNextFocusIssueIds = createAppSelector([selectNextFocusWeek, selectIssuesById], getFocusIssueIds);
