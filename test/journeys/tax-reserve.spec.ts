import { completeOnboarding } from '../pages/onboarding';
import {
  openNewTaxProfile,
  openReserve,
  selectTaxYear,
  setExpectedProfit,
  setReserveRate,
} from '../pages/taxes';
import {
  addExpense,
  addIncome,
  fillTransactionForm,
  getTransactionRows,
} from '../pages/transactions';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await completeOnboarding(app);
  await addIncome(app, '2,000', { note: 'Logo' });
});

test('check 02: Taxes shows income of 2,000 and a reserve of 500', async ({
  app,
}) => {
  await app.openTab('Taxes');

  await expect(app.getByTestId('tax-income')).toHaveText('$2,000');
  await expect(app.getByTestId('reserve-row')).toContainText('$500 set aside');
});

test('check 03: personal income leaves Taxes unchanged', async ({ app }) => {
  await addIncome(app, '300', { tag: 'Personal' });
  await app.openTab('Taxes');

  await expect(app.getByTestId('tax-income')).toHaveText('$2,000');
  await expect(app.getByTestId('reserve-row')).toContainText('$500 set aside');
});

test('a category opens its transactions', async ({ app }) => {
  await addExpense(app, '320', { category: 'Travel', note: 'Flight' });
  await addExpense(app, '45', { category: 'Meals', note: 'Lunch' });
  await app.openTab('Taxes');
  await app.tap(/^Travel/);

  await expect(getTransactionRows(app)).toHaveText([/^Flight/]);
});

test('an old income keeps its rate when it is edited after a rate change', async ({
  app,
}) => {
  await app.tap('Settings');
  await app.tap(/^Tax reserve/);
  await setReserveRate(app, '32.5');
  await app.tap(/^Logo/);
  await fillTransactionForm(app, '3,000');
  await app.save();

  await expect(app.getButton(/^Rate on new income/)).toContainText('32.5%');
  await expect(app.getByTestId('reserve-held')).toHaveText('$750.00');
});

test('a rate above 60 is rejected at its field', async ({ app }) => {
  await openReserve(app);
  await app.tap(/^Rate on new income/);
  await app.getInput('Tax reserve').fill('61');
  await app.tap('Save');
  await expect(app.getText('Enter a percentage from 0 to 60')).toBeVisible();

  await app.tap('Close');
  await app.tapInSheet('Discard');
  await expect(app.getButton(/^Rate on new income/)).toContainText('25%');
});

test('one income can reserve 0% without changing the rate', async ({ app }) => {
  await app.tap('Add transaction');
  await fillTransactionForm(app, '400');
  await app.tap('Rate for this income: 25%');
  await app.getRadio('0%').click();
  await app.save('Use this rate');
  await app.save();
  await app.openTab('Taxes');

  await expect(app.getByTestId('reserve-row')).toHaveText(
    'Reserving 25%$500 set aside for 2027',
  );
});

test('a manual addition and a release change what is held', async ({ app }) => {
  await openReserve(app);
  await app.tap('Add');
  await app.getInput('Amount').fill('150');
  await app.save('Add to reserve');
  await app.tap('Release');
  await app.getInput('Amount').fill('700');
  await app.tap('Release to balance');
  await expect(app.getText('Only $650.00 is held for 2027')).toBeVisible();

  await app.getInput('Amount').fill('50');
  await app.save('Release to balance');
  await expect(app.getByTestId('reserve-held')).toHaveText('$600.00');
});

test('a malformed figure in the tax profile is rejected at its field', async ({
  app,
}) => {
  await openNewTaxProfile(app);
  await app.getInput('Your wages').fill('90k');
  await app.tap('Save');
  await expect(app.getText('Enter an amount such as 1,200.50')).toBeVisible();

  await app.tap('Close');
  await app.tapInSheet('Discard');
  await expect(app.getButton('Check my rate')).toBeVisible();
});

test('the suggested rate and a catch-up put a short year on track', async ({
  app,
}) => {
  await openNewTaxProfile(app);
  await app.getInput('Your wages').fill('90,000');
  await app.save();
  await setExpectedProfit(app, '30,000');
  await expect(app.getByTestId('rate-verdict')).toHaveText('Short by $1,646');

  await app.tap('Use 31%');
  await app.tap('Catch up');
  await expect(app.getByTestId('rate-verdict')).toHaveText('On pace for 2027');

  await app.tap('Back');
  await expect(app.getByTestId('reserve-row')).toHaveText(
    'Reserving 31%$609.73 set aside for 2027',
  );
});

test('settling a year pays from its reserve and releases the rest', async ({
  app,
}) => {
  await app.launch({ today: '2028-04-20' });
  await app.openTab('Taxes');
  await app.tap(/^Filed your 2027 return\?/);
  await app.getInput('Amount').fill('280');
  await app.save('Settle year');
  await selectTaxYear(app, '2027');
  await expect(app.getByTestId('reserve-row')).toContainText(
    '$220 releasedSettled',
  );

  await app.openTab('Overview');
  await expect(app.getByTestId('balance')).toHaveText('$1,720.00');
});
