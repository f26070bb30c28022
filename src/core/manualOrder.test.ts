import { describe, expect, it } from "vitest";

import { buildIssue, buildTask } from "../../test/builders";
import { applyRule, buildRuleContext } from "../../test/ruleContext";
import { listOpenIssues } from "./issueTree";
import { planIssueMove, planTaskMove } from "./manualOrder";
import { compareByManualOrder, getImpactRanks, groupTasksByRank } from "./ordering";

function listTitles({ records }) {
  const groups = groupTasksByRank(records.tasks, getImpactRanks(records.issuesById, []));
  return groups.reverse().flatMap((tasks) => tasks.sort(compareByManualOrder).map((task) => task.title));
}

describe("planTaskMove", () => {
  const tasks = ["a", "b", "c"].map((title) => buildTask({ title }));

  it.each([
    [1, "up", ["b", "a", "c"]],
    [2, "up", ["a", "c", "b"]],
    [0, "down", ["b", "a", "c"]],
    [1, "down", ["a", "c", "b"]],
  ])("moves the task at index %i %s", (index, direction, expectedTitles) => {
    const context = applyRule(buildRuleContext(tasks), planTaskMove, tasks[index].id, direction, "go");

    expect(listTitles(context)).toEqual(expectedTitles);
  });

  it("changes only the moved task", () => {
    expect(planTaskMove(buildRuleContext(tasks), tasks[2].id, "up", "go").changes).toHaveLength(1);
  });

  it("moves one row among tasks with the same sortOrder", () => {
    const context = buildRuleContext(tasks.map((task) => ({ ...task, sortOrder: 7 })));

    expect(listTitles(applyRule(context, planTaskMove, tasks[2].id, "up", "go"))).toEqual(["a", "c", "b"]);
  });

  it("keeps working after the floating-point precision between two rows is used up", () => {
    let context = buildRuleContext(tasks);

    for (let moveCount = 0; moveCount < 201; moveCount++) {
      context = applyRule(context, planTaskMove, tasks[2 - (moveCount % 2)].id, "up", "go");
    }

    expect(listTitles(context)).toEqual(["a", "c", "b"]);
  });

  it("does not move a task above one of higher rank", () => {
    const issue = buildIssue();
    const context = buildRuleContext([issue, buildTask({ issueId: issue.id, sortOrder: -1 }), ...tasks]);

    expect(planTaskMove(context, tasks[0].id, "up", "go").error).toBe("noAdjacentPeer");
  });

  it("does not move a task into the Today section", () => {
    const context = buildRuleContext([buildTask({ today: true, sortOrder: -1 }), ...tasks]);

    expect(planTaskMove(context, tasks[0].id, "up", "go").error).toBe("noAdjacentPeer");
  });

  it("ignores the today flag within an issue", () => {
    const issue = buildIssue();
    const todayTask = buildTask({ title: "a", issueId: issue.id, today: true });
    const otherTask = buildTask({ title: "b", issueId: issue.id });
    const context = buildRuleContext([issue, todayTask, otherTask]);

    expect(listTitles(applyRule(context, planTaskMove, otherTask.id, "up", "issue"))).toEqual(["b", "a"]);
  });
});

describe("planIssueMove", () => {
  it("swaps siblings of equal leverage", () => {
    const issues = [buildIssue({ question: "first" }), buildIssue({ question: "second" })];

    const { records } = applyRule(buildRuleContext(issues), planIssueMove, issues[1].id, "up");

    expect(listOpenIssues(records.issuesById).map((issue) => issue.question)).toEqual(["second", "first"]);
  });

  it("does not move an issue above one of higher leverage", () => {
    const issues = [buildIssue({ leverage: 4 }), buildIssue({ leverage: 3 })];

    expect(planIssueMove(buildRuleContext(issues), issues[1].id, "up").error).toBe("noAdjacentPeer");
  });

  it("does not move a sub-issue above its parent", () => {
    const parent = buildIssue();
    const child = buildIssue({ parentId: parent.id });

    expect(planIssueMove(buildRuleContext([parent, child]), child.id, "up").error).toBe("noAdjacentPeer");
  });
});
