import { range } from 'es-toolkit/math';

import {
  addPastIncomes,
  createBuilder,
  getDateIn,
  getOutlook,
} from '../../../test/support/outlook-ledgers';
import { projectLatePayment } from './next-payment';

test('there is no late scenario without income', () => {
  expect(projectLatePayment(getOutlook(createBuilder(500_00)))).toBeNull();
});

test('delays only the next payment, by a week', () => {
  const builder = createBuilder(500_00);
  builder.addIncome(1000_00, { date: getDateIn(2), tag: 'personal' });
  builder.addIncome(50_00, { date: getDateIn(4), tag: 'personal' });

  const { days } = projectLatePayment(getOutlook(builder));

  expect([2, 4, 8, 9].map((index) => days[index].balance)).toEqual([
    500_00, 550_00, 550_00, 1550_00,
  ]);
});

test('reports a tight day that only the delay causes', () => {
  const builder = createBuilder(500_00);
  builder.addIncome(1000_00, { date: getDateIn(2) });
  builder.addBill(450_00, getDateIn(5));

  expect(projectLatePayment(getOutlook(builder))).toMatchObject({
    isTight: true,
    lowestDay: { date: getDateIn(5), balance: 50_00 },
  });
});

test('delays all estimated income when no payment has a date', () => {
  const builder = createBuilder(500_00);
  addPastIncomes(
    builder,
    100_00,
    range(120).filter((age) => age % 3 > 0),
  );
  const outlook = getOutlook(builder);

  const { days } = projectLatePayment(outlook);

  expect(days[20].balance).toBe(outlook.days[13].balance);
});
