import type { CalendarDate, DateRange } from '../dates';

/** Compares by code unit, so every device sorts alike regardless of locale. */
export function compareStrings(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/**
 * Binary search: returns the index of the first item that fails `predicate`.
 * All items that pass must precede all items that fail.
 */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
  fromIndex = 0,
): number {
  let low = fromIndex;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(items[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `items` must be sorted by date. An omitted end of `range` is unbounded. */
export function sliceByDate<Item extends { date: CalendarDate }>(
  items: readonly Item[],
  { start, end }: Partial<DateRange>,
): Item[] {
  return items.slice(
    start ? findPartitionIndex(items, ({ date }) => date < start) : 0,
    end ? findPartitionIndex(items, ({ date }) => date <= end) : items.length,
  );
}

/** Merges two sorted arrays in O(m log n) comparisons, for m `insertions`. */
export function mergeSorted<Item>(
  items: readonly Item[],
  insertions: readonly Item[],
  compare: (a: Item, b: Item) => number,
): Item[] {
  const positions = insertions.map((insertion) =>
    findPartitionIndex(items, (item) => compare(item, insertion) <= 0),
  );
  const merged = items.slice(0, positions[0]);
  for (const [index, insertion] of insertions.entries()) {
    merged.push(insertion);
    for (const item of items.slice(positions[index], positions[index + 1]))
      merged.push(item);
  }
  return merged;
}

/** Groups `items`, which must be sorted by `getKey`, without visiting each one. */
export function groupSorted<Item, Key extends string | number>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  let start = 0;
  while (start < items.length) {
    const key = getKey(items[start] as Item);
    const end = findPartitionIndex(
      items,
      (item) => getKey(item) === key,
      start + 1,
    );
    groups.set(key, items.slice(start, end));
    start = end;
  }
  return groups;
}
