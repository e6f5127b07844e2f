import {
  deleteTransaction,
  findGoalState,
  saveGoal,
  undoImport,
  updateSettings,
} from '@ebbwise/core';

import { createBankCsv, importText, listAmounts } from '../support/statements';
import { FakeBackend } from './support/fake-backend';
import { DAY_MS, FUND_GOAL, WEEKLY_PAY_SETTINGS } from './support/samples';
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

test('a closed period counts the statements that two offline devices import', async () => {
  await phone.commit(updateSettings, WEEKLY_PAY_SETTINGS);
  await phone.commit(saveGoal, FUND_GOAL);
  await syncInOrder(phone, tablet);

  for (const [device, row] of [
    [phone, '2026-03-03,Rides payout,400.00'],
    [tablet, '2026-03-06,Delivery payout,200.00'],
  ]) {
    device.now += 9 * DAY_MS;
    await device.launch();
    importText(device, createBankCsv(row));
  }
  await syncInOrder(phone, tablet, phone, tablet, phone);

  const savedAmounts = [phone, tablet].map(
    ({ ledger }) => findGoalState(ledger, 'fund').saved,
  );
  expect(savedAmounts).toEqual([300_00, 300_00]);
});
