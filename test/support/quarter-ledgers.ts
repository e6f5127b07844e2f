import { adjustReserve, saveTaxPayment, summarizeQuarter } from '@ebbwise/core';

import { LedgerBuilder } from '../../dev/samples/ledger-builder';

export const Q1 = { taxYear: 2027, quarter: 1 };
export const Q2 = { taxYear: 2027, quarter: 2 };
export const Q3 = { taxYear: 2027, quarter: 3 };
export const Q4 = { taxYear: 2027, quarter: 4 };

/** A ledger first used on Feb 1, 2027, with 4,000 of income and 1,000 reserved that day. */
export function createEarnerBuilder(today, settings = {}) {
  const builder = new LedgerBuilder('2027-02-01', settings);
  builder.addIncome(4000_00);
  builder.today = today;
  return builder;
}

export function createPaymentInput(
  builder,
  key,
  federalAmount,
  overrides = {},
) {
  return {
    id: builder.createId(),
    ...key,
    date: builder.today,
    federalAmount,
    stateAmount: 0,
    ...overrides,
  };
}

/** Saves a payment dated today, unless overridden, and returns its id. */
export function addTaxPayment(builder, key, federalAmount, overrides = {}) {
  const input = createPaymentInput(builder, key, federalAmount, overrides);
  builder.commit(saveTaxPayment, input);
  return input.id;
}

function commitAdjustment(builder, direction, amount) {
  builder.commit(adjustReserve, {
    id: builder.createId(),
    taxYear: 2027,
    direction,
    amount,
  });
}

export const addToReserve = (builder, amount) =>
  commitAdjustment(builder, 'add', amount);

export const releaseReserve = (builder, amount) =>
  commitAdjustment(builder, 'release', amount);

export const getSummary = ({ ledger, today }, key) =>
  summarizeQuarter(ledger, key, today);
