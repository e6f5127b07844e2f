import { compareStrings, memoizeByReference } from '../collections';
import {
  addDays,
  type DateRange,
  getLaterDate,
  intersectRanges,
  MAX_DATE,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { PeriodClose } from './goal-records';

const MIN_DATE = '0000-01-01';

/**
 * Returns the closes that count, oldest first. Offline devices with different
 * period boundaries can close one income under two ids. The precedence depends
 * only on the records, so every device then discards the same close.
 */
export const listEffectiveCloses = memoizeByReference(
  (closes: readonly PeriodClose[]) => {
    const usedIncomeIds = new Set<string>();
    const discarded = new Set<PeriodClose>();
    const byPrecedence = [...closes].sort(
      (a, b) => b.createdAt - a.createdAt || compareStrings(a.id, b.id),
    );
    for (const close of byPrecedence) {
      if (close.incomeIds.some((id) => usedIncomeIds.has(id))) {
        discarded.add(close);
      } else {
        for (const id of close.incomeIds) usedIncomeIds.add(id);
      }
    }
    return closes.filter((close) => !discarded.has(close));
  },
);

const getClosedIncomeIds = memoizeByReference(
  (closes: readonly PeriodClose[]): ReadonlySet<string> =>
    new Set(listEffectiveCloses(closes).flatMap(({ incomeIds }) => incomeIds)),
);

/** Returns the ids of the records, such as invoices, that replaced a closed statement row. */
const getReplacementIds = memoizeByReference(
  ({ periodCloses, importLinks }: Ledger): ReadonlySet<string> =>
    new Set(
      importLinks
        .filter(({ row }) => getClosedIncomeIds(periodCloses).has(row.id))
        .flatMap(({ recordIds }) => recordIds),
    ),
);

/** True if a close has used the income with `id`. */
export function isIncomeClosed(ledger: Ledger, id: string): boolean {
  return (
    getClosedIncomeIds(ledger.periodCloses).has(id) ||
    getReplacementIds(ledger).has(id)
  );
}

const listRangesBetweenCloses = memoizeByReference(
  (closes: readonly PeriodClose[]): DateRange[] => {
    const ranges: DateRange[] = [];
    let start = MIN_DATE;
    for (const { date, end } of listEffectiveCloses(closes)) {
      if (date > start) ranges.push({ start, end: addDays(date, -1) });
      start = getLaterDate(start, addDays(end, 1));
    }
    return [...ranges, { start, end: MAX_DATE }];
  },
);

/** Returns the parts of `range` that no close covers, oldest first. */
export function listUnclosedRanges(
  closes: readonly PeriodClose[],
  range: DateRange,
): DateRange[] {
  return listRangesBetweenCloses(closes)
    .map((gap) => intersectRanges(gap, range))
    .filter(({ start, end }) => start <= end);
}
