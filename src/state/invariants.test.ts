import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildIssue, buildTask } from "../../test/builders";
import { createTestStore } from "../../test/createTestStore";
import { findCurrentFocusWeek } from "../core/focus";
import { EMPTY_ISSUE_INPUT } from "../core/issues";
import { flattenIssueNodes } from "../core/issueTree";
import { listUnlinkedTasks } from "../core/links";
import { compareByManualOrder, getImpactRank } from "../core/ordering";
import { selectFocusIssueIds } from "./focusSelectors";
import { selectGoItems } from "./goSelectors";
import { saveIssueDraft } from "./issueDraftThunks";
import { selectIssueTree } from "./issueSelectors";
import * as issueThunks from "./issueThunks";
import {
  selectFocusWeeks,
  selectIssue,
  selectIssues,
  selectIssuesById,
  selectTask,
  selectTasks,
} from "./recordSelectors";
import { selectIssueTaskCount, selectUnlinkedTasks } from "./taskSelectors";
import * as taskThunks from "./taskThunks";
import { undoLastChange } from "./undoThunks";

const ACTIONS = {
  createRootIssue: () => issueThunks.createIssue({ question: "Why?" }),
  createSubIssue: ({ issueId }) => issueThunks.createIssue({ question: "Why?", parentId: issueId }),
  createIssueFromTask: ({ taskId, issueId }) =>
    saveIssueDraft({
      fromTaskId: taskId,
      initialValues: EMPTY_ISSUE_INPUT,
      values: { ...EMPTY_ISSUE_INPUT, question: "Why?", parentId: issueId },
    }),
  setParent: ({ issueId, otherIssueId }) => issueThunks.updateIssue(issueId, { parentId: otherIssueId }),
  setLeverage: ({ issueId, leverage }) => issueThunks.updateIssue(issueId, { leverage }),
  toggleFocus: ({ issueId }) => issueThunks.toggleFocus(issueId),
  toggleOtherFocus: ({ otherIssueId }) => issueThunks.toggleFocus(otherIssueId),
  answerIssue: ({ issueId }) => issueThunks.answerIssue(issueId, "Yes"),
  reopenIssue: ({ issueId }) => issueThunks.reopenIssue(issueId),
  dropIssue: ({ issueId }) => issueThunks.dropIssue(issueId),
  restoreIssue: ({ issueId }) => issueThunks.restoreIssue(issueId),
  deleteIssue: ({ issueId }) => issueThunks.deleteIssue(issueId),
  createTask: ({ issueId }) => taskThunks.createTask({ title: "Call", issueId }),
  linkTask: ({ taskId, issueId }) => taskThunks.linkTask(taskId, issueId),
  addToToday: ({ taskId }) => taskThunks.updateTask(taskId, { today: true }),
  moveTask: ({ taskId }) => taskThunks.moveTask(taskId, "up", "go"),
  completeTask: ({ taskId }) => taskThunks.completeTask(taskId),
  reopenTask: ({ taskId }) => taskThunks.reopenTask(taskId),
  dropTask: ({ taskId }) => taskThunks.dropTask(taskId),
  restoreTask: ({ taskId }) => taskThunks.restoreTask(taskId),
  deleteTask: ({ taskId }) => taskThunks.deleteTask(taskId),
  undoLastChange,
};

const stepsArbitrary = fc.array(
  fc.record({ actionName: fc.constantFrom(...Object.keys(ACTIONS)), index: fc.nat(99), otherIndex: fc.nat(99) }),
  { maxLength: 120, size: "max" },
);

function pickId(records, index) {
  return records[index % records.length]?.id ?? null;
}

function listOpenIds(records) {
  return records
    .filter(({ status }) => status === "open")
    .map(({ id }) => id)
    .sort();
}

function listGoTaskIds(state) {
  return selectGoItems(state, []).flatMap((item) => item.taskId ?? []);
}

