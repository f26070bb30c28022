import { repeatToLength } from "../sample";
import type { CatalogContext, Scenario } from "../scenario";
import { fillField, pressControl, pressKey } from "../steps";

export function listEditorScenarios({ t, sample }: CatalogContext): Scenario[] {
  const { title } = sample.unlinkedTask;
  return [
    {
      name: "issue-editor",
      path: "/issues",
      states: [
        { name: "new", steps: [pressControl(t("navigation.new"))], expectedText: t("common.leverage.help") },
        {
          name: "question-hint",
          steps: [fillField(t("common.fieldName.question"), title)],
          expectedText: t("issues.editor.questionHint"),
        },
        {
          name: "too-short",
          steps: [fillField(t("common.fieldName.question"), "?"), pressControl(t("common.save"))],
          expectedText: t("common.field.tooShort", { minLength: 3 }),
        },
        {
          name: "too-long",
          steps: [fillField(t("common.fieldName.question"), repeatToLength(sample.focusIssue.question, 210))],
          expectedText: t("common.field.tooLong", { maxLength: 200 }),
        },
        { name: "discard", steps: [pressKey("Escape")], expectedText: t("overlay.discard.title") },
      ],
    },
    {
      name: "issue-editor-existing",
      path: `/issue-editor?id=${sample.highestLeverageIssue.id}`,
      states: [
        { name: "form", expectedText: t("issues.editor.editTitle") },
        {
          name: "parent-picker",
          steps: [
            pressControl(t("common.labeledValue", { label: t("issues.parent"), value: t("issues.editor.noParent") })),
          ],
          expectedText: t("common.ruleError.depthLimit"),
        },
      ],
    },
    {
      name: "task-editor",
      path: "/",
      states: [
        { name: "new", steps: [pressControl(t("navigation.new"))], expectedText: t("tasks.editor.newTitle") },
        {
          name: "existing",
          steps: [pressControl(t("common.cancel")), pressControl(sample.todayTask.title)],
          expectedText: t("tasks.editor.editTitle"),
        },
        { name: "delete", steps: [pressControl(t("common.delete"))], expectedText: t("tasks.deletion.title") },
      ],
    },
    {
      name: "task-editor-finding",
      path: "/",
      states: [
        {
          name: "form",
          steps: [(page) => page.getByRole("checkbox").first().click(), pressControl(t("tasks.menu.addFinding"))],
          expectedText: t("tasks.editor.findingHint"),
        },
      ],
    },
    {
      name: "paste-list",
      path: "/paste-list",
      states: [
        { name: "empty", expectedText: t("pasteList.hint") },
        {
          name: "preview",
          steps: [fillField(t("pasteList.field"), t("pasteList.placeholder"))],
          expectedText: t("pasteList.taskCountWithDone", { openCount: 2, doneCount: 1 }),
        },
      ],
    },
  ];
}
