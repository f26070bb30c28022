import { pickChangedFields } from "./changedFields";
import { planIssueCreation, planIssueCreationFromTask, planIssueUpdate } from "./issues";
import type { IssueInput } from "./records";
import type { RuleContext, RuleResult } from "./rules";

/** The content of the issue editor. */
export interface IssueDraft {
  /** The issue that is edited. Undefined for a new issue. */
  issueId?: string;
  /** The task to link to the new issue. */
  fromTaskId?: string;
  /** The values with which the editor opened. */
  initialValues: IssueInput;
  values: IssueInput;
}

/** Replaces the id of a parent that was deleted while the editor was open with null. */
function clearMissingParent<Input extends Partial<IssueInput>>({ records }: RuleContext, input: Input): Input {
  return input.parentId && !records.issuesById.has(input.parentId) ? { ...input, parentId: null } : input;
}

/** Updates only the fields that the user changed. If the issue is new or was deleted meanwhile, creates one. */
export function planIssueDraftSave(context: RuleContext, draft: IssueDraft): RuleResult {
  const { issueId, fromTaskId, initialValues, values } = draft;
  if (issueId && context.records.issuesById.has(issueId)) {
    return planIssueUpdate(context, issueId, clearMissingParent(context, pickChangedFields(initialValues, values)));
  }
  const input = clearMissingParent(context, values);
  return fromTaskId ? planIssueCreationFromTask(context, fromTaskId, input) : planIssueCreation(context, input);
}
