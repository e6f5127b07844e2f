import { BackendError } from '@ebbwise/mobile/src/lib/sync';

import { FakeBackend } from './support/fake-backend';
import { addExpenses, HOUR_MS } from './support/samples';
import {
  createDevicePair,
  createFirstDevice,
  syncInOrder,
} from './support/test-device';

let backend, phone, tablet;

beforeEach(async () => {
  backend = new FakeBackend();
  ({ phone, tablet } = await createDevicePair(backend.client));
});

/** Returns an array that collects each distinct progress value that `device` reports. */
function recordProgress(device) {
  const reports = [];
  device.store.subscribe(() => {
    const { progress } = device.status;
    if (progress && progress !== reports.at(-1)) reports.push(progress);
  });
  return reports;
}

describe.each(['unreachable', 'unavailable', 'rate_limited'])(
  'when a request fails as %s',
  (failureCode) => {
    beforeEach(async () => {
      backend.failureCode = failureCode;
      await phone.saveIncome('fee', 100_00);
    });

    test('the status shows the failure and keeps the last sync time', async () => {
      const { lastSyncedAt } = phone.status;
      phone.now += HOUR_MS;

      await phone.sync();

      expect(phone.status).toMatchObject({
        failure: 'unreachable',
        suspension: null,
        lastSyncedAt,
      });
    });

    test('the change stays queued across a restart', async () => {
      await phone.sync();
      await phone.launch();
      backend.failureCode = null;

      await syncInOrder(phone, tablet);

      expect(tablet.getAmount('fee')).toBe(100_00);
    });
  },
);

test('a write does not wait for a slow server', async () => {
  backend.delayMs = 20;

  const syncing = phone.sync().then(() => 'synced');
  const saving = phone.saveIncome('fee', 100_00).then(() => 'saved');

  expect(await Promise.race([syncing, saving])).toBe('saved');
  await syncing;
});

test('an edit made during a push stays queued', async () => {
  await phone.saveIncome('fee', 100_00);
  phone.interceptor = async (sendRequest, operation) => {
    if (operation === 'pushRecords') await phone.saveIncome('fee', 120_00);
    return sendRequest();
  };

  await phone.sync();

  expect(phone.storage.listQueuedRecords()).toMatchObject([{ amount: 120_00 }]);
});

test('a full account is reported, and still receives changes', async () => {
  await tablet.saveIncome('tip', 5_00);
  await phone.saveIncome('fee', 100_00);
  phone.interceptor = async (sendRequest, operation) => {
    if (operation === 'pushRecords') throw new BackendError('account_full');
    return sendRequest();
  };

  await syncInOrder(tablet, phone);

  expect(phone.status.failure).toBe('accountFull');
  expect(phone.getAmount('tip')).toBe(5_00);
});

test('a poll after a push writes nothing to storage', async () => {
  await phone.saveIncome('fee', 100_00);
  await phone.sync();
  const valuesBefore = new Map(phone.keyValueStore.values);

  await phone.sync();

  expect(phone.keyValueStore.values).toEqual(valuesBefore);
});

describe('a long sync', () => {
  const expectedReports = [500, 1000].map((completedCount) => ({
    completedCount,
    totalCount: 1200,
  }));

  beforeEach(() => phone.commit(addExpenses, 1200));

  test('reports progress in both directions', async () => {
    const reports = [recordProgress(phone), recordProgress(tablet)];

    await syncInOrder(phone, tablet);

    expect(reports).toEqual([expectedReports, expectedReports]);
  });

  describe('that fails at its second page', () => {
    let pullCount;

    beforeEach(async () => {
      pullCount = 0;
      tablet.interceptor = async (sendRequest, operation) => {
        if (operation === 'pullRecords' && ++pullCount === 2)
          throw new BackendError('unreachable');
        return sendRequest();
      };
      await syncInOrder(phone, tablet);
    });

    test('shows no part of the ledger', () => {
      expect(tablet.ledger.transactions).toEqual([]);
    });

    test('resumes at that page', async () => {
      await tablet.sync();

      expect(tablet.ledger.transactions).toHaveLength(1200);
      expect(pullCount).toBe(4);
    });
  });
});

test('a queue gets through an uplink that times out on full batches', async () => {
  phone = await createFirstDevice({
    ...backend.client,
    pushRecords: (token, records, query) =>
      records.length > 150
        ? Promise.reject(new BackendError('unreachable'))
        : backend.client.pushRecords(token, records, query),
  });
  await phone.commit(addExpenses, 400);

  const results = [await phone.sync(), await phone.sync(), await phone.sync()];

  expect(results).toEqual([false, false, true]);
});
