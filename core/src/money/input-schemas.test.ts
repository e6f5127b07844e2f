import fc from 'fast-check';

import { amountArbitrary } from '../../../test/support/arbitraries';
import { createMoneyFormatter, formatAmountInput } from './format';
import {
  allowBlank,
  amountInputSchema,
  createRateInputSchema,
  nonNegativeAmountInputSchema,
  signedAmountInputSchema,
} from './input-schemas';

const getMessage = (schema, text) =>
  schema.safeParse(text).error.issues[0].message;

describe('amountInputSchema', () => {
  test.each([
    ['1,200', 1200_00],
    ['1200.5', 1200_50],
    ['$1,200.50', 1200_50],
    ['1.200,50', 1200_50],
    ['14,99', 14_99],
    ['12.50', 12_50],
    ['266.47', 266_47],
    ['19.99', 19_99],
    ['.5', 50],
    ['12.', 12_00],
    [' $ 12 ', 12_00],
    ['1 200,50 €', 1200_50],
    ['1’200.50', 1200_50],
    ['1,20,000', 120_000_00],
    ['1.200.000', 1_200_000_00],
    ['USD 40', 40_00],
    ['１２．５', 12_50],
    ['١٢٫٥', 12_50],
    ['999,999,999.99', 999_999_999_99],
  ])('parses %p as %i cents', (text, expected) => {
    expect(amountInputSchema.parse(text)).toBe(expected);
  });

  test.each([
    ['0', 'Enter an amount above 0'],
    ['-5', 'Enter an amount above 0'],
    ['($5.00)', 'Enter an amount above 0'],
    ['', 'Enter an amount'],
    ['12.345', 'Use at most 2 decimals, as in 1,200.50'],
    ['0,125', 'Use at most 2 decimals, as in 1,200.50'],
    ['1,200.505', 'Use at most 2 decimals, as in 1,200.50'],
    ['1,000,000,000', 'Enter an amount up to 999,999,999.99'],
    ['1e5', 'Enter an amount such as 1,200.50'],
    ['12k', 'Enter an amount such as 1,200.50'],
    ['1,2,3', 'Enter an amount such as 1,200.50'],
    ['12 50', 'Enter an amount such as 1,200.50'],
    ['.', 'Enter an amount such as 1,200.50'],
  ])('rejects %p with %p', (text, expected) => {
    expect(getMessage(amountInputSchema, text)).toBe(expected);
  });

  test.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'])(
    'parses any amount formatted for %s',
    (locale) => {
      const { format } = new Intl.NumberFormat(locale, {
        style: 'currency',
        currency: 'EUR',
      });
      fc.assert(
        fc.property(amountArbitrary, (amount) => {
          expect(amountInputSchema.parse(format(amount / 100))).toBe(amount);
        }),
      );
    },
  );

  test('parses any prefilled amount back to itself', () => {
    fc.assert(
      fc.property(amountArbitrary, (amount) => {
        expect(amountInputSchema.parse(formatAmountInput(amount))).toBe(amount);
      }),
    );
  });
});

test('signedAmountInputSchema parses any displayed negative amount', () => {
  const { format } = createMoneyFormatter('USD');
  fc.assert(
    fc.property(amountArbitrary, (amount) => {
      expect(signedAmountInputSchema.parse(format(-amount))).toBe(-amount);
    }),
  );
});

test('nonNegativeAmountInputSchema accepts 0', () => {
  expect(nonNegativeAmountInputSchema.parse('0')).toBe(0);
});

test('allowBlank parses whitespace as null', () => {
  expect(allowBlank(amountInputSchema).parse(' ')).toBeNull();
});

describe('createRateInputSchema', () => {
  const schema = createRateInputSchema(60_00);

  test.each([
    ['0', 0],
    ['27,5 %', 27_50],
    ['60', 60_00],
  ])('parses %p as %i basis points', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  test.each(['60.01', '-1', 'abc', ''])(
    'rejects %p and names the range',
    (text) => {
      expect(getMessage(schema, text)).toBe('Enter a percentage from 0 to 60');
    },
  );
});
