import { repeatToLength } from "../sample";
import type { CatalogContext, Scenario } from "../scenario";
import {
  closeOverlay,
  fillField,
  holdToast,
  openContextMenu,
  openPath,
  pressControl,
  pressElement,
  pressKey,
} from "../steps";

export function listTaskScenarios({ t, sample }: CatalogContext): Scenario[] {
  const { title } = sample.unlinkedTask;
  const recordsWithoutToday = sample.records.filter((record) => record.type !== "task" || !record.today);
  return [
    {
      name: "go",
      path: "/",
      states: [
        { name: "focus", expectedText: sample.todayTask.title },
        {
          name: "menu",
          steps: [openContextMenu(sample.todayTask.title)],
          expectedText: t("tasks.menu.changeQuestion"),
        },
        {
          name: "collapsed",
          steps: [closeOverlay, pressElement((page) => page.getByText(t("go.otherTasks")))],
          expectedText: t("go.otherTasks"),
        },
      ],
    },
    {
      name: "go-today",
      path: "/",
      records: recordsWithoutToday,
      states: [{ name: "finished", expectedText: t("go.todayFinished.title") }],
    },
    {
      name: "go-no-focus",
      path: "/",
      records: [
        sample.answeredIssue,
        sample.unlinkedTask,
        ...sample.records.filter((record) => record.type === "task" && record.issueId === sample.answeredIssue.id),
        sample.subIssue,
        sample.subIssueTask,
      ],
      states: [{ name: "nothing-today", expectedText: t("go.nothingToday.title") }],
    },
    {
      name: "inbox",
      path: "/inbox",
      states: [
        { name: "list", expectedText: title },
        {
          name: "picker",
          steps: [pressControl(t("inbox.linkLabel", { title }))],
          expectedText: t("issues.picker.createIssue"),
        },
        {
          name: "picker-no-match",
          steps: [fillField(t("issues.picker.filter"), "xyz")],
          expectedText: t("issues.picker.noMatch.title"),
        },
        {
          name: "too-long",
          steps: [closeOverlay, fillField(t("inbox.capture.label"), repeatToLength(title, 210)), pressKey("Enter")],
          expectedText: t("common.field.tooLong", { maxLength: 200 }),
        },
        {
          name: "undo",
          steps: [
            fillField(t("inbox.capture.label"), ""),
            pressControl(t("common.labeledValue", { label: t("tasks.letGo"), value: title })),
            holdToast,
          ],
          expectedText: t("common.undo"),
        },
      ],
    },
    {
      name: "inbox-picker",
      path: "/inbox",
      records: [sample.unlinkedTask],
      states: [
        {
          name: "empty",
          steps: [pressControl(t("inbox.linkLabel", { title }))],
          expectedText: t("issues.picker.empty.title"),
        },
      ],
    },
    {
      name: "search",
      path: "/search",
      states: [
        { name: "prompt", expectedText: t("search.promptTitle") },
        {
          name: "results",
          steps: [fillField(t("search.field"), sample.searchQuery)],
          expectedText: t("search.section.issue"),
        },
        { name: "no-results", steps: [fillField(t("search.field"), "xyz")], expectedText: t("search.noResultsTitle") },
      ],
    },
    { name: "completed", path: "/completed", states: [{ name: "list", expectedText: t("completed.subtitle") }] },
    {
      name: "empty",
      path: "/",
      records: [],
      states: [
        { name: "go", expectedText: t("go.empty.title") },
        { name: "issues", steps: [pressControl(t("go.empty.action"))], expectedText: t("issues.list.openEmpty.title") },
        {
          name: "answered",
          steps: [pressControl(t("issues.status.answered"))],
          expectedText: t("issues.list.answeredEmpty.title"),
        },
        { name: "inbox", steps: [pressControl(t("navigation.inbox"))], expectedText: t("inbox.empty.title") },
        { name: "review", steps: [pressControl(t("navigation.review"))], expectedText: t("review.chart.empty") },
        { name: "dropped", steps: [pressControl(t("navigation.dropped"))], expectedText: t("dropLog.empty.title") },
        { name: "completed", steps: [openPath("/completed")], expectedText: t("completed.emptyTitle") },
      ],
    },
  ];
}
