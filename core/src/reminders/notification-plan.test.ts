import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { listIds, planAt } from '../../../test/support/notification-plans';
import { createLedger } from '../ledger';
import { updateSettings } from '../settings';

const LEAD_ID = 'quarter:2027-1:lead';

let builder;
let log;
beforeEach(() => {
  builder = new LedgerBuilder('2027-04-01');
  ({ log } = planAt(builder, '2027-04-01T12:00'));
});

test('a reminder that fired while the app was closed is not caught up', () => {
  expect(planAt(builder, '2027-04-10T12:00', { log }).catchUps).toEqual([]);
});

test('a catch-up is not repeated', () => {
  const firstPlan = planAt(builder, '2027-04-10T12:00');
  const secondPlan = planAt(builder, '2027-04-10T12:00', {
    log: firstPlan.log,
  });

  expect(listIds([...firstPlan.catchUps, ...secondPlan.catchUps])).toEqual([
    LEAD_ID,
  ]);
});

test('more lead days that put today inside the window give a catch-up', () => {
  builder.commit(updateSettings, { reminderLeadDays: 20 });

  expect(
    listIds(planAt(builder, '2027-04-01T13:00', { log }).catchUps),
  ).toEqual([LEAD_ID]);
});

test('fewer lead days do not repeat a delivered lead reminder', () => {
  builder.commit(updateSettings, { reminderLeadDays: 2 });

  expect(
    listIds(planAt(builder, '2027-04-10T12:00', { log }).upcoming),
  ).not.toContain(LEAD_ID);
});

test('a reminder that was missed without permission is caught up once it is granted', () => {
  const deniedPlan = planAt(builder, '2027-04-02T12:00', {
    log,
    hasPermission: false,
  });
  const { catchUps } = planAt(builder, '2027-04-10T12:00', {
    log: deniedPlan.log,
  });

  expect(listIds(catchUps)).toEqual([LEAD_ID]);
});

test('a reminder whose time has just passed is retained, in case its alarm is late', () => {
  expect(planAt(builder, '2027-04-08T09:05', { log }).retainedIds).toContain(
    LEAD_ID,
  );
});

test('nothing is retained for an erased ledger', () => {
  expect(
    planAt({ ledger: createLedger() }, '2027-04-02T12:00', { log }).retainedIds,
  ).toEqual([]);
});

test('old deliveries leave the log', () => {
  expect(
    Object.keys(planAt(builder, '2027-12-01T12:00', { log }).log),
  ).not.toContain(LEAD_ID);
});
