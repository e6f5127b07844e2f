import { takeSharedFile } from '../pages/files';
import { completeOnboarding } from '../pages/onboarding';
import { addExpense, addIncome } from '../pages/transactions';
import { expect, test } from '../support/fixtures';
import { readPdfPages } from '../support/read-pdf';

test('check 10: the year-end summary totals business expenses by category', async ({
  app,
}) => {
  await completeOnboarding(app);
  await addIncome(app, '5000');
  await addExpense(app, '120.25', { category: 'Supplies', note: 'Café ink' });
  await addExpense(app, '30', { category: 'Supplies' });
  await addExpense(app, '410', { category: 'Travel' });
  await addExpense(app, '90', { category: 'Meals' });
  await addExpense(app, '777', { note: 'Groceries' });
  await app.openTab('Taxes');
  await app.tap('Year-end summary');

  const file = await takeSharedFile(app);
  const pages = await readPdfPages(file.content);
  expect(file.name).toBe('2027-year-end-summary.pdf');
  expect(pages[0]).toEqual(
    expect.arrayContaining([
      '1 Gross receipts $5,000.00 $5,000.00',
      '22 Supplies $150.25 $150.25',
      '24a Travel $410.00 $410.00',
      '24b Meals (50% deductible) $90.00 $45.00',
      'Total expenses $650.25 $605.25',
      '31 Profit or loss $4,349.75 $4,394.75',
    ]),
  );
  expect(pages[1]).toContain('Mar 10, 2027 Café ink $120.25');
  expect(pages.flat().join('\n')).not.toMatch(/Groceries|777/);
});

test('in January one tap shares last year’s summary, under the business name', async ({
  app,
}) => {
  await completeOnboarding(app, { today: '2027-01-20' });
  await addIncome(app, '900', { date: '2026-12-15' });
  await app.openTab('Taxes');
  await app.tap('Add business name');
  await app.getInput('Name').fill('Dvořák Design');
  await app.save();
  await app.tap(/^Your 2026 summary/);

  const [firstPage] = await readPdfPages((await takeSharedFile(app)).content);
  expect(firstPage.slice(0, 2)).toEqual([
    '2026 year-end summary',
    'Dvořák Design',
  ]);
  expect(firstPage).toContain('1 Gross receipts $900.00 $900.00');
});

test('a note that looks like a formula stays text in both CSV files', async ({
  app,
}) => {
  await completeOnboarding(app);
  await addExpense(app, '12', { category: 'Supplies', note: '=1+1' });

  await app.openTab('Taxes');
  await app.tap('Share as CSV');
  expect(String((await takeSharedFile(app)).content)).toContain(
    "Expense,2027-03-10,22,Supplies,'=1+1,,12.00,",
  );

  await app.openTab('Overview');
  await app.tap('Settings');
  await app.tap(/^Export transactions/);
  expect(String((await takeSharedFile(app)).content)).toContain(
    "2027-03-10,'=1+1,-12.00,Expense,Business,Supplies",
  );
});
