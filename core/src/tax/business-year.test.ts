import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import {
  amountArbitrary,
  createDateArbitrary,
} from '../../../test/support/arbitraries';
import {
  checkReserveRate,
  createTaxProfile,
  saveTaxProfile,
} from '../tax-estimate';
import { CATEGORY_IDS } from '../transactions';
import {
  getYearToDate,
  listBusinessMonths,
  listTaxYears,
  summarizeBusiness,
} from './business-year';
import { getDeductibleProfit } from './deductions';
import { summarizeReserveYear } from './reserve-year';

const TODAY = '2026-09-20';
const YEAR_TO_DATE = getYearToDate(2026, TODAY);

let builder;
const getTotals = () => summarizeBusiness(builder.ledger, YEAR_TO_DATE);

const createEntriesArbitrary = (tag) =>
  fc.array(
    fc.record({
      tag: fc.constant(tag),
      kind: fc.constantFrom('income', 'expense'),
      amount: amountArbitrary,
      date: createDateArbitrary('2024-06-01', '2026-12-31'),
      categoryId: fc.constantFrom(...CATEGORY_IDS),
      isRefund: fc.boolean(),
    }),
  );

function addEntries(entries) {
  for (const { amount, ...fields } of entries)
    builder.addExpense(amount, fields);
}

beforeEach(() => {
  builder = new LedgerBuilder(TODAY);
});

test('categories are net of refunds, largest first', () => {
  builder.addExpense(900_00, { categoryId: 'travel' });
  builder.addExpense(600_00, { categoryId: 'travel', isRefund: true });
  builder.addExpense(400_00, { categoryId: 'supplies' });
  expect(getTotals().categories).toEqual([
    { categoryId: 'supplies', amount: 400_00 },
    { categoryId: 'travel', amount: 300_00 },
  ]);
});

test('expected income, future expenses and other years are excluded', () => {
  builder.addIncome(1000_00, { date: '2026-01-01' });
  builder.addIncome(500_00, { date: '2025-12-31' });
  builder.addIncome(700_00, { isExpected: true });
  builder.addExpense(50_00, { categoryId: 'supplies', date: '2026-09-21' });
  expect(getTotals()).toMatchObject({ income: 1000_00, profit: 1000_00 });
});

test('meals are deducted at half', () => {
  builder.addIncome(1000_00);
  builder.addExpense(200_00, { categoryId: 'meals' });
  expect(getDeductibleProfit(builder.ledger, YEAR_TO_DATE).profit).toBe(900_00);
});

test.each([
  [700_00, 0],
  [1200_00, -200_00],
])(
  'with %d of supplies, the home office adds no loss',
  (supplies, expectedProfit) => {
    builder.addIncome(1000_00);
    builder.addExpense(supplies, { categoryId: 'supplies' });
    builder.addExpense(500_00, { categoryId: 'homeOffice' });
    expect(getDeductibleProfit(builder.ledger, YEAR_TO_DATE).profit).toBe(
      expectedProfit,
    );
  },
);

test('listTaxYears skips earlier years without business data', () => {
  builder.addIncome(1000_00, { date: '2022-05-01' });
  expect(listTaxYears(builder.ledger, TODAY)).toEqual([2026, 2025, 2022]);
});

test('the months add up to the year', () => {
  fc.assert(
    fc.property(createEntriesArbitrary('business'), (entries) => {
      builder = new LedgerBuilder(TODAY);
      addEntries(entries);
      const months = listBusinessMonths(builder.ledger, 2026, TODAY);
      return sumBy(months, ({ profit }) => profit) === getTotals().profit;
    }),
  );
});

test('no personal entry alters any tax figure', () => {
  const getTaxFigures = ({ ledger }) => ({
    years: listTaxYears(ledger, TODAY),
    totals: summarizeBusiness(ledger, YEAR_TO_DATE),
    months: listBusinessMonths(ledger, 2026, TODAY),
    reserve: summarizeReserveYear(ledger, 2026, TODAY),
    rateCheck: checkReserveRate(ledger, 2026, TODAY),
  });
  fc.assert(
    fc.property(
      createEntriesArbitrary('business'),
      createEntriesArbitrary('personal'),
      (businessEntries, personalEntries) => {
        builder = new LedgerBuilder(TODAY);
        builder.commit(saveTaxProfile, createTaxProfile(2026));
        addEntries(businessEntries);
        const expected = getTaxFigures(builder);
        addEntries(personalEntries);
        expect(getTaxFigures(builder)).toEqual(expected);
      },
    ),
  );
});
