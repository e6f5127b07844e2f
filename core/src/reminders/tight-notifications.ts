import {
  addDays,
  type CalendarDate,
  type DateRange,
  formatDate,
  listDates,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import { findAlertOn, listDatedAlerts } from '../outlook/tight-alert';
import { type IncrementalTask, visitInBatches } from '../tasks';
import type { NotificationCandidate } from './notification-candidate';
import { getTightAlertId } from './notification-id';

/** Each day costs one projection. */
const LOOKAHEAD_DAYS = 21;

/** With at most 26 quarter reminders, this keeps the total at 40 of the 64 that iOS retains. */
const MAX_NOTIFICATION_COUNT = 14;

function getLookaheadRange(today: CalendarDate): DateRange {
  return { start: today, end: addDays(today, LOOKAHEAD_DAYS) };
}

export function listTightNotifications(
  ledger: Ledger,
  today: CalendarDate,
): NotificationCandidate[] {
  return listDatedAlerts(ledger, getLookaheadRange(today))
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

/** Fills the cache that `listTightNotifications` reads, one projection at a time. */
export function* precomputeTightAlerts(
  ledger: Ledger,
  today: CalendarDate,
): IncrementalTask<void> {
  const dates = listDates(getLookaheadRange(today));
  yield* visitInBatches(dates, (date) => findAlertOn(ledger, date), 1);
}
