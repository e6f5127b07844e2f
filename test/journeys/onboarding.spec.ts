import { completeOnboarding } from '../pages/onboarding';
import { expect, test } from '../support/fixtures';

test('check 01: a fresh install in Manual mode shows empty states on Overview', async ({
  app,
}) => {
  await completeOnboarding(app);

  await expect(app.getButton('Add your first paycheck')).toBeVisible();
  await expect(app.getButton('Add a bill')).toBeVisible();
  await expect(app.getByTestId('next-income')).toContainText(
    'Not enough history',
  );
  await expect(app.getByTestId('balance-tile')).toContainText('Not set yet');
});

test('a schedule and a starting balance shape the first Overview', async ({
  app,
}) => {
  await completeOnboarding(app, {
    schedule: { frequency: 'Twice a month', nextPayDate: '2027-03-15' },
    cash: '1.200,50',
  });

  await expect(app.getByTestId('period-card')).toContainText('Feb 28 – Mar 14');
  await expect(app.getByTestId('balance')).toHaveText('$1,200.50');
});

test('a rate over 60 blocks the step until it is corrected', async ({
  app,
}) => {
  await app.launch();
  await app.tap('Get started');
  await app.tap('Continue');
  await app.getInput('Tax reserve').fill('61');
  await app.tap('Continue');
  await expect(app.getText('Enter a percentage from 0 to 60')).toBeVisible();

  await app.getRadio('30%').click();
  await expect(app.getText('A $2,000 payment sets aside $600')).toBeVisible();
  await expect(app.getText('Enter a percentage from 0 to 60')).toBeHidden();
});

test('the chosen currency is used on Overview', async ({ app }) => {
  await app.launch();
  await app.tap('Get started');
  await app.tap('Continue');
  await app.getRadio('25%').waitFor();
  await app.tap('Continue');
  await app.selectOption('Currency', 'Euro');
  await app.save('Finish');

  await expect(app.getByTestId('leftover')).toHaveText('€0.00');
});
