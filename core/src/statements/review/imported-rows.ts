import { memoizeByReference, sliceByDate } from '../../collections';
import {
  type CalendarDate,
  type DateRange,
  expandRange,
  isInRange,
} from '../../dates';
import type { Draft } from '../../ledger/change';
import type { Ledger } from '../../ledger/ledger';
import type { Transaction } from '../../transactions/transaction';
import type { ImportLink } from '../import-records';

/** The most that two records of one payment differ in their dates. */
export const POSTING_DELAY_DAYS = 5;

/** Returns the dates that another record of a payment on `date` can have. */
export function getPostingRange(date: CalendarDate): DateRange {
  return expandRange({ start: date, end: date }, POSTING_DELAY_DAYS);
}

export const indexTransactionsById = memoizeByReference(
  (transactions: readonly Transaction[]) =>
    new Map(transactions.map((transaction) => [transaction.id, transaction])),
);

export const indexLinksByRowId = memoizeByReference(
  (links: readonly ImportLink[]) =>
    new Map(links.map((link) => [link.row.id, link])),
);

/** Returns the id of the import that holds `rowId`, as a transaction or as a link. */
export function findImportId(
  ledger: Ledger,
  rowId: string,
): string | undefined {
  const row =
    indexTransactionsById(ledger.transactions).get(rowId) ??
    indexLinksByRowId(ledger.importLinks).get(rowId)?.row;
  return row?.statementOrigin?.importId;
}

/** Returns the rows in `range` of all earlier imports, in no particular order. */
export function listImportedRows(
  { transactions, importLinks }: Ledger,
  range: DateRange,
): Draft<Transaction>[] {
  return [
    ...sliceByDate(transactions, range).filter((row) => row.statementOrigin),
    ...importLinks
      .map(({ row }) => row)
      .filter(({ date }) => isInRange(date, range)),
  ];
}
