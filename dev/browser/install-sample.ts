import { toCalendarDate } from '@ebbwise/core';
import { RecordStorage } from '@ebbwise/mobile/src/lib/storage';

import { devOptions, shouldRegenerateSample } from './options';
import { browserServices } from './services';

/** Writes the sample that the address names, if any, into that sample's database. */
export async function installRequestedSample(): Promise<void> {
  const { sample, size, seed } = devOptions;
  if (!sample || !shouldRegenerateSample) return;

  const { clock, keyValueStore } = browserServices;
  const { createSampleRecords } = await import('../samples');
  await keyValueStore.removeMany(await keyValueStore.listKeys());
  const storage = await RecordStorage.open(keyValueStore);
  await storage.write(
    createSampleRecords(sample, {
      today: toCalendarDate(clock.now()),
      size,
      seed,
    }),
  );
}
