import { sortForSearch } from "../core/search";
import { createAppSelector, selectIssues, selectTasks } from "./recordSelectors";

/** Sorted once per change of the records, so that a keystroke only filters. */
export const selectSearchableIssues = createAppSelector([selectIssues], sortForSearch);
export const selectSearchableTasks = createAppSelector([selectTasks], sortForSearch);
