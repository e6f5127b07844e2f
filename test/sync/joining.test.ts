import { completeOnboarding, updateSettings } from '@ebbwise/core';
import {
  BackendError,
  listDevices,
  revokeDevice,
} from '@ebbwise/mobile/src/lib/sync';

import { FakeBackend } from './support/fake-backend';
import { HOUR_MS } from './support/samples';
import {
  createFirstDevice,
  createJoinedDevice,
  syncInOrder,
  TestDevice,
} from './support/test-device';

let backend, phone;

beforeEach(async () => {
  backend = new FakeBackend();
  phone = await createFirstDevice(backend.client, { reserveRate: 30_00 });
  await phone.saveIncome('fee', 100_00);
  await phone.sync();
});

test('a device creates no account before onboarding', async () => {
  const device = await new TestDevice(backend.client).launch();

  await device.sync();

  expect(backend.tables.accounts.size).toBe(1);
});

test('a lost response does not create a second account', async () => {
  const ownBackend = new FakeBackend();
  const device = await new TestDevice(ownBackend.client).launch();
  await device.commit(completeOnboarding, { settings: {}, startingCash: null });
  device.interceptor = async (sendRequest) => {
    await sendRequest();
    throw new BackendError('unreachable');
  };

  await syncInOrder(device, device);

  expect(ownBackend.tables.accounts.size).toBe(1);
});

describe('a device with its own ledger joins', () => {
  let tablet;

  beforeEach(async () => {
    tablet = await createFirstDevice(backend.client);
    tablet.now += HOUR_MS;
    await tablet.commit(updateSettings, {
      reserveRate: 10_00,
      currency: 'EUR',
    });
    await tablet.saveIncome('tip', 5_00);
    await tablet.sync();
  });

  async function joinAndSync() {
    await tablet.joinAccountOf(phone);
    await syncInOrder(tablet, phone);
  }

  test('both get all the records', async () => {
    await joinAndSync();

    expect([phone.getAmount('tip'), tablet.getAmount('fee')]).toEqual([
      5_00, 100_00,
    ]);
  });

  test('the account’s settings prevail, its defaults included', async () => {
    await joinAndSync();

    expect(phone.ledger.settings).toMatchObject({
      reserveRate: 30_00,
      currency: 'USD',
    });
    expect(tablet.ledger.settings).toEqual(phone.ledger.settings);
  });

  test('its previous account is erased', async () => {
    await joinAndSync();

    expect(backend.tables.accounts.size).toBe(1);
  });

  test('its previous account is kept if another device uses it', async () => {
    const oldPhone = await createJoinedDevice(backend.client, tablet);

    await joinAndSync();

    expect(
      await listDevices(await oldPhone.engine.requireSession()),
    ).toHaveLength(1);
  });
});

describe('after a 401', () => {
  beforeEach(async () => {
    await phone.saveIncome('tip', 5_00);
    backend.failureCode = 'unauthorized';
    await phone.sync();
    backend.failureCode = null;
  });

  test('the device stays local-only, with its queue', async () => {
    await phone.launch();
    await phone.sync();

    expect(phone.status.suspension).toBe('disconnected');
    expect(phone.storage.listQueuedRecords()).toMatchObject([{ id: 'tip' }]);
  });

  test('reconnecting sends the queue', async () => {
    await phone.engine.account.reconnect();
    await phone.sync();

    const tablet = await createJoinedDevice(backend.client, phone);
    expect(tablet.getAmount('tip')).toBe(5_00);
  });

  test('reconnecting refills an account that the server lost', async () => {
    backend.restoreBackup(new FakeBackend().createBackup());

    await phone.engine.account.reconnect();
    await phone.sync();

    const tablet = await createJoinedDevice(backend.client, phone);
    expect(tablet.ledger).toEqual(phone.ledger);
  });
});

test('a revoked device forgets the recovery key', async () => {
  const tablet = await createJoinedDevice(backend.client, phone);
  const session = await phone.engine.requireSession();
  const [, tabletGrant] = await listDevices(session);

  await revokeDevice(session, tabletGrant.id);
  await tablet.sync();

  expect(tablet.status.suspension).toBe('needsKey');
  expect(await tablet.engine.account.getRecoveryKey()).toBeNull();
});

test('a reinstalled app that still has its secrets gets its ledger back', async () => {
  phone.keyValueStore.values.clear();

  await phone.launch();
  await phone.sync();

  expect(phone.getAmount('fee')).toBe(100_00);
});

describe('a device restored from backup without its secrets', () => {
  let tablet;

  beforeEach(async () => {
    tablet = await createJoinedDevice(backend.client, phone);
    tablet.secrets.clear();
    await tablet.launch();
    await tablet.sync();
  });

  test('opens with its data and asks for the recovery key', () => {
    expect(tablet.getAmount('fee')).toBe(100_00);
    expect(tablet.status.suspension).toBe('needsKey');
  });

  test('keeps the settings that it changed before rejoining', async () => {
    await tablet.commit(updateSettings, { reserveRate: 35_00 });

    await tablet.joinAccountOf(phone);
    await syncInOrder(tablet, phone);

    expect(phone.ledger.settings.reserveRate).toBe(35_00);
  });

  test('can start over under a new key with all its records', async () => {
    await tablet.engine.account.resetAccount();
    await tablet.sync();

    const newPhone = await createJoinedDevice(backend.client, tablet);
    expect(newPhone.ledger).toEqual(tablet.ledger);
  });
});
