import { recoverStorage } from '@ebbwise/mobile/src/store';

import { FakeBackend } from './support/fake-backend';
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
