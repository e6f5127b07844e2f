import fc from 'fast-check';

import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import {
  amountArbitrary,
  createDateArbitrary,
} from '../../../test/support/arbitraries';
import {
  addTaxPayment,
  addToReserve,
  createEarnerBuilder,
  getSummary,
  Q1,
  Q2,
  Q3,
  Q4,
  releaseReserve,
} from '../../../test/support/quarter-ledgers';
import { findAlertOn, projectOutlook } from '../outlook';
import { createPaySchedule } from '../periods';
import { updateSettings } from '../settings';
import {
  createTaxProfile,
  estimateYearTax,
  saveTaxProfile,
} from '../tax-estimate';
import { getReserveHeld } from './reserve';

const listProjectedItems = ({ ledger, today }) =>
  projectOutlook(ledger, today).days.flatMap(({ knownItems }) => knownItems);

test('the amount is the reserve from income to the end of the period', () => {
  const builder = createEarnerBuilder('2027-04-08');
  builder.addIncome(400_00, { date: '2027-03-31' });
  builder.addIncome(8000_00, { date: '2027-04-01' });

  expect(getSummary(builder, Q1).amountDue).toBe(1100_00);
});

test('personal and expected income are not counted', () => {
  const builder = createEarnerBuilder('2027-03-01');
  builder.addIncome(400_00, { tag: 'personal' });
  builder.addIncome(800_00, { isExpected: true });

  expect(getSummary(builder, Q1)).toMatchObject({
    income: 4000_00,
    amountDue: 1000_00,
  });
});

test('what a partial payment leaves joins the next quarter', () => {
  const builder = createEarnerBuilder('2027-04-10');
  addTaxPayment(builder, Q1, 600_00, { stateAmount: 100_00 });
  builder.addIncome(2000_00);

  expect(getSummary(builder, Q2)).toMatchObject({
    reserved: 500_00,
    amountDue: 800_00,
  });
});

test('an overpayment lowers the next quarter, but not below 0', () => {
  const builder = createEarnerBuilder('2027-04-10');
  addTaxPayment(builder, Q1, 3000_00);
  builder.addIncome(2000_00);

  expect(getSummary(builder, Q2).amountDue).toBe(0);
});

test('an addition to the reserve raises the next payment and no earlier one', () => {
  const builder = createEarnerBuilder('2027-04-10');
  addTaxPayment(builder, Q1, 1000_00);
  builder.today = '2027-05-01';
  addToReserve(builder, 300_00);

  const getAmountDue = (key) => getSummary(builder, key).amountDue;
  expect([Q1, Q2].map(getAmountDue)).toEqual([0, 300_00]);
});

test('an addition that was released again does not raise the amount', () => {
  const builder = createEarnerBuilder('2027-04-10');
  addToReserve(builder, 300_00);
  builder.today = '2027-04-20';
  releaseReserve(builder, 300_00);

  expect(getSummary(builder, Q1).amountDue).toBe(1000_00);
});

test('an unpaid tax year does not join the next one', () => {
  const builder = createEarnerBuilder('2028-04-10');

  expect(getSummary(builder, { taxYear: 2028, quarter: 1 }).amountDue).toBe(0);
});

test('paying the amounts due sends exactly the reserve, whichever earlier quarters are skipped', () => {
  const incomeArbitrary = fc.tuple(
    amountArbitrary,
    createDateArbitrary('2027-01-01', '2027-12-31'),
  );
  fc.assert(
    fc.property(
      fc.array(incomeArbitrary),
      fc.subarray([Q1, Q2, Q3]),
      (incomes, paidQuarters) => {
        const builder = new LedgerBuilder('2028-01-10');
        for (const [amount, date] of incomes)
          builder.addIncome(amount, { date });
        const reserved = getReserveHeld(builder.ledger, builder.today);
        for (const key of [...paidQuarters, Q4])
          addTaxPayment(builder, key, getSummary(builder, key).amountDue);

        expect(getSummary(builder, Q4).paidToDate).toBe(reserved);
      },
    ),
  );
});

