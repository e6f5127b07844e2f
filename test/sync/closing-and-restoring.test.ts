import {
  closePeriod,
  deleteTransaction,
  findGoalState,
  saveBill,
  saveGoal,
  updateSettings,
} from '@ebbwise/core';
import {
  createDataExport,
  restoreDataExport,
} from '@ebbwise/mobile/src/store/data-export';

import { FakeBackend } from './support/fake-backend';
import {
  DAY_MS,
  FUND_GOAL,
  RENT_BILL,
  WEEKLY_PAY_SETTINGS,
} from './support/samples';
import { createDevicePair, syncInOrder } from './support/test-device';

let phone, tablet;

beforeEach(async () => {
  ({ phone, tablet } = await createDevicePair(new FakeBackend().client));
});

describe('a period with 700 left over and a goal at 50%', () => {
  beforeEach(async () => {
    await phone.commit(updateSettings, WEEKLY_PAY_SETTINGS);
    await phone.commit(saveGoal, FUND_GOAL);
    await phone.saveIncome('fee', 700_00);
    await syncInOrder(phone, tablet);
  });

  const closeByHand = (device) =>
    device.commit(closePeriod, { date: '2026-03-02' });
  const closeAutomatically = (device) => {
    device.now += 7 * DAY_MS;
    return device.launch();
  };

  test.each([
    ['by hand', closeByHand],
    ['automatically', closeAutomatically],
  ])(
    'closed %s on both devices gives the goal 350',
    async (_, closeOnDevice) => {
      const readSaved = () =>
        [phone, tablet].map(
          ({ ledger }) => findGoalState(ledger, 'fund').saved,
        );
      await closeOnDevice(phone);
      await closeOnDevice(tablet);

      await syncInOrder(phone, tablet, phone);

      expect(readSaved()).toEqual([350_00, 350_00]);
    },
  );
});

describe('restoring an export', () => {
  async function restoreAfter(editLedger) {
    const dataExport = phone.store.dispatch(createDataExport());
    await editLedger();
    await syncInOrder(phone, tablet);

    await phone.store.dispatch(restoreDataExport(dataExport));
    await syncInOrder(phone, tablet);
  }

  test('replaces a later synced edit on both devices', async () => {
    await phone.commit(saveBill, { ...RENT_BILL, amount: 1800_00 });

    await restoreAfter(() =>
      phone.commit(saveBill, { ...RENT_BILL, amount: 1500_00 }),
    );

    const rents = [phone, tablet].map(
      ({ ledger }) => ledger.bills[0].terms.at(-1).amount,
    );
    expect(rents).toEqual([1800_00, 1800_00]);
  });

  test('beats a later synced deletion', async () => {
    await phone.saveIncome('fee', 100_00);

    await restoreAfter(() => phone.commit(deleteTransaction, 'fee'));

    expect(tablet.getAmount('fee')).toBe(100_00);
  });
});

test('autopay under a clock that was a year ahead is reverted on both devices', async () => {
  await phone.commit(saveBill, { ...RENT_BILL, isAutopay: true });
  phone.now += 365 * DAY_MS;
  await phone.launch();
  await syncInOrder(phone, tablet);

  phone.now -= 364 * DAY_MS;
  await phone.launch();
  await syncInOrder(phone, tablet, phone);

  const latestDates = [phone, tablet].map(
    ({ ledger }) => ledger.transactions.at(-1).date,
  );
  expect(latestDates).toEqual([RENT_BILL.nextDue, RENT_BILL.nextDue]);
});

test('a device whose time zone is a day behind keeps the autopay of the other', async () => {
  await phone.commit(saveBill, { ...RENT_BILL, isAutopay: true });
  phone.now += DAY_MS;
  await phone.launch();

  await syncInOrder(phone, tablet, phone, tablet);

  expect(tablet.ledger.transactions).toMatchObject([
    { date: RENT_BILL.nextDue },
  ]);
});
