import fc from 'fast-check';

import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { createDateArbitrary } from '../../../test/support/arbitraries';
import {
  addTaxPayment,
  createEarnerBuilder,
  createPaymentInput,
  getSummary,
  Q1,
  Q2,
} from '../../../test/support/quarter-ledgers';
import { getBalance, recordBalanceCheck } from '../balance';
import {
  deleteTaxPayment,
  getDefaultPaymentDate,
  previewTaxPayment,
  setQuarterWaived,
  taxPaymentInputSchema,
} from './quarter-rules';

const getCurrentBalance = ({ ledger, today }) => getBalance(ledger, today);

const parseAmounts = (federalAmount, stateAmount) =>
  taxPaymentInputSchema.safeParse({
    id: 'payment',
    ...Q1,
    date: '2027-04-10',
    federalAmount,
    stateAmount,
  });

let builder;
beforeEach(() => {
  builder = createEarnerBuilder('2027-04-10');
});

test('a payment draws on the reserve and leaves the balance unchanged', () => {
  addTaxPayment(builder, Q1, 700_00, { stateAmount: 200_00 });

  expect(getCurrentBalance(builder)).toMatchObject({
    reserveHeld: 100_00,
    balance: 3000_00,
  });
});

test('further payments add up', () => {
  addTaxPayment(builder, Q1, 700_00);
  addTaxPayment(builder, Q1, 200_00);

  expect(getSummary(builder, Q1).paid).toBe(900_00);
});

test('saving a payment under its id edits it', () => {
  const id = addTaxPayment(builder, Q1, 700_00);
  addTaxPayment(builder, Q1, 200_00, { id });

  expect(getSummary(builder, Q1).paid).toBe(200_00);
});

test('editing a payment that a balance check includes does not subtract it again', () => {
  const id = addTaxPayment(builder, Q1, 700_00);
  builder.commit(recordBalanceCheck, { statedCash: 5000_00 });
  addTaxPayment(builder, Q1, 750_00, { id });

  expect(getCurrentBalance(builder).cash).toBe(5000_00);
});

test('deleting the only payment makes the quarter due again', () => {
  builder.commit(deleteTaxPayment, addTaxPayment(builder, Q1, 700_00));

  expect(getSummary(builder, Q1).status).toBe('dueSoon');
});

test('the reserve of a waived quarter joins the next one', () => {
  builder.commit(setQuarterWaived, { key: Q1, isWaived: true });

  expect(getSummary(builder, Q2).amountDue).toBe(1000_00);
});

test('a waiver can be withdrawn', () => {
  builder.commit(setQuarterWaived, { key: Q1, isWaived: true });
  builder.commit(setQuarterWaived, { key: Q1, isWaived: false });

  expect(getSummary(builder, Q1).status).toBe('dueSoon');
});

test('the preview equals the effect of saving, for any amount and date', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 3000_00 }),
      createDateArbitrary('2027-01-01', '2027-04-10'),
      (amount, date) => {
        const payer = createEarnerBuilder('2027-03-01');
        payer.commit(recordBalanceCheck, { statedCash: 5000_00 });
        payer.today = '2027-04-10';
        const input = createPaymentInput(payer, Q1, amount, { date });
        const preview = previewTaxPayment(
          payer.ledger,
          input,
          Date.parse('2027-04-10T12:00'),
        );
        const before = getCurrentBalance(payer);
        addTaxPayment(payer, Q1, amount, { date });
        const after = getCurrentBalance(payer);

        expect(preview).toEqual({
          fromReserve: before.reserveHeld - after.reserveHeld,
          balanceChange: after.balance - before.balance,
        });
      },
    ),
  );
});

test('a payment for an overdue quarter is dated today by default', () => {
  builder.today = '2027-05-01';

  expect(getDefaultPaymentDate(getSummary(builder, Q1), builder.today)).toBe(
    '2027-05-01',
  );
});

test('a payment from before the first use is dated on its due date by default', () => {
  const summary = getSummary(new LedgerBuilder('2027-08-01'), Q1);

  expect(getDefaultPaymentDate(summary, '2027-08-01')).toBe('2027-04-15');
});

test('a state amount alone is a valid payment', () => {
  expect(parseAmounts('', '250').data).toMatchObject({
    federalAmount: 0,
    stateAmount: 250_00,
  });
});

test.each(['', '0', '-5'])('a payment of "%s" is rejected', (text) => {
  expect(parseAmounts(text, '').error.issues[0]).toMatchObject({
    path: ['federalAmount'],
    message: 'Enter an amount above 0',
  });
});

test('a payment to the state alone leaves the quarter due', () => {
  addTaxPayment(builder, Q1, 0, { stateAmount: 200_00 });

  expect(getSummary(builder, Q1)).toMatchObject({
    status: 'dueSoon',
    amountDue: 800_00,
  });
});
