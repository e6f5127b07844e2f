import { DEFAULT_SETTINGS } from '../settings';
import { createDueDateEvent } from './calendar-event';

const createEvent = (settings) =>
  createDueDateEvent(
    { taxYear: 2027, quarter: 4 },
    { ...DEFAULT_SETTINGS, ...settings },
  );

test('starts on the due date, at the reminder hour in local time', () => {
  expect(createEvent({ reminderHour: 18 }).startsAt).toBe(
    Date.parse('2028-01-15T18:00'),
  );
});

test.each([
  [3, [3 * 24 * 60, 0]],
  [0, [0]],
])('with %i lead days, has alarms %j minutes ahead', (leadDays, expected) => {
  expect(createEvent({ reminderLeadDays: leadDays }).alarmLeadMinutes).toEqual(
    expected,
  );
});
