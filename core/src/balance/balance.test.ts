import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { getOccurrenceId, markOccurrencePaid } from '../bills';
import { setIncomeReceived } from '../transactions';
import { getBalance, hasBalance } from './balance';
import { recordBalanceCheck } from './balance-rules';

let builder;
const getBreakdown = (date = builder.today) => getBalance(builder.ledger, date);

function payTax(federalAmount, date = builder.today) {
  builder.commit((_ledger, _input, { now, createId }) => ({
    put: [
      {
        type: 'taxPayment',
        id: createId(),
        taxYear: 2026,
        quarter: 2,
        federalAmount,
        stateAmount: 0,
        date,
        postedAt: now,
      },
    ],
  }));
}

beforeEach(() => {
  builder = new LedgerBuilder('2026-09-03');
});

test('an empty ledger has no balance', () => {
  expect(hasBalance(builder.ledger)).toBe(false);
});

test('on the day of a check, only entries made after it move the cash', () => {
  builder.addExpense(30_00);
  builder.commit(recordBalanceCheck, { statedCash: 1000_00 });
  builder.addExpense(50_00);

  expect(getBreakdown().cash).toBe(950_00);
});

test('income entered as expected before a check and received after it moves the cash', () => {
  const id = builder.addIncome(400_00, { date: '2026-09-10' });
  builder.commit(recordBalanceCheck, { statedCash: 1000_00 });
  builder.commit(setIncomeReceived, { id, isReceived: true });

  expect(getBreakdown().cash).toBe(1400_00);
});

test('a planned expense that is moved to the day of a check, after it, moves the cash', () => {
  const id = builder.addExpense(400_00, { date: '2026-09-10' });
  builder.commit(recordBalanceCheck, { statedCash: 1000_00 });
  builder.addExpense(400_00, { id });

  expect(getBreakdown().cash).toBe(600_00);
});

test('earlier days roll backward from the check', () => {
  builder.addExpense(200_00, { date: '2026-09-02' });
  builder.commit(recordBalanceCheck, { statedCash: 1000_00 });

  expect(getBreakdown('2026-09-01').cash).toBe(1200_00);
});

test('savings kept elsewhere are added on top of the stated cash', () => {
  builder.addIncome(2000_00);
  builder.commit(recordBalanceCheck, {
    statedCash: 1000_00,
    areSavingsElsewhere: true,
  });

  expect(getBreakdown()).toMatchObject({ cash: 1500_00, balance: 1000_00 });
});

describe('rent that was due on the 1st, at a check on the 3rd', () => {
  const RENT = { billId: 'rent', cycle: 0 };
  beforeEach(() => {
    builder.addBill(800_00, '2026-09-01', { id: 'rent' });
  });

  test('lowers the cash when it is marked paid on the 5th', () => {
    builder.commit(recordBalanceCheck, { statedCash: 1000_00 });
    builder.today = '2026-09-05';
    builder.commit(markOccurrencePaid, RENT);

    expect([getBreakdown('2026-09-04').cash, getBreakdown().cash]).toEqual([
      1000_00, 200_00,
    ]);
  });

  test('leaves the cash as stated when it was already paid', () => {
    builder.commit(recordBalanceCheck, {
      statedCash: 1000_00,
      paidOccurrenceIds: [getOccurrenceId(RENT)],
    });

    expect(builder.ledger.transactions).toMatchObject([{ date: '2026-09-01' }]);
    expect(getBreakdown().cash).toBe(1000_00);
  });
});

test('back-filled income and tax payments move the reserve but not the cash', () => {
  builder.commit(recordBalanceCheck, { statedCash: 8000_00 });
  builder.addIncome(60_000_00, { date: '2026-03-01' });
  payTax(10_000_00, '2026-06-15');

  expect(getBreakdown()).toMatchObject({
    cash: 8000_00,
    reserveHeld: 5000_00,
    balance: 3000_00,
  });
});

test('a tax payment above the reserve does not consume later reserves', () => {
  builder.addIncome(2400_00);
  payTax(1000_00);
  expect(getBreakdown()).toMatchObject({ reserveHeld: 0, balance: 1400_00 });

  builder.addIncome(2000_00);
  expect(getBreakdown().reserveHeld).toBe(500_00);
});

test('income of a year that was filed before the first use holds no reserve', () => {
  builder.addIncome(2000_00, { date: '2025-11-01' });

  expect(getBreakdown().reserveHeld).toBe(0);
});
