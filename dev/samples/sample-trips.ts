import {
  addDays,
  type Distance,
  mergeChanges,
  saveTrip,
  type TripInput,
} from '@ebbwise/core';

import type { LedgerBuilder } from './ledger-builder';
import type { Random } from './random';
import type { SampleName } from './sample-names';

interface TripPattern {
  purposes: string[];
  gapDays: [number, number];
  distance: [Distance, Distance];
}

const TRIP_PATTERNS: Partial<Record<SampleName, TripPattern>> = {
  designer: {
    purposes: ['Client workshop', 'Press check at the printer', 'Photo shoot'],
    gapDays: [8, 20],
    distance: [8_00, 64_00],
  },
  driver: {
    purposes: ['Rideshare shift', 'Delivery shift', 'Airport runs'],
    gapDays: [1, 2],
    distance: [70_00, 170_00],
  },
};

/** Logs the past year of trips, for a sample whose persona drives for work. */
export function addSampleTrips(
  builder: LedgerBuilder,
  name: SampleName,
  random: Random,
): void {
  const pattern = TRIP_PATTERNS[name];
  if (!pattern) return;

  const trips: TripInput[] = [];
  for (
    let daysAgo = 1;
    daysAgo <= 365;
    daysAgo += random.getInteger(...pattern.gapDays)
  ) {
    trips.push({
      id: builder.createId(),
      date: addDays(builder.today, -daysAgo),
      distance: Math.round(random.getInteger(...pattern.distance) / 10) * 10,
      purpose: random.pickItem(pattern.purposes),
    });
  }
  builder.commit(
    (ledger) => mergeChanges(trips.map((trip) => saveTrip(ledger, trip))),
    undefined,
  );
}
