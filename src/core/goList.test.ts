import { expect, it } from "vitest";

import { buildTask } from "../../test/builders";
import { buildGoItems, buildRankItems } from "./goList";

/** `tasksByRank` has the lowest rank first. */
function buildItems(tasksByRank, isOtherTasksCollapsed = false) {
  return buildGoItems(tasksByRank.map(buildRankItems), isOtherTasksCollapsed);
}

it("has no row without a task", () => {
  expect(buildItems([[], []])).toEqual([]);
});

it("lists a Today task above another task of higher rank", () => {
  const [otherTask, todayTask] = [buildTask(), buildTask({ today: true })];

  expect(buildItems([[todayTask], [otherTask]])).toMatchObject([
    { type: "todayHeading", taskCount: 1 },
    { taskId: todayTask.id },
    { type: "otherHeading", taskCount: 1 },
    { taskId: otherTask.id },
  ]);
});

it("omits the lower heading when every task is in Today", () => {
  const items = buildItems([[buildTask({ today: true })]]);

  expect(items.map((item) => item.type)).toEqual(["todayHeading", "task"]);
});

it("keeps the count of a collapsed section", () => {
  const items = buildItems([[buildTask(), buildTask()]], true);

  expect(items.at(-1)).toEqual({ type: "otherHeading", taskCount: 2 });
});

it("allows a move only toward a row of equal rank", () => {
  const items = buildItems([[buildTask()], [buildTask(), buildTask()]]);

  expect(items.filter((item) => item.type === "task")).toMatchObject([
    { canMoveUp: false, canMoveDown: true },
    { canMoveUp: true, canMoveDown: false },
    { canMoveUp: false, canMoveDown: false },
  ]);
});
