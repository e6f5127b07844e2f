import { randomUUID } from 'expo-crypto';

import type { Services } from '../src/ports';
import { asyncStorageStore } from './async-storage-store';

export const deviceServices: Services = {
  clock: { now: Date.now },
  createId: randomUUID,
  keyValueStore: asyncStorageStore,
  // Skia is linked into the native binary.
  loadSkia: () => Promise.resolve(),
};
