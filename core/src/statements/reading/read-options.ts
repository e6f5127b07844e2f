import { z } from 'zod';

export const ASSIGNABLE_FIELDS = [
  'date',
  'description',
  'amount',
  'debit',
  'credit',
  'type',
] as const;

export type AssignableField = (typeof ASSIGNABLE_FIELDS)[number];

export const readOptionsSchema = z
  .object({
    /** The zero-based column index of each field. */
    columns: z.partialRecord(z.enum(ASSIGNABLE_FIELDS), z.int().nonnegative()),
    dateOrder: z.enum(['monthFirst', 'dayFirst']),
    /** What a positive number in a signed amount column means. */
    positiveDirection: z.enum(['in', 'out']),
  })
  .partial();

/** Each option replaces what the reader would infer. */
export type ReadOptions = z.infer<typeof readOptionsSchema>;

export type ColumnAssignment = NonNullable<ReadOptions['columns']>;
export type DateOrder = NonNullable<ReadOptions['dateOrder']>;
export type Direction = NonNullable<ReadOptions['positiveDirection']>;

export function isAssignmentComplete(columns: ColumnAssignment): boolean {
  const { date, amount, debit, credit } = columns;
  return date !== undefined && (amount ?? debit ?? credit) !== undefined;
}
