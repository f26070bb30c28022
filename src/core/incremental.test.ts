import * as fc from "fast-check";
import { describe, expect, it, vi } from "vitest";

import { createMemoizedGrouping, createMemoizedSort } from "./incremental";

let itemCount = 0;

function buildItem(value) {
  itemCount += 1;
  return { id: itemCount, value };
}

function compareItems(left, right) {
  return left.value - right.value || left.id - right.id;
}

const ITEMS = Array.from({ length: 1000 }, (_, index) => buildItem(index % 10));
const itemsArbitrary = fc.array(fc.nat(3).map(buildItem), { maxLength: 30, size: "max" });

/** Successive versions of a list. Each replaces a range of the one before it, which may be empty or the whole list. */
const versionsArbitrary = fc.array(fc.tuple(fc.nat(30), fc.nat(30), itemsArbitrary, fc.boolean())).map((edits) => {
  let items = [];
  return edits.map(([start, length, addedItems, keepsRange]) => {
    const reorderedItems = keepsRange ? items.slice(start, start + length).reverse() : [];
    items = items.toSpliced(start, length, ...reorderedItems, ...addedItems);
    return items;
  });
});

describe("createMemoizedSort", () => {
  it("gives the result of a full filter and sort after any sequence of edits", () => {
    const property = fc.property(versionsArbitrary, (versions) => {
      const isIncluded = (item) => item.value > 0;
      const results = versions.map(createMemoizedSort(compareItems, isIncluded));

      expect(results).toEqual(versions.map((items) => items.filter(isIncluded).sort(compareItems)));
    });

    fc.assert(property, { seed: 1 });
  });

  it("returns the same array for a copy of its last input", () => {
    const sortItems = createMemoizedSort(compareItems);

    expect(sortItems(ITEMS)).toBe(sortItems([...ITEMS]));
  });

  it("makes only two binary searches after one edit", () => {
    const compare = vi.fn(compareItems);
    const sortItems = createMemoizedSort(compare);
    sortItems(ITEMS);
    compare.mockClear();

    sortItems(ITEMS.with(500, buildItem(7)));

    expect(compare.mock.calls.length).toBeLessThanOrEqual(2 * Math.ceil(Math.log2(ITEMS.length)));
  });
});

describe("createMemoizedGrouping", () => {
  it("groups exactly the current items after any sequence of edits", () => {
    const property = fc.property(versionsArbitrary, fc.nat(3), (versions, key) => {
      const results = versions.map(createMemoizedGrouping((item) => item.value));

      expect(results.map((groups) => (groups.get(key) ?? []).toSorted(compareItems))).toEqual(
        versions.map((items) => items.filter((item) => item.value === key).sort(compareItems)),
      );
    });

    fc.assert(property, { seed: 1 });
  });

  it("keeps the array of a group that an edit does not affect", () => {
    const groupItems = createMemoizedGrouping((item) => item.value);
    const group = groupItems(ITEMS).get(3);

    expect(groupItems(ITEMS.with(500, buildItem(7))).get(3)).toBe(group);
  });
});
