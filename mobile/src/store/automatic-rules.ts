import { AUTOMATIC_RULES } from '@ebbwise/core';

import { applyRule } from './apply-rule';
import type { AppThunk } from './state';

export function applyAutomaticRules(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    for (const [index, rule] of AUTOMATIC_RULES.entries()) {
      // A failed write loses nothing: the next run derives the same records.
      await dispatch(applyRule(rule, undefined)).catch((error: unknown) =>
        console.warn(`Failed to apply AUTOMATIC_RULES[${index}]`, error),
      );
    }
  };
}
