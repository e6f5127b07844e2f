import { addDays, type CalendarDate } from '../dates';
import { type Cents, sumAmounts } from '../money';
import { findLowestDay, offsetBalances } from './daily-balances';
import { isIncomeItem } from './known-items';
import type { DailyBalance, Outlook, OutlookDay } from './projection';
import { ALERT_WINDOW_DAYS } from './tight-alert';

const PAYMENT_DELAY_DAYS = 7;

/** A payment further away than this has no bearing on the coming weeks. */
const MAX_PAYMENT_LEAD_DAYS = 28;

export function getDayIncome(day: OutlookDay): Cents {
  return sumAmounts(day.knownItems.filter(isIncomeItem)) + day.estimatedIncome;
}

/** True if `day` has income with a date of its own, unlike a statistical lower bound. */
export function hasDatedPayment(outlook: Outlook, day: OutlookDay): boolean {
  return (
    day.knownItems.some(isIncomeItem) ||
    (outlook.incomeMethod === 'regular' && day.estimatedIncome > 0)
  );
}

interface LateScenario {
  /** Null if no payment has a date of its own. */
  paymentDate: CalendarDate | null;
  delayedDate: CalendarDate;
  days: DailyBalance[];
  /** The lowest day while the payment is outstanding. */
  lowestDay: DailyBalance;
  isTight: boolean;
}

/**
 * Projects the balance with the next payment PAYMENT_DELAY_DAYS late. Where no
 * payment has a date, all estimated income is delayed instead.
 */
export function projectLatePayment(outlook: Outlook): LateScenario | null {
  const upcomingDays = outlook.days.slice(0, MAX_PAYMENT_LEAD_DAYS + 1);
  const datedPayment = upcomingDays.find((day) =>
    hasDatedPayment(outlook, day),
  );
  const paymentDay =
    datedPayment ?? upcomingDays.find((day) => day.estimatedIncome > 0);
  if (!paymentDay) return null;

  const onTimeDays = outlook.days.slice(
    0,
    MAX_PAYMENT_LEAD_DAYS + PAYMENT_DELAY_DAYS + 1,
  );
  const days = (datedPayment ? [datedPayment] : onTimeDays).reduce(
    (balances: DailyBalance[], day) =>
      offsetBalances(balances, -getDayIncome(day), {
        start: day.date,
        end: addDays(day.date, PAYMENT_DELAY_DAYS - 1),
      }),
    onTimeDays,
  );
  const paymentIndex = outlook.days.indexOf(paymentDay);
  // Delayed estimates never catch up, so they affect the whole alert window.
  const endIndex = Math.max(
    paymentIndex + PAYMENT_DELAY_DAYS,
    datedPayment ? 0 : ALERT_WINDOW_DAYS + 1,
  );
  const lowestDay = findLowestDay(days.slice(paymentIndex, endIndex));
  return {
    paymentDate: datedPayment?.date ?? null,
    delayedDate: addDays(paymentDay.date, PAYMENT_DELAY_DAYS),
    days,
    lowestDay,
    isTight: lowestDay.balance < outlook.threshold,
  };
}
