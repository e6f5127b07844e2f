import type { Change, Rule } from '@ebbwise/core';
import { useMemo } from 'react';

import { type Toast, useToast } from '../../components';
import { applyRule, useAppDispatch } from '../../store';

interface CommitOptions {
  /** Confirms the change in a toast that offers Undo. */
  undoMessage?: string;
}

export const SAVE_FAILED_TOAST: Toast = {
  isError: true,
  message:
    'That wasn’t saved. Check that your phone has free space, then try again.',
};

const replayChange: Rule<Change> = (_, change) => change;

/** Returns a function that applies a core rule and resolves to whether it was saved. */
export function useCommit() {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return useMemo(() => {
    async function commit<Input>(
      rule: Rule<Input>,
      input: NoInfer<Input>,
      { undoMessage }: CommitOptions = {},
    ): Promise<boolean> {
      try {
        const inverse = await dispatch(applyRule(rule, input));
        if (undoMessage) {
          showToast({
            message: undoMessage,
            action: {
              label: 'Undo',
              onPress: () => commit(replayChange, inverse),
            },
          });
        }
        return true;
      } catch (error) {
        console.warn(`Failed to commit rule ${rule.name}`, error);
        showToast(SAVE_FAILED_TOAST);
        return false;
      }
    }
    return commit;
  }, [dispatch, showToast]);
}
