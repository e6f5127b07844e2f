import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { addDays } from '../dates';
import { projectIncome, projectNextIncome } from './income-projection';

const createSamples = (dayOffsets, amounts = []) =>
  dayOffsets.map((offset, index) => ({
    date: addDays('2027-01-01', offset),
    amount: amounts[index] ?? 100_00,
  }));

test('two samples are not enough', () => {
  expect(projectIncome(createSamples([0, 14]))).toBeNull();
});

test('the expected date is the median gap after the last income', () => {
  expect(projectIncome(createSamples([0, 7, 14, 54])).expectedDate).toBe(
    '2027-03-03',
  );
});

test('the expected amount is the median of the last six', () => {
  const samples = createSamples(
    [0, 1, 2, 3, 4, 5, 6],
    [9000, 100, 200, 300, 400, 500, 600],
  );

  expect(projectIncome(samples).expectedAmount).toBe(350);
});

test.each([
  [[0, 14, 28, 42], 'high'],
  // Gaps of 10 and 14: 0.24 by the sample standard deviation, 0.17 by the population's.
  [[0, 10, 24], 'medium'],
  [[0, 5, 35], 'low'],
])('incomes on days %j have %s confidence', (dayOffsets, expected) => {
  expect(projectIncome(createSamples(dayOffsets)).confidence).toBe(expected);
});

describe('projectNextIncome', () => {
  function createLedgerWithIncomes(dates) {
    const builder = new LedgerBuilder('2027-01-01');
    for (const date of dates) builder.addIncome(100_00, { date });
    return builder.ledger;
  }

  test('counts incomes on one day as one sample', () => {
    const ledger = createLedgerWithIncomes([
      '2026-12-01',
      '2026-12-01',
      '2026-12-15',
    ]);

    expect(projectNextIncome(ledger, '2027-01-01')).toBeNull();
  });

  test('samples future incomes', () => {
    const ledger = createLedgerWithIncomes([
      '2027-01-01',
      '2027-01-15',
      '2027-01-29',
    ]);

    expect(projectNextIncome(ledger, '2027-01-01').expectedDate).toBe(
      '2027-02-12',
    );
  });

  test('does not move a date that has passed', () => {
    const ledger = createLedgerWithIncomes([
      '2026-12-01',
      '2026-12-08',
      '2026-12-15',
    ]);

    expect(projectNextIncome(ledger, '2027-02-01').expectedDate).toBe(
      '2026-12-22',
    );
  });
});
