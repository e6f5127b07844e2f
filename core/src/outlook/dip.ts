import type { CalendarDate } from '../dates';
import type { Cents } from '../money';
import { findLowestDay } from './daily-balances';
import type { DailyBalance, Outlook } from './projection';
import { ALERT_WINDOW_DAYS, sliceAlertWindow } from './tight-alert';

/** A recovery further away than this is too uncertain to plan for. */
const MAX_DIP_DAYS = 31;

/** Returns the index of the day when income ends the window's last tight stretch, or -1. */
function findRecoveryIndex({ days, threshold }: Outlook): number {
  const isTightByDay = days
    .slice(0, MAX_DIP_DAYS + 1)
    .map(({ balance }) => balance < threshold);
  const lastTightIndex = sliceAlertWindow(isTightByDay).lastIndexOf(true);
  return lastTightIndex === -1
    ? -1
    : isTightByDay.indexOf(false, lastTightIndex);
}

export function findRecoveryDate(outlook: Outlook): CalendarDate | null {
  return outlook.days[findRecoveryIndex(outlook)]?.date ?? null;
}

/**
 * Returns the `days` that a remedy has to cover: the alert window, extended to
 * the recovery. Covering only the window would bring the alert back tomorrow.
 */
export function sliceDip(
  outlook: Outlook,
  days: readonly DailyBalance[],
): DailyBalance[] {
  return days.slice(
    0,
    Math.max(ALERT_WINDOW_DAYS + 1, findRecoveryIndex(outlook)),
  );
}

/** Returns the amount that lifts the whole dip to the threshold. */
export function getDipShortfall(outlook: Outlook): Cents {
  const { balance } = findLowestDay(sliceDip(outlook, outlook.days));
  return outlook.threshold - balance;
}
