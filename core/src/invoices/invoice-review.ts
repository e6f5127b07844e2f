import { minBy } from 'es-toolkit/array';

import { sliceByDate } from '../collections';
import { countDaysBetween, expandRange } from '../dates';
import type { Change, Draft } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import { POSTING_DELAY_DAYS } from '../statements/review/imported-rows';
import { listIncomes, listInvoiceIncomes } from '../transactions/incomes';
import {
  createTransactionDraft,
  sumReserves,
  type Transaction,
} from '../transactions/transaction';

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
  incomes: readonly Transaction[],
  imported: Transaction,
): Transaction | undefined {
  const getDistance = ({ date }: Transaction) =>
    Math.abs(countDaysBetween(date, imported.date));
  const range = expandRange(
    { start: imported.date, end: imported.date },
    EXPECTED_MATCH_WINDOW_DAYS,
  );
  const candidates = sliceByDate(incomes, range).filter(
    (income) =>
      income.amount === imported.amount &&
      income.externalInvoiceId === null &&
      // Statement import reconciles a payment processor's rows with invoices itself.
      !income.statementOrigin?.processor &&
      (income.isExpected || getDistance(income) <= POSTING_DELAY_DAYS),
  );
  return minBy(candidates, getDistance);
}

export function getInvoiceInbox(ledger: Ledger): InvoiceInbox {
  const reviewedIds = new Set(
    ledger.invoiceReviews.map(({ incomeId }) => incomeId),
  );
  const matches: InvoiceMatch[] = [];
  const unmatched: Transaction[] = [];
  const incomes = listIncomes(ledger.transactions);
  for (const imported of listInvoiceIncomes(ledger.transactions)) {
    if (reviewedIds.has(imported.id)) continue;
    const existing = findMatchingIncome(incomes, imported);
    if (existing) matches.push({ imported, existing });
    else unmatched.push(imported);
  }
  return {
    matches,
    unmatched,
    unmatchedAmount: sumAmounts(unmatched),
    unmatchedReserve: sumReserves(unmatched),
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
function createMergedIncome({
  imported,
  existing,
}: InvoiceMatch): Draft<Transaction> {
  const { date, postedAt, isExpected } = existing.isExpected
    ? imported
    : existing;
  return createTransactionDraft({
    ...existing,
    date,
    postedAt,
    isExpected,
    tag: 'business',
    note: existing.note || imported.note,
    source: 'invoice',
    externalInvoiceId: imported.externalInvoiceId,
  });
}

export function mergeInvoiceMatch(
  _ledger: Ledger,
  match: InvoiceMatch,
): Change {
  return {
    put: [createMergedIncome(match), createReviewDraft(match.existing)],
    remove: [match.imported],
  };
}

function isMergeableDeposit({
  source,
  tag,
  isExpected,
  statementOrigin,
}: Transaction): boolean {
  return (
    source === 'statement' &&
    tag === 'business' &&
    !isExpected &&
    !statementOrigin?.isSeparate
  );
}

/** Merges each invoice into its imported deposit, as importing them in the other order would. */
export function mergeInvoiceDeposits({
  transactions,
  importLinks,
}: Ledger): Change {
  const invoiceIncomes = listInvoiceIncomes(transactions);
  if (invoiceIncomes.length === 0) return {};
  let deposits = listIncomes(transactions).filter(isMergeableDeposit);
  if (deposits.length === 0) return {};
  const linkedIds = new Set(importLinks.flatMap(({ recordIds }) => recordIds));
  const invoices = invoiceIncomes.filter(
    ({ id, statementOrigin }) => !statementOrigin && !linkedIds.has(id),
  );
  const matches: InvoiceMatch[] = [];
  for (const imported of invoices) {
    const existing = findMatchingIncome(deposits, imported);
    if (!existing) continue;
    matches.push({ imported, existing });
    deposits = deposits.filter((deposit) => deposit !== existing);
  }
  return {
    isAutomatic: true,
    put: matches.map(createMergedIncome),
    remove: matches.map(({ imported }) => imported),
  };
}
