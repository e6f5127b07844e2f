import { addDays, type CalendarDate, countDaysBetween } from './calendar-date';
import {
  addMonths,
  type CalendarMonth,
  countMonthsBetween,
  getDateInMonth,
  getMonth,
} from './calendar-month';

/**
 * Recurring dates, unbounded in both directions. Each date is computed from
 * index 0 and not from its predecessor, so a clamped day does not drift.
 */
export interface DateSequence {
  getDate: (index: number) => CalendarDate;
  /** Returns the index of the last date that is on or before `date`. */
  findIndex: (date: CalendarDate) => number;
}

export function createDaySequence(
  anchor: CalendarDate,
  stepDays: number,
): DateSequence {
  return {
    getDate: (index) => addDays(anchor, index * stepDays),
    findIndex: (date) => Math.floor(countDaysBetween(anchor, date) / stepDays),
  };
}

/** `daysOfMonth` must be ascending. Index 0 is its first day in `anchor`. */
export function createMonthSequence(
  anchor: CalendarMonth,
  stepMonths: number,
  daysOfMonth: readonly [number, ...number[]],
): DateSequence {
  const datesPerStep = daysOfMonth.length;
  return {
    getDate: (index) => {
      const step = Math.floor(index / datesPerStep);
      const day = daysOfMonth[index - step * datesPerStep] ?? daysOfMonth[0];
      return getDateInMonth(addMonths(anchor, step * stepMonths), day);
    },
    findIndex: (date) => {
      const step = Math.floor(
        countMonthsBetween(anchor, getMonth(date)) / stepMonths,
      );
      const month = addMonths(anchor, step * stepMonths);
      const elapsedDays = daysOfMonth.filter(
        (day) => getDateInMonth(month, day) <= date,
      );
      return step * datesPerStep + elapsedDays.length - 1;
    },
  };
}
