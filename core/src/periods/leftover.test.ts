import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import {
  amountArbitrary,
  createDateArbitrary,
} from '../../../test/support/arbitraries';
import { getBalance } from '../balance';
import { markOccurrencePaid, overrideOccurrence } from '../bills';
import { summarizePeriod } from './leftover';
import { createPaySchedule, payFrequencySchema } from './pay-schedule';
import { getCurrentPeriod, listRecentPeriods } from './periods';

const TODAY = '2027-03-10';

describe('with income of 2,000 and a bill of 800', () => {
  let builder;
  const getSummary = () =>
    summarizePeriod(builder.ledger, getCurrentPeriod(builder.ledger, TODAY));

  beforeEach(() => {
    builder = new LedgerBuilder(TODAY);
    builder.addIncome(2000_00);
    builder.addBill(800_00, '2027-03-15', { id: 'rent' });
  });

  test('leftover is income less bills and reserve', () => {
    expect(getSummary()).toMatchObject({
      income: 2000_00,
      bills: 800_00,
      reserve: 500_00,
      leftover: 700_00,
    });
  });

  test('paying the bill does not change the leftover', () => {
    builder.commit(markOccurrencePaid, { billId: 'rent', cycle: 0 });

    expect(getSummary()).toMatchObject({ leftover: 700_00, otherSpending: 0 });
  });

  test('a skipped bill is not subtracted', () => {
    builder.commit(overrideOccurrence, {
      billId: 'rent',
      cycle: 0,
      changes: { isSkipped: true },
    });

    expect(getSummary().leftover).toBe(1500_00);
  });

  test('expected income adds nothing', () => {
    builder.addIncome(5000_00, { date: '2027-03-12' });

    expect(getSummary().leftover).toBe(700_00);
  });

  test('other spending, net of refunds, is reported apart', () => {
    builder.addExpense(120_00);
    builder.addExpense(20_00, { isRefund: true });

    expect(getSummary()).toMatchObject({
      leftover: 700_00,
      leftoverAfterSpending: 600_00,
    });
  });
});

test('what all periods leave after spending adds up to the balance, in any pay mode', () => {
  const dateArbitrary = createDateArbitrary('2026-10-01', TODAY);
  const settingsArbitrary = fc.record({
    payMode: fc.constantFrom('manual', 'schedule'),
    paySchedule: fc
      .tuple(fc.constantFrom(...payFrequencySchema.options), dateArbitrary)
      .map(([frequency, anchorDate]) =>
        createPaySchedule(frequency, anchorDate),
      ),
  });
  const entriesArbitrary = fc.array(fc.tuple(amountArbitrary, dateArbitrary));

  fc.assert(
    fc.property(
      settingsArbitrary,
      entriesArbitrary,
      entriesArbitrary,
      entriesArbitrary,
      (settings, incomes, expenses, bills) => {
        const builder = new LedgerBuilder(TODAY, settings);
        for (const [amount, date] of incomes)
          builder.addIncome(amount, { date });
        for (const [amount, date] of expenses)
          builder.addExpense(amount, { date });
        for (const [amount, date] of bills) {
          builder.commit(markOccurrencePaid, {
            billId: builder.addBill(amount, date, { recurrence: 'once' }),
            cycle: 0,
          });
        }
        const { ledger } = builder;
        const total = sumBy(
          listRecentPeriods(ledger, TODAY, Infinity),
          (period) => summarizePeriod(ledger, period).leftoverAfterSpending,
        );

        expect(total).toBe(getBalance(ledger, TODAY).balance);
      },
    ),
  );
});
