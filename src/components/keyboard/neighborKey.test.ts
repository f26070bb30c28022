import { expect, test } from "vitest";

import { findNeighborKey } from "./neighborKey";

test("the neighbor is the next row that remains", () => {
  expect(findNeighborKey("b", ["a", "b", "c", "d"], ["a", "d"])).toBe("d");
});

test("the neighbor of the last row is the row before it", () => {
  expect(findNeighborKey("c", ["a", "b", "c"], ["a", "b"])).toBe("b");
});

test("the only row has no neighbor", () => {
  expect(findNeighborKey("a", ["a"], [])).toBeUndefined();
});
