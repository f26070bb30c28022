import { addChangePrompt } from "./changePrompt";
import { removeFromFocus } from "./focus";
import { findTask } from "./links";
import type { Issue, Task } from "./records";
import { type Change, createEdit, createFailure, createSideEffect, type RuleContext, type RuleResult } from "./rules";

export function getRecordTitle(record: Issue | Task): string {
  return record.type === "issue" ? record.question : record.title;
}

function createDropLogEntry({ now, generateId }: RuleContext, record: Issue | Task): Change {
  return createEdit({
    type: "dropLogEntry",
    id: generateId(),
    entityType: record.type,
    entityId: record.id,
    titleSnapshot: getRecordTitle(record),
    droppedAt: now,
    restoredAt: null,
  });
}

export function planTaskDrop(context: RuleContext, taskId: string): RuleResult {
  const task = findTask(context.records, taskId);
  if (!task || task.status === "dropped") {
    return createFailure(task ? "invalidStatus" : "notFound");
  }
  const droppedTask: Task = { ...task, status: "dropped", statusBeforeDrop: task.status };
  const changes = [createEdit(droppedTask), createDropLogEntry(context, task)];
  const undoAction = { kind: "dropTask", recordId: taskId } as const;
  return addChangePrompt({ ok: true, changes, undoAction }, context.records, droppedTask);
}

/** Tasks and sub-issues are unchanged. They keep their `issueId` or `parentId`, so a restore links them again. */
export function planIssueDrop(context: RuleContext, issueId: string): RuleResult {
  const issue = context.records.issuesById.get(issueId);
  if (!issue || issue.status === "dropped") {
    return createFailure(issue ? "invalidStatus" : "notFound");
  }
  const droppedIssue: Issue = { ...issue, status: "dropped", statusBeforeDrop: issue.status };
  const focusChanges = removeFromFocus(context, new Set([issueId]));
  return {
    ok: true,
    changes: [createEdit(droppedIssue), createDropLogEntry(context, issue), ...focusChanges],
    undoAction: { kind: "dropIssue", recordId: issueId, focusWeekIds: focusChanges.map((change) => change.record.id) },
  };
}

function planRestore<T extends Issue | Task>({ records, now }: RuleContext, record: T | undefined): RuleResult {
  if (record?.status !== "dropped") {
    return createFailure(record ? "invalidStatus" : "notFound");
  }
  const restoredRecord: T = { ...record, status: record.statusBeforeDrop ?? "open", statusBeforeDrop: null };
  const logChanges = records.dropLogEntries
    .filter((entry) => entry.entityId === record.id && entry.restoredAt === null)
    .map((entry) => createSideEffect({ ...entry, restoredAt: now }));
  return { ok: true, changes: [createEdit(restoredRecord), ...logChanges] };
}

export function planTaskRestore(context: RuleContext, taskId: string): RuleResult {
  return planRestore(context, findTask(context.records, taskId));
}

export function planIssueRestore(context: RuleContext, issueId: string): RuleResult {
  return planRestore(context, context.records.issuesById.get(issueId));
}
