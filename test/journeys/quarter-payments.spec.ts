import { takeSharedFile } from '../pages/files';
import { completeOnboarding } from '../pages/onboarding';
import { markQuarterPaid } from '../pages/quarters';
import { openNewTaxProfile } from '../pages/taxes';
import { addIncome, fillTransactionForm } from '../pages/transactions';
import { expect, test } from '../support/fixtures';

test('the January payment belongs to the previous tax year', async ({
  app,
}) => {
  await completeOnboarding(app, { today: '2028-01-07' });
  await addIncome(app, '4000', { date: '2027-12-10' });
  await addIncome(app, '800');
  await app.getByTestId('upcoming-quarter').click();
  await expect(app.getByTestId('quarter-amount')).toHaveText('$1,000.00');
  await expect(app.getByTestId('legal-deadline')).toHaveText('Tuesday, Jan 18');
  await expect(app.getText('tax year 2027')).toBeVisible();

  await app.tap('Add to my calendar');
  expect((await takeSharedFile(app)).name).toBe('estimated-tax-2027.ics');

  await markQuarterPaid(app);
  await app.tap('Back');
  await app.openTab('Taxes');
  await expect(app.getByTestId('timeline-q4')).toContainText('$1,000');
  await expect(app.getByTestId('next-payment')).toContainText(
    /Q1 2028.*\$200\.00/,
  );
});

test('a payment larger than the reserve takes the rest from the balance, until it is deleted', async ({
  app,
}) => {
  await completeOnboarding(app, { today: '2027-03-25' });
  await addIncome(app, '2400');
  await app.openTab('Taxes');
  await app.tap('Mark quarter paid');
  await app.getInput('Paid to your state').fill('400');
  await expect(app.getByTestId('payment-preview')).toContainText(
    '$400.00 comes out of your balance',
  );
  await app.save();
  await app.openTab('Overview');
  await expect(app.getByTestId('balance')).toHaveText('$1,400.00');

  await app.launch({}, '/quarter/2027-1');
  await app.getByTestId('tax-payment-row').click();
  await app.tap('Delete');
  await app.tapInSheet('Delete');
  await expect(app.getButton('Mark quarter paid')).toBeVisible();
  await app.tap('Back');
  await expect(app.getByTestId('balance')).toHaveText('$1,800.00');
});

test('an overdue banner ends when the quarter is skipped, and Undo brings it back', async ({
  app,
}) => {
  const banner = app.getByTestId('quarter-banner');
  await completeOnboarding(app);
  await addIncome(app, '2400');
  await app.launch({ today: '2027-04-16' });
  await banner.click();
  await app.tap(/^Nothing due this quarter/);
  await app.tap('Back');
  await expect(app.getByTestId('period-card')).toBeVisible();
  await expect(banner).toBeHidden();

  await app.tap('Undo');
  await expect(banner).toContainText('Q1 estimated tax is overdue');
});

test('back-filled income offers to record the quarter that was already paid', async ({
  app,
}) => {
  await completeOnboarding(app, { today: '2027-05-03', cash: '8000' });
  await app.tap('Add transaction');
  await fillTransactionForm(app, '60000', { date: '2027-03-02' });
  await app.tap('Record Q1 2027');
  await app.getInput('Paid to the IRS').fill('10000');
  await app.tap('Save');
  await expect(app.getInput('Amount')).toBeVisible();
  await app.save();

  await expect(app.getByTestId('balance')).toHaveText('$3,000.00');
});

test('a tax profile adds the least that avoids a penalty, and the outlook sees what the reserve lacks', async ({
  app,
}) => {
  await completeOnboarding(app, { today: '2027-04-05', reserveRate: '1' });
  await addIncome(app, '60000', { date: '2027-03-02' });
  await app.getByTestId('upcoming-quarter').click();
  await app.tap(/^What’s the least I can send/);
  await app.getInput('Total tax').fill('4000');
  await app.getInput('Adjusted gross income').fill('40000');
  await app.save();
  await expect(app.getByTestId('minimum-payment')).toHaveText('$1,000.00');
  await expect(app.getText('IRS minimum · $600 reserved so far')).toBeVisible();
  await expect(app.getText('$400 still to set aside')).toBeVisible();

  await app.launch({}, '/outlook');
  await expect(app.getByTestId('known-item-row')).toContainText(
    /Q1 2027 estimated tax.*−\$400\.00/,
  );
});

test('a quarter with no amount due can be waived from the payment form', async ({
  app,
}) => {
  await completeOnboarding(app, { today: '2027-04-08' });
  await app.openTab('Taxes');
  await app.tap('Mark quarter paid');
  await app.tap(/^Nothing due this quarter/);

  await expect(app.getByTestId('next-payment')).toContainText('Q2 2027');
});

test('last year’s shortfall is in the outlook before the return is due', async ({
  app,
}) => {
  await completeOnboarding(app, { today: '2027-01-10', reserveRate: '10' });
  await addIncome(app, '60000');
  await openNewTaxProfile(app);
  await app.save();
  await app.launch({ today: '2028-04-09' }, '/outlook');
  await app.tap(/^2027 tax return/);

  await expect(app.getText('Settle 2027')).toBeVisible();
});
