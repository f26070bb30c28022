import { expect, it } from "vitest";

import { buildTask } from "../../../test/builders";
import { createTestStore } from "../../../test/createTestStore";
import { updateTask } from "../taskThunks";
import { mergeRecords } from "./mergeRecords";

it("makes one conflict copy when two pages of a pull hold versions of one record", async () => {
  const task = buildTask();
  const store = await createTestStore({ records: [task] });
  store.dispatch(updateTask(task.id, { title: "Local" }));
  const remoteTimes = ["2027-02-01T09:00:00.000Z", "2027-02-01T09:00:01.000Z"];

  store.dispatch(mergeRecords(remoteTimes.map((updatedAt) => buildTask({ id: task.id, updatedAt }))));

  expect(store.getState().conflictCopies).toMatchObject([{ text: "Local" }]);
});
