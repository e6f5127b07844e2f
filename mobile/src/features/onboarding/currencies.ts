import { DEFAULT_SETTINGS } from '@ebbwise/core';
import { getLocales } from 'expo-localization';

import { type Option, toOptions } from '../../components';

const CURRENCY_NAMES: Record<string, string> = {
  USD: 'US dollar',
  AUD: 'Australian dollar',
  BRL: 'Brazilian real',
  GBP: 'British pound',
  CAD: 'Canadian dollar',
  EUR: 'Euro',
  INR: 'Indian rupee',
  JPY: 'Japanese yen',
  MXN: 'Mexican peso',
  NZD: 'New Zealand dollar',
  NGN: 'Nigerian naira',
  PHP: 'Philippine peso',
  ZAR: 'South African rand',
  CHF: 'Swiss franc',
};

export function getDeviceCurrency(): string {
  return getLocales()[0].currencyCode ?? DEFAULT_SETTINGS.currency;
}

/** The device's currency comes first, under its code if it has no name here. */
export function listCurrencyOptions(): Option<string>[] {
  const deviceCurrency = getDeviceCurrency();
  return toOptions({ [deviceCurrency]: deviceCurrency, ...CURRENCY_NAMES });
}
