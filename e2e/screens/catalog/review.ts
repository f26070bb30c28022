import type { CatalogContext, Scenario, Step } from "../scenario";
import { dismissToast, holdToast, pressControl } from "../steps";

function selectFocusOption(index: number): Step {
  return (page) => page.getByRole("checkbox").nth(index).click();
}

export function listReviewScenarios({ t, sample }: CatalogContext): Scenario[] {
  const pressNext = pressControl(t("common.next"));
  const pressFinish = pressControl(t("review.finish"));
  return [
    {
      name: "review",
      path: "/review",
      states: [
        { name: "start", expectedText: t("review.chart.title") },
        {
          name: "step-1",
          steps: [pressControl(t("review.start.action.notStarted"))],
          expectedText: t("review.unlinkedTasks.subtitle"),
        },
        { name: "step-2", steps: [pressNext], expectedText: t("review.openIssues.subtitle") },
        { name: "resume", steps: [pressControl(t("common.close"))], expectedText: t("review.start.action.inProgress") },
        {
          name: "step-3",
          steps: [
            pressControl(t("review.start.action.inProgress")),
            pressNext,
            selectFocusOption(0),
            selectFocusOption(1),
          ],
          expectedText: t("review.focus.title"),
        },
        {
          name: "step-3-limit",
          steps: [selectFocusOption(2), holdToast],
          expectedText: t("common.ruleError.focusLimit"),
        },
        { name: "step-4", steps: [dismissToast, pressNext], expectedText: t("review.dropLog.subtitle") },
        { name: "summary", steps: [pressFinish], expectedText: t("review.summary.title") },
        { name: "finished", steps: [pressControl(t("common.done"))], expectedText: t("review.start.label.finished") },
        { name: "next-focus", steps: [pressControl(t("navigation.issues"))], expectedText: t("issues.nextFocus") },
      ],
    },
    {
      name: "review-empty",
      path: "/weekly-review",
      records: [],
      states: [
        { name: "step-1", expectedText: t("review.unlinkedTasks.empty.title") },
        { name: "step-2", steps: [pressNext], expectedText: t("review.openIssues.empty.title") },
        { name: "step-3", steps: [pressNext], expectedText: t("review.focus.empty.title") },
        { name: "step-4", steps: [pressNext], expectedText: t("review.dropLog.empty.title") },
        { name: "summary", steps: [pressFinish], expectedText: t("review.summary.noFocus") },
      ],
    },
    {
      name: "dropped",
      path: "/dropped",
      states: [
        { name: "list", expectedText: sample.droppedTask.title },
        {
          name: "restored",
          steps: [
            pressControl(t("common.labeledValue", { label: t("common.restore"), value: sample.droppedTask.title })),
          ],
          expectedText: t("dropLog.restoredAt", { time: "" }),
        },
      ],
    },
  ];
}
