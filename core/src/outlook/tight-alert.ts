import { memoizeByDate } from '../collections';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  listDates,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import { findLowestDay } from './daily-balances';
import { type DailyBalance, type Outlook, projectOutlook } from './projection';

/** The alert looks at today and this many days after it. */
export const ALERT_WINDOW_DAYS = 14;

/** `date` and `balance` are those of the first day under the threshold. */
export interface TightAlert extends DailyBalance {
  threshold: Cents;
  /** How far `balance` is under the threshold. */
  shortfall: Cents;
  lowestDay: DailyBalance;
}

export type DayStatus = 'covered' | 'underThreshold' | 'belowZero' | 'alert';

/** `days` must start today. */
export function sliceAlertWindow<Day>(days: readonly Day[]): Day[] {
  return days.slice(0, ALERT_WINDOW_DAYS + 1);
}

export function findTightAlert({
  days,
  threshold,
}: Outlook): TightAlert | null {
  const windowDays = sliceAlertWindow(days);
  const tightDay = windowDays.find(({ balance }) => balance < threshold);
  if (!tightDay) return null;
  return {
    date: tightDay.date,
    balance: tightDay.balance,
    threshold,
    shortfall: threshold - tightDay.balance,
    lowestDay: findLowestDay(windowDays),
  };
}

/** Returns the alert that the app shows on `today`, projecting only its window. */
export const findAlertOn = memoizeByDate((ledger: Ledger, today) => {
  const end = addDays(today, ALERT_WINDOW_DAYS);
  const outlook = projectOutlook(ledger, today, end);
  return outlook && findTightAlert(outlook);
});

export function getDayStatus(
  outlook: Outlook,
  { date, balance }: DailyBalance,
): DayStatus {
  if (balance >= outlook.threshold) return 'covered';
  if (date === findTightAlert(outlook)?.date) return 'alert';
  return balance < 0 ? 'belowZero' : 'underThreshold';
}

interface DatedAlert {
  date: CalendarDate;
  alert: TightAlert;
}

/**
 * Returns the dates in `range` on which the app would show the alert if it were
 * opened with `ledger` unchanged. Each date is projected afresh, so income that
 * is late by then no longer counts, and a notification agrees with the screen.
 */
export function listDatedAlerts(
  ledger: Ledger,
  range: DateRange,
): DatedAlert[] {
  return listDates(range).flatMap((date) => {
    const alert = findAlertOn(ledger, date);
    return alert ? { date, alert } : [];
  });
}
