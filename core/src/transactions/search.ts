import { compact } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string';

import { groupSorted, sliceByDate } from '../collections';
import { type CalendarMonth, getMonth, getMonthRange } from '../dates';
import { parseDecimal } from '../money';
import type { CategoryId, Tag } from './classification';
import type { Transaction } from './transaction';

export interface TransactionFilter {
  month?: CalendarMonth;
  tag?: Tag;
  categoryId?: CategoryId;
  source?: Transaction['source'];
  /** Matches part of the note, or the amount. */
  query?: string;
}

/** Folds case and accents. Only non-ASCII runs pay for Unicode normalization. */
function foldText(text: string): string {
  return text.toLowerCase().replace(/[^ -~]+/g, deburr);
}

type Matcher = (transaction: Transaction) => boolean;

/** Returns null for a blank `query`. */
function createQueryMatcher(query: string): Matcher | null {
  const foldedQuery = foldText(query.trim());
  if (foldedQuery === '') return null;

  const parsed = parseDecimal(query);
  const queryAmount = parsed.ok ? Math.abs(parsed.hundredths) : null;
  return ({ note, amount }) =>
    amount === queryAmount ||
    amount - (amount % 100) === queryAmount ||
    foldText(note).includes(foldedQuery);
}

/** Returns the matching transactions, newest first. */
export function filterTransactions(
  transactions: readonly Transaction[],
  { month, tag, categoryId, source, query = '' }: TransactionFilter,
): Transaction[] {
  const matchers = compact<Matcher | null | undefined>([
    tag && ((transaction) => transaction.tag === tag),
    categoryId && ((transaction) => transaction.categoryId === categoryId),
    source && ((transaction) => transaction.source === source),
    createQueryMatcher(query),
  ]);
  let matches = sliceByDate(transactions, month ? getMonthRange(month) : {});
  for (const matcher of matchers) matches = matches.filter(matcher);
  return matches.reverse();
}

/** Returns the months that have transactions, newest first. */
export function listTransactionMonths(
  transactions: readonly Transaction[],
): CalendarMonth[] {
  const months = groupSorted(transactions, ({ date }) => getMonth(date));
  return [...months.keys()].reverse();
}

const SUGGESTION_COUNT = 6;
const SUGGESTION_SCAN_LENGTH = 500;

/** Returns the latest transaction of `kind` for each recent note that extends `typedNote`. */
export function listNoteSuggestions(
  transactions: readonly Transaction[],
  kind: Transaction['kind'],
  typedNote: string,
): Transaction[] {
  const foldedInput = foldText(typedNote.trim());
  const latestByNote = new Map<string, Transaction>();
  for (const transaction of transactions
    .slice(-SUGGESTION_SCAN_LENGTH)
    .reverse()) {
    if (transaction.kind !== kind || transaction.billLink) continue;
    const note = foldText(transaction.note);
    if (
      note !== foldedInput &&
      note.includes(foldedInput) &&
      !latestByNote.has(note)
    ) {
      latestByNote.set(note, transaction);
    }
  }
  return [...latestByNote.values()].slice(0, SUGGESTION_COUNT);
}
