import { range } from 'es-toolkit/math';

import { MemoryStore } from '../../../../test/support/memory-store';
import { injectWriteFault } from '../../../../test/support/write-faults';
import { RecordStorage } from './record-storage';

const createRecord = (id, updatedAt = 1) => ({
  type: 'futureType',
  id: String(id),
  updatedAt,
});
const createRecords = (count) =>
  range(count).map((index) => createRecord(index));

let store;
let storage;
const reopenStorage = () => RecordStorage.open(store);
const listKeys = (kind) =>
  [...store.values.keys()].filter((key) => key.includes(kind));

beforeEach(async () => {
  store = new MemoryStore();
  storage = await reopenStorage();
});

test('an action is one write to one key', async () => {
  const set = jest.spyOn(store, 'set');
  await storage.write(createRecords(3), { deviceState: { cursor: 'a' } });

  expect(set).toHaveBeenCalledTimes(1);
});

test('records of an unknown type survive compaction', async () => {
  for (const record of createRecords(120)) await storage.write([record]);

  expect(listKeys('commit').length).toBeLessThan(50);
  expect((await reopenStorage()).listRecords()).toEqual(createRecords(120));
});

test('compaction rewrites only the shard that changed', async () => {
  await storage.write(createRecords(2000));
  const originalShardKeys = listKeys('shard');
  for (const updatedAt of range(2, 60))
    await storage.write([createRecord(700, updatedAt)]);

  expect(
    listKeys('shard').filter((key) => !originalShardKeys.includes(key)),
  ).toHaveLength(1);
});

test('device state is merged key by key', async () => {
  await storage.write([], { deviceState: { cursor: 'a' } });
  await storage.write(createRecords(600), { deviceState: { hour: 9 } });

  expect((await reopenStorage()).getDeviceState()).toEqual({
    cursor: 'a',
    hour: 9,
  });
});

test('clear leaves no record in any stored value', async () => {
  await storage.write(createRecords(600));
  await storage.write([createRecord('extra')]);
  await storage.clear();

  expect([...store.values.values()].join()).not.toContain('futureType');
});

test('the next launch removes what an interrupted clear left', async () => {
  await storage.write(createRecords(600));
  const removeMany = jest.spyOn(store, 'removeMany').mockResolvedValue();
  await storage.clear();
  removeMany.mockRestore();

  await (await reopenStorage()).write([]);

  expect([...store.values.values()].join()).not.toContain('futureType');
});

describe('the sync queue', () => {
  test('holds local writes and not pulled records', async () => {
    await storage.write([createRecord('local')]);
    await storage.write([createRecord('pulled')], { isQueued: false });

    expect((await reopenStorage()).listQueuedRecords()).toEqual([
      createRecord('local'),
    ]);
  });

  test('keeps a record that was edited while its earlier version was being pushed', async () => {
    await storage.write([createRecord('a'), createRecord('b')]);
    const pushedRecords = storage.listQueuedRecords();
    await storage.write([createRecord('a', 2)]);
    await storage.acknowledge(pushedRecords);

    expect((await reopenStorage()).listQueuedRecords()).toEqual([
      createRecord('a', 2),
    ]);
  });

  test('holds a requeued record after reopening', async () => {
    await storage.write([createRecord('pulled')], { isQueued: false });
    await storage.requeue(storage.listRecords());

    expect((await reopenStorage()).listQueuedRecords()).toEqual([
      createRecord('pulled'),
    ]);
  });

  test('writes nothing to requeue records that are still queued', async () => {
    await storage.write(createRecords(3));
    const set = jest.spyOn(store, 'set');
    await storage.requeue(storage.listRecords());

    expect(set).not.toHaveBeenCalled();
  });
});

describe('opening', () => {
  test.each(['shard', 'commit'])(
    'rejects a damaged %s and writes nothing',
    async (kind) => {
      await storage.write(createRecords(600));
      store.values.set(listKeys(kind)[0], '{"cut off');
      const valuesBefore = new Map(store.values);

      await expect(reopenStorage()).rejects.toMatchObject({
        reason: 'damaged',
      });
      expect(store.values).toEqual(valuesBefore);
    },
  );

  test.each([
    ['shard', '"record"', '"recprd"'],
    ['commit', '"record"', '"recprd"'],
    ['commit', '"entries"', '"entrees"'],
    ['commit', /"parent":\d/, '"parent":9'],
  ])(
    'rejects a last %s that is valid JSON with %s damaged',
    async (kind, original, damaged) => {
      await storage.write(createRecords(600));
      await storage.write([createRecord('last')]);
      const key = listKeys(kind).at(-1);
      store.values.set(key, store.values.get(key).replace(original, damaged));

      await expect(reopenStorage()).rejects.toMatchObject({
        reason: 'damaged',
      });
    },
  );

  test('rejects a newer format version', async () => {
    store.values.set('ledger:commit:1', JSON.stringify({ formatVersion: 2 }));

    await expect(reopenStorage()).rejects.toMatchObject({
      reason: 'newerVersion',
    });
  });
});

describe('a failed write', () => {
  test('frees the space of the shards that it had staged', async () => {
    const valuesBefore = new Map(store.values);
    store.maxLength = 50_000;

    await expect(storage.write(createRecords(2000))).rejects.toThrow('full');

    expect(store.values).toEqual(valuesBefore);
  });

  test('stays unsaved even if its value landed', async () => {
    injectWriteFault(store, { faultIndex: 0, fault: 'landed', isCrash: false });

    await expect(storage.write(createRecords(1))).rejects.toThrow('Injected');

    expect((await reopenStorage()).listRecords()).toEqual([]);
  });
});
