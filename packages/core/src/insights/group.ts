/** Groups in order of first appearance. Items whose key is null are left out. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key | null,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (let index = 0, { length } = items; index < length; index++) {
    const item = items[index]!;
    const key = keyOf(item);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The groups that have items, in the order of `keys`. */
export function orderedGroups<Item, Key>(
  items: readonly Item[],
  keys: readonly Key[],
  keyOf: (item: Item) => Key | null,
): [Key, Item[]][] {
  return [...groupBy(items, keyOf)].sort(([a], [b]) => keys.indexOf(a) - keys.indexOf(b));
}
