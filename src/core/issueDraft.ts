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

function pickChangedValues({ initialValues, values }: IssueDraft): Partial<IssueInput> {
  const initialValuesByName: Record<string, unknown> = initialValues;
  return Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== initialValuesByName[name]));
}

/** Replaces the id of a parent that was deleted while the editor was open with null. */
function clearMissingParent<Input extends Partial<IssueInput>>({ records }: RuleContext, input: Input): Input {
  return input.parentId && !records.issuesById.has(input.parentId) ? { ...input, parentId: null } : input;
}

/** Updates only the fields that the user changed. If the issue is new or was deleted meanwhile, creates one. */
export function planIssueDraftSave(context: RuleContext, draft: IssueDraft): RuleResult {
  const { issueId, fromTaskId } = draft;
  if (issueId && context.records.issuesById.has(issueId)) {
    return planIssueUpdate(context, issueId, clearMissingParent(context, pickChangedValues(draft)));
  }
  const input = clearMissingParent(context, draft.values);
  return fromTaskId ? planIssueCreationFromTask(context, fromTaskId, input) : planIssueCreation(context, input);
}
