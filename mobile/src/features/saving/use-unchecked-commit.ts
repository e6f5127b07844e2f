import type { Change, Rule } from '@ebbwise/core';

import { type Toast, useToast } from '../../components';
import { applyRule, useAppDispatch } from '../../store';

interface CommitOptions {
  /** Confirms the change in a toast that offers Undo. */
  undoMessage?: string;
}

/** Resolves to whether the change was saved. */
export type CommitRule = <Input>(
  rule: Rule<Input>,
  input: NoInfer<Input>,
  options?: CommitOptions,
) => Promise<boolean>;

export const SAVE_FAILED_TOAST: Toast = {
  isError: true,
  message:
    'That wasn’t saved. Check that your phone has free space, then try again.',
};

const replayChange: Rule<Change> = (_, change) => change;

/** `useCommit` without its check of the date: applies a rule, and reports the outcome in a toast. */
export function useUncheckedCommit(): CommitRule {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const applyOrReport = <Input>(rule: Rule<Input>, input: Input) =>
    dispatch(applyRule(rule, input)).catch((error: unknown) => {
      console.warn(`Failed to commit rule ${rule.name}`, error);
      showToast(SAVE_FAILED_TOAST);
      return null;
    });

  return async (rule, input, options) => {
    const inverse = await applyOrReport(rule, input);
    if (inverse && options?.undoMessage) {
      showToast({
        message: options.undoMessage,
        action: {
          label: 'Undo',
          onPress: () => applyOrReport(replayChange, inverse),
        },
      });
    }
    return inverse !== null;
  };
}
