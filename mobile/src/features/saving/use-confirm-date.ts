import { resetFutureDates } from '@ebbwise/core';

import { useApplyRule } from './use-apply-rule';

/** Returns the action for when the user answers that the phone's date is right. */
export function useConfirmDate(): () => Promise<boolean> {
  const applyRule = useApplyRule();
  return () =>
    applyRule(resetFutureDates, undefined, {
      undoMessage: 'Balance and goals now count from today',
    });
}
