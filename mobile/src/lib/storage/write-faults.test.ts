import { noop } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';

import { MemoryStore } from '../../../../test/support/memory-store';
import { RecordStorage } from './record-storage';

/** What a rejected write leaves in its key. */
const FAULTS = {
  lost: () => null,
  torn: (value) => value.slice(0, value.length / 2),
  landed: (value) => value,
};

/** Small actions up to a compaction, an action that needs staging, and one after it. */
const ACTIONS = [...Array(51).fill(2), 1100, 2].map(
  (recordCount, actionIndex) =>
    range(recordCount).map((index) => ({
      type: 'test',
      id: `${actionIndex}:${index}`,
      updatedAt: 1,
    })),
);

/** The initial checkpoint, 52 journal commits, 1 + 3 shards and their 2 checkpoints. */
const WRITE_COUNT = 59;

/** Rejects the write at `faultIndex`, and after a crash every later write too. */
function createFaultyStore(faultIndex, fault, isCrash) {
  const store = new MemoryStore();
  let writeIndex = -1;
  store.set = async (key, value) => {
    writeIndex += 1;
    if (isCrash && writeIndex > faultIndex)
      throw new Error('Process has exited');
    const storedValue =
      writeIndex === faultIndex ? FAULTS[fault](value) : value;
    if (storedValue !== null) store.values.set(key, storedValue);
    if (writeIndex === faultIndex) throw new Error('Injected write fault');
  };
  return store;
}

/** Returns the actions whose write resolved. */
async function runActions(store) {
  const storage = await RecordStorage.open(store).catch(() => null);
  if (!storage) return [];
  const acknowledgedActions = [];
  for (const action of ACTIONS) {
    await storage
      .write(action)
      .then(() => acknowledgedActions.push(action), noop);
  }
  return acknowledgedActions;
}

test('WRITE_COUNT covers every write of the scenario', async () => {
  const store = new MemoryStore();
  const set = jest.spyOn(store, 'set');
  await runActions(store);

  expect(set).toHaveBeenCalledTimes(WRITE_COUNT);
});

describe.each([
  ['the app is killed', true],
  ['the app continues', false],
])('when %s after a failed write', (_, isCrash) => {
  test.each(Object.keys(FAULTS))(
    'a %s value loses no acknowledged action and half applies none',
    async (fault) => {
      for (const faultIndex of range(WRITE_COUNT)) {
        const store = createFaultyStore(faultIndex, fault, isCrash);
        const acknowledgedActions = await runActions(store);
        const reopened = await RecordStorage.open(
          new MemoryStore(store.values),
        );

        for (const action of ACTIONS) {
          const storedCount = action.filter(({ id }) =>
            reopened.getRecord(id),
          ).length;
          const allowedCounts = acknowledgedActions.includes(action)
            ? [action.length]
            : [0, action.length];
          expect(allowedCounts).toContain(storedCount);
        }
      }
    },
  );
});
