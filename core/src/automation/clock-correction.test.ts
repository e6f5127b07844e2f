import {
  createManualBuilder,
  createWeeklyBuilder,
  getBalanceToday,
  getSaved,
  openAppOn,
} from '../../../test/support/goal-ledgers';
import { recordBalanceCheck } from '../balance';
import { deleteBill } from '../bills';
import { dismissCloseNotice, findCloseNotice, undoCloses } from '../goals';
import { importPaidInvoices } from '../invoices';
import { isBalanceCheckStale } from '../outlook';

const WRONG_FUTURE_DATE = '2030-06-20';
const WRONG_PAST_DATE = '2020-01-01';
const RENT = { id: 'rent', isAutopay: true };

/** On Mar 1: 1,000 of income, 300 of rent on autopay from Mar 5, and a goal at 50%. */
function populateLedger(builder) {
  builder.addGoal(10_000_00, { id: 'goal' });
  builder.addBill(300_00, '2027-03-05', RENT);
  builder.addIncome(1000_00);
  return builder;
}

const listPaymentDates = ({ ledger }) =>
  ledger.transactions
    .filter(({ billLink }) => billLink)
    .map(({ date }) => date);

/** Logs more income on Mar 3, 8 and 15, and opens the app on Mar 16. */
function useAppThroughMarch16(builder) {
  for (const date of ['2027-03-03', '2027-03-08', '2027-03-15']) {
    openAppOn(builder, date);
    builder.addIncome(400_00);
  }
  openAppOn(builder, '2027-03-16');
}

describe.each([
  ['Schedule', createWeeklyBuilder],
  ['Manual', createManualBuilder],
])('in %s mode, after a clock that was years ahead', (_, createBuilder) => {
  let builder;

  beforeEach(() => {
    builder = populateLedger(createBuilder());
    openAppOn(builder, WRONG_FUTURE_DATE);
  });

  test('the autopay payments that are not yet due are gone', () => {
    openAppOn(builder, '2027-04-20');

    expect(listPaymentDates(builder)).toEqual(['2027-03-05', '2027-04-05']);
  });

  test('later figures equal those of a clock that was always right', () => {
    const reference = populateLedger(createBuilder());
    const getFigures = (device) => ({
      saved: getSaved(device, 'goal'),
      balance: getBalanceToday(device),
      paymentDates: listPaymentDates(device),
    });

    useAppThroughMarch16(builder);
    useAppThroughMarch16(reference);

    expect(getFigures(builder)).toEqual(getFigures(reference));
  });

  test('an entry made under the wrong date is kept', () => {
    builder.addExpense(25_00, { id: 'lunch' });

    openAppOn(builder, '2027-03-02');

    expect(builder.ledger.transactions).toMatchObject([
      { amount: 1000_00 },
      { id: 'lunch' },
    ]);
  });

  test('a balance check includes an entry whose date was corrected before it', () => {
    builder.addExpense(25_00, { id: 'lunch' });
    openAppOn(builder, '2027-03-02');
    builder.addExpense(25_00, { id: 'lunch' });

    builder.commit(recordBalanceCheck, { statedCash: 975_00 });

    expect(getBalanceToday(builder)).toBe(975_00);
  });

  test('a balance check includes the autopay of a bill edited under the wrong date', () => {
    builder.addBill(300_00, '2030-07-05', RENT);
    openAppOn(builder, '2027-03-02');
    openAppOn(builder, '2027-03-05');

    builder.commit(recordBalanceCheck, { statedCash: 700_00 });

    expect(getBalanceToday(builder)).toBe(700_00);
  });

  test('a balance check made under the wrong date is stale', () => {
    builder.commit(recordBalanceCheck, { statedCash: 1000_00 });

    expect(isBalanceCheckStale(builder.ledger, '2027-03-02')).toBe(true);
  });
});

describe('after an income under a wrong date closed a period of years', () => {
  let builder;

  beforeEach(() => {
    builder = createManualBuilder();
    builder.addGoal(10_000_00, { id: 'goal' });
    builder.addIncome(1000_00);
    builder.today = WRONG_FUTURE_DATE;
    builder.addIncome(10_00);
    openAppOn(builder, WRONG_FUTURE_DATE);
  });

  test('its allocation returns to the balance', () => {
    openAppOn(builder, '2027-03-02');

    expect(getSaved(builder, 'goal')).toBe(0);
  });

  test('dismissing its notice hides no later one', () => {
    builder.commit(
      dismissCloseNotice,
      findCloseNotice(builder.ledger, builder.today),
    );

    useAppThroughMarch16(builder);

    expect(findCloseNotice(builder.ledger, builder.today)).not.toBeNull();
  });

  test('undoing it blocks no later close', () => {
    builder.commit(undoCloses, findCloseNotice(builder.ledger, builder.today));

    useAppThroughMarch16(builder);

    expect(getSaved(builder, 'goal')).toBe(400_00);
  });
});

describe('a date that moves back', () => {
  let builder;

  beforeEach(() => {
    builder = populateLedger(createWeeklyBuilder());
    useAppThroughMarch16(builder);
    openAppOn(builder, '2029-03-05');
  });

  test.each([
    ['to before the first use', WRONG_PAST_DATE],
    ['by years', '2027-03-02'],
    ['by a day, as on a flight west', '2029-03-04'],
  ])('%s and then returns writes nothing', (_, earlierDate) => {
    const records = new Map(builder.records);

    openAppOn(builder, earlierDate);
    openAppOn(builder, '2029-03-05');

    expect(builder.records).toEqual(records);
  });

  test('to after the last edit and then returns keeps every payment', () => {
    const paymentDates = listPaymentDates(builder);

    openAppOn(builder, '2028-01-01');
    openAppOn(builder, '2029-03-05');

    expect(listPaymentDates(builder)).toEqual(paymentDates);
  });

  test('keeps the payments of a deleted bill', () => {
    const paymentDates = listPaymentDates(builder);
    builder.commit(deleteBill, 'rent');

    openAppOn(builder, '2028-01-01');

    expect(listPaymentDates(builder)).toEqual(paymentDates);
  });

  test('keeps the payments of a bill that is deleted meanwhile', () => {
    const paymentDates = listPaymentDates(builder);
    openAppOn(builder, WRONG_PAST_DATE);
    builder.commit(deleteBill, 'rent');

    openAppOn(builder, '2029-03-05');

    expect(listPaymentDates(builder)).toEqual(paymentDates);
  });

  test('keeps an autopay payment that the user edited', () => {
    const { id } = builder.ledger.transactions.at(-1);
    builder.addExpense(320_00, { id });

    openAppOn(builder, '2028-01-01');

    expect(builder.ledger.transactions.at(-1).amount).toBe(320_00);
  });

  test('does not keep an invoice that arrives meanwhile out of the balance', () => {
    const balance = getBalanceToday(builder);
    openAppOn(builder, WRONG_PAST_DATE);
    builder.commit(importPaidInvoices, [
      { externalInvoiceId: 'inv_1', amount: 500_00, paidOn: '2029-03-05' },
    ]);

    openAppOn(builder, '2029-03-05');

    expect(getBalanceToday(builder)).toBe(balance + 500_00);
  });
});
