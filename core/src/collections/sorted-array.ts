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
): number {
  let low = 0;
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
  const merged: Item[] = [];
  let index = 0;
  for (const insertion of insertions) {
    const insertionIndex = findPartitionIndex(
      items,
      (item) => compare(item, insertion) <= 0,
    );
    while (index < insertionIndex) merged.push(items[index++] as Item);
    merged.push(insertion);
  }
  return merged.concat(items.slice(index));
}
