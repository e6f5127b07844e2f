import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { addDays, getYear } from '../dates';
import { forecastProfit } from './profit-forecast';

let builder;
const getForecast = (taxYear = getYear(builder.today)) =>
  forecastProfit(builder.ledger, taxYear, builder.today);

/** Creates a ledger that earns 200 a day from `start`, paid every `gapDays` through `today`. */
function createSteadyLedger({ start, today, gapDays = 30 }) {
  builder = new LedgerBuilder(start);
  builder.today = today;
  for (let date = start; date <= today; date = addDays(date, gapDays))
    builder.addIncome(200_00 * gapDays, { date });
}

function expectWithinTenPercent(actual, expected) {
  expect(actual).toBeGreaterThan(0.9 * expected);
  expect(actual).toBeLessThan(1.1 * expected);
}

test.each([
  ['before the first income of January', '2025-01-20', '2026-01-03', 30],
  ['after 2 monthly payments', '2026-01-05', '2026-02-04', 30],
  ['after 10 daily payments', '2026-01-01', '2026-01-10', 1],
  ['on the day before a payday', '2026-01-05', '2026-06-03', 30],
  ['with quarterly payments', '2026-01-05', '2026-07-10', 91],
])('a steady 73,000 a year is forecast %s', (_, start, today, gapDays) => {
  createSteadyLedger({ start, today, gapDays });
  expectWithinTenPercent(getForecast().income, 73_000_00);
});

test('a business that starts in August is forecast for five months', () => {
  createSteadyLedger({ start: '2026-08-01', today: '2026-09-15' });
  expectWithinTenPercent(getForecast().income, 153 * 200_00);
});

test('the next year is forecast without the rest of this one', () => {
  createSteadyLedger({ start: '2025-01-20', today: '2026-09-15' });
  expectWithinTenPercent(getForecast(2027).income, 73_000_00);
});

test('one large invoice is counted once', () => {
  createSteadyLedger({ start: '2025-01-20', today: '2026-01-10' });
  builder.addIncome(50_000_00);
  expectWithinTenPercent(getForecast().income, 123_000_00);
});

test('a single January invoice is forecast to recur quarterly', () => {
  builder = new LedgerBuilder('2026-01-04');
  builder.addIncome(20_000_00);
  expectWithinTenPercent(getForecast().income, 80_000_00);
});

test('a single back-filled total is spread over the year so far', () => {
  builder = new LedgerBuilder('2026-08-31');
  builder.addIncome(40_000_00);
  expectWithinTenPercent(getForecast().income, 60_000_00);
});

test('recurring expenses keep their share of the income', () => {
  createSteadyLedger({ start: '2026-01-01', today: '2026-04-15' });
  for (const { date } of builder.ledger.transactions)
    builder.addExpense(1200_00, { date, categoryId: 'contractLabor' });
  const { income, deductions } = getForecast();
  expect(deductions / income).toBeCloseTo(0.2);
});

test('one large purchase is deducted once', () => {
  createSteadyLedger({ start: '2026-01-01', today: '2026-02-15' });
  builder.addExpense(4000_00, { categoryId: 'officeExpense' });
  expect(getForecast().deductions).toBe(4000_00);
});

test('expected income above the run rate replaces it', () => {
  createSteadyLedger({ start: '2026-01-01', today: '2026-12-01' });
  builder.addIncome(30_000_00, { date: '2026-12-20' });
  expect(getForecast().remainingIncome).toBe(30_000_00);
});

test('an ended year is not extrapolated', () => {
  createSteadyLedger({ start: '2026-11-10', today: '2027-02-01' });
  expect(getForecast(2026)).toMatchObject({
    profit: 12_000_00,
    remainingIncome: 0,
  });
});

test('the idle months of a seasonal business lower its run rate', () => {
  builder = new LedgerBuilder('2026-01-10');
  for (const year of [2024, 2025]) {
    for (const month of [10, 11, 12])
      builder.addIncome(10_000_00, { date: `${year}-${month}-15` });
  }
  expectWithinTenPercent(getForecast().income, 30_000_00);
});
