import { memoizeByDate } from '../collections';
import { addDays, type CalendarDate, formatDate } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { listDatedAlerts } from '../outlook/tight-alert';
import type { NotificationCandidate } from './notification-candidate';
import { getTightAlertId } from './notification-id';

/** Each morning costs one projection. */
const LOOKAHEAD_DAYS = 21;

/** With at most 26 quarter reminders, this keeps the total at 40 of the 64 that iOS retains. */
const MAX_NOTIFICATION_COUNT = 14;

function projectTightNotifications(
  ledger: Ledger,
  today: CalendarDate,
): NotificationCandidate[] {
  const end = addDays(today, LOOKAHEAD_DAYS);
  return listDatedAlerts(ledger, { start: today, end })
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map(({ date, alert }) => ({
      id: getTightAlertId(date),
      date,
      title:
        alert.date === date
          ? 'Money is tight today'
          : `Money gets tight on ${formatDate(alert.date, date)}`,
      body: 'Tap to see why, and what you can do about it.',
      // Planning runs only while the app is open, where the banner already shows.
      canCatchUp: false,
    }));
}

/** Memoized, since planning also runs on each change of app state with the ledger unchanged. */
export const listTightNotifications = memoizeByDate(projectTightNotifications);
