import { DEFAULT_TODAY } from '../pages/app';
import { addBill } from '../pages/bills';
import { completeOnboarding } from '../pages/onboarding';
import { addIncome, fillTransactionForm } from '../pages/transactions';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ app }) => completeOnboarding(app, { cash: '1000' }));

test('a balance check takes the tax reserve out of the stated cash', async ({
  app,
}) => {
  await addIncome(app, '2000');
  await app.tap('Update balance');
  await app.getInput('In your accounts today').fill('2800');
  await expect(app.getByTestId('breakdown-balance')).toHaveText('$2,300.00');
  await app.save();

  await expect(app.getByTestId('balance')).toHaveText('$2,300.00');
});

test('an overdrawn balance can be entered without a minus key', async ({
  app,
}) => {
  await app.tap('Update balance');
  await app.getInput('In your accounts today').fill('45');
  await app.getSwitch('overdrawn').click();
  await app.save();

  await expect(app.getByTestId('balance')).toHaveText('−$45.00');
});

test('an overdue bill reported as already paid is not subtracted again', async ({
  app,
}) => {
  await addBill(app, 'Rent', '800', '2027-03-01');
  await expect(app.getText('Rent is overdue')).toBeVisible();
  await app.tap('Update balance');
  await app.getInput('In your accounts today').fill('900');
  await app.getCheckbox('Rent, due Mar 1, already paid').click();
  await app.save();

  await expect(app.getByTestId('balance')).toHaveText('$900.00');
  await expect(app.getText('Rent is overdue')).toBeHidden();
});

test('an autopay bill that has not left the account is taken off the stated cash', async ({
  app,
}) => {
  await addBill(app, 'Rent', '800', DEFAULT_TODAY, { isAutopay: true });
  await app.tap('Update balance');
  await app.getInput('In your accounts today').fill('1050');
  await app.getCheckbox(/^Rent, due .*, already paid/).uncheck();
  await app.save();

  await expect(app.getByTestId('balance')).toHaveText('$250.00');
});

test('an expected income reported as already received is logged and not added again', async ({
  app,
}) => {
  await addIncome(app, '2000', { date: '2027-03-20', note: 'Logo' });
  await app.launch({ today: '2027-03-22' });
  await app.tap('Update balance');
  await app.getInput('In your accounts today').fill('3000');
  await app.getCheckbox('Logo, expected Mar 20, already received').click();
  await expect(app.getByTestId('breakdown-balance')).toHaveText('$2,500.00');
  await app.save();

  await expect(app.getByTestId('balance')).toHaveText('$2,500.00');
  await expect(app.getByTestId('leftover')).toHaveText('$1,500.00');
});

test('overdue bills are paid from one list', async ({ app }) => {
  await addBill(app, 'Rent', '800', '2027-02-01');
  await app.tap(/^2 bills are overdue/);
  await app.getCheckbox('Rent, due Feb 1, paid').click();
  await app.getCheckbox('Rent, due Mar 1, paid').click();

  await expect(app.getByTestId('bill-row')).toContainText('Due Apr 1');
});

test('back-filled income holds its reserve and adds no cash', async ({
  app,
}) => {
  await app.tap('Add transaction');
  await fillTransactionForm(app, '2000', { date: '2027-03-02' });
  await expect(app.getText('Already in your balance')).toBeVisible();
  await app.save();

  await expect(app.getByTestId('balance')).toHaveText('$500.00');
});

test('the tight threshold can be set to 0', async ({ app }) => {
  await app.tap('Settings');
  await app.tap(/^Tight threshold/);
  await app.getInput('Warn me under').fill('0');
  await app.save();

  await expect(app.getText('Warn me under $0')).toBeVisible();
});
