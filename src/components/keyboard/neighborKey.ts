/** Returns the nearest key after `rowKey` in `previousKeys` that `currentKeys` still has, or else the nearest before. */
export function findNeighborKey(
  rowKey: string,
  previousKeys: readonly string[],
  currentKeys: readonly string[],
): string | undefined {
  const index = previousKeys.indexOf(rowKey);
  const currentKeySet = new Set(currentKeys);
  const isCurrent = (key: string): boolean => currentKeySet.has(key);
  return previousKeys.slice(index + 1).find(isCurrent) ?? previousKeys.slice(0, index).findLast(isCurrent);
}
