import { completeOnboarding } from '../pages/onboarding';
import {
  pairDevices,
  readRecoveryKey,
  setOffline,
  submitRecoveryKey,
} from '../pages/sync';
import { addIncome, getTransactionRows } from '../pages/transactions';
import { expect, test } from '../support/sync-fixtures';

test.beforeEach(async ({ phone }) => {
  await completeOnboarding(phone);
  await addIncome(phone, '2000', { note: 'Logo' });
});

async function editAmount(app, note, amount) {
  await app.openTab('Transactions');
  await getTransactionRows(app, note).click();
  await app.getInput('Amount').fill(amount);
  await app.save();
  await app.openTab('Overview');
}

test('two devices pair, edit offline and converge', async ({
  phone,
  tablet,
}) => {
  const devices = [phone, tablet];
  await pairDevices(phone, tablet);
  await expect(tablet.getByTestId('leftover')).toHaveText('$1,500.00');

  for (const device of devices) await setOffline(device, true);
  await addIncome(phone, '400');
  await editAmount(phone, 'Logo', '2400');
  await editAmount(tablet, 'Logo', '3600');
  await expect(phone.getText('Not synced')).toBeVisible();
  await expect(phone.getText(/^Last synced today at/)).toBeVisible();
  for (const device of devices) await setOffline(device, false);

  for (const device of devices) {
    await expect(device.getByTestId('leftover')).toHaveText('$3,000.00');
    await expect(device.getText('Not synced')).toBeHidden();
  }
});

test('a device with records scans the code and asks before merging', async ({
  phone,
  tablet,
}) => {
  const recoveryKey = await readRecoveryKey(phone);
  await completeOnboarding(tablet, { reserveRate: '10' });
  await addIncome(tablet, '1000');

  await tablet.tap('Settings');
  await tablet.tap(/^Join your other device/);
  await tablet.tap('Scan the code');
  await tablet.getInput('Scanned text').fill(recoveryKey);
  await tablet.tapInSheet('Merge and join');

  await expect(tablet.getText('25% of business income')).toBeVisible();
  await expect(phone.getByTestId('leftover')).toHaveText('$2,400.00');
});

test('a revoked device keeps its changes, and reconnects with the recovery key', async ({
  phone,
  tablet,
}) => {
  const recoveryKey = await readRecoveryKey(phone);
  await pairDevices(phone, tablet);

  await phone.tap('Settings');
  await phone.tap(/^Devices/);
  await phone.tap('Revoke Browser');
  await phone.tapInSheet('Revoke');
  await expect(tablet.getButton('Reconnect')).toBeVisible();
  await addIncome(tablet, '400');

  await tablet.tap('Reconnect');
  await submitRecoveryKey(tablet, recoveryKey.slice(1));
  await expect(
    tablet.getText('A recovery key has 56 letters and digits'),
  ).toBeVisible();
  await submitRecoveryKey(tablet, recoveryKey);

  await phone.launch();
  await expect(phone.getByTestId('leftover')).toHaveText('$1,800.00');
});

test('a device that the server has forgotten reconnects in one tap', async ({
  phone,
  server,
}) => {
  await phone.tap('Settings');
  await expect(phone.getButton('Sync now')).toBeVisible();

  await server.database.runQuery('DELETE FROM accounts');
  await phone.tap('Reconnect');

  await expect(phone.getButton('Sync now')).toBeVisible();
  await expect
    .poll(() => server.database.runQuery('SELECT id FROM records'))
    .not.toEqual([]);
});

test('deleting all data offline erases the account later, and the other device chooses', async ({
  phone,
  tablet,
}) => {
  await pairDevices(phone, tablet);
  await setOffline(phone, true);
  await phone.tap('Settings');
  await phone.tap(/^Delete all data/);
  await phone.getInput('Confirm').fill('DELETE');
  await phone.tap('Delete everything');
  await expect(phone.getButton('Get started')).toBeVisible();

  await setOffline(phone, false);
  await expect(tablet.getButton('Erase this device')).toBeVisible();
  await tablet.tap('Keep it here');

  await expect(tablet.getByTestId('leftover')).toHaveText('$1,500.00');
  await tablet.tap('Settings');
  await expect(tablet.getText('Saved on this device only')).toBeVisible();
});
