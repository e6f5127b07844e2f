import { groupBy } from 'es-toolkit/array';

import { type Cents, sumAmounts } from '../../money';
import {
  CARD_PAYMENT_RECEIVED,
  INCOME_DESCRIPTION,
  THIRD_PARTY_PAYMENT,
} from '../reading/vocabulary';
import { normalizeWords } from '../text';
import type { EntryKind, ImportEntry } from './entries';

/** Credits above this share of spending mean that the rows are not a card's alone. */
const MAX_CARD_CREDIT_SHARE = 0.25;

function isCardAccount(entries: readonly ImportEntry[]): boolean {
  const filterByKind = (kind: EntryKind) =>
    entries.filter((entry) => entry.kind === kind);
  const hasCardPayment = filterByKind('transfer').some(
    ({ amount, note }) =>
      amount > 0 && CARD_PAYMENT_RECEIVED.test(normalizeWords(note)),
  );
  return (
    hasCardPayment &&
    sumAmounts(filterByKind('income')) <=
      -sumAmounts(filterByKind('expense')) * MAX_CARD_CREDIT_SHARE
  );
}

/**
 * Returns a test for refunds that the file does not label: a credit on a card,
 * or one from a payee that was paid at least as much as it returned.
 */
export function createRefundDetector(
  entries: readonly ImportEntry[],
): (entry: ImportEntry) => boolean {
  const cardAccounts = Object.entries(
    groupBy(entries, ({ row }) => row.account),
  )
    .filter(([, accountEntries]) => isCardAccount(accountEntries))
    .map(([account]) => account);
  const netByPayee = new Map<string, Cents>();
  for (const { amount, payee } of entries) {
    netByPayee.set(payee.key, (netByPayee.get(payee.key) ?? 0) + amount);
  }

  return ({ kind, row, payee, note, processor }) => {
    if (kind !== 'income' || row.isRefund === false) return false;
    if (cardAccounts.includes(row.account)) return true;
    if (processor || !note || (netByPayee.get(payee.key) ?? 0) > 0)
      return false;
    const words = normalizeWords(note);
    return !THIRD_PARTY_PAYMENT.test(words) && !INCOME_DESCRIPTION.test(words);
  };
}
