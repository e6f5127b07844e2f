import { createCompanionKey } from '@ebbwise/mobile/src/lib/sync';
import { deleteAllData } from '@ebbwise/mobile/src/store/delete-all-data';

import { PAID_INVOICE } from '../support/api-samples';
import { FakeBackend } from './support/fake-backend';
import { createDevicePair, syncInOrder } from './support/test-device';

let backend, phone, tablet;

beforeEach(async () => {
  backend = new FakeBackend();
  ({ phone, tablet } = await createDevicePair(backend.client));
});

const deletePhoneData = () => phone.store.dispatch(deleteAllData());

test('deleting all data offline erases the account at a later launch', async () => {
  phone.isOffline = true;
  await deletePhoneData();
  await phone.sync();
  expect(backend.tables.accounts.size).toBe(1);

  phone.isOffline = false;
  await phone.launch();
  await phone.sync();

  expect(backend.tables.accounts.size).toBe(0);
});

test('the account is erased even if the server has lost the token', async () => {
  backend.tables.devices.clear();

  await deletePhoneData();
  await phone.sync();

  expect(backend.tables.accounts.size).toBe(0);
});

test('a deletion that fails on full storage erases no account', async () => {
  phone.keyValueStore.maxLength = 0;
  await expect(deletePhoneData()).rejects.toThrow('full');

  phone.keyValueStore.maxLength = Infinity;
  await phone.saveIncome('fee', 100_00);
  await syncInOrder(phone, tablet);

  expect(tablet.getAmount('fee')).toBe(100_00);
});

test('another device keeps its records until the user decides', async () => {
  await tablet.saveIncome('fee', 100_00);

  await deletePhoneData();
  await syncInOrder(phone, tablet);

  expect(tablet.status.suspension).toBe('erased');
  expect(tablet.getAmount('fee')).toBe(100_00);
});

test('no trace of the recovery key stays on the device', async () => {
  const recoveryKey = await phone.engine.account.getRecoveryKey();

  await deletePhoneData();
  await phone.sync();

  expect([...phone.secrets.values()].join()).not.toContain(recoveryKey);
});

test.each(['pullRecords', 'listInvoices'])(
  'a %s response that arrives after the deletion is discarded',
  async (delayedOperation) => {
    await tablet.saveIncome('fee', 100_00);
    await tablet.sync();
    const companionKey = await createCompanionKey(
      await tablet.engine.requireSession(),
      'Invoicer',
    );
    await backend.deliverInvoice(companionKey, PAID_INVOICE);
    phone.interceptor = async (sendRequest, operation) => {
      const response = await sendRequest();
      if (operation === delayedOperation) await deletePhoneData();
      return response;
    };

    await phone.sync();

    expect(phone.storage.listRecords()).toEqual([]);
  },
);

test('a reinstalled app whose account was erased starts afresh', async () => {
  await deletePhoneData();
  tablet.keyValueStore.values.clear();
  await tablet.launch();

  await syncInOrder(phone, tablet);

  expect(tablet.status).toMatchObject({ suspension: null, failure: null });
});
