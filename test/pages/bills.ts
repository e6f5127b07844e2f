import type { App } from './app';

interface Details {
  repeats?: string;
  category?: string;
  isAutopay?: boolean;
}

export async function openBills(app: App) {
  await app.openTab('Transactions');
  await app.tap(/^Bills/);
}

export async function openBill(app: App, name: string) {
  await openBills(app);
  await app.getByTestId('bill-row').filter({ hasText: name }).click();
}

/** Starts on any tab and ends on Overview. The default is a personal monthly bill. */
export async function addBill(
  app: App,
  name: string,
  amount: string,
  nextDue: string,
  { repeats, category, isAutopay }: Details = {},
) {
  await openBills(app);
  await app.tap('Add bill');
  await app.getInput('Amount').fill(amount);
  await app.getInput('Name').fill(name);
  if (category) {
    await app.getRadio('Business').click();
    await app.selectOption('Category', category);
  }
  if (repeats) await app.selectOption('Repeats', repeats);
  await app.pickDate('Next due', nextDue);
  if (isAutopay) await app.getSwitch('Autopay').click();
  await app.save();
  await app.tap('Back');
  await app.openTab('Overview');
}

export function getOccurrenceRows(app: App, text?: string) {
  return app.getByTestId('occurrence-row').filter({ hasText: text });
}
