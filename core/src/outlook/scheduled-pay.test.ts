import {
  createBuilder,
  getDateIn,
} from '../../../test/support/outlook-ledgers';
import { recordBalanceCheck } from '../balance';
import { createPaySchedule } from '../periods';
import { completeOnboarding } from '../settings';
import {
  findScheduledPay,
  listOutstandingPay,
  listUnloggedPay,
} from './scheduled-pay';

/** Pay dates have passed on days 1 and 8 after the balance check. */
function createAfterTwoPayDates() {
  const builder = createBuilder(0, {
    payMode: 'schedule',
    paySchedule: createPaySchedule('weekly', getDateIn(1)),
    usualPay: { amount: 900_00, tag: 'business' },
  });
  builder.today = getDateIn(10);
  return builder;
}

const listUnloggedDates = ({ ledger, today }) =>
  listUnloggedPay(ledger, today).map(({ date }) => date);

test('lists each pay date since the balance check that has no income', () => {
  expect(listUnloggedDates(createAfterTwoPayDates())).toEqual([
    getDateIn(1),
    getDateIn(8),
  ]);
});

test('pay that arrived a day early counts as logged', () => {
  const builder = createAfterTwoPayDates();
  builder.addIncome(900_00, { date: getDateIn(0) });

  expect(listUnloggedDates(builder)).toEqual([getDateIn(8)]);
});

test('the current pay is on the last pay date, and the next on the one after', () => {
  const { ledger, today } = createAfterTwoPayDates();

  expect(findScheduledPay(ledger, today)).toMatchObject({
    current: { date: getDateIn(8), amount: 900_00 },
    next: { date: getDateIn(15), amount: 900_00 },
  });
});

test('a later balance check already includes the pay', () => {
  const builder = createAfterTwoPayDates();
  builder.commit(recordBalanceCheck, { statedCash: 1800_00 });

  expect(listUnloggedDates(builder)).toEqual([]);
});

test.each([
  ['today', 0, [getDateIn(0), getDateIn(7)]],
  ['in a week', 7, [getDateIn(7)]],
])(
  'after onboarding with the next pay %s, no earlier pay is added to the stated cash',
  (_, dayCount, expectedDates) => {
    const builder = createBuilder(0);
    builder.commit(completeOnboarding, {
      startingCash: 900_00,
      settings: {
        payMode: 'schedule',
        paySchedule: createPaySchedule('weekly', getDateIn(dayCount)),
        usualPay: { amount: 900_00, tag: 'business' },
      },
    });
    const { ledger, today } = builder;
    const outstandingPay = listOutstandingPay(ledger, {
      start: today,
      end: getDateIn(7),
    });

    expect(outstandingPay.map(({ date }) => date)).toEqual(expectedDates);
  },
);
