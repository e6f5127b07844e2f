import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import {
  amountArbitrary,
  createDateArbitrary,
} from '../../../test/support/arbitraries';
import { addTaxPayment } from '../../../test/support/quarter-ledgers';
import { sumAmounts } from '../money';
import { runToCompletion } from '../tasks/incremental-task';
import { CATEGORY_IDS } from '../transactions';
import { findYearToFile, summarizeYearEnd } from './summary';
import { serializeSummaryCsv } from './summary-csv';
import { createSummaryReport } from './summary-report';

const TODAY = '2027-02-01';

let builder;
beforeEach(() => {
  builder = new LedgerBuilder('2026-12-31');
});

const payQuarter = (quarter, date, overrides = {}) =>
  addTaxPayment(builder, { taxYear: 2026, quarter }, 1000_00, {
    date,
    ...overrides,
  });
const getSummary = (year = 2026) =>
  summarizeYearEnd(builder.ledger, year, TODAY);
const listCsvLines = () =>
  runToCompletion(serializeSummaryCsv(getSummary())).split('\r\n');
const listReportLines = (tablesKey = 'firstPageTables') =>
  createSummaryReport(getSummary())
    [tablesKey].flatMap(({ groups }) => groups.flatMap(({ rows }) => rows))
    .map(({ cells }) => cells.join('|'));

describe('summarizeYearEnd', () => {
  test('omits personal items, expected income and other years', () => {
    const expected = getSummary();
    builder.addIncome(1_00, { tag: 'personal' });
    builder.addExpense(1_00);
    builder.addIncome(1_00, { isExpected: true });
    builder.addExpense(1_00, { categoryId: 'travel', date: '2025-12-31' });
    builder.addExpense(1_00, { categoryId: 'travel', date: '2027-01-01' });
    expect(getSummary()).toEqual(expected);
  });

  test('itemized expenses, categories and months each add up to the total', () => {
    const expenseArbitrary = fc.record({
      amount: amountArbitrary,
      categoryId: fc.constantFrom(...CATEGORY_IDS),
      date: createDateArbitrary('2026-01-01', '2026-12-31'),
      isRefund: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(expenseArbitrary), (inputs) => {
        builder = new LedgerBuilder(TODAY);
        for (const input of inputs) builder.addExpense(input.amount, input);
        const expected = sumBy(inputs, ({ amount, isRefund }) =>
          isRefund ? -amount : amount,
        );

        const { categories, months, expenses } = getSummary();
        expect(expenses).toBe(expected);
        expect(sumAmounts(categories)).toBe(expected);
        expect(
          sumAmounts(categories.flatMap((category) => category.expenses)),
        ).toBe(expected);
        expect(sumBy(months, (month) => month.expenses)).toBe(expected);
      }),
    );
  });

  test('orders categories by Schedule C line', () => {
    for (const categoryId of CATEGORY_IDS)
      builder.addExpense(1_00, { categoryId });
    const lines = getSummary().categories.map(({ line }) => line);
    expect(lines.join(' ')).toBe(
      '8 9 11 15 17 18 20 22 24a 24b 25 25 27b 27b 30',
    );
  });

  test('uses line 27a for other expenses before 2025', () => {
    builder.addExpense(1_00, { categoryId: 'software', date: '2024-06-01' });
    expect(getSummary(2024).categories).toMatchObject([{ line: '27a' }]);
  });

  test('selects January payments by tax year', () => {
    payQuarter(4, '2026-01-15', { taxYear: 2025 });
    payQuarter(4, '2027-01-14');
    expect(getSummary().payments).toMatchObject([{ date: '2027-01-14' }]);
  });
});

describe('createSummaryReport', () => {
  test('shows meals at full and at half', () => {
    builder.addExpense(90_00, { categoryId: 'meals' });
    expect(listReportLines()).toContain(
      '24b|Meals (50% deductible)|$90.00|$45.00',
    );
  });

  test('deducts standard mileage in place of car costs', () => {
    builder.addExpense(40_00, { categoryId: 'carAndTruck' });
    builder.addTrip(100_00);
    expect(listReportLines()).toContain('|Total expenses|$40.00|$76.00');
  });

  test('totals a quarter’s payments with their dates', () => {
    payQuarter(1, '2026-03-01');
    payQuarter(1, '2026-04-10', { stateAmount: 200_00 });
    expect(listReportLines()).toContain(
      'Q1 2026|Apr 15, 2026|Mar 1, 2026; Apr 10, 2026|$2,000.00|$200.00',
    );
  });

  test('itemizes the payments of a quarter that has several', () => {
    payQuarter(1, '2026-03-01');
    payQuarter(1, '2026-04-10');
    expect(listReportLines('detailTables')).toContain(
      'Mar 1, 2026|Q1 2026|$1,000.00|$0.00',
    );
  });

  test('marks the current year as incomplete', () => {
    expect(createSummaryReport(getSummary(2027)).details).toMatch(
      'Jan 1, 2027 – Feb 1, 2027 (year to date)',
    );
  });
});

describe('serializeSummaryCsv', () => {
  test('holds a row for each part of the report', () => {
    builder.addIncome(500_00);
    builder.addExpense(90_00, { categoryId: 'meals', note: 'Lunch' });
    builder.addExpense(10_00, {
      categoryId: 'meals',
      note: 'Lunch',
      isRefund: true,
    });
    builder.addTrip(100_00);
    payQuarter(4, '2027-01-14');
    expect(listCsvLines()).toEqual(
      expect.arrayContaining([
        'Totals,,24b,Meals,,,80.00,40.00',
        'Totals,,31,Profit or loss,,,420.00,384.00',
        'Mileage,,,Standard mileage,Used on line 9,100.00,76.00,',
        'Estimated payment,2027-01-14,,Federal,Q4 2026,,1000.00,',
        'Income by month,2026-12,1,,,,500.00,',
        'Expense,2026-12-31,24b,Meals,Lunch,,90.00,',
        'Expense,2026-12-31,24b,Meals,Lunch (refund),,-10.00,',
        'Trip,2026-12-31,,,Client visit,100.00,,',
      ]),
    );
  });

  test('escapes formulas in notes and trip purposes', () => {
    builder.addExpense(1_00, { categoryId: 'other', note: '=1+1' });
    builder.addTrip(1_00, { purpose: '@home' });
    expect(listCsvLines().slice(-3, -1)).toEqual([
      "Expense,2026-12-31,27b,Other,'=1+1,,1.00,",
      "Trip,2026-12-31,,,'@home,1.00,,",
    ]);
  });
});

describe('findYearToFile', () => {
  test.each([
    ['2026-12-31', null],
    ['2027-01-01', 2026],
    ['2027-04-30', 2026],
    ['2027-05-01', null],
  ])('on %s returns %s', (today, expected) => {
    builder.addIncome(1_00);
    expect(findYearToFile(builder.ledger, today)).toBe(expected);
  });

  test('returns null if last year holds only personal items', () => {
    builder.addExpense(1_00);
    expect(findYearToFile(builder.ledger, TODAY)).toBeNull();
  });
});
