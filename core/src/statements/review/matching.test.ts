import { LedgerBuilder } from '../../../../dev/samples/ledger-builder';
import {
  createBankCsv,
  createOfx,
  importText,
  listAmounts,
  reviewText,
} from '../../../../test/support/statements';
import {
  findOccurrence,
  markOccurrencePaid,
  payAutopayBills,
} from '../../bills';

let builder;
beforeEach(() => {
  builder = new LedgerBuilder('2026-11-20');
});

const importLines = (...lines) => importText(builder, createBankCsv(...lines));

describe('hand entries', () => {
  beforeEach(() => {
    builder.addExpense(18_00, { date: '2026-11-02', note: 'Deli lunch' });
  });

  test('a row of the same amount a few days later is the same thing', () => {
    importLines('2026-11-04,SQ *CORNER 114,-18.00');
    expect(listAmounts(builder)).toEqual([-18_00]);
  });

  test('the user can say that it is separate', () => {
    importText(
      builder,
      createBankCsv('2026-11-04,Books,-18.00'),
      ({ matches }) => ({
        separateIds: new Set(matches.keys()),
      }),
    );
    expect(listAmounts(builder)).toEqual([-18_00, -18_00]);
  });

  test('one entry matches one row, across files too', () => {
    importLines('2026-11-02,Deli,-18.00');
    importLines('2026-11-03,Deli,-18.00');
    expect(listAmounts(builder)).toEqual([-18_00, -18_00]);
  });

  test('a matched row is recognized in another format', () => {
    importLines('2026-11-02,Deli,-18.00');
    importText(builder, createOfx(['a,20261102,DELI,-18.00']));
    expect(listAmounts(builder)).toEqual([-18_00]);
  });

  test('a similar name outranks a nearer date', () => {
    importLines('2026-11-02,Books,-18.00', '2026-11-05,CORNER DELI,-18.00');
    const notes = builder.ledger.transactions.map(({ note }) => note);
    expect(notes).toEqual(['Deli lunch', 'Books']);
  });

  test('money in does not match money out', () => {
    importLines('2026-11-02,Client,18.00');
    expect(listAmounts(builder)).toEqual([-18_00, 18_00]);
  });
});

test('a deposit marks a late expected income received on its date', () => {
  builder.addIncome(900_00, { date: '2026-11-01', isExpected: true });
  importLines('2026-11-18,HARBOR STUDIO,900.00');
  expect(builder.ledger.transactions).toMatchObject([
    { date: '2026-11-18', isExpected: false },
  ]);
});

describe('bills', () => {
  const getOccurrence = (billId) =>
    findOccurrence(builder.ledger, { billId, cycle: 0 });

  test('a row settles an unpaid bill, under the category of the bill', () => {
    const billId = builder.addBill(1650_00, '2026-11-01', {
      categoryId: 'rentOrLease',
    });
    importLines('2026-11-03,OAK PROPERTY MGMT,-1650.00');
    expect(getOccurrence(billId)).toMatchObject({
      status: 'paid',
      payments: [
        { date: '2026-11-03', tag: 'business', categoryId: 'rentOrLease' },
      ],
    });
  });

  test('a row with the name of the bill settles it at a nearby amount', () => {
    const billId = builder.addBill(120_00, '2026-11-10', { name: 'Electric' });
    importLines('2026-11-12,CITY ELECTRIC,-131.40');
    expect(getOccurrence(billId)).toMatchObject({
      status: 'paid',
      amount: 131_40,
    });
  });

  test('a nearby amount under another name does not', () => {
    const billId = builder.addBill(120_00, '2026-11-10', { name: 'Electric' });
    importLines('2026-11-10,Groceries,-121.00');
    expect(getOccurrence(billId).status).toBe('unpaid');
  });

  test('the charge of last week does not settle a weekly bill due next week', () => {
    const billId = builder.addBill(30_00, '2026-11-24', {
      name: 'Gym',
      recurrence: 'weekly',
    });
    importLines('2026-11-17,GYM,-30.00');
    expect(getOccurrence(billId).status).toBe('unpaid');
  });

  test('a transfer of the same amount does not settle a bill', () => {
    const billId = builder.addBill(500_00, '2026-11-10');
    importLines('2026-11-10,Transfer to savings,-500.00');
    expect(getOccurrence(billId).status).toBe('unpaid');
  });

  test('a bill marked paid weeks after its charge counts once', () => {
    const billId = builder.addBill(1650_00, '2026-11-01');
    builder.commit(markOccurrencePaid, { billId, cycle: 0 });
    importLines('2026-11-02,OAK PROPERTY MGMT,-1650.00');
    expect(listAmounts(builder)).toEqual([-1650_00]);
  });

  test('a bill marked paid after its charge takes the date of the charge', () => {
    const billId = builder.addBill(1650_00, '2026-11-01');
    builder.commit(markOccurrencePaid, { billId, cycle: 0 });
    importLines('2026-11-02,OAK PROPERTY MGMT,-1650.00');
    expect(builder.ledger.transactions).toMatchObject([{ date: '2026-11-02' }]);
  });

  test('an autopaid bill takes the amount really charged', () => {
    builder.addBill(120_00, '2026-11-10', {
      name: 'Electric',
      isAutopay: true,
    });
    builder.commit(payAutopayBills, undefined);
    importLines('2026-11-12,CITY ELECTRIC,-131.40');
    expect(listAmounts(builder)).toEqual([-131_40]);
  });
});

describe('tax', () => {
  test.each([
    ['2026-01-14', 2025, 4],
    ['2026-04-15', 2026, 1],
    ['2026-06-20', 2026, 2],
    ['2026-09-01', 2026, 3],
    ['2025-12-30', 2025, 4],
  ])('a payment to the IRS on %s is for %i Q%i', (date, taxYear, quarter) => {
    importLines(`${date},IRS USATAXPYMT 2270,-3100.00`);
    expect(builder.ledger).toMatchObject({
      transactions: [],
      taxPayments: [{ taxYear, quarter, federalAmount: 3100_00 }],
    });
  });

  test('the federal and state rows both match one recorded payment', () => {
    const payment = {
      type: 'taxPayment',
      id: 'q3',
      taxYear: 2026,
      quarter: 3,
      date: '2026-09-15',
      postedAt: 1,
      federalAmount: 3100_00,
      stateAmount: 700_00,
    };
    builder.commit(() => ({ put: [payment] }), undefined);
    importLines(
      '2026-09-16,IRS USATAXPYMT,-3100.00',
      '2026-09-17,FRANCHISE TAX BO,-700.00',
    );
    expect(builder.ledger).toMatchObject({
      transactions: [],
      taxPayments: [payment],
    });
  });

  test('a refund from the IRS is not income', () => {
    importLines('2026-05-02,IRS TREAS 310 TAX REF,412.00');
    expect(listAmounts(builder)).toEqual([]);
  });
});

describe('another currency', () => {
  const text = createOfx(['a,20261102,DELI,-18.00'], { currency: 'CAD' });

  test('is left out by default', () => {
    expect(reviewText(builder, text)).toMatchObject({
      groups: [],
      foreignRows: [{ currency: 'CAD' }],
    });
  });

  test('is taken as written on request', () => {
    const { groups } = reviewText(builder, text, { includesForeignRows: true });
    expect(groups).toMatchObject([{ total: -18_00 }]);
  });
});
