import { minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { sliceByDate } from '../collections';
import { addDays, countDaysBetween } from '../dates';
import type { Change } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import {
  createTransactionDraft,
  type Transaction,
} from '../transactions/transaction';

const MATCH_WINDOW_DAYS = 5;

/** Clients pay weeks early or late, and an expected income's date is only a guess. */
const EXPECTED_MATCH_WINDOW_DAYS = 30;

/** An imported income, and another that may be the same payment. */
export interface InvoiceMatch {
  imported: Transaction;
  existing: Transaction;
}

/** The imported incomes that the user has not seen yet. */
export interface InvoiceInbox {
  matches: InvoiceMatch[];
  unmatched: Transaction[];
  unmatchedAmount: Cents;
  unmatchedReserve: Cents;
}

function findMatchingIncome(
  { transactions }: Ledger,
  imported: Transaction,
): Transaction | undefined {
  const getDistance = ({ date }: Transaction) =>
    Math.abs(countDaysBetween(date, imported.date));
  const candidates = sliceByDate(transactions, {
    start: addDays(imported.date, -EXPECTED_MATCH_WINDOW_DAYS),
    end: addDays(imported.date, EXPECTED_MATCH_WINDOW_DAYS),
  }).filter(
    (income) =>
      income.kind === 'income' &&
      income.amount === imported.amount &&
      income.externalInvoiceId === null &&
      // Statement import reconciles a payment processor's rows with invoices itself.
      !income.statementOrigin?.processor &&
      (income.isExpected || getDistance(income) <= MATCH_WINDOW_DAYS),
  );
  return minBy(candidates, getDistance);
}

export function getInvoiceInbox(ledger: Ledger): InvoiceInbox {
  const reviewedIds = new Set(
    ledger.invoiceReviews.map(({ incomeId }) => incomeId),
  );
  const matches: InvoiceMatch[] = [];
  const unmatched: Transaction[] = [];
  for (const imported of ledger.transactions) {
    if (imported.source !== 'invoice' || reviewedIds.has(imported.id)) continue;
    const existing = findMatchingIncome(ledger, imported);
    if (existing) matches.push({ imported, existing });
    else unmatched.push(imported);
  }
  return {
    matches,
    unmatched,
    unmatchedAmount: sumAmounts(unmatched),
    unmatchedReserve: sumBy(unmatched, ({ reserveAmount }) => reserveAmount),
  };
}

function createReviewDraft({ id }: Transaction) {
  return {
    type: 'invoiceReview',
    id: `invoice-review:${id}`,
    incomeId: id,
  } as const;
}

export function markInvoicesReviewed(
  _ledger: Ledger,
  incomes: readonly Transaction[],
): Change {
  return { put: incomes.map(createReviewDraft) };
}

/** Keeps the existing income, with its note and rate, as the invoice's payment. */
export function mergeInvoiceMatch(
  _ledger: Ledger,
  { imported, existing }: InvoiceMatch,
): Change {
  const { date, postedAt, isExpected } = existing.isExpected
    ? imported
    : existing;
  const merged = createTransactionDraft({
    ...existing,
    date,
    postedAt,
    isExpected,
    tag: 'business',
    note: existing.note || imported.note,
    source: 'invoice',
    externalInvoiceId: imported.externalInvoiceId,
  });
  return { put: [merged, createReviewDraft(existing)], remove: [imported] };
}
