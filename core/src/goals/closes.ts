import { difference } from 'es-toolkit/array';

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

/** Returns `ledger` as if `closes` had not run. A discarded close stays discarded. */
export function omitCloses(
  ledger: Ledger,
  closes: readonly PeriodClose[],
): Ledger {
  if (closes.length === 0) return ledger;
  const effectiveCloses = listEffectiveCloses(ledger.periodCloses);
  return { ...ledger, periodCloses: difference(effectiveCloses, closes) };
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
