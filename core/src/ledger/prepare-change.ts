import { chunk } from 'es-toolkit/array';

import { BATCH_SIZE, type IncrementalTask } from '../tasks/incremental-task';
import {
  type Change,
  invertChange,
  mergeChanges,
  type RecordLookup,
  type RuleContext,
  stampChange,
} from './change';
import type { StoredRecord } from './record';

/** Stamps and inverts `change` in batches, so that a large import does not block the screen. */
export function* prepareChange(
  { put = [], remove = [], ...flags }: Change,
  getRecord: RecordLookup,
  context: Pick<RuleContext, 'today' | 'now'>,
): IncrementalTask<{ records: StoredRecord[]; inverse: Change }> {
  const batches: Change[] = [
    ...chunk(put, BATCH_SIZE).map((batch) => ({ ...flags, put: batch })),
    ...chunk(remove, BATCH_SIZE).map((batch) => ({ ...flags, remove: batch })),
  ];
  const records: StoredRecord[] = [];
  const inverses: Change[] = [];
  for (const batch of batches) {
    records.push(...stampChange(batch, getRecord, context));
    inverses.push(invertChange(batch, getRecord));
    yield inverses.length / batches.length;
  }
  return { records, inverse: mergeChanges(inverses) };
}
