import { describe, expect, it } from "vitest";

import { buildFocusWeek, buildIssue, buildTask, TEST_NOW } from "../../test/builders";
import { applyResult, applyRule, buildRuleContext } from "../../test/ruleContext";
import { planTaskDeletion } from "./deletion";
import { planIssueDrop, planTaskDrop } from "./drops";
import { getCurrentFocusIssueIds, planCurrentFocus } from "./focus";
import { planIssueAnswer, planIssueReopening } from "./issues";
import { planTaskCompletion, planTaskLink, planTaskUpdate } from "./tasks";
import { planUndo } from "./undo";

const issue = buildIssue({ conclusion: "Earlier conclusion" });
const otherIssues = [buildIssue(), buildIssue()];
const task = buildTask({ issueId: issue.id, today: true });
const context = buildRuleContext([issue, ...otherIssues, task, buildFocusWeek({ issueIds: [issue.id] })]);

function applyAndUndo(result) {
  return applyRule(applyResult(context, result), planUndo, result.undoAction);
}

describe("planUndo", () => {
  it("reopens a completed task with its today flag", () => {
    const { records } = applyAndUndo(planTaskCompletion(context, task.id));

    expect(records.tasks).toMatchObject([{ status: "open", today: true, doneAt: null }]);
  });

  it("keeps changePromptShown", () => {
    const { records } = applyAndUndo(planTaskCompletion(context, task.id));

    expect(records.issuesById.get(issue.id).changePromptShown).toBe(true);
  });

  it("restores the previous issueId of a linked task", () => {
    const { records } = applyAndUndo(planTaskLink(context, task.id, otherIssues[0].id));

    expect(records.tasks[0].issueId).toBe(issue.id);
  });

  it("logs the undo of a drop as a restore", () => {
    const { records } = applyAndUndo(planTaskDrop(context, task.id));

    expect(records.dropLogEntries).toMatchObject([{ restoredAt: TEST_NOW }]);
  });

  it("restores the conclusion that an answer replaced", () => {
    const { records } = applyAndUndo(planIssueAnswer(context, issue.id, "New conclusion"));

    expect(records.issuesById.get(issue.id)).toMatchObject({ status: "open", conclusion: "Earlier conclusion" });
  });

  it.each([
    ["an answer", planIssueAnswer(context, issue.id, "Yes")],
    ["a drop", planIssueDrop(context, issue.id)],
  ])("restores the focus that %s removed", (_action, result) => {
    expect(getCurrentFocusIssueIds(applyAndUndo(result))).toEqual([issue.id]);
  });

  it("does not add a third focus issue", () => {
    const otherIds = otherIssues.map(({ id }) => id);
    const result = planIssueAnswer(context, issue.id, "Yes");
    const fullContext = applyRule(applyResult(context, result), planCurrentFocus, otherIds);

    expect(getCurrentFocusIssueIds(applyRule(fullContext, planUndo, result.undoAction))).toEqual(otherIds);
  });

  it("keeps an edit made after the action", () => {
    const result = planTaskCompletion(context, task.id);
    const editedContext = applyRule(applyResult(context, result), planTaskUpdate, task.id, { note: "A finding" });

    expect(applyRule(editedContext, planUndo, result.undoAction).records.tasks[0].note).toBe("A finding");
  });

  it("does not erase the conclusion of a later answer", () => {
    const result = planIssueAnswer(context, issue.id, "Yes");
    const reopenedContext = applyRule(applyResult(context, result), planIssueReopening, issue.id);
    const answeredContext = applyRule(reopenedContext, planIssueAnswer, issue.id, "No, after all");

    expect(planUndo(answeredContext, result.undoAction).error).toBe("invalidStatus");
  });

  it("does not unlink a task that was moved to another issue after the link", () => {
    const result = planTaskLink(context, task.id, otherIssues[0].id);
    const movedContext = applyRule(applyResult(context, result), planTaskUpdate, task.id, {
      issueId: otherIssues[1].id,
    });

    expect(planUndo(movedContext, result.undoAction).error).toBe("invalidStatus");
  });

  it("does not revive a deleted record", () => {
    const result = planTaskCompletion(context, task.id);
    const deletedContext = applyRule(applyResult(context, result), planTaskDeletion, task.id);

    expect(planUndo(deletedContext, result.undoAction).error).toBe("notFound");
  });
});
