import { describe, expect, it } from "vitest";

import { buildTask } from "../../test/builders";
import { createTestStore } from "../../test/createTestStore";
import { selectTask } from "./recordSelectors";
import { completeTask, deleteTask, dropTask, reopenTask } from "./taskThunks";
import { undoChange, undoLastChange } from "./undoThunks";

const tasks = [buildTask(), buildTask()];

function listStatuses(store) {
  return tasks.map((task) => selectTask(store.getState(), task.id).status);
}

describe("undo", () => {
  it("undoes the action that undoId names", async () => {
    const store = await createTestStore({ records: tasks });
    const { undoId } = store.dispatch(dropTask(tasks[0].id));
    store.dispatch(completeTask(tasks[1].id));

    store.dispatch(undoChange(undoId));

    expect(listStatuses(store)).toEqual(["open", "done"]);
  });

  it("undoes the most recent action first", async () => {
    const store = await createTestStore({ records: tasks });
    store.dispatch(dropTask(tasks[0].id));
    store.dispatch(completeTask(tasks[1].id));

    store.dispatch(undoLastChange());

    expect(listStatuses(store)).toEqual(["dropped", "open"]);
  });

  it("skips an action that no longer applies", async () => {
    const store = await createTestStore({ records: tasks });
    store.dispatch(dropTask(tasks[0].id));
    store.dispatch(completeTask(tasks[1].id));
    store.dispatch(reopenTask(tasks[1].id));

    expect(store.dispatch(undoLastChange())).toMatchObject({ kind: "dropTask" });
  });

  it("removes the undo entry of a deleted record", async () => {
    const store = await createTestStore({ records: tasks });
    store.dispatch(completeTask(tasks[0].id));

    store.dispatch(deleteTask(tasks[0].id));

    expect(store.getState().undo).toEqual([]);
  });
});
