import { z } from 'zod';

import { calendarDateSchema } from '../dates';
import { createRecordSchema } from '../ledger/record';
import { createTextSchema } from '../ledger/text-schema';

/** An integer number of hundredths of a mile. */
export type Distance = number;

/** An integer number of hundredths of a cent per mile: 7250 is 72.5¢. */
export type MileageRate = number;

export const MAX_TRIP_DISTANCE: Distance = 99_999_00;
export const MAX_MILEAGE_RATE: MileageRate = 200_00;
const MAX_PURPOSE_LENGTH = 200;

export const tripSchema = createRecordSchema('trip', {
  date: calendarDateSchema,
  distance: z.int().positive().max(MAX_TRIP_DISTANCE),
  purpose: createTextSchema('purpose', MAX_PURPOSE_LENGTH).min(
    1,
    'Say what the trip was for',
  ),
});

export type Trip = z.infer<typeof tripSchema>;

const vehicleMethodSchema = z.enum(['standard', 'actual']);

export type VehicleMethod = z.infer<typeof vehicleMethodSchema>;

export const VEHICLE_METHOD_LABELS: Record<VehicleMethod, string> = {
  standard: 'Standard mileage',
  actual: 'Actual car costs',
};

export const VEHICLE_METHODS = vehicleMethodSchema.options;

/** The user's choices for one tax year. */
export const mileageYearSchema = createRecordSchema('mileageYear', {
  taxYear: z.int(),
  /** Null selects the method with the larger deduction. */
  method: vehicleMethodSchema.nullable(),
  /** Replaces the built-in rates for the whole year. */
  customRate: z.int().positive().max(MAX_MILEAGE_RATE).nullable(),
});

export type MileageYear = z.infer<typeof mileageYearSchema>;
