import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import {
  type CalendarDate,
  countDaysBetween,
  type DateRange,
  getYear,
  toCalendarDate,
} from './calendar-date';
import { type CalendarMonth, LAST_DAY_OF_MONTH } from './calendar-month';

/** Within this distance of today a date is unambiguous without its year. */
const IMPLIED_YEAR_DAYS = 92;

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** `Jan 7`, or `Jan 7, 2025` for a distant date in another year. */
export function formatDate(date: CalendarDate, today: CalendarDate): string {
  const isYearImplied =
    getYear(date) === getYear(today) ||
    Math.abs(countDaysBetween(today, date)) <= IMPLIED_YEAR_DAYS;
  return format(parseISO(date), isYearImplied ? 'MMM d' : 'MMM d, yyyy');
}

/** `Thursday, Jan 7` */
export function formatWeekdayDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  return `${format(parseISO(date), 'EEEE')}, ${formatDate(date, today)}`;
}

/** `January 7, 2027` */
export function formatFullDate(date: CalendarDate): string {
  return format(parseISO(date), 'MMMM d, yyyy');
}

/** `Yesterday`, `Today`, `Tomorrow`, or undefined for any other date. */
export function getRelativeDayName(
  date: CalendarDate,
  today: CalendarDate,
): string | undefined {
  return RELATIVE_DAY_NAMES.get(countDaysBetween(today, date));
}

/** `today at 4:05 PM`, or `Jan 7 at 4:05 PM`, in the device's time zone. */
export function formatInstant(instant: number, today: CalendarDate): string {
  const date = toCalendarDate(instant);
  const day =
    getRelativeDayName(date, today)?.toLowerCase() ?? formatDate(date, today);
  return `${day} at ${format(instant, 'h:mm a')}`;
}

/** `Jan 4 – Jan 21`, or `Jan 4 – Jan 21, 2025` for a distant range. */
export function formatDateRange(
  { start, end }: DateRange,
  today: CalendarDate,
): string {
  if (start === end) return formatDate(start, today);
  const isSameYear = getYear(start) === getYear(end);
  return `${formatDate(start, isSameYear ? end : today)} – ${formatDate(end, today)}`;
}

/** `January 2027` */
export function formatMonth(month: CalendarMonth): string {
  return format(parseISO(month), 'MMMM yyyy');
}

/** `Jan` */
export function formatShortMonth(month: CalendarMonth): string {
  return format(parseISO(month), 'MMM');
}

/** `9:00 AM` */
export function formatHour(hour: number): string {
  return format(new Date(2000, 0, 1, hour), 'h:mm a');
}

/** `Apr 8 at 9:00 AM`, in the device's time zone. */
export function formatDateTime(instant: number, today: CalendarDate): string {
  return `${formatDate(toCalendarDate(instant), today)} at ${format(instant, 'h:mm a')}`;
}

/** `15th`, or `last day` */
export function formatDayOfMonth(dayOfMonth: number): string {
  return dayOfMonth === LAST_DAY_OF_MONTH
    ? 'last day'
    : format(new Date(2000, 0, dayOfMonth), 'do');
}
