import { planIssueRestore, planTaskRestore } from "./drops";
import { restoreFocus } from "./focus";
import { createEdit, createFailure, type RuleContext, type RuleResult, type UndoAction } from "./rules";
import { planTaskReopening, planTaskUpdate } from "./tasks";

function planIssueDropUndo(context: RuleContext, action: UndoAction & { kind: "dropIssue" }): RuleResult {
  const result = planIssueRestore(context, action.recordId);
  if (!result.ok) {
    return result;
  }
  return { ok: true, changes: [...result.changes, ...restoreFocus(context, action.recordId, action.focusWeekIds)] };
}

function planIssueAnswerUndo(context: RuleContext, action: UndoAction & { kind: "answerIssue" }): RuleResult {
  const issue = context.records.issuesById.get(action.recordId);
  if (issue?.status !== "answered") {
    return createFailure(issue ? "invalidStatus" : "notFound");
  }
  const issueChange = createEdit({ ...issue, status: "open", conclusion: action.conclusion, answeredAt: null });
  return { ok: true, changes: [issueChange, ...restoreFocus(context, issue.id, action.focusWeekIds)] };
}

/** Reverses `action` as an ordinary new edit. It fails if the record was deleted or has another status by now. */
export function planUndo(context: RuleContext, action: UndoAction): RuleResult {
  switch (action.kind) {
    case "completeTask":
      return planTaskReopening(context, action.recordId, action.today);
    case "linkTask":
      return planTaskUpdate(context, action.recordId, { issueId: action.issueId });
    case "dropTask":
      return planTaskRestore(context, action.recordId);
    case "dropIssue":
      return planIssueDropUndo(context, action);
    case "answerIssue":
      return planIssueAnswerUndo(context, action);
  }
}
