import { expect, it } from "vitest";

import { resolveSwipeRelease } from "./swipeRelease";

const ACTION_WIDTH = 88;

it.each([
  [60, "leading"],
  [-60, "trailing"],
])("offset %i uncovers the %s side", (offset, side) => {
  expect(resolveSwipeRelease(offset, 0, ACTION_WIDTH)).toEqual({ side, outcome: "open" });
});

it("closes a row that rests at half the action's width", () => {
  expect(resolveSwipeRelease(44, 0, ACTION_WIDTH).outcome).toBe("close");
});

it("opens a row after a short, fast drag without running its action", () => {
  expect(resolveSwipeRelease(-20, -9000, ACTION_WIDTH).outcome).toBe("open");
});

it("closes a row that is moving back fast", () => {
  expect(resolveSwipeRelease(80, -1500, ACTION_WIDTH).outcome).toBe("close");
});

it("closes a row at offset 0 whatever its velocity", () => {
  expect(resolveSwipeRelease(0, -9000, ACTION_WIDTH).outcome).toBe("close");
});

it("runs the action at the full swipe distance", () => {
  expect(resolveSwipeRelease(-190, 0, ACTION_WIDTH).outcome).toBe("runAction");
});
