import { toCalendarDate } from './calendar-date';
import { formatDate, formatWeekdayDate } from './format';

test('a date keeps its day in any time zone', () => {
  expect(formatWeekdayDate('2026-01-01', '2026-06-01')).toBe('Thursday, Jan 1');
});

test('23:30 local time belongs to the local day', () => {
  expect(toCalendarDate(new Date(2026, 11, 31, 23, 30))).toBe('2026-12-31');
});

test.each([
  ['2026-12-28', 'Dec 28'],
  ['2026-06-01', 'Jun 1, 2026'],
])('in January 2027, %s reads %p', (date, expected) => {
  expect(formatDate(date, '2027-01-07')).toBe(expected);
});
