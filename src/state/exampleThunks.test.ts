import { describe, expect, it } from "vitest";

import { TEST_NOW } from "../../test/builders";
import { createTestStore, type TestStoreOptions } from "../../test/createTestStore";
import { listRedundantExampleRecords } from "../core/example";
import { createExample, deleteExample } from "./exampleThunks";
import { createIssue, deleteIssue, dropIssue, toggleFocus, updateIssue } from "./issueThunks";
import { selectDropLogEntries, selectFocusWeeks, selectIssues, selectRecordSet, selectTasks } from "./recordSelectors";
import { createTask } from "./taskThunks";

async function createStoreWithExample(options?: TestStoreOptions) {
  const store = await createTestStore(options);
  store.dispatch(createExample("en"));
  const issueId = selectIssues(store.getState()).find((issue) => issue.parentId === null)!.id;
  return { ...store, issueId };
}

describe("createExample", () => {
  it("creates an issue and a sub-issue that are marked as examples", async () => {
    const { getState, issueId } = await createStoreWithExample();

    expect(selectIssues(getState())).toMatchObject([
      { parentId: null, leverage: 4, isExample: true },
      { parentId: issueId, leverage: 3, isExample: true },
    ]);
  });

  it("creates two example tasks, of which the first is for today", async () => {
    const { getState, issueId } = await createStoreWithExample();

    expect(selectTasks(getState())).toMatchObject([
      { issueId, today: true, isExample: true },
      { issueId, today: false, isExample: true },
    ]);
  });

  it("creates an example that a sign-in recognizes as unedited", async () => {
    let nowMs = Date.parse(TEST_NOW);
    const { getState } = await createStoreWithExample({ getNow: () => new Date(nowMs++) });

    const redundantRecords = listRedundantExampleRecords(selectRecordSet(getState()), new Set(["server record"]));

    expect(redundantRecords).toHaveLength(4);
  });

  it("creates nothing while part of an example remains", async () => {
    const { dispatch, getState, issueId } = await createStoreWithExample();
    dispatch(deleteIssue(issueId));
    const { entries } = getState();

    dispatch(createExample("ja"));

    expect(getState().entries).toBe(entries);
  });

  it("creates a new example after the earlier one was deleted", async () => {
    const { dispatch, getState } = await createStoreWithExample();
    dispatch(deleteExample());

    dispatch(createExample("en"));

    expect(selectIssues(getState())).toHaveLength(2);
  });
});

describe("deleteExample", () => {
  it("keeps the user's task under the example, unlinked", async () => {
    const { dispatch, getState, issueId } = await createStoreWithExample();
    dispatch(createTask({ title: "Ask the team", issueId }));

    dispatch(deleteExample());

    expect(selectTasks(getState())).toMatchObject([{ title: "Ask the team", issueId: null }]);
  });

  it("moves the user's sub-issue to the root", async () => {
    const { dispatch, getState, issueId } = await createStoreWithExample();
    dispatch(createIssue({ question: "Is it email?", parentId: issueId }));

    dispatch(deleteExample());

    expect(selectIssues(getState())).toMatchObject([{ question: "Is it email?", parentId: null }]);
  });

  it("deletes an edited example", async () => {
    const { dispatch, getState, issueId } = await createStoreWithExample();
    dispatch(updateIssue(issueId, { leverage: 1 }));

    dispatch(deleteExample());

    expect(selectIssues(getState())).toEqual([]);
  });

  it("deletes the drop log entry of a dropped example", async () => {
    const { dispatch, getState, issueId } = await createStoreWithExample();
    dispatch(dropIssue(issueId));

    dispatch(deleteExample());

    expect(selectDropLogEntries(getState())).toEqual([]);
  });

  it("removes the example from this week's focus", async () => {
    const { dispatch, getState, issueId } = await createStoreWithExample();
    dispatch(toggleFocus(issueId));

    dispatch(deleteExample());

    expect(selectFocusWeeks(getState())).toMatchObject([{ issueIds: [] }]);
  });
});
