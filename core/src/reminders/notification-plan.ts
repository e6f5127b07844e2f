import { partition } from 'es-toolkit/array';

import { addDays, toCalendarDate, toLocalTimestamp } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Timestamp } from '../ledger/record';
import { listQuarterReminders } from './quarter-reminders';
import { listTightNotifications } from './tight-notifications';

/** Exceeds the longest time for which a reminder applies: Q3 can be overdue for 121 days. */
const LOG_RETENTION_DAYS = 180;

export interface PlannedNotification {
  id: string;
  fireAt: Timestamp;
  title: string;
  body: string;
}

/**
 * The fire time of each notification that this device has scheduled, by id. The
 * system reports no delivery to a closed app, so a past time counts as delivered.
 */
type NotificationLog = Readonly<Record<string, Timestamp>>;

interface NotificationPlan {
  /** To schedule, soonest first. */
  upcoming: PlannedNotification[];
  /** To deliver at once. */
  catchUps: PlannedNotification[];
  /**
   * The ids that may remain pending: `upcoming`, and those that count as
   * delivered and still apply, since Android can fire an alarm late.
   */
  retainedIds: string[];
  /** Replaces the log that was passed in. */
  log: NotificationLog;
}

interface PlanContext {
  now: Timestamp;
  log: NotificationLog;
  hasPermission: boolean;
}

/** Returns the notifications that this device should hold for `ledger` at `now`. */
export function planNotifications(
  ledger: Ledger,
  { now, log, hasPermission }: PlanContext,
): NotificationPlan {
  const { firstUseDate, reminderHour } = ledger.settings;
  const today = toCalendarDate(now);
  const retentionStart = toLocalTimestamp(
    addDays(today, -LOG_RETENTION_DAYS),
    0,
  );
  const deliveryTimes = new Map(
    Object.entries(log).filter(
      ([, fireAt]) => fireAt >= retentionStart && fireAt <= now,
    ),
  );

  const candidates =
    hasPermission && firstUseDate !== null
      ? [
          ...listQuarterReminders(ledger, today),
          ...listTightNotifications(ledger, today),
        ]
      : [];
  const [delivered, undelivered] = partition(candidates, ({ id }) =>
    deliveryTimes.has(id),
  );
  const notifications = undelivered
    .flatMap(({ date, canCatchUp, ...content }) => {
      const fireAt = toLocalTimestamp(date, reminderHour);
      if (fireAt > now) return { ...content, fireAt };
      return canCatchUp ? { ...content, fireAt: now } : [];
    })
    .sort((a, b) => a.fireAt - b.fireAt);
  const [upcoming, catchUps] = partition(
    notifications,
    ({ fireAt }) => fireAt > now,
  );

  return {
    upcoming,
    catchUps,
    retainedIds: [...upcoming, ...delivered].map(({ id }) => id),
    log: Object.fromEntries([
      ...deliveryTimes,
      ...notifications.map(({ id, fireAt }) => [id, fireAt] as const),
    ]),
  };
}
