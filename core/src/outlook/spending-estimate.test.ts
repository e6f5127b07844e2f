import { range } from 'es-toolkit/math';

import {
  addPastExpenses,
  addPastIncomes,
  createBuilder,
  getDateIn,
  TODAY,
} from '../../../test/support/outlook-ledgers';
import { estimateDailySpending } from './spending-estimate';

function createDailySpender(dayCount) {
  const builder = createBuilder(0);
  addPastExpenses(builder, 20_00, range(1, dayCount + 1));
  return builder;
}

const getEstimate = ({ ledger }) => estimateDailySpending(ledger, TODAY);

test('is 0 with under 28 days of history', () => {
  expect(getEstimate(createDailySpender(27))).toBe(0);
});

test('is the daily average plus 10% from 28 days on', () => {
  expect(getEstimate(createDailySpender(28))).toBe(22_00);
});

test('ignores a large one-off purchase', () => {
  const builder = createDailySpender(60);
  addPastExpenses(builder, 2400_00, [5]);

  expect(getEstimate(builder)).toBe(22_00);
});

test('ignores a large purchase that is the only expense', () => {
  const builder = createBuilder(0);
  addPastExpenses(builder, 2400_00, [40]);

  expect(getEstimate(builder)).toBe(0);
});

test('keeps weekly groceries among many small expenses', () => {
  const builder = createDailySpender(70);
  addPastExpenses(builder, 210_00, range(1, 70, 7));

  expect(getEstimate(builder)).toBe(55_00);
});

test('ignores payments of a bill from before it was entered', () => {
  const builder = createDailySpender(70);
  addPastExpenses(builder, 210_00, range(1, 70, 7));
  builder.addBill(210_00, getDateIn(6), { recurrence: 'weekly' });

  expect(getEstimate(builder)).toBe(22_00);
});

test('is not diluted by back-filled income', () => {
  const builder = createDailySpender(30);
  addPastIncomes(builder, 1000_00, [300]);

  expect(getEstimate(builder)).toBe(22_00);
});
