import { planTaskDraftSave } from "../core/taskDraft";
import { createRuleThunk } from "./commitChanges";

export const saveTaskDraft = createRuleThunk(planTaskDraftSave);
