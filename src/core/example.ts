import { planDeletion } from "./deletion";
import { createIssueContent, type NewIssueInput } from "./issues";
import { getNextSortOrder } from "./ordering";
import type { Issue, RecordReference, RecordSet, Task } from "./records";
import { createEdit, type RuleContext, type RuleResult } from "./rules";
import { createTaskContent, type NewTaskInput } from "./tasks";

/** An issue, its two tasks and its sub-issue. */
const EXAMPLE_RECORD_COUNT = 4;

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

/**
 * Returns the records of an example that exists only on this device, was never edited and has none of the user's
 * records under it, and the focus weeks that name only that example. Returns none if the account is empty.
 */
export function listRedundantExampleRecords(records: RecordSet, serverIds: ReadonlySet<string>): RecordReference[] {
  const issuesAndTasks = [...records.issuesById.values(), ...records.tasks];
  const exampleRecords = issuesAndTasks.filter((record) => record.isExample && !serverIds.has(record.id));
  const exampleIds = new Set<string | null>(exampleRecords.map((record) => record.id));
  // One commit creates the example, so its records share one `updatedAt` until one of them is edited.
  const isUnedited =
    exampleRecords.length === EXAMPLE_RECORD_COUNT &&
    new Set(exampleRecords.map((record) => record.updatedAt)).size === 1;
  const hasUserRecords = issuesAndTasks.some(
    (record) =>
      !exampleIds.has(record.id) && exampleIds.has(record.type === "issue" ? record.parentId : record.issueId),
  );
  const focusWeeks = records.focusWeeks.filter(
    ({ issueIds }) => issueIds.length > 0 && issueIds.every((id) => exampleIds.has(id)),
  );
  return serverIds.size > 0 && isUnedited && !hasUserRecords ? [...exampleRecords, ...focusWeeks] : [];
}
