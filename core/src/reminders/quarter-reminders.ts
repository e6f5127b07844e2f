import { range } from 'es-toolkit/math';

import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  formatDate,
  formatWeekdayDate,
  getLaterDate,
  MAX_DATE,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Settings } from '../settings/settings';
import {
  addQuarters,
  formatQuarter,
  getQuarterDueDate,
  getUpcomingQuarter,
  legalDeadline,
  type QuarterKey,
} from '../tax/quarter-dates';
import {
  getLeadDate,
  getQuarterStatus,
  isAwaitingPayment,
} from '../tax/quarter-summary';
import type { NotificationCandidate } from './notification-candidate';
import { getReminderId, type ReminderKind } from './notification-id';
import { findSnoozeDate } from './snooze';

const SCHEDULED_QUARTER_COUNT = 8;

/** A reminder is scheduled for `start`, and can be caught up through `end`. */
interface ReminderWindow {
  kind: ReminderKind;
  start: CalendarDate;
  end: CalendarDate;
}

function listReminderWindows(
  settings: Settings,
  key: QuarterKey,
): ReminderWindow[] {
  const dueDate = getQuarterDueDate(key);
  const deadline = legalDeadline(key.taxYear, key.quarter);
  const leadDate = getLeadDate(settings, key);
  const windows: ReminderWindow[] = [
    // With 0 lead days this window is empty.
    { kind: 'lead', start: leadDate, end: addDays(dueDate, -1) },
    { kind: 'due', start: dueDate, end: deadline },
    { kind: 'overdue', start: addDays(deadline, 1), end: MAX_DATE },
  ];

  const date = findSnoozeDate(settings, key);
  return date === null || windows.some(({ start }) => start === date)
    ? windows
    : [...windows, { kind: `snooze-${date}`, start: date, end: date }];
}

function getReminderText(
  key: QuarterKey,
  deliveryDate: CalendarDate,
): Pick<NotificationCandidate, 'title' | 'body'> {
  const subject = `${formatQuarter(key)} estimated tax`;
  const dueDate = getQuarterDueDate(key);
  const deadline = legalDeadline(key.taxYear, key.quarter);
  if (deliveryDate > deadline) {
    return {
      title: `${subject} is overdue`,
      body: `It was due ${formatDate(deadline, deliveryDate)}. Paying soon keeps any penalty small.`,
    };
  }

  const dayCount = countDaysBetween(deliveryDate, dueDate);
  if (dayCount > 0) {
    return {
      title: `${subject} is due ${dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`}`,
      body: `Pay by ${formatWeekdayDate(dueDate, deliveryDate)}. Tap to see how much to send.`,
    };
  }

  return deliveryDate === deadline
    ? { title: `${subject} is due today`, body: 'Tap to see how much to send.' }
    : {
        title: `${subject} is due`,
        body: `This time the IRS gives you until ${formatWeekdayDate(deadline, deliveryDate)}.`,
      };
}

function listRemindersForQuarter(
  ledger: Ledger,
  key: QuarterKey,
  today: CalendarDate,
): NotificationCandidate[] {
  return listReminderWindows(ledger.settings, key).flatMap(
    ({ kind, start, end }) => {
      const deliveryDate = getLaterDate(start, today);
      const isApplicable =
        deliveryDate <= end &&
        isAwaitingPayment(getQuarterStatus(ledger, key, deliveryDate));
      if (!isApplicable) return [];
      return {
        id: getReminderId(key, kind),
        date: start,
        canCatchUp: true,
        ...getReminderText(key, deliveryDate),
      };
    },
  );
}

/** Covers the next eight quarters, and the previous one in case it is overdue. */
export function listQuarterReminders(
  ledger: Ledger,
  today: CalendarDate,
): NotificationCandidate[] {
  const upcomingQuarter = getUpcomingQuarter(today);
  return range(-1, SCHEDULED_QUARTER_COUNT).flatMap((offset) =>
    listRemindersForQuarter(
      ledger,
      addQuarters(upcomingQuarter, offset),
      today,
    ),
  );
}
