import { planTaskDraftSave, type TaskDraft } from "../core/taskDraft";
import { type CommitResult, createRuleThunk } from "./commitChanges";
import { selectTask } from "./recordSelectors";
import type { AppThunk } from "./rootState";
import { copyUnseenText } from "./sync/conflictCopyThunks";

const commitTaskDraft = createRuleThunk(planTaskDraftSave);

export function saveTaskDraft(draft: TaskDraft): AppThunk<CommitResult> {
  return (dispatch, getState) => {
    const replacedTask = draft.taskId ? selectTask(getState(), draft.taskId) : undefined;
    const result = dispatch(commitTaskDraft(draft));
    dispatch(copyUnseenText(replacedTask, draft.initialValues));
    return result;
  };
}
