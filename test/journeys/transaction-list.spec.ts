import { completeOnboarding } from '../pages/onboarding';
import {
  addExpense,
  addIncome,
  getTransactionRows,
  setFilter,
  swipeRowLeft,
} from '../pages/transactions';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await completeOnboarding(app);
  await app.openTab('Transactions');
  await addIncome(app, '2000', { note: 'Logo project', date: '2027-02-20' });
  await addExpense(app, '249', { category: 'Supplies', note: 'Print samples' });
  await addExpense(app, '14,99', { note: 'Café Olé' });
});

test('filters combine, and show the total of what matches', async ({ app }) => {
  await setFilter(app, 'Tag', 'Business');
  await expect(app.getByTestId('filter-total')).toHaveText('+$1,751.00');

  await setFilter(app, 'Month', 'March 2027');
  await setFilter(app, 'Category', 'Supplies');
  await expect(app.getByTestId('filter-total')).toHaveText('−$249.00');

  await setFilter(app, 'Source', 'Invoice');
  await app.tap('Show everything');
  await expect(getTransactionRows(app)).toHaveCount(3);
});

test('search matches a note or an amount', async ({ app, page }) => {
  await page.getByRole('searchbox').fill('cafe');
  await expect(getTransactionRows(app)).toHaveText([/Café Olé/]);

  await page.getByRole('searchbox').fill('2,000');
  await expect(getTransactionRows(app)).toHaveText([/Logo project/]);
});

test('a swipe deletes a row, and Undo brings it back', async ({ app }) => {
  await swipeRowLeft(app, 'Print samples', 200);
  await expect(getTransactionRows(app)).toHaveCount(2);

  await app.tap('Undo');
  await expect(getTransactionRows(app, 'Print samples')).toBeVisible();
});

test('a short swipe neither deletes nor opens the row', async ({ app }) => {
  await swipeRowLeft(app, 'Print samples', 50);
  await setFilter(app, 'Tag', 'Business');

  await expect(getTransactionRows(app)).toHaveCount(2);
});
