import type { CatalogContext, Scenario } from "../scenario";
import { closeOverlay, openPath, pressControl, pressElement } from "../steps";

export function listIssueScenarios({ t, sample }: CatalogContext): Scenario[] {
  const { focusIssue, subIssue, subIssueTask } = sample;
  const openMoreMenu = pressControl(t("common.more"));
  return [
    {
      name: "issues",
      path: "/issues",
      states: [
        { name: "tree", expectedText: focusIssue.question },
        {
          name: "add-menu",
          steps: [pressControl(t("issues.actions.addTo", { question: focusIssue.question }))],
          expectedText: t("issues.actions.subIssue"),
        },
        {
          name: "collapsed",
          steps: [
            closeOverlay,
            pressElement((page) => page.getByRole("button", { name: t("issues.actions.collapse") })),
          ],
          expectedText: focusIssue.question,
        },
        {
          name: "answered",
          steps: [pressControl(t("issues.status.answered"))],
          expectedText: sample.answeredIssue.question,
        },
      ],
    },
    {
      name: "detail",
      path: "/",
      states: [
        {
          name: "open",
          steps: [pressElement((page) => page.getByText(focusIssue.question))],
          expectedText: focusIssue.hypothesis,
        },
        { name: "menu", steps: [openMoreMenu], expectedText: t("memo.share") },
        { name: "memo", steps: [pressControl(t("memo.share"))], expectedText: t("memo.description") },
        {
          name: "delete",
          steps: [closeOverlay, openMoreMenu, pressControl(t("common.delete"))],
          expectedText: t("issues.deletion.title"),
        },
        {
          name: "leverage-menu",
          steps: [closeOverlay, pressControl(t("issues.detail.leverage", { value: focusIssue.leverage }))],
          expectedText: t("common.leverage.meaning.detail"),
        },
        {
          name: "edit-conclusion",
          steps: [openPath(`/issue/${sample.answeredIssue.id}`), pressControl(t("issues.conclusionSheet.edit"))],
          expectedText: t("issues.conclusionSheet.edit"),
        },
        {
          name: "no-hypothesis-or-tasks",
          steps: [openPath(`/issue/${sample.emptyIssue.id}`)],
          expectedText: t("issues.detail.addHypothesis"),
        },
        { name: "not-found", steps: [openPath("/issue/unknown")], expectedText: t("issues.detail.notFound.title") },
      ],
    },
    {
      name: "detail-status",
      path: `/issue/${sample.answeredIssue.id}`,
      states: [
        { name: "answered", expectedText: t("issues.detail.originalHypothesis") },
        {
          name: "reopened",
          steps: [pressControl(t("issues.actions.reopen"))],
          expectedText: t("issues.previousConclusion"),
        },
        {
          name: "dropped",
          steps: [openMoreMenu, pressControl(t("common.drop"))],
          expectedText: t("issues.detail.dropped.title"),
        },
      ],
    },
    {
      name: "sheet",
      path: `/issue/${subIssue.id}`,
      states: [
        {
          name: "change-prompt",
          steps: [(page) => page.getByRole("checkbox", { name: subIssueTask.title }).click()],
          expectedText: t("issues.changePrompt.title"),
        },
        {
          name: "conclusion",
          steps: [pressControl(t("issues.actions.answer"))],
          expectedText: t("issues.conclusionSheet.title"),
        },
      ],
    },
  ];
}
