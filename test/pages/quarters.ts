import type { App } from './app';

/** Starts and ends on Taxes or a quarter's page. Without `amount` it keeps the prefilled one. */
export async function markQuarterPaid(app: App, amount?: string) {
  await app.tap('Mark quarter paid');
  if (amount) await app.getInput('Paid to the IRS').fill(amount);
  await app.save();
}
