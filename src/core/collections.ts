/** Compares by UTF-16 code unit, which gives the same order in every locale and JavaScript engine. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Equivalent to `Map.groupBy`, which Hermes does not implement. */
export function groupByKey<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  items.forEach((item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
}

/** Equivalent to `arrays.flat()`, which is many times slower on long arrays. */
export function concatArrays<Item>(arrays: readonly (readonly Item[])[]): Item[] {
  return new Array<Item>().concat(...arrays);
}

export function hasEqualItems<Item>(left: readonly Item[], right: readonly Item[]): boolean {
  return left.length === right.length && left.every((item, index) => Object.is(item, right[index]));
}

export function hasEqualEntries<Key, Value>(left: ReadonlyMap<Key, Value>, right: ReadonlyMap<Key, Value>): boolean {
  return left.size === right.size && [...left].every(([key, value]) => right.get(key) === value);
}
