import { afterEach, expect, it, vi } from "vitest";

import { buildTask } from "../../test/builders";
import { listCompletedDays, listDoneTasks } from "./completedTasks";

function listDays(tasks) {
  return listCompletedDays(listDoneTasks(tasks));
}

afterEach(() => {
  vi.unstubAllEnvs();
});

it("groups done tasks by local day, newest first", () => {
  vi.stubEnv("TZ", "Asia/Tokyo");
  const beforeMidnight = buildTask({ status: "done", doneAt: "2027-01-10T14:59:59.999Z" });
  const atMidnight = buildTask({ status: "done", doneAt: "2027-01-10T15:00:00.000Z" });
  const atNoon = buildTask({ status: "done", doneAt: "2027-01-11T03:00:00.000Z" });

  expect(listDays([atMidnight, beforeMidnight, atNoon])).toEqual([
    { date: "2027-01-11", taskIds: [atNoon.id, atMidnight.id] },
    { date: "2027-01-10", taskIds: [beforeMidnight.id] },
  ]);
});

it("omits open tasks and done tasks that were dropped", () => {
  const dropped = buildTask({ status: "dropped", statusBeforeDrop: "done", doneAt: "2027-01-10T09:00:00.000Z" });

  expect(listDays([buildTask(), dropped])).toEqual([]);
});

it("lists a done task without doneAt on the day of its last update", () => {
  vi.stubEnv("TZ", "UTC");
  const task = buildTask({ status: "done", updatedAt: "2027-01-05T09:00:00.000Z" });

  expect(listDays([task])).toEqual([{ date: "2027-01-05", taskIds: [task.id] }]);
});