describe('with a tax profile', () => {
  /** Q1's minimum is a quarter of `priorYearTax`. */
  function addProfile(builder, priorYearTax, overrides) {
    builder.commit(saveTaxProfile, {
      ...createTaxProfile(2027),
      profitOverride: 100_000_00,
      priorYearAgi: 60_000_00,
      priorYearTax,
      isIncomeComplete: true,
      ...overrides,
    });
  }

  /** 1,000 is reserved. */
  function createProfileBuilder(priorYearTax, overrides = {}) {
    const builder = createEarnerBuilder('2027-04-08');
    addProfile(builder, priorYearTax, overrides);
    return builder;
  }

  test('a minimum above the reserve becomes the amount, and is partly uncovered', () => {
    expect(getSummary(createProfileBuilder(6000_00), Q1)).toMatchObject({
      amountDue: 1500_00,
      coveredAmount: 1000_00,
      uncoveredAmount: 500_00,
    });
  });

  describe('of a minimum 2,000 above the reserve, the projection omits the reserve of', () => {
    let builder;
    const getProjectedPayment = () =>
      -listProjectedItems(builder).find(({ kind }) => kind === 'taxPayment')
        .amount;

    beforeEach(() => {
      builder = createProfileBuilder(12_000_00);
    });

    test('income that is expected by the due date', () => {
      builder.addIncome(2000_00, { date: '2027-04-15' });
      builder.addIncome(2000_00, { date: '2027-04-16' });

      expect(getProjectedPayment()).toBe(1500_00);
    });

    test('scheduled pay', () => {
      builder.commit(updateSettings, {
        payMode: 'schedule',
        paySchedule: createPaySchedule('weekly', '2027-04-09'),
        usualPay: { amount: 2000_00, tag: 'business' },
      });

      expect(getProjectedPayment()).toBe(1500_00);
    });

    test('estimated income', () => {
      for (const date of ['2027-02-24', '2027-03-19'])
        builder.addIncome(4000_00, { date, reserveRate: 0 });

      expect(getProjectedPayment()).toBe(1000_00);
    });
  });

  test('a minimum below the reserve leaves the amount at the reserve', () => {
    expect(getSummary(createProfileBuilder(2000_00), Q1).amountDue).toBe(
      1000_00,
    );
  });

  test('a release lowers the amount, down to the minimum', () => {
    const builder = createProfileBuilder(2000_00);
    releaseReserve(builder, 900_00);

    expect(getSummary(builder, Q1).amountDue).toBe(500_00);
  });

  test('a past quarter with a minimum of 0 is not overdue', () => {
    const builder = createProfileBuilder(0);
    builder.today = '2027-04-16';

    expect(getSummary(builder, Q1).status).toBe('notNeeded');
  });

  test('a minimum of 0 from an uncertain forecast does not suppress overdue', () => {
    const builder = createProfileBuilder(0, { isIncomeComplete: false });
    builder.today = '2027-04-16';

    expect(getSummary(builder, Q1).status).toBe('overdue');
  });

  test('a quarter that ended before the first income is not overdue', () => {
    const builder = new LedgerBuilder('2027-02-01');
    builder.commit(saveTaxProfile, createTaxProfile(2027));
    builder.today = '2027-05-01';
    builder.addIncome(50_000_00);

    expect(getSummary(builder, Q1).status).toBe('notNeeded');
  });

  test.each([
    ['is 0 once the period has ended', '2027-04-08', true, 0],
    ['stands until the period has ended', '2027-03-31', true, 1500_00],
    ['stands while income may be missing', '2027-04-08', false, 1500_00],
  ])(
    'with no income the minimum %s',
    (_, today, isIncomeComplete, expected) => {
      const builder = new LedgerBuilder(today);
      addProfile(builder, 6000_00, { isIncomeComplete });

      expect(getSummary(builder, Q1).amountDue).toBe(expected);
    },
  );

  test('a state rate splits the amount in proportion to the two taxes', () => {
    const builder = createProfileBuilder(2000_00, { stateRate: 5_00 });
    const { stateTax, requiredReserve } = estimateYearTax(
      builder.ledger,
      2027,
      builder.today,
    );
    const { stateDue, amountDue } = getSummary(builder, Q1);

    expect(stateDue / amountDue).toBeCloseTo(stateTax / requiredReserve, 4);
  });

  test('the state share never takes the federal part below its minimum', () => {
    const builder = createProfileBuilder(3800_00, { stateRate: 5_00 });

    expect(getSummary(builder, Q1).federalDue).toBe(950_00);
  });
});

describe('in the projected balance', () => {
  test('a payment that the reserve covers does not appear', () => {
    expect(listProjectedItems(createEarnerBuilder('2027-04-08'))).toEqual([]);
  });

  test('the uncovered part falls on the due date', () => {
    const builder = createEarnerBuilder('2027-04-08');
    releaseReserve(builder, 400_00);

    expect(listProjectedItems(builder)).toMatchObject([
      { kind: 'taxPayment', date: '2027-04-15', amount: -400_00 },
    ]);
  });

  test('an overdue uncovered part falls on today', () => {
    const builder = createEarnerBuilder('2027-04-20');
    releaseReserve(builder, 400_00);

    expect(listProjectedItems(builder)).toMatchObject([{ date: '2027-04-20' }]);
  });

  test('the uncovered part can raise the tight alert', () => {
    const builder = createEarnerBuilder('2027-04-08');
    releaseReserve(builder, 400_00);
    builder.addExpense(3200_00);

    expect(findAlertOn(builder.ledger, builder.today)).toMatchObject({
      date: '2027-04-15',
    });
  });
});
