import { z } from 'zod';

import { calendarDateSchema, dayOfMonthSchema } from '../dates';
import { createRecordSchema } from '../ledger/record';
import { createTextSchema } from '../ledger/text-schema';
import { positiveCentsSchema } from '../money';
import { classificationSchema } from '../transactions/classification';

const MAX_BILL_NAME_LENGTH = 60;

export const recurrenceSchema = z.enum([
  'weekly',
  'biweekly',
  'monthly',
  'quarterly',
  'yearly',
  'once',
]);

export type Recurrence = z.infer<typeof recurrenceSchema>;

/** What a bill costs and when it is due, from `firstCycle` until the next terms begin. */
export const billTermsSchema = z.object({
  firstCycle: z.int().nonnegative(),
  firstDue: calendarDateSchema,
  dueDay: dayOfMonthSchema,
  recurrence: recurrenceSchema,
  amount: positiveCentsSchema,
  isActive: z.boolean(),
  isAutopay: z.boolean(),
});

export type BillTerms = z.infer<typeof billTermsSchema>;

export const billSchema = createRecordSchema('bill', {
  name: createTextSchema('name', MAX_BILL_NAME_LENGTH).min(1, 'Enter a name'),
  ...classificationSchema.shape,
  /** Ascending by `firstCycle`. An edit appends, so that past periods keep their figures. */
  terms: z.array(billTermsSchema).min(1),
  /** When the latest pause began. */
  pausedOn: calendarDateSchema.optional(),
});

export type Bill = z.infer<typeof billSchema>;

/**
 * Identifies an occurrence. Cycles count up from 0 and survive a change of due
 * date, so a payment stays attached when its bill is rescheduled.
 */
export interface OccurrenceKey {
  billId: string;
  cycle: number;
}

export function getOccurrenceId({ billId, cycle }: OccurrenceKey): string {
  return `occurrence:${billId}:${cycle}`;
}

/** Stored only for an occurrence that the user skipped, moved or repriced. */
export const occurrenceOverrideSchema = createRecordSchema(
  'occurrenceOverride',
  {
    billId: z.string(),
    cycle: z.int().nonnegative(),
    isSkipped: z.boolean(),
    dueDate: calendarDateSchema.nullable(),
    amount: positiveCentsSchema.nullable(),
  },
);

export type OccurrenceOverride = z.infer<typeof occurrenceOverrideSchema>;
