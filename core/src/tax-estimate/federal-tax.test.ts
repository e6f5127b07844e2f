import { readFileSync } from 'node:fs';

import { mapValues } from 'es-toolkit/object';
import fc from 'fast-check';
import Papa from 'papaparse';

import { getFederalFigures } from './federal-figures';
import { estimateFederalTax } from './federal-tax';
import { FILING_STATUS_LABELS } from './tax-profile';

const { data: referenceCases } = Papa.parse(
  readFileSync(`${__dirname}/tax-calculator-cases.csv`, 'utf8'),
  { header: true, dynamicTyping: true, comments: '#', skipEmptyLines: true },
);

const estimateTax = (overrides) =>
  estimateFederalTax({
    year: 2026,
    filingStatus: 'single',
    netProfit: 60_000_00,
    ownWages: 0,
    spouseWages: 0,
    sstb: false,
    ...overrides,
  });

const inputArbitrary = fc.record({
  year: fc.integer({ min: 2024, max: 2028 }),
  filingStatus: fc.constantFrom(...Object.keys(FILING_STATUS_LABELS)),
  netProfit: fc.integer({ min: -50_000_00, max: 900_000_00 }),
  ownWages: fc.nat(300_000_00),
  spouseWages: fc.nat(300_000_00),
  sstb: fc.boolean(),
  healthPremiums: fc.nat(20_000_00),
  retirementContributions: fc.nat(70_000_00),
});

test.each(referenceCases)(
  'matches Tax-Calculator within 5 cents: $year, $filingStatus, profit $netProfit',
  ({
    year,
    filingStatus,
    sstb,
    netProfit,
    ownWages,
    spouseWages,
    ...expected
  }) => {
    const tax = estimateFederalTax({
      year,
      filingStatus,
      sstb,
      ...mapValues(
        { netProfit, ownWages, spouseWages },
        (dollars) => dollars * 100,
      ),
    });
    expect(mapValues(tax, (cents) => cents / 100)).toMatchObject(
      mapValues(expected, (dollars) => expect.closeTo(dollars, 1)),
    );
  },
);

test('every figure is an integer number of cents', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) =>
      Object.values(estimateFederalTax(input)).every(Number.isInteger),
    ),
  );
});

test('a higher profit never lowers the tax', () => {
  fc.assert(
    fc.property(
      inputArbitrary,
      fc.integer({ min: 1_00, max: 50_000_00 }),
      (input, increase) =>
        estimateFederalTax({ ...input, netProfit: input.netProfit + increase })
          .totalTax >= estimateFederalTax(input).totalTax,
    ),
  );
});

test('spouse wages count on a joint return only', () => {
  const filingStatus = 'married_separate';
  expect(estimateTax({ filingStatus, spouseWages: 90_000_00 })).toEqual(
    estimateTax({ filingStatus }),
  );
});

test('premiums and retirement contributions lower AGI, not self-employment tax', () => {
  const { seTax, agi } = estimateTax({});
  expect(
    estimateTax({
      healthPremiums: 5_000_00,
      retirementContributions: 7_000_00,
    }),
  ).toMatchObject({ seTax, agi: agi - 12_000_00 });
});

test('premiums above the remaining profit do not offset wages', () => {
  const { agi } = estimateTax({
    netProfit: 8_000_00,
    ownWages: 50_000_00,
    retirementContributions: 3_000_00,
    healthPremiums: 9_000_00,
  });
  expect(agi).toBe(50_000_00);
});

test.each([
  [2019, 2025],
  [2026, 2026],
  [2031, 2027],
])('%d uses the figures of %d', (year, expectedYear) => {
  expect(getFederalFigures(year).year).toBe(expectedYear);
});
