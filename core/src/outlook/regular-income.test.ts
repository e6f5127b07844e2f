import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { getOutlook } from '../../../test/support/outlook-ledgers';

const MONTHS = [
  '2026-09',
  '2026-10',
  '2026-11',
  '2026-12',
  '2027-01',
  '2027-02',
];

let builder;
beforeEach(() => {
  builder = new LedgerBuilder('2027-02-20', { reserveRate: 0 });
});

function addRetainer(amount, day) {
  for (const month of MONTHS)
    builder.addIncome(amount, { date: `${month}-${day}` });
}

test('a monthly payment keeps its day of the month after February', () => {
  addRetainer(5000_00, '01');
  const payDays = getOutlook(builder).days.filter(
    (day) => day.estimatedIncome > 0,
  );

  expect(payDays.map(({ date }) => date)).toEqual(['2027-03-01', '2027-04-01']);
});

test('a large and a small retainer are not counted at their median', () => {
  addRetainer(600_00, '01');
  addRetainer(5000_00, '15');
  const nextPayDay = getOutlook(builder).days.find(
    (day) => day.estimatedIncome > 0,
  );

  expect(nextPayDay.estimatedIncome).toBe(600_00);
});

test('a monthly payment that came early is not counted again on its usual day', () => {
  for (const date of ['2026-11-22', '2026-12-22', '2027-01-22', '2027-02-19'])
    builder.addIncome(5000_00, { date });
  const nextPayDay = getOutlook(builder).days.find(
    (day) => day.estimatedIncome > 0,
  );

  expect(nextPayDay.date).toBe('2027-03-22');
});

test('one small payment does not lower the usual amount', () => {
  builder.addIncome(600_00, { date: '2026-11-01' });
  for (const date of ['2026-12-01', '2027-01-01', '2027-02-01'])
    builder.addIncome(5000_00, { date });

  expect(getOutlook(builder).incomeMethod).toBe('regular');
});
