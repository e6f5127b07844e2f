import fc from 'fast-check';

import {
  builderArbitrary,
  createBuilder,
  getDateIn,
  getOutlook,
} from '../../../test/support/outlook-ledgers';
import { projectOutlook } from './projection';
import { findTightAlert, getDayStatus, listDatedAlerts } from './tight-alert';

function createWithBill(amount, dueInDays) {
  const builder = createBuilder(150_00);
  builder.addBill(amount, getDateIn(dueInDays), { recurrence: 'once' });
  return builder;
}

const getAlert = (builder) => findTightAlert(getOutlook(builder));

function listStatuses(builder, dayIndexes) {
  const outlook = getOutlook(builder);
  return dayIndexes.map((index) => getDayStatus(outlook, outlook.days[index]));
}

describe('findTightAlert', () => {
  test('names the first day under the threshold', () => {
    expect(getAlert(createWithBill(120_00, 5))).toMatchObject({
      date: getDateIn(5),
      balance: 30_00,
      shortfall: 70_00,
    });
  });

  test('reports a later, lower day separately', () => {
    const builder = createWithBill(120_00, 5);
    builder.addBill(50_00, getDateIn(9));

    expect(getAlert(builder)).toMatchObject({
      lowestDay: { date: getDateIn(9), balance: -20_00 },
    });
  });

  test('a balance equal to the threshold is not tight', () => {
    expect(getAlert(createWithBill(50_00, 5))).toBeNull();
  });

  test('includes day 14', () => {
    expect(getAlert(createWithBill(120_00, 14)).date).toBe(getDateIn(14));
  });

  test('excludes day 15', () => {
    expect(getAlert(createWithBill(120_00, 15))).toBeNull();
  });
});

describe('getDayStatus', () => {
  test('only the day that the alert names has the alert status', () => {
    const builder = createWithBill(120_00, 5);
    builder.addBill(50_00, getDateIn(7));

    expect(listStatuses(builder, [4, 5, 6, 7])).toEqual([
      'covered',
      'alert',
      'underThreshold',
      'belowZero',
    ]);
  });

  test('a first tight day beyond the window is only under the threshold', () => {
    expect(listStatuses(createWithBill(120_00, 20), [20])).toEqual([
      'underThreshold',
    ]);
  });
});

describe('listDatedAlerts', () => {
  const listAlertDates = ({ ledger }, dayCount) =>
    listDatedAlerts(ledger, {
      start: getDateIn(1),
      end: getDateIn(dayCount),
    }).map(({ date }) => date);

  test('starts when the tight day enters the window', () => {
    expect(listAlertDates(createWithBill(120_00, 20), 7)).toEqual([
      getDateIn(6),
      getDateIn(7),
    ]);
  });

  test('starts when the income that covered a bill becomes late', () => {
    const builder = createWithBill(120_00, 5);
    builder.addIncome(500_00, { date: getDateIn(2) });

    expect(listAlertDates(builder, 3)).toEqual([getDateIn(3)]);
  });

  test('agrees with what the app shows on that day', () => {
    fc.assert(
      fc.property(
        builderArbitrary,
        fc.nat(30).map(getDateIn),
        ({ ledger }, date) => {
          const [datedAlert] = listDatedAlerts(ledger, {
            start: date,
            end: date,
          });

          expect(datedAlert?.alert ?? null).toEqual(
            findTightAlert(projectOutlook(ledger, date)),
          );
        },
      ),
    );
  });
});
