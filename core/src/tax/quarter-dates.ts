import {
  addDays,
  type CalendarDate,
  type DateRange,
  getWeekday,
  getYear,
} from '../dates';
import type { Quarter } from './tax-records';

/** Identifies one of a tax year's four estimated payments. */
export interface QuarterKey {
  taxYear: number;
  quarter: Quarter;
}

export const QUARTERS: readonly Quarter[] = [1, 2, 3, 4];

/** The IRS's payment periods are 3, 2, 3 and 4 months long. */
const INCOME_PERIODS = {
  1: { start: '01-01', end: '03-31' },
  2: { start: '04-01', end: '05-31' },
  3: { start: '06-01', end: '08-31' },
  4: { start: '09-01', end: '12-31' },
};

const DAYS_FROM_PERIOD_END_TO_DUE_DATE = 15;

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

export function listQuarterKeys(taxYear: number): QuarterKey[] {
  return QUARTERS.map((quarter) => ({ taxYear, quarter }));
}

/** A negative `quarterCount` goes back. */
export function addQuarters(key: QuarterKey, quarterCount: number): QuarterKey {
  const index = key.taxYear * 4 + key.quarter - 1 + quarterCount;
  return {
    taxYear: Math.floor(index / 4),
    quarter: ((index % 4) + 1) as Quarter,
  };
}

export function isSameQuarter(a: QuarterKey, b: QuarterKey): boolean {
  return a.taxYear === b.taxYear && a.quarter === b.quarter;
}

/** `2026-4`, for routes and derived ids. */
export function getQuarterId({ taxYear, quarter }: QuarterKey): string {
  return `${taxYear}-${quarter}`;
}

/** The inverse of `getQuarterId`. Returns null for any other text. */
export function parseQuarterId(id: string): QuarterKey | null {
  const match = /^([12]\d{3})-([1-4])$/.exec(id);
  return (
    match && { taxYear: Number(match[1]), quarter: Number(match[2]) as Quarter }
  );
}

/** `Q4 2026` */
export function formatQuarter({ taxYear, quarter }: QuarterKey): string {
  return `Q${quarter} ${taxYear}`;
}

/** Returns the days whose income the quarter's payment covers. */
export function getQuarterRange({ taxYear, quarter }: QuarterKey): DateRange {
  const { start, end } = INCOME_PERIODS[quarter];
  return { start: `${taxYear}-${start}`, end: `${taxYear}-${end}` };
}

/** Returns Apr 15, Jun 15, Sep 15, or Jan 15 of the next year, on any weekday. */
export function getQuarterDueDate(key: QuarterKey): CalendarDate {
  return addDays(getQuarterRange(key).end, DAYS_FROM_PERIOD_END_TO_DUE_DATE);
}

function getMartinLutherKingDay(year: number): CalendarDate {
  const earliestThirdMonday = `${year}-01-15`;
  const daysToMonday = (7 + MONDAY - getWeekday(earliestThirdMonday)) % 7;
  return addDays(earliestThirdMonday, daysToMonday);
}

/** A legal holiday in the District of Columbia moves federal deadlines nationwide. */
function getObservedEmancipationDay(year: number): CalendarDate {
  const date = `${year}-04-16`;
  if (getWeekday(date) === SATURDAY) return addDays(date, -1);
  return getWeekday(date) === SUNDAY ? addDays(date, 1) : date;
}

/** Covers only the two holidays that can coincide with a due date. */
function isBusinessDay(date: CalendarDate): boolean {
  const year = getYear(date);
  return (
    ![SATURDAY, SUNDAY].includes(getWeekday(date)) &&
    date !== getMartinLutherKingDay(year) &&
    date !== getObservedEmancipationDay(year)
  );
}

/** Returns the last day on which the payment is timely: the first business day from its due date. */
export function legalDeadline(taxYear: number, quarter: Quarter): CalendarDate {
  let date = getQuarterDueDate({ taxYear, quarter });
  while (!isBusinessDay(date)) date = addDays(date, 1);
  return date;
}

/** Returns the first quarter for which a payment made on `date` is timely. */
export function getUpcomingQuarter(date: CalendarDate): QuarterKey {
  let key: QuarterKey = { taxYear: getYear(date) - 1, quarter: 4 };
  while (legalDeadline(key.taxYear, key.quarter) < date)
    key = addQuarters(key, 1);
  return key;
}
