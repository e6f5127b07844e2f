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

test('with the clock years back, a balance update waits until the date is corrected', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: '2027-03-10T12:00:00-06:00' });
  await completeOnboarding(app, { today: '', cash: '1000' });
  await addIncome(app, '2000');
  const setPhoneDate = async (date) => {
    await page.clock.setSystemTime(`${date}T12:00:00-06:00`);
    await page.clock.fastForward('01:00');
  };
  await setPhoneDate('2021-01-01');
  await app.tap('Update balance');
  await app.getInput('In your accounts today').fill('2800');
  await app.tap('Save');
  await expect(
    app.getText('That wasn’t saved. Is today January 1, 2021?'),
  ).toBeVisible();

  await setPhoneDate('2027-03-11');
  await app.save();
  await expect(app.getByTestId('balance')).toHaveText('$2,300.00');
});

test('a refused save can confirm the date without leaving its form', async ({
  app,
}) => {
  await completeOnboarding(app, { today: '2031-01-01', cash: '1000' });
  await app.launch({ today: '2027-03-10' }, '/transaction/new');
  await app.getInput('Amount').fill('2000');
  await app.tap('Save');
  await app.tap('Yes');
  await expect(app.getText('now count from today')).toBeVisible();
  await app.save();

  await expect(app.getByTestId('balance')).toHaveText('$2,500.00');
});
