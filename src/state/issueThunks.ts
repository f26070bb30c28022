import { planIssueDeletion } from "../core/deletion";
import { planIssueDrop, planIssueRestore } from "../core/drops";
import { planCurrentFocus, planFocusToggle } from "../core/focus";
import { planIssueAnswer, planIssueCreation, planIssueReopening, planIssueUpdate } from "../core/issues";
import { planIssueMove } from "../core/manualOrder";
import { createRuleThunk } from "./commitChanges";

export const createIssue = createRuleThunk(planIssueCreation);
export const updateIssue = createRuleThunk(planIssueUpdate);
export const moveIssue = createRuleThunk(planIssueMove);
export const answerIssue = createRuleThunk(planIssueAnswer);
export const reopenIssue = createRuleThunk(planIssueReopening);
export const dropIssue = createRuleThunk(planIssueDrop);
export const restoreIssue = createRuleThunk(planIssueRestore);
export const deleteIssue = createRuleThunk(planIssueDeletion);
export const toggleFocus = createRuleThunk(planFocusToggle);
export const setCurrentFocus = createRuleThunk(planCurrentFocus);
