import {
  createMoneyFormatter,
  DEFAULT_SETTINGS,
  type MoneyFormatter,
} from '@ebbwise/core';
import { memoize } from 'es-toolkit/function';
import { createContext, use } from 'react';

export const CurrencyContext = createContext(DEFAULT_SETTINGS.currency);

// Creating an Intl formatter is slow on Hermes.
const getMoneyFormatter = memoize(createMoneyFormatter);

export function useMoney(): MoneyFormatter {
  return getMoneyFormatter(use(CurrencyContext));
}
