import {
  addDays,
  type CalendarDate,
  type DateRange,
  formatDate,
  listDates,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import { projectOutlook } from '../outlook/projection';
import { findAlertOn, listDatedAlerts } from '../outlook/tight-alert';
import { type IncrementalTask, visitInBatches } from '../tasks';
import type { NotificationCandidate } from './notification-candidate';
import { getBalanceRequestId, getTightAlertId } from './notification-id';

/** Each day costs one projection. */
const LOOKAHEAD_DAYS = 21;

/** With at most 26 quarter reminders, this keeps the total at 40 of the 64 that iOS retains. */
const MAX_NOTIFICATION_COUNT = 14;

const BALANCE_REQUEST_LEAD_DAYS = 7;

function getLookaheadRange(today: CalendarDate): DateRange {
  return { start: today, end: addDays(today, LOOKAHEAD_DAYS) };
}

/**
 * A dated alert counts no spending while the app stays shut, so it can miss a
 * tight day that the calendar shows. That day gets one request for a balance.
 */
function listBalanceRequests(
  ledger: Ledger,
  today: CalendarDate,
): NotificationCandidate[] {
  const tightDay = projectOutlook(ledger, today)?.days.find(
    ({ balance }) => balance < ledger.settings.tightThreshold,
  );
  if (!tightDay) return [];
  const date = addDays(tightDay.date, -BALANCE_REQUEST_LEAD_DAYS);
  return [
    {
      id: getBalanceRequestId(date),
      date,
      title: `Money may get tight on ${formatDate(tightDay.date, date)}`,
      body: 'Update your balance to find out.',
      canCatchUp: false,
    },
  ];
}

export function listTightNotifications(
  ledger: Ledger,
  today: CalendarDate,
): NotificationCandidate[] {
  const alerts = listDatedAlerts(ledger, getLookaheadRange(today));
  if (alerts.length === 0) return listBalanceRequests(ledger, today);

  return alerts.slice(0, MAX_NOTIFICATION_COUNT).map(({ date, alert }) => ({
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
