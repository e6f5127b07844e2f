import { completeOnboarding } from '../pages/onboarding';
import { addIncome, getTransactionRows } from '../pages/transactions';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ app }) => completeOnboarding(app));

test('without a server, Settings says that data stays on the device', async ({
  app,
}) => {
  await app.tap('Settings');

  await expect(app.getText('Saved on this device only')).toBeVisible();
});

test('a test invoice that matches a logged income offers to merge', async ({
  app,
}) => {
  await addIncome(app, '1200', { note: 'Logo', date: '2027-03-08' });
  await app.page.setViewportSize({ width: 1280, height: 900 });

  await app.tap('Deliver');
  await app.tap('Merge them');

  await app.openTab('Transactions');
  await expect(getTransactionRows(app)).toHaveText([/Logo/]);
});
