import {
  addDays,
  CATEGORY_IDS,
  createSummaryReport,
  summarizeYearEnd,
} from '@ebbwise/core';
import { range } from 'es-toolkit/math';

import { LedgerBuilder } from '../../../../dev/samples/ledger-builder';
import { readPdfFonts } from '../../../../test/support/pdf-fonts';
import { readPdfPages } from '../../../../test/support/read-pdf';
import { addTaxPayment } from '../../../../test/support/quarter-ledgers';
import { renderReport } from './render-report';

let builder;
beforeEach(() => {
  builder = new LedgerBuilder('2026-12-31', { businessName: 'Tide Studio' });
});

async function renderPages() {
  const summary = summarizeYearEnd(builder.ledger, 2026, '2027-02-01');
  return readPdfPages(
    await renderReport(createSummaryReport(summary), readPdfFonts()),
  );
}

async function renderNote(note) {
  builder.addExpense(5_00, { categoryId: 'supplies', note });
  return (await renderPages())[1];
}

test('an empty year renders its zero totals', async () => {
  const [firstPage, secondPage] = await renderPages();
  expect(firstPage).toContain('Total expenses $0.00 $0.00');
  expect(secondPage).toContain('No business expenses were recorded.');
});

test('the first page holds every category, two mileage rates and weekly payments', async () => {
  for (const categoryId of CATEGORY_IDS)
    builder.addExpense(999_999_999_99, { categoryId });
  builder.addTrip(10_00, { date: '2026-02-01' });
  builder.addTrip(10_00, { date: '2026-08-01' });
  for (const week of range(52))
    addTaxPayment(
      builder,
      { taxYear: 2026, quarter: Math.floor(week / 13) + 1 },
      1000_00,
      { date: addDays('2026-01-01', week * 7) },
    );

  const [firstPage] = await renderPages();
  expect(firstPage).toContain('Total paid $52,000.00 $0.00');
});

describe('a category that spans several pages', () => {
  const notes = range(150).map((index) => `Item ${index}`);
  let pages;
  beforeAll(async () => {
    builder = new LedgerBuilder('2026-12-31', { businessName: 'Tide Studio' });
    for (const note of notes)
      builder.addExpense(1_00, { categoryId: 'supplies', note });
    pages = await renderPages();
  });

  test('prints each expense once, in order', () => {
    expect(
      pages
        .flat()
        .join('\n')
        .match(/Item \d+/g),
    ).toEqual(notes);
  });

  test('repeats its headers', () => {
    expect(pages[2].slice(0, 3)).toEqual([
      'Itemized expenses (continued)',
      'Date Description Amount',
      'Supplies · line 22 (continued)',
    ]);
  });

  test('numbers every page', () => {
    expect(pages.map((lines) => lines.at(-1))).toEqual(
      range(1, 6).map(
        (pageNumber) =>
          `Tide Studio · 2026 year-end summary Page ${pageNumber} of 5`,
      ),
    );
  });
});

test.each([
  ['accents', 'Café Łódź Nguyễn Привет', 'Café Łódź Nguyễn Привет'],
  ['a combining accent', 'Cafe\u0301', 'Café'],
  ['characters that the font lacks', 'Ramen 🍜 田中', 'Ramen □ □□'],
  ['a lone surrogate', 'A\ud83dB', 'A□B'],
  ['line breaks', 'Ink\r\n\tpaper', 'Ink paper'],
  ['PDF syntax', ') Tj ET \\ <00>', ') Tj ET \\ <00>'],
])('prints a note with %s', async (_, note, expected) => {
  expect(await renderNote(note)).toContain(`Dec 31, 2026 ${expected} $5.00`);
});

test('wraps a long note without losing a word', async () => {
  const note = 'Proofs for the spring catalog. '.repeat(6).trim();
  const lines = await renderNote(note);
  expect(lines.join('\n')).not.toContain(note);
  expect(lines.join(' ')).toContain(note);
});
