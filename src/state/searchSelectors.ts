import { compareForSearch } from "../core/search";
import { createAppSelector, selectIssues, selectTasks } from "./recordSelectors";

/** Sorted once per change of the records, so that a keystroke only filters. */
export const selectSearchableIssues = createAppSelector([selectIssues], (issues) => [...issues].sort(compareForSearch));
export const selectSearchableTasks = createAppSelector([selectTasks], (tasks) => [...tasks].sort(compareForSearch));
