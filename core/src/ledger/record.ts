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
  /** True if the user did not reject this record, so a rule may write it again. */
  isRollback: z.boolean().optional(),
});

/** Replaces a deleted record, so that the deletion reaches other devices. */
export type Tombstone = z.infer<typeof tombstoneSchema>;

export function isTombstone(record: StoredRecord): record is Tombstone {
  return 'deletedOn' in record;
}

/** Returns the tombstone of `id`, unless a rollback wrote it. */
export function findUserDeletion(
  tombstones: ReadonlyMap<string, Tombstone>,
  id: string,
): Tombstone | undefined {
  const tombstone = tombstones.get(id);
  return tombstone?.isRollback ? undefined : tombstone;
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
