import type { Transaction } from './transaction';

const EARLIER_INCOME_ID_PREFIX = 'earlier-income:';

export function toEarlierIncomeId(id: string): string {
  return EARLIER_INCOME_ID_PREFIX + id;
}

/** True for one total of a year's income before the ledger's first record. */
export function isEarlierIncome({ id }: Transaction): boolean {
  return id.startsWith(EARLIER_INCOME_ID_PREFIX);
}
