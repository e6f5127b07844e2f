import { type Cents, MAX_AMOUNT } from '../../money';
import { type Conventions, findTypeDirection } from './conventions';
import type { RawRow } from './fields';
import { findDirectionSuffix, parseStatementAmount } from './parse-amount';
import type { SourceProfile } from './source-profiles';

const MONEY_FIELDS = [
  'amount',
  'debit',
  'credit',
  'fee',
  'refundedAmount',
  'reserve',
] as const;

/** Accounting formats write zero as a dash. */
const DASH_ONLY = /^\$? ?[-–—]+$/;
const MAX_QUOTED_LENGTH = 30;

type MoneyValues = Partial<Record<(typeof MONEY_FIELDS)[number], Cents>>;

interface RowAmounts {
  amount: Cents;
  fee: Cents;
  refundedAmount: Cents;
  reserveAmount: Cents | null;
}

export function quoteValue(text: string): string {
  return `“${text.slice(0, MAX_QUOTED_LENGTH)}”`;
}

/** Returns the amount with money in positive, or null if its direction is unknown. */
function applyDirection(
  { amount, debit = 0, credit = 0 }: MoneyValues,
  amountText: string,
  typeWords: string,
  { positiveDirection, areDebitsPositive }: Conventions,
): Cents | null {
  if (amount === undefined || debit !== 0 || credit !== 0) {
    return Math.abs(credit) - (areDebitsPositive ? debit : Math.abs(debit));
  }
  const suffix = findDirectionSuffix(amountText);
  if (suffix) return suffix === 'in' ? Math.abs(amount) : -Math.abs(amount);

  const direction =
    positiveDirection === 'byType'
      ? findTypeDirection(typeWords)
      : positiveDirection;
  if (!direction) return null;
  return direction === 'in' ? amount : -amount;
}

/** Returns the row's amounts, or the cause of failure in the user's words. */
export function readRowAmounts(
  { fields }: RawRow,
  typeWords: string,
  conventions: Conventions,
  profile: SourceProfile | null,
): RowAmounts | { error: string } {
  const values: MoneyValues = {};
  for (const field of MONEY_FIELDS) {
    const text = fields[field];
    if (!text || DASH_ONLY.test(text)) continue;
    const value = parseStatementAmount(text, conventions.decimalMark);
    if (value === null) {
      return { error: `${quoteValue(text)} is not a clear amount` };
    }
    if (Math.abs(value) > MAX_AMOUNT) {
      return { error: 'The amount is over 999,999,999.99' };
    }
    values[field] = value;
  }
  if ((values.amount ?? values.debit ?? values.credit) === undefined) {
    return { error: 'The amount is missing' };
  }

  const amount = applyDirection(
    values,
    fields.amount ?? '',
    typeWords,
    conventions,
  );
  if (amount === null) {
    return { error: 'The row does not say whether money came in or went out' };
  }

  // Sources disagree on the sign of a fee. It is a cost, except on a refunded sale.
  const isFeeReturned = amount < 0 && /refund|reversal/.test(typeWords);
  const feeSize = Math.abs(values.fee ?? 0);
  const fee = isFeeReturned && feeSize > 0 ? -feeSize : feeSize;
  return {
    amount: profile?.isAmountNet ? amount + fee : amount,
    fee,
    refundedAmount: Math.abs(values.refundedAmount ?? 0),
    reserveAmount: values.reserve ?? null,
  };
}
