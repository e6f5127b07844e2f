import { completeOnboarding } from '../pages/onboarding';
import {
  addExpense,
  addIncome,
  fillTransactionForm,
  getTransactionRows,
} from '../pages/transactions';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await completeOnboarding(app);
  await app.openTab('Transactions');
});

test('each invalid field shows its own message', async ({ app }) => {
  await app.tap('Add transaction');
  await app.getRadio('Expense').click();
  await fillTransactionForm(app, '0');
  await app.tap('Save');

  await expect(app.getText('Enter an amount above 0')).toBeVisible();
  await expect(
    app.getText('Choose a category for this business expense'),
  ).toBeVisible();
});

test('tapping Save twice stores one record', async ({ app }) => {
  await app.tap('Add transaction');
  await fillTransactionForm(app, '266.47');
  await app.getButton('Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(getTransactionRows(app)).toHaveText([/\+\$266\.47/]);
});

test('closing with unsaved input asks first', async ({ app }) => {
  await app.tap('Add transaction');
  await fillTransactionForm(app, '50');
  await app.tap('Close');
  await app.tap('Keep editing');
  await expect(app.getInput('Amount')).toHaveValue('50');

  await app.tap('Close');
  await app.tap('Discard');
  await expect(app.getText('No transactions yet')).toBeVisible();
});

test('a suggested note brings its tag and category', async ({ app }) => {
  await addExpense(app, '40', { category: 'Supplies', note: 'Print samples' });
  await app.tap('Add transaction');
  await app.getRadio('Expense').click();
  await fillTransactionForm(app, '55', { tag: 'Personal' });
  await app.tap('Use note Print samples');
  await app.save();

  await expect(getTransactionRows(app, '$55.00')).toContainText(
    'Business · Supplies',
  );
});

test('editing an income recomputes its reserve', async ({ app }) => {
  await addIncome(app, '2000');
  await getTransactionRows(app).click();
  await fillTransactionForm(app, '3000');
  await app.save();

  await expect(getTransactionRows(app)).toContainText('$750 reserved');
});

test('Delete asks, then removes the transaction', async ({ app }) => {
  await addIncome(app, '2000');
  await getTransactionRows(app).click();
  await app.tap('Delete');
  await app.tapInSheet('Delete');

  await expect(app.getText('No transactions yet')).toBeVisible();
});
