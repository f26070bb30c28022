import { describe, expect, it } from "vitest";

import { buildIssue } from "../../test/builders";
import { buildIssuesById } from "../../test/ruleContext";
import { resolveHierarchy } from "./hierarchy";
import { buildIssueTree, flattenIssueNodes } from "./issueTree";

const root = buildIssue({ question: "root" });
const child = buildIssue({ question: "child", parentId: root.id });
const grandchild = buildIssue({ question: "grandchild", parentId: child.id });

/** Returns each section's questions, with one hyphen per level of indentation. */
function formatTree(issues, { focusIssueIds = [], collapsedIssueIds = [] } = {}) {
  const issuesById = buildIssuesById(issues);
  const tree = buildIssueTree(issuesById, resolveHierarchy(issuesById), focusIssueIds);
  const formatNodes = (nodes) =>
    flattenIssueNodes(nodes, new Set(collapsedIssueIds)).map((row) => "-".repeat(row.depth) + row.issue.question);
  return { focus: formatNodes(tree.focusNodes), other: formatNodes(tree.otherNodes) };
}

describe("issue tree", () => {
  it("sorts siblings by leverage, descending", () => {
    expect(formatTree([root, child, buildIssue({ question: "high", leverage: 5 })]).other).toEqual([
      "high",
      "root",
      "-child",
    ]);
  });

  it("nests an issue under its nearest open ancestor", () => {
    expect(formatTree([root, { ...child, status: "answered" }, grandchild]).other).toEqual(["root", "-grandchild"]);
  });

  it("puts an issue without an open ancestor at the root", () => {
    expect(formatTree([{ ...root, status: "dropped" }, child]).other).toEqual(["child"]);
  });

  it("pins a focus issue once, with its subtree", () => {
    const tree = formatTree([root, child, grandchild], { focusIssueIds: [child.id] });

    expect(tree).toEqual({ focus: ["child", "-grandchild"], other: ["root"] });
  });

  it("pins a focus issue separately from its focus parent", () => {
    expect(formatTree([root, child], { focusIssueIds: [root.id, child.id] }).focus).toEqual(["root", "child"]);
  });

  it("omits the descendants of a collapsed issue", () => {
    expect(formatTree([root, child, grandchild], { collapsedIssueIds: [root.id] }).other).toEqual(["root"]);
  });
});
