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
