import { uniq } from 'es-toolkit/array';

import { addDays } from '../dates';
import type { Timestamp } from '../ledger/record';
import type { Settings } from '../settings/settings';
import {
  formatQuarter,
  getQuarterDueDate,
  getQuarterId,
  listQuarterKeys,
  type QuarterKey,
} from '../tax/quarter-dates';

export const IRS_PAYMENT_URL = 'https://www.irs.gov/payments';

/** `2027-04-15T09:00:00.000Z` becomes `20270415T090000Z`. */
function toBasicFormat(isoText: string): string {
  return isoText.replace(/[-:]|\.\d+/g, '');
}

/** Returns the offset from the start of an all-day event, which is local midnight. */
function formatAlarmOffset(leadDays: number, hour: number): string {
  return leadDays === 0 ? `PT${hour}H` : `-P${leadDays - 1}DT${24 - hour}H`;
}

function listEventLines(
  key: QuarterKey,
  { reminderLeadDays, reminderHour }: Settings,
  now: Timestamp,
): string[] {
  const dueDate = getQuarterDueDate(key);
  const summary = `${formatQuarter(key)} estimated tax due`;
  return [
    'BEGIN:VEVENT',
    // A stable UID lets a calendar update the event on a second import.
    `UID:estimated-tax-${getQuarterId(key)}@app.ebbwise`,
    `DTSTAMP:${toBasicFormat(new Date(now).toISOString())}`,
    `DTSTART;VALUE=DATE:${toBasicFormat(dueDate)}`,
    `DTEND;VALUE=DATE:${toBasicFormat(addDays(dueDate, 1))}`,
    `SUMMARY:${summary}`,
    `DESCRIPTION:Ebbwise shows how much to send. Choose tax year ${key.taxYear}.`,
    `URL:${IRS_PAYMENT_URL}`,
    'TRANSP:TRANSPARENT',
    ...uniq([reminderLeadDays, 0]).flatMap((leadDays) => [
      'BEGIN:VALARM',
      'ACTION:DISPLAY',
      `DESCRIPTION:${summary}`,
      `TRIGGER:${formatAlarmOffset(leadDays, reminderHour)}`,
      'END:VALARM',
    ]),
    'END:VEVENT',
  ];
}

/**
 * Returns the four due dates of `taxYear` as iCalendar text (RFC 5545). It holds
 * no user text, so no line needs escaping or folding.
 */
export function createCalendarFile(
  taxYear: number,
  settings: Settings,
  now: Timestamp,
): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Ebbwise//Estimated tax//EN',
    ...listQuarterKeys(taxYear).flatMap((key) =>
      listEventLines(key, settings, now),
    ),
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}
