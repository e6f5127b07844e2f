import { memoizeByReference } from '../collections';
import { getInvoiceIncomeId } from '../invoices/invoice-import';
import type { Ledger } from '../ledger/ledger';
import { getTransferRowDate } from '../statements/review/processor-transfers';
import {
  isReceivedIncome,
  type Transaction,
} from '../transactions/transaction';
import { listEffectiveCloses } from './closes';
import type { PeriodClose } from './goal-records';

const getClosedIncomeIds = memoizeByReference(
  (closes: readonly PeriodClose[]): ReadonlySet<string> =>
    new Set(listEffectiveCloses(closes).flatMap(({ incomeIds }) => incomeIds)),
);

/** Indexes the invoices and processor files that replaced a payout after its close. */
const indexReplacements = memoizeByReference((ledger: Ledger) => {
  const closedIds = getClosedIncomeIds(ledger.periodCloses);
  const recordIds = new Set(
    ledger.importLinks
      .filter(({ row }) => closedIds.has(row.id))
      .flatMap((link) => link.recordIds),
  );
  const latestPayoutByImport = new Map(
    ledger.processorTransfers
      .filter(({ id }) => recordIds.has(id))
      .map((transfer) => [transfer.importId, getTransferRowDate(transfer)]),
  );
  return { recordIds, latestPayoutByImport };
});

/** True for received income that no close has used, as itself, a merged invoice or a payout. */
export function isUnclosedIncome(ledger: Ledger, income: Transaction): boolean {
  const { id, date, externalInvoiceId, statementOrigin } = income;
  const closedIds = getClosedIncomeIds(ledger.periodCloses);
  if (!isReceivedIncome(income) || closedIds.has(id)) return false;
  if (
    externalInvoiceId &&
    closedIds.has(getInvoiceIncomeId({ externalInvoiceId }))
  )
    return false;

  const { recordIds, latestPayoutByImport } = indexReplacements(ledger);
  const payoutDate =
    statementOrigin && latestPayoutByImport.get(statementOrigin.importId);
  return !recordIds.has(id) && (!payoutDate || date > payoutDate);
}
