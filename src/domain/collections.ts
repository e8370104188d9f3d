function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares JSON values only. Without a JIT, general-purpose libraries take twice as long. */
export function isDeepEqual(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (!isContainer(left) || !isContainer(right)) return false;
  let keyCount = 0;
  for (const key in left) {
    const leftValue = left[key];
    const rightValue = right[key];
    if (leftValue !== rightValue && !isDeepEqual(leftValue, rightValue)) return false;
    if (rightValue !== undefined) keyCount += 1;
  }
  return keyCount === Object.keys(right).length && Array.isArray(left) === Array.isArray(right);
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns `items`, with the previous object in place of each unchanged one, for memoized rows. */
export function reuseUnchanged<Item extends { id: string }>(
  previousItems: readonly Item[],
  items: readonly Item[],
): Item[] {
  const previousById = indexById(previousItems);
  return items.map((item) => {
    const previous = previousById.get(item.id);
    return previous && isDeepEqual(previous, item) ? previous : item;
  });
}
