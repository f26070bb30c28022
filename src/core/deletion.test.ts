import { describe, expect, it } from "vitest";

import { buildDropLogEntry, buildIssue, buildTask } from "../../test/builders";
import { applyRule, buildRuleContext } from "../../test/ruleContext";
import { planDeletion, planIssueDeletion, planTaskDeletion } from "./deletion";

const root = buildIssue();
const child = buildIssue({ parentId: root.id });
const grandchild = buildIssue({ parentId: child.id });

describe("deletion", () => {
  it("moves sub-issues to the deleted issue's parent", () => {
    const { records } = applyRule(buildRuleContext([root, child, grandchild]), planIssueDeletion, child.id);

    expect(records.issuesById.get(grandchild.id).parentId).toBe(root.id);
  });

  it("moves tasks to the deleted issue's parent", () => {
    const context = buildRuleContext([root, child, buildTask({ issueId: child.id })]);

    expect(applyRule(context, planIssueDeletion, child.id).records.tasks[0].issueId).toBe(root.id);
  });

  it("unlinks the tasks of a deleted root issue", () => {
    const context = buildRuleContext([root, buildTask({ issueId: root.id })]);

    expect(applyRule(context, planIssueDeletion, root.id).records.tasks[0].issueId).toBeNull();
  });

  it("skips ancestors that are deleted in the same change", () => {
    const context = buildRuleContext([root, child, grandchild, buildTask({ issueId: grandchild.id })]);

    expect(applyRule(context, planDeletion, [child, grandchild]).records.tasks[0].issueId).toBe(root.id);
  });

  it("versions the re-parenting as a side effect", () => {
    const { changes } = planIssueDeletion(buildRuleContext([root, child]), root.id);

    expect(changes.map((change) => change.kind)).toEqual(["delete", "sideEffect"]);
  });

  it("deletes only the record's own drop log entries", () => {
    const task = buildTask();
    const otherEntry = buildDropLogEntry();
    const context = buildRuleContext([task, buildDropLogEntry({ entityId: task.id }), otherEntry]);

    expect(applyRule(context, planTaskDeletion, task.id).records.dropLogEntries).toEqual([otherEntry]);
  });
});
