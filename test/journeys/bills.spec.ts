import { addBill, getOccurrenceRows, openBill } from '../pages/bills';
import { completeOnboarding } from '../pages/onboarding';
import {
  addExpense,
  fillTransactionForm,
  getTransactionRows,
} from '../pages/transactions';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ app }) => completeOnboarding(app));

test('check 12: deleting a bill removes what is due and keeps its payments', async ({
  app,
}) => {
  await addBill(app, 'Rent', '800', '2027-02-15');
  await expect(app.getByTestId('period-bills')).toHaveText('−$1,600.00');
  await openBill(app, 'Rent');
  await app.getCheckbox('Rent, due Feb 15, paid').click();
  await app.tap('Edit bill');
  await app.tap('Delete');
  await app.tapInSheet('Delete');

  await expect(app.getText('No bills yet')).toBeVisible();
  await app.tap('Back');
  await expect(getTransactionRows(app)).toHaveText([/Rent.*−\$800\.00/]);
  await app.openTab('Overview');
  await expect(app.getByTestId('period-bills')).toHaveText('−$800.00');
});

test('autopay pays each due date that passed while the app was shut', async ({
  app,
}) => {
  await addBill(app, 'Gym', '20', '2027-03-12', {
    repeats: 'Weekly',
    isAutopay: true,
  });
  await app.launch({ today: '2027-03-27' });
  await app.openTab('Transactions');

  await expect(getTransactionRows(app, 'Gym')).toHaveCount(3);
});

test.describe('with rent of 800 due in the period', () => {
  test.beforeEach(({ app }) => addBill(app, 'Rent', '800', '2027-03-15'));

  async function openRentActions(app) {
    await app.getByTestId('period-card').click();
    await getOccurrenceRows(app, 'Rent').click();
  }

  test('skipping takes it out of the period', async ({ app }) => {
    await openRentActions(app);
    await app.tap('Skip this one');

    await expect(app.getByTestId('formula-bills')).toHaveText('$0.00');
  });

  test('moving changes its due date', async ({ app }) => {
    await openRentActions(app);
    await app.pickDate('Move to another day', '2027-03-20');

    await expect(getOccurrenceRows(app)).toHaveText([/Due Mar 20/]);
  });

  test('one amount can be changed', async ({ app }) => {
    await openRentActions(app);
    await app.tap('Change this amount');
    await app.getInput('Amount').fill('825.50');
    await app.save();

    await expect(app.getByTestId('formula-bills')).toHaveText('−$825.50');
  });

  test('pausing the bill takes it out of the period', async ({ app }) => {
    await openRentActions(app);
    await app.tap('Edit the bill');
    await app.getSwitch('Active').click();
    await app.save();

    await expect(
      app.getText('No bills fall due in this period.'),
    ).toBeVisible();
  });

  test('a linked expense counts once, at the amount paid', async ({ app }) => {
    await addExpense(app, '790', { bill: 'Rent' });

    await expect(app.getByTestId('period-bills')).toHaveText('−$790.00');
    await expect(app.getByTestId('period-card')).not.toContainText(
      'other spending',
    );
  });

  test('a second installment joins the first', async ({ app }) => {
    await addExpense(app, '500', { bill: 'Rent' });
    await app.tap('Add transaction');
    await app.getRadio('Expense').click();
    await fillTransactionForm(app, '300', { bill: 'Rent' });
    await expect(app.getText('Adds to the payment for')).toBeVisible();
    await app.save();

    await expect(app.getByTestId('period-bills')).toHaveText('−$800.00');
  });
});
