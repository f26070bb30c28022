import { groupRecentDrops, listDropLogItems } from "../core/dropLog";
import { createAppSelector, selectDropLogEntries, selectIssues, selectTasks } from "./recordSelectors";
import { selectLastReview, selectWeekStart } from "./reviewSelectors";

export const selectDropLogItems = createAppSelector(
  [selectDropLogEntries, selectIssues, selectTasks],
  (entries, issues, tasks) => listDropLogItems(entries, [...issues, ...tasks]),
);

export const selectRecentDrops = createAppSelector(
  [selectDropLogItems, selectWeekStart, (state) => selectLastReview(state)?.completedAt],
  groupRecentDrops,
);
