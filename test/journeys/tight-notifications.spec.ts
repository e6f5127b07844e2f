import { addBill } from '../pages/bills';
import {
  getDelivered,
  getPending,
  PANEL_VIEWPORT,
  respondToLastNotification,
  startClockAtNoon,
  turnOnReminders,
} from '../pages/notifications';
import { completeOnboarding } from '../pages/onboarding';
import { confirmImport, openStatement } from '../pages/statement-import';
import { addExpense } from '../pages/transactions';
import { expect, test } from '../support/fixtures';
import { createBankCsv } from '../support/statements';

test.use({ viewport: PANEL_VIEWPORT });

test.beforeEach(async ({ app }) => {
  await startClockAtNoon(app);
  await completeOnboarding(app, { today: '2027-03-01', cash: '150' });
  await addBill(app, 'Phone', '120', '2027-03-20');
});

test('a notification fires days after the app was last open, and opens the outlook', async ({
  app,
}) => {
  await turnOnReminders(app);
  await app.launch({ today: '2027-03-06' });
  await expect(getDelivered(app)).toContainText('Money gets tight on Mar 20');

  await respondToLastNotification(app, 'Tap from a cold start');
  await expect(app.getText('Cash outlook')).toBeVisible();
  await app.tap('Back');
  await expect(app.getByTestId('period-card')).toBeVisible();
});

test('at most one notification arrives in a day, across edits and restarts', async ({
  app,
}) => {
  await turnOnReminders(app);
  await app.launch({ today: '2027-03-06' });
  await addExpense(app, '10');
  await app.launch({}, '/settings/reminders');
  await app.selectOption('Time of day', '6:00 PM');

  await expect(getPending(app).first()).toContainText('Mar 7 at 6:00 PM');
  await expect(getDelivered(app)).toHaveCount(1);
});

test('with permission denied, banners show the alert and Settings says how to allow it', async ({
  app,
}) => {
  await app.launch({ today: '2027-03-06', notifications: 'denied' }, '/taxes');
  await expect(app.getByTestId('tight-banner')).toBeVisible();
  await app.openTab('Overview');
  await expect(app.getByTestId('tight-banner')).toBeVisible();

  await app.tap('Settings');
  await app.tap(/^Reminders.*Notifications are off/);
  await app.tap('Open phone settings');
  await expect(getPending(app).first()).toContainText('Money gets tight');
});

test('a tight day that depends on unlogged spending asks for a balance', async ({
  app,
}) => {
  await app.tap('Update balance');
  await app.getInput('In your accounts today').fill('1500');
  await app.save();
  const rows = ['01', '08', '15', '22'].map(
    (day) => `2027-02-${day},Market,-3${day}.00`,
  );
  await app.openTab('Transactions');
  await openStatement(app, createBankCsv(...rows));
  await confirmImport(app);
  await app.tap('Done');
  await app.openTab('Overview');
  await turnOnReminders(app);

  await app.launch({ today: '2027-03-22' });
  await expect(getDelivered(app)).toContainText(
    'Money may get tight on Mar 28',
  );
  await respondToLastNotification(app, 'Tap');
  await expect(app.getInput('In your accounts today')).toBeVisible();
});
