import type { z } from 'zod';

import { getBalance } from '../balance/balance';
import { type CalendarDate, getEarlierDate, MAX_DATE } from '../dates';
import type { Change, Draft, Rule } from '../ledger/change';
import { applyRecords, type Ledger } from '../ledger/ledger';
import type { Timestamp } from '../ledger/record';
import { allowBlank, type Cents, signedAmountInputSchema } from '../money';
import { getQuarterId, type QuarterKey } from './quarter-dates';
import { isAwaitingPayment, type QuarterSummary } from './quarter-summary';
import { listReserveMovements } from './reserve';
import { type TaxPayment, taxPaymentSchema } from './tax-records';

const AMOUNT_MESSAGE = 'Enter an amount above 0';

/** Either amount can be blank or 0, as long as the other is not. */
const optionalAmountInputSchema = allowBlank(
  signedAmountInputSchema.refine((amount) => amount >= 0, AMOUNT_MESSAGE),
).transform((amount) => amount ?? 0);

export const taxPaymentInputSchema = taxPaymentSchema
  .pick({ id: true, taxYear: true, quarter: true, date: true })
  .extend({
    federalAmount: optionalAmountInputSchema,
    stateAmount: optionalAmountInputSchema,
  })
  .refine(({ federalAmount, stateAmount }) => federalAmount + stateAmount > 0, {
    path: ['federalAmount'],
    error: AMOUNT_MESSAGE,
  });

type TaxPaymentInput = z.output<typeof taxPaymentInputSchema>;

function findTaxPayment(
  { taxPayments }: Ledger,
  id: string,
): TaxPayment | undefined {
  return taxPayments.find((payment) => payment.id === id);
}

/** A quarter that no longer awaits payment is being back-filled, so it was likely paid when due. */
export function getDefaultPaymentDate(
  { status, dueDate }: QuarterSummary,
  today: CalendarDate,
): CalendarDate {
  return status === 'paid' || isAwaitingPayment(status)
    ? today
    : getEarlierDate(dueDate, today);
}

function createPaymentDraft(
  ledger: Ledger,
  input: TaxPaymentInput,
  now: Timestamp,
): Draft<TaxPayment> {
  const postedAt = findTaxPayment(ledger, input.id)?.postedAt ?? now;
  return { ...input, type: 'taxPayment', postedAt };
}

/** Creates the payment with `input.id`, or updates it if it exists. */
export const saveTaxPayment: Rule<TaxPaymentInput> = (
  ledger,
  input,
  { now },
) => ({ put: [createPaymentDraft(ledger, input, now)] });

export function deleteTaxPayment(ledger: Ledger, id: string): Change {
  const payment = findTaxPayment(ledger, id);
  return payment ? { remove: [payment] } : {};
}

export interface PaymentFunding {
  fromReserve: Cents;
  /** The payment's signed effect on the balance. It can be positive if a balance check already includes it. */
  balanceChange: Cents;
}

/** Returns how the payment would be funded if `saveTaxPayment` ran at `now`. */
export function previewTaxPayment(
  ledger: Ledger,
  input: TaxPaymentInput,
  now: Timestamp,
): PaymentFunding {
  const payment: TaxPayment = {
    ...createPaymentDraft(ledger, input, now),
    createdAt: now,
    updatedAt: now,
  };
  const unpaidLedger = {
    ...ledger,
    taxPayments: ledger.taxPayments.filter(({ id }) => id !== payment.id),
  };
  const paidLedger = applyRecords(unpaidLedger, [payment]);
  const draw = listReserveMovements(paidLedger, payment.taxYear).find(
    ({ event }) => event.id === payment.id,
  );
  const fromReserve = Math.abs(draw?.amount ?? 0);
  const cashSpent =
    getBalance(unpaidLedger, MAX_DATE).cash -
    getBalance(paidLedger, MAX_DATE).cash;
  return { fromReserve, balanceChange: fromReserve - cashSpent };
}

export const setQuarterWaived: Rule<{ key: QuarterKey; isWaived: boolean }> = (
  _,
  { key, isWaived },
) => {
  const waiver: Draft = {
    type: 'quarterWaiver',
    id: `quarter-waiver:${getQuarterId(key)}`,
    taxYear: key.taxYear,
    quarter: key.quarter,
  };
  return isWaived ? { put: [waiver] } : { remove: [waiver] };
};
