import { sliceByDate } from '../../collections';
import { addDays } from '../../dates';
import { type Change, type Draft, mergeChanges } from '../../ledger/change';
import type { Ledger } from '../../ledger/ledger';
import { applyRate, type Cents, sumAmounts } from '../../money';
import { listIncomes, listInvoiceIncomes } from '../../transactions/incomes';
import {
  createTransactionDraft,
  type Transaction,
} from '../../transactions/transaction';
import { createLink, getFeeId, STATEMENT_POSTED_AT } from '../import-records';
import { getFeeNote } from './entries';
import { getPostingRange } from './imported-rows';
import { type BankRow, toBankRow } from './processor-transfers';

const PAYOUT_DELAY_DAYS = 10;
const MAX_FEE_RATE = 5_00;
const MAX_FIXED_FEE: Cents = 50;

/** Returns consecutive `invoices` whose total, less a plausible fee, is `payout`. */
function findPaidOutInvoices(invoices: readonly Transaction[], payout: Cents) {
  for (let start = 0; start < invoices.length; start++) {
    let gross = 0;
    let end = start;
    while (gross < payout && end < invoices.length) {
      gross += invoices[end++]?.amount ?? 0;
    }
    const maxFee =
      applyRate(gross, MAX_FEE_RATE) + MAX_FIXED_FEE * (end - start);
    if (gross >= payout && gross - payout <= maxFee) {
      return invoices.slice(start, end);
    }
  }
  return undefined;
}

/** Returns, by row id, the invoices that each processor payout in `bankRows` pays out. */
export function allocateInvoices(
  { transactions, importLinks }: Ledger,
  bankRows: readonly BankRow[],
  matchedIds: readonly string[] = [],
): Map<string, Transaction[]> {
  const allocations = new Map<string, Transaction[]>();
  const payouts = bankRows.filter(
    ({ processor, amount }) => processor && amount > 0,
  );
  const invoices = listInvoiceIncomes(transactions).filter(
    // One that was merged with a row has already reached an account.
    ({ isExpected, statementOrigin }) => !isExpected && !statementOrigin,
  );
  if (payouts.length === 0 || invoices.length === 0) return allocations;

  const claimedIds = new Set([
    ...matchedIds,
    ...importLinks.flatMap(({ recordIds }) => recordIds),
  ]);
  for (const { id, date, amount } of payouts) {
    // An invoice is sometimes marked paid after its payout has arrived.
    const range = {
      start: addDays(date, -PAYOUT_DELAY_DAYS),
      end: getPostingRange(date).end,
    };
    const paidOutInvoices = findPaidOutInvoices(
      sliceByDate(invoices, range).filter((item) => !claimedIds.has(item.id)),
      amount,
    );
    if (!paidOutInvoices) continue;
    for (const invoice of paidOutInvoices) claimedIds.add(invoice.id);
    allocations.set(id, paidOutInvoices);
  }
  return allocations;
}

/** Returns the expense for what the processor kept of `grossAmount`, if it kept any. */
export function createPayoutFees(
  { id, date, amount, statementOrigin }: Draft<Transaction>,
  grossAmount: Cents,
): Draft<Transaction>[] {
  if (grossAmount <= amount || !statementOrigin) return [];
  const fee = createTransactionDraft({
    id: getFeeId(id),
    kind: 'expense',
    amount: grossAmount - amount,
    date,
    tag: 'business',
    categoryId: 'other',
    note: getFeeNote(statementOrigin.processor),
    source: 'statement',
    postedAt: STATEMENT_POSTED_AT,
    statementOrigin: { ...statementOrigin, processor: null },
  });
  return [fee];
}

/** Replaces each imported payout with its fee once its invoice has arrived. */
export function reconcileInvoicePayouts(ledger: Ledger): Change {
  if (listInvoiceIncomes(ledger.transactions).length === 0) return {};
  const payouts = listIncomes(ledger.transactions).filter(
    ({ source, statementOrigin }) =>
      source === 'statement' && statementOrigin?.processor,
  );
  const allocations = allocateInvoices(ledger, payouts.map(toBankRow));
  const changes = payouts.map((payout): Change => {
    const invoices = allocations.get(payout.id);
    if (!invoices) return {};
    const invoiceIds = invoices.map(({ id }) => id);
    return {
      put: [
        createLink(payout, invoiceIds),
        ...createPayoutFees(payout, sumAmounts(invoices)),
      ],
      remove: [payout],
    };
  });
  return { ...mergeChanges(changes), isAutomatic: true };
}
