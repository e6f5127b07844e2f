import { z } from 'zod';

import { calendarDateSchema } from '../dates';
import { PROCESSOR_IDS } from './processors';

/** What an imported transaction keeps of its row, for undo and for later imports. */
export const statementOriginSchema = z.object({
  importId: z.string(),
  /** A digest of the account number, if the file has one. */
  accountKey: z.string().nullable(),
  alternateDate: calendarDateSchema.nullable(),
  /** Set on a bank's row that a processor's file or an invoice can supersede. */
  processor: z.enum(PROCESSOR_IDS).nullable(),
  /** True if the user rejected the row's match, so that nothing merges it later. */
  isSeparate: z.boolean(),
});
