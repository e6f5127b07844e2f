import fc from 'fast-check';

import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import {
  createExportText,
  readExportText,
} from '../../../test/support/exports';
import { deleteTransaction } from '../transactions';
import { assertExportSize } from './read-export';

const builder = new LedgerBuilder('2026-09-03', { reserveRate: 30_00 });
builder.addIncome(2000_00, { id: 'income', note: 'Café “Señor”' });
builder.commit(deleteTransaction, builder.addExpense(5_00, { id: 'deleted' }));
builder.addBill(800_00, '2026-10-01', { id: 'bill' });
const TEXT = createExportText(builder);

function editExport(edit) {
  const json = JSON.parse(TEXT);
  edit(json);
  return JSON.stringify(json);
}

const editRecord = (id, fields) =>
  editExport(({ records }) =>
    Object.assign(
      records.find((record) => record.id === id),
      fields,
    ),
  );

function getProblem(text) {
  try {
    readExportText(text);
    return null;
  } catch (error) {
    return error.problem ?? error;
  }
}

describe('a valid export', () => {
  test('returns every record and tombstone', () => {
    expect(readExportText(TEXT)).toEqual({
      exportedOn: '2026-09-03',
      records: [...builder.records.values()],
    });
  });

  test('keeps a nested field of a later version', () => {
    const terms = [{ ...builder.ledger.bills[0].terms[0], graceDays: 3 }];
    expect(
      readExportText(editRecord('bill', { terms })).records,
    ).toContainEqual(expect.objectContaining({ terms }));
  });

  test.each([
    ['record type', { type: 'client', id: 'client-1', name: 'Acme' }],
    [
      'setting',
      { type: 'setting', id: 'setting:theme', key: 'theme', value: 'sepia' },
    ],
  ])('keeps a %s of a later version', (_, fields) => {
    const record = { ...fields, createdAt: 1, updatedAt: 1 };
    const text = editExport(({ records }) => records.push(record));
    expect(readExportText(text).records).toContainEqual(record);
  });
});

describe('a rejected file', () => {
  test.each([
    ['empty', ' \n'],
    ['notAnExport', 'Date,Description,Amount'],
    ['notAnExport', '{ "formatVersion": 1, "records": [] }'],
    ['malformed', TEXT.replace('"income",', '"income"')],
    ['invalidHeader', editExport((json) => delete json.records)],
    ['newerVersion', '{ "format": "ebbwise-export", "formatVersion": 2 }'],
    ['missingSettings', editExport((json) => (json.records = []))],
    ['duplicateRecord', editExport(({ records }) => records.push(records[0]))],
    ['invalidRecord', editExport(({ records }) => records.push(null))],
  ])('reports the cause %s (case %#)', (cause, text) => {
    expect(getProblem(text)).toMatchObject({ cause });
  });

  test('is reported as truncated wherever it is cut after the format marker', () => {
    const lengthArbitrary = fc.integer({
      min: TEXT.indexOf('"formatVersion"'),
      max: TEXT.lastIndexOf('}'),
    });
    fc.assert(
      fc.property(lengthArbitrary, (length) => {
        expect(getProblem(TEXT.slice(0, length))).toEqual({
          cause: 'truncated',
        });
      }),
    );
  });

  test.each([
    ['income', { amount: 12.5 }, 'amount'],
    ['income', { date: '2026-02-30' }, 'date'],
    ['income', { type: 'Transaction' }, 'type'],
    ['deleted', { deletedOn: null }, 'deletedOn'],
    ['setting:reserveRate', { value: 99_00 }, 'value'],
    ['setting:reserveRate', { value: undefined }, 'value'],
    ['setting:reserveRate', { key: 'tightThreshold' }, 'id'],
  ])('names the record and field when %s has %j', (id, fields, field) => {
    expect(getProblem(editRecord(id, fields))).toEqual({
      cause: 'invalidRecord',
      recordNumber: [...builder.records.keys()].indexOf(id) + 1,
      field,
    });
  });

  test('is too large above 100 MB', () => {
    expect(() => assertExportSize(100_000_000)).not.toThrow();
    expect(() => assertExportSize(100_000_001)).toThrow('tooLarge');
  });
});
