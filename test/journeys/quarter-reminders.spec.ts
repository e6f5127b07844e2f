import {
  getDelivered,
  getPending,
  PANEL_VIEWPORT,
  respondToLastNotification,
  startClockAtNoon,
  turnOnReminders,
} from '../pages/notifications';
import { completeOnboarding } from '../pages/onboarding';
import { markQuarterPaid } from '../pages/quarters';
import { expect, test } from '../support/fixtures';

test.use({ viewport: PANEL_VIEWPORT });

test.beforeEach(async ({ app }) => {
  await startClockAtNoon(app);
  await completeOnboarding(app, { today: '2027-04-01' });
});

test('check 09: a reminder arrives on Apr 8, and none on Apr 15 once paid', async ({
  app,
}) => {
  await turnOnReminders(app);
  await app.launch({ today: '2027-04-08' });
  await expect(getDelivered(app)).toContainText(
    'Q1 2027 estimated tax is due in 7 days',
  );

  await respondToLastNotification(app, 'Tap');
  await markQuarterPaid(app, '500');
  await expect(getPending(app, 'Q1 2027')).toHaveCount(0);
  await app.launch({ today: '2027-04-15' }, '/settings/reminders');

  await expect(app.getByTestId('scheduled-reminder').first()).toContainText(
    'Jun 8',
  );
  await expect(getDelivered(app)).toHaveCount(1);
});

test('check 09: with permission denied, a banner stands until the quarter is paid', async ({
  app,
}) => {
  const banner = app.getByTestId('quarter-banner');
  await app.launch({ today: '2027-04-08', notifications: 'denied' });
  await expect(banner).toContainText('Q1 estimated tax is due in 7 days');
  await app.openTab('Taxes');
  await expect(banner).toBeVisible();

  await markQuarterPaid(app, '500');
  await app.launch({ today: '2027-04-15' });

  await expect(banner).toBeHidden();
  await expect(getDelivered(app)).toHaveCount(0);
});

test('a catch-up reminder can be snoozed until tomorrow', async ({ app }) => {
  await app.launch({ today: '2027-04-10', notifications: 'granted' });
  await expect(getDelivered(app)).toContainText('due in 5 days');
  await respondToLastNotification(app, 'Snooze');
  await expect(getPending(app, 'Apr 11 at 9:00 AM')).toBeVisible();
  await app.launch({ today: '2027-04-12' });

  await expect(getDelivered(app)).toHaveText([
    /due in 5 days/,
    /due in 4 days/,
  ]);
});

test('Settings reschedules the reminders and sends a test', async ({ app }) => {
  await app.tap('Settings');
  await app.tap(/^Reminders/);
  await turnOnReminders(app);
  await app.selectOption('First reminder', '3 days before');
  await app.selectOption('Time of day', '6:00 PM');
  await expect(app.getByTestId('scheduled-reminder').first()).toContainText(
    'Apr 12 at 6:00 PM',
  );

  await app.tap('Send a test reminder');
  await expect(getDelivered(app)).toContainText('Reminders are working');
});

test.describe('on a trip', () => {
  // Chromium allows one time zone override at a time, so the test sets its own.
  test.use({ timezoneId: '' });

  test('the reminders move to the local hour on return to the foreground', async ({
    app,
    page,
    context,
  }) => {
    const session = await context.newCDPSession(page);
    await turnOnReminders(app);
    await session.send('Emulation.setTimezoneOverride', {
      timezoneId: 'Pacific/Marquesas',
    });
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
    await app.tap('Settings');

    await expect(app.getButton(/^Reminders/)).toContainText(
      'Next Apr 8 at 9:00 AM',
    );
  });
});
