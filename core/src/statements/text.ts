import { deburr } from 'es-toolkit/string';
import MurmurHash3 from 'imurmurhash';

const NON_ASCII = /[^ -~]/;

/** Collapses whitespace and control characters, and composes accents. */
export function cleanText(text: string): string {
  if (!/[^ -~]| {2}/.test(text)) return text.trim();
  return text
    .normalize('NFC')
    .replace(/(?:\s|[^ -\uffff])+/g, ' ')
    .trim();
}

/** Returns lowercase words without accents or punctuation, for comparison. */
export function normalizeWords(text: string): string {
  const unaccented = NON_ASCII.test(text)
    ? deburr(text.normalize('NFKC'))
    : text;
  return unaccented
    .toLowerCase()
    .replace(/[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/g, ' ')
    .trim();
}

/** A short digest for derived ids. It is not cryptographic. */
export function hashText(text: string): string {
  return MurmurHash3(text).result().toString(36);
}

/** Matches any of `alternatives` as whole words in the output of `normalizeWords`. */
export function createWordPattern(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`);
}
