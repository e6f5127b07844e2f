import { addBill } from '../pages/bills';
import { completeOnboarding } from '../pages/onboarding';
import {
  getCalendarDay,
  getTightBanner,
  openCalendarDay,
} from '../pages/outlook';
import { confirmImport, openStatement } from '../pages/statement-import';
import { expect, test } from '../support/fixtures';
import { createBankCsv } from '../support/statements';

const SOLID_RED = 'rgb(190, 35, 35)';

test('check 01: the calendar of an empty app has no markers', async ({
  app,
}) => {
  await completeOnboarding(app);
  await app.openTab('Calendar');

  await expect(app.getText('See tight days coming')).toBeVisible();
  await expect(app.page.getByTestId(/-marker$/)).toHaveCount(0);
  await expect(getTightBanner(app)).toBeHidden();
});

test('the calendar covers this month and the next two', async ({ app }) => {
  await completeOnboarding(app, { cash: '150' });
  await app.openTab('Calendar');
  await expect(app.getButton('Previous month')).toBeDisabled();
  await app.tap('Next month');
  await app.tap('Next month');

  await expect(getCalendarDay(app, '2027-05-31')).toHaveAccessibleName(
    /Covered/,
  );
  await expect(app.getButton('Next month')).toBeDisabled();
});

test('a day lists its estimates apart from its known items', async ({
  app,
}) => {
  await app.launch({ sample: 'driver', today: '2027-03-10' });
  await openCalendarDay(app, '2027-03-20');

  await expect(
    app.page.getByRole('group', { name: 'Estimated' }),
  ).toContainText('Everyday spending');
});

test('a day with many transactions lists them in pages', async ({ app }) => {
  await completeOnboarding(app, { cash: '150' });
  await openStatement(
    app,
    createBankCsv(...Array(25).fill('2027-03-08,Deli,-18.00')),
  );
  await confirmImport(app);
  await app.tap('Done');
  await openCalendarDay(app, '2027-03-08');
  await expect(app.getByTestId('transaction-row')).toHaveCount(20);

  await app.tap('Show more');
  await expect(app.getByTestId('transaction-row')).toHaveCount(25);
});

test.describe('with a balance of 150 and a bill of 120 in 5 days', () => {
  test.beforeEach(async ({ app }) => {
    await completeOnboarding(app, { cash: '150' });
    await addBill(app, 'Phone', '120', '2027-03-15');
    await openCalendarDay(app, '2027-03-15');
  });

  test('check 08: that day is red and the banner shows', async ({ app }) => {
    const dayFill = getCalendarDay(app, '2027-03-15').locator('> div');

    await expect(dayFill).toHaveCSS('background-color', SOLID_RED);
    await expect(getTightBanner(app)).toContainText(
      /tight on Mar\s15.*Down to \$30/,
    );
    await expect(app.getByTestId('end-balance')).toHaveText('$30.00');
  });

  test('moving the bill from its day moves the tight day', async ({ app }) => {
    await app.tap(/^Phone/);
    await app.pickDate('Move to another day', '2027-03-18');

    await expect(getCalendarDay(app, '2027-03-18')).toHaveAccessibleName(
      /Turns tight.*bill due/,
    );
  });

  test('an expected payment added to the day counts after its reserve', async ({
    app,
  }) => {
    await app.tap('Add an expected payment');
    await app.getInput('Amount').fill('400');
    await app.save();

    await expect(getCalendarDay(app, '2027-03-15')).toHaveAccessibleName(
      /Covered, balance \$330, pay day/,
    );
  });
});
