import { runToCompletion, serializeExport } from '@ebbwise/core';
import {
  createDataExport,
  restoreDataExport,
} from '@ebbwise/mobile/src/store/data-export';

import { FakeBackend } from './support/fake-backend';
import { createDevicePair } from './support/test-device';

let phone;

beforeEach(async () => {
  ({ phone } = await createDevicePair(new FakeBackend().client));
  await phone.saveIncome('fee', 100_00);
});

test('an export holds neither the recovery key nor the token', () => {
  const { account } = JSON.parse(phone.secrets.get('sync-credentials'));

  const text = runToCompletion(
    serializeExport(phone.store.dispatch(createDataExport())),
  );

  expect(text).not.toMatch(account.recoveryKey);
  expect(text).not.toMatch(account.token);
});

test('a restore whose write fails changes nothing', async () => {
  const dataExport = phone.store.dispatch(createDataExport());
  await phone.saveIncome('fee', 250_00);
  jest
    .spyOn(phone.keyValueStore, 'set')
    .mockRejectedValueOnce(new Error('Disk full'));

  await expect(
    phone.store.dispatch(restoreDataExport(dataExport)),
  ).rejects.toThrow('Disk full');

  expect(phone.getAmount('fee')).toBe(250_00);
  expect((await phone.launch()).getAmount('fee')).toBe(250_00);
});
