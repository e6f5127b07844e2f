import { runToCompletion, serializeExport } from '@ebbwise/core';
import { createDataExport } from '@ebbwise/mobile/src/store/data-export';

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
