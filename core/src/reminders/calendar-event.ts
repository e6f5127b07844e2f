import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { uniq } from 'es-toolkit/array';

import { toLocalTimestamp } from '../dates';
import type { Timestamp } from '../ledger/record';
import type { Settings } from '../settings/settings';
import {
  formatQuarter,
  getQuarterDueDate,
  type QuarterKey,
} from '../tax/quarter-dates';

export const IRS_PAYMENT_URL = 'https://www.irs.gov/payments';

const EVENT_DURATION_MS = 30 * millisecondsInMinute;

export interface CalendarEvent {
  title: string;
  notes: string;
  startsAt: Timestamp;
  endsAt: Timestamp;
  /** How long before `startsAt` each alarm fires. */
  alarmLeadMinutes: number[];
}

/**
 * The event holds no amount, because a calendar can be shared. It has a time,
 * because calendar apps disagree on the time zone of an all-day event.
 */
export function createDueDateEvent(
  key: QuarterKey,
  { reminderHour, reminderLeadDays }: Settings,
): CalendarEvent {
  const startsAt = toLocalTimestamp(getQuarterDueDate(key), reminderHour);
  return {
    title: `${formatQuarter(key)} estimated tax due`,
    notes: `Ebbwise shows how much to send. Choose tax year ${key.taxYear} at ${IRS_PAYMENT_URL}`,
    startsAt,
    endsAt: startsAt + EVENT_DURATION_MS,
    alarmLeadMinutes: uniq([reminderLeadDays * minutesInDay, 0]),
  };
}
