import type { ProcessorId } from '../processors';
import type { Direction } from './read-options';

/** What a source's columns do not say about their own meaning. */
export interface SourceProfile {
  name: string;
  positiveDirection?: Direction;
  /** On a card, money in is a card payment or a refund, never income. */
  isCard?: boolean;
  processor?: ProcessorId;
  /** Normalized values of the type column that mean a transfer. */
  transferTypes?: RegExp;
  /** Normalized values of the type column for rows that move no money. */
  memoTypes?: RegExp;
  /** True if the amount column is what remains after the fee. */
  isAmountNet?: boolean;
}

const POSITIVE_CARD = { isCard: true, positiveDirection: 'out' } as const;

const STRIPE = {
  name: 'Stripe',
  processor: 'stripe',
  positiveDirection: 'in',
  transferTypes: /^(payout|topup)/,
} as const;

/** A profile applies when the header has all of its normalized `columnNames`. */
const SOURCE_PROFILES: (SourceProfile & { columnNames: string[] })[] = [
  { name: 'Amex', columnNames: ['extended details'], ...POSITIVE_CARD },
  { name: 'Amex', columnNames: ['card member'], ...POSITIVE_CARD },
  {
    name: 'Apple Card',
    columnNames: ['clearing date', 'merchant'],
    ...POSITIVE_CARD,
  },
  {
    name: 'Discover',
    columnNames: ['trans date', 'post date', 'category'],
    ...POSITIVE_CARD,
  },
  {
    name: 'Capital One card',
    columnNames: ['card no', 'posted date', 'category'],
    isCard: true,
  },
  {
    name: 'Chase card',
    columnNames: ['transaction date', 'post date', 'category', 'type'],
    isCard: true,
    positiveDirection: 'in',
  },
  {
    name: 'Chase checking',
    columnNames: ['details', 'check or slip'],
    positiveDirection: 'in',
  },
  {
    name: 'Bank of America',
    columnNames: ['running bal'],
    positiveDirection: 'in',
  },
  {
    name: 'Mercury',
    columnNames: ['date utc', 'status'],
    positiveDirection: 'in',
  },
  {
    name: 'QuickBooks Self-Employed',
    columnNames: ['bank', 'account', 'receipt'],
    positiveDirection: 'in',
  },
  {
    name: 'PayPal',
    columnNames: ['gross', 'fee', 'name', 'transaction id'],
    processor: 'paypal',
    positiveDirection: 'in',
    transferTypes: /withdraw|(bank|card) deposit|\bhold\b|reserve|release/,
    memoTypes: /authorization|cart item|invoice (sent|received|item)|^order$/,
  },
  { ...STRIPE, columnNames: ['reporting category'] },
  { ...STRIPE, columnNames: ['available on utc'] },
  { ...STRIPE, columnNames: ['amount refunded', 'fee'] },
  {
    name: 'Venmo',
    columnNames: ['amount total', 'from', 'to'],
    processor: 'venmo',
    positiveDirection: 'in',
    transferTypes: /transfer|add funds/,
    isAmountNet: true,
  },
  {
    name: 'Upwork',
    columnNames: ['ref id', 'type'],
    processor: 'upwork',
    positiveDirection: 'in',
    transferTypes: /^withdrawal$/,
  },
];

export function findSourceProfile(
  headerNames: readonly string[],
): SourceProfile | null {
  return (
    SOURCE_PROFILES.find(({ columnNames }) =>
      columnNames.every((name) => headerNames.includes(name)),
    ) ?? null
  );
}
