import { removeFromFocus } from "./focus";
import { getAncestorIds, resolveHierarchy } from "./hierarchy";
import { findTask } from "./links";
import type { Issue, RecordSet, Task } from "./records";
import {
  type Change,
  createDeletion,
  createFailure,
  createSideEffect,
  type RuleContext,
  type RuleResult,
} from "./rules";

/** Moves the remaining children of each deleted issue to its nearest remaining ancestor, or unlinks them. */
function reparentChildren({ issuesById, tasks }: RecordSet, deletedIds: ReadonlySet<string>): Change[] {
  const hierarchy = resolveHierarchy(issuesById);
  const changes: Change[] = [];

  function findNewParentId(deletedIssueId: string): string | null {
    return getAncestorIds(hierarchy, deletedIssueId).findLast((id) => !deletedIds.has(id)) ?? null;
  }

  for (const issue of issuesById.values()) {
    if (issue.parentId !== null && deletedIds.has(issue.parentId) && !deletedIds.has(issue.id)) {
      changes.push(createSideEffect({ ...issue, parentId: findNewParentId(issue.parentId) }));
    }
  }
  for (const task of tasks) {
    if (task.issueId !== null && deletedIds.has(task.issueId) && !deletedIds.has(task.id)) {
      changes.push(createSideEffect({ ...task, issueId: findNewParentId(task.issueId) }));
    }
  }
  return changes;
}

/** Deletes `deletedRecords` with their drop log entries, which hold a copy of their text. */
export function planDeletion(context: RuleContext, deletedRecords: readonly (Issue | Task)[]): RuleResult {
  const deletedIds = new Set(deletedRecords.map((record) => record.id));
  const logEntries = context.records.dropLogEntries.filter((entry) => deletedIds.has(entry.entityId));
  return {
    ok: true,
    changes: [
      ...[...deletedRecords, ...logEntries].map(createDeletion),
      ...reparentChildren(context.records, deletedIds),
      ...removeFromFocus(context, deletedIds),
    ],
  };
}

export function planTaskDeletion(context: RuleContext, taskId: string): RuleResult {
  const task = findTask(context.records, taskId);
  return task ? planDeletion(context, [task]) : createFailure("notFound");
}

export function planIssueDeletion(context: RuleContext, issueId: string): RuleResult {
  const issue = context.records.issuesById.get(issueId);
  return issue ? planDeletion(context, [issue]) : createFailure("notFound");
}
