import {
  findGoalState,
  getBalance,
  saveBill,
  saveGoal,
  updateSettings,
} from '@ebbwise/core';
import { applyAutomaticRules } from '@ebbwise/mobile/src/store/automatic-rules';

import { FakeBackend } from './support/fake-backend';
import {
  DAY_MS,
  FUND_GOAL,
  RENT_BILL,
  WEEKLY_PAY_SETTINGS,
} from './support/samples';
import { createDevicePair, createJoinedDevice } from './support/test-device';

const MAX_ROUND_COUNT = 10;

const FIGURES_ON_MARCH_2 = { balance: 700_00, saved: 0, paymentDates: [] };
const FIGURES_ON_MARCH_11 = {
  balance: 250_00,
  saved: 350_00,
  paymentDates: ['2026-03-10'],
};

let backend, phone, tablet;

/** Syncs in rounds until one has nothing to push and changes no ledger. */
async function syncUntilIdle(...devices) {
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    let isIdle = true;
    for (const device of devices) {
      const previousLedger = device.ledger;
      const queuedCount = device.storage.listQueuedRecords().length;
      await device.sync();
      // The store also runs them after a pull, but that run cannot be awaited.
      await device.store.dispatch(applyAutomaticRules());
      if (queuedCount > 0 || device.ledger !== previousLedger) isIdle = false;
    }
    if (isIdle) return;
  }
  throw new Error(`The devices still write after ${MAX_ROUND_COUNT} rounds`);
}

async function moveClocks(dayCount, ...devices) {
  for (const device of devices) {
    device.now += dayCount * DAY_MS;
    await device.launch();
  }
}

const getFigures = ({ ledger, today }) => ({
  balance: getBalance(ledger, today).balance,
  saved: findGoalState(ledger, 'fund').saved,
  paymentDates: ledger.transactions
    .filter(({ billLink }) => billLink)
    .map(({ date }) => date),
});

beforeEach(async () => {
  backend = new FakeBackend().client;
  ({ phone, tablet } = await createDevicePair(backend));
  await phone.commit(updateSettings, WEEKLY_PAY_SETTINGS);
  await phone.commit(saveGoal, FUND_GOAL);
  await phone.commit(saveBill, {
    ...RENT_BILL,
    amount: 100_00,
    nextDue: '2026-03-10',
    dueDay: 10,
    isAutopay: true,
  });
  await phone.saveIncome('fee', 700_00);
  await syncUntilIdle(phone, tablet);
});

describe.each([20, 400])('with a tablet %i days ahead', (skewDays) => {
  beforeEach(async () => {
    await moveClocks(skewDays, tablet);
    await syncUntilIdle(tablet, phone);
  });

  test('both devices hold the same ledger', () => {
    expect(tablet.ledger).toEqual(phone.ledger);
  });

  test('the phone shows the figures of its own date', () => {
    expect(getFigures(phone)).toEqual(FIGURES_ON_MARCH_2);
  });

  test('the phone pays and closes as each date arrives', async () => {
    for (let day = 3; day <= 11; day++) {
      await moveClocks(1, phone, tablet);
      await syncUntilIdle(tablet, phone);
    }

    expect(getFigures(phone)).toEqual(FIGURES_ON_MARCH_11);
  });

  test('once corrected, the tablet pays and closes without the phone', async () => {
    await moveClocks(9 - skewDays, tablet);

    expect(getFigures(tablet)).toEqual(FIGURES_ON_MARCH_11);
  });

  test('a close by the tablet does not omit income that it had not seen', async () => {
    await moveClocks(1, phone, tablet);
    await phone.saveIncome('bonus', 300_00);
    await syncUntilIdle(phone);
    await moveClocks(8, phone);

    await syncUntilIdle(tablet, phone);

    expect(getFigures(phone).saved).toBe(500_00);
  });

  test('a third device with another wrong date converges too', async () => {
    const secondTablet = await createJoinedDevice(backend, phone);
    await moveClocks(15, secondTablet);

    await syncUntilIdle(secondTablet, tablet, phone);

    expect(getFigures(phone)).toEqual(FIGURES_ON_MARCH_2);
  });
});
