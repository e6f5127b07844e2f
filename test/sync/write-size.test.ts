import { confirmImport, MAX_NOTE_LENGTH } from '@ebbwise/core';
import { range } from 'es-toolkit/math';

import { createBankCsv, planText } from '../support/statements';
import { FakeBackend } from './support/fake-backend';
import { addExpenses } from './support/samples';
import { createFirstDevice } from './support/test-device';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;

/** Returns the size in bytes of each value that `act` writes. */
async function listWriteSizes(phone, act) {
  const set = jest.spyOn(phone.keyValueStore, 'set');
  await act();
  return set.mock.calls.map(([, value]) => Buffer.byteLength(value));
}

async function listSaveSizes(transactionCount) {
  const phone = await createFirstDevice(new FakeBackend().client);
  await phone.commit(addExpenses, transactionCount);
  return listWriteSizes(phone, () => phone.saveIncome('fee', 100_00));
}

test('a save writes no more with 50,000 transactions than with 200', async () => {
  const [sizeWith200] = await listSaveSizes(200);

  expect(await listSaveSizes(50_000)).toEqual([sizeWith200]);
});

test('a full shard of the longest notes stays under half of Android’s limit', async () => {
  const phone = await createFirstDevice(new FakeBackend().client);
  const note = '語'.repeat(MAX_NOTE_LENGTH);
  const lines = range(1100).map(
    (index) => `2026-02-10,${note},-${index + 1}.00`,
  );
  const { plan } = planText(phone, createBankCsv(...lines));

  const sizes = await listWriteSizes(phone, () =>
    phone.commit(confirmImport, plan),
  );

  expect(phone.ledger.transactions).toHaveLength(lines.length);
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_MAX_VALUE_BYTES / 2);
});
