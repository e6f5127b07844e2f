import {
  createBuilder,
  getDateIn,
  TODAY,
} from '../../../test/support/outlook-ledgers';
import { markOccurrencePaid, overrideOccurrence } from '../bills';
import { createPaySchedule } from '../periods';
import { listKnownItems } from './known-items';

const listAmounts = ({ ledger }) =>
  listKnownItems(ledger, TODAY, getDateIn(20)).map(({ date, amount }) => [
    date,
    amount,
  ]);

describe('bills', () => {
  test('an overdue bill weighs on today', () => {
    const builder = createBuilder(0);
    builder.addBill(120_00, getDateIn(-3));

    expect(listAmounts(builder)).toEqual([[TODAY, -120_00]]);
  });

  test('a bill paid early is not subtracted again', () => {
    const builder = createBuilder(0);
    const billId = builder.addBill(120_00, getDateIn(3));
    builder.commit(markOccurrencePaid, { billId, cycle: 0 });

    expect(listAmounts(builder)).toEqual([]);
  });

  test('a skipped bill is left out', () => {
    const builder = createBuilder(0);
    const billId = builder.addBill(120_00, getDateIn(3));
    builder.commit(overrideOccurrence, {
      billId,
      cycle: 0,
      changes: { isSkipped: true },
    });

    expect(listAmounts(builder)).toEqual([]);
  });

  test('a bill with a future-dated payment counts once, on the payment date', () => {
    const builder = createBuilder(0);
    const billId = builder.addBill(120_00, getDateIn(3));
    builder.addExpense(125_00, { billId, date: getDateIn(2) });

    expect(listAmounts(builder)).toEqual([[getDateIn(2), -125_00]]);
  });
});

describe('transactions', () => {
  test('expected income counts net of its reserve', () => {
    const builder = createBuilder(0);
    builder.addIncome(1000_00, { date: getDateIn(4) });

    expect(listAmounts(builder)).toEqual([[getDateIn(4), 750_00]]);
  });

  test('late income is left out', () => {
    const builder = createBuilder(0);
    builder.addIncome(1000_00, { date: getDateIn(-1), isExpected: true });

    expect(listAmounts(builder)).toEqual([]);
  });

  test("today's expense is already in the balance", () => {
    const builder = createBuilder(0);
    builder.addExpense(40_00);

    expect(listAmounts(builder)).toEqual([]);
  });
});

describe('scheduled pay', () => {
  const settings = {
    payMode: 'schedule',
    paySchedule: createPaySchedule('biweekly', getDateIn(1)),
    usualPay: { amount: 2000_00, tag: 'business' },
  };

  test('counts on each pay date, net of the reserve', () => {
    expect(listAmounts(createBuilder(0, settings))).toEqual([
      [getDateIn(1), 1500_00],
      [getDateIn(15), 1500_00],
    ]);
  });

  test('is reduced by pay that was logged early', () => {
    const builder = createBuilder(0, settings);
    builder.addIncome(1600_00);

    expect(listAmounts(builder)[0]).toEqual([getDateIn(1), 300_00]);
  });

  test('is replaced by an expected payment on the pay date', () => {
    const builder = createBuilder(0, settings);
    builder.addIncome(2400_00, { date: getDateIn(1) });

    expect(listAmounts(builder)).toEqual([
      [getDateIn(1), 1800_00],
      [getDateIn(15), 1500_00],
    ]);
  });

  test('is not reduced by income with the other tag', () => {
    const builder = createBuilder(0, settings);
    builder.addIncome(500_00, { tag: 'personal' });

    expect(listAmounts(builder)[0]).toEqual([getDateIn(1), 1500_00]);
  });

  test('is ignored in Manual mode', () => {
    const builder = createBuilder(0, { ...settings, payMode: 'manual' });

    expect(listAmounts(builder)).toEqual([]);
  });
});
