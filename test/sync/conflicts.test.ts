import {
  deleteTransaction,
  markOccurrencePaid,
  markOccurrenceUnpaid,
  saveBill,
  updateSettings,
} from '@ebbwise/core';

import { FakeBackend } from './support/fake-backend';
import { DAY_MS, HOUR_MS, RENT_BILL } from './support/samples';
import { createDevicePair, syncInOrder } from './support/test-device';

let backend, phone, tablet;

beforeEach(async () => {
  backend = new FakeBackend();
  ({ phone, tablet } = await createDevicePair(backend.client));
});

/** Syncs both devices, and returns what `select` reads from each. */
async function readAfterSync(select) {
  await syncInOrder(phone, tablet, phone);
  return [select(phone), select(tablet)];
}

const readFee = (device) => device.getAmount('fee');
const countTransactions = ({ ledger }) => ledger.transactions.length;
const setRentPaid = (device, isPaid) =>
  device.commit(isPaid ? markOccurrencePaid : markOccurrenceUnpaid, {
    billId: 'rent',
    cycle: 0,
  });

test('the later edit wins, although it is pushed first', async () => {
  await tablet.saveIncome('fee', 100_00);
  phone.now += HOUR_MS;
  await phone.saveIncome('fee', 120_00);

  expect(await readAfterSync(readFee)).toEqual([120_00, 120_00]);
});

test('an edit beats the version that it saw, from a clock that is an hour fast', async () => {
  phone.now += HOUR_MS;
  await phone.saveIncome('fee', 100_00);
  await syncInOrder(phone, tablet);

  await tablet.saveIncome('fee', 120_00);

  expect(await readAfterSync(readFee)).toEqual([120_00, 120_00]);
});

test('an edit pushed days late reaches a device that synced daily', async () => {
  await phone.saveIncome('fee', 100_00);
  for (let day = 0; day < 4; day++) {
    tablet.now += DAY_MS;
    await tablet.saveIncome(`tip-${day}`, 5_00);
    await tablet.sync();
  }

  expect(await readAfterSync(readFee)).toEqual([100_00, 100_00]);
});

describe('with equal timestamps', () => {
  beforeEach(async () => {
    await phone.saveIncome('fee', 100_00);
    await syncInOrder(phone, tablet);
    // Behind the record, both clocks yield its previous stamp plus 1 ms.
    phone.now -= HOUR_MS;
    tablet.now -= HOUR_MS;
    await phone.saveIncome('fee', 110_00);
  });

  test('both devices keep the same edit', async () => {
    await tablet.saveIncome('fee', 120_00);

    await Promise.all([phone.sync(), tablet.sync()]);

    const [phoneFee, tabletFee] = await readAfterSync(readFee);
    expect(phoneFee).toBe(tabletFee);
  });

  test('a deletion wins', async () => {
    await tablet.commit(deleteTransaction, 'fee');

    expect(await readAfterSync(countTransactions)).toEqual([0, 0]);
  });
});

test('settings merge key by key', async () => {
  await phone.commit(updateSettings, { reserveRate: 30_00 });
  await tablet.commit(updateSettings, { tightThreshold: 500_00 });

  const expected = { reserveRate: 30_00, tightThreshold: 500_00 };
  expect(await readAfterSync(({ ledger }) => ledger.settings)).toMatchObject([
    expected,
    expected,
  ]);
});

test('marking the rent paid on both devices makes one expense', async () => {
  await phone.commit(saveBill, RENT_BILL);
  await syncInOrder(phone, tablet);

  await setRentPaid(phone, true);
  await setRentPaid(tablet, true);

  expect(await readAfterSync(countTransactions)).toEqual([1, 1]);
});

test('marking the rent paid again beats its tombstone', async () => {
  await phone.commit(saveBill, RENT_BILL);
  await setRentPaid(phone, true);
  await setRentPaid(phone, false);
  await syncInOrder(phone, tablet);

  await setRentPaid(tablet, true);

  expect(await readAfterSync(countTransactions)).toEqual([1, 1]);
});

test('autopay on a stale device does not restore a payment that the user removed', async () => {
  await phone.commit(saveBill, { ...RENT_BILL, isAutopay: true });
  await syncInOrder(phone, tablet);
  phone.now += DAY_MS;
  await phone.launch();
  await setRentPaid(phone, false);

  tablet.now += 2 * DAY_MS;
  await tablet.launch();
  expect(countTransactions(tablet)).toBe(1);

  expect(await readAfterSync(countTransactions)).toEqual([0, 0]);
});

test('autopay on one device and a linked expense on the other pay the rent once', async () => {
  await phone.commit(saveBill, { ...RENT_BILL, isAutopay: true });
  await syncInOrder(phone, tablet);
  await phone.saveIncome('check', 1500_00, {
    kind: 'expense',
    tag: 'personal',
    billId: 'rent',
  });
  tablet.now += DAY_MS;
  await tablet.launch();
  await syncInOrder(phone, tablet);

  const readIds = ({ ledger }) => ledger.transactions.map(({ id }) => id);
  expect(await readAfterSync(readIds)).toEqual([['check'], ['check']]);
});

test('a record type from a later version passes through unchanged', async () => {
  const record = { type: 'mileageTrip', id: 'trip', updatedAt: 5, miles: 12 };
  await phone.storage.write([record]);

  expect(
    await readAfterSync(({ storage }) => storage.getRecord('trip')),
  ).toEqual([record, record]);
});
