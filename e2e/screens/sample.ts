import { buildSampleRecords } from "../../dev/sampleData";
import type { Issue, LiveRecord, Task } from "../../src/core/records";
import type { Language } from "../../src/i18n/createI18n";
import { TEST_NOW } from "../../test/builders";

/** The sample account, and the records in it that scenarios refer to. */
export interface Sample {
  records: LiveRecord[];
  focusIssue: Issue;
  /** Has one open task and one finding. */
  subIssue: Issue;
  highestLeverageIssue: Issue;
  /** Has no hypothesis and no task. */
  emptyIssue: Issue;
  answeredIssue: Issue;
  todayTask: Task;
  subIssueTask: Task;
  unlinkedTask: Task;
  droppedTask: Task;
  /** Matches issues and tasks. */
  searchQuery: string;
}

function findRequired<T>(items: T[], predicate: (item: T) => boolean): T {
  const item = items.find(predicate);
  if (!item) {
    throw new Error(`No sample record matches ${predicate.toString()}`);
  }
  return item;
}

export function buildSample(language: Language): Sample {
  const records = buildSampleRecords(language, TEST_NOW);
  const issues = records.filter((record) => record.type === "issue");
  const tasks = records.filter((record) => record.type === "task");
  const todayTask = findRequired(tasks, (task) => task.today);
  const subIssue = findRequired(issues, (issue) => issue.parentId === todayTask.issueId);
  return {
    records,
    focusIssue: findRequired(issues, (issue) => issue.id === todayTask.issueId),
    subIssue,
    highestLeverageIssue: findRequired(issues, (issue) => issue.leverage === 5),
    emptyIssue: findRequired(issues, ({ id, hypothesis }) => !hypothesis && tasks.every((task) => task.issueId !== id)),
    answeredIssue: findRequired(issues, (issue) => issue.status === "answered"),
    todayTask,
    subIssueTask: findRequired(tasks, (task) => task.issueId === subIssue.id),
    unlinkedTask: findRequired(tasks.toReversed(), (task) => task.issueId === null && task.status === "open"),
    droppedTask: findRequired(tasks, (task) => task.status === "dropped"),
    searchQuery: { en: "import", ja: "取り込" }[language],
  };
}

export function repeatToLength(text: string, length: number): string {
  return "".padEnd(length, `${text} `).trimEnd();
}
