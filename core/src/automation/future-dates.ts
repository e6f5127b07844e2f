import { addDays, type CalendarDate, getEarlierDate } from '../dates';
import { mergeChanges, type Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { getCurrentPeriod } from '../periods/periods';
import { updateSettings } from '../settings/settings-rules';

/**
 * Returns a date that the app once recorded as today and that is still ahead:
 * the clock is wrong now, or was then. One day is allowed for time zones.
 */
export function findFutureDate(
  { settings, balanceChecks, goals, goalTransfers }: Ledger,
  today: CalendarDate,
): CalendarDate | undefined {
  return [
    settings.firstUseDate ?? today,
    ...balanceChecks.map(({ date }) => date),
    ...goals.map(({ startDate }) => startDate),
    goalTransfers.at(-1)?.date ?? today,
  ].find((date) => date > addDays(today, 1));
}

/** Moves those dates to today, once the user has confirmed that the clock is right. */
export const resetFutureDates: Rule<undefined> = (
  ledger,
  _,
  { today, now },
) => {
  const { settings, balanceChecks, goals, goalTransfers } = ledger;
  const startDate = getCurrentPeriod(ledger, today).start;
  const put = [
    ...balanceChecks
      .filter(({ date }) => date > today)
      .map((check) => ({ ...check, date: today, postedAt: now })),
    ...goals
      .filter((goal) => goal.startDate > today)
      .map((goal) => ({ ...goal, startDate })),
    ...goalTransfers
      .filter(({ date }) => date > today)
      .map((transfer) => ({ ...transfer, date: today })),
  ];
  const firstUseDate = getEarlierDate(settings.firstUseDate ?? today, today);
  return mergeChanges([{ put }, updateSettings(ledger, { firstUseDate })]);
};
