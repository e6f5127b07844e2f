import { clamp, range } from 'es-toolkit/math';

import { findBalanceCheck } from '../balance/balance';
import { sliceByDate } from '../collections';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  expandRange,
  getLaterDate,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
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

function getNetPay(
  { reserveRate }: Settings,
  pay: { amount: Cents; tag: Tag },
): Cents {
  return splitIncome({ ...pay, reserveRate }).net;
}

/** Returns the first date whose usual pay the cash does not include. */
function getFirstUncountedDate(
  ledger: Ledger,
  today: CalendarDate,
): CalendarDate {
  const { firstUseDate, paySchedule } = ledger.settings;
  const check = findBalanceCheck(ledger);
  if (!check) return firstUseDate ?? today;

  const { date, pendingPayDate } = check;
  // Onboarding does not ask about that day's pay, but it asks for the next pay date.
  const isNamedInOnboarding =
    date === firstUseDate && date === paySchedule?.anchorDate;
  return pendingPayDate === date || isNamedInOnboarding
    ? date
    : addDays(date, 1);
}

/** Returns the total of the incomes in `dateRange` that can be the usual pay. */
function sumLoggedPay(
  { settings, transactions }: Ledger,
  dateRange: DateRange,
  today: CalendarDate,
): Cents {
  return sumAmounts(
    sliceByDate(listIncomes(transactions), dateRange).filter(
      (income) =>
        income.tag === settings.usualPay?.tag &&
        !isLateIncome(income, today) &&
        !isExtraIncome(income),
    ),
  );
}

/** Returns the net usual pay of each pay date, less the income already logged for it. */
export function listOutstandingPay(
  ledger: Ledger,
  { start: today, end }: DateRange,
): DatedAmount[] {
  const { settings } = ledger;
  const usualPay = getActiveUsualPay(settings);
  if (!usualPay) return [];

  const start = getLaterDate(today, getFirstUncountedDate(ledger, today));
  return listScheduledPayDates(settings, { start, end })
    .map((date) => {
      const payRange = expandRange(
        { start: date, end: date },
        PAY_DATE_TOLERANCE_DAYS,
      );
      const amount = usualPay.amount - sumLoggedPay(ledger, payRange, today);
      return { date, amount: getNetPay(settings, { ...usualPay, amount }) };
    })
    .filter(({ amount }) => amount > 0);
}

/** Returns the net part of the next usual pay that arrived in `period`, on top of the period's own. */
export function getEarlyPay(ledger: Ledger, period: DateRange): Cents {
  const { settings } = ledger;
  const usualPay = getActiveUsualPay(settings);
  const nextDay = addDays(period.end, 1);
  const [payDate] = listScheduledPayDates(settings, {
    start: nextDay,
    end: nextDay,
  });
  if (!usualPay || !payDate) return 0;

  const lastDays = {
    ...period,
    start: addDays(payDate, -PAY_DATE_TOLERANCE_DAYS),
  };
  const surplus = sumLoggedPay(ledger, period, payDate) - usualPay.amount;
  const maxAmount = Math.min(
    usualPay.amount,
    sumLoggedPay(ledger, lastDays, payDate),
  );
  return getNetPay(settings, {
    ...usualPay,
    amount: clamp(surplus, 0, maxAmount),
  });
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

  const firstDate = getFirstUncountedDate(ledger, end);
  const latestPay = sliceByDate(listIncomes(transactions), { end }).findLast(
    ({ tag }) => tag === usualPay.tag,
  );
  const start = latestPay
    ? getLaterDate(
        firstDate,
        addDays(latestPay.date, PAY_DATE_TOLERANCE_DAYS + 1),
      )
    : firstDate;
  return listScheduledPayDates(settings, { start, end }).map((date) => ({
    ...usualPay,
    date,
  }));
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
