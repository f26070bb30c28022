import { afterEach, describe, expect, it, vi } from "vitest";

import { buildIssue, buildTask, TEST_NOW } from "../../test/builders";
import { buildIssuesById } from "../../test/ruleContext";
import { buildWeekChart, listTasksDoneInWeek } from "./weekChart";

afterEach(() => {
  vi.unstubAllEnvs();
});

describe("listTasksDoneInWeek", () => {
  it.each([
    ["2026-11-01T03:59:59.999Z", 0],
    ["2026-11-01T04:00:00.000Z", 1],
    ["2026-11-08T04:59:59.999Z", 1],
    ["2026-11-08T05:00:00.000Z", 0],
  ])("for doneAt %s returns %i tasks in New York's 169-hour week", (doneAt, expectedCount) => {
    vi.stubEnv("TZ", "America/New_York");

    expect(listTasksDoneInWeek([buildTask({ status: "done", doneAt })], "2026-11-01")).toHaveLength(expectedCount);
  });

  it("omits a task that was dropped after its completion", () => {
    const task = buildTask({ status: "dropped", statusBeforeDrop: "done", doneAt: TEST_NOW });

    expect(listTasksDoneInWeek([task], "2027-01-11")).toEqual([]);
  });
});

describe("buildWeekChart", () => {
  const focusIssue = buildIssue({ leverage: 4 });
  const issues = [
    focusIssue,
    buildIssue({ leverage: 4 }),
    buildIssue({ leverage: 2, status: "answered" }),
    buildIssue({ leverage: 5, status: "dropped" }),
  ];
  const tasks = [buildTask(), ...issues.map((issue) => buildTask({ issueId: issue.id }))];
  const chart = buildWeekChart(tasks, buildIssuesById(issues), [focusIssue.id]);

  it("counts all tasks and those of the focus", () => {
    expect(chart).toMatchObject({ taskCount: 5, focusTaskCount: 1 });
  });

  it("groups the tasks by leverage, with the task of a dropped issue as unlinked", () => {
    expect(chart.bars).toEqual([
      { leverage: 5, taskCount: 0, focusTaskCount: 0 },
      { leverage: 4, taskCount: 2, focusTaskCount: 1 },
      { leverage: 3, taskCount: 0, focusTaskCount: 0 },
      { leverage: 2, taskCount: 1, focusTaskCount: 0 },
      { leverage: 1, taskCount: 0, focusTaskCount: 0 },
      { leverage: null, taskCount: 2, focusTaskCount: 0 },
    ]);
  });
});
