import { createMemoizedSort } from "../core/incremental";
import { compareForSearch } from "../core/search";
import { createAppSelector, selectIssues, selectTasks } from "./recordSelectors";

/** Sorted once per change of the records, so that a keystroke only filters. */
export const selectSearchableIssues = createAppSelector([selectIssues], createMemoizedSort(compareForSearch));
export const selectSearchableTasks = createAppSelector([selectTasks], createMemoizedSort(compareForSearch));
