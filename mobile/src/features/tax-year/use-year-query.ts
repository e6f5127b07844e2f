import type { CalendarDate, Ledger } from '@ebbwise/core';
import { useMemo } from 'react';

import { useLedger, useToday } from '../../store';

/** Memoizes a core query until the ledger, `year` or the date changes. */
export function useYearQuery<Result>(
  query: (ledger: Ledger, year: number, today: CalendarDate) => Result,
  year: number,
): Result {
  const ledger = useLedger();
  const today = useToday();
  return useMemo(
    () => query(ledger, year, today),
    [query, ledger, year, today],
  );
}
