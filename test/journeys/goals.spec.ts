import { addBill } from '../pages/bills';
import {
  addGoal,
  closeCurrentPeriod,
  dragGoalOnto,
  fillGoalForm,
  getGoalCards,
} from '../pages/goals';
import { completeOnboarding } from '../pages/onboarding';
import { addExpense, addIncome } from '../pages/transactions';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ app }) => completeOnboarding(app, { cash: '1000' }));

test('check 06: a 40% share on top of 70% is blocked', async ({ app }) => {
  await addGoal(app, 'Cushion', '5000', '70');
  await app.tap('Add goal');
  await fillGoalForm(app, 'Laptop', '2000', '40');
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText(
    'Shares can’t add up to more than 100%. Only 30% is still free.',
  );

  await app.getInput('Share of leftover').fill('30');
  await app.save();
  await expect(getGoalCards(app)).toHaveCount(2);
});

test('a goal dragged to the top is paid first', async ({ app }) => {
  await addIncome(app, '1000', { tag: 'Personal' });
  await addExpense(app, '400');
  await addGoal(app, 'Cushion', '5000', '50');
  await addGoal(app, 'Laptop', '2000', '50');

  await dragGoalOnto(app, 'Laptop', 'Cushion');
  await closeCurrentPeriod(app);

  await app.openTab('Goals');
  await expect(getGoalCards(app, 'Laptop')).toContainText('$500of $2,000');
  await expect(getGoalCards(app, 'Cushion')).toContainText('$100of $5,000');
});

test('a paused goal can be moved up, but not resumed past 100%', async ({
  app,
}) => {
  await addGoal(app, 'Cushion', '5000', '70');
  await app.tap('Add goal');
  await fillGoalForm(app, 'Laptop', '2000', '40');
  await app.getSwitch('Active').click();
  await app.save();
  await getGoalCards(app, 'Laptop').click();

  await app.tap('Move up');
  await expect(app.getText('Priority 1 of 2')).toBeVisible();

  await app.getSwitch('Active').click();
  await app.tapInSheet('Keep it paused');
  await expect(app.getSwitch('Active')).not.toBeChecked();
});

test('a goal finished by hand is celebrated, and spending it leaves the balance alone', async ({
  app,
}) => {
  await addGoal(app, 'Trip', '600', '20', {
    startingAmount: '400',
    deadline: '2027-04-07',
  });
  await expect(getGoalCards(app)).toContainText(
    'Needs $100 a period to finish by Apr 7',
  );
  await getGoalCards(app).click();
  await app.tap('Add money');
  await app.getInput('Amount').fill('200');
  await app.save('Add');
  await expect(app.getByTestId('celebration')).toBeVisible();

  await app.tap('Spend it');
  await app.save();
  await expect(app.getByTestId('goal-movement')).toHaveText([
    /Spent Mar 10−\$600\.00/,
    /Added by hand.*\+\$200\.00/,
    /Starting amount.*\+\$400\.00/,
  ]);
  await app.tap('Back');
  await app.openTab('Overview');
  await expect(app.getByTestId('balance')).toHaveText('$400.00');
});

test('deleting a goal says that its money returns, and returns it', async ({
  app,
}) => {
  await addGoal(app, 'Trip', '600', '20', { startingAmount: '400' });
  await getGoalCards(app).click();
  await app.tap('Edit goal');
  await app.tap('Delete');
  await expect(
    app.getText('The $400 it holds goes back to your balance.'),
  ).toBeVisible();
  await app.tapInSheet('Delete');

  await expect(app.getButton('Add your first goal')).toBeVisible();
  await app.openTab('Overview');
  await expect(app.getByTestId('balance')).toHaveText('$1,000.00');
});

test('taking money from a goal clears the tight alert', async ({ app }) => {
  await addGoal(app, 'Cushion', '5000', '50', { startingAmount: '800' });
  await addBill(app, 'Phone', '160', '2027-03-15');
  await app.tap(/^Money gets tight/);
  await app.tap(/^Take \$60 from Cushion/);
  await app.tap('Back');

  await expect(app.getByTestId('balance')).toHaveText('$260.00');
  await expect(app.getText(/^Money gets tight/)).toBeHidden();
});
