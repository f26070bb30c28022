import { expect, it } from "vitest";

import { buildTask, generateTestId } from "../../test/builders";
import { applyRule, buildRuleContext } from "../../test/ruleContext";
import { planTaskDraftSave } from "./taskDraft";

const initialValues = { title: "Initial title", note: "", today: false, issueId: null };

function saveDraft(records, taskId, edits) {
  const draft = { taskId, initialValues, values: { ...initialValues, ...edits } };
  return applyRule(buildRuleContext(records), planTaskDraftSave, draft).records.tasks;
}

it("keeps a concurrent change to a field that the draft did not change", () => {
  const task = buildTask({ title: "Remote title" });

  expect(saveDraft([task], task.id, { note: "Local note" })).toMatchObject([
    { title: "Remote title", note: "Local note" },
  ]);
});

it("creates a task if the edited one was deleted", () => {
  expect(saveDraft([], generateTestId(), { note: "Local note" })).toMatchObject([
    { title: "Initial title", note: "Local note" },
  ]);
});

it("sets no Today flag on a task that was completed meanwhile", () => {
  const task = buildTask({ status: "done" });

  expect(saveDraft([task], task.id, { today: true })).toMatchObject([{ today: false }]);
});
