export type DecimalError = 'empty' | 'malformed' | 'tooManyDecimals';

type ParsedDecimal =
  { ok: true; hundredths: number } | { ok: false; error: DecimalError };

const CURRENCY = '(?:[A-Za-z]{0,3}[$£¥฿\\u20a0-\\u20bf]|[A-Z]{3})';
const DECIMAL_PATTERN = new RegExp(
  `^([+-]?)${CURRENCY}?\\s*([+-]?)\\s*([\\d.,' ]+?)\\s*${CURRENCY}?(-?)$`,
);

/** Groups of three digits, or the Indian grouping (1,20,000). */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;

/** Maps what keypads and copied text produce to ASCII digits and signs. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[٬’]/g, "'")
    .replace(/[−–—]/g, '-')
    .trim()
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/^([+-])\s+/, '$1');
}

function parseUnsigned(digits: string): ParsedDecimal {
  // "1.200" is 1200 in some locales and has three decimals in others, so it is
  // rejected below rather than guessed.
  if (GROUPED_INTEGER.test(digits) && !/^\d+\.\d+$/.test(digits)) {
    return { ok: true, hundredths: Number(digits.replace(/\D/g, '')) * 100 };
  }

  const [, whole = digits, separator = '.', fraction = ''] =
    /^(.*)([.,])(\d*)$/.exec(digits) ?? [];
  const isWholeValid =
    /^\d*$/.test(whole) ||
    (GROUPED_INTEGER.test(whole) && !whole.includes(separator));
  if (!isWholeValid || whole + fraction === '') {
    return { ok: false, error: 'malformed' };
  }
  if (fraction.length > 2) return { ok: false, error: 'tooManyDecimals' };

  return {
    ok: true,
    hundredths: Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0')),
  };
}

/**
 * Parses a signed number in any common locale notation into integer
 * hundredths, without passing through a binary fraction.
 */
export function parseDecimal(text: string): ParsedDecimal {
  const normalized = normalizeCharacters(text);
  if (normalized === '') return { ok: false, error: 'empty' };

  const [, leadingSign = '', innerSign = '', digits, trailingSign = ''] =
    DECIMAL_PATTERN.exec(normalized) ?? [];
  const sign = leadingSign + innerSign + trailingSign;
  if (digits === undefined || sign.length > 1) {
    return { ok: false, error: 'malformed' };
  }

  const parsed = parseUnsigned(digits);
  return parsed.ok && sign === '-' && parsed.hundredths > 0
    ? { ok: true, hundredths: -parsed.hundredths }
    : parsed;
}
