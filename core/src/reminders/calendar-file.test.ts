import ICAL from 'ical.js';

import { DEFAULT_SETTINGS } from '../settings';
import { createCalendarFile } from './calendar-file';

const createFile = (settings = {}) =>
  createCalendarFile(
    2027,
    { ...DEFAULT_SETTINGS, ...settings },
    Date.parse('2027-03-01T12:00'),
  );

const parseEvents = (text) =>
  ICAL.Component.fromString(text).getAllSubcomponents('vevent');

function listAlarmOffsetHours(settings) {
  return parseEvents(createFile(settings))[0]
    .getAllSubcomponents('valarm')
    .map((alarm) => alarm.getFirstPropertyValue('trigger').toSeconds() / 3600);
}

test('has an all-day event on each due date of the tax year', () => {
  const dates = parseEvents(createFile()).map((event) =>
    event.getFirstPropertyValue('dtstart').toString(),
  );

  expect(dates).toEqual([
    '2027-04-15',
    '2027-06-15',
    '2027-09-15',
    '2028-01-15',
  ]);
});

test('has alarms at the reminder hour on the lead date and the due date', () => {
  expect(
    listAlarmOffsetHours({ reminderLeadDays: 3, reminderHour: 18 }),
  ).toEqual([-3 * 24 + 18, 18]);
});

test('has one alarm with 0 lead days', () => {
  expect(listAlarmOffsetHours({ reminderLeadDays: 0 })).toEqual([9]);
});

test('has only CRLF-terminated ASCII lines of at most 75 octets', () => {
  expect(createFile()).toMatch(/^([ -~]{1,75}\r\n)+$/);
});
