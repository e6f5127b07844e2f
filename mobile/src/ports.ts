import type { Timestamp } from '@ebbwise/core';

export interface Clock {
  now: () => Timestamp;
}

/** Only a write to a single key is assumed to be atomic. */
export interface KeyValueStore {
  listKeys: () => Promise<readonly string[]>;
  /** Resolves to the values in the order of `keys`, with null for a missing key. */
  getMany: (keys: readonly string[]) => Promise<(string | null)[]>;
  set: (key: string, value: string) => Promise<void>;
  removeMany: (keys: readonly string[]) => Promise<void>;
}

/** Everything that an entry point hands to the app. */
export interface Services {
  clock: Clock;
  createId: () => string;
  keyValueStore: KeyValueStore;
  /** Resolves once Skia can be imported. */
  loadSkia: () => Promise<void>;
}
