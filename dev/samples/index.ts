import type { CalendarDate, StoredRecord } from '@ebbwise/core';

import { buildSample } from './build-sample';
import { generateDecade, generateYear } from './generate-transactions';
import { designer, driver, employee } from './personas';
import { createRandom } from './random';
import type { SampleName } from './sample-names';
import { addSampleTrips } from './sample-trips';

const PERSONAS = { designer, driver, employee };

interface SampleOptions {
  today: CalendarDate;
  seed?: number;
  /** The number of transactions in the `large` sample, not counting bill payments. */
  size?: number;
}

export function createSampleRecords(
  name: SampleName,
  { today, seed = 1, size = 5000 }: SampleOptions,
): StoredRecord[] {
  const random = createRandom(seed);
  const builder =
    name === 'large'
      ? buildSample(designer, generateDecade(size, today, random), {
          today,
          yearCount: 10,
        })
      : buildSample(
          PERSONAS[name],
          generateYear(PERSONAS[name], today, random),
          { today, yearCount: 1 },
        );
  addSampleTrips(builder, name, random);
  return [...builder.records.values()];
}
