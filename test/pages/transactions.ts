import type { App } from './app';

interface Details {
  tag?: 'Business' | 'Personal';
  category?: string;
  date?: string;
  note?: string;
  bill?: string;
}

export async function fillTransactionForm(
  app: App,
  amount: string,
  { tag, category, date, note, bill }: Details = {},
) {
  await app.getInput('Amount').fill(amount);
  if (tag) await app.getRadio(tag).click();
  if (category) await app.selectOption('Category', category);
  if (date) await app.pickDate('Date', date);
  if (note) await app.getInput('Note').fill(note);
  if (bill) await app.selectOption('Pays a bill', bill);
}

/** Starts and ends on Overview or Transactions. The default is business income dated today. */
export async function addIncome(
  app: App,
  amount: string,
  details: Details = {},
) {
  await app.tap('Add transaction');
  await fillTransactionForm(app, amount, details);
  await app.save();
}

/** Starts and ends on Overview or Transactions. An expense without a category is personal. */
export async function addExpense(
  app: App,
  amount: string,
  details: Details = {},
) {
  await app.tap('Add transaction');
  await app.getRadio('Expense').click();
  await fillTransactionForm(app, amount, {
    tag: details.category ? 'Business' : 'Personal',
    ...details,
  });
  await app.save();
}

export function getTransactionRows(app: App, text?: string) {
  return app.getByTestId('transaction-row').filter({ hasText: text });
}

export async function swipeRowLeft(app: App, text: string, distance: number) {
  const { x, y, width, height } = (await getTransactionRows(
    app,
    text,
  ).boundingBox())!;
  const { mouse } = app.page;
  await mouse.move(x + width - 10, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 10 - distance, y + height / 2, { steps: 12 });
  await mouse.up();
}

export async function setFilter(app: App, name: string, option: string) {
  await app.tap(new RegExp(`^${name}:`));
  await app.getRadio(option).click();
}
