import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { createTaxProfile, saveTaxProfile } from './tax-profile';
import { estimateYearTax } from './year-estimate';

function estimateEndedYear({ income, expenses = 0, ...profile }) {
  const builder = new LedgerBuilder('2026-12-31');
  builder.addIncome(income);
  if (expenses) builder.addExpense(expenses, { categoryId: 'supplies' });
  builder.commit(saveTaxProfile, { ...createTaxProfile(2026), ...profile });
  return estimateYearTax(builder.ledger, 2026, '2027-01-05');
}

const SIDE_BUSINESS = { income: 30_000_00, ownWages: 90_000_00 };

test.each([
  [{ income: 60_000_00, expenses: 20_000_00 }, 7427_00],
  [{ income: 100_000_00 }, 22_365_00],
  [SIDE_BUSINESS, 9146_00],
  [
    {
      income: 60_000_00,
      filingStatus: 'married_joint',
      spouseWages: 150_000_00,
    },
    18_292_00,
  ],
])('%j requires a reserve of %d', (input, expected) => {
  expect(estimateEndedYear(input).requiredReserve).toBe(expected);
});

test('state tax is a flat rate on the profit', () => {
  const input = { income: 60_000_00, expenses: 20_000_00, stateRate: 4_95 };
  expect(estimateEndedYear(input).stateTax).toBe(1980_00);
});

test('expense savings equal the tax without expenses less the tax with them', () => {
  const { addedTax, expenseSavings } = estimateEndedYear({
    income: 100_000_00,
    expenses: 60_000_00,
  });
  expect(addedTax + expenseSavings).toBe(22_365_00);
});

// The tax on wages of 90,000 alone is 10,970.
test.each([
  [9970_00, 10_146_00],
  [12_970_00, 7146_00],
  [30_000_00, 0],
])('withholding of %d requires a reserve of %d', (ownWithholding, expected) => {
  expect(
    estimateEndedYear({ ...SIDE_BUSINESS, ownWithholding }).requiredReserve,
  ).toBe(expected);
});

test('spouse withholding counts on a joint return only', () => {
  const input = { income: 100_000_00, spouseWithholding: 5000_00 };
  expect(estimateEndedYear(input).withholding).toBe(0);
});

test('a loss requires no reserve', () => {
  const input = { ...SIDE_BUSINESS, expenses: 35_000_00, stateRate: 5_00 };
  expect(estimateEndedYear(input).requiredReserve).toBe(0);
});
