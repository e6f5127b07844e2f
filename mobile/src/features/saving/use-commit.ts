import { formatFullDate } from '@ebbwise/core';

import { useToast } from '../../components';
import { selectFutureDate, useAppDispatch } from '../../store';
import { type CommitRule, useUncheckedCommit } from './use-unchecked-commit';

/**
 * Returns the function through which screens save. It refuses while the phone's
 * date is in doubt, because rules store that date where the user cannot edit it.
 */
export function useCommit(): CommitRule {
  const commitUnchecked = useUncheckedCommit();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return async (rule, input, options) => {
    // A thunk reads the current state even in a screen whose store is paused.
    const state = dispatch((_, getState) => getState());
    if (!selectFutureDate(state)) return commitUnchecked(rule, input, options);

    showToast({
      isError: true,
      message: `That wasn’t saved, because this phone says it’s ${formatFullDate(state.today)}. Correct the phone’s date, or confirm it on Overview.`,
    });
    return false;
  };
}
