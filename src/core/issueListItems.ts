import { listAnsweredIssues } from "./conclusions";
import { flattenIssueNodes, type IssueNode, type IssueTree, type IssueTreeRow } from "./issueTree";
import type { Issue } from "./records";

type IssueListSection = "focus" | "other";

/** An item of the Issues tab. The `key` of an issue is its id. */
export type IssueListItem =
  | { kind: "heading"; key: IssueListSection; issueCount: number }
  | { kind: "openIssue"; key: string; row: IssueTreeRow; isPinned: boolean }
  | { kind: "answeredIssue"; key: string };

function countNodes(nodes: readonly IssueNode[]): number {
  return nodes.reduce((count, node) => count + 1 + countNodes(node.children), 0);
}

function buildSection(section: IssueListSection, issueCount: number, rows: readonly IssueTreeRow[]): IssueListItem[] {
  const items = rows.map((row): IssueListItem => ({
    kind: "openIssue",
    key: row.issue.id,
    row,
    isPinned: section === "focus" && row.depth === 0,
  }));
  return items.length === 0 ? [] : [{ kind: "heading", key: section, issueCount }, ...items];
}

/** A pinned issue is always expanded, because its star replaces the control that would expand it. */
export function buildOpenIssueItems(
  { focusNodes, otherNodes }: IssueTree,
  collapsedIssueIds: readonly string[],
): IssueListItem[] {
  const collapsedIds = new Set(collapsedIssueIds);
  focusNodes.forEach(({ issue }) => collapsedIds.delete(issue.id));
  return [
    ...buildSection("focus", focusNodes.length, flattenIssueNodes(focusNodes, collapsedIds)),
    ...buildSection("other", countNodes(otherNodes), flattenIssueNodes(otherNodes, collapsedIds)),
  ];
}

export function buildAnsweredIssueItems(issues: readonly Issue[]): IssueListItem[] {
  return listAnsweredIssues(issues).map(({ id }) => ({ kind: "answeredIssue", key: id }));
}
