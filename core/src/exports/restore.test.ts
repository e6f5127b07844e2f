import { omit } from 'es-toolkit/object';

import { createSampleRecords } from '../../../dev/samples';
import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import {
  createExportText,
  readExportText,
  restoreText,
} from '../../../test/support/exports';
import {
  listUnpaidOccurrences,
  overrideOccurrence,
  payAutopayBills,
} from '../bills';
import { updateSettings } from '../settings';
import { runToCompletion } from '../tasks/incremental-task';
import { deleteTransaction } from '../transactions';
import { planRestore, previewRestore } from './restore';

let builder;
beforeEach(() => {
  builder = new LedgerBuilder('2027-02-20');
});

const listAmounts = ({ transactions }) =>
  transactions.map(({ amount }) => amount);

describe('planRestore', () => {
  test.each(['designer', 'driver', 'employee'])(
    'changes nothing in the %s sample but updatedAt',
    (name) => {
      const { today } = builder;
      const records = createSampleRecords(name, { today });
      const dataExport = readExportText(createExportText({ today, records }));
      const restored = planRestore([], dataExport, { today, now: 1 });
      const omitUpdatedAt = (record) => omit(record, ['updatedAt']);
      expect(restored.map(omitUpdatedAt)).toEqual(records.map(omitUpdatedAt));
    },
  );

  test('keeps a skipped and a moved occurrence', () => {
    const billId = builder.addBill(800_00, '2027-03-01');
    builder.commit(overrideOccurrence, {
      billId,
      cycle: 0,
      changes: { isSkipped: true },
    });
    builder.commit(overrideOccurrence, {
      billId,
      cycle: 1,
      changes: { dueDate: '2027-04-09' },
    });
    const target = new LedgerBuilder('2027-02-21');
    restoreText(target, createExportText(builder));
    expect(listUnpaidOccurrences(target.ledger, '2027-04-30')).toMatchObject([
      { dueDate: '2027-04-09' },
    ]);
  });

  test('removes a record that was added after the export', () => {
    const text = createExportText(builder);
    builder.addIncome(100_00);
    restoreText(builder, text);
    expect(builder.ledger.transactions).toEqual([]);
  });

  test('recreates a record that was deleted after the export', () => {
    const id = builder.addIncome(100_00);
    const text = createExportText(builder);
    builder.commit(deleteTransaction, id);
    restoreText(builder, text);
    expect(listAmounts(builder.ledger)).toEqual([100_00]);
  });

  test('resets a setting that was at its default in the export', () => {
    const text = createExportText(builder);
    builder.commit(updateSettings, { reserveRate: 40_00 });
    restoreText(builder, text);
    expect(builder.ledger.settings.reserveRate).toBe(25_00);
  });

  test('stamps above the stored version when the clock is behind', () => {
    const id = builder.addExpense(1800_00);
    const text = createExportText(builder);
    builder.addExpense(1500_00, { id });
    const { updatedAt } = builder.records.get(id);
    restoreText(builder, text, 0);
    expect(builder.records.get(id).updatedAt).toBeGreaterThan(updatedAt);
  });

  test('lets autopay regenerate a payment made after the export', () => {
    builder.addBill(800_00, '2027-03-01', { isAutopay: true });
    const text = createExportText(builder);
    builder.today = '2027-03-05';
    builder.commit(payAutopayBills);
    restoreText(builder, text);
    builder.commit(payAutopayBills);
    expect(listAmounts(builder.ledger)).toEqual([800_00]);
  });
});

describe('previewRestore', () => {
  const getPreview = (text) =>
    runToCompletion(previewRestore(builder.ledger, readExportText(text)));

  test('separates removed, overwritten and unchanged records', () => {
    builder.addIncome(1_00);
    const id = builder.addIncome(2_00);
    const text = createExportText(builder);
    builder.addIncome(3_00, { id });
    builder.addIncome(4_00);

    const { restored, overwritten, removed } = getPreview(text);
    expect(listAmounts(restored)).toEqual([1_00, 2_00]);
    expect(listAmounts(overwritten)).toEqual([3_00]);
    expect(listAmounts(removed)).toEqual([4_00]);
  });

  test('counts a record that the export holds as a tombstone as removed', () => {
    const id = builder.addIncome(1_00);
    builder.commit(deleteTransaction, id);
    const text = createExportText(builder);
    builder.addIncome(1_00, { id });
    expect(listAmounts(getPreview(text).removed)).toEqual([1_00]);
  });

  test('ignores the new timestamps of an earlier restore', () => {
    builder.addIncome(1_00);
    const text = createExportText(builder);
    restoreText(builder, text);
    expect(getPreview(text).overwritten.transactions).toEqual([]);
  });
});
