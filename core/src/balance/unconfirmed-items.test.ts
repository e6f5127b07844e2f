import fc from 'fast-check';

import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { openAppOn } from '../../../test/support/goal-ledgers';
import { createPaySchedule } from '../periods';
import { getBalance } from './balance';
import { previewBalanceCheck, recordBalanceCheck } from './balance-rules';
import { listUnconfirmedItems } from './unconfirmed-items';

const listItems = ({ ledger, today }) => listUnconfirmedItems(ledger, today);
const listIds = (items) => items.map(({ id }) => id);
const getBreakdown = ({ ledger, today }) => getBalance(ledger, today);

/** On Apr 1 the usual pay, an invoice, an autopay bill and another bill are due. */
function createOnPayDay() {
  const builder = new LedgerBuilder('2027-03-20', {
    payMode: 'schedule',
    paySchedule: createPaySchedule('monthly', '2027-04-01'),
    usualPay: { amount: 4000_00, tag: 'business' },
  });
  builder.commit(recordBalanceCheck, { statedCash: 200_00 });
  builder.addIncome(600_00, { id: 'invoice', date: '2027-03-25' });
  builder.addBill(2000_00, '2027-03-31', { isAutopay: true });
  builder.addBill(90_00, '2027-03-30');
  openAppOn(builder, '2027-04-01');
  return builder;
}

test('usual pay reported as received holds its reserve and adds no cash', () => {
  const builder = createOnPayDay();
  builder.commit(recordBalanceCheck, {
    statedCash: 4200_00,
    receivedIncomeIds: ['usual-pay:2027-04-01'],
  });

  expect(getBreakdown(builder)).toMatchObject({
    cash: 4200_00,
    reserveHeld: 1000_00,
  });
});

test('expected income reported as received is dated today', () => {
  const builder = createOnPayDay();
  builder.commit(recordBalanceCheck, {
    statedCash: 800_00,
    receivedIncomeIds: ['invoice'],
  });

  expect(builder.records.get('invoice')).toMatchObject({
    date: '2027-04-01',
    isExpected: false,
  });
});

test('usual pay that is not reported as received stays unlogged', () => {
  const builder = createOnPayDay();
  builder.commit(recordBalanceCheck, { statedCash: 200_00 });

  expect(listItems(builder).unloggedPay).toMatchObject([
    { date: '2027-04-01' },
  ]);
});

test('usual pay that was logged and then retagged is not due again', () => {
  const builder = createOnPayDay();
  builder.addIncome(4000_00, { id: 'usual-pay:2027-04-01', tag: 'personal' });

  expect(listItems(builder).unloggedPay).toEqual([]);
});

test('an autopay payment reported as pending lowers the stated cash', () => {
  const builder = createOnPayDay();
  builder.commit(recordBalanceCheck, {
    statedCash: 2500_00,
    pendingOccurrenceIds: listIds(listItems(builder).autopaidOccurrences),
  });

  expect(getBreakdown(builder).cash).toBe(500_00);
});

test('an autopay payment over 3 days old is taken as debited', () => {
  const builder = createOnPayDay();
  builder.today = '2027-04-04';

  expect(listItems(builder).autopaidOccurrences).toEqual([]);
});

test('the preview equals the recorded balance for any answers', () => {
  const items = listItems(createOnPayDay());
  const inputArbitrary = fc.record({
    statedCash: fc.integer({ min: -1000_00, max: 9000_00 }),
    areSavingsElsewhere: fc.boolean(),
    receivedIncomeIds: fc.subarray(
      listIds([...items.dueIncomes, ...items.unloggedPay]),
    ),
    paidOccurrenceIds: fc.subarray(listIds(items.dueOccurrences)),
    pendingOccurrenceIds: fc.subarray(listIds(items.autopaidOccurrences)),
  });
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const builder = createOnPayDay();
      const preview = previewBalanceCheck(builder.ledger, input, builder.today);
      builder.commit(recordBalanceCheck, input);

      expect(getBreakdown(builder)).toEqual(preview);
    }),
  );
});
