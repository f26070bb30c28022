import { describe, expect, it } from "vitest";

import { buildTask, TEST_NOW } from "../../test/builders";
import { applyRule, buildRuleContext } from "../../test/ruleContext";
import { listUnlinkedTasks } from "./links";
import { MAX_PASTED_LINE_COUNT, parsePastedList, planPastedTasks } from "./pastedList";

describe("parsePastedList", () => {
  it.each(["\n", "\r\n", "\r", "\v", "\u2028"])("numbers lines that end in %j, counting blank ones", (ending) => {
    const text = ["\ufeff- One", "", " \u3000", "- Two", ""].join(ending);

    expect(parsePastedList(text)).toMatchObject([
      { title: "One", lineNumber: 1 },
      { title: "Two", lineNumber: 4 },
    ]);
  });

  it("skips empty list items and horizontal rules", () => {
    expect(parsePastedList("- [ ]\n・\n---\n* * *\nOne")).toMatchObject([{ title: "One" }]);
  });

  it("replaces tabs and no-break spaces with spaces", () => {
    expect(parsePastedList("Call\u00a0Mika\t\tFriday")).toMatchObject([{ title: "Call Mika Friday" }]);
  });

  it("flags a title of 201 characters and keeps it whole", () => {
    const title = "a".repeat(201);

    expect(parsePastedList(title)).toMatchObject([{ title, isTooLong: true }]);
  });

  it("measures a title in code points, without its markers", () => {
    expect(parsePastedList(`- [ ] ${"😀".repeat(200)}`)).toMatchObject([{ isTooLong: false }]);
  });

  it("accepts 5,000 lines separated by blank lines", () => {
    expect(parsePastedList("Task\n\n".repeat(MAX_PASTED_LINE_COUNT))).toHaveLength(5000);
  });

  it("refuses 5,001 lines", () => {
    expect(parsePastedList("Task\n".repeat(MAX_PASTED_LINE_COUNT + 1))).toBeNull();
  });
});

describe("planPastedTasks", () => {
  it("puts the lines at the top of Inbox in their pasted order", () => {
    const context = buildRuleContext([buildTask({ title: "Older" })]);

    const { tasks, issuesById } = applyRule(context, planPastedTasks, "C\nA\nB").records;

    expect(listUnlinkedTasks(tasks, issuesById).map((task) => task.title)).toEqual(["C", "A", "B", "Older"]);
  });

  it("creates a done task from a checked line", () => {
    const { records } = applyRule(buildRuleContext([]), planPastedTasks, "- [x] Book the room");

    expect(records.tasks).toMatchObject([{ title: "Book the room", status: "done", doneAt: TEST_NOW }]);
  });

  it("creates no task if one line is too long", () => {
    const result = planPastedTasks(buildRuleContext([]), `One\n${"a".repeat(201)}`);

    expect(result).toEqual({ ok: false, error: "invalidInput" });
  });
});
