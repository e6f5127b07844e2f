import { chunk } from 'es-toolkit/array';

import type { CalendarDate } from '../dates';
import { type Change, stampChange } from '../ledger/change';
import { applyRecords, type Ledger } from '../ledger/ledger';
import { type IncrementalTask, visitInBatches } from '../tasks';

/** Each application copies the tables that it touches, so it takes many records at once. */
const RECORDS_PER_STEP = 5000;

/** Returns the ledger that `change` would produce. Its timestamps are not meaningful. */
export function* previewChange(
  ledger: Ledger,
  { put = [], remove }: Change,
  today: CalendarDate,
): IncrementalTask<Ledger> {
  let preview = ledger;
  const applyPart = (part: Change) => {
    const records = stampChange(part, () => undefined, { today, now: 0 });
    preview = applyRecords(preview, records);
  };
  const parts = chunk(put, RECORDS_PER_STEP).map((drafts) => ({ put: drafts }));
  yield* visitInBatches([...parts, { remove }], applyPart, 1);
  return preview;
}
