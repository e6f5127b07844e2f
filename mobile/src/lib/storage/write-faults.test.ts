import { identity, noop } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';

import { MemoryStore } from '../../../../test/support/memory-store';
import {
  FAULTS,
  injectWriteFault,
} from '../../../../test/support/write-faults';
import { RecordStorage } from './record-storage';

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

/** A commit that a crash tore looks like damage, so the user chooses "Open the rest". */
async function reopenStorage({ values }, mayNeedSalvage) {
  const store = new MemoryStore(values);
  if (mayNeedSalvage) {
    await RecordStorage.open(store).catch(() =>
      RecordStorage.salvage(store, identity),
    );
  }
  return RecordStorage.open(store);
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
        const store = new MemoryStore();
        injectWriteFault(store, { faultIndex, fault, isCrash });
        const acknowledgedActions = await runActions(store);
        const reopened = await reopenStorage(
          store,
          isCrash && fault === 'torn',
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
