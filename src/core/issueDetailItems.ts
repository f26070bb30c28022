import { listDoneTasks } from "./completedTasks";
import { compareByManualOrder } from "./ordering";
import type { Issue, Task } from "./records";

/** An item of the list in Issue Detail. The `key` of a sub-issue or task is its id. */
export type IssueDetailItem = { key: string } & (
  | { kind: "subIssueHeading"; subIssueCount: number }
  | { kind: "subIssue" }
  | { kind: "addSubIssue" }
  | { kind: "taskHeading"; doneCount: number; taskCount: number }
  | { kind: "task"; isToday: boolean; canMoveUp: boolean; canMoveDown: boolean }
  | { kind: "addTask"; isFirstTask: boolean }
);

/** Empty if the section would have nothing below its heading. */
export function buildSubIssueItems(subIssues: readonly Issue[], canAdd: boolean): IssueDetailItem[] {
  const items = subIssues.map(({ id }): IssueDetailItem => ({ kind: "subIssue", key: id }));
  if (canAdd) {
    items.push({ kind: "addSubIssue", key: "addSubIssue" });
  }
  const heading: IssueDetailItem = { kind: "subIssueHeading", key: "subIssueHeading", subIssueCount: subIssues.length };
  return items.length === 0 ? [] : [heading, ...items];
}

function createTaskItem({ id, today }: Task, canMoveUp = false, canMoveDown = false): IssueDetailItem {
  return { kind: "task", key: id, isToday: today, canMoveUp, canMoveDown };
}

/** Open tasks in manual order, then the row that adds one, then done tasks. Dropped tasks are omitted. */
export function buildTaskItems(tasks: readonly Task[], canAdd: boolean): IssueDetailItem[] {
  const openTasks = tasks.filter((task) => task.status === "open").sort(compareByManualOrder);
  const doneTasks = listDoneTasks(tasks);
  const taskCount = openTasks.length + doneTasks.length;
  if (taskCount === 0 && !canAdd) {
    return [];
  }
  const addItem: IssueDetailItem = { kind: "addTask", key: "addTask", isFirstTask: taskCount === 0 };
  return [
    { kind: "taskHeading", key: "taskHeading", doneCount: doneTasks.length, taskCount },
    ...openTasks.map((task, index) => createTaskItem(task, index > 0, index < openTasks.length - 1)),
    ...(canAdd ? [addItem] : []),
    ...doneTasks.map((task) => createTaskItem(task)),
  ];
}
