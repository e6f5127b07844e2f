import fc from 'fast-check';

import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { createDateArbitrary } from '../../../test/support/arbitraries';
import { addTaxPayment } from '../../../test/support/quarter-ledgers';
import { getBalance } from '../balance';
import { updateSettings } from '../settings';
import {
  adjustReserve,
  findYearToSettle,
  reopenTaxYear,
  settleTaxYear,
} from './reserve-rules';
import { summarizeReserveYear } from './reserve-year';

let builder;
const getSummary = (taxYear = 2026) =>
  summarizeReserveYear(builder.ledger, taxYear, builder.today);
const getBreakdown = () => getBalance(builder.ledger, builder.today);
const commitAdjustment = (direction, amount) =>
  builder.commit(adjustReserve, {
    id: builder.createId(),
    taxYear: 2026,
    direction,
    amount,
  });
const commitSettlement = (outcome, amount, date = builder.today) =>
  builder.commit(settleTaxYear, { taxYear: 2026, outcome, amount, date });

/** 2026 holds 2,500 and the balance is 7,500, on Apr 10, 2027. */
function resetLedger() {
  builder = new LedgerBuilder('2026-11-01');
  builder.addIncome(10_000_00);
  builder.today = '2027-04-10';
}

beforeEach(resetLedger);

describe('adjustReserve', () => {
  test.each([
    ['add', 300_00, { reserveHeld: 2800_00, balance: 7200_00 }],
    ['release', 300_00, { reserveHeld: 2200_00, balance: 7800_00 }],
    ['release', 9000_00, { reserveHeld: 0, balance: 10_000_00 }],
  ])('%s %d results in %j', (direction, amount, expected) => {
    commitAdjustment(direction, amount);
    expect(getBreakdown()).toMatchObject(expected);
  });

  test('writes nothing for a settled year', () => {
    commitSettlement('payment', 0);
    commitAdjustment('add', 300_00);
    expect(builder.ledger.reserveAdjustments).toEqual([]);
  });
});

describe('settleTaxYear', () => {
  test.each([
    ['payment', 1000_00, 9000_00],
    ['payment', 3000_00, 7000_00],
    ['refund', 400_00, 10_400_00],
  ])('a %s of %d leaves a balance of %d', (outcome, amount, balance) => {
    commitSettlement(outcome, amount);
    expect(getBreakdown()).toMatchObject({ reserveHeld: 0, balance });
  });

  test('keeps the reserve of the next year', () => {
    builder.addIncome(2000_00);
    commitSettlement('payment', 3000_00);
    expect(getSummary(2027).held).toBe(500_00);
  });

  test('replaces an earlier settlement of the year', () => {
    commitSettlement('payment', 1000_00);
    commitSettlement('payment', 1200_00);
    expect(getBreakdown().balance).toBe(8800_00);
  });

  test('holds nothing when it is dated before a manual addition', () => {
    commitAdjustment('add', 300_00);
    commitSettlement('payment', 0, '2027-04-01');
    expect(getSummary().held).toBe(0);
  });

  test('is reverted by reopenTaxYear', () => {
    commitSettlement('refund', 400_00);
    builder.commit(reopenTaxYear, 2026);
    expect(getBreakdown()).toMatchObject({
      reserveHeld: 2500_00,
      balance: 7500_00,
    });
  });
});

test.each([
  ['2027-04-15', { isSettled: false, held: 2500_00 }],
  ['2027-04-16', { isSettled: true, held: 0 }],
])(
  'with first use on %s, back-filled 2026 starts as %j',
  (firstUseDate, expected) => {
    builder = new LedgerBuilder(firstUseDate);
    builder.addIncome(10_000_00, { date: '2026-11-01' });
    expect(getSummary()).toMatchObject(expected);
  },
);

test.each([
  ['2027-04-14', null],
  ['2027-04-15', { taxYear: 2026, held: 2500_00 }],
])('findYearToSettle on %s returns %j', (today, expected) => {
  expect(findYearToSettle(builder.ledger, today)).toEqual(expected);
});

describe('for any sequence of reserve movements', () => {
  /** Each operation returns its effect on cash. */
  const OPERATIONS = {
    income: ({ amount, incomeDate, reserveRate }) => {
      builder.addIncome(amount, { date: incomeDate, reserveRate });
      return amount;
    },
    add: ({ amount }) => {
      commitAdjustment('add', amount);
      return 0;
    },
    release: ({ amount }) => {
      commitAdjustment('release', amount);
      return 0;
    },
    payment: ({ amount, paymentDate }) => {
      addTaxPayment(builder, { taxYear: 2026, quarter: 4 }, amount, {
        date: paymentDate,
      });
      return -amount;
    },
  };
  const amountArbitrary = fc.integer({ min: 1, max: 20_000_00 });
  const scenarioArbitrary = fc.record({
    steps: fc.array(
      fc.record({
        operation: fc.constantFrom(...Object.keys(OPERATIONS)),
        amount: amountArbitrary,
        reserveRate: fc.nat(60_00),
        incomeDate: createDateArbitrary('2026-01-01', '2026-12-31'),
        paymentDate: createDateArbitrary('2026-01-01', '2027-04-10'),
      }),
    ),
    settlement: fc.option(
      fc.record({
        outcome: fc.constantFrom('payment', 'refund'),
        amount: amountArbitrary,
        date: createDateArbitrary('2027-01-01', '2027-04-10'),
      }),
      { freq: 2 },
    ),
  });

  /** Returns the expected cash. */
  function runScenario({ steps, settlement }) {
    resetLedger();
    let cash = 10_000_00;
    for (const step of steps) cash += OPERATIONS[step.operation](step);
    if (!settlement) return cash;
    const { outcome, amount, date } = settlement;
    commitSettlement(outcome, amount, date);
    return outcome === 'refund' ? cash + amount : cash - amount;
  }

  test('the balance and the reserve add up to the cash, to the cent', () => {
    fc.assert(
      fc.property(scenarioArbitrary, (scenario) => {
        const expectedCash = runScenario(scenario);
        expect(getBreakdown().balance + getSummary().held).toBe(expectedCash);
      }),
    );
  });

  test('no more is drawn from the reserve than was paid, and never more than it held', () => {
    fc.assert(
      fc.property(scenarioArbitrary, (scenario) => {
        runScenario(scenario);
        const { held, paid, paidFromBalance } = getSummary();
        return held >= 0 && paidFromBalance >= 0 && paidFromBalance <= paid;
      }),
    );
  });
});

test('a change of rate alters no existing income, even one that is saved again', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999_99 }),
      fc.nat(60_00),
      fc.nat(60_00),
      (amount, oldRate, newRate) => {
        builder = new LedgerBuilder('2026-11-01', { reserveRate: oldRate });
        const id = builder.addIncome(amount);
        const [{ updatedAt, ...expectedIncome }] = builder.ledger.transactions;
        builder.commit(updateSettings, { reserveRate: newRate });
        builder.addIncome(amount, { id });
        expect(builder.ledger.transactions).toMatchObject([expectedIncome]);
      },
    ),
  );
});
