import { dequal } from 'dequal/lite';

export function isDeepEqual(left: unknown, right: unknown): boolean {
  return dequal(left, right);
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
