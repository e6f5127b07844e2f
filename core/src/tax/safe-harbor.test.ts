import fc from 'fast-check';

import { QUARTERS } from './quarter-dates';
import { getSafeHarbor } from './safe-harbor';

function createEstimate({
  totalTax = 20_000_00,
  withholding = 0,
  ...profile
} = {}) {
  return {
    household: { totalTax },
    withholding,
    profile: {
      filingStatus: 'single',
      priorYearTax: null,
      priorYearAgi: null,
      ...profile,
    },
  };
}

test.each([
  ['90% of this year without last year', {}, 18_000_00],
  [
    '90% of this year if that is less',
    { priorYearTax: 19_000_00, priorYearAgi: 90_000_00 },
    18_000_00,
  ],
  [
    '100% of last year at an AGI of 150,000',
    { priorYearTax: 10_000_00, priorYearAgi: 150_000_00 },
    10_000_00,
  ],
  [
    '110% of last year above that AGI',
    { priorYearTax: 10_000_00, priorYearAgi: 150_000_01 },
    11_000_00,
  ],
  [
    '110% above 75,000 when filing separately',
    {
      priorYearTax: 10_000_00,
      priorYearAgi: 75_000_01,
      filingStatus: 'married_separate',
    },
    11_000_00,
  ],
  [
    '110% of last year if the AGI is unknown',
    { priorYearTax: 10_000_00 },
    11_000_00,
  ],
  ['0 if last year had no tax', { priorYearTax: 0 }, 0],
])('the annual payment is %s', (_, profile, expected) => {
  expect(getSafeHarbor(createEstimate(profile), 4, []).minimumPayment).toBe(
    expected,
  );
});

test('withholding lowers each installment by a quarter of it', () => {
  expect(
    getSafeHarbor(createEstimate({ withholding: 10_000_00 }), 1, [])
      .minimumPayment,
  ).toBe(2000_00);
});

test.each([
  [999_99, 0],
  [1000_00, 900_00],
])('a tax of %i cents requires %i', (totalTax, expected) => {
  expect(
    getSafeHarbor(createEstimate({ totalTax }), 4, []).minimumPayment,
  ).toBe(expected);
});

test('an earlier shortfall is part of the minimum', () => {
  expect(
    getSafeHarbor(createEstimate(), 3, [{ federalAmount: 6000_00 }]),
  ).toMatchObject({
    earlierShortfall: 3000_00,
    minimumPayment: 7500_00,
  });
});

test('a state payment does not count', () => {
  const payments = [{ federalAmount: 0, stateAmount: 4500_00 }];

  expect(getSafeHarbor(createEstimate(), 1, payments).minimumPayment).toBe(
    4500_00,
  );
});

test('the four minimums add up to the annual payment, to the cent', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000_00, max: 900_000_00 }), (totalTax) => {
      const estimate = createEstimate({ totalTax });
      const payments = [];
      for (const quarter of QUARTERS)
        payments.push({
          federalAmount: getSafeHarbor(estimate, quarter, payments)
            .minimumPayment,
        });
      const { paidToDate, annualPayment } = getSafeHarbor(
        estimate,
        4,
        payments,
      );

      expect(paidToDate).toBe(annualPayment);
    }),
  );
});
