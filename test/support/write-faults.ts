/** What a rejected write leaves in its key. */
export const FAULTS = {
  lost: () => null,
  torn: (value) => value.slice(0, value.length / 2),
  landed: (value) => value,
};

/**
 * Rejects the write at `faultIndex` of a MemoryStore, and after a crash every
 * later write and removal too. Returns a function that restores the store.
 */
export function injectWriteFault(store, { faultIndex, fault, isCrash }) {
  const { set, removeMany } = store;
  let writeCount = 0;
  const assertRunning = () => {
    if (isCrash && writeCount > faultIndex)
      throw new Error('Process has exited');
  };

  store.set = async (key, value) => {
    assertRunning();
    if (writeCount++ !== faultIndex) return set.call(store, key, value);
    const storedValue = FAULTS[fault](value);
    if (storedValue !== null) store.values.set(key, storedValue);
    throw new Error('Injected write fault');
  };
  store.removeMany = async (keys) => {
    assertRunning();
    await removeMany.call(store, keys);
  };
  return () => Object.assign(store, { set, removeMany });
}
