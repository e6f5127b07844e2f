import fc from 'fast-check';

import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import {
  amountArbitrary,
  createDateArbitrary,
} from '../../../test/support/arbitraries';
import { createPaySchedule } from '../periods';
import { recurrenceSchema } from './bill';
import { deleteBill, getUpcomingTerms } from './bill-rules';
import { markOccurrencePaid, overrideOccurrence } from './occurrence-rules';
import { listOccurrences, listUnpaidOccurrences } from './occurrences';

const MONTHLY_PAY = {
  payMode: 'schedule',
  paySchedule: createPaySchedule('monthly', '2027-01-01'),
};

/** Today is Feb 10, in the period Feb 1 to Feb 28. */
function createLedgerWithRent(firstDue = '2027-01-05', overrides = {}) {
  const builder = new LedgerBuilder('2027-02-10', MONTHLY_PAY);
  builder.addBill(800_00, firstDue, { id: 'rent', ...overrides });
  return builder;
}

function listDue(builder, end = '2027-03-31') {
  return listOccurrences(builder.ledger, { start: '2026-01-01', end }).map(
    ({ dueDate, amount }) => [dueDate, amount],
  );
}

test('a new amount applies from the current period on', () => {
  const builder = createLedgerWithRent();
  builder.addBill(900_00, '2027-02-05', { id: 'rent' });

  expect(listDue(builder)).toEqual([
    ['2027-01-05', 800_00],
    ['2027-02-05', 900_00],
    ['2027-03-05', 900_00],
  ]);
});

test('pausing keeps what was due in earlier periods', () => {
  const builder = createLedgerWithRent();
  builder.addBill(800_00, '2027-02-05', { id: 'rent', isActive: false });

  expect(listDue(builder)).toEqual([['2027-01-05', 800_00]]);
});

test('resuming does not bring back the paused periods', () => {
  const builder = createLedgerWithRent();
  builder.addBill(800_00, '2027-02-05', { id: 'rent', isActive: false });
  builder.today = '2027-03-02';
  builder.addBill(800_00, '2027-03-05', { id: 'rent' });

  expect(listDue(builder)).toEqual([
    ['2027-01-05', 800_00],
    ['2027-03-05', 800_00],
  ]);
});

test('resuming skips the dates that passed during the pause, and keeps an earlier overdue one', () => {
  const weeklyRent = { id: 'rent', recurrence: 'weekly' };
  const builder = createLedgerWithRent('2027-02-05', weeklyRent);
  builder.addBill(800_00, '2027-02-05', { ...weeklyRent, isActive: false });
  builder.today = '2027-02-20';
  builder.addBill(800_00, '2027-02-05', weeklyRent);

  expect(listUnpaidOccurrences(builder.ledger, '2027-02-28')).toMatchObject([
    { dueDate: '2027-02-05' },
    { dueDate: '2027-02-26' },
  ]);
});

test('resuming an autopay bill does not bring back a date that passed in this period', () => {
  const builder = createLedgerWithRent('2027-03-05');
  const autopayRent = { id: 'rent', isAutopay: true };
  builder.addBill(800_00, '2027-03-05', { ...autopayRent, isActive: false });
  builder.today = '2027-03-09';
  builder.addBill(800_00, '2027-04-05', autopayRent);

  expect(listDue(builder, '2027-04-30')).toEqual([['2027-04-05', 800_00]]);
});

test('a new due day does not make a paid month due again', () => {
  const builder = createLedgerWithRent('2027-02-05');
  builder.commit(markOccurrencePaid, { billId: 'rent', cycle: 0 });
  builder.addBill(800_00, '2027-03-20', { id: 'rent' });

  expect(listDue(builder)).toEqual([
    ['2027-02-05', 800_00],
    ['2027-03-20', 800_00],
  ]);
});

test('a bill due on the 31st keeps that day when it is opened for editing in February', () => {
  const { ledger, today } = createLedgerWithRent('2027-01-31');

  expect(getUpcomingTerms(ledger, ledger.bills[0], today)).toMatchObject({
    firstDue: '2027-02-28',
    dueDay: 31,
  });
});

test('a skipped month does not become a skipped week', () => {
  const builder = createLedgerWithRent();
  builder.commit(overrideOccurrence, {
    billId: 'rent',
    cycle: 2,
    changes: { isSkipped: true },
  });
  builder.addBill(200_00, '2027-02-05', { id: 'rent', recurrence: 'weekly' });

  expect(
    listOccurrences(builder.ledger, { start: '2027-02-12', end: '2027-02-12' }),
  ).toMatchObject([{ status: 'unpaid' }]);
});

test('an unpaid one-time bill from an earlier period can be corrected', () => {
  const builder = createLedgerWithRent('2027-01-05', { recurrence: 'once' });
  builder.addBill(750_00, '2027-02-20', { id: 'rent', recurrence: 'once' });

  expect(listDue(builder)).toEqual([['2027-02-20', 750_00]]);
});

test('a deleted bill still counts where it was paid', () => {
  const builder = createLedgerWithRent();
  builder.commit(markOccurrencePaid, { billId: 'rent', cycle: 0 });
  builder.commit(deleteBill, 'rent');

  expect(listDue(builder)).toEqual([['2027-01-05', 800_00]]);
});

test('no sequence of edits changes an earlier period', () => {
  const editArbitrary = fc.record({
    amount: amountArbitrary,
    nextDue: createDateArbitrary('2027-02-01', '2027-06-30'),
    recurrence: fc.constantFrom(...recurrenceSchema.options),
    isActive: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(editArbitrary), (edits) => {
      const builder = createLedgerWithRent('2026-10-31');
      const expected = listDue(builder, '2027-01-31');
      for (const edit of edits)
        builder.addBill(edit.amount, edit.nextDue, { id: 'rent', ...edit });

      expect(listDue(builder, '2027-01-31')).toEqual(expected);
    }),
  );
});
