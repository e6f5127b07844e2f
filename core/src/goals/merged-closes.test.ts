import {
  addTransfer,
  createWeeklyBuilder,
  openAppOn,
} from '../../../test/support/goal-ledgers';
import { createLedger } from '../ledger';
import { createPaySchedule } from '../periods';
import { updateSettings } from '../settings';
import { deleteTransaction } from '../transactions';
import { listGoalStates } from './goal-states';

/** Builders generate equal ids for equal steps, so two of these start in sync. */
function createDevice(target = 10_000_00) {
  const builder = createWeeklyBuilder();
  builder.addGoal(target, { id: 'goal' });
  builder.addIncome(700_00);
  return builder;
}

function getSavedAfterMerge(...devices) {
  const records = devices
    .flatMap(({ records }) => [...records.values()])
    .sort((a, b) => a.updatedAt - b.updatedAt);
  const latestById = new Map(records.map((record) => [record.id, record]));
  return listGoalStates(createLedger([...latestById.values()]))[0].saved;
}

test('two devices that close one period allocate once', () => {
  const devices = [createDevice(), createDevice()];
  for (const device of devices) openAppOn(device, '2027-03-08');

  expect(getSavedAfterMerge(...devices)).toBe(350_00);
});

test('two devices with different boundaries keep one close of an income', () => {
  const devices = [createDevice(), createDevice()];
  devices[1].commit(updateSettings, {
    paySchedule: createPaySchedule('weekly', '2027-03-04'),
  });
  for (const device of devices) openAppOn(device, '2027-03-08');

  expect(getSavedAfterMerge(...devices)).toBe(350_00);
});

test('the close of the device that knows more transactions wins', () => {
  const [current, stale] = [createDevice(), createDevice()];
  current.addIncome(300_00);
  openAppOn(current, '2027-03-08');
  openAppOn(stale, '2027-03-20');

  expect(getSavedAfterMerge(current, stale)).toBe(500_00);
});

test('autopay payments do not make the close of an idle device win', () => {
  const [current, stale] = [createDevice(), createDevice()];
  for (const device of [current, stale])
    device.addBill(100_00, '2027-03-09', {
      recurrence: 'biweekly',
      isAutopay: true,
    });
  current.addIncome(300_00);
  openAppOn(current, '2027-03-08');
  openAppOn(stale, '2027-04-10');

  expect(getSavedAfterMerge(current, stale)).toBe(500_00);
});

test('the close of the device that has seen a deletion wins', () => {
  const [current, stale] = [createDevice(), createDevice()];
  for (const device of [current, stale])
    device.addIncome(700_00, { id: 'duplicate' });
  current.commit(deleteTransaction, 'duplicate');
  openAppOn(current, '2027-03-08');
  openAppOn(stale, '2027-03-20');

  expect(getSavedAfterMerge(current, stale)).toBe(350_00);
});

test('a deposit and a close on two devices do not pass the target together', () => {
  const [first, second] = [createDevice(400_00), createDevice(400_00)];
  addTransfer(first, 'goal', 'deposit', 300_00);
  openAppOn(second, '2027-03-08');

  expect(getSavedAfterMerge(first, second)).toBe(400_00);
});
