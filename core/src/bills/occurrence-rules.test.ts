import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { getBalance } from '../balance';
import { deleteTransaction } from '../transactions';
import { summarizeBills } from './bill-summary';
import {
  markOccurrencePaid,
  markOccurrenceUnpaid,
  overrideOccurrence,
  payAutopayBills,
} from './occurrence-rules';
import {
  findOccurrence,
  listOccurrences,
  listUnpaidOccurrences,
} from './occurrences';

const SEPTEMBER_RENT = { billId: 'rent', cycle: 0 };

function createLedgerWithRent(today, overrides = {}) {
  const builder = new LedgerBuilder(today);
  builder.addBill(800_00, '2026-09-01', { id: 'rent', ...overrides });
  return builder;
}

test('every weekly occurrence exists after weeks without a launch', () => {
  const builder = new LedgerBuilder('2026-05-04');
  builder.addBill(20_00, '2026-05-07', { recurrence: 'weekly' });

  expect(
    listUnpaidOccurrences(builder.ledger, '2026-05-29').map(
      ({ dueDate }) => dueDate,
    ),
  ).toEqual(['2026-05-07', '2026-05-14', '2026-05-21', '2026-05-28']);
});

test('a moved occurrence is listed at its new date only', () => {
  const builder = createLedgerWithRent('2026-08-29');
  builder.commit(overrideOccurrence, {
    ...SEPTEMBER_RENT,
    changes: { dueDate: '2026-08-30' },
  });

  expect(
    listOccurrences(builder.ledger, { start: '2026-08-01', end: '2026-08-31' }),
  ).toHaveLength(1);
  expect(
    listOccurrences(builder.ledger, { start: '2026-09-01', end: '2026-09-30' }),
  ).toEqual([]);
});

describe('paying the Sep 1 rent on Aug 29', () => {
  let builder;
  beforeEach(() => {
    builder = createLedgerWithRent('2026-08-29');
    builder.commit(markOccurrencePaid, SEPTEMBER_RENT);
  });

  test('subtracts it once', () => {
    builder.commit(markOccurrencePaid, SEPTEMBER_RENT);

    expect(getBalance(builder.ledger, '2026-09-02').cash).toBe(-800_00);
  });

  test('makes Oct 1 the next due date', () => {
    expect(
      summarizeBills(builder.ledger, builder.today)[0].nextUnpaid.dueDate,
    ).toBe('2026-10-01');
  });

  test('is reversed by unmarking', () => {
    builder.commit(markOccurrenceUnpaid, SEPTEMBER_RENT);

    expect(builder.ledger.transactions).toEqual([]);
  });

  test('is replaced by a linked expense', () => {
    const id = builder.addExpense(790_00, { billId: 'rent' });

    expect(builder.ledger.transactions).toMatchObject([{ id }]);
  });
});

describe('a linked expense', () => {
  test('settles the nearest occurrence at the amount paid', () => {
    const builder = createLedgerWithRent('2026-09-25');
    builder.addExpense(790_00, { billId: 'rent' });

    expect(
      findOccurrence(builder.ledger, { billId: 'rent', cycle: 1 }),
    ).toMatchObject({ status: 'paid', amount: 790_00 });
  });

  test('is kept and unlinked by unmarking', () => {
    const builder = createLedgerWithRent('2026-09-01');
    builder.addExpense(790_00, { billId: 'rent' });
    builder.commit(markOccurrenceUnpaid, SEPTEMBER_RENT);

    expect(builder.ledger.transactions).toMatchObject([
      { amount: 790_00, billLink: null },
    ]);
  });
});

describe('autopay', () => {
  function runAutopay(builder, today) {
    builder.today = today;
    builder.commit(payAutopayBills);
    return builder.ledger.transactions.map(({ date }) => date);
  }

  test('pays each elapsed occurrence on its due date', () => {
    const builder = createLedgerWithRent('2026-08-29', { isAutopay: true });

    expect(runAutopay(builder, '2026-10-20')).toEqual([
      '2026-09-01',
      '2026-10-01',
    ]);
  });

  test('leaves a skipped occurrence unpaid', () => {
    const builder = createLedgerWithRent('2026-08-29', { isAutopay: true });
    builder.commit(overrideOccurrence, {
      ...SEPTEMBER_RENT,
      changes: { isSkipped: true },
    });

    expect(runAutopay(builder, '2026-09-02')).toEqual([]);
  });

  test('does not repeat a payment that the user unmarked', () => {
    const builder = createLedgerWithRent('2026-08-29', { isAutopay: true });
    runAutopay(builder, '2026-09-01');
    builder.commit(markOccurrenceUnpaid, SEPTEMBER_RENT);

    expect(runAutopay(builder, '2026-09-02')).toEqual([]);
  });

  test('still pays an occurrence that was marked and unmarked before it was due', () => {
    const builder = createLedgerWithRent('2026-08-29', { isAutopay: true });
    builder.commit(markOccurrencePaid, SEPTEMBER_RENT);
    builder.commit(markOccurrenceUnpaid, SEPTEMBER_RENT);

    expect(runAutopay(builder, '2026-09-02')).toEqual(['2026-09-01']);
  });

  test('does not replace a linked expense that the user deleted', () => {
    const builder = createLedgerWithRent('2026-09-03', { isAutopay: true });
    builder.commit(
      deleteTransaction,
      builder.addExpense(800_00, { billId: 'rent' }),
    );

    expect(runAutopay(builder, '2026-09-03')).toEqual([]);
  });
});
