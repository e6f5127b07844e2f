import { type Ledger, TABLE_NAMES, type TableName } from '@ebbwise/core';
import { sumBy } from 'es-toolkit/math';

import { ValueLine } from '../../components';

/** The tables that users know by name. The rest are counted together. */
const TABLE_LABELS = new Map<TableName, string>([
  ['transactions', 'Transactions'],
  ['bills', 'Bills'],
  ['goals', 'Goals'],
  ['taxPayments', 'Tax payments'],
  ['trips', 'Trips'],
]);

const UNLABELED_TABLE_NAMES = TABLE_NAMES.filter(
  (name) => !TABLE_LABELS.has(name),
);

export function countRecords(ledger: Ledger, tableNames = TABLE_NAMES): number {
  return sumBy(tableNames, (name) => ledger[name].length);
}

/** One line for each kind of record that `ledger` holds. */
export function RecordCounts({ ledger }: { ledger: Ledger }) {
  const lines = [
    ...Array.from(TABLE_LABELS, ([name, label]) => ({
      label,
      count: ledger[name].length,
    })),
    {
      label: 'Settings and other items',
      count: countRecords(ledger, UNLABELED_TABLE_NAMES),
    },
  ];
  return lines
    .filter(({ count }) => count > 0)
    .map(({ label, count }) => (
      <ValueLine
        key={label}
        label={label}
        value={count.toLocaleString('en-US')}
      />
    ));
}
