import {
  closeEndedPeriods,
  payAutopayBills,
  reconcileInvoicePayouts,
  type Rule,
} from '@ebbwise/core';
import { noop } from 'es-toolkit/function';

import { applyRule } from './apply-rule';
import type { AppThunk } from './state';

/** Each must return an empty change once it has caught up, or it would loop. */
const AUTOMATIC_RULES: Rule<undefined>[] = [
  payAutopayBills,
  reconcileInvoicePayouts,
  closeEndedPeriods,
];

export function applyAutomaticRules(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    for (const rule of AUTOMATIC_RULES) {
      // A failed write loses nothing: the next run derives the same records.
      await dispatch(applyRule(rule, undefined)).catch(noop);
    }
  };
}
