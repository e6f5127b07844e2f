import { Parser } from 'htmlparser2';

import { type IncrementalTask, visitInBatches } from '../incremental-task';
import type { RawRow, RawStatement } from './fields';
import { MAX_STATEMENT_ROWS, type StatementRefusal } from './statement';

const HEADER_LENGTH = 4000;

/** Far above any real transaction. The parser is quadratic in unclosed elements. */
const MAX_SEGMENT_LENGTH = 20_000;

/** The text of each element, by uppercase tag name. */
type ElementValues = Partial<Record<string, string>>;

export function isOfx(text: string): boolean {
  return /<OFX[\s>]/i.test(text.slice(0, HEADER_LENGTH));
}

/** SGML leaves value elements unclosed, so a value ends at the next tag of any kind. */
function readElements(markup: string): ElementValues {
  const values: ElementValues = {};
  let tagName = '';
  const parser = new Parser(
    {
      onopentagname: (name) => {
        tagName = name.toUpperCase();
        values[tagName] = '';
      },
      ontext: (text) => {
        values[tagName] = (values[tagName] ?? '') + text;
      },
      onclosetag: () => {
        tagName = '';
      },
    },
    { xmlMode: true },
  );
  parser.end(markup.slice(0, MAX_SEGMENT_LENGTH));
  return values;
}

function findText(...values: (string | undefined)[]): string | undefined {
  return values.map((value) => value?.trim()).find(Boolean);
}

function createRawRow(
  line: number,
  transaction: ElementValues,
  account: ElementValues,
): RawRow {
  const { DTPOSTED, DTUSER, TRNAMT, NAME, MEMO } = transaction;
  const date = findText(DTPOSTED, DTUSER);
  const description = findText(NAME, MEMO);
  // OFX has no thousands separator, so zeros after two decimals are padding.
  const amount = findText(TRNAMT)?.replace(/([.,]\d\d)0+$/, '$1');
  // Under ORIGCURRENCY, by contrast, the amount is already converted.
  const ownCurrency = 'CURRENCY' in transaction ? transaction.CURSYM : '';
  return {
    line,
    cells: [date ?? '', description ?? '', amount ?? ''],
    fields: {
      date,
      description,
      amount,
      alternateDate: findText(DTUSER),
      type: findText(transaction.TRNTYPE),
      externalId: findText(transaction.FITID),
      account: findText(account.ACCTID),
      currency: findText(ownCurrency, account.CURDEF),
    },
  };
}

/** Reads OFX 1 (SGML) and OFX 2 (XML), which QFX and QBO files also are. */
export function* readOfx(
  text: string,
): IncrementalTask<RawStatement | StatementRefusal> {
  const [preamble = '', ...segments] = text.split(/<STMTTRN>/i);
  if (segments.length > MAX_STATEMENT_ROWS) return 'tooManyRows';

  const rows: RawRow[] = [];
  let account = readElements(preamble);
  let line = preamble.split('\n').length;
  yield* visitInBatches(segments, (segment) => {
    const [transaction = '', trailer = ''] = segment.split(/<\/STMTTRN>/i);
    rows.push(createRawRow(line, readElements(transaction), account));
    line += segment.split('\n').length - 1;
    // The markup between two transactions can open another account.
    if (trailer.trim()) account = { ...account, ...readElements(trailer) };
  });

  const isCard = /<CCSTMTRS>/i.test(preamble) && !/<STMTRS>/i.test(text);
  return {
    rows,
    profile: { name: 'OFX', positiveDirection: 'in', isCard },
    layoutKey: 'ofx',
    columns: [],
    assignment: {},
    isAssignmentUncertain: false,
  };
}
