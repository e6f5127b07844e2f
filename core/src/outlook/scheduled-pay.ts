import { range } from 'es-toolkit/math';

import { findBalanceCheck } from '../balance/balance';
import { sliceByDate } from '../collections';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  getLaterDate,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import { sumAmounts } from '../money';
import { type DatedAmount } from '../periods/income-projection';
import { getPaySequence } from '../periods/pay-schedule';
import { getActiveSchedule, getCurrentPeriod } from '../periods/periods';
import type { Settings } from '../settings/settings';
import { splitIncome } from '../tax/reserve-rate';
import type { Tag } from '../transactions/classification';
import { isLateIncome } from '../transactions/transaction';
import { isExtraIncome } from '../transactions/extra-income';
import { listIncomes } from '../transactions/incomes';

/** Covers pay moved by a long weekend, without overlap between weekly pay dates. */
const PAY_DATE_TOLERANCE_DAYS = 3;

/** Returns null in Manual mode, where a stored usual pay is kept but unused. */
export function getActiveUsualPay(settings: Settings): Settings['usualPay'] {
  return getActiveSchedule(settings) && settings.usualPay;
}

export function listScheduledPayDates(
  settings: Settings,
  { start, end }: DateRange,
): CalendarDate[] {
  const schedule = getActiveSchedule(settings);
  if (!schedule) return [];
  const sequence = getPaySequence(schedule);
  return range(
    sequence.findIndex(addDays(start, -1)) + 1,
    sequence.findIndex(end) + 1,
  ).map(sequence.getDate);
}

/** Returns the net usual pay of each pay date, less the income already logged for it. */
export function listOutstandingPay(
  { settings, transactions }: Ledger,
  { start: today, end }: DateRange,
): DatedAmount[] {
  const usualPay = getActiveUsualPay(settings);
  if (!usualPay) return [];

  const sumLoggedPay = (payDate: CalendarDate) => {
    const incomes = sliceByDate(listIncomes(transactions), {
      start: addDays(payDate, -PAY_DATE_TOLERANCE_DAYS),
      end: addDays(payDate, PAY_DATE_TOLERANCE_DAYS),
    }).filter(
      (income) =>
        income.tag === usualPay.tag &&
        !isLateIncome(income, today) &&
        !isExtraIncome(income),
    );
    return sumAmounts(incomes);
  };

  return listScheduledPayDates(settings, { start: today, end })
    .map((date) => ({
      date,
      amount: splitIncome({
        amount: usualPay.amount - sumLoggedPay(date),
        tag: usualPay.tag,
        reserveRate: settings.reserveRate,
      }).net,
    }))
    .filter(({ amount }) => amount > 0);
}

interface ScheduledPay extends DatedAmount {
  tag: Tag;
}

/**
 * Returns the usual pay of each pay date through `end` that is in neither the
 * balance check nor a later income. The projection stops counting it after its date.
 */
export function listUnloggedPay(
  ledger: Ledger,
  end: CalendarDate,
): ScheduledPay[] {
  const { settings, transactions } = ledger;
  const usualPay = getActiveUsualPay(settings);
  if (!usualPay) return [];

  const checkDate =
    findBalanceCheck(ledger)?.date ?? settings.firstUseDate ?? end;
  const latestPay = sliceByDate(listIncomes(transactions), { end })
    .filter(({ tag }) => tag === usualPay.tag)
    .at(-1);
  const loggedThrough = latestPay
    ? getLaterDate(checkDate, addDays(latestPay.date, PAY_DATE_TOLERANCE_DAYS))
    : checkDate;
  return listScheduledPayDates(settings, {
    start: addDays(loggedThrough, 1),
    end,
  }).map((date) => ({ ...usualPay, date }));
}

/** Returns the usual pay of the current and the next period, or null if none is set. */
export function findScheduledPay(
  ledger: Ledger,
  today: CalendarDate,
): { current: ScheduledPay; next: ScheduledPay } | null {
  const usualPay = getActiveUsualPay(ledger.settings);
  if (!usualPay) return null;
  const { start, end } = getCurrentPeriod(ledger, today);
  return {
    current: { ...usualPay, date: start },
    next: { ...usualPay, date: addDays(end, 1) },
  };
}
