import { expect, it } from "vitest";

import { buildTask } from "../../test/builders";
import { buildGoItems } from "./goList";

function buildRankedTask(rank, overrides = {}) {
  const task = buildTask(overrides);
  return { task, rank, id: task.id, today: task.today };
}

it("has no row without a task", () => {
  expect(buildGoItems([], false)).toEqual([]);
});

it("lists a Today task above another task of higher rank", () => {
  const [otherTask, todayTask] = [buildRankedTask(5), buildRankedTask(1, { today: true })];

  expect(buildGoItems([otherTask, todayTask], false)).toMatchObject([
    { type: "todayHeading", taskCount: 1 },
    { taskId: todayTask.task.id },
    { type: "otherHeading", taskCount: 1 },
    { taskId: otherTask.task.id },
  ]);
});

it("omits the lower heading when every task is in Today", () => {
  const items = buildGoItems([buildRankedTask(1, { today: true })], false);

  expect(items.map((item) => item.type)).toEqual(["todayHeading", "task"]);
});

it("keeps the count of a collapsed section", () => {
  const items = buildGoItems([buildRankedTask(1), buildRankedTask(1)], true);

  expect(items.at(-1)).toEqual({ type: "otherHeading", taskCount: 2 });
});

it("allows a move only toward a row of equal rank", () => {
  const items = buildGoItems([buildRankedTask(4), buildRankedTask(4), buildRankedTask(2)], false);

  expect(items.filter((item) => item.type === "task")).toMatchObject([
    { canMoveUp: false, canMoveDown: true },
    { canMoveUp: true, canMoveDown: false },
    { canMoveUp: false, canMoveDown: false },
  ]);
});
