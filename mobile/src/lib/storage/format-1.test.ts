import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  createLedger,
  getBalance,
  listUnpaidOccurrences,
  summarizeYearEnd,
  TABLE_NAMES,
} from '@ebbwise/core';
import { sumBy } from 'es-toolkit/math';

import { readExportText } from '../../../../test/support/exports';
import { MemoryStore } from '../../../../test/support/memory-store';
import { RecordStorage } from './record-storage';

const FIXTURE_DIRECTORY = join(__dirname, '../../../../test/fixtures/format-1');
const TODAY = '2026-04-10';

const readFixture = (fileName) =>
  readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8');

async function readStoredRecords() {
  const values = Object.entries(JSON.parse(readFixture('storage.json')));
  return (await RecordStorage.open(new MemoryStore(values))).listRecords();
}

const readExportedRecords = () =>
  readExportText(readFixture('export.json')).records;

// If one of these fails, migrate the old format. Do not edit the fixtures.
describe.each([
  ['a stored ledger', readStoredRecords],
  ['an export', readExportedRecords],
])('%s of format 1', (_, readRecords) => {
  let records, ledger;
  beforeAll(async () => {
    records = await readRecords();
    ledger = createLedger(records);
  });

  test('has a table for each of its record types', () => {
    const liveCount = sumBy(TABLE_NAMES, (name) => ledger[name].length);
    expect(liveCount + ledger.tombstones.size).toBe(records.length);
  });

  test('keeps its balance', () => {
    expect(getBalance(ledger, TODAY)).toMatchObject({
      cash: 4094_00,
      reserveHeld: 400_00,
      goalSavings: 225_00,
    });
  });

  test('keeps its year-end figures', () => {
    expect(summarizeYearEnd(ledger, 2026, TODAY)).toMatchObject({
      businessName: 'Café Tide Studio',
      income: 5200_00,
      expenses: 156_00,
      scheduleCProfit: 5016_50,
    });
  });

  test('keeps its paid and skipped occurrences', () => {
    expect(listUnpaidOccurrences(ledger, '2026-05-31')).toMatchObject([
      { dueDate: '2026-05-05' },
    ]);
  });
});
