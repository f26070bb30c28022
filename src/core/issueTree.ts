import { groupByKey } from "./collections";
import { type AncestorIdsByIssueId, getAncestorIds } from "./hierarchy";
import { compareByLeverage } from "./ordering";
import type { Issue, IssuesById } from "./records";

export interface IssueNode {
  issue: Issue;
  children: IssueNode[];
}

/** Every open issue, exactly once. Siblings are sorted by leverage. */
export interface IssueTree {
  /** The focus issues, each with its subtree. */
  focusNodes: IssueNode[];
  otherNodes: IssueNode[];
}

export interface IssueTreeRow {
  issue: Issue;
  /** 0 for a top-level row. */
  depth: number;
  childCount: number;
  isCollapsed: boolean;
  canMoveUp: boolean;
  canMoveDown: boolean;
}

export function listOpenIssues(issuesById: IssuesById): Issue[] {
  return [...issuesById.values()].filter((issue) => issue.status === "open").sort(compareByLeverage);
}

/** An open issue is nested under its nearest open ancestor, unless it is in focus. */
export function buildIssueTree(
  issuesById: IssuesById,
  hierarchy: AncestorIdsByIssueId,
  focusIssueIds: readonly string[],
): IssueTree {
  const openIssues = listOpenIssues(issuesById);
  const childrenByParentId = groupByKey(
    openIssues.filter((issue) => !focusIssueIds.includes(issue.id)),
    (issue) => getAncestorIds(hierarchy, issue.id).findLast((id) => issuesById.get(id)?.status === "open"),
  );

  function buildNode(issue: Issue): IssueNode {
    return { issue, children: (childrenByParentId.get(issue.id) ?? []).map(buildNode) };
  }

  return {
    focusNodes: openIssues.filter((issue) => focusIssueIds.includes(issue.id)).map(buildNode),
    otherNodes: (childrenByParentId.get(undefined) ?? []).map(buildNode),
  };
}

/** Lists `nodes` depth first, without the descendants of collapsed issues. */
export function flattenIssueNodes(
  nodes: readonly IssueNode[],
  collapsedIssueIds: ReadonlySet<string>,
  depth = 0,
): IssueTreeRow[] {
  return nodes.flatMap(({ issue, children }, index) => {
    const row = {
      issue,
      depth,
      childCount: children.length,
      isCollapsed: collapsedIssueIds.has(issue.id),
      canMoveUp: nodes[index - 1]?.issue.leverage === issue.leverage,
      canMoveDown: nodes[index + 1]?.issue.leverage === issue.leverage,
    };
    return row.isCollapsed ? [row] : [row, ...flattenIssueNodes(children, collapsedIssueIds, depth + 1)];
  });
}

/** Returns the issues that share a parent node with `issueId`, including that issue. Empty if it is not in `nodes`. */
export function findSiblingIssues(nodes: readonly IssueNode[], issueId: string): Issue[] {
  if (nodes.some((node) => node.issue.id === issueId)) {
    return nodes.map((node) => node.issue);
  }
  return nodes.flatMap((node) => findSiblingIssues(node.children, issueId));
}
