const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/** Keeps a date or an amount on one line, which may otherwise break at a space or after a minus sign. */
export function preventWrapping(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE).replace('−', `−${WORD_JOINER}`);
}
