import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';
import Papa from 'papaparse';

import { createOfx, readFixture } from '../../../../test/support/statements';
import { addDays } from '../../dates';
import { readStatement } from './read-statement';

const rowsArbitrary = fc.array(
  fc.record({
    date: fc.nat(3000).map((dayCount) => addDays('2020-01-01', dayCount)),
    amount: fc
      .integer({ min: -9_999_999_99, max: 9_999_999_99 })
      .filter(Boolean),
    description: fc.constantFrom(
      'Café Zoë',
      'Lee, Ruiz; Partners',
      'Deli, "The Best"',
      '東京ストア',
      'Shop #12',
    ),
  }),
  { minLength: 1, maxLength: 20 },
);

const formatSize = (amount, locale = 'en-US') =>
  (Math.abs(amount) / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
const getSign = (amount) => (amount < 0 ? '-' : '');

const SIGNED_AMOUNT_WRITERS = [
  (amount) => (amount / 100).toFixed(2),
  (amount) => `${getSign(amount)}$${formatSize(amount)}`,
  (amount) => (amount < 0 ? `($${formatSize(amount)})` : formatSize(amount)),
  (amount) => `${formatSize(amount)}${getSign(amount)}`,
  (amount) => `${getSign(amount)}${formatSize(amount, 'de-DE')} €`,
  (amount) => `${amount < 0 ? '−' : '+'}${formatSize(amount, 'fr-FR')}`,
].map((formatAmount) => (amount) => ({ Amount: formatAmount(amount) }));

const UNSIGNED_AMOUNT_WRITERS = [
  (amount) => ({
    Amount: formatSize(amount),
    Type: amount < 0 ? 'Debit' : 'Credit',
  }),
  (amount) => ({
    Debit: amount < 0 ? formatSize(amount) : '',
    Credit: amount > 0 ? formatSize(amount) : '',
  }),
];

const formFields = {
  dateFormat: fc.constantFrom(
    'yyyy-MM-dd',
    'yyyy/MM/dd',
    'yyyyMMdd',
    'MM/dd/yyyy',
    'M/d/yy',
    'MM-dd-yyyy',
    'dd/MM/yyyy',
    'd.M.yyyy',
    'MMM d, yyyy',
    'dd-MMM-yy',
    'd MMMM yyyy',
  ),
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
  quotes: fc.boolean(),
  preamble: fc.constantFrom('', '\ufeff', 'Account activity\n\n'),
  isReversed: fc.boolean(),
  isUpperCase: fc.boolean(),
};

function expectRoundTrip(rows, form) {
  const records = rows.map(({ date, amount, description }) => {
    const cells = Object.entries({
      Date: format(parseISO(date), form.dateFormat),
      Description: description,
      ...form.writeAmount(amount),
    }).map(([name, value]) => [
      form.isUpperCase ? name.toUpperCase() : name,
      value,
    ]);
    return Object.fromEntries(form.isReversed ? cells.reverse() : cells);
  });
  const statement = readStatement(form.preamble + Papa.unparse(records, form), {
    dateOrder: form.dateFormat.startsWith('d') ? 'dayFirst' : 'monthFirst',
    positiveDirection: 'in',
  });
  expect(statement).toMatchObject({ rows, problems: [], questions: [] });
}

test('rows written in any form under a header read back the same', () => {
  const formArbitrary = fc.record({
    ...formFields,
    writeAmount: fc.constantFrom(
      ...SIGNED_AMOUNT_WRITERS,
      ...UNSIGNED_AMOUNT_WRITERS,
    ),
  });
  fc.assert(fc.property(rowsArbitrary, formArbitrary, expectRoundTrip), {
    numRuns: 150,
  });
});

test('signed rows written with no header read back the same', () => {
  const formArbitrary = fc.record({
    ...formFields,
    header: fc.constant(false),
    writeAmount: fc.constantFrom(...SIGNED_AMOUNT_WRITERS),
  });
  fc.assert(fc.property(rowsArbitrary, formArbitrary, expectRoundTrip), {
    numRuns: 150,
  });
});

test('rows written as OFX read back the same', () => {
  fc.assert(
    fc.property(rowsArbitrary, (generatedRows) => {
      const rows = generatedRows.map((row) => ({
        ...row,
        description: row.description.replace(',', ''),
      }));
      const lines = rows.map(({ date, description, amount }, index) =>
        [index, date.replaceAll('-', ''), description, amount / 100].join(),
      );
      expect(readStatement(createOfx(lines))).toMatchObject({
        rows,
        problems: [],
      });
    }),
  );
});

test('arbitrary text never throws', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'medium' }), (text) => {
      expect(() => readStatement(text)).not.toThrow();
    }),
  );
});

test('a statement with arbitrary text spliced in never throws', () => {
  const samples = [
    readFixture('venmo.csv'),
    readFixture('wells-fargo.csv'),
    createOfx(['1,20261104,A,-1.00']),
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...samples),
      fc.nat(400),
      fc.nat(20),
      fc.string(),
      (sample, index, deleteCount, insertion) => {
        const text =
          sample.slice(0, index) +
          insertion +
          sample.slice(index + deleteCount);
        expect(() => readStatement(text)).not.toThrow();
      },
    ),
    { numRuns: 200 },
  );
});

test('every line under the header is a row, a problem or listed as skipped', () => {
  const cellArbitrary = fc.constantFrom(
    '2026-11-02',
    '-4.50',
    'Cafe',
    '0',
    'Total',
    '13/13/13',
    '"x',
  );
  const lineArbitrary = fc
    .array(cellArbitrary, { minLength: 1, maxLength: 4 })
    .map((cells) => cells.join());
  fc.assert(
    fc.property(fc.array(lineArbitrary), (lines) => {
      const { rows, problems, skipped } = readStatement(
        ['Date,Payee,Amount', ...lines].join('\n'),
      );
      expect(rows.length + problems.length + skipped.length).toBe(lines.length);
    }),
  );
});
