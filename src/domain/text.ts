/** Lower-cases `text` and removes its accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Folds `text` and removes separators, so that "AB-123-CD" equals "ab 123 cd". */
export function compactText(text: string): string {
  return foldText(text).replace(/[\s.'’*-]/g, '');
}

/** Sorts on keys that are folded once: a collator call per comparison is slow on Hermes. */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: foldText(getName(item)) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ item }) => item);
}
