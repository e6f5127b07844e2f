import fc from 'fast-check';

import { createDateArbitrary } from '../../../test/support/arbitraries';
import { createDaySequence, createMonthSequence } from './date-sequence';

const dateArbitrary = createDateArbitrary('2020-01-01', '2032-12-31');

test('a 14-day step is not shifted by the end of daylight saving time', () => {
  expect(createDaySequence('2025-10-24', 14).getDate(1)).toBe('2025-11-07');
});

test('day 31 clamps in short months and returns afterward', () => {
  const { getDate } = createMonthSequence('2026-01', 1, [31]);

  expect([1, 2, 3].map(getDate)).toEqual([
    '2026-02-28',
    '2026-03-31',
    '2026-04-30',
  ]);
});

test('a yearly Feb 29 returns in the next leap year', () => {
  const { getDate } = createMonthSequence('2024-02', 12, [29]);

  expect([1, 4].map(getDate)).toEqual(['2025-02-28', '2028-02-29']);
});

test('findIndex returns the last index on or before any date', () => {
  const sequenceArbitrary = fc.constantFrom(
    createDaySequence('2026-03-08', 7),
    createMonthSequence('2026-01', 1, [15, 31]),
    createMonthSequence('2026-11', 3, [30]),
  );
  fc.assert(
    fc.property(
      sequenceArbitrary,
      dateArbitrary,
      ({ getDate, findIndex }, date) => {
        const index = findIndex(date);
        expect([getDate(index) <= date, date < getDate(index + 1)]).toEqual([
          true,
          true,
        ]);
      },
    ),
  );
});
