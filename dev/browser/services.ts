import type { Services } from '@ebbwise/mobile/src/ports';

import { createShiftedClock } from './clock';
import { browserFiles } from './files';
import { createIndexedDbStore } from './indexed-db-store';
import { loadSkia } from './load-skia';
import { devOptions } from './options';

/** Each sample has its own database, so loading one never touches the user's ledger. */
export const databaseName = `ebbwise-${devOptions.sample ?? 'own'}`;

export const browserServices: Services = {
  clock: createShiftedClock(devOptions.today),
  createId: () => crypto.randomUUID(),
  files: browserFiles,
  keyValueStore: createIndexedDbStore(databaseName),
  loadSkia,
};
