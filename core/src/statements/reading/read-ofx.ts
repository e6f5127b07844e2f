import { unescape } from 'es-toolkit/string';

import { type IncrementalTask, visitInBatches } from '../../tasks';
import type { RawRow, RawStatement } from './fields';
import { MAX_STATEMENT_ROWS, type StatementRefusal } from './statement';

const HEADER_LENGTH = 4000;

/** Far above any real transaction. It bounds the scan for an unclosed CDATA section. */
const MAX_SEGMENT_LENGTH = 20_000;

/** SGML leaves value elements unclosed, which XML parsers reject: a value ends at the next tag. */
const ELEMENT = /<([\w.]+)>\s*(?:<!\[CDATA\[([^]*?)\]\]>|([^<]*))/g;

/** The text of each element, by uppercase tag name. */
type ElementValues = Partial<Record<string, string>>;

export function isOfx(text: string): boolean {
  return /<OFX[\s>]/i.test(text.slice(0, HEADER_LENGTH));
}

function decodeEntities(text: string): string {
  return unescape(
    text
      .replaceAll('&apos;', "'")
      .replace(/&#(x[\da-f]+|\d+);/gi, (_, code: string) =>
        String.fromCharCode(Number(code.replace(/^x/i, '0x'))),
      ),
  );
}

function readElements(markup: string): ElementValues {
  const values: ElementValues = {};
  const elements = markup.slice(0, MAX_SEGMENT_LENGTH).matchAll(ELEMENT);
  for (const [, name = '', cdata, text = ''] of elements) {
    values[name.toUpperCase()] = cdata ?? decodeEntities(text);
  }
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
