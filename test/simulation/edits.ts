import type { CommitResult } from "../../src/state/commitChanges";
import {
  answerIssue,
  createIssue,
  deleteIssue,
  dropIssue,
  reopenIssue,
  restoreIssue,
  toggleFocus,
  updateIssue,
} from "../../src/state/issueThunks";
import { selectIssues, selectTasks } from "../../src/state/recordSelectors";
import type { AppThunk, RootState } from "../../src/state/rootState";
import { restoreConflictCopy } from "../../src/state/sync/conflictCopyThunks";
import {
  completeTask,
  createTask,
  deleteTask,
  dropTask,
  linkTask,
  restoreTask,
  updateTask,
} from "../../src/state/taskThunks";
import type { Random } from "./random";

/** Returns one of the app's edit thunks, for random records of `state`. A thunk that does not apply changes nothing. */
export function pickEdit(random: Random, state: RootState, text: string): AppThunk<CommitResult> | undefined {
  const taskId = random.pickItem(selectTasks(state))?.id ?? "";
  const issueId = random.pickItem(selectIssues(state))?.id ?? "";
  const parentId = random.pickItem(selectIssues(state))?.id ?? null;
  const copyId = random.pickItem(state.conflictCopies)?.id ?? "";
  return random.pickItem([
    createTask({ title: text }),
    createTask({ title: text, issueId: parentId }),
    updateTask(taskId, { title: text }),
    updateTask(taskId, { note: text }),
    updateTask(taskId, { title: text, note: `Note of ${text}` }),
    linkTask(taskId, issueId),
    completeTask(taskId),
    dropTask(taskId),
    restoreTask(taskId),
    deleteTask(taskId),
    createIssue({ question: text }),
    createIssue({ question: text, parentId }),
    updateIssue(issueId, { question: text }),
    updateIssue(issueId, { hypothesis: text }),
    updateIssue(issueId, { hypothesis: "" }),
    updateIssue(issueId, { leverage: 1 + random.getInteger(5) }),
    updateIssue(issueId, { parentId }),
    answerIssue(issueId, text),
    reopenIssue(issueId),
    toggleFocus(issueId),
    dropIssue(issueId),
    restoreIssue(issueId),
    deleteIssue(issueId),
    restoreConflictCopy(copyId),
  ]);
}
