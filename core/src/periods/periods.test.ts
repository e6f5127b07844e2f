import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import {
  createPaySchedule,
  getPairedPayDay,
  payScheduleSchema,
} from './pay-schedule';
import {
  getCurrentPeriod,
  hasRollingPeriodEnd,
  listRecentPeriods,
} from './periods';

const TODAY = '2027-03-10';

function createManualLedger(incomeDates) {
  const builder = new LedgerBuilder(TODAY);
  for (const date of incomeDates) builder.addIncome(1000_00, { date });
  return builder;
}

describe('Schedule mode', () => {
  test.each([
    ['weekly', '2027-03-12', '2027-03-05', '2027-03-11'],
    ['biweekly', '2025-10-24', '2027-02-26', '2027-03-11'],
    ['semimonthly', '2027-03-15', '2027-02-28', '2027-03-14'],
    ['monthly', '2027-01-31', '2027-02-28', '2027-03-30'],
  ])(
    '%s pay anchored on %s has the period %s to %s',
    (frequency, anchorDate, start, end) => {
      const { ledger } = new LedgerBuilder(TODAY, {
        payMode: 'schedule',
        paySchedule: createPaySchedule(frequency, anchorDate),
      });

      expect(getCurrentPeriod(ledger, TODAY)).toEqual({ start, end });
    },
  );

  test.each([
    [1, 16],
    [15, 31],
    [20, 5],
    [31, 15],
  ])('pay day %i pairs with %i', (payDay, expected) => {
    expect(getPairedPayDay(payDay)).toBe(expected);
  });

  test('two pay days that coincide in February are rejected', () => {
    const schedule = {
      ...createPaySchedule('semimonthly', TODAY),
      payDay: 29,
      secondPayDay: 31,
    };

    expect(payScheduleSchema.safeParse(schedule).success).toBe(false);
  });
});

describe('Manual mode', () => {
  test('incomes on one day start one period', () => {
    const { ledger } = createManualLedger([
      '2027-03-01',
      '2027-03-01',
      '2027-03-08',
    ]);

    expect(listRecentPeriods(ledger, TODAY, 12)).toEqual([
      { start: '2027-03-01', end: '2027-03-07' },
      { start: '2027-03-08', end: '2027-03-24' },
    ]);
  });

  test('the open period ends on the projected pay date', () => {
    const { ledger } = createManualLedger([
      '2027-02-13',
      '2027-02-23',
      '2027-03-05',
    ]);

    expect(getCurrentPeriod(ledger, TODAY).end).toBe('2027-03-15');
  });

  test('the open period ends 14 days out once the projected date has passed', () => {
    const { ledger } = createManualLedger([
      '2027-02-01',
      '2027-02-08',
      '2027-02-15',
    ]);

    expect(getCurrentPeriod(ledger, TODAY).end).toBe('2027-03-24');
  });

  test('the end rolls only once the projected date has passed', () => {
    const { ledger } = createManualLedger([
      '2027-02-01',
      '2027-02-08',
      '2027-02-15',
    ]);

    expect(hasRollingPeriodEnd(ledger, '2027-02-22')).toBe(false);
    expect(hasRollingPeriodEnd(ledger, '2027-02-23')).toBe(true);
  });

  test('a late expected income starts no period', () => {
    const { ledger } = createManualLedger(['2027-03-01', '2027-03-12']);

    expect(getCurrentPeriod(ledger, '2027-03-20').start).toBe('2027-03-01');
  });

  test('a bill from before the first income lies in an opening period', () => {
    const builder = createManualLedger(['2027-03-08']);
    builder.addBill(800_00, '2027-03-01');

    expect(listRecentPeriods(builder.ledger, TODAY, 12)[0]).toEqual({
      start: '2027-03-01',
      end: '2027-03-07',
    });
  });
});