/** Calls `assertInvariant` after every step of seeded random action sequences. */
async function assertAfterEveryAction(assertInvariant) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const store = await createTestStore({ records: [buildIssue(), buildIssue(), buildIssue(), buildTask()] });
    for (const { actionName, index, otherIndex } of steps) {
      const issues = selectIssues(store.getState());
      const taskId = pickId(selectTasks(store.getState()), otherIndex);
      const ids = { issueId: pickId(issues, index), otherIssueId: pickId(issues, otherIndex), taskId };
      store.dispatch(ACTIONS[actionName]({ ...ids, leverage: 1 + (otherIndex % 5) }));
      assertInvariant(store, ids);
    }
  });
  await fc.assert(property, { seed: 20270112, numRuns: 100 });
}

describe("after any sequence of actions", () => {
  it("every parentId chain ends within 3 levels, so there is no cycle", async () => {
    await assertAfterEveryAction(({ getState }) => {
      const getParentId = (issueId) => issueId && selectIssue(getState(), issueId).parentId;

      expect(selectIssues(getState()).filter(({ parentId }) => getParentId(getParentId(parentId)))).toEqual([]);
    });
  });

  it("the stored focus is at most two issues, all open", async () => {
    await assertAfterEveryAction(({ getState }) => {
      const issueIds = findCurrentFocusWeek(selectFocusWeeks(getState()), getState().today)?.issueIds ?? [];

      expect([[], ["open"], ["open", "open"]]).toContainEqual(issueIds.map((id) => selectIssue(getState(), id).status));
    });
  });

  it("every open task is in GO exactly once", async () => {
    await assertAfterEveryAction(({ getState }) => {
      expect(listGoTaskIds(getState()).sort()).toEqual(listOpenIds(selectTasks(getState())));
    });
  });

  it("the memoized impact order equals a sort from scratch", async () => {
    await assertAfterEveryAction(({ getState }) => {
      const openTasks = selectTasks(getState()).filter(({ status }) => status === "open");
      const getRank = (task) => getImpactRank(task, selectIssuesById(getState()), selectFocusIssueIds(getState()));
      openTasks.sort(
        (left, right) =>
          right.today - left.today || getRank(right) - getRank(left) || compareByManualOrder(left, right),
      );

      expect(listGoTaskIds(getState())).toEqual(openTasks.map(({ id }) => id));
    });
  });

  it("the memoized Inbox equals a filter of all tasks", async () => {
    await assertAfterEveryAction(({ getState }) => {
      const expectedTasks = listUnlinkedTasks(selectTasks(getState()), selectIssuesById(getState()));

      expect(selectUnlinkedTasks(getState())).toEqual(expectedTasks);
    });
  });

  it.each(["open", "done"])("the memoized count of an issue's %s tasks equals a count of all tasks", async (status) => {
    await assertAfterEveryAction(({ getState }, { issueId }) => {
      const tasks = selectTasks(getState()).filter((task) => task.issueId === issueId && task.status === status);

      expect(selectIssueTaskCount(getState(), issueId, status)).toBe(tasks.length);
    });
  });

  it("every open issue is in the tree exactly once", async () => {
    await assertAfterEveryAction(({ getState }) => {
      const { focusNodes, otherNodes } = selectIssueTree(getState());
      const listedIds = flattenIssueNodes([...focusNodes, ...otherNodes], new Set()).map(({ issue }) => issue.id);

      expect(listedIds.sort()).toEqual(listOpenIds(selectIssues(getState())));
    });
  });

  it("drop followed by restore returns the earlier status", async () => {
    await assertAfterEveryAction(({ dispatch, getState }, { issueId, taskId }) => {
      const getStatuses = () => [selectIssue(getState(), issueId)?.status, selectTask(getState(), taskId)?.status];
      const expectedStatuses = getStatuses();

      if (dispatch(issueThunks.dropIssue(issueId)).ok) {
        dispatch(issueThunks.restoreIssue(issueId));
      }
      if (dispatch(taskThunks.dropTask(taskId)).ok) {
        dispatch(taskThunks.restoreTask(taskId));
      }

      expect(getStatuses()).toEqual(expectedStatuses);
    });
  });
});
