import { memoize } from 'es-toolkit/function';

import type { CalendarDate } from '../dates';

/**
 * Caches `compute` per argument identity. Ledger tables are immutable, so an
 * index over one stays valid until the table is replaced.
 */
export function memoizeByReference<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
}

/** Caches `query` per identity of its first argument, and per date. */
export function memoizeByDate<Key extends object, Value>(
  query: (key: Key, date: CalendarDate) => Value,
): (key: Key, date: CalendarDate) => Value {
  const getDateQuery = memoizeByReference((key: Key) =>
    memoize((date: CalendarDate) => query(key, date)),
  );
  return (key, date) => getDateQuery(key)(date);
}

/**
 * Caches `compute` for as long as its argument holds the same items in the same
 * order, even in a new array. It keeps one result per first item.
 */
export function memoizeByItems<Item extends object, Value>(
  compute: (items: readonly Item[]) => Value,
): (items: readonly Item[]) => Value {
  const cache = new WeakMap<Item, { items: readonly Item[]; value: Value }>();
  return (items) => {
    const [firstItem] = items;
    if (!firstItem) return compute(items);
    const entry = cache.get(firstItem);
    if (entry && hasSameItems(entry.items, items)) return entry.value;
    const value = compute(items);
    cache.set(firstItem, { items, value });
    return value;
  };
}

function hasSameItems(a: readonly object[], b: readonly object[]): boolean {
  if (a.length !== b.length) return false;
  for (let index = 0; index < a.length; index++) {
    // Unlike ===, this does not load an object to find it equal to itself.
    if (!Object.is(a[index], b[index])) return false;
  }
  return true;
}
