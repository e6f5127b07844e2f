import { maxBy } from 'es-toolkit/array';
import { z } from 'zod';

import { type CalendarDate, calendarDateSchema } from '../dates';
import type { Change, Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { amountOrZeroInputSchema, type Cents, sumAmounts } from '../money';
import { getFilingDeadline, indexReserveMovements } from './reserve';
import { findTaxSettlement, summarizeReserveYear } from './reserve-year';

export interface ReserveAdjustmentInput {
  id: string;
  taxYear: number;
  direction: 'add' | 'release';
  amount: Cents;
}

/** Moves money between the balance and the reserve. A release is capped at what is held. */
export const adjustReserve: Rule<ReserveAdjustmentInput> = (
  ledger,
  { id, taxYear, direction, amount },
  { today, now },
) => {
  const { held, isSettled } = summarizeReserveYear(ledger, taxYear, today);
  const signedAmount = direction === 'add' ? amount : -Math.min(amount, held);
  if (isSettled || signedAmount === 0) return {};
  return {
    put: [
      {
        type: 'reserveAdjustment',
        id,
        taxYear,
        date: today,
        postedAt: now,
        amount: signedAmount,
      },
    ],
  };
};

export function deleteReserveAdjustment(ledger: Ledger, id: string): Change {
  return {
    remove: ledger.reserveAdjustments.filter(
      (adjustment) => adjustment.id === id,
    ),
  };
}

export const settlementInputSchema = z.object({
  taxYear: z.int(),
  outcome: z.enum(['payment', 'refund']),
  amount: amountOrZeroInputSchema,
  date: calendarDateSchema,
});

export type SettlementInput = z.output<typeof settlementInputSchema>;

/** Returns how much the balance changes when a year that holds `held` is settled. */
export function getSettlementEffect(
  held: Cents,
  { outcome, amount }: Pick<SettlementInput, 'outcome' | 'amount'>,
): Cents {
  return outcome === 'refund' ? held + amount : held - amount;
}

/** Records the final payment or the refund of an ended year, which releases what it holds. */
export const settleTaxYear: Rule<SettlementInput> = (
  ledger,
  { taxYear, outcome, amount, date },
  { now },
) => ({
  put: [
    {
      type: 'taxSettlement',
      id: `tax-settlement:${taxYear}`,
      taxYear,
      date,
      postedAt: findTaxSettlement(ledger, taxYear)?.postedAt ?? now,
      finalPayment: outcome === 'payment' ? amount : 0,
      refund: outcome === 'refund' ? amount : 0,
    },
  ],
});

export function reopenTaxYear(ledger: Ledger, taxYear: number): Change {
  const settlement = findTaxSettlement(ledger, taxYear);
  return settlement ? { remove: [settlement] } : {};
}

/** Returns the latest year that still holds money after its filing deadline. */
export function findYearToSettle(
  ledger: Ledger,
  today: CalendarDate,
): { taxYear: number; held: Cents } | null {
  const candidates = [...indexReserveMovements(ledger)]
    .map(([taxYear, movements]) => ({ taxYear, held: sumAmounts(movements) }))
    .filter(
      ({ taxYear, held }) => held > 0 && today >= getFilingDeadline(taxYear),
    );
  return maxBy(candidates, ({ taxYear }) => taxYear) ?? null;
}
