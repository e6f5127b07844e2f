import { removeObsoletePayments } from '../bills/obsolete-payments';
import { payAutopayBills } from '../bills/occurrence-rules';
import { closeEndedPeriods } from '../goals/close-rules';
import { rollBackReopenedCloses } from '../goals/reopened-periods';
import { mergeInvoiceDeposits } from '../invoices/invoice-review';
import type { Rule } from '../ledger/change';
import { reconcileInvoicePayouts } from '../statements/review/invoice-payouts';
import { rollBackPrematureRecords } from './clock-correction';
import { throttleRewrites } from './rewrite-throttle';

/**
 * Run in this order at launch, and after each change of the ledger or the date.
 * Each must return an empty change once it has caught up, or it would loop.
 */
export const AUTOMATIC_RULES: readonly Rule<undefined>[] = [
  rollBackPrematureRecords,
  removeObsoletePayments,
  throttleRewrites(payAutopayBills),
  mergeInvoiceDeposits,
  reconcileInvoicePayouts,
  rollBackReopenedCloses,
  throttleRewrites(closeEndedPeriods),
];
