import { type BasisPoints, type Cents, roundToWholeUnits } from './cents';

export interface MoneyFormatter {
  /** `$` */
  symbol: string;
  /** `$1,200.00`, `−$40.50` */
  format: (amount: Cents) => string;
  /** `+$1,200.00`, `−$40.50` */
  formatSigned: (amount: Cents) => string;
  /** Omits zero cents, for use in sentences: `$1,200`, `$40.50` */
  formatShort: (amount: Cents) => string;
  /** Whole units, for estimates: `$41` */
  formatRounded: (amount: Cents) => string;
  /** For chart axes: `$1.2k` */
  formatCompact: (amount: Cents) => string;
}

const MINUS_SIGN = '−';

// Hermes on iOS does not implement Intl's compact notation.
const COMPACT_UNITS = [
  { size: 1e11, suffix: 'B' },
  { size: 1e8, suffix: 'M' },
  { size: 1e5, suffix: 'k' },
];

const stripZeroCents = (text: string) => text.replace(/\.00$/, '');
const getSignPrefix = (amount: Cents) => (amount < 0 ? MINUS_SIGN : '');

export function createMoneyFormatter(currency: string): MoneyFormatter {
  const numberFormat = new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const symbol = numberFormat.format(0).replace('0.00', '').trim();

  const format = (amount: Cents) =>
    getSignPrefix(amount) + numberFormat.format(Math.abs(amount) / 100);
  const formatShort = (amount: Cents) => stripZeroCents(format(amount));
  const formatRounded = (amount: Cents) =>
    formatShort(roundToWholeUnits(amount));

  return {
    symbol,
    format,
    formatShort,
    formatRounded,
    formatSigned: (amount) => (amount > 0 ? '+' : '') + format(amount),
    formatCompact: (amount) => {
      const unit = COMPACT_UNITS.find(({ size }) => Math.abs(amount) >= size);
      if (!unit) return formatRounded(amount);
      const scaled = Math.abs(amount) / unit.size;
      const rounded = Number(scaled.toFixed(scaled < 10 ? 1 : 0));
      return `${getSignPrefix(amount)}${symbol}${rounded}${unit.suffix}`;
    },
  };
}

const inputFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
});

/** Returns the text that prefills an amount field: `1,200`, `40.50`. */
export function formatAmountInput(amount: Cents): string {
  return stripZeroCents(inputFormat.format(amount / 100));
}

/** For a field in which blank means 0. */
export function formatAmountOrZeroInput(amount: Cents): string {
  return amount === 0 ? '' : formatAmountInput(amount);
}

/** Returns the text that prefills a percentage field: `27.5`. */
export function formatRateInput(rate: BasisPoints): string {
  return String(rate / 100);
}

export function formatRate(rate: BasisPoints): string {
  return `${formatRateInput(rate)}%`;
}
