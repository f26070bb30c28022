import { describe, expect, it } from "vitest";

import { buildIssue, buildTask, TEST_NOW } from "../../test/builders";
import { createTestStore } from "../../test/createTestStore";
import { selectDoneTodayCount, selectGoItems } from "./goSelectors";
import { updateIssue } from "./issueThunks";
import { completeTask } from "./taskThunks";

const NO_TASKS = [];
const issues = [5, 3, 2].map((leverage) => buildIssue({ leverage }));
const tasks = issues.map((issue) => buildTask({ issueId: issue.id }));

function listTaskIds(items) {
  return items.flatMap((item) => item.taskId ?? []);
}

describe("selectGoItems", () => {
  it("returns the same array after a hypothesis is edited", async () => {
    const store = await createTestStore({ records: [...issues, ...tasks] });
    const items = selectGoItems(store.getState(), NO_TASKS);

    store.dispatch(updateIssue(issues[0].id, { hypothesis: "The price is hidden" }));

    expect(selectGoItems(store.getState(), NO_TASKS)).toBe(items);
  });

  it("reorders the rows after a leverage is changed", async () => {
    const store = await createTestStore({ records: [...issues, ...tasks] });
    selectGoItems(store.getState(), NO_TASKS);

    store.dispatch(updateIssue(issues[0].id, { leverage: 1 }));

    expect(listTaskIds(selectGoItems(store.getState(), NO_TASKS))).toEqual([tasks[1].id, tasks[2].id, tasks[0].id]);
  });

  it("keeps the row objects of the ranks that an edit does not change", async () => {
    const store = await createTestStore({ records: [...issues, ...tasks] });
    const lastItem = selectGoItems(store.getState(), NO_TASKS).at(-1);

    store.dispatch(completeTask(tasks[0].id));

    expect(selectGoItems(store.getState(), NO_TASKS).at(-1)).toBe(lastItem);
  });

  it("keeps a retained task in its position", async () => {
    const store = await createTestStore({ records: [...issues, ...tasks] });

    store.dispatch(completeTask(tasks[1].id));

    expect(listTaskIds(selectGoItems(store.getState(), [tasks[1]]))).toEqual(tasks.map((task) => task.id));
  });
});

it("counts only the tasks that were done today", async () => {
  const yesterday = new Date(2027, 0, 11, 23, 59).toISOString();
  const store = await createTestStore({
    records: [TEST_NOW, yesterday].map((doneAt) => buildTask({ status: "done", doneAt })),
  });

  expect(selectDoneTodayCount(store.getState())).toBe(1);
});
