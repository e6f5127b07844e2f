import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { sliceByDate } from '../collections';
import type { CalendarDate, DateRange } from '../dates';
import { type Cents, sumAmounts } from '../money';
import { findLowestDay } from './daily-balances';
import { findRecoveryDate, sliceDip } from './dip';
import type { KnownItem } from './known-items';
import type { Outlook, OutlookDay } from './projection';

export type CashFlowItem = KnownItem & { balanceAfter: Cents };

/** What takes `startBalance` to `endBalance`. The parts add up exactly. */
interface CashFlowSummary {
  startBalance: Cents;
  knownItems: CashFlowItem[];
  estimatedIncome: Cents;
  estimatedSpending: Cents;
  endBalance: Cents;
}

/** A day's estimates come first, so that its last item leaves the day's balance. */
function listCashFlowItems({
  knownItems,
  balance,
}: OutlookDay): CashFlowItem[] {
  let balanceAfter = balance - sumAmounts(knownItems);
  return knownItems.map((item) => {
    balanceAfter += item.amount;
    return { ...item, balanceAfter };
  });
}

/** Sums the days of `outlook` in `range`. */
export function summarizeCashFlow(
  outlook: Outlook,
  range: DateRange,
): CashFlowSummary {
  const days = sliceByDate(outlook.days, range);
  const knownItems = days.flatMap(listCashFlowItems);
  const estimatedIncome = sumBy(days, (day) => day.estimatedIncome);
  const estimatedSpending = sumBy(days, (day) => day.estimatedSpending);
  const endBalance = days.at(-1)?.balance ?? outlook.currentBalance;
  return {
    startBalance:
      endBalance - sumAmounts(knownItems) - estimatedIncome + estimatedSpending,
    knownItems,
    estimatedIncome,
    estimatedSpending,
    endBalance,
  };
}

/** The money that goes out by the day of the alert. Totals are positive. */
export interface AlertCause {
  bills: KnownItem[];
  billTotal: Cents;
  otherPayments: KnownItem[];
  otherPaymentTotal: Cents;
  estimatedSpending: Cents;
  /** The lowest balance of the whole dip, which the remedies are sized to. */
  lowestBalance: Cents;
  /** The day when income lifts the balance back to the threshold, if that is near. */
  recoveryDate: CalendarDate | null;
}

export function getAlertCause(
  outlook: Outlook,
  alertDate: CalendarDate,
): AlertCause {
  const { knownItems, estimatedSpending } = summarizeCashFlow(outlook, {
    start: outlook.today,
    end: alertDate,
  });
  const [bills, otherPayments] = partition(
    knownItems.filter(({ amount }) => amount < 0),
    ({ kind }) => kind === 'bill',
  );
  return {
    bills,
    billTotal: Math.abs(sumAmounts(bills)),
    otherPayments,
    otherPaymentTotal: Math.abs(sumAmounts(otherPayments)),
    estimatedSpending,
    lowestBalance: findLowestDay(sliceDip(outlook, outlook.days)).balance,
    recoveryDate: findRecoveryDate(outlook),
  };
}
