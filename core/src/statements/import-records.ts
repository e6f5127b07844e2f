import { z } from 'zod';

import { calendarDateSchema } from '../dates';
import type { Draft } from '../ledger/change';
import { createRecordSchema } from '../ledger/record';
import { centsSchema } from '../money';
import { classificationSchema } from '../transactions/classification';
import {
  type Transaction,
  transactionSchema,
} from '../transactions/transaction';
import { PROCESSOR_IDS } from './processors';
import { readOptionsSchema } from './reading/read-options';

/** One confirmed import. Its rows point to it, so its size does not grow with theirs. */
export const statementImportSchema = createRecordSchema('statementImport', {
  fileName: z.string(),
  date: calendarDateSchema,
  layoutKey: z.string(),
  /** The dates of the file's first and last rows. */
  range: z.object({ start: calendarDateSchema, end: calendarDateSchema }),
  /** The imports that already held some of the file's rows. */
  overlappedImportIds: z.array(z.string()),
  rowCount: z.int().nonnegative(),
  billIds: z.array(z.string()),
});

/** Stands for a row that has no transaction of its own, because other records count it. */
export const importLinkSchema = createRecordSchema('importLink', {
  /** The transaction that the row becomes if the import of those records is undone. */
  row: transactionSchema.omit({ createdAt: true, updatedAt: true }),
  recordIds: z.array(z.string()),
  /** What the row overwrote in the transaction that it matched. */
  previousValues: transactionSchema
    .pick({ amount: true, date: true, isExpected: true, postedAt: true })
    .nullable(),
});

export type ImportLink = z.infer<typeof importLinkSchema>;

/** Precedes any balance check of the same day, whose cash already includes the row. */
export const STATEMENT_POSTED_AT = 0;

export function getFeeId(rowId: string): string {
  return `${rowId}:fee`;
}

export function getTaxPaymentId(rowId: string): string {
  return `${rowId}:tax`;
}

export function createLink(
  row: Draft<Transaction>,
  recordIds: string[],
  previousValues: ImportLink['previousValues'] = null,
): Draft<ImportLink> {
  const id = `link:${row.id}`;
  return { type: 'importLink', id, row, recordIds, previousValues };
}

/** Money that a processor's file has counted, and that a bank's file will show again. */
export const processorTransferSchema = createRecordSchema('processorTransfer', {
  importId: z.string(),
  processor: z.enum(PROCESSOR_IDS),
  /** The first and last day on which the bank can show it. */
  date: calendarDateSchema,
  endDate: calendarDateSchema,
  /** Signed as the bank shows it: a payout is positive. */
  amount: centsSchema,
  /** True for earnings with no payout row, which can arrive in several parts. */
  isDivisible: z.boolean(),
});

export type ProcessorTransfer = z.infer<typeof processorTransferSchema>;

const groupChoiceSchema = classificationSchema.extend({
  treatment: z.enum(['income', 'expense', 'refund', 'taxPayment', 'exclude']),
});

export type GroupChoice = z.infer<typeof groupChoiceSchema>;
export type Treatment = GroupChoice['treatment'];

/** The user's last choice for a payee group. Its id is the group's. */
export const payeeChoiceSchema = createRecordSchema('payeeChoice', {
  choice: groupChoiceSchema,
});

/** The user's last answers for files with the same columns. */
export const statementLayoutSchema = createRecordSchema('statementLayout', {
  layoutKey: z.string(),
  options: readOptionsSchema,
});
