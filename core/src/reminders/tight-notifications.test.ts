import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import { listIds, planAt } from '../../../test/support/notification-plans';
import {
  addPastExpenses,
  builderArbitrary,
  createBuilder,
  getDateIn,
  TODAY,
} from '../../../test/support/outlook-ledgers';
import { updateSettings } from '../settings';

const EARLY_MORNING = `${TODAY}T06:00`;
const NOON = `${TODAY}T12:00`;

function createTightBuilder(daysUntilTight) {
  const builder = createBuilder(150_00);
  builder.addBill(120_00, getDateIn(daysUntilTight));
  return builder;
}

test('the first notification is on the morning when the tight day enters the 14-day window', () => {
  const { upcoming } = planAt(createTightBuilder(20), NOON);

  expect(upcoming.find(({ id }) => id.startsWith('tight'))).toMatchObject({
    fireAt: Date.parse(`${getDateIn(6)}T09:00`),
    title: 'Money gets tight on Jan 27',
  });
});

test('a tight day that only unlogged spending would cause gets one request for a balance, a week ahead', () => {
  const builder = createBuilder(2900_00);
  addPastExpenses(builder, 60_00, range(1, 91));
  builder.addBill(1500_00, getDateIn(23));
  const { upcoming } = planAt(builder, NOON);

  expect(upcoming.filter(({ id }) => id.startsWith('tight'))).toMatchObject([
    {
      fireAt: Date.parse(`${getDateIn(16)}T09:00`),
      title: 'Money may get tight on Jan 30',
    },
  ]);
});

test('an alert that appears after the hour is not caught up', () => {
  const { catchUps } = planAt(createTightBuilder(5), NOON);

  expect(listIds(catchUps, 'tight')).toEqual([]);
});

test('a later hour does not repeat the notification of the same day', () => {
  const builder = createTightBuilder(5);
  const { log } = planAt(builder, EARLY_MORNING);
  builder.commit(updateSettings, { reminderHour: 18 });
  const { upcoming } = planAt(builder, NOON, { log });

  expect(listIds(upcoming, 'tight')[0]).toBe(`tight:${getDateIn(1)}`);
});

test('notifications that no longer apply are not retained', () => {
  const builder = createTightBuilder(5);
  const { log } = planAt(builder, EARLY_MORNING);
  builder.addIncome(5000_00);

  expect(planAt(builder, NOON, { log }).retainedIds).not.toContainEqual(
    expect.stringMatching(/^tight/),
  );
});

describe('for any ledger', () => {
  const plans = fc
    .sample(builderArbitrary, 25)
    .map((builder) => planAt(builder, EARLY_MORNING));

  test('at most 40 notifications are pending', () => {
    expect(
      Math.max(...plans.map(({ upcoming }) => upcoming.length)),
    ).toBeLessThanOrEqual(40);
  });

  test('tight notifications displace no due-date reminder', () => {
    for (const { upcoming } of plans)
      expect(
        listIds(upcoming).filter((id) => id.endsWith(':due')),
      ).toHaveLength(8);
  });

  test('no notification shows an amount', () => {
    for (const { title, body } of plans.flatMap(({ upcoming }) => upcoming))
      expect(`${title} ${body}`).not.toMatch(/\$|\d[.,]\d/);
  });
});
