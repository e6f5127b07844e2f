import type { z } from 'zod';

import { balanceCheckSchema } from '../balance/balance-check';
import { billSchema, occurrenceOverrideSchema } from '../bills/bill';
import {
  goalSchema,
  goalTransferSchema,
  periodCloseSchema,
} from '../goals/goal-records';
import { invoiceReviewSchema } from '../invoices/invoice-review-record';
import { mileageYearSchema, tripSchema } from '../mileage/mileage-records';
import { settingEntrySchema } from '../settings/settings';
import {
  importLinkSchema,
  payeeChoiceSchema,
  processorTransferSchema,
  statementImportSchema,
  statementLayoutSchema,
} from '../statements/import-records';
import {
  quarterWaiverSchema,
  reserveAdjustmentSchema,
  taxPaymentSchema,
  taxSettlementSchema,
} from '../tax/tax-records';
import { taxProfileRecordSchema } from '../tax-estimate/tax-profile';
import { transactionSchema } from '../transactions/transaction';

/** One table per record type. An entry here is all that a new type needs. */
export const TABLE_SCHEMAS = {
  balanceChecks: balanceCheckSchema,
  bills: billSchema,
  goals: goalSchema,
  goalTransfers: goalTransferSchema,
  importLinks: importLinkSchema,
  invoiceReviews: invoiceReviewSchema,
  mileageYears: mileageYearSchema,
  occurrenceOverrides: occurrenceOverrideSchema,
  payeeChoices: payeeChoiceSchema,
  processorTransfers: processorTransferSchema,
  periodCloses: periodCloseSchema,
  quarterWaivers: quarterWaiverSchema,
  reserveAdjustments: reserveAdjustmentSchema,
  settingEntries: settingEntrySchema,
  statementImports: statementImportSchema,
  statementLayouts: statementLayoutSchema,
  taxPayments: taxPaymentSchema,
  taxProfiles: taxProfileRecordSchema,
  taxSettlements: taxSettlementSchema,
  transactions: transactionSchema,
  trips: tripSchema,
};

export type TableName = keyof typeof TABLE_SCHEMAS;

export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

/** Each table is sorted by `date` where it has one, then by `createdAt`. */
export type Tables = {
  readonly [Name in TableName]: readonly z.infer<
    (typeof TABLE_SCHEMAS)[Name]
  >[];
};

export type LedgerRecord = Tables[TableName][number];
