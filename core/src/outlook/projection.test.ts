import fc from 'fast-check';

import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import {
  builderArbitrary,
  createBuilder,
  getDateIn,
  getOutlook,
  TODAY,
} from '../../../test/support/outlook-ledgers';
import { sumAmounts } from '../money';
import { projectOutlook } from './projection';

test('an empty ledger has no outlook', () => {
  expect(getOutlook(new LedgerBuilder(TODAY))).toBeNull();
});

test('covers today through the end of the month after next', () => {
  const { days } = getOutlook(createBuilder(500_00));

  expect([days[0].date, days.at(-1).date]).toEqual([TODAY, '2027-03-31']);
});

test("each day's known items and estimates add up to its balance", () => {
  fc.assert(
    fc.property(builderArbitrary, (builder) => {
      const { days, currentBalance } = getOutlook(builder);

      const expectedBalances = days.map(
        (day, index) =>
          (days[index - 1]?.balance ?? currentBalance) +
          sumAmounts(day.knownItems) +
          day.estimatedIncome -
          day.estimatedSpending,
      );
      expect(days.map(({ balance }) => balance)).toEqual(expectedBalances);
    }),
  );
});

test('estimates are non-negative integer cents', () => {
  fc.assert(
    fc.property(builderArbitrary, (builder) => {
      const invalidAmounts = getOutlook(builder)
        .days.flatMap((day) => [day.estimatedIncome, day.estimatedSpending])
        .filter((amount) => !Number.isInteger(amount) || amount < 0);

      expect(invalidAmounts).toEqual([]);
    }),
  );
});

test('a shorter projection is a prefix of a longer one', () => {
  fc.assert(
    fc.property(builderArbitrary, fc.nat(40), (builder, dayCount) => {
      const { days } = projectOutlook(
        builder.ledger,
        TODAY,
        getDateIn(dayCount),
      );

      expect(days).toEqual(getOutlook(builder).days.slice(0, dayCount + 1));
    }),
  );
});
