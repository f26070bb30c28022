import { planIssueRestore, planTaskRestore } from "./drops";
import { restoreFocus } from "./focus";
import { findTask } from "./links";
import { createEdit, createFailure, type RuleContext, type RuleResult, type UndoAction } from "./rules";
import { planTaskReopening, planTaskUpdate } from "./tasks";

function planTaskLinkUndo(context: RuleContext, action: UndoAction & { kind: "linkTask" }): RuleResult {
  const task = findTask(context.records, action.recordId);
  if (task?.issueId !== action.newIssueId) {
    return createFailure(task ? "invalidStatus" : "notFound");
  }
  return planTaskUpdate(context, task.id, { issueId: action.issueId });
}

function planIssueDropUndo(context: RuleContext, action: UndoAction & { kind: "dropIssue" }): RuleResult {
  const result = planIssueRestore(context, action.recordId);
  if (!result.ok) {
    return result;
  }
  return { ok: true, changes: [...result.changes, ...restoreFocus(context, action.recordId, action.focusWeekIds)] };
}

function planIssueAnswerUndo(context: RuleContext, action: UndoAction & { kind: "answerIssue" }): RuleResult {
  const issue = context.records.issuesById.get(action.recordId);
  if (issue?.status !== "answered" || issue.conclusion !== action.newConclusion) {
    return createFailure(issue ? "invalidStatus" : "notFound");
  }
  const issueChange = createEdit({ ...issue, status: "open", conclusion: action.conclusion, answeredAt: null });
  return { ok: true, changes: [issueChange, ...restoreFocus(context, issue.id, action.focusWeekIds)] };
}

/** Reverses `action` as an ordinary new edit. It fails if a later edit or deletion has replaced its result. */
export function planUndo(context: RuleContext, action: UndoAction): RuleResult {
  switch (action.kind) {
    case "completeTask":
      return planTaskReopening(context, action.recordId, action.today);
    case "linkTask":
      return planTaskLinkUndo(context, action);
    case "dropTask":
      return planTaskRestore(context, action.recordId);
    case "dropIssue":
      return planIssueDropUndo(context, action);
    case "answerIssue":
      return planIssueAnswerUndo(context, action);
  }
}
