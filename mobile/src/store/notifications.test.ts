import {
  deleteTaxPayment,
  saveTaxPayment,
  updateSettings,
} from '@ebbwise/core';

import { SimulatedPhone } from '../../../test/support/simulated-phone';
import { writeRecords } from './write-records';
import { answerNotificationOffer, selectNotifications } from './notifications';

const LEAD_ID = 'quarter:2027-1:lead';
const DUE_ID = 'quarter:2027-1:due';

const PAYMENT = {
  id: 'payment',
  taxYear: 2027,
  quarter: 1,
  date: '2027-04-01',
  federalAmount: 100_00,
  stateAmount: 0,
};

let phone;
beforeEach(async () => {
  phone = await SimulatedPhone.install('2027-04-01T12:00');
});
afterEach(() => jest.restoreAllMocks());

const getNotificationsState = () => selectNotifications(phone.store.getState());

test('a payment cancels the reminders of its quarter', async () => {
  await phone.commit(saveTaxPayment, PAYMENT);
  phone.advanceTo('2027-04-30T12:00');

  expect(phone.listDeliveredIds()).toEqual([]);
});

test('deleting the payment brings the reminders back', async () => {
  await phone.commit(saveTaxPayment, PAYMENT);
  await phone.commit(deleteTaxPayment, PAYMENT.id);
  phone.advanceTo('2027-04-30T12:00');

  expect(phone.listDeliveredIds()).toEqual([LEAD_ID, DUE_ID]);
});

test('a payment that arrives from another device cancels the reminders', async () => {
  await phone.store.dispatch(
    writeRecords([
      {
        ...PAYMENT,
        type: 'taxPayment',
        postedAt: 1,
        createdAt: 1,
        updatedAt: 1,
      },
    ]),
  );
  await phone.resumeApp();

  expect(await phone.notifier.listPendingIds()).not.toContain(DUE_ID);
});

test('a change of hour moves the pending reminders', async () => {
  await phone.commit(updateSettings, { reminderHour: 20 });

  expect(phone.notifier.getState().pending[0].fireAt).toBe(
    Date.parse('2027-04-08T20:00'),
  );
});

test('an unchanged plan makes no call to the scheduler', async () => {
  const schedule = jest.spyOn(phone.notifier, 'schedule');
  await phone.resumeApp();

  expect(schedule).not.toHaveBeenCalled();
});

test('a launch schedules every notification again', async () => {
  const schedule = jest.spyOn(phone.notifier, 'schedule');
  await phone.restartApp();

  expect(schedule.mock.calls.map(([id]) => id)).toEqual(
    await phone.notifier.listPendingIds(),
  );
});

test('a notification that the system dropped is scheduled again', async () => {
  await phone.notifier.cancel(DUE_ID);
  await phone.resumeApp();

  expect(await phone.notifier.listPendingIds()).toContain(DUE_ID);
});

test('a denied permission cancels everything', async () => {
  phone.notifier.setState({ permission: 'denied' });
  await phone.resumeApp();

  expect(await phone.notifier.listPendingIds()).toEqual([]);
});

test('a declined offer stays declined after a restart', async () => {
  await phone.store.dispatch(answerNotificationOffer({ isAccepted: false }));
  await phone.restartApp();

  expect(getNotificationsState().hasAnsweredOffer).toBe(true);
});

describe('after a failure', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  test('a scheduler error is reported in the state', async () => {
    jest
      .spyOn(phone.notifier, 'schedule')
      .mockRejectedValue(new Error('Scheduler unavailable'));
    await phone.restartApp();

    expect(getNotificationsState().hasSchedulingFailed).toBe(true);
  });

  test('a catch-up is delivered once when storage has recovered', async () => {
    phone.notifier.setState({ permission: 'denied' });
    await phone.resumeApp();
    phone.advanceTo('2027-04-10T12:00');
    phone.notifier.setState({ permission: 'granted' });
    jest
      .spyOn(phone.keyValueStore, 'set')
      .mockRejectedValueOnce(new Error('Disk full'));
    await phone.resumeApp();
    await phone.resumeApp();

    expect(phone.listDeliveredIds()).toEqual([LEAD_ID]);
  });
});
