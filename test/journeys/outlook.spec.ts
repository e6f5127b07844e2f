import { addBill } from '../pages/bills';
import { completeOnboarding } from '../pages/onboarding';
import { getTightBanner, openOutlook } from '../pages/outlook';
import { addIncome } from '../pages/transactions';
import { expect, test } from '../support/fixtures';

const COVERED_TITLE = 'The next 14 days are covered';

test.describe('with a bill due before the next income', () => {
  test.beforeEach(async ({ app }) => {
    await completeOnboarding(app, { cash: '160' });
    await addBill(app, 'Phone', '120', '2027-03-15');
    await addIncome(app, '2000', { date: '2027-03-18' });
    await getTightBanner(app).click();
  });

  test('the outlook says what causes the dip', async ({ app }) => {
    await expect(app.getByTestId('outlook-title')).toHaveText(
      '$60 short on Mar 15',
    );
    await expect(app.getByTestId('outlook-summary')).toHaveText(
      /\$120 for Phone.*at \$40.*around Mar\s18/,
    );
  });

  test('moving the bill to the day of the income clears the alert', async ({
    app,
  }) => {
    await app.tap(/^Pay Phone on Mar 18/);
    await expect(app.getByTestId('outlook-title')).toHaveText(COVERED_TITLE);
    await app.tap('Back');

    await expect(app.getByTestId('balance')).toBeVisible();
    await expect(getTightBanner(app)).toBeHidden();
  });

  test('planning extra income clears the alert until it is undone', async ({
    app,
  }) => {
    await app.tap(/^Bring in \$80 more by Mar 15/);
    await expect(app.getByTestId('outlook-title')).toHaveText(COVERED_TITLE);
    await app.tap('Undo');

    await expect(app.getByTestId('outlook-title')).toHaveText(
      '$60 short on Mar 15',
    );
  });
});

test.describe('with every day covered', () => {
  test.beforeEach(async ({ app }) => {
    await completeOnboarding(app, { cash: '700' });
    await addBill(app, 'Rent', '800', '2027-03-20');
    await addIncome(app, '1000', { date: '2027-03-18' });
    await openOutlook(app);
  });

  test('the outlook shows what late or missing income would do', async ({
    app,
  }) => {
    await expect(app.getByTestId('runway')).toContainText('10 days');
    await expect(
      app.getButton('Mar 20: $650 · If it’s late: −$100'),
    ).toBeVisible();
    await expect(app.getByTestId('late-payment-note')).toContainText(
      /−.?\$100 on Mar\s20/,
    );
  });

  test('a purchase can be tried on different dates without saving it', async ({
    app,
  }) => {
    const result = app.getByTestId('purchase-result');
    await app.tap('Can I afford something?');
    await app.getInput('Amount').fill('500');
    await expect(result).toContainText('Yes, it fits');
    await app.pickDate('Date', '2027-04-10');
    await expect(result).toContainText(/−.?\$650 on Apr\s20/);
    await app.tap('Close');

    await expect(app.getByTestId('safe-to-spend')).toContainText('$550.00');
  });

  test('an old balance check prompts an update', async ({ app }) => {
    await app.launch({ today: '2027-03-25' }, '/outlook');
    await app.tap(/^Update your balance/);
    await app.getInput('In your accounts today').fill('2000');
    await app.save();

    await expect(app.getByTestId('outlook-title')).toHaveText(COVERED_TITLE);
    await expect(app.getText('Update your balance')).toBeHidden();
  });
});

test('scheduled pay that was never logged can be logged from the outlook', async ({
  app,
}) => {
  await completeOnboarding(app, {
    cash: '50',
    schedule: {
      frequency: 'Every month',
      nextPayDate: '2027-03-12',
      usualPay: '2000',
    },
  });
  await app.launch({ today: '2027-03-14' }, '/outlook');
  await app.tap(/^Usual pay.*Not logged yet/);
  await app.save();

  await expect(app.getByTestId('outlook-title')).toHaveText(COVERED_TITLE);
  await expect(app.getText('Late, so not counted')).toBeHidden();
});
