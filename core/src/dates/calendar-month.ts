import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit/function';
import { z } from 'zod';

import {
  type CalendarDate,
  type DateRange,
  toCalendarDate,
} from './calendar-date';

/** A month, as `YYYY-MM`. */
export type CalendarMonth = string;

/** The day of the month that clamps to the last day of every month. */
export const LAST_DAY_OF_MONTH = 31;

export const dayOfMonthSchema = z.int().min(1).max(LAST_DAY_OF_MONTH);

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

// Memoized because every due date and pay date passes through these, and parsing is slow.
const EPOCH = parseISO('1970-01');
const toMonthNumber = memoize((month: CalendarMonth) =>
  differenceInCalendarMonths(parseISO(month), EPOCH),
);
const fromMonthNumber = memoize((monthNumber: number) =>
  getMonth(toCalendarDate(addMonthsToDate(EPOCH, monthNumber))),
);
const getMonthLength = memoize((month: CalendarMonth) =>
  getDaysInMonth(parseISO(month)),
);

export function addMonths(
  month: CalendarMonth,
  monthCount: number,
): CalendarMonth {
  return fromMonthNumber(toMonthNumber(month) + monthCount);
}

export function countMonthsBetween(
  from: CalendarMonth,
  to: CalendarMonth,
): number {
  return toMonthNumber(to) - toMonthNumber(from);
}

/** A `dayOfMonth` beyond the length of `month` clamps to its last day. */
export function getDateInMonth(
  month: CalendarMonth,
  dayOfMonth: number,
): CalendarDate {
  const day = Math.min(dayOfMonth, getMonthLength(month));
  return `${month}-${String(day).padStart(2, '0')}`;
}

export function getMonthRange(month: CalendarMonth): DateRange {
  return {
    start: `${month}-01`,
    end: getDateInMonth(month, LAST_DAY_OF_MONTH),
  };
}

export function isMonthEnd(date: CalendarDate): boolean {
  return date === getMonthRange(getMonth(date)).end;
}
