import { groupByKey } from "./collections";

/** Each item of a diff costs linear time, so the result is computed from scratch after a longer diff. */
const MAX_DIFF_LENGTH = 32;

type Comparator<Item> = (left: Item, right: Item) => number;

/** An edited item is in both lists, as its old and its new object. Each list keeps the order of its input. */
interface ListDiff<Item> {
  removedItems: readonly Item[];
  addedItems: readonly Item[];
}

/** Returns what lies between the common prefix and the common suffix. It compares references and reads no item. */
function diffLists<Item>(oldItems: readonly Item[], newItems: readonly Item[]): ListDiff<Item> {
  let [start, oldEnd, newEnd] = [0, oldItems.length, newItems.length];
  while (start < oldEnd && oldItems[start] === newItems[start]) {
    start += 1;
  }
  while (start < oldEnd && start < newEnd && oldItems[oldEnd - 1] === newItems[newEnd - 1]) {
    oldEnd -= 1;
    newEnd -= 1;
  }
  return { removedItems: oldItems.slice(start, oldEnd), addedItems: newItems.slice(start, newEnd) };
}

/**
 * Memoizes a function of a list of distinct, immutable objects. `applyDiff` derives each result from the last one, so
 * that an edit of one record does not process the others again. It must not mutate `result`.
 */
export function memoizeByDiff<Item extends object, Result>(
  emptyResult: Result,
  applyDiff: (result: Result, diff: ListDiff<Item>) => Result,
): (items: readonly Item[]) => Result {
  let lastItems: readonly Item[] = [];
  let lastResult = emptyResult;
  return (items) => {
    const diff = diffLists(lastItems, items);
    const diffLength = diff.removedItems.length + diff.addedItems.length;
    if (diffLength > MAX_DIFF_LENGTH) {
      lastResult = applyDiff(emptyResult, { removedItems: [], addedItems: items });
    } else if (diffLength > 0) {
      lastResult = applyDiff(lastResult, diff);
    }
    lastItems = items;
    return lastResult;
  };
}

/** A binary search for the index after the last item that does not sort after `item`. */
function findInsertionIndex<Item>(sortedItems: readonly Item[], item: Item, compare: Comparator<Item>): number {
  let [start, end] = [0, sortedItems.length];
  while (start < end) {
    const middle = Math.floor((start + end) / 2);
    if (compare(item, sortedItems[middle] as Item) < 0) {
      end = middle;
    } else {
      start = middle + 1;
    }
  }
  return start;
}

/** `addedItems` is sorted too. `compare` returns 0 for each of `removedItems` and exactly one of `sortedItems`. */
export function updateSortedList<Item>(
  sortedItems: readonly Item[],
  { removedItems, addedItems }: ListDiff<Item>,
  compare: Comparator<Item>,
): readonly Item[] {
  if (sortedItems.length === 0) {
    return addedItems;
  }
  const items = sortedItems.slice();
  removedItems.forEach((item) => items.splice(findInsertionIndex(items, item, compare) - 1, 1));
  addedItems.forEach((item) => items.splice(findInsertionIndex(items, item, compare), 0, item));
  return items;
}

/** Filters, then sorts. `compare` must return 0 for no two items, or the order would depend on earlier calls. */
export function createMemoizedSort<Item extends object>(
  compare: Comparator<Item>,
  isIncluded: (item: Item) => boolean = () => true,
): (items: readonly Item[]) => readonly Item[] {
  return memoizeByDiff<Item, readonly Item[]>([], (sortedItems, diff) => {
    const removedItems = diff.removedItems.filter(isIncluded);
    const addedItems = diff.addedItems.filter(isIncluded).sort(compare);
    return updateSortedList(sortedItems, { removedItems, addedItems }, compare);
  });
}

/** The items of a group are unordered, and a group can be empty. */
export function createMemoizedGrouping<Item extends object, Key>(
  getKey: (item: Item) => Key,
): (items: readonly Item[]) => ReadonlyMap<Key, readonly Item[]> {
  return memoizeByDiff<Item, ReadonlyMap<Key, readonly Item[]>>(new Map(), (groups, { removedItems, addedItems }) => {
    const addedItemsByKey = groupByKey(addedItems, getKey);
    const nextGroups = new Map(groups);
    for (const key of [...removedItems.map(getKey), ...addedItemsByKey.keys()]) {
      const keptItems = (groups.get(key) ?? []).filter((item) => !removedItems.includes(item));
      nextGroups.set(key, keptItems.concat(addedItemsByKey.get(key) ?? []));
    }
    return nextGroups;
  });
}
