import { describe, expect, it } from "vitest";

import { buildIssue, buildTask } from "../../test/builders";
import { buildIssuesById } from "../../test/ruleContext";
import { buildGoItems, buildRankItems } from "./goList";
import { getImpactRanks, groupTasksByRank } from "./ordering";

const lowIssue = buildIssue({ leverage: 1 });
const highIssue = buildIssue({ leverage: 5 });
const subIssue = buildIssue({ leverage: 2, parentId: lowIssue.id });
const lowTask = buildTask({ issueId: lowIssue.id });
const highTask = buildTask({ issueId: highIssue.id });

function sortTasks(tasks, focusIssueIds = []) {
  const ranks = getImpactRanks(buildIssuesById([lowIssue, highIssue, subIssue]), focusIssueIds);
  const items = buildGoItems(groupTasksByRank(tasks, ranks).map(buildRankItems), false);
  return items.flatMap(({ taskId }) => tasks.filter(({ id }) => id === taskId));
}

describe("impact order", () => {
  it("puts focus before leverage", () => {
    expect(sortTasks([highTask, lowTask], [lowIssue.id])).toEqual([lowTask, highTask]);
  });

  it("orders by leverage, descending", () => {
    expect(sortTasks([lowTask, highTask])).toEqual([highTask, lowTask]);
  });

  it("orders two focus issues by leverage", () => {
    expect(sortTasks([lowTask, highTask], [lowIssue.id, highIssue.id])).toEqual([highTask, lowTask]);
  });

  it("does not extend focus to sub-issues", () => {
    const subTask = buildTask({ issueId: subIssue.id });

    expect(sortTasks([subTask, highTask], [lowIssue.id])).toEqual([highTask, subTask]);
  });

  it("puts unlinked tasks last", () => {
    const unlinkedTask = buildTask({ sortOrder: -1 });

    expect(sortTasks([unlinkedTask, lowTask])).toEqual([lowTask, unlinkedTask]);
  });

  it("orders tasks of equal rank by sortOrder", () => {
    const secondTask = buildTask({ sortOrder: 2 });
    const firstTask = buildTask({ sortOrder: 1 });

    expect(sortTasks([secondTask, firstTask])).toEqual([firstTask, secondTask]);
  });

  it("orders tasks of equal sortOrder by createdAt", () => {
    const newerTask = buildTask({ sortOrder: 1, createdAt: "2027-01-02T00:00:00.000Z" });
    const olderTask = buildTask({ sortOrder: 1, createdAt: "2027-01-01T00:00:00.000Z" });

    expect(sortTasks([newerTask, olderTask])).toEqual([olderTask, newerTask]);
  });
});
