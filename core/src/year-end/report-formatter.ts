import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit/function';

import type { CalendarDate } from '../dates';
import { type Cents, createMoneyFormatter } from '../money';

export interface ReportFormatter {
  formatAmount: (amount: Cents) => string;
  /** `Jan 7, 2027` */
  formatDate: (date: CalendarDate) => string;
}

export function createReportFormatter(currency: string): ReportFormatter {
  return {
    formatAmount: createMoneyFormatter(currency).format,
    // Thousands of rows share at most a year's worth of dates.
    formatDate: memoize((date: CalendarDate) =>
      format(parseISO(date), 'MMM d, yyyy'),
    ),
  };
}
