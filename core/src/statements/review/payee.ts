import { normalizeWords } from '../text';

export interface Payee {
  /** Equal for every spelling of one payee. */
  key: string;
  name: string;
}

const MAX_NAME_WORDS = 3;
const MAX_NAME_LENGTH = 60;

/** What banks and card terminals put before the payee. */
const PREFIX = new RegExp(
  `^(?:${[
    '(?:recurring payment|purchase(?: return)?) authorized on [\\d/]+ ',
    '(?:debit card|digital card|card|pos|visa) purchase(?: with pin)?[ -]+',
    '(?:pos(?: debit)?|checkcard|ach (?:debit|credit|deposit)|purchase|refund)[ :-]+',
    '(?:zelle(?: payment| transfer)?|deposit|withdrawal|payment) (?:to|from) ',
    'orig co name: ?',
    '(?:sq|tst|sp|pp|paypal) ?\\* ?',
    'paypal (?:des:)?inst xfer (?:id:)?',
    '[\\d/]{4,} ',
  ].join('|')})+`,
  'i',
);

/** Everything from the first reference, store number or date on. */
const SUFFIX =
  /(?: (?:des:|(?:orig|ppd|web|ccd|co) id|conf(?:irmation)?\b|ref\b)|\.com\b| ?#|[ *]\S*\d).*$/i;

const ALIASES: [RegExp, string][] = [
  [/^(amzn|amazon(?! web| prime))/i, 'Amazon'],
  [/^(wal-?mart|wm supercenter)/i, 'Walmart'],
  [/^starbucks/i, 'Starbucks'],
];

/** Words too common in descriptions to show that two of them name one payee. */
const GENERIC_WORDS = new Set(
  'the and for from inc llc com www payment purchase debit credit card online bill ach pos deposit transfer store'.split(
    ' ',
  ),
);

/** Short words stay in capitals, as most are acronyms. */
function toDisplayCase(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name.replace(
    /[A-Z][A-Z']{3,}|\b[A-Z][AEIOU][A-Z]\b/g,
    (word) => word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

export function createPayee(name: string): Payee {
  return { key: normalizeWords(name), name };
}

/** Reduces `SQ *BLUE DOOR CAFE 0412 OAKLAND CA` to `Blue Door Cafe`. */
export function extractPayeeName(description: string): string {
  const unprefixed = description.replace(PREFIX, '') || description;
  const alias = ALIASES.find(([pattern]) => pattern.test(unprefixed));
  if (alias) return alias[1];

  const name = (unprefixed.replace(SUFFIX, '') || unprefixed)
    .split(/[ *]+(?:[-:&] )?/, MAX_NAME_WORDS)
    .join(' ')
    .slice(0, MAX_NAME_LENGTH)
    .replace(/^ |[ ,.:;-]+$/g, '');
  return toDisplayCase(name) || 'No description';
}

export function listDistinctiveWords(text: string): string[] {
  return normalizeWords(text)
    .split(' ')
    .filter((word) => /^\D{3}/.test(word) && !GENERIC_WORDS.has(word));
}
