import { describe, expect, it } from "vitest";

import { buildIssue, buildTask, generateTestId, TEST_NOW } from "../../test/builders";
import { applyRule, buildRuleContext } from "../../test/ruleContext";
import { planTaskCompletion, planTaskCreation, planTaskLink, planTaskReopening, planTaskUpdate } from "./tasks";

describe("planTaskCreation", () => {
  it("creates an open unlinked task with a trimmed title", () => {
    const { records } = applyRule(buildRuleContext([]), planTaskCreation, { title: "\u3000Call supplier " });

    expect(records.tasks).toMatchObject([{ title: "Call supplier", status: "open", issueId: null, today: false }]);
  });

  it("sorts a new task last", () => {
    const { records } = applyRule(buildRuleContext([buildTask({ sortOrder: 40 })]), planTaskCreation, {
      title: "Call",
    });

    expect(records.tasks[1].sortOrder).toBeGreaterThan(40);
  });

  it.each([
    ["an empty title", { title: " " }],
    ["a title of 201 characters", { title: "a".repeat(201) }],
    ["a note of 1,001 characters", { title: "Call", note: "a".repeat(1001) }],
  ])("refuses %s", (_description, input) => {
    expect(planTaskCreation(buildRuleContext([]), input).error).toBe("invalidInput");
  });

  it("saves a task whose issue was deleted meanwhile", () => {
    expect(planTaskCreation(buildRuleContext([]), { title: "Call", issueId: generateTestId() }).ok).toBe(true);
  });
});

describe("planTaskUpdate", () => {
  const task = buildTask({ title: "Call", note: "Before noon" });

  it("keeps the fields that are not in the input", () => {
    const { records } = applyRule(buildRuleContext([task]), planTaskUpdate, task.id, { title: "Write" });

    expect(records.tasks).toMatchObject([{ title: "Write", note: "Before noon" }]);
  });

  it("makes no change when the values are the same", () => {
    expect(planTaskUpdate(buildRuleContext([task]), task.id, { title: "Call " }).changes).toEqual([]);
  });

  it("does not revive a deleted task", () => {
    expect(planTaskUpdate(buildRuleContext([]), task.id, { title: "Write" }).error).toBe("notFound");
  });
});

describe("planTaskLink", () => {
  const task = buildTask();

  it("links the task to an open issue", () => {
    const issue = buildIssue();

    const { records } = applyRule(buildRuleContext([issue, task]), planTaskLink, task.id, issue.id);

    expect(records.tasks[0].issueId).toBe(issue.id);
  });

  it("refuses an answered issue", () => {
    const issue = buildIssue({ status: "answered" });

    expect(planTaskLink(buildRuleContext([issue, task]), task.id, issue.id).error).toBe("invalidStatus");
  });
});

describe("planTaskCompletion", () => {
  it("sets doneAt and clears today", () => {
    const task = buildTask({ today: true });

    const { records } = applyRule(buildRuleContext([task]), planTaskCompletion, task.id);

    expect(records.tasks).toMatchObject([{ status: "done", doneAt: TEST_NOW, today: false }]);
  });

  it("refuses a dropped task", () => {
    const task = buildTask({ status: "dropped" });

    expect(planTaskCompletion(buildRuleContext([task]), task.id).error).toBe("invalidStatus");
  });
});

describe("planTaskReopening", () => {
  it("opens the task and clears doneAt", () => {
    const task = buildTask({ status: "done", doneAt: TEST_NOW });

    const { records } = applyRule(buildRuleContext([task]), planTaskReopening, task.id);

    expect(records.tasks).toMatchObject([{ status: "open", doneAt: null }]);
  });
});
