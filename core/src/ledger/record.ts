import { z } from 'zod';

import { calendarDateSchema } from '../dates';

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const timestampSchema = z.int();

export const storedRecordSchema = z.object({
  type: z.string().min(1),
  /** Unique across all record types. */
  id: z.string().min(1),
  updatedAt: timestampSchema,
});

/** Any record or tombstone, including types that only a later version knows. */
export type StoredRecord = z.infer<typeof storedRecordSchema>;

export const tombstoneSchema = storedRecordSchema.extend({
  deletedOn: calendarDateSchema,
  /** Set by undoing an import and by a restore: the record may be written again. */
  isRollback: z.boolean().optional(),
});

/** Replaces a deleted record, so that the deletion reaches other devices. */
export type Tombstone = z.infer<typeof tombstoneSchema>;

export function isTombstone(record: StoredRecord): record is Tombstone {
  return 'deletedOn' in record;
}

export function createRecordSchema<
  Type extends string,
  Shape extends z.ZodRawShape,
>(type: Type, shape: Shape) {
  return z.object({
    ...storedRecordSchema.shape,
    type: z.literal(type),
    createdAt: timestampSchema,
    ...shape,
  });
}
