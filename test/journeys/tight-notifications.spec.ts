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
import { addExpense } from '../pages/transactions';
import { expect, test } from '../support/fixtures';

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
