import type { z } from 'zod';

import type { Change, Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { createDecimalInputSchema } from '../money';
import { formatMiles } from './format';
import { findMileageYear } from './mileage-rates';
import {
  MAX_MILEAGE_RATE,
  MAX_TRIP_DISTANCE,
  type MileageRate,
  type MileageYear,
  tripSchema,
} from './mileage-records';

/** Rejects a rate that was typed in dollars, such as 0.76. */
const MIN_TYPED_RATE: MileageRate = 10_00;
const RATE_MESSAGE = `Enter cents a mile, from ${MIN_TYPED_RATE / 100} to ${MAX_MILEAGE_RATE / 100}, such as 72.5`;

export const mileageRateInputSchema = createDecimalInputSchema({
  empty: RATE_MESSAGE,
  malformed: RATE_MESSAGE,
  tooManyDecimals: RATE_MESSAGE,
}).refine(
  (rate) => rate >= MIN_TYPED_RATE && rate <= MAX_MILEAGE_RATE,
  RATE_MESSAGE,
);

export const distanceInputSchema = createDecimalInputSchema({
  empty: 'Enter the miles you drove',
  malformed: 'Enter miles as a number, such as 12.5',
  tooManyDecimals: 'Use at most 2 decimals, as in 12.25',
})
  .refine((distance) => distance > 0, 'Enter more than 0 miles')
  .refine(
    (distance) => distance <= MAX_TRIP_DISTANCE,
    `Enter up to ${formatMiles(MAX_TRIP_DISTANCE)}`,
  );

export const tripInputSchema = tripSchema
  .pick({ id: true, date: true, purpose: true })
  .extend({ distance: distanceInputSchema });

export type TripInput = z.output<typeof tripInputSchema>;

/** Creates the trip with `input.id`, or updates it if it exists. */
export function saveTrip(_ledger: Ledger, input: TripInput): Change {
  return { put: [{ type: 'trip', ...input }] };
}

export function deleteTrip(_ledger: Ledger, id: string): Change {
  return { remove: [{ type: 'trip', id }] };
}

/** Logs the latest trip again, dated today. */
export const repeatLastTrip: Rule<undefined> = (
  ledger,
  _,
  { today, createId },
) => {
  const lastTrip = ledger.trips.at(-1);
  if (!lastTrip) return {};
  const { distance, purpose } = lastTrip;
  return saveTrip(ledger, { id: createId(), date: today, distance, purpose });
};

type MileageYearInput = Pick<MileageYear, 'taxYear'> &
  Partial<Pick<MileageYear, 'method' | 'customRate'>>;

export function updateMileageYear(
  ledger: Ledger,
  input: MileageYearInput,
): Change {
  return {
    put: [
      {
        type: 'mileageYear',
        id: `mileage-year:${input.taxYear}`,
        method: null,
        customRate: null,
        ...findMileageYear(ledger, input.taxYear),
        ...input,
      },
    ],
  };
}
