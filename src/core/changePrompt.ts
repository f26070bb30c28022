import { findLinkedIssue } from "./links";
import type { RecordSet, Task } from "./records";
import { createSideEffect, type RuleSuccess } from "./rules";

/**
 * Extends `result`, which completes or drops `closedTask`, with the change prompt if that leaves the task's open issue
 * with no open task and at least one done task. The prompt opens once per issue.
 */
export function addChangePrompt(result: RuleSuccess, records: RecordSet, closedTask: Task): RuleSuccess {
  const issue = findLinkedIssue(closedTask, records.issuesById);
  if (issue?.status !== "open" || issue.changePromptShown) {
    return result;
  }
  const hasTaskWithStatus = (status: Task["status"]): boolean =>
    records.tasks.some(
      (task) => task.issueId === issue.id && (task.id === closedTask.id ? closedTask : task).status === status,
    );
  if (hasTaskWithStatus("open") || !hasTaskWithStatus("done")) {
    return result;
  }
  return {
    ...result,
    changes: [...result.changes, createSideEffect({ ...issue, changePromptShown: true })],
    changePromptIssueId: issue.id,
  };
}
