import {
  deleteBill,
  getUpcomingTerms,
  overrideOccurrence,
  saveBill,
} from '@ebbwise/core';

import { createBankCsv, importText } from '../support/statements';
import { FakeBackend } from './support/fake-backend';
import { DAY_MS, HOUR_MS, RENT_BILL } from './support/samples';
import { createDevicePair, syncInOrder } from './support/test-device';

const AUTOPAY_RENT = { ...RENT_BILL, isAutopay: true };

let phone, tablet;

function editRent(changes) {
  const { ledger, today } = phone;
  const nextDue = getUpcomingTerms(ledger, ledger.bills[0], today).firstDue;
  return phone.commit(saveBill, { ...AUTOPAY_RENT, nextDue, ...changes });
}

async function launchAfterDueDate(device) {
  device.now += 2 * DAY_MS;
  await device.launch();
}

async function syncUntilSettled() {
  await syncInOrder(tablet, phone, tablet, phone, tablet);
  expect(tablet.ledger.transactions).toEqual(phone.ledger.transactions);
}

beforeEach(async () => {
  ({ phone, tablet } = await createDevicePair(new FakeBackend().client));
  await phone.commit(saveBill, AUTOPAY_RENT);
  await syncInOrder(phone, tablet);
  phone.now += HOUR_MS;
});

const BILL_EDITS = [
  ['deleted', () => phone.commit(deleteBill, 'rent'), []],
  ['paused', () => editRent({ isActive: false }), []],
  ['taken off autopay', () => editRent({ isAutopay: false }), []],
  ['rescheduled', () => editRent({ nextDue: '2026-03-20', dueDay: 20 }), []],
  ['repriced', () => editRent({ amount: 1400_00 }), [{ amount: 1400_00 }]],
  [
    'retagged',
    () => editRent({ tag: 'business', categoryId: 'rentOrLease' }),
    [{ tag: 'business' }],
  ],
];

const SKIP_EDIT = [
  'skipped',
  () =>
    phone.commit(overrideOccurrence, {
      billId: 'rent',
      cycle: 0,
      changes: { isSkipped: true },
    }),
  [],
];

test.each([...BILL_EDITS, SKIP_EDIT])(
  'autopay on a stale device gives way to a bill that was %s before it was due',
  async (_, editBill, expectedPayments) => {
    await editBill();
    await launchAfterDueDate(phone);
    await launchAfterDueDate(tablet);

    await syncUntilSettled();

    expect(phone.ledger.transactions).toMatchObject(expectedPayments);
  },
);

test.each(BILL_EDITS)(
  'an autopay payment stays when its bill is %s afterward',
  async (_, editBill) => {
    await launchAfterDueDate(phone);
    await editBill();

    await syncUntilSettled();

    expect(phone.ledger.transactions).toMatchObject([
      { amount: RENT_BILL.amount, date: RENT_BILL.nextDue, tag: 'personal' },
    ]);
  },
);

test('an autopay payment that a statement confirms stays, although the bill was deleted', async () => {
  await phone.commit(deleteBill, 'rent');
  await launchAfterDueDate(tablet);
  importText(tablet, createBankCsv('2026-03-03,Rent,-1500.00'));

  await syncUntilSettled();

  expect(phone.ledger.transactions).toHaveLength(1);
});
