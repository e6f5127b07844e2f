import { type PDFDocument, type PDFFont, PDFHexString } from '@cantoo/pdf-lib';
import { memoize } from 'es-toolkit/function';

const REPLACEMENT_CHARACTER = '□';

/** Joiners, direction marks and variation selectors, which have no glyph of their own. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]|[\ufe00-\ufe0f]/g;

/** These act on sequences of glyphs. Turning them off spares parsing their large tables. */
const SEQUENCE_FEATURES = {
  calt: false,
  ccmp: false,
  kern: false,
  mark: false,
  mkmk: false,
};

/** An embedded font. Its methods take text from `normalizeText`. */
export interface Typeface {
  font: PDFFont;
  measureText: (text: string, fontSize: number) => number;
  encodeText: (text: string) => PDFHexString;
}

/** Returns `text` on one line, with each accent composed with its letter. */
export function normalizeText(text: string): string {
  // Most text is printable ASCII, and normalize() is slow on Hermes.
  if (!/[^ -~]/.test(text)) return text;
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ');
}

/** Caches glyphs by character: pdf-lib would shape every string again, which takes seconds. */
export async function embedTypeface(
  document: PDFDocument,
  fontFile: Uint8Array,
  { isTabular = false } = {},
): Promise<Typeface> {
  const font = await document.embedFont(fontFile, {
    subset: true,
    features: { ...SEQUENCE_FEATURES, tnum: isTabular },
  });
  const codePoints = new Set(font.getCharacterSet());
  const getGlyph = memoize((character: string) => {
    const isSupported = codePoints.has(character.codePointAt(0) ?? 0);
    const printed = isSupported ? character : REPLACEMENT_CHARACTER;
    return {
      hexCode: font.encodeText(printed).asString(),
      width: font.widthOfTextAtSize(printed, 1),
    };
  });

  return {
    font,
    measureText: (text, fontSize) => {
      let width = 0;
      for (const character of text) width += getGlyph(character).width;
      return width * fontSize;
    },
    encodeText: (text) => {
      let hexCodes = '';
      for (const character of text) hexCodes += getGlyph(character).hexCode;
      return PDFHexString.of(hexCodes);
    },
  };
}
