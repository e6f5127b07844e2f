import type { KeyValueStore } from '@ebbwise/mobile/src/ports';
import { createStore, delMany, getMany, keys, set } from 'idb-keyval';

/** Stands in for AsyncStorage, which in a browser is localStorage and holds about 5 MB. */
export function createIndexedDbStore(databaseName: string): KeyValueStore {
  const store = createStore(databaseName, 'values');
  return {
    listKeys: () => keys<string>(store),
    getMany: async (requestedKeys) =>
      (await getMany<string | undefined>([...requestedKeys], store)).map(
        (value) => value ?? null,
      ),
    set: (key, value) => set(key, value, store),
    removeMany: (removedKeys) => delMany([...removedKeys], store),
  };
}
