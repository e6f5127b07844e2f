import { addBill } from '../pages/bills';
import {
  addGoal,
  closeCurrentPeriod,
  getGoalCards,
  openCurrentPeriod,
} from '../pages/goals';
import { completeOnboarding } from '../pages/onboarding';
import { addIncome } from '../pages/transactions';
import { expect, test } from '../support/fixtures';

test('check 05: closing a leftover of 700 gives 350 and 100, and finishes the second goal', async ({
  app,
}) => {
  await completeOnboarding(app);
  await addIncome(app, '2000');
  await addGoal(app, 'Cushion', '1000', '50');
  await addGoal(app, 'Books', '100', '50');
  await addBill(app, 'Rent', '800', '2027-03-15');
  await expect(app.getByTestId('leftover')).toHaveText('$700.00');
  await expect(app.getText('about $450 at close')).toBeVisible();

  await closeCurrentPeriod(app);
  await expect(app.getByTestId('leftover')).toHaveText('$250.00');
  await app.openTab('Goals');
  await expect(getGoalCards(app)).toContainText('$350of $1,000');
  await expect(app.getByTestId('done-goal')).toHaveText(
    'BooksReached Mar 10$100.00',
  );
});

test('a close by hand passes the balance limit only after showing the result', async ({
  app,
}) => {
  await completeOnboarding(app, { cash: '-800' });
  await addIncome(app, '1000', { tag: 'Personal' });
  await addGoal(app, 'Cushion', '5000', '50');
  await openCurrentPeriod(app);
  await expect(app.getByTestId('allocation-row')).toContainText(
    'Cut from $500 by a low balance$200.00',
  );

  await app.tap('Close period');
  await app.getSwitch('Go past my balance').click();
  await expect(app.getByTestId('resulting-balance')).toHaveText('−$300.00');
  await app.tapInSheet('Close period');
  await expect(app.getByTestId('formula-goals')).toHaveText('−$500.00');
});

test.describe('after weeks away', () => {
  test.beforeEach(async ({ app }) => {
    await completeOnboarding(app, {
      schedule: { frequency: 'Every week', nextPayDate: '2027-03-15' },
    });
    await addIncome(app, '1000', { tag: 'Personal' });
    await addGoal(app, 'Cushion', '5000', '50');
    await app.launch({ today: '2027-03-30' });
  });

  test('Overview reports the close once', async ({ app }) => {
    await expect(app.getByTestId('close-notice')).toContainText(
      'Cushion50% of the leftover$500.00',
    );
    await app.tap('Got it');
    await expect(app.getByTestId('close-notice')).toBeHidden();

    await app.launch({ today: '2027-03-30' });
    await expect(app.getByTestId('balance')).toHaveText('$500.00');
    await expect(app.getByTestId('close-notice')).toBeHidden();
  });

  test('Undo returns the money to the balance', async ({ app }) => {
    await app.tap('Undo');

    await expect(app.getByTestId('balance')).toHaveText('$1,000.00');
  });

  test('an edit in a closed period waits for Recalculate', async ({ app }) => {
    await addIncome(app, '200', { tag: 'Personal', date: '2027-03-12' });
    await app.openTab('Goals');
    await getGoalCards(app).click();
    await app.tap(/^Mar 8 – Mar 14/);
    await expect(app.getText('changed after it closed')).toBeVisible();
    await expect(app.getByTestId('formula-goals')).toHaveText('−$500.00');

    await app.tap('Recalculate');
    await app.tapInSheet('Recalculate');
    await expect(app.getByTestId('formula-goals')).toHaveText('−$600.00');
  });
});
