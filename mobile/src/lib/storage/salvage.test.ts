import { identity, noop } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';

import { MemoryStore } from '../../../../test/support/memory-store';
import { RecordStorage } from './record-storage';

const DAMAGED_TEXT = '{"cut off';

const createRecord = (id, updatedAt) => ({
  type: 'futureType',
  id: String(id),
  updatedAt,
});
const createRecords = (count, updatedAt) =>
  range(count).map((index) => createRecord(index, updatedAt));

/** Two shards, their checkpoint, and one journal commit. */
const SAVED_RECORDS = [...createRecords(599, 1), createRecord(599, 2)];

let store;
let storage;

beforeEach(async () => {
  store = new MemoryStore();
  storage = await RecordStorage.open(store);
  await storage.write(createRecords(600, 1));
  await storage.write([createRecord(599, 2)]);
});

function damageValue(kind, index) {
  const keys = [...store.values.keys()].filter((key) => key.includes(kind));
  store.values.set(keys.at(index), DAMAGED_TEXT);
}

async function salvageRecords() {
  await RecordStorage.salvage(store, identity);
  return (await RecordStorage.open(store)).listRecords();
}

/** Rewrites every record, and skips the cleanup that follows, as a killed app would. */
async function rewriteWithoutCleanup(freeLength) {
  jest
    .spyOn(store, 'removeMany')
    .mockRejectedValueOnce(new Error('Process has exited'));
  store.maxLength = store.getTotalLength() + freeLength;
  await storage.write(createRecords(600, 3)).catch(noop);
  store.maxLength = Infinity;
}

test('a damaged checkpoint loses no record', async () => {
  damageValue('commit', 0);

  expect(await salvageRecords()).toEqual(SAVED_RECORDS);
});

test('a changed digit in a checkpoint’s shard list loses no record', async () => {
  const key = 'ledger:commit:1';
  store.values.set(key, store.values.get(key).replace('shard:0', 'shard:7'));

  expect(await salvageRecords()).toEqual(SAVED_RECORDS);
});

test('a damaged shard loses only its own records', async () => {
  damageValue('shard', 0);

  expect(await salvageRecords()).toEqual(SAVED_RECORDS.slice(500));
});

test('a damaged journal commit loses only its own action', async () => {
  damageValue('commit', -1);
  await storage.write([createRecord('later', 1)]);

  expect(await salvageRecords()).toEqual([
    ...createRecords(600, 1),
    createRecord('later', 1),
  ]);
});

describe('after an action that staged only its first shard', () => {
  beforeEach(() => rewriteWithoutCleanup(40_000));

  test('that shard is left in the store', () => {
    expect([...store.values.values()].join()).toContain('"updatedAt":3');
  });

  test('a damaged shard applies none of that action', async () => {
    damageValue('shard', 1);

    expect(await salvageRecords()).toEqual([
      ...createRecords(500, 1),
      createRecord(599, 2),
    ]);
  });

  test('a damaged checkpoint applies none of that action', async () => {
    damageValue('commit', 0);

    expect(await salvageRecords()).toEqual(SAVED_RECORDS);
  });
});

test('a damaged checkpoint does not fall back to the one that it replaced', async () => {
  await rewriteWithoutCleanup(Infinity);
  damageValue('commit', -1);

  expect(await salvageRecords()).toEqual(createRecords(600, 3));
});

test('a salvage needs no space for a shard that is intact', async () => {
  damageValue('commit', -1);
  store.maxLength = store.getTotalLength() + 10_000;

  expect(await salvageRecords()).toEqual(createRecords(600, 1));
});

test('a salvage that runs out of space can be repeated', async () => {
  damageValue('commit', 0);
  store.maxLength = store.getTotalLength() + 1000;
  await expect(salvageRecords()).rejects.toThrow('full');

  store.maxLength = Infinity;

  expect(await salvageRecords()).toEqual(SAVED_RECORDS);
});

test('the damaged value is kept until the store is cleared', async () => {
  damageValue('shard', 0);
  await salvageRecords();
  expect([...store.values.values()]).toContain(DAMAGED_TEXT);

  await (await RecordStorage.open(store)).clear();
  expect([...store.values.values()]).not.toContain(DAMAGED_TEXT);
});
