import { repeatToLength } from "../sample";
import type { CatalogContext, Scenario } from "../scenario";
import { openPath, pressControl } from "../steps";

export function listLongTextScenarios({ t, sample }: CatalogContext): Scenario[] {
  const issue = { ...sample.focusIssue, question: repeatToLength(sample.focusIssue.question, 200) };
  const task = { ...sample.todayTask, title: repeatToLength(sample.todayTask.title, 200) };
  const unbreakableTask = { ...sample.unlinkedTask, title: "W".repeat(200) };
  const focusWeeks = sample.records.filter((record) => record.type === "focusWeek");
  const pressNext = pressControl(t("common.next"));
  return [
    {
      name: "long-text",
      path: "/",
      records: [issue, task, unbreakableTask, ...focusWeeks],
      states: [
        { name: "go", expectedText: issue.question },
        { name: "issues", steps: [pressControl(t("navigation.issues"))], expectedText: t("issues.list.subtitle.open") },
        { name: "inbox", steps: [pressControl(t("navigation.inbox"))], expectedText: t("inbox.subtitle") },
        {
          name: "review-step-1",
          steps: [pressControl(t("navigation.review")), pressControl(t("review.start.action.notStarted"))],
          expectedText: t("review.unlinkedTasks.subtitle"),
        },
        { name: "review-step-2", steps: [pressNext], expectedText: t("review.openIssues.subtitle") },
        { name: "review-step-3", steps: [pressNext], expectedText: t("review.focus.title") },
        { name: "detail", steps: [openPath(`/issue/${issue.id}`)], expectedText: issue.hypothesis },
      ],
    },
  ];
}
