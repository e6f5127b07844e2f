export type * from './generated/types.gen';
export * from './generated/zod.gen';

/** The `maxItems` of `RecordBatch`. */
export const MAX_BATCH_RECORDS = 500;
