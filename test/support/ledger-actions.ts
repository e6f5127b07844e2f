import {
  addDays,
  createPaySchedule,
  deleteBill,
  deleteTransaction,
  importPaidInvoices,
  undoImport,
  updateSettings,
} from '@ebbwise/core';
import fc from 'fast-check';

import { START_DATE } from './goal-ledgers';
import { createBankCsv, createStripeCsv, importText } from './statements';

function commitOnRecord(builder, rule, table, index) {
  const record = table[index % table.length];
  if (record) builder.commit(rule, record.id);
}

/** Each takes a date near today and a small integer. Amounts repeat, so that records match. */
const ACTIONS = {
  setClock: (builder, _, index) => {
    builder.today = addDays(START_DATE, index * 6);
  },
  addIncome: (builder, date) => builder.addIncome(500_00, { date }),
  saveBill: (builder, date, index) =>
    builder.addBill(80_00, date, {
      id: 'rent',
      recurrence: 'weekly',
      isAutopay: index % 3 > 0,
    }),
  payBill: (builder, date) =>
    builder.addExpense(80_00, { date, billId: 'rent' }),
  deleteBill: (builder) => builder.commit(deleteBill, 'rent'),
  deleteTransaction: (builder, _, index) =>
    commitOnRecord(
      builder,
      deleteTransaction,
      builder.ledger.transactions,
      index,
    ),
  importBankFile: (builder, date) =>
    importText(
      builder,
      createBankCsv(
        `${date},STRIPE TRANSFER,485.00`,
        `${date},Harbor Studio,500.00`,
        `${date},Rent,-80.00`,
      ),
    ),
  importProcessorFile: (builder, date) =>
    importText(
      builder,
      createStripeCsv(
        `sale-${date},${addDays(date, -3)},500.00,15.00,charge`,
        `payout-${date},${date},-485.00,0,payout`,
      ),
    ),
  undoImport: (builder, _, index) =>
    commitOnRecord(builder, undoImport, builder.ledger.statementImports, index),
  deliverInvoice: (builder, date, index) =>
    builder.commit(importPaidInvoices, [
      { externalInvoiceId: `inv_${index}`, amount: 500_00, paidOn: date },
    ]),
  setPayMode: (builder, date, index) =>
    builder.commit(updateSettings, {
      payMode: index % 2 === 0 ? 'manual' : 'schedule',
      paySchedule: createPaySchedule('weekly', date),
    }),
};

export const ledgerActionArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS)),
  ageDays: fc.nat(10),
  index: fc.nat(8),
});

export function applyLedgerAction(builder, { name, ageDays, index }) {
  ACTIONS[name](builder, addDays(builder.today, -ageDays), index);
}
