import { type Cents, parseDecimal } from '../../money';
import type { Direction } from './read-options';

export type DecimalMark = '.' | ',';

const MAX_AMOUNT_LENGTH = 40;
const PLAIN_AMOUNT = /^-?\d+\.\d\d$/;
const EXPONENT_AMOUNT = /^[+-]?\d(?:\.\d+)?e[+-]?\d\d?$/i;
const DIRECTION_SUFFIX = /([\d ])(cr|dr)\.?$/i;

const CURRENCY_CODES =
  /(?:^|[^A-Z])(USD|EUR|GBP|CAD|AUD|NZD|CHF|JPY|CNY|INR|MXN|BRL|SEK|NOK|DKK|PLN|CZK|SGD|HKD|ZAR|NGN|PHP|ILS|KRW)(?![A-Z])/;

/** A bare dollar sign is absent: many currencies share it. */
const CURRENCY_SYMBOLS = Object.entries({
  '€': 'EUR',
  '£': 'GBP',
  '¥': 'JPY',
  '₹': 'INR',
  '₦': 'NGN',
  '₱': 'PHP',
  '₪': 'ILS',
  '₩': 'KRW',
  CA$: 'CAD',
  C$: 'CAD',
  AU$: 'AUD',
  A$: 'AUD',
  NZ$: 'NZD',
  MX$: 'MXN',
  R$: 'BRL',
});

/** Returns the currency that an amount or a column name states. */
export function findCurrency(text: string): string | undefined {
  if (text === '' || PLAIN_AMOUNT.test(text)) return undefined;
  return (
    CURRENCY_CODES.exec(text.toUpperCase())?.[1] ??
    CURRENCY_SYMBOLS.find(([symbol]) => text.includes(symbol))?.[1]
  );
}

/** Returns the direction that a `CR` or `DR` after an amount states. */
export function findDirectionSuffix(text: string): Direction | null {
  const suffix = DIRECTION_SUFFIX.exec(text)?.[2];
  if (!suffix) return null;
  return suffix.toLowerCase() === 'cr' ? 'in' : 'out';
}

/** Returns the mark that `text` uses for decimals, unless it could be grouping. */
export function findDecimalMark(text: string): DecimalMark | undefined {
  return /([.,])\d\d?\D*$/.exec(text)?.[1] as DecimalMark | undefined;
}

/**
 * Returns the amount with its sign as written, or null. `decimalMark` is the
 * file's own, and settles `1.200`, which is unreadable without it.
 */
export function parseStatementAmount(
  text: string,
  decimalMark?: DecimalMark,
): Cents | null {
  if (text.length > MAX_AMOUNT_LENGTH) return null;
  if (PLAIN_AMOUNT.test(text)) return Number(text.replace('.', ''));
  if (EXPONENT_AMOUNT.test(text)) return Math.round(Number(text) * 100);

  let digits = text
    .toUpperCase()
    .replace(DIRECTION_SUFFIX, '$1')
    .replace(/^'/, '')
    .replace(/^([^\d(]+)\(/, '($1')
    .replace(/([.,]\d\d)0{2,}$/, '$1');
  if (decimalMark === ',') digits = digits.replace(/\.(?=\d{3})/g, '');
  if (decimalMark === '.') digits = digits.replace(/(\.\d\d)0$/, '$1');
  const parsed = parseDecimal(digits);
  return parsed.ok ? parsed.hundredths : null;
}
