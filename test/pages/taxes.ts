import type { App } from './app';

export async function selectTaxYear(app: App, year: string) {
  await app.tap(/^Tax year:/);
  await app.getRadio(year).click();
}

export async function openReserve(app: App) {
  await app.openTab('Taxes');
  await app.getByTestId('reserve-row').click();
}

/** Starts and ends on the reserve screen. */
export async function setReserveRate(app: App, rate: string) {
  await app.tap(/^Rate on new income/);
  await app.getInput('Tax reserve').fill(rate);
  await app.save();
}

/** Opens the profile form of a ledger that has no tax profile. */
export async function openNewTaxProfile(app: App) {
  await app.openTab('Taxes');
  await app.tap(/^Is my rate right\?/);
  await app.tap('Check my rate');
}

/** Starts and ends on "Is my rate right?". */
export async function setExpectedProfit(app: App, profit: string) {
  await app.tap('Change');
  await app.getInput('Expected profit').fill(profit);
  await app.save();
}
