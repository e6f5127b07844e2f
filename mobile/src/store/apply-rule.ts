import { type Change, prepareChange, type Rule } from '@ebbwise/core';

import { runInSlices } from '../lib/run-in-slices';
import type { AppThunk } from './state';
import { writeRecords } from './write-records';

/**
 * Runs `rule` and writes its records. Resolves to the change that undoes it.
 * Rejects, with nothing changed, if the write fails.
 */
export function applyRule<Input>(
  rule: Rule<Input>,
  input: Input,
): AppThunk<Promise<Change>> {
  return (dispatch, getState, { services, storage, enqueueWrite }) =>
    enqueueWrite(async () => {
      const { ledger, today } = getState();
      const context = {
        today,
        now: services.clock.now(),
        createId: services.createId,
      };
      // The rule is the task's first step, so that its time counts toward the slice.
      function* planRecords() {
        const change = rule(ledger, input, context);
        return yield* prepareChange(change, storage.getRecord, context);
      }
      const { records, inverse } = await runInSlices(planRecords());
      if (records.length > 0) await dispatch(writeRecords(records));
      return inverse;
    });
}
