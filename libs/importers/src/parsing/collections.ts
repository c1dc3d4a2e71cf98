/** Like `Map.groupBy`, which Hermes lacks. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group === undefined) groups.set(key, [item]);
    else group.push(item);
  }
  return groups;
}

/** Yields `items` in arrays of `batchSize`. The last array may be shorter. */
export function* iterateBatches<Item>(items: Iterable<Item>, batchSize: number): Generator<Item[]> {
  let batch: Item[] = [];
  for (const item of items) {
    batch.push(item);
    if (batch.length < batchSize) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Joins the texts that are present with blank lines. Returns null if there are none. */
export function joinParagraphs(...texts: (string | null | undefined)[]): string | null {
  return texts.filter(Boolean).join('\n\n') || null;
}
