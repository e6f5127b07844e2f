import { createSampleRecords } from '../../../dev/samples';
import { AUTOMATIC_RULES } from '../automation';
import { createLedger } from '../ledger';
import { getCurrentPeriod, summarizePeriod } from '../periods';
import { runToCompletion } from '../tasks';
import { precomputeIndexes } from './precompute-indexes';
import { projectOutlook } from './projection';

const TODAY = '2027-03-01';

test('the automatic rules, the leftover and the outlook then read no old expense', () => {
  const records = createSampleRecords('large', {
    today: TODAY,
    size: 200,
    seed: 1,
  });
  const oldExpenseIndex = records.findIndex(
    ({ kind, tag, billLink, date }) =>
      kind === 'expense' && tag === 'personal' && !billLink && date < '2020',
  );
  const readFields = new Set();
  const observedExpense = new Proxy(records[oldExpenseIndex], {
    get: (expense, field) => {
      readFields.add(field);
      return expense[field];
    },
  });
  const ledger = createLedger(records.with(oldExpenseIndex, observedExpense));
  runToCompletion(precomputeIndexes(ledger, TODAY));
  readFields.clear();

  for (const rule of AUTOMATIC_RULES)
    rule(ledger, undefined, { today: TODAY, now: Date.parse(TODAY) });
  summarizePeriod(ledger, getCurrentPeriod(ledger, TODAY));
  projectOutlook(ledger, TODAY);

  // A binary search may read the date of any record.
  readFields.delete('date');
  expect([...readFields]).toEqual([]);
});
