import { isExists } from 'date-fns/isExists';

import { addDays, type CalendarDate } from '../../dates';
import { normalizeWords } from '../text';
import type { DateOrder } from './read-options';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const MAX_DATE_LENGTH = 60;
const MIN_YEAR = 1970;
const MAX_YEAR = MIN_YEAR + 99;
const SPREADSHEET_EPOCH = '1899-12-30';

export const SPREADSHEET_SERIAL = /^[3-5]\d{4}(?:\.\d+)?$/;

/** `20260101`, optionally followed by a time, as in OFX. */
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)(?:$|t|\d{4}| )/;
const DATE_PARTS =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]* )?(\d+|[a-z]+) (\d+|[a-z]+) (\d+)(?:$|[ tz])/;

function expandYear(digits: string): number {
  if (digits.length !== 2) return Number(digits);
  const year = 2000 + Number(digits);
  return year > MAX_YEAR ? year - 100 : year;
}

function createDate(
  yearText: string,
  monthText: string,
  dayText: string,
): CalendarDate | null {
  const year = expandYear(yearText);
  const month =
    MONTH_NAMES.indexOf(monthText.slice(0, 3)) + 1 || Number(monthText);
  const day = Number(dayText);
  if (year < MIN_YEAR || year > MAX_YEAR || !isExists(year, month - 1, day)) {
    return null;
  }
  return [year, month, day]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/**
 * Returns the day as written. A time or zone after it is ignored, because
 * converting it would move a midnight row to the day before.
 */
export function parseStatementDate(
  text: string,
  order: DateOrder,
): CalendarDate | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  if (SPREADSHEET_SERIAL.test(text)) {
    return addDays(SPREADSHEET_EPOCH, Math.floor(Number(text)));
  }

  const words = normalizeWords(text).replace(/(\d)(?:st|nd|rd|th) /, '$1 ');
  const [, first, second, third] =
    COMPACT_DATE.exec(words) ?? DATE_PARTS.exec(words) ?? [];
  if (!first || !second || !third) return null;

  if (/^\d{4}$/.test(first)) return createDate(first, second, third);
  const isDayFirst =
    /^\d/.test(first) && (order === 'dayFirst' || /^\D/.test(second));
  return isDayFirst
    ? createDate(third, second, first)
    : createDate(third, first, second);
}
