import fc from 'fast-check';

import { createDateArbitrary } from '../../../test/support/arbitraries';
import { memoizeByMonth } from './memoize-by-month';
import { compareStrings } from './sorted-array';

const listEvenItems = (items) => items.filter(({ value }) => value % 2 === 0);

const itemArbitrary = fc.record({
  date: createDateArbitrary('2026-11-01', '2027-02-28'),
  value: fc.nat(),
});

/** Tables that share some of their items, as the versions of a ledger do. */
const tablesArbitrary = fc
  .array(itemArbitrary, { minLength: 12 })
  .map((items) => items.sort((a, b) => compareStrings(a.date, b.date)))
  .chain((items) => fc.array(fc.subarray(items), { minLength: 5 }));

test('each version of a table gives the result of the plain query', () => {
  fc.assert(
    fc.property(tablesArbitrary, (tables) => {
      const memoizedQuery = memoizeByMonth(listEvenItems);

      expect(tables.map(memoizedQuery)).toEqual(tables.map(listEvenItems));
    }),
  );
});

test('an edit queries only its own month again', () => {
  const query = jest.fn(listEvenItems);
  const memoizedQuery = memoizeByMonth(query);
  const [january, february, march] = ['01', '02', '03'].map((month) => ({
    date: `2027-${month}-10`,
    value: 2,
  }));
  const editedFebruary = { ...february, value: 3 };
  memoizedQuery([january, february, march]);
  query.mockClear();

  memoizedQuery([january, editedFebruary, march]);

  expect(query.mock.calls).toEqual([[[editedFebruary]]]);
});
