import { groupByKey } from "./collections";
import type { Issue, IssuesById } from "./records";
import type { ParentError } from "./rules";

export const MAX_ISSUE_DEPTH = 3;

/** For each issue of any status, the ids of its ancestors, root first. */
export type AncestorIdsByIssueId = ReadonlyMap<string, readonly string[]>;

function findStoredParent(issue: Issue, issuesById: IssuesById): Issue | undefined {
  return issue.parentId === null ? undefined : issuesById.get(issue.parentId);
}

/** Returns the lowest id of each `parentId` cycle. */
function findCycleRootIds(issuesById: IssuesById): Set<string> {
  const cycleRootIds = new Set<string>();
  const visitedIds = new Set<string>();
  for (const firstIssue of issuesById.values()) {
    const pathIds: string[] = [];
    let issue: Issue | undefined = firstIssue;
    while (issue && !visitedIds.has(issue.id)) {
      visitedIds.add(issue.id);
      pathIds.push(issue.id);
      issue = findStoredParent(issue, issuesById);
    }
    if (issue && pathIds.includes(issue.id)) {
      const cycleIds = pathIds.slice(pathIds.indexOf(issue.id));
      cycleRootIds.add(cycleIds.reduce((lowestId, id) => (id < lowestId ? id : lowestId)));
    }
  }
  return cycleRootIds;
}

/**
 * Resolves `parentId` links to a valid tree without changing any record. Merged edits can break the hierarchy: an issue
 * with a missing parent is a root, the lowest id of a cycle is a root, and an issue below level 3 belongs to its level-2
 * ancestor.
 */
export function resolveHierarchy(issuesById: IssuesById): AncestorIdsByIssueId {
  const cycleRootIds = findCycleRootIds(issuesById);
  const childrenByParentId = groupByKey([...issuesById.values()], (issue) =>
    cycleRootIds.has(issue.id) ? undefined : findStoredParent(issue, issuesById)?.id,
  );
  const hierarchy = new Map<string, readonly string[]>();
  const queue = (childrenByParentId.get(undefined) ?? []).map(({ id }) => ({ id, ancestorIds: new Array<string>() }));
  for (const { id, ancestorIds } of queue) {
    hierarchy.set(id, ancestorIds);
    for (const child of childrenByParentId.get(id) ?? []) {
      queue.push({ id: child.id, ancestorIds: [...ancestorIds, id].slice(0, MAX_ISSUE_DEPTH - 1) });
    }
  }
  return hierarchy;
}

export function getAncestorIds(hierarchy: AncestorIdsByIssueId, issueId: string): readonly string[] {
  return hierarchy.get(issueId) ?? [];
}

/** A root issue has level 1. */
export function getIssueLevel(hierarchy: AncestorIdsByIssueId, issueId: string): number {
  return getAncestorIds(hierarchy, issueId).length + 1;
}

/** An issue without sub-issues has height 1. Answered and dropped sub-issues count. */
function getSubtreeHeight(hierarchy: AncestorIdsByIssueId, issueId: string): number {
  let height = 1;
  for (const ancestorIds of hierarchy.values()) {
    if (ancestorIds.includes(issueId)) {
      height = Math.max(height, ancestorIds.length - ancestorIds.indexOf(issueId) + 1);
    }
  }
  return height;
}

/** Returns a function that gives the reason why `parentId` cannot be the parent of `issueId` (null for a new issue). */
export function createParentValidator(
  hierarchy: AncestorIdsByIssueId,
  issueId: string | null,
): (parentId: string) => ParentError | null {
  const subtreeHeight = issueId === null ? 1 : getSubtreeHeight(hierarchy, issueId);
  return (parentId) => {
    if (issueId !== null && (parentId === issueId || getAncestorIds(hierarchy, parentId).includes(issueId))) {
      return "parentIsDescendant";
    }
    return getIssueLevel(hierarchy, parentId) + subtreeHeight > MAX_ISSUE_DEPTH ? "depthLimit" : null;
  };
}
