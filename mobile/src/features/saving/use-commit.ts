import { formatFullDate } from '@ebbwise/core';

import { useToast } from '../../components';
import { selectFutureDate, useAppDispatch } from '../../store';
import { type Commit, useApplyRule } from './use-apply-rule';
import { useConfirmDate } from './use-confirm-date';

/**
 * Returns the function through which screens save. It refuses while the phone's
 * date is in doubt, because rules store that date where the user cannot edit it.
 */
export function useCommit(): Commit {
  const applyRule = useApplyRule();
  const confirmDate = useConfirmDate();
  const showToast = useToast();
  const dispatch = useAppDispatch();

  return async (rule, input, options) => {
    // A thunk reads the current state even in a screen whose store is paused.
    const state = dispatch((_, getState) => getState());
    if (!selectFutureDate(state)) return applyRule(rule, input, options);

    showToast({
      isError: true,
      message: `That wasn’t saved. Is today ${formatFullDate(state.today)}? If not, correct this phone’s date, then try again.`,
      action: { label: 'Yes', onPress: confirmDate },
    });
    return false;
  };
}
