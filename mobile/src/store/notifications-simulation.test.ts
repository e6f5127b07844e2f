import {
  addDays,
  deleteTaxPayment,
  getQuarterDueDate,
  getQuarterId,
  getReminderId,
  getUpcomingQuarter,
  legalDeadline,
  listDates,
  listQuarterKeys,
  recordBalanceCheck,
  saveTaxPayment,
  saveTransaction,
  toCalendarDate,
  updateSettings,
} from '@ebbwise/core';
import { partition, uniq } from 'es-toolkit/array';
import fc from 'fast-check';

import { SimulatedPhone } from '../../../test/support/simulated-phone';

const DATES = listDates({ start: '2027-02-01', end: '2029-01-31' });
const QUARTER_KEYS = [2027, 2028].flatMap(listQuarterKeys);

/** Each tax year has income in its first period, so every unpaid quarter becomes overdue. */
const INCOME_DATES = ['2027-02-01', '2028-02-01'];

/** Leaves a balance of 0 after the first income, so the tight alert holds from the start. */
const STARTING_CASH = -3000_00;

/** Precedes the earliest possible lead date. */
const getPaymentDate = (key) => addDays(getQuarterDueDate(key), -31);

const addIncome = (phone, date) =>
  phone.commit(saveTransaction, {
    id: `income-${date}`,
    kind: 'income',
    amount: 4000_00,
    date,
    tag: 'business',
    billId: null,
  });

const payQuarter = (phone, key, date, id = `payment-${getQuarterId(key)}`) =>
  phone.commit(saveTaxPayment, {
    id,
    ...key,
    date,
    federalAmount: 1_00,
    stateAmount: 0,
  });

const ACTIONS = {
  resume: (phone) => phone.resumeApp(),
  restart: (phone) => phone.restartApp(),
  addIncome: (phone, { date }) => addIncome(phone, date),
  setLeadDays: (phone, { reminderLeadDays }) =>
    phone.commit(updateSettings, { reminderLeadDays }),
  setHour: (phone, { reminderHour }) =>
    phone.commit(updateSettings, { reminderHour }),
  setBalance: (phone, { statedCash }) =>
    phone.commit(recordBalanceCheck, { statedCash, areSavingsElsewhere: true }),
  payAndUndo: async (phone, { date }) => {
    await payQuarter(phone, getUpcomingQuarter(date), date, 'mistake');
    await phone.commit(deleteTaxPayment, 'mistake');
  },
  revokeAndGrant: async (phone) => {
    for (const permission of ['denied', 'granted']) {
      phone.notifier.setState({ permission });
      await phone.resumeApp();
    }
  },
};

const sessionArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  time: fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:30`),
  reminderLeadDays: fc.integer({ min: 1, max: 30 }),
  reminderHour: fc.nat(23),
  statedCash: fc.nat(300_00),
});

/** Simulates every day of `DATES`. The app is opened on about `openPercent` of them. */
async function simulateTwoYears({ seed, openPercent, paidKeys }) {
  const days = fc.sample(fc.noBias(fc.tuple(fc.nat(99), sessionArbitrary)), {
    seed,
    numRuns: DATES.length,
  });
  const phone = await SimulatedPhone.install(
    `${DATES[0]}T00:00`,
    STARTING_CASH,
  );

  for (const [index, date] of DATES.entries()) {
    const [percentile, session] = days[index];
    phone.advanceTo(`${date}T${session.time}`);
    const keyToPay = paidKeys.find((key) => getPaymentDate(key) === date);
    const hasIncome = INCOME_DATES.includes(date);
    if (percentile >= openPercent && !keyToPay && !hasIncome) continue;

    await phone.resumeApp();
    if (hasIncome) await addIncome(phone, date);
    if (keyToPay) await payQuarter(phone, keyToPay, date);
    await ACTIONS[session.action](phone, { ...session, date });
  }
  return phone.notifier
    .getState()
    .delivered.map(({ id, fireAt }) => ({ id, date: toCalendarDate(fireAt) }));
}

describe.each([
  { seed: 1, openPercent: 0, paidIds: [] },
  { seed: 2, openPercent: 5, paidIds: ['2027-2', '2028-4'] },
  { seed: 3, openPercent: 25, paidIds: ['2027-1', '2027-4', '2028-3'] },
])(
  'over two years with the app opened on $openPercent% of days',
  ({ paidIds, ...options }) => {
    const [paidKeys, unpaidKeys] = partition(QUARTER_KEYS, (key) =>
      paidIds.includes(getQuarterId(key)),
    );
    let deliveries;
    beforeAll(async () => {
      deliveries = await simulateTwoYears({ ...options, paidKeys });
    });

    const listDeliveries = (pattern) =>
      deliveries.filter(({ id }) => pattern.test(id));
    const listDeliveryDates = (pattern) =>
      listDeliveries(pattern).map(({ date }) => date);

    test('each unpaid quarter gets each reminder exactly once, and a paid one none', () => {
      expect(listDeliveries(/^quarter/).map(({ id }) => id)).toEqual(
        unpaidKeys.flatMap((key) =>
          ['lead', 'due', 'overdue'].map((kind) => getReminderId(key, kind)),
        ),
      );
    });

    test('each due reminder arrives on its due date', () => {
      expect(listDeliveryDates(/:due$/)).toEqual(
        unpaidKeys.map(getQuarterDueDate),
      );
    });

    test('each overdue reminder arrives on the day after its legal deadline', () => {
      expect(listDeliveryDates(/:overdue$/)).toEqual(
        unpaidKeys.map(({ taxYear, quarter }) =>
          addDays(legalDeadline(taxYear, quarter), 1),
        ),
      );
    });

    test('tight alerts arrive, at most one a day', () => {
      const dates = listDeliveryDates(/^tight/);

      expect(dates).not.toHaveLength(0);
      expect(dates).toEqual(uniq(dates));
    });
  },
);
