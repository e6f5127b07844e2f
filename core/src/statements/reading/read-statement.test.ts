import { createBankCsv } from '../../../../test/support/statements';
import { readStatement } from './read-statement';
import { MAX_STATEMENT_BYTES, MAX_STATEMENT_ROWS } from './statement';

const listAmounts = (text, options) =>
  readStatement(text, options).rows.map(({ amount }) => amount);
const listDates = (text, options) =>
  readStatement(text, options).rows.map(({ date }) => date);

describe('dates', () => {
  test.each([
    '2027-01-01T00:00:00Z',
    '2027-01-01 00:00:00 +1300',
    '20270101000000.000[0:GMT]',
    '1/1/2027 12:00 AM',
    '"Friday, January 1st, 2027"',
    '46388',
  ])('reads %s as January 1 in every time zone', (date) => {
    expect(listDates(createBankCsv(`${date},Rent,-1.00`))).toEqual([
      '2027-01-01',
    ]);
  });

  const ambiguousText = createBankCsv('03/04/2026,Rent,-1.00');

  test('asks when both orders of day and month fit', () => {
    expect(readStatement(ambiguousText).questions).toEqual(['dateOrder']);
  });

  test('applies the answer', () => {
    expect(listDates(ambiguousText, { dateOrder: 'dayFirst' })).toEqual([
      '2026-04-03',
    ]);
  });

  test('lets one unambiguous date settle the file', () => {
    const text = `${ambiguousText}\n25/04/2026,Rent,-1.00`;
    expect(listDates(text)).toEqual(['2026-04-03', '2026-04-25']);
  });
});

describe('signs', () => {
  const unsignedText = createBankCsv(
    '2026-11-02,Cafe,4.50',
    '2026-11-03,Books,18.00',
  );

  test('asks when nothing shows what a positive amount is', () => {
    expect(readStatement(unsignedText).questions).toEqual([
      'positiveDirection',
    ]);
  });

  test('applies the answer', () => {
    expect(listAmounts(unsignedText, { positiveDirection: 'out' })).toEqual([
      -4_50, -18_00,
    ]);
  });

  test('infers positive purchases from a negative card payment', () => {
    const text = `${unsignedText}\n2026-11-09,PAYMENT - THANK YOU,-22.50`;
    expect(listAmounts(text)).toEqual([-4_50, -18_00, 22_50]);
  });

  test('reads unmarked amounts as debits where credits are marked CR', () => {
    const text = `${unsignedText}\n2026-11-09,Books,18.00 CR`;
    expect(listAmounts(text)).toEqual([-4_50, -18_00, 18_00]);
  });

  test('reads a negative debit among positive ones as money in', () => {
    const text =
      'Date,Payee,Debit,Credit\n2026-11-02,A,5.00,\n2026-11-03,B,6.00,\n2026-11-04,B,-6.00,';
    expect(listAmounts(text)).toEqual([-5_00, -6_00, 6_00]);
  });
});

describe('amounts', () => {
  test('reads 1.200 as thousands in a file with decimal commas', () => {
    const text = 'Date;Payee;Amount\n2026-11-02;A;-1.200\n2026-11-03;B;-4,50';
    expect(listAmounts(text)).toEqual([-1200_00, -4_50]);
  });

  test('reports 1.200 where nothing shows the decimal mark', () => {
    expect(
      readStatement(createBankCsv('2026-11-02,A,-1.200')).problems,
    ).toHaveLength(1);
  });

  test.each([
    'Date,Payee,Amount\n2026-11-02,A,-€4.50',
    'Date,Payee,Amount (EUR)\n2026-11-02,A,-4.50',
    'Date,Payee,Amount,Currency\n2026-11-02,A,-4.50,eur',
  ])('finds the currency in %j', (text) => {
    expect(readStatement(text).rows).toMatchObject([
      { amount: -4_50, currency: 'EUR' },
    ]);
  });
});

describe('columns', () => {
  const unknownText = 'When,Left,Who,How much\n2026-11-02,900.00,Cafe,-4.50';

  test('asks about a header that it does not know', () => {
    expect(readStatement(unknownText).questions).toContain('columns');
  });

  test('uses columns assigned by hand', () => {
    const columns = { date: 0, description: 2, amount: 3 };
    expect(readStatement(unknownText, { columns })).toMatchObject({
      rows: [{ amount: -4_50, description: 'Cafe' }],
      questions: [],
    });
  });

  test('reads quoted cells that follow a space', () => {
    const text =
      'Date, Payee, Debit, Credit\n2026-11-02, "Lee, Ruiz", "", "1,200.00"';
    expect(readStatement(text).rows).toMatchObject([
      { description: 'Lee, Ruiz', amount: 1200_00 },
    ]);
  });

  test('tells the amount from a running balance with no header', () => {
    const text = '2026-11-02,Cafe,-4.50,95.50\n2026-11-03,Books,-18.00,77.50';
    expect(readStatement(text)).toMatchObject({
      rows: [{ amount: -4_50 }, { amount: -18_00 }],
      questions: [],
    });
  });
});

describe('problems', () => {
  test.each([
    ['2026-02-30,Cafe,-4.50', '“2026-02-30” is not a date'],
    [',Cafe,-4.50', 'The date is missing'],
    ['2026-11-02,Cafe,#REF!', '“#REF!” is not a clear amount'],
    ['2026-11-02,Cafe,', 'The amount is missing'],
    ['2026-11-02,Cafe,-1000000000.00', 'The amount is over 999,999,999.99'],
    [
      '2026-11-02,Cafe,-1,200.00',
      'The row has more values than the file has columns',
    ],
    ['2026-11-02,"Cafe,-4.50', 'The amount is missing'],
  ])('reports %s and reads the rows around it', (line, message) => {
    const text = createBankCsv(
      '2026-11-01,A,-1.00',
      line,
      '2026-11-03,"B, C",-2.00',
    );
    expect(readStatement(text)).toMatchObject({
      rows: [{ amount: -1_00 }, { amount: -2_00 }],
      problems: [{ line: 3, message }],
    });
  });

  test('counts blank lines and quoted line breaks in line numbers', () => {
    const text = createBankCsv('2026-11-01,"A\nB",-1.00', '', '2026-11-02,C,x');
    expect(readStatement(text).problems).toMatchObject([{ line: 5 }]);
  });
});

describe('refusals', () => {
  const createRows = (count) =>
    createBankCsv('2026-11-02,A,-1.00\n'.repeat(count));

  test.each([
    ['empty', ' \n'],
    ['notStatement', '%PDF-1.7\n1 0 obj, stream'],
    ['notStatement', 'name,email\nAna,ana@example.com'],
    ['tooLarge', 'x'.repeat(MAX_STATEMENT_BYTES + 1)],
    ['tooManyRows', createRows(MAX_STATEMENT_ROWS + 1)],
  ])('refuses a file as %s', (refusal, text) => {
    expect(readStatement(text)).toMatchObject({
      refusal,
      rows: [],
      problems: [{ line: 1 }],
    });
  });

  test('reads a file at the row limit', () => {
    const { rows } = readStatement(createRows(MAX_STATEMENT_ROWS));
    expect(rows.length).toBe(MAX_STATEMENT_ROWS);
    expect(rows.at(-1).line).toBe(MAX_STATEMENT_ROWS + 1);
  });
});

test.each(['eur', 'EUR.', '€'])(
  'reads %s in a currency column as EUR',
  (currency) => {
    const { rows } = readStatement(
      `Date,Description,Amount,Currency\n2026-11-02,Deli,-18.00,${currency}`,
    );
    expect(rows[0].currency).toBe('EUR');
  },
);
