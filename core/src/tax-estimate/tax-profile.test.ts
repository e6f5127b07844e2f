import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import {
  createTaxProfile,
  findTaxProfile,
  getTaxProfileDefaults,
  saveTaxProfile,
  updateTaxProfile,
} from './tax-profile';

let builder;

beforeEach(() => {
  builder = new LedgerBuilder('2026-06-01');
  builder.commit(saveTaxProfile, {
    ...createTaxProfile(2026),
    stateRate: 5_00,
    priorYearTax: 9000_00,
    priorYearAgi: 60_000_00,
    profitOverride: 70_000_00,
  });
});

test('a profile is carried forward without its year-specific figures', () => {
  expect(findTaxProfile(builder.ledger, 2028)).toMatchObject({
    taxYear: 2028,
    stateRate: 5_00,
    priorYearTax: null,
    priorYearAgi: null,
    profitOverride: null,
  });
});

test('a profile does not apply to an earlier year', () => {
  expect(findTaxProfile(builder.ledger, 2025)).toBeUndefined();
});

test('a profile prefills the form of an earlier year', () => {
  expect(getTaxProfileDefaults(builder.ledger, 2025)).toMatchObject({
    taxYear: 2025,
    stateRate: 5_00,
  });
});

test('editing a carried profile leaves its source year unchanged', () => {
  builder.commit(updateTaxProfile, { taxYear: 2027, profitOverride: 1000_00 });
  expect(builder.ledger.taxProfiles).toMatchObject([
    { taxYear: 2026, profitOverride: 70_000_00 },
    { taxYear: 2027, profitOverride: 1000_00 },
  ]);
});
