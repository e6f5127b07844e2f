import fc from 'fast-check';

import { countDaysBetween, getWeekday } from '../dates';
import {
  addQuarters,
  getQuarterDueDate,
  getUpcomingQuarter,
  legalDeadline,
  listQuarterKeys,
  QUARTERS,
} from './quarter-dates';

test('the due dates are the 15th of April, June, September and the next January', () => {
  expect(listQuarterKeys(2028).map(getQuarterDueDate)).toEqual([
    '2028-04-15',
    '2028-06-15',
    '2028-09-15',
    '2029-01-15',
  ]);
});

test.each([
  ['a business day stays', 2027, 1, '2027-04-15'],
  ['a Saturday moves to Monday', 2024, 2, '2024-06-17'],
  ['a Sunday moves to Monday', 2024, 3, '2024-09-16'],
  ['Emancipation Day observed on Friday the 15th', 2022, 1, '2022-04-18'],
  ['Emancipation Day observed on Monday the 17th', 2023, 1, '2023-04-18'],
  ['Emancipation Day on Monday the 16th', 2029, 1, '2029-04-17'],
  ['Emancipation Day on a Tuesday moves nothing', 2024, 1, '2024-04-15'],
  ['King Day on the 15th', 2023, 4, '2024-01-16'],
  ['King Day after a Sunday', 2022, 4, '2023-01-17'],
  ['King Day after a Saturday', 2027, 4, '2028-01-18'],
] as const)('legal deadline: %s', (_, taxYear, quarter, expected) => {
  expect(legalDeadline(taxYear, quarter)).toBe(expected);
});

test('in any year the legal deadline is a weekday within 3 days after the due date', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1990, max: 2400 }),
      fc.constantFrom(...QUARTERS),
      (taxYear, quarter) => {
        const deadline = legalDeadline(taxYear, quarter);
        const dueDate = getQuarterDueDate({ taxYear, quarter });

        expect([1, 2, 3, 4, 5]).toContain(getWeekday(deadline));
        expect([0, 1, 2, 3]).toContain(countDaysBetween(dueDate, deadline));
      },
    ),
  );
});

test.each([
  ['2027-01-07', 2026, 4],
  ['2027-01-15', 2026, 4],
  ['2027-01-16', 2027, 1],
  ['2027-12-31', 2027, 4],
  ['2028-01-18', 2027, 4],
])('on %s the upcoming quarter is %i Q%i', (date, taxYear, quarter) => {
  expect(getUpcomingQuarter(date)).toEqual({ taxYear, quarter });
});

test('the quarter before Q1 is Q4 of the previous tax year', () => {
  expect(addQuarters({ taxYear: 2027, quarter: 1 }, -1)).toEqual({
    taxYear: 2026,
    quarter: 4,
  });
});
