import type { CalendarDate } from '../dates';
import {
  getQuarterId,
  parseQuarterId,
  type QuarterKey,
} from '../tax/quarter-dates';

// The planner delivers each id at most once, so an id defines what may not repeat.

export type ReminderKind =
  'lead' | 'due' | 'overdue' | `snooze-${CalendarDate}`;

type NotificationSubject =
  | { kind: 'quarter'; key: QuarterKey }
  | { kind: 'tightAlert'; isBalanceRequest: boolean };

export const TEST_NOTIFICATION_ID = 'test';

export function getReminderId(key: QuarterKey, kind: ReminderKind): string {
  return `quarter:${getQuarterId(key)}:${kind}`;
}

export function getTightAlertId(date: CalendarDate): string {
  return `tight:${date}`;
}

export function getBalanceRequestId(date: CalendarDate): string {
  return `${getTightAlertId(date)}:balance`;
}

/** Returns null for the test notification and for an unknown `id`. */
export function parseNotificationId(id: string): NotificationSubject | null {
  const [prefix, quarterId = '', suffix] = id.split(':');
  if (prefix === 'tight')
    return { kind: 'tightAlert', isBalanceRequest: suffix === 'balance' };
  const key = prefix === 'quarter' ? parseQuarterId(quarterId) : null;
  return key && { kind: 'quarter', key };
}
