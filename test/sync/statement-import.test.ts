import { deleteTransaction, undoImport } from '@ebbwise/core';

import { createBankCsv, importText, listAmounts } from '../support/statements';
import { FakeBackend } from './support/fake-backend';
import { createDevicePair, syncInOrder } from './support/test-device';

const STATEMENT = createBankCsv(
  '2026-02-10,Corner Market,-12.50',
  '2026-02-11,Harbor Bakery,800.00',
);

let phone, tablet, importId;

beforeEach(async () => {
  ({ phone, tablet } = await createDevicePair(new FakeBackend().client));
  ({ importId } = importText(phone, STATEMENT));
  await phone.sync();
});

async function importOnTablet() {
  importText(tablet, STATEMENT);
  await syncInOrder(tablet, phone);
}

test('one statement imported on both devices makes each row once', async () => {
  await importOnTablet();

  expect(listAmounts(phone)).toEqual([-12_50, 800_00]);
});

test('importing again beats the tombstones of an undone import', async () => {
  await phone.commit(undoImport, importId);
  await syncInOrder(phone, tablet);

  await importOnTablet();

  expect(listAmounts(phone)).toEqual([-12_50, 800_00]);
});

test('a row deleted on one device stays deleted when the other imports it again', async () => {
  await phone.commit(deleteTransaction, phone.ledger.transactions[0].id);
  await syncInOrder(phone, tablet);

  await importOnTablet();

  expect(listAmounts(phone)).toEqual([800_00]);
});
