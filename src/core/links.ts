import { compareStrings } from "./collections";
import type { Issue, IssuesById, RecordSet, Task } from "./records";

export function findTask(records: RecordSet, taskId: string): Task | undefined {
  return records.tasksById.get(taskId);
}

/** Returns the task's issue. The task is unlinked (null) if `issueId` is null or the issue is dropped or missing. */
export function findLinkedIssue({ issueId }: Pick<Task, "issueId">, issuesById: IssuesById): Issue | null {
  const issue = issueId === null ? undefined : issuesById.get(issueId);
  return issue === undefined || issue.status === "dropped" ? null : issue;
}

/** Returns the open unlinked tasks, newest first. Tasks that were created together keep their order. */
export function listUnlinkedTasks(tasks: readonly Task[], issuesById: IssuesById): Task[] {
  return tasks
    .filter((task) => task.status === "open" && findLinkedIssue(task, issuesById) === null)
    .sort((left, right) => compareStrings(right.createdAt, left.createdAt) || left.sortOrder - right.sortOrder);
}
