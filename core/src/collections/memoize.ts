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
