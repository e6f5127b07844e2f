import { z } from 'zod';

import { sliceByDate } from '../collections';
import {
  addDays,
  type CalendarDate,
  calendarDateSchema,
  countDaysBetween,
} from '../dates';
import { amountInputSchema, type Cents } from '../money';
import { findLowestDay, offsetBalances } from './daily-balances';
import { getDayIncome } from './next-payment';
import { type DailyBalance, getOutlookRange, type Outlook } from './projection';
import { ALERT_WINDOW_DAYS, sliceAlertWindow } from './tight-alert';

/** How far `getRunway` and `assessPurchase` expect their outlook to reach. */
const LONG_RANGE_DAYS = 365;

export function getLongRangeEnd(today: CalendarDate): CalendarDate {
  return addDays(today, LONG_RANGE_DAYS);
}

function sliceWindowFrom(
  days: readonly DailyBalance[],
  date: CalendarDate,
): DailyBalance[] {
  return sliceAlertWindow(sliceByDate(days, { start: date }));
}

/** Returns the most that can go out on `date` with no tight day in the 14 days after it. */
export function getSafeToSpend(
  { days, threshold, today }: Outlook,
  date: CalendarDate = today,
): Cents {
  const { balance } = findLowestDay(sliceWindowFrom(days, date));
  return Math.max(0, balance - threshold);
}

interface Runway {
  /** The first day that ends below zero. */
  endDate: CalendarDate;
  dayCount: number;
}

/** Returns how long the balance lasts with no income, or null if it outlasts `outlook`. */
export function getRunway({ days, today }: Outlook): Runway | null {
  let incomeTotal = 0;
  for (const day of days) {
    incomeTotal += getDayIncome(day);
    if (day.balance < incomeTotal) {
      return { endDate: day.date, dayCount: countDaysBetween(today, day.date) };
    }
  }
  return null;
}

export const purchaseInputSchema = z.object({
  amount: amountInputSchema,
  date: calendarDateSchema,
});

export type Purchase = z.output<typeof purchaseInputSchema>;

interface PurchaseAssessment {
  isAffordable: boolean;
  /** The balances with the purchase, from today through 14 days after it. */
  days: DailyBalance[];
  lowestDay: DailyBalance;
  /** The first day in the calendar, from the purchase on, when it is affordable. */
  earliestDate: CalendarDate | null;
}

/** Tries a purchase without saving it. `date` must be in `getOutlookRange`. */
export function assessPurchase(
  outlook: Outlook,
  { amount, date }: Purchase,
): PurchaseAssessment {
  const windowEnd = addDays(date, ALERT_WINDOW_DAYS);
  const days = offsetBalances(
    sliceByDate(outlook.days, { end: windowEnd }),
    -amount,
    { start: date },
  );
  const earliestDay = sliceByDate(outlook.days, {
    start: date,
    end: getOutlookRange(outlook.today).end,
  }).find((day) => getSafeToSpend(outlook, day.date) >= amount);
  return {
    isAffordable: amount <= getSafeToSpend(outlook, date),
    days,
    lowestDay: findLowestDay(sliceWindowFrom(days, date)),
    earliestDate: earliestDay?.date ?? null,
  };
}
