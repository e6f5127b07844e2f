import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { createDateArbitrary } from '../../../test/support/arbitraries';
import { runToCompletion } from '../tasks';
import { applyRecords, applyRecordsInBatches, createLedger } from './ledger';

const keyFields = {
  type: fc.constant('transaction'),
  id: fc.constantFrom(...'abcdefgh'),
};
const recordArbitrary = fc.oneof(
  fc.record({
    ...keyFields,
    date: createDateArbitrary('2027-01-01', '2027-01-05'),
    createdAt: fc.nat(2),
  }),
  fc.record({ ...keyFields, deletedOn: fc.constant('2027-01-05') }),
);

test('applying records one by one equals loading their latest versions', () => {
  fc.assert(
    fc.property(fc.array(recordArbitrary, { minLength: 20 }), (records) => {
      const incremental = records.reduce(
        (ledger, record) => applyRecords(ledger, [record]),
        createLedger(),
      );
      const latestVersions = new Map(
        records.map((record) => [record.id, record]),
      );

      expect(incremental).toEqual(createLedger([...latestVersions.values()]));
    }),
  );
});

test('a change that spans several batches equals the same change applied at once', () => {
  const createRecord = (index, day) => ({
    type: 'transaction',
    id: `record-${index}`,
    date: `2027-01-${10 + (day % 20)}`,
    createdAt: 0,
  });
  const storedRecords = range(0, 6000, 3).map((index) =>
    createRecord(index, 0),
  );
  const storedIds = new Set(storedRecords.map(({ id }) => id));
  const ledger = createLedger(storedRecords);
  const records = range(6000).map((index) => createRecord(index, index));

  expect(
    runToCompletion(
      applyRecordsInBatches(ledger, records, (id) => storedIds.has(id)),
    ),
  ).toEqual(applyRecords(ledger, records));
});

test('a change leaves other tables and the settings identical', () => {
  const builder = new LedgerBuilder('2027-03-10');
  const before = builder.ledger;
  builder.addIncome(100_00);

  expect(builder.ledger.bills).toBe(before.bills);
  expect(builder.ledger.settings).toBe(before.settings);
});
