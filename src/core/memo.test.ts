import { describe, expect, it } from "vitest";

import { buildIssue, buildTask } from "../../test/builders";
import { buildIssuesById } from "../../test/ruleContext";
import { resolveHierarchy } from "./hierarchy";
import { formatMemo, getMemoFileName } from "./memo";
import { groupIssuesByParent } from "./subIssues";

const LABELS = {
  summary: "Summary",
  hypothesis: "Hypothesis",
  findings: "Findings",
  conclusion: "Conclusion",
  previousConclusion: "Previous conclusion",
  subIssues: "Sub-issues",
  status: { open: "Open", answered: "Answered", dropped: "Dropped" },
};

function buildMemo(issue, { tasks = [], subIssues = [] } = {}) {
  const issues = [issue, ...subIssues];
  const issuesByParentId = groupIssuesByParent(issues, resolveHierarchy(buildIssuesById(issues)));
  return formatMemo({ issue, tasks, issuesByParentId }, LABELS);
}

describe("formatMemo", () => {
  it("has the question, hypothesis, findings, conclusion and sub-issues", () => {
    const issue = buildIssue({ question: "Why?", hypothesis: "Price.", status: "answered", conclusion: "Setup." });
    const tasks = [buildTask({ title: "Ask five", status: "done", note: "Four gave up." })];
    const subIssues = [buildIssue({ parentId: issue.id, question: "Which step?" })];

    expect(buildMemo(issue, { tasks, subIssues }).split("\n\n")).toEqual([
      "# Why?",
      "Summary",
      "## Hypothesis",
      "Price.",
      "## Findings",
      "- Ask five  \n  Four gave up.",
      "## Conclusion",
      "Setup.",
      "## Sub-issues",
      "- Which step? (Open)\n",
    ]);
  });

  it("omits empty sections", () => {
    expect(buildMemo(buildIssue({ question: "Why?" }))).toBe("# Why?\n\nSummary\n");
  });

  it("takes findings only from done tasks that have a note", () => {
    const tasks = [
      buildTask({ note: "a" }),
      buildTask({ status: "dropped", note: "b" }),
      buildTask({ status: "done" }),
    ];

    expect(buildMemo(buildIssue(), { tasks })).not.toContain("Findings");
  });

  it("lists findings in the order of completion", () => {
    const tasks = [
      buildTask({ status: "done", note: "Later", doneAt: "2027-01-06T09:00:00.000Z" }),
      buildTask({ status: "done", note: "Earlier", doneAt: "2027-01-05T09:00:00.000Z" }),
    ];

    expect(buildMemo(buildIssue(), { tasks }).match(/Earlier|Later/g)).toEqual(["Earlier", "Later"]);
  });

  it("calls the conclusion of a reopened issue the previous one", () => {
    expect(buildMemo(buildIssue({ conclusion: "Setup." }))).toContain("## Previous conclusion\n\nSetup.");
  });

  it("nests sub-issues, each with its conclusion", () => {
    const issue = buildIssue();
    const child = buildIssue({ parentId: issue.id, question: "Child?", status: "answered", conclusion: "Yes." });
    const grandchild = buildIssue({ parentId: child.id, question: "Grandchild?" });

    const memo = buildMemo(issue, { subIssues: [child, grandchild] });

    expect(memo).toContain("- Child? (Answered)  \n  Yes.\n  - Grandchild? (Open)\n");
  });

  it("replaces a dropped sub-issue with its open sub-issues", () => {
    const issue = buildIssue();
    const child = buildIssue({ parentId: issue.id, question: "Child?", status: "dropped" });
    const grandchild = buildIssue({ parentId: child.id, question: "Grandchild?" });

    expect(buildMemo(issue, { subIssues: [child, grandchild] })).toMatch(/## Sub-issues\n\n- Grandchild\? \(Open\)\n$/);
  });

  it("escapes each of the seven kinds of user text", () => {
    const fields = { question: "<b>", hypothesis: "<b>", conclusion: "<b>", status: "answered" };
    const issue = buildIssue(fields);
    const tasks = [buildTask({ status: "done", title: "<b>", note: "<b>" })];

    const memo = buildMemo(issue, { tasks, subIssues: [buildIssue({ ...fields, parentId: issue.id })] });

    expect(memo.match(/\\?<b>/g)).toEqual(Array(7).fill("\\<b>"));
  });
});

describe("getMemoFileName", () => {
  it.each([
    ["Should we charge per seat?", "toido-should-we-charge-per-seat.md"],
    ["本当に、会議のせいか？", "toido-本当に-会議のせいか.md"],
    ['../a\\b:"c"', "toido-a-b-c.md"],
    ["???", "toido.md"],
  ])("names the memo of %s", (question, expected) => {
    expect(getMemoFileName(question)).toBe(expected);
  });

  it("stays within 255 bytes", () => {
    expect(Buffer.byteLength(getMemoFileName("𠮷".repeat(200)))).toBeLessThanOrEqual(255);
  });
});
