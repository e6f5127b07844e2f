import { sliceByDate } from '../collections';
import { getYearRange } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { listIncomes } from './incomes';
import type { Transaction } from './transaction';

const EARLIER_INCOME_ID_PREFIX = 'earlier-income:';

export function toEarlierIncomeId(id: string): string {
  return EARLIER_INCOME_ID_PREFIX + id;
}

/** True for one total of a year's income before the ledger's first record. */
export function isEarlierIncome({ id }: Transaction): boolean {
  return id.startsWith(EARLIER_INCOME_ID_PREFIX);
}

export function hasEarlierIncome(
  { transactions }: Ledger,
  year: number,
): boolean {
  return sliceByDate(listIncomes(transactions), getYearRange(year)).some(
    isEarlierIncome,
  );
}
