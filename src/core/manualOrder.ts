import { getCurrentFocusIssueIds } from "./focus";
import { resolveHierarchy } from "./hierarchy";
import { buildIssueTree, findSiblingIssues } from "./issueTree";
import { findTask } from "./links";
import { compareByManualOrder, getImpactRank } from "./ordering";
import type { Issue, Task } from "./records";
import { createEdit, createFailure, createSideEffect, type RuleContext, type RuleResult } from "./rules";

export type MoveDirection = "up" | "down";

/** The list in which a task is moved: its section of GO, or the open tasks of its issue. */
export type TaskListKind = "go" | "issue";

/** `peers` are the rows of equal rank, in display order. */
function planMove(peers: readonly (Issue | Task)[], recordId: string, direction: MoveDirection): RuleResult {
  const step = direction === "up" ? -1 : 1;
  const index = peers.findIndex((peer) => peer.id === recordId);
  const record = peers[index];
  const neighbor = peers[index + step];
  if (!record || !neighbor) {
    return createFailure("noAdjacentPeer");
  }

  const boundary = peers[index + 2 * step]?.sortOrder ?? neighbor.sortOrder + step;
  const sortOrder = (neighbor.sortOrder + boundary) / 2;
  if (sortOrder !== neighbor.sortOrder && sortOrder !== boundary) {
    return { ok: true, changes: [createEdit({ ...record, sortOrder })] };
  }

  // No value lies between the two rows (two devices can assign the same sortOrder), so the peers are renumbered.
  const reorderedPeers = [...peers];
  reorderedPeers[index] = neighbor;
  reorderedPeers[index + step] = record;
  const changes = reorderedPeers.map((peer, newIndex) => {
    const renumberedPeer = { ...peer, sortOrder: record.sortOrder + newIndex - index };
    return peer === record ? createEdit(renumberedPeer) : createSideEffect(renumberedPeer);
  });
  return { ok: true, changes };
}

export function planTaskMove(
  context: RuleContext,
  taskId: string,
  direction: MoveDirection,
  listKind: TaskListKind,
): RuleResult {
  const { issuesById, tasks } = context.records;
  const task = findTask(context.records, taskId);
  if (!task) {
    return createFailure("notFound");
  }
  const focusIssueIds = getCurrentFocusIssueIds(context);
  const rank = getImpactRank(task, issuesById, focusIssueIds);
  const peers = tasks
    .filter((peer) => (listKind === "go" ? peer.today === task.today : peer.issueId === task.issueId))
    .filter((peer) => peer.status === "open" && getImpactRank(peer, issuesById, focusIssueIds) === rank);
  return planMove(peers.sort(compareByManualOrder), taskId, direction);
}

export function planIssueMove(context: RuleContext, issueId: string, direction: MoveDirection): RuleResult {
  const { issuesById } = context.records;
  const issue = issuesById.get(issueId);
  if (!issue) {
    return createFailure("notFound");
  }
  const tree = buildIssueTree(issuesById, resolveHierarchy(issuesById), getCurrentFocusIssueIds(context));
  const siblings = [...findSiblingIssues(tree.focusNodes, issueId), ...findSiblingIssues(tree.otherNodes, issueId)];
  const peers = siblings.filter((sibling) => sibling.leverage === issue.leverage);
  return planMove(peers, issueId, direction);
}
