import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { updateSettings } from '../settings';
import { findTransaction, setIncomeReceived } from './transaction-rules';

let builder;
const getSaved = (id) => findTransaction(builder.ledger, id);

beforeEach(() => {
  builder = new LedgerBuilder('2026-12-20');
});

test('business income reserves at the current rate', () => {
  expect(getSaved(builder.addIncome(2000_00)).reserveAmount).toBe(500_00);
});

test('personal income reserves nothing', () => {
  expect(
    getSaved(builder.addIncome(300_00, { tag: 'personal' })).reserveAmount,
  ).toBe(0);
});

test('retagging an income uses the rate from its creation', () => {
  const id = builder.addIncome(1000_00, { tag: 'personal' });
  builder.commit(updateSettings, { reserveRate: 40_00 });
  builder.addIncome(1000_00, { id, tag: 'business' });

  expect(getSaved(id).reserveAmount).toBe(250_00);
});

test('an expense that becomes an income takes the current rate', () => {
  const id = builder.addExpense(1000_00);
  builder.addIncome(1000_00, { id });

  expect(getSaved(id).reserveAmount).toBe(250_00);
});

test('switching an expense to personal clears its category', () => {
  const id = builder.addExpense(40_00, {
    tag: 'personal',
    categoryId: 'meals',
  });

  expect(getSaved(id).categoryId).toBeNull();
});

test('a future income starts as expected', () => {
  expect(
    getSaved(builder.addIncome(100_00, { date: '2026-12-28' })).isExpected,
  ).toBe(true);
});

test('an income expected on Dec 28 and received on Jan 6 belongs to the new year', () => {
  const id = builder.addIncome(100_00, { date: '2026-12-28' });
  builder.today = '2027-01-06';
  builder.commit(setIncomeReceived, { id, isReceived: true });

  expect(getSaved(id)).toMatchObject({ date: '2027-01-06', isExpected: false });
});

test('marking a received income received again keeps its date', () => {
  const id = builder.addIncome(100_00, { date: '2026-12-01' });
  builder.commit(setIncomeReceived, { id, isReceived: true });

  expect(getSaved(id).date).toBe('2026-12-01');
});
