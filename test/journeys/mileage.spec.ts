import { addTrip, openMileage } from '../pages/mileage';
import { completeOnboarding } from '../pages/onboarding';
import { addExpense } from '../pages/transactions';
import { expect, test } from '../support/fixtures';

test('a repeated trip is valued at today’s rate, and only one method is deducted', async ({
  app,
}) => {
  await completeOnboarding(app, { today: '2026-07-02' });
  await addExpense(app, '40', { category: 'Car and truck', note: 'Fuel' });
  await openMileage(app);
  await addTrip(app, '100', 'Client visit', '2026-06-30');
  await app.tap(/^Repeat last trip/);

  await expect(app.getText('Jun 30 · $72.50 at 72.5¢')).toBeVisible();
  await expect(app.getText('Today · $76.00 at 76¢')).toBeVisible();
  await expect(app.getRadio(/^Standard mileage \$148\.50/)).toBeChecked();
  await expect(app.getByTestId('car-deduction')).toHaveText('$148.50');

  await app.getRadio(/^Actual car costs \$40\.00/).click();
  await expect(app.getByTestId('car-deduction')).toHaveText('$40.00');
});

test('a trip and a provisional rate can be edited, and the trip deleted', async ({
  app,
}) => {
  await completeOnboarding(app, { today: '2027-03-10' });
  await openMileage(app);
  await addTrip(app, '10', 'Bank');

  await app.tap(/^76¢ a mile The IRS rate for 2027 may differ/);
  await app.getInput('Cents a mile').fill('78.5');
  await app.save();
  await app.tap(/^Bank/);
  await app.getInput('Miles').fill('20');
  await app.save();
  await expect(app.getByTestId('car-deduction')).toHaveText('$15.70');

  await app.tap(/^Bank/);
  await app.tap('Delete');
  await app.tapInSheet('Delete');
  await expect(app.getText('No trips in 2027')).toBeVisible();
});
