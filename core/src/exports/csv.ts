import Papa from 'papaparse';

import type { Cents } from '../money';
import { type IncrementalTask, visitInBatches } from '../tasks';

/** Excel decodes a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

const FORMULA_PREFIX = /^[=+\-@\t\r\n]/;

/**
 * Keeps a spreadsheet from evaluating the user's `text`. Papa's own
 * `escapeFormulae` is not used because it also escapes negative amounts.
 */
export function escapeFormula(text: string): string {
  return FORMULA_PREFIX.test(text) ? `'${text}` : text;
}

/** `-1200.50` */
export function formatCsvAmount(amount: Cents): string {
  return (amount / 100).toFixed(2);
}

export function* serializeCsv<Item>(
  header: readonly string[],
  items: readonly Item[],
  getCells: (item: Item) => readonly string[],
): IncrementalTask<string> {
  const lines = [Papa.unparse([header])];
  yield* visitInBatches(items, (item) => {
    lines.push(Papa.unparse([getCells(item)]));
  });
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
