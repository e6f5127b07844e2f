import { recoverStorage, setAppLockEnabled } from '@ebbwise/mobile/src/store';

import { FakeBackend } from './support/fake-backend';
import { addExpenses } from './support/samples';
import { createFirstDevice, syncInOrder } from './support/test-device';

test('a record lost to damaged storage comes back with the next sync', async () => {
  const phone = await createFirstDevice(new FakeBackend().client);
  await phone.saveIncome('fee', 100_00);
  await syncInOrder(phone);
  await phone.saveIncome('unsynced', 50_00);
  const { values } = phone.keyValueStore;
  for (const [key, value] of values) {
    if (value.includes('"fee"')) values.set(key, value.slice(0, 20));
  }

  await recoverStorage(phone.services);
  await phone.launch();
  await syncInOrder(phone);

  expect([phone.getAmount('fee'), phone.getAmount('unsynced')]).toEqual([
    100_00, 50_00,
  ]);
});

/** Returns whether the app lock is on after recovering from damage to a value of `kind`. */
async function isLockedAfterDamage(kind, isAppLockEnabled) {
  const phone = await createFirstDevice(new FakeBackend().client);
  await phone.store.dispatch(setAppLockEnabled(isAppLockEnabled));
  await phone.commit(addExpenses, 600);
  const { values } = phone.keyValueStore;
  values.set(
    [...values.keys()].find((key) => key.includes(kind)),
    '{"cut off',
  );

  await recoverStorage(phone.services);
  await phone.launch();
  return phone.store.getState().isAppLockEnabled;
}

test('a damaged checkpoint does not turn the app lock off', async () => {
  expect(await isLockedAfterDamage('commit', true)).toBe(true);
});

test('a damaged shard does not turn the app lock on', async () => {
  expect(await isLockedAfterDamage('shard', false)).toBe(false);
});
