import type { CalendarDate } from '../dates';
import type { Change } from '../ledger/change';
import { applyRecordsInBatches, type Ledger } from '../ledger/ledger';
import { prepareChange } from '../ledger/prepare-change';
import { type IncrementalTask, scaleProgress } from '../tasks';

/** Returns the ledger that `change` would produce. Its timestamps are not meaningful. */
export function* previewChange(
  ledger: Ledger,
  change: Change,
  today: CalendarDate,
): IncrementalTask<Ledger> {
  const { records } = yield* scaleProgress(
    0,
    0.5,
    prepareChange(change, () => undefined, { today, now: 0 }),
  );
  return yield* scaleProgress(0.5, 1, applyRecordsInBatches(ledger, records));
}
