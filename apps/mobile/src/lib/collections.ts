/** Groups `items` in order of first occurrence. Hermes may lack `Map.groupBy`. */
export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function omitKey<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  const copy = { ...record };
  delete copy[key];
  return copy;
}
