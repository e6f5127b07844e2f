import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit/function';
import { z } from 'zod';

/** A day with no time zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

export const calendarDateSchema = z.iso.date('Choose a date');

/** Sorts after every real date. */
export const MAX_DATE: CalendarDate = '9999-12-31';

/** Returns the day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the instant at which `hour` starts on `date` in the device's time zone. */
export function toLocalTimestamp(date: CalendarDate, hour: number): number {
  return parseISO(date).setHours(hour);
}

/** Returns days since 1970-01-01. Date-only strings parse as UTC, which has no DST. */
export const toDayNumber: (date: CalendarDate) => number = memoize(
  (date: CalendarDate) => Date.parse(date) / millisecondsInDay,
);

const fromDayNumber: (dayNumber: number) => CalendarDate = memoize(
  (dayNumber: number) =>
    new Date(dayNumber * millisecondsInDay).toISOString().slice(0, 10),
);

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** The result is negative when `to` precedes `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function getYearRange(year: number): DateRange {
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

export function isInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.start && date <= range.end;
}

export function listDates({ start, end }: DateRange): CalendarDate[] {
  return Array.from({ length: countDaysBetween(start, end) + 1 }, (_, index) =>
    addDays(start, index),
  );
}

export function getEarlierDate(a: CalendarDate, b: CalendarDate): CalendarDate {
  return a < b ? a : b;
}

export function getLaterDate(a: CalendarDate, b: CalendarDate): CalendarDate {
  return a > b ? a : b;
}

/** If the ranges share no day, the result starts after it ends. */
export function intersectRanges(a: DateRange, b: DateRange): DateRange {
  return {
    start: getLaterDate(a.start, b.start),
    end: getEarlierDate(a.end, b.end),
  };
}

/** Adds `dayCount` days at each end. A negative count shrinks the range. */
export function expandRange(
  { start, end }: DateRange,
  dayCount: number,
): DateRange {
  return { start: addDays(start, -dayCount), end: addDays(end, dayCount) };
}
