import {
  countMonthsBetween,
  formatFullDate,
  getMonth,
  toCalendarDate,
} from '@ebbwise/core';
import { expect, type Page } from '@playwright/test';

type Name = string | RegExp;

export const DEFAULT_TODAY = '2027-03-10';

/** The controls that all screens share. Locators match only what is on the top screen. */
export class App {
  readonly errors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.errors.push(message.text());
    });
    page.on('request', (request) => {
      const { hostname, protocol } = new URL(request.url());
      // The built-in PDF viewer loads its own files from the browser.
      if (['chrome:', 'chrome-extension:'].includes(protocol)) return;
      if (!['', 'localhost', '127.0.0.1'].includes(hostname))
        this.errors.push(`Request to ${hostname}`);
    });
  }

  /** Launches the app with the dev entry's options. Stored data is kept between launches. */
  async launch(
    options: Record<string, string> = { today: DEFAULT_TODAY },
    path = '/',
  ) {
    await this.page.goto(`${path}?${new URLSearchParams(options)}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  /** Shows `path` in the running app, without a reload. */
  async navigateTo(path: string) {
    await this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getRadio(name: Name) {
    return this.page.getByRole('radio', { name, exact: true }).last();
  }

  getSwitch(name: Name) {
    return this.page.getByRole('switch', { name });
  }

  getCheckbox(name: Name) {
    return this.page.getByRole('checkbox', { name });
  }

  getInput(name: string) {
    return this.page.getByRole('textbox', { name, exact: true }).last();
  }

  getText(text: Name) {
    return this.page.getByText(text).and(this.onTopScreen);
  }

  getByTestId(testId: string) {
    return this.page.getByTestId(testId).and(this.onTopScreen);
  }

  async tap(name: Name) {
    await this.getButton(name).click();
  }

  async tapInSheet(name: Name) {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async selectOption(fieldName: string, label: string) {
    await this.page
      .getByRole('combobox', { name: fieldName, exact: true })
      .selectOption({ label });
  }

  /** Taps the button whose name starts with `label`, and picks `date` in the sheet that opens. */
  async pickDate(label: string, date: string) {
    await this.tap(new RegExp(`^${label}`));
    const monthName = await this.page.getByTestId('picker-month').innerText();
    const offset = countMonthsBetween(
      getMonth(toCalendarDate(new Date(`1 ${monthName}`))),
      getMonth(date),
    );
    for (let step = 0; step < Math.abs(offset); step++) {
      await this.tap(offset < 0 ? 'Previous month' : 'Next month');
    }
    await this.tap(new RegExp(`^${formatFullDate(date)}`));
  }

  /** Saves the open form and waits for it to close. */
  async save(label = 'Save') {
    await this.tap(label);
    await expect(this.getButton(label)).toBeHidden();
  }

  /** Inactive tabs stay in the document, under aria-hidden. */
  private get onTopScreen() {
    return this.page.locator(
      ':not([aria-hidden="true"], [aria-hidden="true"] *):visible',
    );
  }
}
