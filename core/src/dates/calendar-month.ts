import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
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

export function addMonths(
  month: CalendarMonth,
  monthCount: number,
): CalendarMonth {
  return getMonth(toCalendarDate(addMonthsToDate(parseISO(month), monthCount)));
}

export function countMonthsBetween(
  from: CalendarMonth,
  to: CalendarMonth,
): number {
  return differenceInCalendarMonths(parseISO(to), parseISO(from));
}

/** A `dayOfMonth` beyond the length of `month` clamps to its last day. */
export function getDateInMonth(
  month: CalendarMonth,
  dayOfMonth: number,
): CalendarDate {
  const day = Math.min(dayOfMonth, getDaysInMonth(parseISO(month)));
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
