import { sumBy } from 'es-toolkit/math';

import { findBalanceCheck, getBalance } from '../../balance/balance';
import { isIncludedInCheck } from '../../balance/balance-check';
import { type CalendarDate, getYear } from '../../dates';
import { closeEndedPeriods } from '../../goals/close-rules';
import type { Change } from '../../ledger/change';
import type { Ledger } from '../../ledger/ledger';
import { type Cents, sumAmounts } from '../../money';
import { precomputeIndexes } from '../../outlook/precompute-indexes';
import {
  type IncrementalTask,
  runToCompletion,
  scaleProgress,
} from '../../tasks';
import { isFiledBeforeFirstUse } from '../../tax/reserve';
import { getPaymentTotal } from '../../tax/tax-records';
import { sumReserves } from '../../transactions/transaction';
import { previewChange } from '../preview-change';
import { getGroupChoice, listNewGroups } from '../review/decisions';
import {
  type ImportInput,
  type ImportPlan,
  listAcceptedBillOffers,
} from './plan-import';

export interface Subtotal {
  count: number;
  amount: Cents;
}

export interface ImportSummary {
  income: Subtotal;
  businessExpenses: Subtotal;
  personalExpenses: Subtotal;
  refunds: Subtotal;
  taxPayments: Subtotal;
  addedCount: number;
  /** What the added income sets aside, before tax payments draw on it. */
  reserve: Cents;
  settledBillCount: number;
  receivedIncomeCount: number;
  newBillCount: number;
  /** The payments of the new bills that fell due after the file's rows. */
  autopaidCount: number;
  /** Entries that the ledger already has, as duplicates or matches. */
  knownCount: number;
  excludedCount: number;
  /** Transactions of earlier bank imports that this processor's file replaces. */
  supersededCount: number;
  /** What goals gain from the periods that the rows complete. It can be negative. */
  goalChange: Cents;
  balanceBefore: Cents;
  balanceAfter: Cents;
  /** The date of the balance check, if its cash already includes some added rows. */
  coveringCheckDate: CalendarDate | null;
}

function createSubtotal(items: readonly { amount: Cents }[]): Subtotal {
  return { count: items.length, amount: sumAmounts(items) };
}

function countExcludedEntries({ review, decisions }: ImportInput): number {
  return sumBy(listNewGroups(review, decisions.separateIds), (group) =>
    getGroupChoice(group, decisions).treatment === 'exclude'
      ? group.entries.length
      : group.entries.filter(({ id }) => decisions.excludedIds.has(id)).length,
  );
}

/** Returns the ledger after `change` and the automatic closes that follow it. */
function* previewImport(
  ledger: Ledger,
  change: Change,
  today: CalendarDate,
): IncrementalTask<Ledger> {
  const importedLedger = yield* scaleProgress(
    0,
    0.9,
    previewChange(ledger, change, today),
  );
  yield* scaleProgress(0.9, 1, precomputeIndexes(importedLedger, today));
  yield 1;
  const closes = closeEndedPeriods(importedLedger, undefined, {
    today,
    now: 0,
  });
  return runToCompletion(previewChange(importedLedger, closes, today));
}

export function* summarizeImport(
  { importId, change, ledger, input }: ImportPlan,
  today: CalendarDate,
): IncrementalTask<ImportSummary> {
  const { review, decisions } = input;
  const { put = [], remove = [] } = change;
  const before = getBalance(ledger, today);
  const after = getBalance(yield* previewImport(ledger, change, today), today);
  yield 1;
  const excludedCount = countExcludedEntries(input) + review.foreignRows.length;
  yield 1;

  const added = put
    .filter((draft) => draft.type === 'transaction')
    .filter(({ statementOrigin }) => statementOrigin?.importId === importId);
  const incomes = added.filter(({ kind }) => kind === 'income');
  const purchases = added.filter(
    ({ kind, isRefund }) => kind === 'expense' && !isRefund,
  );
  const taxPayments = put
    .filter((draft) => draft.type === 'taxPayment')
    .map((payment) => ({ amount: getPaymentTotal(payment) }));
  const reservingIncomes = incomes.filter(
    ({ isExpected, date }) =>
      !isExpected && !isFiledBeforeFirstUse(ledger.settings, getYear(date)),
  );
  const matches = [...review.matches].filter(
    ([id]) => !decisions.separateIds.has(id),
  );
  const settledBillCount = matches.filter(
    ([, match]) => match.occurrence,
  ).length;
  const receivedIncomeCount = put.filter(
    (draft) => draft.type === 'importLink' && draft.previousValues?.isExpected,
  ).length;
  const acceptedOffers = listAcceptedBillOffers(input);
  const check = findBalanceCheck(ledger);

  return {
    income: createSubtotal(incomes),
    businessExpenses: createSubtotal(
      purchases.filter(({ tag }) => tag === 'business'),
    ),
    personalExpenses: createSubtotal(
      purchases.filter(({ tag }) => tag === 'personal'),
    ),
    refunds: createSubtotal(added.filter(({ isRefund }) => isRefund)),
    taxPayments: createSubtotal(taxPayments),
    addedCount: added.length + taxPayments.length,
    reserve: sumReserves(reservingIncomes),
    settledBillCount,
    receivedIncomeCount,
    newBillCount: acceptedOffers.length,
    autopaidCount: sumBy(acceptedOffers, (offer) => offer.autopaidLinks.length),
    knownCount:
      review.duplicates.length +
      matches.length -
      settledBillCount -
      receivedIncomeCount,
    excludedCount,
    supersededCount: remove.filter(({ type }) => type === 'transaction').length,
    goalChange: after.goalSavings - before.goalSavings,
    balanceBefore: before.balance,
    balanceAfter: after.balance,
    coveringCheckDate:
      check && added.some((row) => isIncludedInCheck(check, row))
        ? check.date
        : null,
  };
}
