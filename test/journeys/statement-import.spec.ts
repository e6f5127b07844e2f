import { addBill, openBills } from '../pages/bills';
import { completeOnboarding } from '../pages/onboarding';
import {
  chooseAnotherStatement,
  confirmImport,
  continueToSummary,
  getPayeeCard,
  openStatement,
} from '../pages/statement-import';
import {
  addExpense,
  getTransactionRows,
  setFilter,
} from '../pages/transactions';
import { expect, test } from '../support/fixtures';
import { createBankCsv, createOfx, readFixture } from '../support/statements';

const THREE_MONTHS = readFixture('three-months.csv');
const TWO_LUNCHES = createBankCsv(
  '2027-03-08,Deli,-18.00',
  '2027-03-08,Deli,-18.00',
);

test.beforeEach(({ app }) => completeOnboarding(app));

test('a statement is sorted by payee, summarized and saved with a new bill', async ({
  app,
}) => {
  await openStatement(app, THREE_MONTHS);
  const card = getPayeeCard(app, 'Paper Barn');
  await card.getByRole('radio', { name: 'Business' }).click();
  await card.getByRole('button', { name: /^Category/ }).click();
  await app.getRadio('Supplies').click();
  await app.tap('Continue');
  await app.getSwitch('Oak Property').click();
  await continueToSummary(app);

  await expect(app.getByTestId('import-income')).toHaveText('$10,000.00');
  await expect(app.getByTestId('import-taxPayments')).toHaveText('$900.00');
  await expect(app.getText('$2,500.00 set aside for tax')).toBeVisible();
  // The file leaves $2,134.03, and March's rent of $1,650 has fallen due since.
  await expect(app.getText('Autopaid since this file')).toBeVisible();
  await expect(app.getByTestId('balance-after-import')).toHaveText('$484.03');

  await confirmImport(app);
  await app.tap('Done');
  await openBills(app);
  await expect(app.getByTestId('bill-row')).toHaveText([/Oak Property/]);
  await app.tap('Back');
  await setFilter(app, 'Category', 'Supplies');
  await expect(app.getByTestId('filter-total')).toHaveText('−$200.00');
});

test('the same file again has nothing to add', async ({ app }) => {
  await openStatement(app, THREE_MONTHS);
  await confirmImport(app);
  await chooseAnotherStatement(app, THREE_MONTHS);

  await expect(app.getText('Nothing new to add')).toBeVisible();
});

test('an import can be undone after a restart', async ({ app }) => {
  await openStatement(app, TWO_LUNCHES, 'march.csv');
  await confirmImport(app);
  await app.launch();
  await app.openTab('Transactions');
  await expect(getTransactionRows(app)).toHaveCount(2);

  await app.tap('Import a statement');
  await app.tap('Undo march.csv');
  await app.tapInSheet('Undo import');
  await app.tap('Back');
  await expect(app.getText('No transactions yet')).toBeVisible();
});

test('rows that match a bill or a hand entry count once, unless marked different', async ({
  app,
}) => {
  await addBill(app, 'Rent', '1650', '2027-03-11');
  await app.openTab('Transactions');
  await addExpense(app, '18', { note: 'Lunch' });
  await addExpense(app, '30', { note: 'Haircut' });
  await openStatement(
    app,
    createBankCsv(
      '2027-03-09,OAK PROPERTY,-1650.00',
      '2027-03-10,DELI,-18.00',
      '2027-03-10,BOOKS,-30.00',
    ),
  );
  await expect(app.getText('Pays your bill: Rent')).toBeVisible();
  await app
    .getByTestId('match-card')
    .filter({ hasText: 'BOOKS' })
    .getByRole('radio', { name: 'Different' })
    .click();
  await confirmImport(app);
  await app.tap('Done');

  await expect(getTransactionRows(app)).toHaveCount(4);
  await expect(getTransactionRows(app, 'OAK PROPERTY')).toContainText('Bill');
});

test('ambiguous dates and signs are shown both ways', async ({ app }) => {
  await openStatement(app, createBankCsv('02/03/2027,Deli,18.00'));
  await expect(app.getRadio(/^Month first/)).toContainText('February 3, 2027');
  await app.getRadio(/March 2, 2027/).click();
  await app.tap('Continue');
  await app.getRadio(/You paid/).click();
  await app.tap('Continue');

  await expect(getPayeeCard(app, 'Deli')).toContainText(/Mar 2.*−\$18\.00/);
});

test('columns assigned by hand are remembered', async ({ app }) => {
  const header = 'When,Left,Who,How much\n';
  await openStatement(app, `${header}2027-03-01,900.00,Deli,-18.00`);
  await app.selectOption('Amount', 'How much');
  await app.tap('Continue');
  await confirmImport(app);
  await chooseAnotherStatement(app, `${header}2027-03-08,870.00,Books,-30.00`);

  await expect(getPayeeCard(app, 'Books')).toContainText('−$30.00');
});

test('another currency and an unreadable row are pointed out', async ({
  app,
}) => {
  const lines = ['1,20270301,DELI,-18.00', '2,20270302,BOOKS,lots'];
  await openStatement(app, createOfx(lines, { currency: 'CAD' }), 'card.qfx');
  await expect(app.getText('1 row is in CAD')).toBeVisible();
  await app.getRadio(/^Use the numbers/).click();
  await app.tap('Continue');
  await app.tap('1 row couldn’t be read');

  await expect(
    app.getText('Line 4: “lots” is not a clear amount'),
  ).toBeVisible();
});

test('a file that is no statement, or too large, is refused', async ({
  app,
}) => {
  await openStatement(app, '%PDF-1.7', 'statement.pdf');
  await expect(app.getText('does not look like a statement')).toBeVisible();

  await chooseAnotherStatement(app, 'x'.repeat(21 * 1024 * 1024));
  await expect(app.getText('This file is over 20 MB')).toBeVisible();
});

test('leaving a review asks first and saves nothing', async ({ app }) => {
  await openStatement(app, TWO_LUNCHES);
  await app.getRadio('Business').click();
  await app.tap('Back');
  await app.tapInSheet('Discard');
  await app.tap('Back');
  await app.openTab('Transactions');

  await expect(app.getText('No transactions yet')).toBeVisible();
});

test('imported rows are selected and retagged together', async ({ app }) => {
  await app.openTab('Transactions');
  await addExpense(app, '30', { note: 'Haircut' });
  await openStatement(app, TWO_LUNCHES);
  await confirmImport(app);
  await app.tap('Done');
  await setFilter(app, 'Source', 'Statement');
  await app.tap('Select transactions');
  await app.tap('Select all');
  await app.tap('Tag business');
  await app.getRadio('Meals').click();
  await setFilter(app, 'Source', 'All');

  await expect(getTransactionRows(app, 'Business · Meals')).toHaveCount(2);
  await expect(getTransactionRows(app, 'Haircut')).toContainText('Personal');
});
