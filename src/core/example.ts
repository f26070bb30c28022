import { planDeletion } from "./deletion";
import { createIssueContent, type NewIssueInput } from "./issues";
import { getNextSortOrder } from "./ordering";
import type { Issue, RecordSet, Task } from "./records";
import { createEdit, type RuleContext, type RuleResult } from "./rules";
import { createTaskContent, type NewTaskInput } from "./tasks";

export interface ExampleContent {
  issue: NewIssueInput;
  subIssue: NewIssueInput;
  tasks: readonly [NewTaskInput, NewTaskInput];
}

export function listExampleRecords({ issuesById, tasks }: RecordSet): (Issue | Task)[] {
  return [...issuesById.values(), ...tasks].filter((record) => record.isExample);
}

/** Changes nothing while any record of an earlier example exists. */
export function planExampleCreation(context: RuleContext, content: ExampleContent): RuleResult {
  if (listExampleRecords(context.records).length > 0) {
    return { ok: true, changes: [] };
  }
  const issue = createIssueContent(context, content.issue);
  const subIssue = createIssueContent(context, { ...content.subIssue, parentId: issue.id });
  const firstSortOrder = getNextSortOrder(context.records.tasks);
  const tasks = content.tasks.map((task, index) =>
    createTaskContent(context, { ...task, issueId: issue.id }, firstSortOrder + index),
  );
  return { ok: true, changes: [issue, subIssue, ...tasks].map((record) => createEdit({ ...record, isExample: true })) };
}

/** The user's own sub-issues and tasks under the example are re-parented, as in any deletion. */
export function planExampleDeletion(context: RuleContext): RuleResult {
  return planDeletion(context, listExampleRecords(context.records));
}
