import { listGoalStates, type TransactionInput } from '@ebbwise/core';
import { useWatch } from 'react-hook-form';

import { type Option, RowGroup, SelectField } from '../../../components';
import { useLedger } from '../../../store';
import { useTransactionForm } from './use-transaction-form';

/** Offers the finished goals that still hold money. Without any, it renders nothing. */
export function GoalLinkField() {
  const { control, formState } = useTransactionForm();
  const [goalId, billId] = useWatch({ control, name: ['goalId', 'billId'] });
  const goalOptions = listGoalStates(useLedger())
    .filter(
      ({ goal, status, saved }) =>
        (status === 'done' && saved > 0) ||
        goal.id === formState.defaultValues?.goalId,
    )
    .map(({ goal }) => ({ value: goal.id, label: goal.name }));
  if (billId !== null || goalOptions.length === 0) return null;

  const options: Option<TransactionInput['goalId']>[] = [
    { value: null, label: 'No' },
    ...goalOptions,
  ];
  return (
    <RowGroup>
      <SelectField
        control={control}
        name="goalId"
        label="Paid from a goal"
        options={options}
        hint={
          goalId
            ? 'Only what the goal doesn’t cover comes out of your balance.'
            : undefined
        }
      />
    </RowGroup>
  );
}
