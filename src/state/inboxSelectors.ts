import { listUnlinkedTasks } from "../core/links";
import type { Task } from "../core/records";
import { createAppSelector, selectIssuesById } from "./recordSelectors";
import { selectUnlinkedTasks } from "./taskSelectors";

/** The second argument is the done tasks whose rows are still shown. */
export const selectInboxTasks = createAppSelector(
  [selectUnlinkedTasks, (_state, retainedTasks: readonly Task[]) => retainedTasks, selectIssuesById],
  (openTasks, retainedTasks, issuesById) =>
    retainedTasks.length === 0 ? openTasks : listUnlinkedTasks([...openTasks, ...retainedTasks], issuesById),
);
