import { completeOnboarding } from '../pages/onboarding';
import { addIncome, setFilter } from '../pages/transactions';
import { expect, test } from '../support/fixtures';

test('in Chicago, an income dated Jan 1 belongs to the new year', async ({
  app,
}) => {
  await completeOnboarding(app, { today: '2026-01-05' });
  await app.openTab('Transactions');
  await addIncome(app, '100', { date: '2026-01-01' });
  await setFilter(app, 'Month', 'January 2026');

  await expect(app.getText('Thursday, Jan 1')).toBeVisible();
});

test.describe('in Denver at 23:30 on Dec 31', () => {
  test.use({ timezoneId: 'America/Denver' });

  test.beforeEach(async ({ app, page }) => {
    await page.clock.install({ time: '2026-12-31T23:30:00-07:00' });
    await completeOnboarding(app, { today: '' });
  });

  test('the default date is Dec 31', async ({ app }) => {
    await app.tap('Add transaction');

    await expect(app.getButton(/^Date/)).toContainText('Today, Dec 31');
  });

  test('an open app moves to the new day at midnight', async ({
    app,
    page,
  }) => {
    await page.clock.fastForward('31:00');

    await expect(app.getByTestId('period-card')).toContainText(
      'Dec 31 – Jan 15',
    );
  });
});

test('after a setup with the clock years ahead, confirming the date repairs the balance', async ({
  app,
}) => {
  await completeOnboarding(app, { today: '2031-01-01', cash: '1000' });
  await app.launch({ today: '2027-03-10' });
  await app.tap('Yes, today is right');
  await addIncome(app, '2000');

  await expect(app.getByTestId('balance')).toHaveText('$2,500.00');
});

test.describe('with the clock set years back', () => {
  async function setPhoneDate({ page }, date) {
    await page.clock.setSystemTime(`${date}T12:00:00-06:00`);
    await page.clock.fastForward('01:00');
  }

  async function saveAfterCorrectingDate(app) {
    await app.tap('Save');
    await expect(
      app.getText('this phone says it’s January 1, 2021'),
    ).toBeVisible();
    await setPhoneDate(app, '2027-03-11');
    await app.save();
  }

  test.beforeEach(async ({ app, page }) => {
    await page.clock.install({ time: '2027-03-10T12:00:00-06:00' });
    await completeOnboarding(app, { today: '', cash: '1000' });
    await addIncome(app, '2000');
    await setPhoneDate(app, '2021-01-01');
  });

  test('a balance update is refused, and counts from the corrected date', async ({
    app,
  }) => {
    await app.tap('Update balance');
    await app.getInput('In your accounts today').fill('2800');
    await saveAfterCorrectingDate(app);

    await expect(app.getByTestId('balance')).toHaveText('$2,300.00');
  });

  test('an income is refused, and takes the corrected date', async ({
    app,
  }) => {
    await app.tap('Add transaction');
    await app.getInput('Amount').fill('400');
    await saveAfterCorrectingDate(app);

    await expect(app.getByTestId('balance')).toHaveText('$2,800.00');
  });
});
