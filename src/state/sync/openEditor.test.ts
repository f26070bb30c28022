import { describe, expect, it } from "vitest";

import { buildIssue, buildTask } from "../../../test/builders";
import { createDevicePair, syncDevices } from "../../../test/syncDevices";
import { saveIssueDraft } from "../issueDraftThunks";
import { updateIssue } from "../issueThunks";
import { editHypothesis } from "../reviewThunks";
import { saveTaskDraft } from "../taskDraftThunks";
import { updateTask } from "../taskThunks";

const issue = buildIssue({ hypothesis: "Original" });
const task = buildTask({ note: "Original" });

function saveIssueEditor(changedValues) {
  return saveIssueDraft({ issueId: issue.id, initialValues: issue, values: { ...issue, ...changedValues } });
}

function saveTaskEditor(changedValues) {
  return saveTaskDraft({ taskId: task.id, initialValues: task, values: { ...task, ...changedValues } });
}

/** Device A pulls `remoteChange` and then dispatches `editorSave`. Returns the texts of its conflict copies. */
async function saveAfterPull(remoteChange, editorSave) {
  const { deviceA, deviceB } = await createDevicePair([issue, task]);
  deviceB.dispatch(remoteChange);
  await syncDevices(deviceB, deviceA);
  deviceA.dispatch(editorSave);
  return deviceA.getState().conflictCopies.map((copy) => copy.text);
}

describe("text that is pulled while an editor is open", () => {
  const hypothesisChange = updateIssue(issue.id, { hypothesis: "Remote" });

  it.each([
    ["issue editor", hypothesisChange, saveIssueEditor({ hypothesis: "Local" })],
    ["task editor", updateTask(task.id, { note: "Remote" }), saveTaskEditor({ note: "Local" })],
    ["review's hypothesis field", hypothesisChange, editHypothesis(issue.id, "Local", "Original")],
  ])("becomes a conflict copy when the %s overwrites it", async (_editor, remoteChange, editorSave) => {
    expect(await saveAfterPull(remoteChange, editorSave)).toEqual(["Remote"]);
  });

  it.each([
    ["another field", { question: "A new question?" }],
    ["the same text", { hypothesis: "Remote" }],
  ])("gets no conflict copy when the editor saves %s", async (_description, changedValues) => {
    expect(await saveAfterPull(hypothesisChange, saveIssueEditor(changedValues))).toEqual([]);
  });
});

it.each([
  ["issue editor", saveIssueEditor({ hypothesis: "Local" })],
  ["review's hypothesis field", editHypothesis(issue.id, "Local", "Original ")],
])("text that the %s showed gets no conflict copy", async (_editor, editorSave) => {
  expect(await saveAfterPull(updateIssue(issue.id, { leverage: 5 }), editorSave)).toEqual([]);
});
