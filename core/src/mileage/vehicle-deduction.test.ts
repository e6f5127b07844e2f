import fc from 'fast-check';

import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { getBalance } from '../balance';
import { getYearRange } from '../dates';
import { getDeductibleProfit, listTaxYears, summarizeBusiness } from '../tax';
import { forecastProfit } from '../tax-estimate/profit-forecast';
import { updateMileageYear } from './mileage-rules';
import { summarizeVehicleYear } from './vehicle-deduction';

const TODAY = '2027-03-10';
const YEAR_2025 = getYearRange(2025);

let builder;
beforeEach(() => {
  builder = new LedgerBuilder(TODAY);
});

const getVehicleYear = (year = 2025) =>
  summarizeVehicleYear(builder.ledger, year, TODAY);
const getDeductions = (range = YEAR_2025) =>
  getDeductibleProfit(builder.ledger, range).deductions;
const addTrip = (distance, date = '2025-05-01') =>
  builder.addTrip(distance, { date });
const addCarExpense = (amount, overrides = {}) =>
  builder.addExpense(amount, {
    categoryId: 'carAndTruck',
    date: '2025-05-01',
    ...overrides,
  });
const chooseMethod = (method) =>
  builder.commit(updateMileageYear, { taxYear: 2025, method });

describe('rates', () => {
  test.each([
    ['2025-12-31', 70_00],
    ['2026-01-01', 72_50],
    ['2026-06-30', 72_50],
    ['2026-07-01', 76_00],
  ])('100 miles on %s deduct %d cents', (date, expected) => {
    addTrip(100_00, date);
    expect(getDeductions({ start: date, end: date })).toBe(expected);
  });

  test('a year without a standard rate uses the last one, provisionally', () => {
    addTrip(100_00, TODAY);
    expect(getVehicleYear(2027)).toMatchObject({
      rateSource: 'provisional',
      rateSubtotals: [{ rate: 76_00 }],
    });
  });

  test('a custom rate applies to its own year only', () => {
    addTrip(100_00, '2026-12-31');
    addTrip(100_00, '2027-01-01');
    builder.commit(updateMileageYear, { taxYear: 2027, customRate: 78_50 });
    expect(getDeductions(getYearRange(2026))).toBe(76_00);
    expect(getDeductions(getYearRange(2027))).toBe(78_50);
  });

  test('the total is rounded once, not per trip', () => {
    addTrip(1_00, '2026-02-01');
    addTrip(1_00, '2026-02-02');
    expect(getDeductions(getYearRange(2026))).toBe(1_45);
  });
});

describe('methods', () => {
  test('only one is deducted: the chosen one, or else the larger', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 20_000 }),
        fc.integer({ min: 1, max: 15_000_00 }),
        fc.constantFrom('standard', 'actual', null),
        (miles, actual, method) => {
          builder = new LedgerBuilder(TODAY);
          addTrip(miles * 100);
          addCarExpense(actual);
          chooseMethod(method);
          const standard = miles * 70;
          expect(getDeductions()).toBe(
            { standard, actual }[method] ?? Math.max(standard, actual),
          );
        },
      ),
    );
  });

  test('part of a year uses the method of the year', () => {
    addTrip(1000_00, '2025-02-01');
    addCarExpense(50_00, { date: '2025-11-01' });
    expect(getDeductions({ start: '2025-10-01', end: '2025-12-31' })).toBe(0);
  });

  test('a net refund of car costs is not hidden by an empty trip log', () => {
    addCarExpense(50_00, { isRefund: true });
    expect(getDeductions()).toBe(-50_00);
  });

  test.each([
    ['Airport parking', 82_00],
    ['Tolls', 82_00],
    ['E-ZPASS REBILL', 82_00],
    ['Parking fine', 70_00],
    ['Fuel', 70_00],
  ])(
    'under standard mileage, 100 miles and $12 for "%s" deduct %d cents',
    (note, expected) => {
      addTrip(100_00);
      addCarExpense(12_00, { note });
      expect(getDeductions()).toBe(expected);
    },
  );
});

describe('a trip', () => {
  beforeEach(() => {
    builder.addIncome(1000_00, { date: '2025-05-01' });
  });

  test('lowers the profit that the tax estimate uses', () => {
    addTrip(100_00);
    expect(forecastProfit(builder.ledger, 2025, TODAY).profit).toBe(930_00);
  });

  test('leaves the recorded profit unchanged', () => {
    addTrip(100_00);
    expect(summarizeBusiness(builder.ledger, YEAR_2025).profit).toBe(1000_00);
  });

  test('moves no cash', () => {
    const expected = getBalance(builder.ledger, TODAY);
    addTrip(100_00, TODAY);
    expect(getBalance(builder.ledger, TODAY)).toEqual(expected);
  });

  test('counts toward the home office limit', () => {
    addTrip(1000_00);
    builder.addExpense(900_00, {
      categoryId: 'homeOffice',
      date: '2025-05-01',
    });
    expect(getDeductibleProfit(builder.ledger, YEAR_2025).profit).toBe(0);
  });

  test('makes its year selectable', () => {
    addTrip(1_00, '2023-05-01');
    expect(listTaxYears(builder.ledger, TODAY)).toContain(2023);
  });
});
