import { addBill } from '../pages/bills';
import { completeOnboarding } from '../pages/onboarding';
import {
  addExpense,
  addIncome,
  fillTransactionForm,
} from '../pages/transactions';
import { expect, test } from '../support/fixtures';

test.describe('in a new ledger', () => {
  test.beforeEach(({ app }) => completeOnboarding(app));

  test('check 02: business income of 2,000 reserves 500', async ({ app }) => {
    await app.tap('Add your first paycheck');
    await fillTransactionForm(app, '2,000');
    await expect(app.getByTestId('reserve-preview')).toContainText(
      '$500.00 set aside for tax',
    );
    await app.save();

    await expect(app.getByTestId('period-income')).toHaveText('$2,000.00');
    await expect(app.getByTestId('period-reserve')).toHaveText('−$500.00');
  });

  test('check 03: personal income reserves nothing', async ({ app }) => {
    await addIncome(app, '300', { tag: 'Personal' });

    await expect(app.getByTestId('period-income')).toHaveText('$300.00');
    await expect(app.getByTestId('period-reserve')).toHaveText('$0.00');
  });

  test('check 04: 2,000 less bills of 800 and the reserve leaves 700, also after a restart', async ({
    app,
  }) => {
    await addIncome(app, '2000');
    await addBill(app, 'Rent', '800', '2027-03-15');
    await expect(app.getByTestId('leftover')).toHaveText('$700.00');

    await app.launch();
    await expect(app.getByTestId('leftover')).toHaveText('$700.00');
  });

  test('check 07: four incomes 14 days apart project the next with high confidence', async ({
    app,
  }) => {
    for (const date of [
      '2027-01-27',
      '2027-02-10',
      '2027-02-24',
      '2027-03-10',
    ]) {
      await addIncome(app, '1500', { date });
    }

    await expect(app.getByTestId('next-income')).toContainText(
      '$1,500.00Around Mar 24High confidence',
    );
  });

  test('other spending is shown beneath the leftover and not in it', async ({
    app,
  }) => {
    await addIncome(app, '2000');
    await addExpense(app, '120', { note: 'Groceries' });
    await app.getByTestId('period-card').click();

    await expect(app.getByTestId('formula-leftover')).toHaveText('$1,500.00');
    await expect(app.getByTestId('formula-after-spending')).toHaveText(
      '$1,380.00',
    );
  });

  test('expected income counts once it is marked received', async ({ app }) => {
    await addIncome(app, '1000', { date: '2027-03-18', note: 'Logo' });
    await app.getByTestId('period-card').click();
    await expect(app.getByTestId('formula-income')).toHaveText('$0.00');

    await app.getCheckbox('Logo, received').click();
    await expect(app.getByTestId('formula-leftover')).toHaveText('$750.00');
  });

  test('a change of pay mode regroups the period', async ({ app }) => {
    await app.tap('Settings');
    await app.tap(/^Pay periods/);
    await app.getRadio(/^Schedule/).click();
    await app.selectOption('Frequency', 'Every month');
    await app.pickDate('Next pay date', '2027-04-01');
    await app.save();
    await app.tap('Back');

    await expect(app.getByTestId('period-card')).toContainText(
      'Mar 1 – Mar 31',
    );
  });
});

test('a period on the trend opens, and leads on to the current one', async ({
  app,
}) => {
  await app.launch({ sample: 'employee', today: '2027-03-10' });
  await app.tap(/^Feb 19 – Mar 4:/);
  await expect(app.getByTestId('period-range')).toHaveText('Feb 19 – Mar 4');

  await app.tap('Next period');
  await expect(app.getText('Current period')).toBeVisible();
});

test('someone paid almost daily is offered weekly periods once', async ({
  app,
}) => {
  await app.launch({ sample: 'driver', today: '2027-03-10' });
  await app.tap('Use weekly periods');

  await expect(app.getByTestId('period-card')).toContainText('Mar 8 – Mar 14');
  await expect(app.getText('Plan by the week?')).toBeHidden();
});

test('a late payment is marked received from Overview', async ({ app }) => {
  await completeOnboarding(app);
  await addIncome(app, '2000', { date: '2027-03-12', note: 'Acme' });
  await app.launch({ today: '2027-03-15' });
  await expect(app.getText('3 days late')).toBeVisible();
  await app.getCheckbox('Acme, received').click();

  await expect(app.getByTestId('leftover')).toHaveText('$1,500.00');
});

test.describe('with usual wages every two weeks', () => {
  test.beforeEach(({ app }) =>
    completeOnboarding(app, {
      cash: '500',
      schedule: {
        frequency: 'Every two weeks',
        nextPayDate: '2027-03-12',
        usualPay: '2100',
        tag: 'Personal',
      },
    }),
  );

  test('the first paycheck fills the current period and adds no cash', async ({
    app,
  }) => {
    await app.tap('Add your first paycheck');
    await app.save();

    await expect(app.getByTestId('leftover')).toHaveText('$2,100.00');
    await expect(app.getByTestId('balance')).toHaveText('$500.00');
  });

  test('on pay day Overview logs the pay without a reserve', async ({
    app,
  }) => {
    await app.launch({ today: '2027-03-12' });
    await app.tap(/^Log today’s pay/);
    await app.save();

    await expect(app.getByTestId('balance')).toHaveText('$2,600.00');
    await expect(app.getButton(/^Log today’s pay/)).toBeHidden();
  });

  test('irregular side income does not displace the next pay day', async ({
    app,
  }) => {
    for (const date of ['2027-02-01', '2027-03-08', '2027-03-09'])
      await addIncome(app, '300', { date });

    await expect(app.getByTestId('next-income')).toContainText(
      '$2,100.00On Mar 12',
    );
  });
});
